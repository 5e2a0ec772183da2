import { day, id, instant, integer, json, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { defineModel, whenDatabaseOpens } from '#platform/database/connection.js';
import { Order } from './orders.js';

export const Invoice = defineModel('invoices', {
  id: id(),
  number: integer(),
  orderId: uuid(),
  deliveryNoteId: uuid(),
  buyerId: uuid(),
  supplierId: uuid(),
  // Both companies' details as they were on the day, because an issued invoice never changes.
  parties: json(),
  supplierReference: nullable(text()),
  issuedOn: day(),
  dueOn: day(),
  currency: text(),
  taxPercent: nullable(scaled()),
  charges: json(),
  total: scaled(),
  payable: scaled(),
  status: text('issued'),
  paidAt: nullable(instant()),
});

export const InvoiceLine = defineModel(
  'invoice_lines',
  {
    invoiceId: { ...uuid(), primaryKey: true },
    position: { ...integer(), primaryKey: true },
    rfqLineId: uuid(),
    qty: scaled(),
    unitPrice: scaled(),
    amount: scaled(),
  },
  { timestamps: false },
);

whenDatabaseOpens(() => Invoice.belongsTo(Order, { as: 'order' }));
