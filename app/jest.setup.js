import { timeoutManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import './src/locales';

configure({ asyncUtilTimeout: 30_000 });

// The query cache's garbage collection timers run for a day, and must not keep Jest from exiting.
// The globals are read on each call, so that a test's fake timers apply.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
