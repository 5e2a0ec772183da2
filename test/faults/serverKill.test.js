// The short form of bench/kills.js.
import { afterAll, beforeAll, expect, it } from 'vitest';
import { findViolations } from '#test/invariants.js';
import { queryStore } from '#test/queryStore.js';
import { spawnRestartableServer } from '#test/restartableServer.js';
import { createScratchStore } from '#test/scratchStore.js';
import { createWorkload } from '#test/workload.js';

// With four clients, these interrupt the quotes, the uploads, the invoices and the redemptions.
const WRITE_COUNTS_BEFORE_KILL = [9, 12, 12, 22];

let store;
let server;
let workload;

beforeAll(async () => {
  store = await createScratchStore();
  server = await spawnRestartableServer(store.environment);
  workload = await createWorkload({ getUrl: server.getUrl, environment: store.environment });

  workload.start();
  for (const writeCount of WRITE_COUNTS_BEFORE_KILL) {
    await workload.waitForWrites(writeCount);
    await server.killAndRestart();
  }
  await workload.stop();
}, 120_000);

afterAll(() => server.stop().finally(store.remove));

const checkStore = async (writes) =>
  findViolations({ url: await server.getUrl(), environment: store.environment, writes });

it('keeps each acknowledged write exactly once across SIGKILL', async () => {
  expect(workload.failures).not.toEqual([]);
  expect(await checkStore(workload.writes)).toEqual([]);
});

it('the checker detects a lost write', async () => {
  const lostWrite = { table: 'orders', id: 'lost', key: 'lost' };
  expect(await checkStore([...workload.writes, lostWrite])).toEqual([
    'acknowledged write is missing: orders.id of lost',
  ]);
});

it('the checker detects a duplicate insert', async () => {
  const duplicate = workload.writes.find(({ table }) => table === 'redemptions');
  expect(await checkStore(workload.writes.filter((write) => write !== duplicate))).toEqual([
    `row was never acknowledged: redemptions ${duplicate.id}`,
  ]);
});

it.for([
  ['invoices', 'number', 'invoice numbers have a gap'],
  ['order_lines', 'amount', 'order total differs'],
  ['points_entries', 'points', 'points balance differs'],
])('the checker detects a wrong %s.%s', async ([table, column, expected], { onTestFinished }) => {
  const addToColumn = (delta) => queryStore(store.environment, `UPDATE ${table} SET ${column} = ${column} + ${delta}`);
  await addToColumn(1000);
  onTestFinished(() => addToColumn(-1000));
  expect(await checkStore(workload.writes)).toContainEqual(expect.stringContaining(expected));
});
