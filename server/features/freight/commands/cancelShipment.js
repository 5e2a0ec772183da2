import { shipmentTable } from '#domain/shipments.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { FreightQuote, FreightRequest } from '#models/freight.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed } from '#platform/errors.js';
import { quoteCommands, shipmentParties } from '../market.js';
import { findShipment, shipmentSide } from '../policy.js';

/** Locks a shipment's request and then the shipment itself, and gives the request. */
export async function lockWithRequest(shipment) {
  const request = await FreightRequest.findByPk(shipment.requestId, { lock: ROW_LOCK });
  await shipment.reload({ lock: ROW_LOCK });
  return request;
}

/** The cargo still has to go, so its request opens again. */
export async function callOff(actor, shipment, request, reason) {
  await shipment.update({ status: 'cancelled' });
  await addToTimeline(shipment.id, actor, 'cancelled', { note: reason });
  await quoteCommands.reopen(request, await FreightQuote.findByPk(shipment.freightQuoteId));
}

export async function cancelShipment(actor, id, { reason }) {
  const shipment = await findShipment(actor, id);
  const request = await lockWithRequest(shipment);
  assertAllowed(shipmentTable, 'cancel', shipmentSide(actor, shipment), shipment);
  await callOff(actor, shipment, request, reason);
  await shipmentParties.tellOtherSide(actor, shipment, {
    title: `${actor.companyName} cancelled ${shipment.reference}`,
    body: reason,
  });
}
