import { inDays } from './supply.js';

export const freightRequestFields = (fields) => ({
  mode: 'air',
  origin: 'Hamburg',
  destination: 'Singapore',
  cargo: 'Turbocharger cartridge',
  weightKg: '100',
  volumeM3: '1.2',
  readyDate: inDays(5),
  ...fields,
});

export const freightQuoteFields = (fields) => ({
  price: '1480.00',
  currency: 'USD',
  transitDays: 3,
  validUntil: inDays(7),
  ...fields,
});

export const requestFreight = (shipper, fields) => shipper.post('/freight-requests', freightRequestFields(fields));

export const quoteFreight = (forwarder, request, fields) =>
  forwarder.post(`/freight-requests/${request.id}/quotes`, freightQuoteFields(fields));

/** A booked shipment, moved on to `status` if one is given. */
export async function createShipment(shipper, forwarder, { status, ...fields } = {}) {
  const quote = await quoteFreight(forwarder, await requestFreight(shipper, fields));
  const shipment = await shipper.post(`/freight-quotes/${quote.id}/accept`);
  return status ? forwarder.post(`/shipments/${shipment.id}/milestones`, { status }) : shipment;
}
