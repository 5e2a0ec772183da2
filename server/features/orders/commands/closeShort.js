import { lockOrder } from '../policy.js';
import { recordStep } from './recordStep.js';
import { settleOrder } from './settleOrder.js';

export async function closeShort(actor, id, { reason }) {
  const order = await lockOrder(actor, id, 'closeShort');
  await settleOrder(order.set({ closedShortAt: new Date() }));
  await recordStep(actor, order, {
    action: 'closed_short',
    details: { reason },
    title: `${order.reference} is closed short`,
    body: `${actor.companyName} takes no more deliveries on it. ${reason ?? ''}`.trim(),
  });
  return order;
}
