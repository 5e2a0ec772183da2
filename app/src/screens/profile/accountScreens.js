import { useTranslation } from 'react-i18next';
import { PasswordField, Text, TextField, toast } from '../../components';
import { useEmailForm, useOwnDetailsForm, usePasswordForm, useUser } from '../../hooks/profile';
import { IdentityProof, ProfileForm } from './ProfileForm';

export function OwnDetailsScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const form = useOwnDetailsForm(() => navigation.goBack());
  return (
    <ProfileForm form={form} title={t('details.title')}>
      <TextField control={form.control} name="name" kind="name" autoComplete="name" label={t('auth:signUp.name')} />
      <TextField
        control={form.control}
        name="phone"
        kind="phone"
        optional
        label={t('phone')}
        hint={t('details.phoneHint')}
        onSubmit={form.submit}
      />
    </ProfileForm>
  );
}

export function ChangeEmailScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { email } = useUser();
  const form = useEmailForm(({ answer }) => {
    toast.success(t('email.done'));
    navigation.popTo(answer.canConfirmEmail ? 'ConfirmEmail' : 'Profile');
  });
  return (
    <ProfileForm form={form} title={t('email.title')} action={{ label: t('email.submit') }}>
      <Text tone="soft">{t('email.help', { email })}</Text>
      <TextField control={form.control} name="email" kind="email" icon="mail" label={t('email.new')} />
      <IdentityProof form={form} />
    </ProfileForm>
  );
}

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const form = usePasswordForm(() => {
    toast.success(t('password.done'));
    navigation.goBack();
  });
  return (
    <ProfileForm form={form} title={t('password.title')} action={{ label: t('password.submit') }}>
      <Text tone="soft">{t('password.help')}</Text>
      <IdentityProof form={form} label={t('password.current')} />
      <PasswordField
        control={form.control}
        name="newPassword"
        isNew
        label={t('auth:reset.newPassword')}
        hint={t('auth:signUp.passwordHint')}
        onSubmit={form.submit}
      />
    </ProfileForm>
  );
}
