import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Skeleton } from '../../components';
import { useProviderReturn } from '../../hooks/auth';
import { AuthLayout } from './AuthLayout';

export function ProviderReturnScreen({ route, navigation }) {
  const { t } = useTranslation('auth');
  const { send, error } = useProviderReturn();
  const finish = useEffectEvent(() => send(route.params));
  useEffect(() => void finish(), []);

  if (!error) {
    return (
      <AuthLayout title={t('social.signingIn')}>
        <Skeleton rows={2} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('social.failed')}>
      <Notice tone="red">{error.message}</Notice>
      <Button label={t('backToSignIn')} onPress={() => navigation.popTo('SignIn')} />
    </AuthLayout>
  );
}
