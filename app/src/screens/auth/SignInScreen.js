import { useTranslation } from 'react-i18next';
import { PasswordField } from '../../components';
import { useSignInForm } from '../../hooks/auth';
import { AuthLayout, OtherWay } from './AuthLayout';
import { EmailField } from './EmailField';
import { ProviderButtons } from './ProviderButtons';
import { SubmitButton } from './SubmitButton';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const form = useSignInForm();
  const { control, submit } = form;
  const forgot = () => navigation.navigate('ForgotPassword', { email: form.getValues('email') || undefined });

  return (
    <AuthLayout title={t('signIn.title')}>
      <EmailField control={control} onSubmit={() => form.setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        label={t('password')}
        action={{ label: t('forgot.link'), onPress: forgot }}
        onSubmit={submit}
      />
      <SubmitButton form={form} label={t('signIn.submit')} />
      <ProviderButtons />
      <OtherWay
        question={t('signIn.newcomer')}
        label={t('signIn.toSignUp')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}
