import { day, id, instant, integer, json, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Company } from './accounts.js';
import { PortCall, Vessel } from './fleet.js';
import { Quote } from './quotes.js';
import { Rfq } from './rfqs.js';

export const Order = defineModel('orders', {
  id: id(),
  reference: text(),
  rfqId: uuid(),
  quoteId: uuid(),
  buyerId: uuid(),
  supplierId: uuid(),
  vesselId: uuid(),
  portCallId: nullable(uuid()),
  port: text(),
  expectedOn: day(),
  deliveryTerms: nullable(text()),
  // The immutable texts that a search reads, copied here so that it needs no join to `rfqs`.
  searchText: text(),
  currency: text(),
  taxPercent: nullable(scaled()),
  charges: json(),
  confirmedAt: nullable(instant()),
  dispatchedAt: nullable(instant()),
  closedShortAt: nullable(instant()),
  cancelledAt: nullable(instant()),
  // Set while a dispute is open.
  disputedAt: nullable(instant()),
  // The draft that holds what was not delivered.
  carryOverRfqId: nullable(uuid()),
  // These follow from the lines, notes and invoices. `settleOrder` keeps them, so that a list needs none of those.
  status: text('placed'),
  total: scaled(),
  payable: scaled(),
  lineCount: integer(),
  linesDelivered: integer(0),
  noteCount: integer(0),
  unsignedNoteCount: integer(0),
  invoiceCount: integer(0),
  deliveredOn: nullable(day()),
});

export const OrderLine = defineModel(
  'order_lines',
  {
    orderId: { ...uuid(), primaryKey: true },
    position: { ...integer(), primaryKey: true },
    rfqLineId: uuid(),
    itemCode: nullable(text()),
    name: text(),
    description: text(),
    unit: text(),
    remark: nullable(text()),
    substitute: nullable(text()),
    supplierNote: nullable(text()),
    unitPrice: scaled(),
    qtyOffered: scaled(),
    qtyOrdered: scaled(),
    // What was ordered, until closing short lowers it to what was delivered.
    qty: scaled(),
    qtyDelivered: scaled(),
    amount: scaled(),
  },
  { timestamps: false },
);

whenDatabaseOpens(() => {
  Order.belongsTo(Rfq, { as: 'rfq' });
  Order.belongsTo(Quote, { as: 'quote' });
  Order.belongsTo(Company, { as: 'buyer' });
  Order.belongsTo(Company, { as: 'supplier' });
  Order.belongsTo(Vessel, { as: 'vessel' });
  Order.belongsTo(PortCall, { as: 'portCall' });
  OrderLine.belongsTo(Order, { as: 'order' });
});
