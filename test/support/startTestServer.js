import { loadSettings } from '#platform/settings.js';
import { startServer } from '../../server/startServer.js';
import { createScratchStore } from './scratchStore.js';

/** The real server, in this process, on a free port and an empty store. A process holds one. */
export async function startTestServer(overrides) {
  const store = await createScratchStore();
  const environment = { ...store.environment, ...overrides };
  loadSettings(environment);
  const { url, stop } = await startServer();
  return { url, environment, stop: () => stop().finally(store.remove) };
}
