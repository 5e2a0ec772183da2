import { boolean, day, id, instant, integer, json, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company } from './accounts.js';
import { bidColumns } from './bidColumns.js';

export const FreightRequest = defineModel('freight_requests', {
  id: id(),
  reference: text(),
  shipperId: uuid(),
  timeZone: text(),
  status: text('open'),
  mode: text(),
  origin: text(),
  destination: text(),
  // A port is stored as its code, and searched for by its name.
  originName: text(),
  destinationName: text(),
  cargo: text(),
  weightKg: scaled(),
  volumeM3: nullable(scaled()),
  readyDate: day(),
  incoterm: nullable(text()),
  packages: nullable(integer()),
  containerType: nullable(text()),
  containerCount: nullable(integer()),
  dangerousGoods: boolean(),
  dangerousGoodsDetails: nullable(text()),
  note: nullable(text()),
});

export const FreightQuote = defineModel('freight_quotes', {
  ...bidColumns(),
  price: scaled(),
  transitDays: integer(),
  includes: json(),
  carrier: nullable(text()),
  note: nullable(text()),
});

// Its milestones are entries of its timeline.
export const Shipment = defineModel('shipments', {
  id: id(),
  reference: text(),
  requestId: uuid(),
  freightQuoteId: uuid(),
  shipperId: uuid(),
  forwarderId: uuid(),
  bookedBy: uuid(),
  status: text('booked'),
  // How far it has come, which a dispute or a cancellation leaves as it is.
  step: text('booked'),
  // The arrival day that the quote promised.
  expectedOn: day(),
  eta: nullable(day()),
  carrier: nullable(text()),
  documentNumber: nullable(text()),
  deliveredAt: nullable(instant()),
  // From the request, so that a list is filtered without a join.
  mode: text(),
  subject: text(),
});

whenDatabaseOpens(() => {
  FreightRequest.belongsTo(Company, { as: 'shipper' });
  FreightQuote.belongsTo(FreightRequest, { as: 'request' });
  FreightQuote.belongsTo(Company, { as: 'bidder' });
  Shipment.belongsTo(FreightRequest, { as: 'request' });
  Shipment.belongsTo(FreightQuote, { as: 'quote', foreignKey: 'freightQuoteId' });
  Shipment.belongsTo(Company, { as: 'shipper' });
  Shipment.belongsTo(Company, { as: 'forwarder' });
});
