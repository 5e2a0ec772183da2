import {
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
} from '#platform/database/columns.js';

export default {
  name: '054-orders',
  async up({ context: schema }) {
    await schema.createTable('orders', {
      id: id(),
      reference: text(),
      rfqId: reference('rfqs'),
      quoteId: reference('quotes'),
      buyerId: reference('companies'),
      supplierId: reference('companies'),
      vesselId: reference('vessels'),
      portCallId: nullable(reference('port_calls')),
      port: text(),
      expectedOn: day(),
      deliveryTerms: nullable(text()),
      currency: text(),
      taxPercent: nullable(scaled()),
      charges: json(),
      confirmedAt: nullable(instant()),
      dispatchedAt: nullable(instant()),
      closedShortAt: nullable(instant()),
      cancelledAt: nullable(instant()),
      disputedAt: nullable(instant()),
      carryOverRfqId: nullable(reference('rfqs', 'SET NULL')),
      status: text(),
      total: scaled(),
      payable: scaled(),
      lineCount: integer(),
      linesDelivered: integer(),
      noteCount: integer(),
      unsignedNoteCount: integer(),
      invoiceCount: integer(),
      deliveredOn: nullable(day()),
      ...timestamps(),
    });
    await schema.addIndex('orders', ['buyerId', 'createdAt', 'id']);
    await schema.addIndex('orders', ['supplierId', 'createdAt', 'id']);
    await schema.addIndex('orders', ['buyerId', 'status']);
    await schema.addIndex('orders', ['supplierId', 'status']);
    await schema.addIndex('orders', ['buyerId', 'port', 'vesselId']);
    await schema.addIndex('orders', ['supplierId', 'port', 'vesselId']);
    await schema.addIndex('orders', ['vesselId', 'status']);
    await schema.addIndex('orders', ['rfqId']);
    await schema.addIndex('orders', ['portCallId']);

    await schema.createTable('order_lines', {
      orderId: { ...reference('orders'), primaryKey: true },
      position: { ...integer(), primaryKey: true },
      rfqLineId: reference('rfq_lines'),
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
      qty: scaled(),
      qtyDelivered: scaled(),
      amount: scaled(),
    });
    await schema.addIndex('order_lines', ['rfqLineId']);
  },
};
