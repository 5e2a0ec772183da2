import { lineAmount } from '#domain/money.js';
import { isFullyDelivered, orderStatus } from '#domain/orders.js';
import { earnPoints, takeBackPoints } from '#features/points/points.js';
import { storedTotals } from '#features/quotes/totals.js';
import { Receipt } from '#models/deliveries.js';
import { Invoice } from '#models/invoices.js';
import { findRows } from '#platform/database/plainRows.js';
import { publish } from '#platform/realtime/publish.js';
import { findOrderLines, saveOrderLines } from '../lines.js';
import { findDeliveryNotes, sumByLine } from '../papers.js';
import { orderAudience } from '../policy.js';

export const announceOrder = (order) =>
  publish(orderAudience(order), { type: 'order', orderId: order.id, status: order.status });

/** Once an order is closed short, each line is for what was delivered, also after a note is corrected. */
async function countDeliveries({ id: orderId, closedShortAt, currency }, notes) {
  const delivered = sumByLine(notes, 'qtyDelivered');
  const lines = await findOrderLines(orderId);
  const getDueQty = (line) => (closedShortAt ? delivered(line) : line.qty);
  const changed = lines.filter((line) => line.qtyDelivered !== delivered(line) || line.qty !== getDueQty(line));
  for (const line of changed) {
    const qty = getDueQty(line);
    Object.assign(line, { qty, qtyDelivered: delivered(line), amount: lineAmount(line.unitPrice, qty, currency) });
  }
  if (changed.length > 0) await saveOrderLines(orderId, changed);
  return lines;
}

/**
 * Saves a locked order, with its delivered quantities, totals and status worked out again from its notes and invoices.
 * Every change to an order, a note or an invoice ends here.
 */
export async function settleOrder(order) {
  const notes = await findDeliveryNotes({ orderId: order.id, voidedAt: null });
  const invoices = await findRows(Invoice, { where: { orderId: order.id }, attributes: ['status'] });
  const receipts = await findRows(Receipt, { where: { orderId: order.id }, attributes: ['deliveryNoteId'] });
  const signedNoteIds = new Set(receipts.map(({ deliveryNoteId }) => deliveryNoteId));
  const lines = await countDeliveries(order, notes);
  const wasDelivered = Boolean(order.deliveredOn);
  const isDelivered = notes.length > 0 && lines.every(isFullyDelivered);

  order.set({
    status: orderStatus(order, { lines, notes, invoices }),
    linesDelivered: lines.filter(isFullyDelivered).length,
    noteCount: notes.length,
    unsignedNoteCount: notes.filter(({ id }) => !signedNoteIds.has(id)).length,
    invoiceCount: invoices.length,
    deliveredOn: isDelivered
      ? notes
          .map(({ date }) => date)
          .sort()
          .at(-1)
      : null,
    ...storedTotals(order, lines),
  });
  await order.save();
  if (isDelivered && !wasDelivered) {
    await earnPoints({ userId: notes.at(-1).createdById, companyId: order.supplierId }, 'delivery_completed', order.id);
  }
  if (wasDelivered && !isDelivered) await takeBackPoints('delivery_completed', order.id);
  await announceOrder(order);
}
