import { t } from 'i18next';

const LABEL_LENGTH = 40;

export const threadsService = {
  messages: (threadId) => ({
    path: `/threads/${threadId}/messages`,
    type: 'message',
    matches: (message) => message.threadId === threadId,
  }),
  send: (threadId, { id, body = '', file, after }) => ({
    method: 'POST',
    path: `/threads/${threadId}/messages`,
    body: { id, body },
    file,
    record: { type: 'message', id },
    creates: true,
    dependsOn: after,
    preview: { threadId, body, documents: file ? [{ id, name: file.name, mime: file.mime, size: file.size }] : [] },
    label: t('threads:outbox.send', { text: file?.name ?? [...body].slice(0, LABEL_LENGTH).join('') }),
  }),
  markRead: (threadId, position) => ({
    method: 'POST',
    path: `/threads/${threadId}/read`,
    body: { position },
    label: t('threads:outbox.markRead'),
  }),
};
