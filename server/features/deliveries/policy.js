import { noteLife, noteStanding } from '#domain/deliveries.js';
import { findDeliveryNotes, findReceipts } from '#features/orders/papers.js';
import { evidenceAccess, findOrder, orderSide, visibleOrders } from '#features/orders/policy.js';
import { DeliveryNote, Receipt } from '#models/deliveries.js';
import { Invoice } from '#models/invoices.js';
import { Order } from '#models/orders.js';
import { countRows, findRow } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, notFound } from '#platform/errors.js';

const orderIdOf = (model, noun) => async (actor, id) => {
  const paper = await findRow(model, { where: { id }, attributes: ['orderId'] });
  if (!paper || !(await countRows(Order, { where: { id: paper.orderId, ...visibleOrders(actor) } })))
    throw notFound(noun);
  return paper.orderId;
};

export const orderIdOfNote = orderIdOf(DeliveryNote, 'delivery note');

export const orderIdOfReceipt = orderIdOf(Receipt, 'receipt');

/** Notes change only under their order's lock. This takes it, and checks that the caller may take `action` now. */
export async function lockNote(actor, id, action) {
  const order = await findOrder(actor, await orderIdOfNote(actor, id), { lock: ROW_LOCK });
  const [note] = await findDeliveryNotes({ id });
  const receipts = await findReceipts({ orderId: order.id, deliveryNoteId: id });
  const isInvoiced = (await countRows(Invoice, { where: { deliveryNoteId: id } })) > 0;
  assertAllowed(noteLife, action, orderSide(actor, order), noteStanding(note, { order, receipts, isInvoiced }));
  return { order, note, receipts };
}

export async function receiptDocumentAccess(actor, id) {
  const receipt = await Receipt.findByPk(id, { attributes: ['orderId', 'source'], raw: true });
  if (!receipt) throw notFound('order');
  const access = await evidenceAccess(actor, receipt.orderId);
  return receipt.source === 'stamped_paper'
    ? { ...access, cannotRemove: 'The stamped paper is the receipt, so it stays.' }
    : access;
}
