import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Row, Screen, Text, TextField, toast } from '../../components';
import { useAskForEmailCode, useEmailConfirmationForm, useUser } from '../../hooks/profile';
import { ProfileForm } from './ProfileForm';

export function ConfirmEmailScreen({ navigation }) {
  const { t } = useTranslation('profile');
  const { email, emailConfirmed } = useUser();
  const newCode = useAskForEmailCode();
  const goBack = () => navigation.goBack();
  const form = useEmailConfirmationForm(() => {
    toast.success(t('confirm.done'));
    goBack();
  });

  async function sendAgain() {
    const { error } = await newCode.send();
    if (error) toast.error(error.message);
    else toast.success(t('confirm.sent', { email }));
  }

  if (emailConfirmed) {
    return (
      <Screen overline={t('menu.Profile')} title={t('confirm.title')} width="form">
        <EmptyState
          icon="checkmark-circle"
          title={t('confirm.done')}
          message={email}
          action={{ label: t('action.goBack'), onPress: goBack }}
        />
      </Screen>
    );
  }
  return (
    <ProfileForm form={form} title={t('confirm.title')} action={{ label: t('confirm.submit') }}>
      <Text tone="soft">{t('confirm.help', { email })}</Text>
      <TextField
        control={form.control}
        name="code"
        kind="digits"
        autoComplete="one-time-code"
        label={t('auth:reset.code')}
        action={{ label: t('confirm.sendAgain'), onPress: sendAgain }}
        onSubmit={form.submit}
      />
      <Row>
        <Button kind="link" label={t('confirm.wrongAddress')} onPress={() => navigation.navigate('ChangeEmail')} />
      </Row>
    </ProfileForm>
  );
}
