import { countOf } from '#domain/countOf.js';
import { todayIn } from '#domain/days.js';
import { isAtRisk, OPEN_ORDER_STATUSES, UNDER_WAY } from '#domain/orders.js';
import { hasMoved, hasNewBerthOrAgent, requiredByAfterMove } from '#domain/portCalls.js';
import { portName } from '#domain/ports.js';
import { savePortCall } from '#features/fleet/commands/portCalls.js';
import { lockPortCall, vesselAudience } from '#features/fleet/policy.js';
import { notify } from '#features/notifications/notify.js';
import { changeDraft } from '#features/rfqs/commands/saveDraft.js';
import { addToTimeline } from '#features/timeline/timeline.js';
import { Order } from '#models/orders.js';
import { lockOpenRequests } from './openRequests.js';
import { describeMove, tellSuppliers } from './tellSuppliers.js';

async function moveDrafts(actor, { requests, before, call }) {
  const move = { before, after: call, today: todayIn(actor.timeZone) };
  for (const draft of requests.filter(({ status }) => status === 'draft')) {
    const requiredBy = requiredByAfterMove(draft.requiredBy, move);
    if (requiredBy === draft.requiredBy && call.port === draft.port) continue;
    await changeDraft(actor, draft.id, { portCallId: call.id, requiredBy });
  }
}

async function warnColleagues(actor, { vessel, orders, before, call }) {
  const missing = orders.filter((order) => isAtRisk(order, call) && !isAtRisk(order, before));
  if (missing.length === 0) return;
  await notify(
    { ...vesselAudience(vessel), except: actor.userId },
    {
      kind: 'orders',
      title: `${countOf(missing.length, 'order')} will miss ${vessel.name}`,
      body: describeMove(vessel, before, call).body,
      linkedType: 'vessel',
      linkedId: vessel.id,
    },
  );
}

/** Gives the call as it is now, and its orders that will miss the ship. */
export async function changePortCall(actor, id, changes) {
  const { vessel, call } = await lockPortCall(actor, id);
  const before = { ...call.get() };
  await savePortCall({ vessel, call }, changes);
  const requests = await lockOpenRequests({ portCallId: id });
  const orders = await Order.findAll({ where: { portCallId: id, status: OPEN_ORDER_STATUSES }, order: ['reference'] });
  const underWay = orders.filter(({ status }) => UNDER_WAY.includes(status));

  if (hasMoved(before, call)) {
    const news = describeMove(vessel, before, call);
    for (const order of underWay) await addToTimeline(order.id, actor, 'call_moved', { note: news.body });
    await moveDrafts(actor, { requests, before, call });
    await tellSuppliers({ call, orders, requests }, news);
    await warnColleagues(actor, { vessel, orders, before, call });
  } else if (hasNewBerthOrAgent(before, call)) {
    await tellSuppliers(
      { call, orders: underWay },
      { title: `New berth or agent: ${vessel.name}`, body: `The call at ${portName(call.port)} has new details.` },
    );
  }
  return { call, ordersAtRisk: orders.filter((order) => isAtRisk(order, call)) };
}
