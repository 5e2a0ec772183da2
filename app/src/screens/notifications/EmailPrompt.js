import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useSession } from '../../session/session';

/** Shows while the server could e-mail notices but the user's address is not confirmed. */
export function EmailPrompt() {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  if (!useSession(({ user }) => user?.canConfirmEmail)) return null;
  return (
    <Notice
      tone="blue"
      icon="mail"
      action={{ label: t('email.confirm'), onPress: () => navigation.navigate('ConfirmEmail') }}
    >
      {t('email.message')}
    </Notice>
  );
}
