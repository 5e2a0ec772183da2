import { useTranslation } from 'react-i18next';
import { confirm, EmptyState, Loaded, Screen, toast } from '../../components';
import { useAskAssistant, useAssistant, useClearConversation } from '../../hooks/assistant';
import { useIsOnline } from '../../realtime/online';
import { Chat } from '../threads/Chat';
import { Answer } from './Answer';
import { ChatFooter } from './ChatFooter';

function Conversation({ assistant: { threadId, suggestions, modelTimeoutSeconds }, isOnline }) {
  const { t } = useTranslation('assistant');
  const { sendQuestion, lastAsked } = useAskAssistant(threadId);
  const onAsk = isOnline ? sendQuestion : undefined;
  return (
    <Chat
      threadId={threadId}
      empty={{ icon: 'sparkles', title: t('empty.title'), message: t('empty.message') }}
      placeholder={t('placeholder')}
      disabledReason={!isOnline && t('offline.title')}
      onSend={sendQuestion}
      renderBody={({ answer, questionId }, messages) =>
        answer && <Answer answer={answer} question={messages.find(({ id }) => id === questionId)?.body} onAsk={onAsk} />
      }
      renderFooter={(messages) => (
        <ChatFooter
          messages={messages}
          lastAsked={lastAsked}
          modelTimeoutSeconds={modelTimeoutSeconds}
          suggestions={suggestions}
          onAsk={onAsk}
        />
      )}
    />
  );
}

export function AssistantScreen() {
  const { t } = useTranslation('assistant');
  const query = useAssistant();
  const isOnline = useIsOnline();
  const clearing = useClearConversation();

  async function clearConversation() {
    const question = {
      title: t('clear.title'),
      message: t('clear.message'),
      confirmLabel: t('clear.action'),
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const { error } = await clearing.send();
    if (error) toast.error(error.message);
  }

  const clearItem = {
    label: t('clear.action'),
    icon: 'trash',
    destructive: true,
    disabledReason: !isOnline && t('offline.title'),
    onPress: clearConversation,
  };
  return (
    <Screen title={t('menu.Assistant')} overline={t('overline')} width="form" scroll={false} menu={[clearItem]}>
      {!isOnline && !query.data ? (
        <EmptyState icon="cloud-offline" tone="amber" title={t('offline.title')} message={t('offline.message')} />
      ) : (
        // The chat shows its own notice for a saved copy.
        <Loaded query={{ ...query, isOutdated: false }}>
          {(assistant) => <Conversation key={assistant.threadId} assistant={assistant} isOnline={isOnline} />}
        </Loaded>
      )}
    </Screen>
  );
}
