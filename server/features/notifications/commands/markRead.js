import { Op } from 'sequelize';
import { Notification } from '#models/notifications.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findNotification } from '../policy.js';

async function markReadWhere({ userId }, where) {
  const [count] = await Notification.update(
    { readAt: new Date(), mailAt: null },
    { where: { ...where, userId, readAt: null } },
  );
  if (count > 0) await announceChange({ userIds: [userId] }, 'user', userId);
}

export async function markRead(actor, id) {
  await markReadWhere(actor, { id });
  return findNotification(actor, id);
}

/** Ids sort in the order of making. */
export const markAllRead = (actor, { upToId, linkedId }) =>
  markReadWhere(actor, { ...(upToId && { id: { [Op.lte]: upToId } }), ...(linkedId && { linkedId }) });
