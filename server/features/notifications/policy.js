import { Notification } from '#models/notifications.js';
import { notFound } from '#platform/errors.js';

export async function findNotification({ userId }, id) {
  const notification = await Notification.findOne({ where: { id, userId } });
  if (!notification) throw notFound('notification');
  return notification;
}
