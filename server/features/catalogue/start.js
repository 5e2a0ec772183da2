import { log } from '#platform/log.js';
import { refreshCatalogue } from './currentCatalogue.js';

const CHECK_MS = 500;

/** Loads the catalogue just after the start, unless a search asks for it sooner, and keeps it up with imports. */
export default function watchCatalogue() {
  let refreshing;
  function refresh() {
    refreshing ??= refreshCatalogue()
      .catch((err) => log.warn({ err }, 'The catalogue cannot be read'))
      .finally(() => (refreshing = undefined));
  }

  const timer = setInterval(refresh, CHECK_MS);
  return async () => {
    clearInterval(timer);
    await refreshing;
  };
}
