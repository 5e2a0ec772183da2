import { useOpenRecord } from '../navigation/useOpenRecord';
import { submitWrite } from '../offline/queue';
import { useWrite } from '../offline/useWrite';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { notificationsService } from '../services/notificationsService';
import { profileService } from '../services/profileService';
import { updateProfile } from '../session/session';
import { useSessionRecord } from './sessionRecord';

export const useNotifications = (params) => useList(notificationsService.list(params));

export const useNotification = (id) => useRecord(notificationsService.get(id));

export const useUnreadCount = () => useRecord(notificationsService.unread()).data?.unread ?? 0;

export const useMarkAllRead = () => useWrite(notificationsService.markAllRead);

/** Marks a notification as read, and opens its record. */
export function useOpenNotification() {
  const openRecord = useOpenRecord();
  return (notification) => {
    if (!notification.readAt) submitWrite(notificationsService.markRead(notification));
    if (notification.linkedType) openRecord(notification.linkedType, notification.linkedId);
  };
}

export function useNotificationKinds() {
  const user = useSessionRecord('user');
  const { send } = useWrite(profileService.muteKinds);
  return {
    isOn: (kind) => !user.mutedKinds.includes(kind),
    async turn(kind, isOn) {
      const others = user.mutedKinds.filter((muted) => muted !== kind);
      const { answer } = await send(user.id, isOn ? others : [...others, kind]);
      if (answer) updateProfile({ user: answer });
    },
  };
}
