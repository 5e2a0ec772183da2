import { notify } from '#features/notifications/notify.js';
import { addToTimeline } from '#features/timeline/timeline.js';

/** Puts a step on the order's timeline, and tells the other side of it. With `tellsCrew` the text holds no price. */
export async function recordStep(actor, order, { action, details, tellsCrew, ...notice }) {
  await addToTimeline(order.id, actor, action, details);
  // What the crew do is news to their own office too.
  const companyIds = [order.buyerId, order.supplierId].filter((id) => actor.isCrew || id !== actor.companyId);
  await notify(
    { companyIds, crewOf: tellsCrew && order.vesselId },
    { kind: 'orders', linkedType: 'order', linkedId: order.id, ...notice },
  );
}
