import { displayLocalTime } from '#domain/days.js';
import { isAtRisk } from '#domain/orders.js';
import { portName } from '#domain/ports.js';
import { lockPortCall } from '#features/fleet/policy.js';
import { invalidField } from '#platform/errors.js';
import { lockOrder } from '../policy.js';
import { recordStep } from './recordStep.js';
import { settleOrder } from './settleOrder.js';

/** Sets `portCallId` on an undelivered order. The call must be its vessel's, at the port that the supplier quoted for. */
export async function tieToCall(actor, id, { portCallId }) {
  const { vessel, call } = await lockPortCall(actor, portCallId);
  const order = await lockOrder(actor, id, 'tieToCall');
  if (call.vesselId !== order.vesselId) throw invalidField('portCallId', 'This port call is another vessel’s.');
  if (call.port !== order.port) throw invalidField('portCallId', `Choose a port call at ${portName(order.port)}.`);
  if (portCallId === order.portCallId) return order;

  await settleOrder(order.set({ portCallId }));
  const schedule = `${portName(call.port)}, ETA ${displayLocalTime(call.eta)}, ETD ${displayLocalTime(call.etd)}.`;
  await recordStep(actor, order, {
    action: 'call_tied',
    details: { note: schedule },
    title: `${order.reference} is for a port call of ${vessel.name}`,
    body: isAtRisk(order, call) ? `${schedule} The delivery day will miss the ship.` : schedule,
  });
  return order;
}
