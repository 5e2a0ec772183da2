import { todayIn } from '#domain/days.js';
import { isShipmentOverdue, UNDER_WAY } from '#domain/shipments.js';
import { FreightRequest, Shipment } from '#models/freight.js';
import { countRows, findRows } from '#platform/database/plainRows.js';
import { describeRequest, quoteQueries, shipmentParties } from './market.js';
import { quotesFreight } from './policy.js';
import { inInbox } from './requestQueries.js';

function getNeedType(actor, shipment) {
  if (shipment.status === 'delivered') return shipment.shipperId === actor.companyId && 'shipment_to_close';
  return isShipmentOverdue(shipment, todayIn(actor.timeZone)) && 'shipment_overdue';
}

/** For Home and the assistant: an office user's open counts, and what needs them today. */
export async function summariseFreight(actor) {
  const { open, received, sent, toCompare } = await quoteQueries.summarise(actor);
  const toQuote = (await quotesFreight(actor)) ? await countRows(FreightRequest, { where: inInbox(actor, 'new') }) : 0;
  const shipments = await findRows(Shipment, {
    where: { ...shipmentParties.involving(actor.companyId), status: [...UNDER_WAY, 'delivered', 'disputed'] },
    attributes: ['id', 'status', 'shipperId', 'eta', 'expectedOn'],
    include: [{ association: 'request', attributes: ['originName', 'destinationName', 'cargo'] }],
    order: ['createdAt'],
  });
  const shipmentNeeds = shipments.flatMap((shipment) => {
    const type = getNeedType(actor, shipment);
    return type
      ? { type, linkedType: 'shipment', linkedId: shipment.id, subject: describeRequest(shipment.request) }
      : [];
  });
  return {
    counts: { requests: open, quotesReceived: received, quotesSent: sent, toQuote, shipments: shipments.length },
    needs: [...shipmentNeeds, ...toCompare.map((need) => ({ type: 'freight_quotes_to_compare', ...need }))],
  };
}
