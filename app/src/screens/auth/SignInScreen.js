import { useTranslation } from 'react-i18next';
import { PasswordField, TextField } from '../../components';
import { useSignInForm } from '../../hooks/auth';
import { AuthLayout, OtherWay } from './AuthLayout';
import { SubmitButton } from './SubmitButton';

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const form = useSignInForm();
  const { control, submit } = form;

  return (
    <AuthLayout title={t('signIn.title')}>
      <TextField
        control={control}
        name="email"
        kind="email"
        icon="mail"
        label={t('email')}
        placeholder={t('emailExample')}
        onSubmit={() => form.setFocus('password')}
      />
      <PasswordField control={control} name="password" label={t('password')} onSubmit={submit} />
      <SubmitButton form={form} label={t('signIn.submit')} />
      <OtherWay
        question={t('signIn.newcomer')}
        label={t('signIn.toSignUp')}
        onPress={() => navigation.navigate('SignUp')}
      />
    </AuthLayout>
  );
}
