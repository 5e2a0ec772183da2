import { arrivalDay, chargeableWeight, freightRequestTable } from '#domain/freight.js';
import { formatMoney, formatQuantity } from '#domain/money.js';
import { SHIPMENT_STEPS, shipmentTable } from '#domain/shipments.js';
import { presentParty } from '#features/accounts/presenter.js';
import { quoteQueries } from './market.js';
import { requestSide, shipmentSide } from './policy.js';

const presentConsignment = (request) => ({
  mode: request.mode,
  origin: request.origin,
  originName: request.originName,
  destination: request.destination,
  destinationName: request.destinationName,
  cargo: request.cargo,
  weightKg: formatQuantity(request.weightKg),
  volumeM3: request.volumeM3 && formatQuantity(request.volumeM3),
  chargeableWeightKg:
    request.mode === 'air' ? formatQuantity(chargeableWeight(request.weightKg, request.volumeM3)) : null,
  readyDate: request.readyDate,
  incoterm: request.incoterm,
  packages: request.packages,
  containerType: request.containerType,
  containerCount: request.containerCount,
  dangerousGoods: request.dangerousGoods,
  dangerousGoodsDetails: request.dangerousGoodsDetails,
  note: request.note,
});

export const presentFreightRequest = (request, actor, { liveCount, ownStatus }) => ({
  id: request.id,
  reference: request.reference,
  status: request.status,
  shipperId: request.shipperId,
  shipper: presentParty(request.shipper),
  ...presentConsignment(request),
  liveQuotes: liveCount,
  ownQuoteStatus: ownStatus,
  createdAt: request.createdAt,
  side: requestSide(actor, request),
  actions: freightRequestTable.actions(requestSide(actor, request), request),
});

const presentPrice = ({ price, currency, transitDays, includes }) => ({
  price: formatMoney(price, currency),
  currency,
  transitDays,
  includes,
});

export const presentFreightQuote = (quote, request, actor) => ({
  ...quoteQueries.presentBid(quote, actor),
  ...presentPrice(quote),
  arrivesOn: arrivalDay(request, quote.transitDays),
  carrier: quote.carrier,
  note: quote.note,
});

/** Needs its `request`, `quote`, `shipper` and `forwarder`. */
export const presentShipment = (shipment, actor) => ({
  id: shipment.id,
  reference: shipment.reference,
  status: shipment.status,
  step: shipment.step,
  requestId: shipment.requestId,
  freightQuoteId: shipment.freightQuoteId,
  shipper: presentParty(shipment.shipper),
  forwarder: presentParty(shipment.forwarder),
  ...presentConsignment(shipment.request),
  ...presentPrice(shipment.quote),
  quoteNote: shipment.quote.note,
  expectedOn: shipment.expectedOn,
  eta: shipment.eta,
  carrier: shipment.carrier,
  documentNumber: shipment.documentNumber,
  deliveredAt: shipment.deliveredAt,
  createdAt: shipment.createdAt,
  side: shipmentSide(actor, shipment),
  actions: shipmentTable.actions(shipmentSide(actor, shipment), shipment),
});

/** The timeline by when each thing happened, not when it was typed. Its steps are the milestones. */
export function presentHistory(entries) {
  const timeline = entries
    .map(({ happenedAt, ...entry }) => ({ ...entry, at: new Date(happenedAt ?? entry.at) }))
    .sort((a, b) => a.at - b.at);
  const milestones = timeline
    .filter(({ action }) => SHIPMENT_STEPS.includes(action))
    .map(({ id, action, at, place = null, note = null }) => ({ id, status: action, at, place, note }));
  return { timeline, milestones };
}
