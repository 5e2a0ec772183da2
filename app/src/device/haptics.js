import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** A buzz for an action that has succeeded. A tablet with nothing to buzz with stays still. */
export const buzz = () => notificationAsync(NotificationFeedbackType.Success).catch(() => {});
