import { portName } from '#domain/ports.js';
import { lockOrder } from '../policy.js';
import { recordStep } from './recordStep.js';
import { settleOrder } from './settleOrder.js';

export async function dispatchOrder(actor, id, { note, contact }) {
  const order = await lockOrder(actor, id, 'dispatch');
  await settleOrder(order.set({ dispatchedAt: new Date() }));
  await recordStep(actor, order, {
    action: 'dispatched',
    details: { note, contact },
    tellsCrew: true,
    title: `${order.reference} is on its way`,
    body: `${actor.companyName} has dispatched it to ${portName(order.port)}.`,
  });
  return order;
}
