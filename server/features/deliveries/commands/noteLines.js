import { formatQuantity, parseQuantity } from '#domain/money.js';
import { invalidField } from '#platform/errors.js';

/** The rows of a note. A line named twice is added up, and the sum must not pass what is outstanding. */
export function noteLines(orderLines, given) {
  const ordered = new Map(orderLines.map((line) => [line.rfqLineId, line]));
  const rows = new Map();
  given.forEach(({ rfqLineId, qtyDelivered: quantity }, index) => {
    const line = ordered.get(rfqLineId);
    if (!line) throw invalidField(`lines.${index}.rfqLineId`, 'This line is not on the order.');

    const qtyDelivered = (rows.get(rfqLineId)?.qtyDelivered ?? 0n) + parseQuantity(quantity);
    const outstanding = line.qty - line.qtyDelivered;
    if (qtyDelivered > outstanding) {
      throw invalidField(
        `lines.${index}.qtyDelivered`,
        `Only ${formatQuantity(outstanding)} of “${line.description}” is still to be delivered.`,
      );
    }
    if (qtyDelivered > 0n) rows.set(rfqLineId, { rfqLineId, position: line.position, qtyDelivered });
  });
  return [...rows.values()];
}
