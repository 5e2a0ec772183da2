import { day, id, instant, integer, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { defineModel } from '#platform/database/connection.js';

export const DeliveryNote = defineModel('delivery_notes', {
  id: id(),
  reference: text(),
  orderId: uuid(),
  createdById: uuid(),
  date: day(),
  voidedAt: nullable(instant()),
});

export const DeliveryLine = defineModel(
  'delivery_lines',
  {
    noteId: { ...uuid(), primaryKey: true },
    position: { ...integer(), primaryKey: true },
    rfqLineId: uuid(),
    qtyDelivered: scaled(),
  },
  { timestamps: false },
);
