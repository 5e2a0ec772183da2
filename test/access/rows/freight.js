import { photoFile } from '#test/files.js';
import {
  createShipment,
  freightQuoteFields,
  freightRequestFields,
  quoteFreight,
  requestFreight,
} from '#test/freight.js';
import { row } from '../cast.js';

async function quotedRequest({ owner, forwarder }) {
  const request = await requestFreight(owner);
  const quote = await quoteFreight(forwarder, request, { price: '7319.37' });
  return { as: owner, params: { id: request.id }, quote, secrets: ['7319.37', quote.id, forwarder.company.id] };
}

const quote = (side) => async (cast) => {
  const { quote, secrets } = await quotedRequest(cast);
  return { as: cast[side], params: { id: quote.id }, secrets };
};

const shipment = (side, body) => async (cast) => {
  const { id } = await createShipment(cast.owner, cast.forwarder);
  return { as: cast[side], params: { id }, body, secrets: [id] };
};

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'GET /freight-requests': row([401, 200, 200, 403, 200], async ({ owner }) => ({
    as: owner,
    secrets: [(await requestFreight(owner)).id],
  })),
  'GET /freight-inbox': row([401, 200, 403, 403, 403], async (cast) => ({
    ...(await quotedRequest(cast)),
    as: cast.forwarder,
  })),
  'POST /freight-requests': row([401, 200, 200, 403, 200], ({ owner }) => ({
    as: owner,
    body: freightRequestFields(),
  })),
  'GET /freight-requests/:id': row([401, 200, 404, 403, 404], quotedRequest),
  'POST /freight-requests/:id/cancel': row([401, 403, 404, 403, 404], quotedRequest),
  'GET /freight-requests/:id/quotes': row([401, 200, 404, 403, 404], quotedRequest),
  'POST /freight-requests/:id/quotes': row([401, 200, 403, 403, 403], async (cast) => ({
    ...(await quotedRequest(cast)),
    as: cast.forwarder,
    body: freightQuoteFields(),
  })),
  'POST /freight-quotes/:id/withdraw': row([401, 404, 403, 403, 403], quote('forwarder')),
  'POST /freight-quotes/:id/accept': row([401, 404, 404, 403, 404], quote('owner')),
  'GET /shipments': row([401, 200, 200, 403, 200], shipment('owner')),
  'GET /shipments/:id': row([401, 404, 404, 404, 404], shipment('owner')),
  'PATCH /shipments/:id': row([401, 404, 404, 403, 404], shipment('forwarder', { carrier: 'Northern Air Cargo' })),
  'POST /shipments/:id/milestones': row([401, 404, 404, 403, 404], shipment('forwarder', { status: 'picked_up' })),
  'POST /shipments/:id/cancel': row([401, 404, 404, 403, 404], shipment('owner', { reason: 'Found on board' })),
  'GET /shipments/:id/documents': row([401, 404, 404, 404, 404], shipment('owner')),
  'POST /shipments/:id/documents': row([401, 404, 404, 403, 404], async (cast) => ({
    ...(await shipment('owner')(cast)),
    file: await photoFile(),
  })),
};
