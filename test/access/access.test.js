// Calls every route as every kind of outsider. The expectations are written in rows/; only the list of routes comes
// from the server.
import { beforeAll, expect, it } from 'vitest';
import { useConnectedServer } from '#test/useConnectedServer.js';
import { loadFeatures } from '../../server/loadFeatures.js';
import { CALLERS, createCast } from './cast.js';
import { accessRows, callRoute } from './routeCalls.js';

useConnectedServer();

let sharedCast;
beforeAll(async () => {
  sharedCast = await createCast();
});

it('has one row for each route', async () => {
  const { routes } = await loadFeatures();
  expect(accessRows.map(([signature]) => signature).sort()).toEqual(routes.map(({ signature }) => signature).sort());
});

it.each(accessRows)('%s', async (signature, { statuses, arrange, changesCast }) => {
  const [method] = signature.split(' ');
  const cast = changesCast ? await createCast() : sharedCast;
  let request;

  async function callAs(pick) {
    request ??= await arrange(cast);
    const { secrets = [] } = request;
    const answer = await callRoute(pick({ ...cast, ...request }), signature, request);
    // A write that went through has used up what was arranged for it.
    if (method !== 'GET' && answer.status < 300) request = undefined;
    const text = JSON.stringify(answer.body ?? '');
    return {
      status: answer.status < 300 ? 200 : answer.status,
      leaked: secrets.filter((secret) => text.includes(secret)),
    };
  }

  const answers = {};
  for (const caller of CALLERS) answers[caller] = await callAs((callers) => callers[caller]);
  expect(answers).toEqual(
    Object.fromEntries(CALLERS.map((caller, index) => [caller, { status: statuses[index], leaked: [] }])),
  );

  // Without this, a mistake in the row would pass for a refusal.
  expect(await callAs(({ as }) => as)).toMatchObject({ status: 200 });
});
