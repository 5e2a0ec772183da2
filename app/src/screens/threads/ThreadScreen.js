import { useTranslation } from 'react-i18next';
import { Screen } from '../../components';
import { useThread } from '../../hooks/threads';
import { useOpenRecord } from '../../navigation/useOpenRecord';
import { Chat } from './Chat';

export function ThreadScreen({ route }) {
  const { t } = useTranslation('threads');
  const { id } = route.params;
  const thread = useThread(id);
  const openRecord = useOpenRecord();
  return (
    <Screen
      title={thread?.otherCompanies.join(', ') || t('title')}
      overline={thread?.title}
      width="form"
      scroll={false}
      actions={[
        thread?.linkedType && {
          icon: 'open',
          label: t('openRecord'),
          onPress: () => openRecord(thread.linkedType, thread.linkedId),
        },
      ]}
    >
      <Chat key={id} threadId={id} />
    </Screen>
  );
}
