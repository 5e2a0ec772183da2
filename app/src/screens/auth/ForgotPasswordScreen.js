import { useTranslation } from 'react-i18next';
import { Button, Loaded, Notice, Text } from '../../components';
import { useResetRequestForm } from '../../hooks/auth';
import { useSignInOptions } from '../../hooks/signInOptions';
import { AuthLayout, OtherWay } from './AuthLayout';
import { EmailField } from './EmailField';
import { SubmitButton } from './SubmitButton';

export function ForgotPasswordScreen({ route, navigation }) {
  const { t } = useTranslation('auth');
  const options = useSignInOptions();
  const enterCode = (email) => navigation.navigate('ResetPassword', { email: email || undefined });
  const form = useResetRequestForm(route.params?.email ?? '', enterCode);

  return (
    <AuthLayout title={t('forgot.title')} compact>
      <Loaded query={options}>
        {({ sendsMail, supportContact }) => (
          <>
            {sendsMail ? (
              <>
                <Text tone="soft">{t('forgot.help')}</Text>
                <EmailField control={form.control} onSubmit={form.submit} />
                <SubmitButton form={form} label={t('forgot.submit')} />
              </>
            ) : (
              <Notice tone="blue" title={t('forgot.noMail')}>
                {t('forgot.ask', { whom: supportContact ?? t('forgot.operator') })}
              </Notice>
            )}
            <Button
              kind={sendsMail ? 'secondary' : 'primary'}
              label={t('forgot.haveCode')}
              onPress={() => enterCode(form.getValues('email'))}
            />
          </>
        )}
      </Loaded>
      <OtherWay
        question={t('forgot.remembered')}
        label={t('backToSignIn')}
        onPress={() => navigation.popTo('SignIn')}
      />
    </AuthLayout>
  );
}
