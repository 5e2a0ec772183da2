import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

const show = (type, visibilityTime) => (text) => {
  Toast.show({ type, text1: text, visibilityTime });
  AccessibilityInfo.announceForAccessibility(text);
};

export const toast = { success: show('success', 3000), info: show('info', 4000), error: show('error', 7000) };
