import { bindingReceipt, differences } from '#domain/deliveries.js';
import { releaseChargesIfEmpty } from '#features/orders/commands/passChargesOn.js';
import { recordStep } from '#features/orders/commands/recordStep.js';
import { settleOrder } from '#features/orders/commands/settleOrder.js';
import { findOrderLines } from '#features/orders/lines.js';
import { sumByLine } from '#features/orders/papers.js';
import { DeliveryNote } from '#models/deliveries.js';
import { conflict } from '#platform/errors.js';
import { lockNote } from '../policy.js';
import { noteLines, replaceNoteLines } from './noteLines.js';
import { takeWaitingReceipt } from './signForDelivery.js';

const recordChange = (actor, order, { id, reference }, { change, reason }) =>
  recordStep(actor, order, {
    action: `note_${change}`,
    details: { reference, reason },
    tellsCrew: true,
    title: `${reference} is ${change}`,
    body: `${actor.companyName} has ${change} its delivery note for ${order.reference}.`,
    linkedType: 'delivery_note',
    linkedId: id,
  });

export async function correctDeliveryNote(actor, id, { lines: given, ...fields }) {
  const { order, note, receipts } = await lockNote(actor, id, 'correct');
  const receipt = bindingReceipt(receipts);
  const onThisNote = sumByLine([note], 'qtyDelivered');
  // What the ship signed for is on board, even if the order has since been closed short at less.
  const limitOf = (line) => (receipt ? line.qtyOrdered : line.qty) - line.qtyDelivered + onThisNote(line);
  const lines = noteLines(await findOrderLines(order.id), given, limitOf);
  if (differences({ lines }, receipt).length > 0) {
    throw conflict('This delivery note is signed, so it can only be corrected to what was signed for.');
  }

  await DeliveryNote.update(fields, { where: { id } });
  await replaceNoteLines(id, lines);
  if (!receipt) await takeWaitingReceipt(order.id, { ...note, ...fields, lines });
  await settleOrder(order);
  await recordChange(actor, order, note, { change: 'corrected' });
  return id;
}

export async function voidDeliveryNote(actor, id, { reason }) {
  const { order, note } = await lockNote(actor, id, 'void');
  await DeliveryNote.update({ voidedAt: new Date() }, { where: { id } });
  await settleOrder(order);
  await releaseChargesIfEmpty(order);
  await recordChange(actor, order, note, { change: 'voided', reason });
  return id;
}
