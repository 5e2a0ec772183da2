import { Notification } from '#models/notifications.js';
import { findPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { presentNotification } from './presenter.js';

export const listNotifications = ({ userId }, query) =>
  findPage(Notification, query, { where: { userId }, order: NEWEST_FIRST }, (rows) => rows.map(presentNotification));
