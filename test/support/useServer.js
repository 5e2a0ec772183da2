import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './startTestServer.js';

/** Runs a server for this test file. `overrides` are environment variables, or a function that gives them. */
export function useServer(overrides) {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer(typeof overrides === 'function' ? await overrides() : overrides));
  });
  afterAll(() => server.stop?.());
  return server;
}
