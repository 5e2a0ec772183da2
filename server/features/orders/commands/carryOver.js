import { formatQuantity } from '#domain/money.js';
import { callAfter } from '#domain/orders.js';
import { createDraft } from '#features/rfqs/commands/saveDraft.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { Rfq } from '#models/rfqs.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { conflict } from '#platform/errors.js';
import { findComingCalls } from '../comingCalls.js';
import { findOrderLines } from '../lines.js';
import { findOrder, lockOrder } from '../policy.js';
import { announceOrder } from './settleOrder.js';

const shortfallOf = (lines) =>
  lines
    .filter(({ qtyOrdered, qtyDelivered }) => qtyDelivered < qtyOrdered)
    .map(({ itemCode, description, unit, remark, qtyOrdered, qtyDelivered }) => ({
      ...{ itemCode, description, unit, remark },
      qty: formatQuantity(qtyOrdered - qtyDelivered),
    }));

/** Gives the id of the request that holds what the order did not bring, and drafts it the first time. */
export async function carryOver(actor, id) {
  const vessel = await (await findOrder(actor, id)).getVessel({ lock: ROW_LOCK });
  const order = await lockOrder(actor, id, 'carryOver');
  const earlier = order.carryOverRfqId && (await Rfq.findByPk(order.carryOverRfqId));
  if (earlier && earlier.status !== 'cancelled') return earlier.id;

  if (vessel.deletedAt) throw conflict(`${vessel.name} has left the fleet.`);
  const lines = shortfallOf(await findOrderLines(id));
  if (lines.length === 0) throw conflict('Nothing is missing from this order.');

  const call = callAfter(order, await order.getPortCall(), await findComingCalls(actor, vessel.id));
  const draft = await createDraft(actor, {
    vesselId: vessel.id,
    portCallId: call?.id,
    title: `Carried over from ${order.reference}`,
    buyerReference: (await order.getRfq()).buyerReference,
    lines,
  });
  await order.update({ carryOverRfqId: draft.id });
  await addToTimeline(id, actor, 'carried_over', { reference: draft.reference });
  await announceOrder(order);
  return draft.id;
}
