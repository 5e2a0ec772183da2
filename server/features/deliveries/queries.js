import { bindingReceipt, compareWithReceipt, receiptsOf } from '#domain/deliveries.js';
import { findSigner } from '#features/orders/papers.js';
import { presentComparedLine, presentDeliveryNote, presentReceipt } from '#features/orders/presenters/deliveryNote.js';
import { presentOrderSummary } from '#features/orders/presenters/order.js';
import { openOrderFile } from '#features/orders/queries.js';
import { orderIdOfNote, orderIdOfReceipt } from './policy.js';

export async function readDeliveryNote(actor, id) {
  const file = await openOrderFile(actor, await orderIdOfNote(actor, id));
  const note = file.notes.find((each) => each.id === id);
  const receipt = bindingReceipt(receiptsOf(note, file.receipts));
  return {
    ...presentDeliveryNote(note, file),
    lines: (receipt ? compareWithReceipt(note, receipt) : note.lines).map((line) => presentComparedLine(line, file)),
    order: presentOrderSummary(file.order, file.side),
  };
}

export async function readReceipt(actor, id) {
  const file = await openOrderFile(actor, await orderIdOfReceipt(actor, id));
  const receipt = presentReceipt(file.receipts.find((each) => each.id === id));
  return {
    ...receipt,
    orderReference: file.order.reference,
    lines: receipt.lines.map((line) => ({ ...file.itemOf(line), ...line })),
  };
}

export const withSigner = async (receipt) => ({ ...receipt, ...(await findSigner(receipt.id)) });
