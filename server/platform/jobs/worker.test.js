import { expect, it, onTestFinished } from 'vitest';
import { useServer } from '#test/useServer.js';
import { inTransaction } from '../database/transaction.js';
import { job, QueuedJob } from './job.js';
import { startWorker } from './worker.js';

useServer();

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
