import { dayOf, displayDay } from '#domain/days.js';
import { portName } from '#domain/ports.js';
import { erasePortCall } from '#features/fleet/commands/portCalls.js';
import { lockPortCall } from '#features/fleet/policy.js';
import { untieCancelledOrders } from '#features/orders/commands/untieCancelledOrders.js';
import { changeDraft } from '#features/rfqs/commands/saveDraft.js';
import { Order } from '#models/orders.js';
import { assertNoRecords } from '#platform/assertNoRecords.js';
import { lockOpenRequests } from './openRequests.js';
import { tellSuppliers } from './tellSuppliers.js';

/** Its requests stay, with their own port and day. A call with a live order stays too, or no risk could be seen. */
export async function removePortCall(actor, id) {
  const { vessel, call } = await lockPortCall(actor, id);
  const requests = await lockOpenRequests({ portCallId: id });
  assertNoRecords(
    await Order.findAll({ where: { portCallId: id, cancelledAt: null }, order: ['reference'] }),
    (references) => `This port call has orders, so it can be moved but not removed: ${references}.`,
  );
  for (const draft of requests.filter(({ status }) => status === 'draft')) {
    await changeDraft(actor, draft.id, { portCallId: null });
  }
  await tellSuppliers(
    { call, requests },
    {
      title: `Port call dropped: ${vessel.name}`,
      body: `The call at ${portName(call.port)} on ${displayDay(dayOf(call.eta))} is no longer planned.`,
    },
  );
  await untieCancelledOrders(id);
  await erasePortCall({ vessel, call });
}
