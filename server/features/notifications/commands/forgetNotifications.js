import { Notification } from '#models/notifications.js';

export const forgetNotifications = (userId) => Notification.destroy({ where: { userId } });
