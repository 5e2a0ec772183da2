export { NotificationScreen } from './NotificationScreen';
export { NotificationSettingsScreen } from './NotificationSettingsScreen';
export { NotificationsScreen } from './NotificationsScreen';
