import { useTranslation } from 'react-i18next';
import { LIMITS } from '#domain/limits.js';
import { PasswordField, Text, TextField } from '../../components';
import { usePasswordResetForm } from '../../hooks/auth';
import { useSignInOptions } from '../../hooks/signInOptions';
import { AuthLayout, OtherWay } from './AuthLayout';
import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';

export function ResetPasswordScreen({ route, navigation }) {
  const { t } = useTranslation('auth');
  const sendsMail = useSignInOptions().data?.sendsMail;
  const form = usePasswordResetForm(route.params?.email ?? '');
  const { control, submit, setFocus } = form;

  return (
    <AuthLayout title={t('reset.title')} compact>
      <Text tone="soft">{t(sendsMail ? 'reset.mailedHelp' : 'reset.help', { minutes: LIMITS.codeMinutes })}</Text>
      <EmailField control={control} onSubmit={() => setFocus('code')} />
      <TextField
        control={control}
        name="code"
        kind="digits"
        autoComplete="one-time-code"
        label={t('reset.code')}
        onSubmit={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        isNew
        label={t('reset.newPassword')}
        hint={t('signUp.passwordHint')}
        onSubmit={submit}
      />
      <SubmitButton form={form} label={t('reset.submit')} />
      <OtherWay
        question={t('reset.noCode')}
        label={t('reset.askAgain')}
        onPress={() => navigation.popTo('ForgotPassword', route.params)}
      />
    </AuthLayout>
  );
}
