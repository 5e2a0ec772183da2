import { describe, expect, it } from 'vitest';
import { setClock } from '#test/clock.js';
import { useSingleProcessServer } from '#test/useServer.js';
import { createBatchedRateLimit, rateLimit, RateLimitWindow } from './rateLimit.js';

useSingleProcessServer();

const OPTIONS = { count: 2, seconds: 60, message: 'Too many.' };

describe.each(Object.entries({ rateLimit, createBatchedRateLimit }))('%s', (name, createLimit) => {
  const limit = createLimit({ ...OPTIONS, name });
  const countEvents = (key, length) => Promise.allSettled(Array.from({ length }, () => limit.count(key)));

  it('admits exactly `count` of concurrent events', async () => {
    const results = await countEvents('concurrent', 6);
    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
  });

  it('refuses with the time left in the window', async () => {
    setClock(Date.now());
    await countEvents('refused', 2);
    setClock(Date.now() + 45_000);
    await expect(limit.count('refused')).rejects.toMatchObject({ status: 429, retryAfterSeconds: 15 });
  });

  it('admits events again in the next window', async () => {
    await countEvents('expired', 3);
    setClock(Date.now() + 60_000);
    expect((await countEvents('expired', 2)).map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
  });
});

it('createBatchedRateLimit writes nothing for a key far below its limit', async () => {
  const limit = createBatchedRateLimit({ ...OPTIONS, name: 'light', count: 1200 });
  const rowCount = await RateLimitWindow.count();
  for (let index = 0; index < 59; index += 1) await limit.count('user');
  expect(await RateLimitWindow.count()).toBeLessThanOrEqual(rowCount);
});

it('rateLimit does not store a key in clear text', async () => {
  await rateLimit({ ...OPTIONS, name: 'addresses' }).count('purchaser@example.com');
  expect(JSON.stringify(await RateLimitWindow.findAll())).not.toContain('purchaser');
});
