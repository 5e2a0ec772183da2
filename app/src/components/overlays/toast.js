import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

let lastToast = { expiresAt: 0 };

/** Shows the last toast in the topmost ToastHost, for the rest of its duration. */
export function showLastToast() {
  const { type, text, expiresAt } = lastToast;
  const visibilityTime = expiresAt - performance.now();
  if (visibilityTime > 0) Toast.show({ type, text1: text, visibilityTime });
}

const createToastFunction = (type, durationMs) => (text) => {
  lastToast = { type, text, expiresAt: performance.now() + durationMs };
  showLastToast();
  AccessibilityInfo.announceForAccessibility(text);
};

export const toast = {
  success: createToastFunction('success', 3000),
  info: createToastFunction('info', 4000),
  error: createToastFunction('error', 7000),
};
