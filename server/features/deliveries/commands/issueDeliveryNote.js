import { countOf } from '#domain/countOf.js';
import { confirmByDelivery } from '#features/orders/commands/confirmOrder.js';
import { recordStep } from '#features/orders/commands/recordStep.js';
import { settleOrder } from '#features/orders/commands/settleOrder.js';
import { findOrderLines } from '#features/orders/lines.js';
import { lockOrder } from '#features/orders/policy.js';
import { DeliveryNote } from '#models/deliveries.js';
import { nextReference } from '#platform/database/counters.js';
import { noteLines, replaceNoteLines } from './noteLines.js';
import { takeWaitingReceipt } from './signForDelivery.js';

export async function issueDeliveryNote(actor, orderId, { lines: given, ...fields }) {
  const order = await lockOrder(actor, orderId, 'deliver');
  const lines = noteLines(await findOrderLines(orderId), given, (line) => line.qty - line.qtyDelivered);

  const reference = await nextReference('DN', actor.companyId);
  const { id, date } = await DeliveryNote.create({ ...fields, reference, orderId, createdById: actor.userId });
  await replaceNoteLines(id, lines);
  await takeWaitingReceipt(orderId, { id, date, lines });
  await confirmByDelivery(actor, order);
  await settleOrder(order);

  await recordStep(actor, order, {
    action: 'delivery_note',
    details: { reference },
    tellsCrew: true,
    title: `${order.reference} is ${order.deliveredOn ? 'delivered' : 'partly delivered'}`,
    body: `${actor.companyName} has delivered ${countOf(lines.length, 'line')} with ${reference}.`,
  });
  return id;
}
