import './locales';
import { hide as hideSplash, preventAutoHideAsync as holdSplash } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ConfirmHost, ToastHost, WindowInsetsProvider } from './components';
import { ErrorBoundary } from './device/ErrorBoundary';
import { AppNavigation } from './navigation/AppNavigation';
import { GestureRoot } from './navigation/GestureRoot';
import { DataProvider } from './session/DataProvider';
import { useSession } from './session/session';
import { useFontsReady } from './theme/fonts';

holdSplash();

export function App() {
  const hasFonts = useFontsReady();
  const isReady = useSession(({ status }) => status !== 'starting') && hasFonts;

  useEffect(() => {
    if (isReady) hideSplash();
  }, [isReady]);

  return (
    <GestureRoot>
      <StatusBar style="dark" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <WindowInsetsProvider>
          <ConfirmHost />
          <DataProvider>
            <ErrorBoundary>{isReady && <AppNavigation />}</ErrorBoundary>
          </DataProvider>
          <ToastHost />
        </WindowInsetsProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
