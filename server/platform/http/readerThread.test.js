import { once } from 'node:events';
import os from 'node:os';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createTestStore } from '#test/testStores.js';
import { closeDatabase, openDatabase, selectRows } from '../database/connection.js';
import { inTransaction } from '../database/transaction.js';
import { log } from '../log.js';
import { loadSettings } from '../settings.js';
import { createReaderThread, IDLE_TIMEOUT_MS, READS_TO_START } from './readerThread.js';

const WORKER_URL = new URL('../../../test/support/sampleReaderWorker.js', import.meta.url);

let readerThread;

async function readAnswer(signature, call = {}) {
  const encoded = await readerThread.read({ signature }, call, { allowsBrotli: false });
  return encoded && JSON.parse(Buffer.from(encoded.bytes));
}

async function sendReads(count) {
  for (let index = 0; index < count; index += 1) await readAnswer('echo', { value: index });
}

async function startThread() {
  await sendReads(READS_TO_START);
  await vi.waitUntil(() => readAnswer('echo', { value: true }), { timeout: 30_000 });
}

const runWrite = (sql) => inTransaction(() => selectRows(sql));

/** Runs `work`, and returns the number of worker threads that it created. */
async function countNewWorkers(work) {
  const listener = vi.fn();
  process.on('worker', listener);
  await work();
  await new Promise(process.nextTick);
  process.off('worker', listener);
  return listener.mock.calls.length;
}

function advanceClock(milliseconds) {
  const now = performance.now();
  vi.spyOn(performance, 'now').mockReturnValue(now + milliseconds);
}

describe.skipIf(os.availableParallelism() === 1)('the reader thread', () => {
  beforeEach(async () => {
    log.level = loadSettings(await createTestStore({ forceSqlite: true })).logLevel;
    await openDatabase();
    await runWrite('CREATE TABLE samples (value INTEGER)');
    readerThread = createReaderThread(WORKER_URL);
  });

  afterEach(async () => {
    vi.useRealTimers();
    vi.restoreAllMocks();
    await readerThread.stop();
    await closeDatabase();
  });

  it('starts once when one window has enough reads', async () => {
    expect(await countNewWorkers(() => sendReads(READS_TO_START * 3))).toBe(1);
  });

  it('does not start for reads that are spread over several windows', async () => {
    const workerCount = await countNewWorkers(async () => {
      await sendReads(READS_TO_START - 1);
      advanceClock(11_000);
      await sendReads(READS_TO_START - 1);
    });
    expect(workerCount).toBe(0);
  });

  it('gives each concurrent read its own answer, also after one that fails', async () => {
    await startThread();
    const answers = await Promise.all([
      readAnswer('echo', { value: 'first' }),
      readAnswer('write'),
      readAnswer('echo', { value: 'last' }),
    ]);
    expect(answers).toEqual(['first', null, 'last']);
  });

  it('cannot write', async () => {
    await startThread();
    await readAnswer('write');
    expect(await selectRows('SELECT value FROM samples')).toEqual([]);
  });

  it('does not see a commit between two statements of one answer', async () => {
    await startThread();
    const flag = new Int32Array(new SharedArrayBuffer(4));
    const counts = readAnswer('countTwice', { flag });
    await vi.waitUntil(() => Atomics.load(flag, 0) === 1, { timeout: 30_000 });

    await runWrite('INSERT INTO samples VALUES (1)');
    Atomics.store(flag, 0, 2);
    Atomics.notify(flag, 0);

    expect(await counts).toEqual([0, 0]);
  });

  it('returns the pending reads to their callers when it exits', async () => {
    await startThread();
    expect(await Promise.all([readAnswer('exit'), readAnswer('echo', { value: 'pending' })])).toEqual([null, null]);
  });

  it('starts again after it has exited', async () => {
    await startThread();
    await readAnswer('exit');
    advanceClock(11_000);

    await startThread();

    expect(await readAnswer('echo', { value: 'restarted' })).toBe('restarted');
  });

  it('answers the reads that are pending when it stops', async () => {
    await startThread();
    const answer = readAnswer('echo', { value: 'pending' });
    await readerThread.stop();
    expect(await answer).toBe('pending');
  });

  it('exits after the idle timeout', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const [[worker]] = await Promise.all([once(process, 'worker'), startThread()]);

    vi.advanceTimersByTime(IDLE_TIMEOUT_MS);

    const [exitCode] = await once(worker, 'exit');
    expect(exitCode).toBe(0);
  });

  it('stops while it is still starting', async () => {
    await sendReads(READS_TO_START);
    await readerThread.stop();
    expect(await readAnswer('echo', { value: true })).toBeNull();
  });
});
