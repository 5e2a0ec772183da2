import { bindingReceipt, differences, noteLife, noteStanding } from '#domain/deliveries.js';
import { formatQuantity } from '#domain/money.js';

export const presentReceipt = ({ id, orderId, deliveryNoteId, source, date, remark, createdAt, lines }) => ({
  id,
  orderId,
  deliveryNoteId,
  source,
  date,
  remark,
  createdAt,
  lines: lines.map(({ rfqLineId, qtyReceived }) => ({ rfqLineId, qtyReceived: formatQuantity(qtyReceived) })),
});

/** A line of a note with its item and, once the note is signed for, what was received. */
export const presentComparedLine = (line, { itemOf }) => ({
  ...itemOf(line),
  qtyDelivered: formatQuantity(line.qtyDelivered),
  qtyReceived: line.qtyReceived === undefined ? null : formatQuantity(line.qtyReceived),
});

/** `file` is from `openOrderFile`. */
export function presentDeliveryNote(note, file) {
  const { id, reference, orderId, date, remark, voidedAt, lines } = note;
  const invoice = file.invoices.find(({ deliveryNoteId }) => deliveryNoteId === id);
  const standing = noteStanding(note, { ...file, isInvoiced: Boolean(invoice) });
  const receipt = bindingReceipt(standing.receipts);
  return {
    id,
    reference,
    orderId,
    date,
    remark,
    voidedAt,
    status: standing.status,
    invoiceId: invoice?.id ?? null,
    signedBy: receipt?.source ?? null,
    receiptIds: standing.receipts.map((each) => each.id),
    differences: differences(note, receipt).map((line) => presentComparedLine(line, file)),
    lines: lines.map(({ rfqLineId, qtyDelivered }) => ({ rfqLineId, qtyDelivered: formatQuantity(qtyDelivered) })),
    actions: noteLife.actions(file.side, standing),
  };
}
