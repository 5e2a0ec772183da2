import { formatQuantity } from '#domain/money.js';
import { callAfter } from '#domain/orders.js';
import { createDraft } from '#features/rfqs/commands/saveDraft.js';
import { findLinesWithOrders } from '#features/rfqs/lines.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { Rfq } from '#models/rfqs.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { conflict } from '#platform/errors.js';
import { findComingCalls } from '../comingCalls.js';
import { findOrderLines } from '../lines.js';
import { findOrder, lockOrder } from '../policy.js';
import { closeCarriedRequest } from './closeCarriedRequest.js';
import { announceOrder } from './settleOrder.js';

const listShortfall = (lines) =>
  lines
    .filter(({ qtyOrdered, qtyDelivered }) => qtyDelivered < qtyOrdered)
    .map(({ itemCode, description, unit, remark, qtyOrdered, qtyDelivered }) => ({
      ...{ itemCode, description, unit, remark },
      qty: formatQuantity(qtyOrdered - qtyDelivered),
    }));

/** A cancelled order's lines reopen on its request, where they may since have been ordered or carried again. */
async function findLinesToCarry(order) {
  const orderLines = await findOrderLines(order.id);
  if (!order.cancelledAt) return orderLines;
  const requestedLines = await findLinesWithOrders(order.rfqId);
  const openLines = orderLines.filter(({ position }) => !requestedLines[position].ordered);
  if (openLines.length === 0) throw conflict('Every line of this order has been ordered again or carried over.');
  return openLines;
}

/** Gives the id of the request that holds what the order did not bring, and drafts it the first time. */
export async function carryOver(actor, id) {
  const unlockedOrder = await findOrder(actor, id);
  const vessel = await unlockedOrder.getVessel({ lock: ROW_LOCK });
  const rfq = await unlockedOrder.getRfq({ lock: ROW_LOCK });
  const order = await lockOrder(actor, id, 'carryOver');
  const earlier = order.carryOverRfqId && (await Rfq.findByPk(order.carryOverRfqId));
  if (earlier && earlier.status !== 'cancelled') return earlier.id;

  if (vessel.deletedAt) throw conflict(`${vessel.name} has left the fleet.`);
  const lines = listShortfall(await findLinesToCarry(order));
  if (lines.length === 0) throw conflict('Nothing is missing from this order.');

  const call = callAfter(order, await order.getPortCall(), await findComingCalls(actor, vessel.id));
  const draft = await createDraft(actor, {
    vesselId: vessel.id,
    portCallId: call?.id,
    title: `Carried over from ${order.reference}`,
    buyerReference: rfq.buyerReference,
    lines,
  });
  await order.update({ carryOverRfqId: draft.id });
  await addToTimeline(id, actor, 'carried_over', { reference: draft.reference });
  await announceOrder(order);
  if (order.cancelledAt) await closeCarriedRequest(actor, rfq, await findLinesWithOrders(rfq.id));
  return draft.id;
}
