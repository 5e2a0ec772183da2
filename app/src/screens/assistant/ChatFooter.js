import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Chip, ListCard, ListRow, Notice, Row, Section, Text } from '../../components';
import { useOpenQuestion } from '../../hooks/assistant';
import { colors } from '../../theme';
import { MessageBubble } from '../threads/MessageBubble';

const FOLLOW_UP_COUNT = 2;

export function QuestionChips({ questions, onAsk }) {
  return (
    <Row wrap gap={0} style={{ columnGap: 6 }}>
      {questions.map((question) => (
        <Chip key={question} label={question} onPress={() => onAsk(question)} />
      ))}
    </Row>
  );
}

function OpenQuestion({ question: { id, body, error, isStored, hasTimedOut }, onAsk }) {
  const { t } = useTranslation('assistant');
  return (
    <>
      {!isStored && <MessageBubble message={{ id, body, documents: [], isUnsent: true }} />}
      {error || hasTimedOut ? (
        <Notice action={onAsk && { label: t('askAgain'), onPress: () => onAsk(body) }}>
          {error?.message ?? t('noReply')}
        </Notice>
      ) : (
        <Row>
          <ActivityIndicator color={colors.soft} aria-label={t('waiting')} />
          <Text variant="small">{t('waiting')}</Text>
        </Row>
      )}
    </>
  );
}

/** Below the last message: the question that waits for its reply, or else suggested questions. */
export function ChatFooter({ messages, lastAsked, modelTimeoutSeconds, suggestions, onAsk }) {
  const { t } = useTranslation('assistant');
  const openQuestion = useOpenQuestion(messages, lastAsked, modelTimeoutSeconds);
  if (openQuestion) return <OpenQuestion question={openQuestion} onAsk={onAsk} />;
  if (!onAsk) return null;
  if (messages.length > 0) {
    const unasked = suggestions.filter((question) => !messages.some(({ body }) => body === question));
    return <QuestionChips questions={unasked.slice(0, FOLLOW_UP_COUNT)} onAsk={onAsk} />;
  }
  return (
    <Section title={t('suggestions')}>
      <ListCard>
        {suggestions.map((question) => (
          <ListRow key={question} title={question} onPress={() => onAsk(question)} />
        ))}
      </ListCard>
    </Section>
  );
}
