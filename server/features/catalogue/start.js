import { log } from '#platform/log.js';
import { refreshCatalogue } from './currentCatalogue.js';

const CHECK_MS = 500;

/** Loads the catalogue while the server starts to answer, and keeps it up with imports. A search waits for the load. */
export default function watchCatalogue() {
  let refreshing;
  function refresh() {
    refreshing ??= refreshCatalogue()
      .catch((err) => log.warn({ err }, 'The catalogue cannot be read'))
      .finally(() => (refreshing = undefined));
  }

  refresh();
  const timer = setInterval(refresh, CHECK_MS);
  return async () => {
    clearInterval(timer);
    await refreshing;
  };
}
