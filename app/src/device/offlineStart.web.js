/** Installs the service worker, which keeps the whole app on this device. Browsers allow that on HTTPS and localhost. */
export function keepAppForOffline() {
  if (__DEV__) return;
  // With no link this fails, and the next start tries again.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}
