import { useWindowDimensions } from 'react-native';

// The narrowest tablet, in portrait orientation.
const MIN_TABLET_WIDTH = 744;

export const useIsPhone = () => useWindowDimensions().width < MIN_TABLET_WIDTH;
