import { displayDay } from '#domain/days.js';
import { isAtRisk } from '#domain/orders.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { PortCall } from '#models/fleet.js';
import { findRow } from '#platform/database/plainRows.js';
import { lockOrder } from '../policy.js';
import { recordStep } from './recordStep.js';
import { settleOrder } from './settleOrder.js';

async function promiseOf(actor, order) {
  const promise = `${actor.companyName} will deliver on ${displayDay(order.expectedOn)}.`;
  const portCall = order.portCallId && (await findRow(PortCall, { where: { id: order.portCallId } }));
  return isAtRisk(order, portCall) ? `${promise} That will miss the ship.` : promise;
}

export async function confirmOrder(actor, id, fields) {
  const order = await lockOrder(actor, id, 'confirm');
  const expectedOn = fields.expectedOn ?? order.expectedOn;
  await settleOrder(order.set({ confirmedAt: new Date(), expectedOn }));
  await recordStep(actor, order, {
    action: 'confirmed',
    details: { expectedOn },
    title: `${order.reference} is confirmed`,
    body: await promiseOf(actor, order),
  });
  return order;
}

export async function rescheduleOrder(actor, id, { expectedOn, reason }) {
  const order = await lockOrder(actor, id, 'reschedule');
  if (expectedOn === order.expectedOn) return order;
  await settleOrder(order.set({ expectedOn }));
  await recordStep(actor, order, {
    action: 'rescheduled',
    details: { expectedOn, reason },
    tellsCrew: true,
    title: `${order.reference} has a new delivery day`,
    body: await promiseOf(actor, order),
  });
  return order;
}

/** A delivery note on an order that is only placed confirms it. The caller settles the order. */
export async function confirmByDelivery(actor, order) {
  if (order.confirmedAt) return;
  order.confirmedAt = new Date();
  await addToTimeline(order.id, actor, 'confirmed', { expectedOn: order.expectedOn });
}
