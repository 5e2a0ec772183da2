import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';
import { Button, dayText, EmptyState, Loaded, Notice, Text } from '../../components';
import { useMessages } from '../../hooks/threads';
import { Composer } from './Composer';
import { MessageBubble } from './MessageBubble';
import { useStayAtEnd } from './useStayAtEnd';

const startsDay = ({ at }, previous) => Boolean(at) && (!previous || dayText(previous.at) !== dayText(at));

/** A conversation with its composer. It fills a `<Screen scroll={false}>`; docs/documents-and-threads.md has its props. */
export function Chat({
  threadId,
  header,
  empty,
  renderBody,
  renderDetails,
  renderFooter,
  placeholder,
  disabledReason,
  onSend,
}) {
  const { t } = useTranslation('threads');
  const { list, thread, messages } = useMessages(threadId);
  const { scrollProps, goToEnd, keepPlace } = useStayAtEnd();
  const cannotWrite = disabledReason || thread?.closedReason;

  function loadEarlier() {
    keepPlace();
    return list.loadMore();
  }

  return (
    <View style={styles.chat}>
      <ScrollView
        {...scrollProps}
        role="log"
        aria-label={t('title')}
        tabIndex={Platform.select({ web: 0 })}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.messages}
      >
        {header}
        <Loaded query={{ ...list, data: list.isLoading ? undefined : messages }}>
          {() => (
            <>
              {list.hasMore && <Button kind="secondary" compact label={t('earlier')} onPress={loadEarlier} />}
              {messages.length === 0 && (
                <EmptyState icon="chatbubbles" title={t('empty.title')} message={t('empty.message')} {...empty} />
              )}
              {messages.map((message, index) => (
                <Fragment key={message.id}>
                  {startsDay(message, messages[index - 1]) && (
                    <Text variant="overline" align="center">
                      {dayText(message.at)}
                    </Text>
                  )}
                  <MessageBubble message={message} content={renderBody?.(message, messages)}>
                    {renderDetails?.(message)}
                  </MessageBubble>
                </Fragment>
              ))}
              {renderFooter?.(messages)}
            </>
          )}
        </Loaded>
      </ScrollView>
      {Boolean(cannotWrite) && <Notice tone="grey">{cannotWrite}</Notice>}
      {!cannotWrite && list.error?.status !== 404 && (
        <Composer
          threadId={threadId}
          takesFiles={!onSend && thread?.takesFiles !== false}
          placeholder={placeholder}
          onSend={onSend}
          onSent={goToEnd}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chat: { flex: 1, gap: 8, paddingBottom: 12 },
  messages: { gap: 10, paddingBottom: 4 },
});
