import { t } from 'i18next';

const record = (id) => ({ type: 'notification', id });

export const notificationsService = {
  list: (params) => ({ path: '/notifications', params, type: 'notification' }),
  get: (id) => ({ path: `/notifications/${id}`, ...record(id) }),
  unread: () => ({ path: '/notifications/unread' }),
  markRead: ({ id, title }) => ({
    method: 'POST',
    path: `/notifications/${id}/read`,
    record: record(id),
    preview: { readAt: new Date().toISOString() },
    label: t('notifications:outbox.read', { title }),
  }),
  // Not queued: sent late, it would also mark what arrived after the visit. The socket refreshes the count.
  markRecordRead: (linkedId) => ({
    method: 'POST',
    path: '/notifications/read',
    body: { linkedId },
    savesNothing: true,
  }),
  markAllRead: (upToId) => ({
    method: 'POST',
    path: '/notifications/read',
    body: { upToId },
    label: t('notifications:markAllRead'),
  }),
};
