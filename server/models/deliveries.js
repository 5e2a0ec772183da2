import { day, id, instant, integer, nullable, scaled, text, uuid } from '#platform/database/columns.js';
import { defineModel } from '#platform/database/defineModel.js';

export const DeliveryNote = defineModel('delivery_notes', {
  id: id(),
  reference: text(),
  orderId: uuid(),
  createdById: uuid(),
  date: day(),
  remark: nullable(text()),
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

export const Receipt = defineModel('receipts', {
  id: id(),
  orderId: uuid(),
  // Null while the ship has signed for goods that no note covers yet.
  deliveryNoteId: nullable(uuid()),
  // `ship`, `supplier_phone` or `stamped_paper`.
  source: text(),
  createdById: uuid(),
  date: day(),
  // These two go with the signer's account.
  signerName: nullable(text()),
  signature: nullable(text()),
  remark: nullable(text()),
});

export const ReceiptLine = defineModel(
  'receipt_lines',
  {
    receiptId: { ...uuid(), primaryKey: true },
    position: { ...integer(), primaryKey: true },
    rfqLineId: uuid(),
    qtyReceived: scaled(),
  },
  { timestamps: false },
);
