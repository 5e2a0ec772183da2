import { settleRequest } from '#features/quotes/commands/settleRequest.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { Order } from '#models/orders.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { findOrder, lockOrder } from '../policy.js';
import { recordStep } from './recordStep.js';
import { settleOrder } from './settleOrder.js';
import { settleOrderPoints } from './settleOrderPoints.js';

/** A supplier's charges are owed once for a request, so they pass to its next live order that has no invoice. */
async function passChargesOn({ rfqId, supplierId, charges, currency, reference }) {
  const heir = await Order.findOne({
    where: { rfqId, supplierId, cancelledAt: null, invoiceCount: 0 },
    order: ['createdAt', 'reference'],
    lock: ROW_LOCK,
  });
  if (!heir) return;
  // After a revision in another currency, only that revision's charges can be added to its order.
  await settleOrder(heir.set({ charges: heir.currency === currency ? charges : (await heir.getQuote()).charges }));
  await addToTimeline(heir.id, null, 'charges_moved', { from: reference });
}

export async function cancelOrder(actor, id, { reason }) {
  const rfq = await (await findOrder(actor, id)).getRfq({ lock: ROW_LOCK });
  const order = await lockOrder(actor, id, 'cancel');

  await settleOrder(order.set({ cancelledAt: new Date() }));
  if (order.charges.length > 0) await passChargesOn(order);
  await settleRequest(rfq);
  await settleOrderPoints(actor, order);
  await recordStep(actor, order, {
    action: 'cancelled',
    details: { reason },
    title: `${order.reference} is cancelled`,
    body: `${actor.companyName}: ${reason}`,
  });
  return order;
}
