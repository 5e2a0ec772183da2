import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

/** Does nothing on a device without a haptic engine, such as most tablets. */
export const playSuccessHaptic = () => notificationAsync(NotificationFeedbackType.Success).catch(() => {});
