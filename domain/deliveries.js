import { daysBetween } from './days.js';
import { whileFrozen } from './orders.js';
import { stateTable } from './stateTable.js';

/** A signature is an SVG path of straight strokes inside this box. */
export const SIGNATURE_BOX = { width: 600, height: 260, strokeWidth: 4, longestPath: 30_000 };

/** How the refusal of too large a quantity ends, after "Only 10". */
export const BEYOND_LIMIT = { qtyDelivered: 'can still be delivered', qtyReceived: 'had been ordered' };

/** Of a note's receipts, the one that counts: the ship's own word goes before what the supplier brought back. */
export const bindingReceipt = (receipts) => receipts.find(({ source }) => source === 'ship') ?? receipts[0];

export const receiptsOf = (note, receipts) => receipts.filter(({ deliveryNoteId }) => deliveryNoteId === note.id);

/** Each line that a note or its receipt has goods on, with both quantities. */
export function compareWithReceipt(note, receipt) {
  const lines = new Map(note.lines.map((line) => [line.rfqLineId, { ...line, qtyReceived: 0n }]));
  for (const line of receipt.lines.filter(({ qtyReceived }) => qtyReceived > 0n)) {
    lines.set(line.rfqLineId, { qtyDelivered: 0n, ...lines.get(line.rfqLineId), ...line });
  }
  return [...lines.values()].sort((one, other) => one.position - other.position);
}

export const differences = (note, receipt) =>
  receipt ? compareWithReceipt(note, receipt).filter((line) => line.qtyDelivered !== line.qtyReceived) : [];

function sharesGoods({ note, receipt }) {
  const lines = compareWithReceipt(note, receipt).filter(({ qtyReceived }) => qtyReceived > 0n);
  return lines.length === 0 ? note.date <= receipt.date : lines.some(({ qtyDelivered }) => qtyDelivered > 0n);
}

/**
 * A ship may sign before the note has reached her. Of the `{note, receipt}` pairs that could be one delivery, this is
 * the likeliest: the nearest in days, then the one with the fewest differences.
 */
export function likeliestPair(pairs) {
  const daysApart = ({ note, receipt }) => Math.abs(daysBetween(note.date, receipt.date));
  const differenceCount = ({ note, receipt }) => differences(note, receipt).length;
  return pairs
    .filter(sharesGoods)
    .sort((one, other) => daysApart(one) - daysApart(other) || differenceCount(one) - differenceCount(other))[0];
}

const isSettled = (note) =>
  whileFrozen(note) || (note.isInvoiced && 'This delivery note is invoiced. Issue a credit note instead.');

const isSignedFor = ({ receipts }) =>
  bindingReceipt(receipts)?.lines.some(({ qtyReceived }) => qtyReceived > 0n) &&
  'The ship has signed for these goods, so the note can only be corrected to what she signed for.';

const hasSignature = ({ receipts }, side) =>
  receipts.some(({ source }) => source === 'ship' || side === 'supplier') &&
  'This delivery has already been signed for.';

export const noteStanding = (note, { order, receipts, isInvoiced }) => ({
  status: note.voidedAt ? 'void' : 'issued',
  orderStatus: order.status,
  receipts: receiptsOf(note, receipts),
  isInvoiced,
});

/** The record is a `noteStanding`. */
export const noteLife = stateTable('delivery note', {
  sign: { by: ['buyer', 'crew', 'supplier'], from: ['issued'], done: 'signed for', unless: hasSignature },
  attachPaper: { by: ['supplier'], from: ['issued'], done: 'given a stamped paper', unless: hasSignature },
  correct: { by: ['supplier'], from: ['issued'], done: 'corrected', unless: isSettled },
  void: { by: ['supplier'], from: ['issued'], done: 'voided', unless: (note) => isSettled(note) || isSignedFor(note) },
  invoice: { by: ['supplier'], from: ['issued'], done: 'invoiced', unless: isSettled },
});
