const KEY = 'hawser:pending-link';

/** Kept with the browser tab, so that it outlives a reload and a visit to a sign-in provider. */
export const pendingLink = {
  get: () => sessionStorage.getItem(KEY),
  set: (path) => sessionStorage.setItem(KEY, path),
  clear: () => sessionStorage.removeItem(KEY),
};
