import { countOf } from '#domain/countOf.js';
import { confirmByDelivery } from '#features/orders/commands/confirmOrder.js';
import { recordStep } from '#features/orders/commands/recordStep.js';
import { settleOrder } from '#features/orders/commands/settleOrder.js';
import { findOrderLines } from '#features/orders/lines.js';
import { lockOrder } from '#features/orders/policy.js';
import { DeliveryLine, DeliveryNote } from '#models/deliveries.js';
import { nextReference } from '#platform/database/counters.js';
import { insertRows } from '#platform/database/plainRows.js';
import { noteLines } from './noteLines.js';

export async function issueDeliveryNote(actor, orderId, { id, date, lines: given }) {
  const order = await lockOrder(actor, orderId, 'deliver');
  const lines = noteLines(await findOrderLines(orderId), given);

  const reference = await nextReference('DN', actor.companyId);
  const note = await DeliveryNote.create({ id, reference, orderId, date, createdById: actor.userId });
  await insertRows(
    DeliveryLine,
    lines.map((line) => ({ ...line, noteId: note.id })),
  );
  await confirmByDelivery(actor, order);
  await settleOrder(order);

  await recordStep(actor, order, {
    action: 'delivery_note',
    details: { reference },
    title: `${order.reference} is ${order.deliveredOn ? 'delivered' : 'partly delivered'}`,
    body: `${actor.companyName} has delivered ${countOf(lines.length, 'line')} with ${reference}.`,
  });
  return note;
}
