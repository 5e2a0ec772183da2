import { freightQuoteLife, freightRoute } from '#domain/freight.js';
import { bidCommands } from '#features/bids/bidCommands.js';
import { bidQueries } from '#features/bids/bidQueries.js';
import { dealParties } from '#features/bids/deals.js';
import { FreightQuote, FreightRequest, Shipment } from '#models/freight.js';

export const describeRequest = (request) => `${freightRoute(request)} · ${request.cargo}`;

const market = {
  Request: FreightRequest,
  Bid: FreightQuote,
  life: freightQuoteLife,
  askerKey: 'shipperId',
  describe: describeRequest,
  kind: 'freight',
  linkedType: 'freight_request',
};

export const quoteCommands = bidCommands(market);

export const quoteQueries = bidQueries(market);

export const shipmentParties = dealParties({
  Deal: Shipment,
  sides: ['shipper', 'forwarder'],
  kind: 'freight',
  linkedType: 'shipment',
});
