// One server process stays under the write load through every test, so each recovery is without a restart.
import { execFileSync } from 'node:child_process';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { spawnServer } from '#test/command.js';
import { findViolations } from '#test/invariants.js';
import { createScratchStore } from '#test/scratchStore.js';
import { startTcpProxy } from '#test/tcpProxy.js';
import { backUpStore, restoreToTestStore, spawnTestServer, USES_POSTGRES } from '#test/testStores.js';
import { createWorkload } from '#test/workload.js';

const FAILURES_PER_OUTAGE = 12;

let store;
let databaseProxy;
let server;
let workload;

beforeAll(async () => {
  store = await createScratchStore();
  if (USES_POSTGRES) databaseProxy = await startTcpProxy(store.environment.DATABASE_URL, 5432);
  server = await spawnServer({ ...store.environment, DATABASE_URL: databaseProxy?.url ?? '' });
  workload = await createWorkload({ getUrl: () => server.url, environment: store.environment });
});

afterAll(async () => {
  await server.stop();
  await databaseProxy?.stop();
  await store.remove();
});

const checkStore = (overrides) =>
  findViolations({ url: server.url, environment: store.environment, writes: workload.writes, ...overrides });

/** Interrupts the load at three points of a trade. Returns the distinct failures that the clients saw. */
async function runOutages({ beginOutage, endOutage }) {
  onTestFinished(endOutage);
  const firstFailureIndex = workload.failures.length;
  workload.start();
  for (const writeCount of [10, 11, 12]) {
    await workload.waitForWrites(writeCount);
    beginOutage();
    const targetCount = workload.failures.length + FAILURES_PER_OUTAGE;
    await workload.waitUntil(() => workload.failures.length >= targetCount);
    endOutage();
  }
  await workload.stop();
  return [...new Set(workload.failures.slice(firstFailureIndex).map(({ status, message }) => `${status} ${message}`))];
}

it.runIf(USES_POSTGRES)('responds 503 while PostgreSQL is unreachable, then recovers', async () => {
  const failures = await runOutages({ beginOutage: databaseProxy.disconnect, endOutage: databaseProxy.reconnect });
  expect(failures).toEqual(['503 The database cannot be reached. Try again shortly.']);
  expect(await checkStore()).toEqual([]);
});

// A file size limit fails writes as a full disk does, and needs no privileges.
it.runIf(process.platform === 'linux')('responds 503 while the disk rejects writes, then recovers', async () => {
  const limitFileSize = (limit) => execFileSync('prlimit', [`--pid=${server.pid}`, `--fsize=${limit}:`]);
  const failures = await runOutages({
    beginOutage: () => limitFileSize(1024),
    endOutage: () => limitFileSize('unlimited'),
  });
  for (const failure of failures) expect(failure).toMatch(/^503 The server .* disk/);
  expect(await checkStore()).toEqual([]);
});

it('a backup taken under load restores to a consistent store', async () => {
  workload.start();
  await workload.waitForWrites(30);
  const requiredCount = workload.writes.length;
  const file = await backUpStore(store.environment);
  await workload.stop();

  const environment = await restoreToTestStore(file);
  const { url } = await spawnTestServer(environment);
  expect(await checkStore({ url, environment, requiredCount })).toEqual([]);
});
