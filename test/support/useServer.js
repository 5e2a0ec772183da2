import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { isPostgres } from '#platform/database/connection.js';
import { createSecondProcess } from './secondProcess.js';
import { startTestServer } from './startTestServer.js';

const secondProcess = createSecondProcess();
let isPinned = false;

const isAlternating = () => isPostgres() && !isPinned;

/** Sends every second `fetch` of `server.url` to the second process, as a round-robin load balancer would. */
function useAlternatingCalls(server) {
  const directFetch = globalThis.fetch;
  let callCount = 0;

  async function fetchAlternating(resource, options) {
    const url = String(resource);
    if (!isAlternating() || !url.startsWith(`${server.url}/`)) return directFetch(resource, options);
    const secondUrl = await secondProcess.synchronizeState();
    callCount += 1;
    return directFetch(callCount % 2 === 0 ? url : url.replace(server.url, secondUrl), options);
  }

  beforeAll(() => {
    globalThis.fetch = fetchAlternating;
  });
  beforeEach(async () => {
    // Otherwise its job worker would keep the mocked clock of the previous test.
    if (isAlternating()) await secondProcess.synchronizeState();
  });
  afterAll(async () => {
    globalThis.fetch = directFetch;
    await secondProcess.stop();
  });
}

/** Like `useServer`, never with a second process: for a file whose tests all share memory with the server. */
export function useSingleProcessServer(overrides) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(typeof overrides === 'function' ? await overrides() : overrides));
  });
  afterAll(() => server.stop?.());
  return server;
}

/**
 * Runs a server for this test file. `overrides` are environment variables, or a function that gives them.
 * With HAWSER_TEST_PROCESSES=2 on PostgreSQL, calls alternate between this process and a second one.
 */
export function useServer(overrides) {
  const server = useSingleProcessServer(overrides);
  if (process.env.HAWSER_TEST_PROCESSES === '2') useAlternatingCalls(server);
  return server;
}

/** For a test that shares memory with the server, such as a spy: until it ends, this process gets all calls and jobs. */
export async function pinCallsToTestProcess() {
  isPinned = true;
  onTestFinished(() => {
    isPinned = false;
  });
  await secondProcess.stop();
}
