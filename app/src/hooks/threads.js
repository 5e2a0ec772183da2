import { useEffect, useState } from 'react';
import { newId } from '../device/newId';
import { submitWrite, useQueue } from '../offline/queue';
import { useIsInView } from '../query/useIsInView';
import { useList } from '../query/useList';
import { useIsOnline } from '../realtime/online';
import { useFrames } from '../realtime/socket';
import { threadsService } from '../services/threadsService';

export const useThread = (threadId) => useList(threadsService.messages(threadId)).data?.thread;

/** A thread's `messages`, oldest first and the unsent last, which count as read while they are in view. */
export function useMessages(threadId) {
  const list = useList(threadsService.messages(threadId));
  const thread = list.data?.thread;

  // A frame holds its whole message, so it shows without waiting for the list to be read again.
  const [receivedFrames, setReceivedFrames] = useState([]);
  useFrames('message', (frame) => frame.threadId === threadId && setReceivedFrames((frames) => [...frames, frame]));

  const sent = new Map(
    [...receivedFrames, ...list.items]
      .filter((message) => !message.isUnsent && message.threadId === threadId)
      .map((message) => [message.id, message]),
  );
  const unsent = list.items.filter(({ id }) => !sent.has(id)).reverse();

  const isOnline = useIsOnline();
  const isInView = useIsInView();
  const readUpTo = isOnline && isInView && thread?.unread > 0 && list.data.items[0].position;
  useEffect(() => {
    if (readUpTo) submitWrite(threadsService.markRead(threadId, readUpTo), () => true);
  }, [threadId, readUpTo]);

  return { list, thread, messages: [...[...sent.values()].sort((a, b) => a.position - b.position), ...unsent] };
}

/** Queues `{body, file}`. Words keep their order, but do not wait for a photo that is still going up. */
export function sendMessage(threadId, { body, file }) {
  const { path } = threadsService.messages(threadId);
  const after = useQueue
    .getState()
    .writes.filter((write) => write.path === path && !write.file && !write.refusal)
    .map(({ record }) => record.id);
  return submitWrite(threadsService.send(threadId, { id: newId(), body, file, after }));
}
