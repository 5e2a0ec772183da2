// The app's real queue and client against the real server, over a link that fails in every way that a ship's does.
import { randomUUID } from 'node:crypto';
import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { Vessel } from '#models/fleet.js';
import { inTransaction } from '#platform/database/transaction.js';
import { clientWith, createOwner, PASSWORD, signedOut } from '#test/accounts.js';
import { createDevice, sendOverHttp } from '#test/device.js';
import { useServer } from '#test/useServer.js';
import { vesselFields } from '#test/vessels.js';
import { createMutex } from '../../app/src/offline/createMutex.js';

const VOYAGES = 4;
const WRITES_A_VOYAGE = 250;
const VESSELS = 40;
const UNMARKED = 99_999;

const server = useServer({ HAWSER_REQUESTS_PER_MINUTE: '1000000' });

const weighted = (weights) =>
  fc.oneof(...Object.entries(weights).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })));

const fates = fc.infiniteStream(
  weighted({
    answered: 120,
    requestLost: 16,
    answerLost: 20,
    arrivesLate: 8,
    failsBefore: 10,
    failsAfter: 10,
    killedBeforeAnswer: 8,
    sessionEnded: 1,
  }),
);

const steps = fc.array(
  fc.record({ vessel: fc.nat(VESSELS - 1), next: weighted({ awaitOutcome: 10, moveOn: 10, restart: 2, flipLink: 1 }) }),
  { minLength: WRITES_A_VOYAGE, maxLength: WRITES_A_VOYAGE },
);

const gatewayError = (status) => ({ status, text: 'Gateway trouble', header: () => null });
const silence = () => Promise.reject(new Error('No answer'));

/** Each write sets a vessel's DWT to its own number. That mark is noted and wiped at once, so a second effect shows. */
function watchServer(companyId) {
  const runExclusively = createMutex();
  const applied = {};

  const deliver = (call) =>
    runExclusively(async () => {
      const response = await sendOverHttp({ ...call, signal: undefined });
      for (const { id, dwt } of await Vessel.findAll({ where: { companyId }, attributes: ['id', 'dwt'], raw: true })) {
        if (dwt === UNMARKED) continue;
        (applied[id] ??= []).push(dwt);
        await inTransaction(() => Vessel.update({ dwt: UNMARKED }, { where: { id } }));
      }
      return response;
    });

  return { applied, deliver };
}

function writeOf(id, mark, isFirst) {
  const record = { type: 'vessel', id };
  return isFirst
    ? { method: 'POST', path: '/vessels', body: vesselFields({ id, dwt: mark }), record, creates: true }
    : { method: 'PATCH', path: `/vessels/${id}`, body: { dwt: mark }, record };
}

async function sail(voyage, fateOfCalls, fatesMet) {
  const owner = await createOwner();
  const { applied, deliver } = watchServer(owner.company.id);
  const lateCalls = [];
  let { token } = owner;
  let app;

  const link = {
    answered: deliver,
    requestLost: silence,
    answerLost: (call) => deliver(call).then(silence),
    failsBefore: () => gatewayError(503),
    failsAfter: (call) => deliver(call).then(() => gatewayError(504)),
    arrivesLate(call) {
      lateCalls.push(call);
      return silence();
    },
    async killedBeforeAnswer(call) {
      const response = await deliver(call);
      if (!call.signal.aborted) app.kill();
      return response;
    },
    async sessionEnded(call) {
      await clientWith(token).post('/auth/logout');
      return deliver(call);
    },
  };

  const device = createDevice({
    baseUrl: `${server.url}/api`,
    async send(call) {
      if (lateCalls.length > 2) await deliver(lateCalls.shift());
      const fate = fateOfCalls.next().value;
      fatesMet.add(fate);
      return link[fate](call);
    },
  });

  async function ensureRunning() {
    if (app?.isSignedOut) {
      ({ token } = await signedOut().post('/auth/login', { email: owner.user.email, password: PASSWORD }));
    }
    if (!app || app.isSignedOut || app.isKilled) app = await device.run({ userId: owner.user.id, token });
  }

  const ids = Array.from({ length: VESSELS }, () => randomUUID());
  const made = {};
  for (const [index, { vessel, next }] of voyage.entries()) {
    await ensureRunning();
    const marks = (made[ids[vessel]] ??= []);
    const outcome = app.submit(writeOf(ids[vessel], index + 1, marks.length === 0));
    marks.push(index + 1);
    await (next === 'awaitOutcome' ? outcome : yieldToEventLoop());
    if (next === 'restart') app.kill();
    if (next === 'flipLink') {
      device.isOnline = !device.isOnline;
      app.wake();
    }
  }

  device.isOnline = true;
  app.wake();
  async function unsent() {
    await ensureRunning();
    return app.writes();
  }
  await expect.poll(unsent, { interval: 5, timeout: 120_000 }).toEqual([]);
  app.stop();
  return { made, applied };
}

it('of 1,000 writes loses none, applies none twice and keeps dependants in order', { timeout: 600_000 }, async () => {
  const fatesMet = new Set();
  await fc.assert(
    fc.asyncProperty(steps, fates, async (voyage, fateOfCalls) => {
      const { made, applied } = await sail(voyage, fateOfCalls, fatesMet);
      expect(applied).toEqual(made);
    }),
    { seed: 9074729, numRuns: VOYAGES, unbiased: true, endOnFailure: true },
  );
  expect(fatesMet.size).toBe(8);
});
