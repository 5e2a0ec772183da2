import { Notification } from '#models/notifications.js';
import { countRows } from '#platform/database/plainRows.js';
import { findRowPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { presentNotification } from './presenter.js';

export const countUnread = ({ userId }) => countRows(Notification, { where: { userId, readAt: null } });

export async function listNotifications(actor, { unread, ...page }) {
  const where = { userId: actor.userId, ...(unread && { readAt: null }) };
  const list = await findRowPage(Notification, page, { where, order: NEWEST_FIRST }, (rows) =>
    rows.map(presentNotification),
  );
  return { ...list, unread: await countUnread(actor) };
}
