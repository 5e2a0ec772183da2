import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';
import { sizes } from '../../theme';

function onResize(listener) {
  const subscription = Dimensions.addEventListener('change', listener);
  return () => subscription.remove();
}

const isDesk = () => Dimensions.get('window').width >= sizes.desk;

/** True from 1024 px, where tabs become a sidebar and lists become tables. */
export const useIsDesk = () => useSyncExternalStore(onResize, isDesk);
