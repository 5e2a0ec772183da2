// The answers of a busy server, whose reader thread is running, against those of its main thread.
import os from 'node:os';
import { beforeAll, describe, expect, it, vi } from 'vitest';
import { READS_TO_START } from '#platform/http/readerThread.js';
import { recordQueries } from '#test/queries.js';
import { draftRequest, linesOf } from '#test/supply.js';
import { useConnectedServer } from '#test/useConnectedServer.js';
import { createVessel } from '#test/vessels.js';
import { loadRoutes } from '../server/loadFeatures.js';
import { CALLERS, createCast } from './access/cast.js';
import { accessRows, callRoute } from './access/routeCalls.js';

const hasReaderThread = !process.env.HAWSER_TEST_DATABASE_URL && os.availableParallelism() > 1;

/** Returns the `{status, body}` of `sendRequest()`, and whether the main thread ran no query of the handler. */
async function observeRequest(sendRequest) {
  let response;
  const queries = await recordQueries(async () => (response = await sendRequest()));
  // The job worker and the catalogue poll their tables in the background.
  const isOffloaded = queries.every(({ sql }) => /\b(sessions|jobs|counters)\b/.test(sql));
  return { status: response.status, body: response.body, isOffloaded };
}

describe.runIf(hasReaderThread)('offloaded reads', () => {
  useConnectedServer();
  const cases = [];
  let cast;

  async function recordMainThreadAnswers() {
    const rowsBySignature = new Map(accessRows);
    const requests = [];
    for (const { signature } of (await loadRoutes()).filter((route) => route.isOffloadable)) {
      requests.push({ signature, request: await rowsBySignature.get(signature).arrange(cast) });
    }
    for (const { signature, request } of requests) {
      for (const caller of ['as', ...CALLERS]) {
        const sendRequest = () => callRoute({ ...cast, ...request }[caller], signature, request);
        cases.push({ label: `${signature} by ${caller}`, sendRequest, mainThread: await observeRequest(sendRequest) });
      }
    }
  }

  async function sendBurst() {
    const readMe = () => cast.owner.call('GET', '/me');
    await Promise.all(Array.from({ length: READS_TO_START / 10 }, readMe));
    return observeRequest(readMe);
  }

  beforeAll(async () => {
    cast = await createCast();
    await recordMainThreadAnswers();
    await vi.waitUntil(async () => (await sendBurst()).isOffloaded, { timeout: 80_000 });
  }, 120_000);

  it('gives the same answer for every offloadable route and caller', async () => {
    for (const { label, sendRequest, mainThread } of cases.filter((each) => each.mainThread.status === 200)) {
      expect(mainThread.isOffloaded, label).toBe(false);
      // Polled, because a background job may run a query of its own during the request.
      await expect
        .poll(() => observeRequest(sendRequest), { message: label })
        .toEqual({ ...mainThread, isOffloaded: true });
    }
  });

  it('gives the same refusals', async () => {
    for (const { label, sendRequest, mainThread } of cases.filter((each) => each.mainThread.status !== 200)) {
      expect(await sendRequest(), label).toMatchObject({ status: mainThread.status, body: mainThread.body });
    }
  });

  it('shows a write as soon as it is acknowledged', async () => {
    const { id } = await createVessel(cast.owner);
    for (let index = 0; index < 20; index += 1) {
      const name = `Northern Star ${index}`;
      await cast.owner.patch(`/vessels/${id}`, { name });
      expect(await cast.owner.get(`/vessels/${id}`)).toMatchObject({ name });
    }
  });

  it.each([
    { encoding: 'br', lineCount: 20 },
    { encoding: 'gzip', lineCount: 20 },
    { encoding: 'br', lineCount: 1000 },
  ])('sends $lineCount lines with $encoding', async ({ encoding, lineCount }) => {
    const { id } = await draftRequest(cast.owner, { lines: linesOf(Array(lineCount).fill('12')) });
    const { headers, body } = await cast.owner.call('GET', `/rfqs/${id}`, { headers: { 'accept-encoding': encoding } });
    expect(headers.get('content-encoding')).toBe(encoding);
    expect(body.lines).toHaveLength(lineCount);
  });
});
