import { useTranslation } from 'react-i18next';
import { PasswordField, TextField } from '../../components';
import { useSignUpForm } from '../../hooks/auth';
import { AuthLayout, OtherWay } from './AuthLayout';
import { EmailField } from './EmailField';
import { ProviderButtons } from './ProviderButtons';
import { SubmitButton } from './SubmitButton';

export function SignUpScreen({ route, navigation }) {
  const { t } = useTranslation('auth');
  const form = useSignUpForm(route.params?.email);
  const { control, submit } = form;

  return (
    <AuthLayout title={t('signUp.title')} compact>
      <TextField
        control={control}
        name="name"
        kind="name"
        icon="person"
        autoComplete="name"
        label={t('signUp.name')}
        onSubmit={() => form.setFocus('email')}
      />
      <EmailField control={control} onSubmit={() => form.setFocus('password')} />
      <PasswordField
        control={control}
        name="password"
        isNew
        label={t('password')}
        hint={t('signUp.passwordHint')}
        onSubmit={submit}
      />
      <SubmitButton form={form} label={t('signUp.submit')} />
      <ProviderButtons />
      <OtherWay question={t('signUp.known')} label={t('signUp.toSignIn')} onPress={() => navigation.popTo('SignIn')} />
    </AuthLayout>
  );
}
