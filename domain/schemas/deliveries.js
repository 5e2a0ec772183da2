import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';
import { day, id, listOf, quantityOrZero } from './fields.js';

export const deliveryNoteSchema = z.object({
  id: z.optional(id),
  date: day,
  lines: listOf(z.object({ rfqLineId: id, qtyDelivered: quantityOrZero }), LIMITS.requestLines).check(
    z.refine(
      (lines) => lines.some(({ qtyDelivered }) => qtyDelivered !== '0'),
      'Give the delivered quantity of at least one line.',
    ),
  ),
});
