import { displayDay } from '#domain/days.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { lockOrder } from '../policy.js';
import { recordStep } from './recordStep.js';
import { settleOrder } from './settleOrder.js';

export async function confirmOrder(actor, id, fields) {
  const order = await lockOrder(actor, id, 'confirm');
  const expectedOn = fields.expectedOn ?? order.expectedOn;
  await settleOrder(order.set({ confirmedAt: new Date(), expectedOn }));
  await recordStep(actor, order, {
    action: 'confirmed',
    details: { expectedOn },
    title: `${order.reference} is confirmed`,
    body: `${actor.companyName} will deliver on ${displayDay(expectedOn)}.`,
  });
  return order;
}

/** A delivery note on an order that is only placed confirms it. The caller settles the order. */
export async function confirmByDelivery(actor, order) {
  if (order.confirmedAt) return;
  order.confirmedAt = new Date();
  await addToTimeline(order.id, actor, 'confirmed', { expectedOn: order.expectedOn });
}
