import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { breakpoints } from '../../theme';

function onResize(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const useHasMinWidth = (minWidth) => useSyncExternalStore(onResize, () => Dimensions.get('window').width >= minWidth);

/** True below 360 px, where decorative icons are omitted to leave their width to the text. */
export const useIsSmallPhone = () => !useHasMinWidth(breakpoints.phone);

/** True below 744 px, where every screen is a single column. */
export const useIsPhone = () => !useHasMinWidth(breakpoints.tablet);

/** True from 1024 px, where tabs become a sidebar and lists become tables. */
export const useIsDesk = () => useHasMinWidth(breakpoints.desk);

/** True from 1240 px, where every table column fits beside the sidebar. */
export const useIsWideDesk = () => useHasMinWidth(breakpoints.wideDesk);

/** Returns the value for the window's current width. */
export function useBreakpointValue({ phone, tablet, desk }) {
  const isPhone = useIsPhone();
  const isDesk = useIsDesk();
  if (isPhone) return phone;
  return isDesk ? desk : tablet;
}
