import { EventEmitter, once } from 'node:events';
import { expect, it, onTestFinished, vi } from 'vitest';
import { useSingleProcessServer } from '#test/useServer.js';
import { inTransaction } from '../database/transaction.js';
import { job, QueuedJob } from './job.js';
import { startWorker } from './worker.js';

useSingleProcessServer();

const stored = (name) => QueuedJob.findAll({ where: { name } });

it('runs each job once, with two workers on one queue', async () => {
  const done = [];
  const count = job('count', { run: ({ number }) => done.push(number) });
  onTestFinished(await startWorker([count]));
  onTestFinished(await startWorker([count]));

  const numbers = [...Array(20).keys()];
  await Promise.all(numbers.map((number) => inTransaction(() => count.enqueue({ number }))));
  await expect.poll(() => stored('count')).toEqual([]);
  expect(done.sort((a, b) => a - b)).toEqual(numbers);
});

it('keeps a failed job, and runs it again when its wait is over', async () => {
  let runs = 0;
  const flaky = job('flaky', { run: () => ((runs += 1) === 1 ? Promise.reject(new Error('away')) : null) });
  const stop = await startWorker([flaky]);
  await inTransaction(() => flaky.enqueue({}));
  await expect.poll(() => runs).toBe(1);
  await stop();

  const [waiting] = await stored('flaky');
  expect(waiting.attempts).toBe(1);
  await inTransaction(() => waiting.update({ runAt: new Date() }));
  onTestFinished(await startWorker([flaky]));
  await expect.poll(() => stored('flaky')).toEqual([]);
  expect(runs).toBe(2);
});

it('renews the lease of a job that is still running', async () => {
  vi.useFakeTimers({ toFake: ['Date', 'setInterval', 'clearInterval'] });
  onTestFinished(() => vi.useRealTimers());
  const progress = new EventEmitter();
  const slowJob = job('slow', {
    run() {
      progress.emit('start');
      return once(progress, 'finish');
    },
  });
  onTestFinished(await startWorker([slowJob]));
  onTestFinished(() => progress.emit('finish'));
  await Promise.all([once(progress, 'start'), inTransaction(() => slowJob.enqueue({}))]);

  const readLeaseEnd = async () => (await stored('slow'))[0].runAt.getTime();
  const firstLeaseEnd = await readLeaseEnd();
  vi.advanceTimersByTime(60_000);
  await expect.poll(readLeaseEnd).toBeGreaterThan(firstLeaseEnd);
});
