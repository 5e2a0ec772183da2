import { boolean, day, id, instant, integer, json, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { whenDatabaseOpens } from '#platform/database/connection.js';
import { defineModel } from '#platform/database/defineModel.js';
import { Order } from './orders.js';

export const Invoice = defineModel('invoices', {
  id: id(),
  number: integer(),
  orderId: uuid(),
  deliveryNoteId: uuid(),
  buyerId: uuid(),
  supplierId: uuid(),
  // Both companies and the vessel as they were on the day, because an issued invoice never changes.
  parties: json(),
  supplierReference: nullable(text()),
  // Its references and names, for the list's search.
  searchText: text(),
  issuedOn: day(),
  dueOn: day(),
  currency: text(),
  taxPercent: nullable(scaled()),
  charges: json(),
  total: scaled(),
  payable: scaled(),
  // The sum of its credit notes.
  credited: scaled(0),
  status: text('issued'),
  // The buyer's word. Only the supplier makes an invoice paid.
  paymentSentOn: nullable(day()),
  paymentReference: nullable(text()),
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

export const CreditNote = defineModel('credit_notes', {
  id: id(),
  number: integer(),
  invoiceId: uuid(),
  issuedOn: day(),
  // The tax is a part of the amount.
  amount: scaled(),
  tax: scaled(),
  reason: text(),
  byRuling: boolean(),
  // The invoice had been paid, so the amount is owed back.
  isRefund: boolean(),
});

whenDatabaseOpens(() => {
  Invoice.belongsTo(Order, { as: 'order' });
  CreditNote.belongsTo(Invoice, { as: 'invoice' });
});
