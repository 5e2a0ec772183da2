import { log } from '#platform/log.js';
import { currentCatalogue, refreshCatalogue } from './currentCatalogue.js';

const CHECK_MS = 500;
// The load takes most of a second, which a server that is starting, or that a test soon stops, has better use for.
const LOAD_AFTER_MS = 30_000;

/** Loads the catalogue after the start, unless someone asks for it sooner, and keeps it up with imports. */
export default function watchCatalogue() {
  let running;
  function run(step) {
    running ??= step()
      .catch((err) => log.warn({ err }, 'The catalogue cannot be read'))
      .finally(() => (running = undefined));
  }

  const firstLoad = setTimeout(run, LOAD_AFTER_MS, currentCatalogue);
  const checks = setInterval(run, CHECK_MS, refreshCatalogue);
  return async () => {
    clearTimeout(firstLoad);
    clearInterval(checks);
    await running;
  };
}
