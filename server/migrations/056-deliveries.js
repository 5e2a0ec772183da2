import {
  day,
  id,
  instant,
  integer,
  nullable,
  reference,
  scaled,
  text,
  timestamps,
  uuid,
} from '#platform/database/columns.js';

export default {
  name: '056-deliveries',
  async up({ context: schema }) {
    await schema.createTable('delivery_notes', {
      id: id(),
      reference: text(),
      orderId: reference('orders'),
      createdById: reference('users'),
      date: day(),
      remark: nullable(text()),
      voidedAt: nullable(instant()),
      ...timestamps(),
    });
    await schema.addIndex('delivery_notes', ['orderId']);

    await schema.createTable('delivery_lines', {
      noteId: { ...reference('delivery_notes'), primaryKey: true },
      position: { ...integer(), primaryKey: true },
      rfqLineId: uuid(),
      qtyDelivered: scaled(),
    });

    await schema.createTable('receipts', {
      id: id(),
      orderId: reference('orders'),
      deliveryNoteId: nullable(reference('delivery_notes')),
      source: text(),
      createdById: reference('users'),
      date: day(),
      signerName: nullable(text()),
      signature: nullable(text()),
      remark: nullable(text()),
      ...timestamps(),
    });
    await schema.addIndex('receipts', ['orderId']);

    await schema.createTable('receipt_lines', {
      receiptId: { ...reference('receipts'), primaryKey: true },
      position: { ...integer(), primaryKey: true },
      rfqLineId: uuid(),
      qtyReceived: scaled(),
    });
  },
};
