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
  },
};
