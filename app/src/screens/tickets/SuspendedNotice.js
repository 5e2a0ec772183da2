import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../components';
import { useSession } from '../../session/session';

export function SuspendedNotice() {
  const { t } = useTranslation('tickets');
  const navigation = useNavigation();
  if (!useSession(({ company }) => company?.suspended)) return null;
  const write = () => navigation.navigate('NewTicket', { subject: t('suspended.subject') });
  return (
    <Notice tone="red" title={t('suspended.title')} action={{ label: t('askSupport'), onPress: write }}>
      {t('suspended.message')}
    </Notice>
  );
}
