import {
  boolean,
  day,
  id,
  instant,
  integer,
  json,
  nullable,
  reference,
  scaled,
  text,
  timestamps,
  uuid,
} from '#platform/database/columns.js';

export default {
  name: '058-invoices',
  async up({ context: schema }) {
    await schema.createTable('invoices', {
      id: id(),
      number: integer(),
      orderId: reference('orders'),
      deliveryNoteId: reference('delivery_notes'),
      buyerId: reference('companies'),
      supplierId: reference('companies'),
      parties: json(),
      supplierReference: nullable(text()),
      searchText: text(),
      issuedOn: day(),
      dueOn: day(),
      currency: text(),
      taxPercent: nullable(scaled()),
      charges: json(),
      total: scaled(),
      payable: scaled(),
      credited: scaled(),
      status: text(),
      paymentSentOn: nullable(day()),
      paymentReference: nullable(text()),
      paidAt: nullable(instant()),
      ...timestamps(),
    });
    await schema.addIndex('invoices', ['supplierId', 'number'], { unique: true });
    await schema.addIndex('invoices', ['deliveryNoteId'], { unique: true });
    await schema.addIndex('invoices', ['orderId']);
    await schema.addIndex('invoices', ['buyerId', 'createdAt', 'id']);
    await schema.addIndex('invoices', ['supplierId', 'createdAt', 'id']);
    await schema.addIndex('invoices', ['buyerId', 'status', 'dueOn']);
    await schema.addIndex('invoices', ['supplierId', 'status', 'dueOn']);

    await schema.createTable('invoice_lines', {
      invoiceId: { ...reference('invoices'), primaryKey: true },
      position: { ...integer(), primaryKey: true },
      rfqLineId: uuid(),
      qty: scaled(),
      unitPrice: scaled(),
      amount: scaled(),
    });

    await schema.createTable('credit_notes', {
      id: id(),
      number: integer(),
      invoiceId: reference('invoices'),
      issuedOn: day(),
      amount: scaled(),
      tax: scaled(),
      reason: text(),
      byRuling: boolean(),
      isRefund: boolean(),
      ...timestamps(),
    });
    await schema.addIndex('credit_notes', ['invoiceId']);
  },
};
