import { arrivalDay } from '#domain/freight.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { FreightRequest, Shipment } from '#models/freight.js';
import { nextReference } from '#platform/database/counters.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { describeRequest, quoteCommands, quoteQueries, shipmentParties } from '../market.js';

export async function acceptFreightQuote(actor, id) {
  const quote = await quoteQueries.findBid(actor, id);
  const request = await FreightRequest.findByPk(quote.requestId, { lock: ROW_LOCK });
  await quoteCommands.award(actor, request, quote, { status: 'booked' });
  const shipment = await Shipment.create({
    reference: await nextReference('SHP', request.shipperId),
    requestId: request.id,
    freightQuoteId: quote.id,
    shipperId: request.shipperId,
    forwarderId: quote.bidderId,
    bookedBy: actor.userId,
    expectedOn: arrivalDay(request, quote.transitDays),
    carrier: quote.carrier,
    mode: request.mode,
    subject: describeRequest(request),
  });
  await addToTimeline(shipment.id, actor, 'booked');
  await shipmentParties.tellOtherSide(actor, shipment, {
    title: `${actor.companyName} accepted your freight quote`,
    body: `${shipment.reference} · ${describeRequest(request)}`,
  });
  return shipment;
}
