import { Notification } from '#models/notifications.js';
import { findPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { presentNotification } from './presenter.js';

export const countUnread = ({ userId }) => Notification.count({ where: { userId, readAt: null } });

export async function listNotifications(actor, { unread, ...page }) {
  const where = { userId: actor.userId, ...(unread && { readAt: null }) };
  const list = await findPage(Notification, page, { where, order: NEWEST_FIRST }, (rows) =>
    rows.map(presentNotification),
  );
  return { ...list, unread: await countUnread(actor) };
}
