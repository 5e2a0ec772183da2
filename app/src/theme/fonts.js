import { FontDisplay, loadAsync } from 'expo-font';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

const swapped = (uri) => ({ uri, display: FontDisplay.SWAP });

// A font that fails to load leaves the system's own, which is no reason to stop.
const loading = Promise.allSettled([
  loadAsync({
    'Chivo-Black': swapped(require('../../assets/fonts/Chivo-Black.ttf')),
    'Chivo-ExtraBold': swapped(require('../../assets/fonts/Chivo-ExtraBold.ttf')),
    'IBMPlexSans-Regular': swapped(require('../../assets/fonts/IBMPlexSans-Regular.ttf')),
    'IBMPlexSans-SemiBold': swapped(require('../../assets/fonts/IBMPlexSans-SemiBold.ttf')),
    'JetBrainsMono-Regular': swapped(require('../../assets/fonts/JetBrainsMono-Regular.ttf')),
    'JetBrainsMono-SemiBold': swapped(require('../../assets/fonts/JetBrainsMono-SemiBold.ttf')),
    'Ionicons-Outline': { uri: require('../../assets/fonts/Ionicons-Outline.ttf'), display: FontDisplay.BLOCK },
  }),
]);

/** A phone waits for its fonts behind the splash. A browser draws at once and swaps them in. */
export function useFontsReady() {
  const [ready, setReady] = useState(Platform.OS === 'web');
  useEffect(() => {
    loading.then(() => setReady(true));
  }, []);
  return ready;
}
