import { countOf } from '#domain/countOf.js';
import { todayIn } from '#domain/days.js';
import { differences, likeliestPair, noteLife, noteStanding } from '#domain/deliveries.js';
import { orderLife } from '#domain/orders.js';
import { addDocument } from '#features/documents/commands/addDocument.js';
import { recordStep } from '#features/orders/commands/recordStep.js';
import { settleOrder } from '#features/orders/commands/settleOrder.js';
import { findOrderLines } from '#features/orders/lines.js';
import { findDeliveryNotes, findReceipts } from '#features/orders/papers.js';
import { findOrder, orderSide } from '#features/orders/policy.js';
import { Receipt, ReceiptLine } from '#models/deliveries.js';
import { insertRows } from '#platform/database/rowWrites.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, conflict, invalidField } from '#platform/errors.js';
import { lockNote } from '../policy.js';
import { receiptLines } from './noteLines.js';

const MAX_RECEIPTS_WITHOUT_NOTE = 20;

function findingOf(note, lines) {
  if (!note) return 'There is no delivery note for these goods yet.';
  const { length } = differences(note, { lines });
  return length > 0
    ? `The count differs from ${note.reference} on ${countOf(length, 'line')}.`
    : `The count agrees with ${note.reference}.`;
}

async function saveReceipt(actor, order, note, { lines, ...fields }) {
  const { id, source } = await Receipt.create({
    ...fields,
    orderId: order.id,
    deliveryNoteId: note?.id,
    createdById: actor.userId,
  });
  await insertRows(
    ReceiptLine,
    lines.map((line) => ({ ...line, receiptId: id })),
  );
  await settleOrder(order);
  await recordStep(actor, order, {
    action: 'signed',
    details: { source, reference: note?.reference },
    title: `${(await order.getVessel()).name} has signed for ${order.reference}`,
    body: findingOf(note, lines),
    ...(note && { linkedType: 'delivery_note', linkedId: note.id }),
  });
  return id;
}

/** The note that a receipt is for: the one named, or else the likeliest that the ship has not signed for. */
async function noteSignedFor(order, side, receipt, { deliveryNoteId, otherNoteIds = [] }) {
  const notes = await findDeliveryNotes({ orderId: order.id });
  const receipts = await findReceipts({ orderId: order.id });
  const standingOf = (note) => noteStanding(note, { order, receipts });

  const named = notes.find(({ id }) => id === deliveryNoteId);
  if (!named && (deliveryNoteId || side === 'supplier')) {
    throw invalidField('deliveryNoteId', 'Choose one of this order’s delivery notes.');
  }
  // A note may have been voided while the ship was offline. What she counted still stands.
  if (named && (!named.voidedAt || side === 'supplier')) {
    assertAllowed(noteLife, 'sign', side, standingOf(named));
    return named;
  }

  const unsigned = notes.filter(
    (note) => !otherNoteIds.includes(note.id) && !noteLife.refusal('sign', side, standingOf(note)),
  );
  const pair = likeliestPair(unsigned.map((note) => ({ note, receipt })));
  if (pair) return pair.note;

  assertAllowed(orderLife, 'sign', side, order);
  if (receipts.filter((each) => !each.deliveryNoteId).length >= MAX_RECEIPTS_WITHOUT_NOTE) {
    throw conflict(`At most ${MAX_RECEIPTS_WITHOUT_NOTE} receipts can wait for their delivery notes.`);
  }
  return null;
}

/** Gives an unsigned note the receipt that the ship signed ahead of it, if there is one. */
export async function takeWaitingReceipt(orderId, note) {
  const waiting = await findReceipts({ orderId, deliveryNoteId: null });
  const pair = likeliestPair(waiting.map((receipt) => ({ note, receipt })));
  if (pair) await Receipt.update({ deliveryNoteId: note.id }, { where: { id: pair.receipt.id } });
}

export async function signForDelivery(actor, orderId, { deliveryNoteId, otherNoteIds, ...fields }) {
  const order = await findOrder(actor, orderId, { lock: ROW_LOCK });
  const side = orderSide(actor, order);
  const receipt = {
    ...fields,
    source: side === 'supplier' ? 'supplier_phone' : 'ship',
    date: fields.date ?? todayIn(actor.timeZone),
    lines: receiptLines(await findOrderLines(orderId), fields.lines),
  };
  return saveReceipt(
    actor,
    order,
    await noteSignedFor(order, side, receipt, { deliveryNoteId, otherNoteIds }),
    receipt,
  );
}

export async function attachStampedPaper(actor, noteId, { lines, date, ...fields }, paper) {
  const { order, note } = await lockNote(actor, noteId, 'attachPaper');
  const asNoted = ({ rfqLineId, position, qtyDelivered }) => ({ rfqLineId, position, qtyReceived: qtyDelivered });
  const id = await saveReceipt(actor, order, note, {
    ...fields,
    source: 'stamped_paper',
    date: date ?? note.date,
    lines: lines ? receiptLines(await findOrderLines(order.id), lines) : note.lines.map(asNoted),
  });
  await addDocument(actor, paper, { parentType: 'receipt', parentId: id });
  return id;
}
