import { NotificationWatcher } from '../../screens/notifications/NotificationWatcher';
import { UnreadBadge } from '../../screens/notifications/UnreadBadge';

const phases = ['staff', 'member'];

export const notifications = {
  load: () => import('../../screens/notifications'),
  screens: {
    Notifications: {
      path: 'notifications',
      phases,
      menu: { icon: 'notifications', for: ['everyone'], group: 'account', Badge: UnreadBadge },
    },
    Notification: { path: 'notifications/:id', parent: 'Notifications', phases },
    NotificationSettings: { path: 'profile/notifications', parent: 'Profile', phases },
  },
  Watcher: NotificationWatcher,
};
