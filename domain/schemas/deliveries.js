import * as z from 'zod/mini';
import { BEYOND_LIMIT, SIGNATURE_BOX } from '../deliveries.js';
import { LIMITS } from '../limits.js';
import { formatQuantity, parseQuantity } from '../money.js';
import { day, id, jsonText, listOf, optional, optionalText, quantityOrZero, text } from './fields.js';

export const noteCorrectionSchema = z.object({
  date: z.optional(day),
  remark: optionalText(500),
  lines: listOf(z.object({ rfqLineId: id, qtyDelivered: quantityOrZero }), LIMITS.requestLines).check(
    z.refine(
      (lines) => lines.some(({ qtyDelivered }) => qtyDelivered !== '0'),
      'Give the delivered quantity of at least one line.',
    ),
  ),
});

export const deliveryNoteSchema = z.extend(noteCorrectionSchema, { id: z.optional(id), date: day });

const receivedLines = listOf(z.object({ rfqLineId: id, qtyReceived: quantityOrZero }), LIMITS.requestLines).check(
  z.minLength(1, 'Give the received quantity of at least one line.'),
);

const receiptFields = { id: z.optional(id), date: optional(day), remark: optionalText(500) };

export const receiptSchema = z.object({
  ...receiptFields,
  deliveryNoteId: optional(id),
  // Notes that the signer could see, and says that this delivery is none of.
  otherNoteIds: z.optional(listOf(id, LIMITS.requestLines)),
  signerName: text(100),
  signature: z
    .string()
    .check(
      z.maxLength(SIGNATURE_BOX.longestPath),
      z.regex(/^M\d{1,3} \d{1,3}([ML]\d{1,3} \d{1,3})+$/, 'Sign in the box.'),
    ),
  lines: receivedLines,
});

/** The fields beside the file. Without `lines`, the paper confirms the note as it is. */
export const stampedPaperSchema = z.object({
  ...receiptFields,
  signerName: optionalText(100),
  lines: z.optional(jsonText(receivedLines)),
});

/** For a form, which may have no link: the quantity `field` of each line stays within `limitOf(index)`. */
export const withinLimits = (schema, field, limitOf) =>
  z.extend(schema, {
    lines: schema.shape.lines.check(
      z.check(({ value, issues }) =>
        value.forEach((line, index) => {
          if (parseQuantity(line[field]) <= limitOf(index)) return;
          const message = `Only ${formatQuantity(limitOf(index))} ${BEYOND_LIMIT[field]}.`;
          issues.push({ code: 'custom', message, path: [index, field], input: line });
        }),
      ),
    ),
  });
