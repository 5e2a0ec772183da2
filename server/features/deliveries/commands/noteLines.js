import { BEYOND_LIMIT } from '#domain/deliveries.js';
import { formatQuantity, parseQuantity } from '#domain/money.js';
import { DeliveryLine } from '#models/deliveries.js';
import { deleteRows, insertRows } from '#platform/database/rowWrites.js';
import { invalidField } from '#platform/errors.js';

/** A line named twice is added up, and it is the sum that must not pass `limitOf(line)`. */
function countedLines(orderLines, given, { field, limitOf }) {
  const ordered = new Map(orderLines.map((line) => [line.rfqLineId, line]));
  const rows = new Map();
  given.forEach(({ rfqLineId, [field]: quantity }, index) => {
    const line = ordered.get(rfqLineId);
    if (!line) throw invalidField(`lines.${index}.rfqLineId`, 'This line is not on the order.');

    const total = (rows.get(rfqLineId)?.[field] ?? 0n) + parseQuantity(quantity);
    const limit = limitOf(line);
    if (total > limit) {
      throw invalidField(
        `lines.${index}.${field}`,
        `Only ${formatQuantity(limit)} of “${line.name}” ${BEYOND_LIMIT[field]}.`,
      );
    }
    rows.set(rfqLineId, { rfqLineId, position: line.position, [field]: total });
  });
  return [...rows.values()];
}

export const noteLines = (orderLines, given, limitOf) =>
  countedLines(orderLines, given, { field: 'qtyDelivered', limitOf }).filter(({ qtyDelivered }) => qtyDelivered > 0n);

export const receiptLines = (orderLines, given) =>
  countedLines(orderLines, given, {
    field: 'qtyReceived',
    limitOf: (line) => line.qtyOrdered,
  });

export async function replaceNoteLines(noteId, lines) {
  await deleteRows(DeliveryLine, { noteId });
  await insertRows(
    DeliveryLine,
    lines.map((line) => ({ ...line, noteId })),
  );
}
