import { useState } from 'react';

/** Keeps a control busy, and deaf to a second tap, until the promise that `onPress` returns has settled. */
export function usePress(onPress, busy) {
  const [isWaiting, setWaiting] = useState(false);
  const isBusy = Boolean(busy) || isWaiting;

  async function press() {
    if (isBusy) return;
    const result = onPress();
    if (!result?.then) return;
    setWaiting(true);
    await result.finally(() => setWaiting(false));
  }
  return { press, isBusy };
}
