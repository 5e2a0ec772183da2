import { createContext, useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const WindowInsetsContext = createContext({ top: 0, bottom: 0 });

export function WindowInsetsProvider({ children }) {
  return <WindowInsetsContext value={useSafeAreaInsets()}>{children}</WindowInsetsContext>;
}

/** The window's safe area insets. A screen's own insets exclude the tab bar, which an overlay covers. */
export const useWindowInsets = () => useContext(WindowInsetsContext);
