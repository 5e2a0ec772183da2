import { useTranslation } from 'react-i18next';
import { BUSINESS_ROLES } from '#domain/roles.js';
import { ChoiceField, CountryField, MoreOptions, TextField } from '../../components';
import { useCompanySetupForm } from '../../hooks/auth';
import { ROLE_ICONS } from '../../navigation/RoleSwitch';
import { useSession } from '../../session/session';
import { useSignOut } from '../../session/useSignOut';
import { AuthLayout, OtherWay } from './AuthLayout';
import { SubmitButton } from './SubmitButton';

export function CompanySetupScreen({ route }) {
  const { t } = useTranslation('auth');
  const { user } = useSession();
  const signOut = useSignOut();
  const referralCode = route.params?.referralCode;
  const form = useCompanySetupForm(referralCode);
  const { control, formState } = form;
  const roles = BUSINESS_ROLES.map((role) => ({
    value: role,
    label: t(`role.${role}`),
    note: t(`setup.roleNote.${role}`),
    icon: ROLE_ICONS[role],
  }));

  return (
    <AuthLayout title={t('setup.title')} compact>
      <TextField control={control} name="name" kind="name" autoComplete="organization" label={t('setup.name')} />
      <ChoiceField
        control={control}
        name="roles"
        multiple
        label={t('setup.roles')}
        hint={t('setup.rolesHint')}
        options={roles}
      />
      <CountryField control={control} name="countryCode" label={t('setup.country')} />
      <MoreOptions label={t('setup.hasReferralCode')} open={referralCode || formState.errors.referralCode}>
        <TextField control={control} name="referralCode" kind="code" optional label={t('setup.referralCode')} />
      </MoreOptions>
      <SubmitButton form={form} label={t('setup.submit')} />
      <OtherWay question={t('setup.signedInAs', { email: user.email })} label={t('action.signOut')} onPress={signOut} />
    </AuthLayout>
  );
}
