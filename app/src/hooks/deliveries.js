import { useState } from 'react';
import { formatQuantity, parseQuantity } from '#domain/money.js';
import { deliveryNoteSchema, receiptSchema, stampedPaperSchema, withinLimits } from '#domain/schemas/deliveries.js';
import { deviceToday, toast } from '../components';
import { useAppForm } from '../offline/useAppForm';
import { useWrite } from '../offline/useWrite';
import { useRecord } from '../query/useRecord';
import { deliveriesService } from '../services/deliveriesService';
import { useSession } from '../session/session';
import { attachFile } from './documents';
import { noteWithUnsent, stillAwaited, sumOverPapers, useUnsentPapers } from './unsentPapers';

export function useDeliveryNote(id) {
  const query = useRecord(deliveriesService.note(id));
  const unsent = useUnsentPapers(query.data?.orderId);
  return { ...query, data: query.data && noteWithUnsent(query.data, unsent) };
}

export const useReceipt = (id) => useRecord(deliveriesService.receipt(id));

export const useVoidNote = () => useWrite(deliveriesService.void);

export const useCorrectToReceipt = () =>
  useWrite((note) =>
    deliveriesService.correct(
      note,
      {
        lines: note.lines.map(({ rfqLineId, qtyReceived }) => ({ rfqLineId, qtyDelivered: qtyReceived })),
      },
      note,
    ),
  );

/** Each line of the order with its `index` in a form, what is `onNote`, and what is `outstanding` beside that. */
function rowsOf(order, note) {
  const onNote = sumOverPapers(note ? [note] : [], 'qtyDelivered');
  return order.lines.map((line, index) => ({
    ...{ ...line, index },
    onNote: onNote(line),
    outstanding: parseQuantity(line.qty) - parseQuantity(line.qtyDelivered),
  }));
}

const filledLines = (rows, field, quantity) =>
  rows.map((row) => ({ rfqLineId: row.rfqLineId, [field]: formatQuantity(row[quantity]) }));

/** Corrects `note`, or without one issues a note, filled in with what is outstanding. `expected` is each row's limit. */
export function useDeliveryNoteForm(order, note, onDone) {
  const [rows] = useState(() => rowsOf(order, note).map((row) => ({ ...row, expected: row.outstanding + row.onNote })));
  const form = useAppForm({
    schema: withinLimits(deliveryNoteSchema, 'qtyDelivered', (index) => rows[index].expected),
    defaultValues: {
      date: note?.date ?? deviceToday(),
      remark: note?.remark ?? '',
      lines: filledLines(rows, 'qtyDelivered', note ? 'onNote' : 'outstanding'),
    },
    write: (values, id) =>
      note ? deliveriesService.correct(note, values, order) : deliveriesService.issue(order, values, id),
    onDone,
  });
  // A note that comes back from the outbox may hold a line that a colleague has delivered since.
  const [startingLines] = useState(() => form.getValues('lines').map(({ qtyDelivered }) => qtyDelivered));
  return { ...form, rows: rows.filter(({ expected, index }) => expected > 0n || startingLines[index] !== '0') };
}

async function attachPhoto(receiptId, photo) {
  const { error } = await attachFile(`/receipts/${receiptId}/documents`, photo);
  if (error?.code === 'storage_full') toast.error(error.message);
}

/** The count of a delivery, against its `note` if there is one. With `onPaper`, the first of `files` is the receipt. */
export function useReceiptForm({ order, note, onPaper, files, onDone }) {
  const userName = useSession(({ user }) => user?.name);
  const awaited = stillAwaited(order);
  const [rows] = useState(() =>
    rowsOf(order, note).map((row) => ({ ...row, expected: note ? row.onNote : awaited(row) })),
  );
  const [otherNoteIds] = useState(() => order.deliveryNotes.map(({ id }) => id));

  function write(values, id) {
    const lines = values.lines.filter(({ qtyReceived }, index) => qtyReceived !== '0' || rows[index].expected > 0n);
    const receipt = {
      ...values,
      id,
      lines,
      date: deviceToday(),
      ...(note ? { deliveryNoteId: note.id } : { otherNoteIds }),
    };
    return onPaper ? deliveriesService.attachPaper(order, receipt, files[0]) : deliveriesService.sign(order, receipt);
  }

  const form = useAppForm({
    schema: withinLimits(onPaper ? stampedPaperSchema : receiptSchema, 'qtyReceived', (index) =>
      parseQuantity(rows[index].qtyOrdered),
    ),
    defaultValues: {
      signerName: order.side === 'supplier' ? '' : userName,
      signature: '',
      remark: '',
      lines: filledLines(rows, 'qtyReceived', 'expected'),
    },
    // Counting takes long, and the phone may close the app meanwhile.
    draft: `receipt:${note?.id ?? `${order.id}:${otherNoteIds.length}`}`,
    write,
    onDone({ id }) {
      files.slice(onPaper ? 1 : 0).forEach((photo) => attachPhoto(id, photo));
      onDone();
    },
  });
  return { ...form, rows };
}
