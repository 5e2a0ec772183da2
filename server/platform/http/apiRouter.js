import { Router } from 'express';
import { groupThousands } from '#domain/decimal.js';
import { inTransaction } from '../database/transaction.js';
import { notFound } from '../errors.js';
import { createBatchedRateLimit } from '../rateLimit.js';
import { settings } from '../settings.js';
import { readBearerToken } from './bearerToken.js';
import { Download } from './Download.js';
import { writeOnce } from './idempotency.js';
import { readCall } from './readCall.js';
import { acceptsBrotli, sendEncodedJson, sendJson } from './sendJson.js';
import { discardUpload } from './uploads.js';

const getFirstSegment = (path) => path.split('/', 2)[1].toLowerCase();

function rejectUnknownRoute() {
  throw notFound('route');
}

async function run(route, call, idempotencyKey) {
  if (route.writes && call.actor && idempotencyKey) return writeOnce(route, call, idempotencyKey);
  const prepared = route.prepare && (await route.prepare(call));
  const handle = () => route.handle({ prepared, ...call });
  return route.writes ? inTransaction(handle) : handle();
}

function send(request, response, status, answer) {
  if (answer instanceof Download) return answer.sendTo(response);
  return answer === undefined ? response.status(204).end() : sendJson(request, response.status(status), answer);
}

/** What one user may send in a minute, over HTTP and the socket together. */
export const requestLimit = () =>
  createBatchedRateLimit({
    name: 'requests',
    count: settings.requestsPerMinute,
    seconds: 60,
    message: `That is over the limit of ${groupThousands(settings.requestsPerMinute)} requests a minute. Try again shortly.`,
  });

/** Turns declared routes into Express middleware. `sessions` knows whose a token is. */
export function apiRouter({ routes, sessions, limit, readerThread }) {
  async function admit(route, request, response) {
    if (route.policy.isPublic) return null;
    const actor = await sessions.authenticate(readBearerToken(request));
    await limit.count(actor.userId);
    route.policy.enforce(actor, route);
    if (actor.needsNewToken) response.set('Hawser-Token', await sessions.renew(actor));
    return actor;
  }

  const serve = (route) => async (request, response) => {
    response.set('Cache-Control', 'no-store');
    try {
      const actor = await admit(route, request, response);
      const call = { actor, ...(await readCall(route, request, response)) };
      const encoded =
        route.isOffloadable && (await readerThread.read(route, call, { allowsBrotli: acceptsBrotli(request) }));
      if (encoded) return await sendEncodedJson(request, response, encoded);

      const answer = await run(route, call, request.headers['idempotency-key']);
      await send(request, response, route.status, route.finish ? await route.finish(answer, call) : answer);
    } finally {
      await discardUpload(request);
    }
  };

  // Express tries a router's routes one by one, so each first path segment has a router of its own.
  const routersBySegment = new Map(routes.map(({ path }) => [getFirstSegment(path), Router()]));
  // `/vessels/import` must be tried before `/vessels/:id`, whichever features declare them.
  const paramCount = ({ path }) => path.split(':').length;
  for (const route of routes.toSorted((a, b) => paramCount(a) - paramCount(b))) {
    routersBySegment.get(getFirstSegment(route.path))[route.method.toLowerCase()](route.path, serve(route));
  }
  for (const router of routersBySegment.values()) router.use(rejectUnknownRoute);

  return (request, response, next) => {
    const handleRequest = routersBySegment.get(getFirstSegment(request.path)) ?? rejectUnknownRoute;
    handleRequest(request, response, next);
  };
}
