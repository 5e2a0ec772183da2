import { photoFile } from '#test/files.js';
import { draftRequest, linkCodeOf, sendRequest } from '#test/supply.js';
import { row } from '../cast.js';
import { onTrade, ordered, requested } from '../trade.js';

const draftBy = (who) => async (cast) => ({
  as: cast[who],
  params: { id: (await draftRequest(cast[who], { vesselId: cast.vessel.id })).id },
});

/** The rival is invited too, but may learn neither the link nor the other supplier and its thread. */
const sent = (extra) => async (cast) => {
  const rfq = await requested(cast);
  const { id, name, threadId } = rfq.suppliers.find((supplier) => supplier.id === cast.supplier.company.id);
  const secrets = [linkCodeOf(rfq), id, name, threadId];
  return { as: cast.owner, params: { id: rfq.id }, secrets, ...(await extra?.(cast)) };
};

async function byLink({ owner, vessel, supplier }) {
  const rfq = await sendRequest(owner, { vesselId: vessel.id, invitedSupplierIds: [supplier.company.id] });
  const secrets = [rfq.reference, vessel.name, rfq.portName, supplier.company.name];
  return { as: supplier, params: { code: linkCodeOf(rfq) }, secrets };
}

const withLinkAndThread = ({ rfq, secrets }, { supplier }) => ({
  secrets: [
    ...secrets,
    linkCodeOf(rfq),
    supplier.company.id,
    rfq.suppliers.find(({ id }) => id === supplier.company.id).threadId,
  ],
});

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /rfqs': row([401, 200, 403, 200, 403], async ({ owner }) => ({
    as: owner,
    secrets: [(await owner.post('/rfqs')).id],
  })),
  'POST /rfqs': row([401, 404, 403, 200, 403], ({ owner, vessel }) => ({ as: owner, body: { vesselId: vessel.id } })),
  'POST /rfqs/import': row([401, 200, 403, 200, 403], ({ owner }) => ({
    as: owner,
    file: { name: 'Stores.csv', bytes: 'Description,Qty\nBow shackle,12' },
  })),
  'GET /rfqs/:id': row([401, 404, 200, 200, 403], onTrade(ordered, 'owner', 'rfq', withLinkAndThread)),
  'GET /rfqs/:id/pdf': row([401, 404, 200, 200, 403], sent()),
  'PATCH /rfqs/:id': row([401, 404, 403, 200, 403], draftBy('owner')),
  'DELETE /rfqs/:id': row([401, 404, 403, 409, 403], draftBy('owner')),
  'POST /rfqs/:id/hand-over': row([401, 404, 403, 200, 403], draftBy('crew')),
  'POST /rfqs/:id/send': row([401, 404, 403, 403, 403], draftBy('owner')),
  'GET /suppliers': row([401, 200, 403, 403, 403], ({ owner, supplier }) => ({
    as: owner,
    query: { port: 'SGSIN' },
    secrets: [supplier.user.email],
  })),
  'POST /rfqs/:id/invitations': row(
    [401, 404, 403, 403, 403],
    sent(({ stranger }) => ({ body: { supplierIds: [stranger.company.id] } })),
  ),
  'POST /rfqs/:id/link': row([401, 404, 403, 403, 403], sent()),
  'GET /request-links/:code': row([200, 200, 200, 200, 200], byLink),
  'POST /request-links/:code/join': row([401, 200, 200, 403, 403], byLink),
  'GET /rfqs/:id/thread': row(
    [401, 404, 200, 403, 403],
    sent(({ supplier }) => ({ query: { supplierId: supplier.company.id } })),
  ),
  'GET /rfqs/:id/documents': row([401, 404, 200, 200, 404], sent()),
  'POST /rfqs/:id/documents': row(
    [401, 404, 403, 200, 403],
    sent(async () => ({ file: await photoFile() })),
  ),
};
