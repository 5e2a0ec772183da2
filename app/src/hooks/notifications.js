import { useEffect, useEffectEvent } from 'react';
import { useOpenRecord } from '../navigation/useOpenRecord';
import { submitWrite, useQueuedWrites } from '../offline/queue';
import { useWrite } from '../offline/useWrite';
import { useCall } from '../query/useCall';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { useIsOnline } from '../realtime/online';
import { notificationsService } from '../services/notificationsService';
import { profileService } from '../services/profileService';
import { updateProfile } from '../session/session';
import { useSessionRecord } from './sessionRecord';

/** A "mark all" that waits to be sent shows at once, as a single record's preview does. Ids sort by age. */
export function useNotifications(params) {
  const list = useList(notificationsService.list(params));
  const upToId = useQueuedWrites().findLast(({ body }) => body?.upToId)?.body.upToId;
  if (!upToId) return list;
  const items = list.items.map((item) =>
    item.id <= upToId ? { ...item, readAt: item.readAt ?? item.createdAt } : item,
  );
  return { ...list, items, data: list.data && { ...list.data, unread: items.filter(({ readAt }) => !readAt).length } };
}

export const useNotification = (id) => useRecord(notificationsService.get(id));

export const useUnreadCount = () => useRecord(notificationsService.unread()).data?.unread ?? 0;

export const useMarkAllRead = () => useWrite(notificationsService.markAllRead);

/** Marks the notifications about `recordId` as read when its screen opens. Later ones stay unread: the user may be away. */
export function useMarkRecordRead(recordId) {
  const { data } = useRecord(notificationsService.unread());
  const { send } = useCall(notificationsService.markRecordRead);
  const isOnline = useIsOnline();
  const isCountLoaded = Boolean(data);
  const markRead = useEffectEvent(() => {
    if (isOnline && data.unread > 0) send(recordId);
  });
  useEffect(() => {
    if (recordId && isCountLoaded) markRead();
  }, [recordId, isCountLoaded]);
}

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
