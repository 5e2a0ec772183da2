import { settleRequest } from '#features/quotes/commands/settleRequest.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { findOrder, lockOrder } from '../policy.js';
import { passChargesOn } from './passChargesOn.js';
import { recordStep } from './recordStep.js';
import { settleOrder } from './settleOrder.js';
import { settleOrderPoints } from './settleOrderPoints.js';

/** Cancels a locked order, and opens its lines again on its locked request. */
export async function callOff(actor, order, rfq) {
  await settleOrder(order.set({ cancelledAt: new Date() }));
  await passChargesOn(order);
  await settleRequest(rfq);
  await settleOrderPoints(actor, order);
}

export async function cancelOrder(actor, id, { reason }) {
  const rfq = await (await findOrder(actor, id)).getRfq({ lock: ROW_LOCK });
  const order = await lockOrder(actor, id, 'cancel');
  await callOff(actor, order, rfq);
  await recordStep(actor, order, {
    action: 'cancelled',
    details: { reason },
    title: `${order.reference} is cancelled`,
    body: `${actor.companyName}: ${reason}`,
  });
  return order;
}
