import { findFocusedRoute, useNavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { toast } from '../../components';
import { pushService } from '../../device/pushService';
import { useMarkRecordRead, useNotificationKinds } from '../../hooks/notifications';
import { registerForPush } from '../../hooks/push';
import { noteChange } from '../../query/staleness';
import { useFrames } from '../../realtime/socket';

/** Registers for pushes, and shows each arriving notification once, whether the socket or a push brings it first. */
export function NotificationWatcher() {
  const { isOn } = useNotificationKinds();
  const shownIds = useRef(new Set());
  const openRecordId = useNavigationState((state) => findFocusedRoute(state).params?.id);
  useMarkRecordRead(openRecordId);

  function show({ id, kind, title }) {
    if (isOn(kind) && !shownIds.current.has(id)) toast.info(title);
    shownIds.current.add(id);
  }

  const hearPush = useEffectEvent((notification) => {
    if (!shownIds.current.has(notification.id)) noteChange(notification.linkedId);
    show(notification);
  });

  useFrames('notification', ({ notification }) => show(notification));
  useEffect(() => {
    registerForPush();
    return pushService?.onReceive((notification) => hearPush(notification));
  }, []);

  return null;
}
