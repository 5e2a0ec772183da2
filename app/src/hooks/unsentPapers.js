// Delivery notes, receipts and invoices that are still in the queue, shown where the server will put them.
import { useMemo } from 'react';
import { formatQuantity, parseQuantity } from '#domain/money.js';
import { itemsWithPreviews, recordWithPreviews } from '../offline/previews';
import { useQueuedWrites } from '../offline/queue';

export function useUnsentPapers(orderId) {
  const writes = useQueuedWrites();
  return useMemo(() => {
    const waiting = writes.filter(({ refusal }) => !refusal);
    const unsent = (type) =>
      itemsWithPreviews([], { type, matches: (paper) => paper.orderId === orderId }, waiting).reverse();
    return {
      notes: unsent('delivery_note'),
      receipts: unsent('receipt'),
      invoices: unsent('invoice'),
      withChanges: (note) => recordWithPreviews(note, note.id, waiting),
    };
  }, [writes, orderId]);
}

const without = (actions, done) => actions.filter((action) => !done[action]);

// The server may have a paper whose answer was lost on the way back.
const notAmong = (known, unsent) => unsent.filter(({ id }) => !known.some((paper) => paper.id === id));

/** Gives the sum of a quantity over several papers, for any line of their order. */
export function sumOverPapers(papers, quantity) {
  const sums = new Map();
  for (const line of papers.flatMap(({ lines }) => lines)) {
    sums.set(line.rfqLineId, (sums.get(line.rfqLineId) ?? 0n) + parseQuantity(line[quantity]));
  }
  return ({ rfqLineId }) => sums.get(rfqLineId) ?? 0n;
}

/** Gives, for any line of an order, what is neither on a note nor signed for ahead of one. */
export function stillAwaited({ receipts }) {
  const signedAhead = sumOverPapers(
    receipts.filter(({ deliveryNoteId }) => !deliveryNoteId),
    'qtyReceived',
  );
  return (line) => {
    const rest = parseQuantity(line.qty) - parseQuantity(line.qtyDelivered) - signedAhead(line);
    return rest > 0n ? rest : 0n;
  };
}

export function noteWithUnsent(note, { receipts, invoices }) {
  const isForIt = ({ deliveryNoteId }) => deliveryNoteId === note.id;
  const [receipt, invoice] = [receipts.find(isForIt), invoices.find(isForIt)];
  return {
    ...note,
    ...(receipt && { signedBy: receipt.source, receiptIds: [...new Set([...note.receiptIds, receipt.id])] }),
    actions: without(note.actions, { sign: receipt, attachPaper: receipt, invoice, correct: invoice, void: invoice }),
  };
}

export function orderWithUnsent(order, unsent) {
  const notes = [...order.deliveryNotes.map(unsent.withChanges), ...notAmong(order.deliveryNotes, unsent.notes)];
  const delivered = sumOverPapers(
    notes.filter(({ status }) => status !== 'void'),
    'qtyDelivered',
  );
  const lines = order.lines.map((line) => ({ ...line, qtyDelivered: formatQuantity(delivered(line)) }));
  const linesDelivered = lines.filter(({ qty, qtyDelivered }) => qty === qtyDelivered).length;
  const deliveryNotes = notes.map((note) => noteWithUnsent(note, unsent));
  const receipts = [...order.receipts, ...notAmong(order.receipts, unsent.receipts)];
  const anyNoteMay = (action) => deliveryNotes.some(({ actions }) => actions.includes(action));
  return {
    ...{ ...order, lines, linesDelivered, deliveryNotes, receipts },
    invoices: [...order.invoices, ...notAmong(order.invoices, unsent.invoices)],
    actions: without(order.actions, {
      deliver: linesDelivered === lines.length,
      invoice: !anyNoteMay('invoice'),
      sign: !anyNoteMay('sign') && !lines.some(stillAwaited({ receipts })),
    }),
  };
}
