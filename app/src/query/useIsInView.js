import { NavigationContext } from '@react-navigation/native';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but also for the parts outside any screen, such as the sidebar, which are always in view. */
export function useIsInView() {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (listener) => {
      const stops = ['focus', 'blur'].map((event) => navigation?.addListener(event, listener));
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}
