import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { keepAppForOffline } from '../device/offlineStart';
import { queryClient } from '../query/queryClient';
import { checkConnection, watchConnection } from '../realtime/online';
import { startSession } from './session';

function watchForeground() {
  const subscription = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') checkConnection();
  });
  return () => subscription.remove();
}

export function DataProvider({ children }) {
  useEffect(() => {
    keepAppForOffline();
    const stops = [watchConnection(), watchForeground(), startSession()];
    return () => stops.forEach((stop) => stop());
  }, []);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
