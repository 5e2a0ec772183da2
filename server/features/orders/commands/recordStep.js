import { notify } from '#features/notifications/notify.js';
import { addToTimeline } from '#features/timeline/timeline.js';

/** Puts a step on the order's timeline, and tells the other side of it. */
export async function recordStep(actor, order, { action, details, ...notice }) {
  await addToTimeline(order.id, actor, action, details);
  const companyIds = [order.buyerId, order.supplierId].filter((id) => id !== actor.companyId);
  await notify({ companyIds }, { kind: 'orders', linkedType: 'order', linkedId: order.id, ...notice });
}
