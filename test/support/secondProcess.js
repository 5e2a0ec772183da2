import { fork } from 'node:child_process';
import { once } from 'node:events';
import { isDeepStrictEqual } from 'node:util';
import pLimit from 'p-limit';
import { vi } from 'vitest';
import { LIMITS } from '#domain/limits.js';
import { settings } from '#platform/settings.js';

const MAIN_URL = new URL('secondProcessMain.js', import.meta.url);

const readTestState = () => structuredClone({ settings, limits: LIMITS, mockedTime: vi.getMockedSystemTime() });

function forkServer() {
  const child = fork(MAIN_URL, { execArgv: ['--disable-warning=ExperimentalWarning'], serialization: 'advanced' });
  const exited = once(child, 'exit');
  return {
    async applyState(state) {
      child.send(state);
      const [reply] = await Promise.race([once(child, 'message'), exited]);
      if (!reply?.url) throw new Error(`The second server process exited with code ${child.exitCode}.`);
      return reply.url;
    },
    async stop() {
      if (child.connected) child.disconnect();
      await exited;
    },
  };
}

/** A second server process on the test's database. It starts at the first `synchronizeState`, also after a `stop`. */
export function createSecondProcess() {
  const runSerially = pLimit(1);
  let server;
  let appliedState;
  let url;

  async function synchronizeState() {
    const state = readTestState();
    if (server && isDeepStrictEqual(state, appliedState)) return url;
    server ??= forkServer();
    url = await server.applyState(state);
    appliedState = state;
    return url;
  }

  async function stop() {
    await server?.stop();
    server = undefined;
  }

  return {
    /** Copies this process's settings, LIMITS and mocked clock to the second process, and returns its URL. */
    synchronizeState: () => runSerially(synchronizeState),
    stop: () => runSerially(stop),
  };
}
