import { NotificationWatcher } from '../../screens/notifications/NotificationWatcher';
import { UnreadBadge } from '../../screens/notifications/UnreadBadge';

export const notifications = {
  load: () => import('../../screens/notifications'),
  screens: {
    Notifications: {
      path: 'notifications',
      menu: { icon: 'notifications', for: ['everyone'], group: 'account', Badge: UnreadBadge },
    },
    Notification: { path: 'notifications/:id', parent: 'Notifications' },
    NotificationSettings: { path: 'profile/notifications', parent: 'Profile' },
  },
  Watcher: NotificationWatcher,
};
