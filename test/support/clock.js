import { onTestFinished, vi } from 'vitest';

/** Sets the clock, which the server in this process shares, until the test ends. Sessions age with it. */
export function setClock(instant) {
  vi.useFakeTimers({ toFake: ['Date'] });
  vi.setSystemTime(new Date(instant));
  onTestFinished(() => vi.useRealTimers());
}
