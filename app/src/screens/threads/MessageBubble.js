import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { joinFacts, Stack, Text } from '../../components';
import { useOpenDocument } from '../../hooks/documents';
import { useWaiting } from '../../offline/useWaiting';
import { useSession } from '../../session/session';
import { colors, radius, tones } from '../../theme';
import { FileLine } from '../documents/FileLine';
import { SendingState } from '../documents/SendingState';

/** `content` replaces the message's plain `body`, and `children` follow it. */
export function MessageBubble({ message, content, children }) {
  const { t } = useTranslation('threads');
  const open = useOpenDocument();
  const ownId = useSession(({ user }) => user?.id);
  const [write] = useWaiting(message.id).writes;
  const { author, userId, authorName, companyName, body, documents, at, isUnsent } = message;

  if (author === 'system')
    return (
      <Text variant="small" align="center">
        {body}
      </Text>
    );

  const isOwn = isUnsent || userId === ownId;
  const byline = isOwn
    ? t('author.you')
    : joinFacts(authorName, author === 'user' ? companyName : t(`author.${author}`));
  return (
    <Stack gap={6} style={[styles.bubble, isOwn ? styles.own : styles.theirs]}>
      <Text variant="small">{joinFacts(byline, at && dayjs(at).format('HH:mm'))}</Text>
      {content ?? (Boolean(body) && <Text selectable>{body}</Text>)}
      {documents.map((document) => (
        <FileLine key={document.id} file={document} onPress={isUnsent ? undefined : () => open(document)} />
      ))}
      {children}
      {isUnsent && write && <SendingState write={write} />}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '86%',
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: radius.card,
  },
  own: { alignSelf: 'flex-end', borderBottomRightRadius: radius.badge, backgroundColor: tones.navy.ground },
  theirs: { alignSelf: 'flex-start', borderBottomLeftRadius: radius.badge, backgroundColor: colors.card },
});
