import { notificationListQuery, readAllSchema } from '#domain/schemas/notifications.js';
import { signedIn } from '#platform/http/policies.js';
import { route } from '#platform/http/route.js';
import { markAllRead, markRead } from './commands/markRead.js';
import { findNotification } from './policy.js';
import { presentNotification } from './presenter.js';
import { countUnread, listNotifications } from './queries.js';

export default [
  route('GET /notifications', {
    summary: 'List your notifications, newest first',
    answer: 'A list of notifications, with the count `unread`.',
    policy: signedIn,
    query: notificationListQuery,
    isOffloadable: true,
    handle: ({ actor, query }) => listNotifications(actor, query),
  }),
  route('GET /notifications/unread', {
    summary: 'Count your unread notifications',
    answer: '`{unread}`',
    policy: signedIn,
    isOffloadable: true,
    handle: async ({ actor }) => ({ unread: await countUnread(actor) }),
  }),
  route('GET /notifications/:id', {
    summary: 'Read a notification',
    answer: '`{id, kind, title, body, linkedType, linkedId, readAt, createdAt}`',
    policy: signedIn,
    handle: async ({ actor, params }) => presentNotification(await findNotification(actor, params.id)),
  }),
  route('POST /notifications/:id/read', {
    summary: 'Mark a notification as read',
    answer: 'The notification.',
    policy: signedIn,
    handle: async ({ actor, params }) => presentNotification(await markRead(actor, params.id)),
  }),
  route('POST /notifications/read', {
    summary: 'Mark all your notifications as read, or only those up to one or about one record',
    policy: signedIn,
    body: readAllSchema,
    handle: ({ actor, body }) => markAllRead(actor, body),
  }),
];
