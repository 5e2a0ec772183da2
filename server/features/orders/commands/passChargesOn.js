import { OPEN_ORDER_STATUSES } from '#domain/orders.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { Order } from '#models/orders.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { settleOrder } from './settleOrder.js';

/** A supplier's charges are owed once for a request, so they pass to its next live order that has no invoice. */
export async function passChargesOn({ rfqId, supplierId, charges, currency, reference }) {
  if (charges.length === 0) return;
  const nextOrder = await Order.findOne({
    where: { rfqId, supplierId, status: OPEN_ORDER_STATUSES, invoiceCount: 0 },
    order: ['createdAt', 'reference'],
    lock: ROW_LOCK,
  });
  if (!nextOrder) return;
  // After a revision in another currency, only that revision's charges can be added to its order.
  await settleOrder(
    nextOrder.set({ charges: nextOrder.currency === currency ? charges : (await nextOrder.getQuote()).charges }),
  );
  await addToTimeline(nextOrder.id, null, 'charges_moved', { from: reference });
}

/** An order that has ended with nothing delivered gets no invoice to carry its charges. */
export async function releaseChargesIfEmpty(order) {
  if (!order.closedShortAt || order.noteCount > 0) return;
  await passChargesOn(order);
  await settleOrder(order.set({ charges: [] }));
}
