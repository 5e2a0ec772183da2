import { isFullyDelivered, orderStatus } from '#domain/orders.js';
import { earnPoints } from '#features/points/points.js';
import { storedTotals } from '#features/quotes/totals.js';
import { Invoice } from '#models/invoices.js';
import { publish } from '#platform/realtime/publish.js';
import { findOrderLines, saveOrderLines } from '../lines.js';
import { findDeliveryNotes, sumByLine } from '../papers.js';
import { orderAudience } from '../policy.js';

export const announceOrder = (order) =>
  publish(orderAudience(order), { type: 'order', orderId: order.id, status: order.status });

async function countDeliveries(orderId, notes) {
  const delivered = sumByLine(notes, 'qtyDelivered');
  const lines = await findOrderLines(orderId);
  const changed = lines.filter((line) => line.qtyDelivered !== delivered(line));
  for (const line of changed) line.qtyDelivered = delivered(line);
  if (changed.length > 0) await saveOrderLines(orderId, changed);
  return lines;
}

/**
 * Saves a locked order, with its delivered quantities, totals and status worked out again from its notes and invoices.
 * Every change to an order, a note or an invoice ends here.
 */
export async function settleOrder(order) {
  const notes = await findDeliveryNotes({ orderId: order.id, voidedAt: null });
  const invoices = await Invoice.findAll({ where: { orderId: order.id }, attributes: ['status'], raw: true });
  const lines = await countDeliveries(order.id, notes);
  const isDelivered = notes.length > 0 && lines.every(isFullyDelivered);

  order.set({
    ...storedTotals(order, lines),
    status: orderStatus(order, { lines, notes, invoices }),
    linesDelivered: lines.filter(isFullyDelivered).length,
    noteCount: notes.length,
    invoiceCount: invoices.length,
    deliveredOn: isDelivered
      ? notes
          .map(({ date }) => date)
          .sort()
          .at(-1)
      : null,
  });
  await order.save();
  if (isDelivered)
    await earnPoints({ userId: notes.at(-1).createdById, companyId: order.supplierId }, 'delivery_completed', order.id);
  await announceOrder(order);
}
