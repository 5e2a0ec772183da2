import {
  charterRequestFields,
  createFixture,
  listingFields,
  listVessel,
  offerFields,
  offerVessel,
  requestCharter,
} from '#test/charter.js';
import { createVessel } from '#test/vessels.js';
import { row } from '../cast.js';

const idleVessel = (owner) => createVessel(owner, { name: 'Skua', status: 'idle' });

async function listing({ owner }) {
  const { id } = await listVessel(owner, await idleVessel(owner));
  return { as: owner, params: { id } };
}

/** A request with one offer. `more` adds to the call. */
const offered = (side, more) => async (cast) => {
  const { owner, charterer } = cast;
  const vessel = await idleVessel(owner);
  const request = await requestCharter(charterer);
  const offer = await offerVessel(owner, request, vessel, { rate: '17319.37' });
  return {
    as: cast[side],
    params: { id: request.id },
    secrets: ['17319.37', offer.id],
    ...(await more?.({ owner, vessel, offer })),
  };
};

async function fixture({ owner, charterer }) {
  const { id, vesselId } = await createFixture(charterer, owner, await idleVessel(owner));
  return { as: owner, params: { id }, vesselId, secrets: [id] };
}

// signed out, stranger, rival supplier, crew, wrong role (here a rival charterer)
export default {
  'GET /charter-listings': row([401, 200, 403, 403, 200], offered('charterer')),
  'POST /charter-listings': row([401, 404, 403, 403, 403], async ({ owner }) => ({
    as: owner,
    body: listingFields(await idleVessel(owner)),
  })),
  'GET /charter-listings/:id': row([401, 200, 403, 403, 200], listing),
  'PATCH /charter-listings/:id': row([401, 404, 403, 403, 403], listing),
  'POST /charter-listings/:id/withdraw': row([401, 404, 403, 403, 403], listing),
  'GET /charter-market': row([401, 200, 403, 403, 200], offered('owner')),
  'GET /charter-requests': row(
    [401, 200, 403, 403, 200],
    offered('charterer', ({ offer }) => ({ secrets: [offer.requestId] })),
  ),
  'POST /charter-requests': row([401, 200, 403, 403, 200], ({ charterer }) => ({
    as: charterer,
    body: charterRequestFields(),
  })),
  'GET /charter-requests/:id': row([401, 200, 403, 403, 200], offered('owner')),
  'POST /charter-requests/:id/cancel': row([401, 404, 403, 403, 404], offered('charterer')),
  'GET /charter-requests/:id/vessels': row(
    [401, 200, 403, 403, 403],
    offered('owner', ({ vessel }) => ({ secrets: [vessel.id] })),
  ),
  'GET /charter-requests/:id/listings': row([401, 404, 403, 403, 404], offered('charterer')),
  'POST /charter-requests/:id/invitations': row(
    [401, 404, 403, 403, 404],
    offered('charterer', async ({ owner, vessel }) => ({ body: { listingId: (await listVessel(owner, vessel)).id } })),
  ),
  'GET /charter-requests/:id/offers': row([401, 200, 403, 403, 200], offered('charterer')),
  'POST /charter-requests/:id/offers': row(
    [401, 404, 403, 403, 403],
    offered('owner', ({ vessel }) => ({ body: offerFields(vessel) })),
  ),
  'GET /charter-offers': row([401, 200, 403, 403, 403], offered('owner')),
  'POST /charter-offers/:id/withdraw': row(
    [401, 404, 403, 403, 403],
    offered('owner', ({ offer }) => ({ params: offer })),
  ),
  'POST /charter-requests/:id/fix': row(
    [401, 404, 403, 403, 404],
    offered('charterer', ({ offer }) => ({ body: { offerId: offer.id } })),
  ),
  'GET /fixtures': row([401, 200, 403, 403, 200], fixture),
  'GET /vessels/:id/charters': row([401, 404, 403, 403, 403], async (cast) => {
    const { vesselId, ...call } = await fixture(cast);
    return { ...call, params: { id: vesselId } };
  }),
  'GET /fixtures/:id': row([401, 404, 403, 403, 404], fixture),
  'GET /fixtures/:id/pdf': row([401, 404, 403, 403, 404], fixture),
  'POST /fixtures/:id/complete': row([401, 404, 403, 403, 404], fixture),
  'POST /fixtures/:id/cancel': row([401, 404, 403, 403, 404], async (cast) => ({
    ...(await fixture(cast)),
    body: { reason: 'The cargo fell through' },
  })),
};
