import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { serverUrl } from '../config';
import { onBrowserConnectionChange } from '../device/tabs';

export const isOnline = () => onlineManager.isOnline();
export const onOnlineChange = (listener) => onlineManager.subscribe(listener);

/** Whether our own server can be reached. A ship's Wi-Fi is up far more often than its satellite link. */
export const useIsOnline = () => useSyncExternalStore(onOnlineChange, isOnline);

export const checkConnection = () => NetInfo.refresh();

export function watchConnection() {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/api/health`,
    reachabilityTest: async (response) => response.status < 500,
    useNativeReachability: false,
  });
  const stops = [
    onBrowserConnectionChange(checkConnection),
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) => {
      const verdict = isConnected === false ? false : isInternetReachable;
      if (typeof verdict === 'boolean') onlineManager.setOnline(verdict);
    }),
  ];
  return () => stops.forEach((stop) => stop());
}
