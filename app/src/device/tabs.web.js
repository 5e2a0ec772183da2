function listen(type, listener) {
  window.addEventListener(type, listener);
  return () => window.removeEventListener(type, listener);
}

/** Calls back when another tab changes a stored value whose key starts with `prefix`. */
export const onOtherTabChange = (prefix, listener) =>
  listen('storage', ({ key }) => {
    if (key === null || key.startsWith(prefix)) listener();
  });

export const warnBeforeTabCloses = () => listen('beforeunload', (event) => event.preventDefault());

// Plain HTTP has no locks. Two tabs may then send one write, and its idempotency key applies it once.
export const inOneTab = (name, task) => (navigator.locks ? navigator.locks.request(name, task) : task());

// NetInfo hears only `navigator.connection` where there is one, and that misses some changes.
export function onBrowserConnectionChange(listener) {
  const stops = [listen('online', listener), listen('offline', listener)];
  return () => stops.forEach((stop) => stop());
}
