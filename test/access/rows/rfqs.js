import { draftRequest } from '#test/supply.js';
import { row } from '../cast.js';
import { onTrade, ordered } from '../trade.js';

async function draft({ owner, vessel }) {
  return { as: owner, params: { id: (await draftRequest(owner, { vesselId: vessel.id })).id } };
}

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /rfqs': row([401, 200, 403, 200, 403], async ({ owner }) => ({
    as: owner,
    secrets: [(await draftRequest(owner)).id],
  })),
  'POST /rfqs': row([401, 404, 403, 200, 403], ({ owner, vessel }) => ({ as: owner, body: { vesselId: vessel.id } })),
  'GET /rfqs/:id': row([401, 404, 200, 200, 403], onTrade(ordered, 'owner', 'rfq')),
  'PATCH /rfqs/:id': row([401, 404, 403, 200, 403], draft),
  'POST /rfqs/:id/send': row([401, 404, 403, 403, 403], draft),
};
