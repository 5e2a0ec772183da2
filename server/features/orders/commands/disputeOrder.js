// What a dispute does to its order. The ticket, and telling the parties, are the caller's.
import { orderLife } from '#domain/orders.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, conflict } from '#platform/errors.js';
import { findAnyOrder, lockOrder } from '../policy.js';
import { callOff } from './cancelOrder.js';
import { releaseChargesIfEmpty } from './passChargesOn.js';
import { settleOrder } from './settleOrder.js';

/** Freezes an order for one of its parties, until staff rule on it. */
export async function freezeOrder(actor, id) {
  const order = await lockOrder(actor, id, 'dispute');
  await settleOrder(order.set({ disputedAt: new Date() }));
  await addToTimeline(id, actor, 'disputed');
  return order;
}

const OUTCOMES = {
  resume: (_actor, order) => settleOrder(order),

  async close(_actor, order) {
    if (order.linesDelivered < order.lineCount) order.closedShortAt = new Date();
    await settleOrder(order);
    await releaseChargesIfEmpty(order);
  },

  cancel(actor, order, rfq) {
    if (order.noteCount > 0) throw conflict('Goods have been delivered on this order, so it cannot be cancelled.');
    return callOff(actor, order, rfq);
  },
};

/** Ends the freeze with the `outcome` resume, close or cancel. The caller has checked that `actor` is staff. */
export async function ruleOnOrder(actor, id, { outcome }) {
  const rfq = await (await findAnyOrder(id)).getRfq({ lock: ROW_LOCK });
  const order = await findAnyOrder(id, { lock: ROW_LOCK });
  assertAllowed(orderLife, 'resolve', 'staff', order);
  await OUTCOMES[outcome](actor, order.set({ disputedAt: null }), rfq);
  // The ruling's words may name prices, which the crew must not read, so they stay on the ticket.
  await addToTimeline(id, actor, 'ruled', { outcome });
  return order;
}
