import { useTranslation } from 'react-i18next';
import { Button, Notice, Text } from '../../components';
import { useSocialSignIn } from '../../hooks/auth';
import { useSignInOptions } from '../../hooks/signInOptions';

/** A button for each sign-in provider that the operator has set up. */
export function ProviderButtons() {
  const { t } = useTranslation('auth');
  const providers = useSignInOptions().data?.providers ?? [];
  const { send, error } = useSocialSignIn();
  if (providers.length === 0) return null;
  return (
    <>
      <Text variant="small" align="center">
        {t('social.or')}
      </Text>
      {error && <Notice tone="red">{error.message}</Notice>}
      {providers.map(({ id, name }) => (
        <Button key={id} kind="secondary" label={t('social.continue', { name })} onPress={() => send(id)} />
      ))}
    </>
  );
}
