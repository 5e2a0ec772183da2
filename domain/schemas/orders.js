import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';
import { ORDER_STATUSES } from '../orders.js';
import { day, id, listOf, listQuery, optional, optionalText, quantity, text } from './fields.js';

export const acceptSchema = z.object({
  id: z.optional(id),
  lineIds: optional(listOf(id, LIMITS.requestLines)),
  quantities: optional(z.record(id, quantity)),
});

export const awardSchema = z.object({
  picks: listOf(z.extend(acceptSchema, { quoteId: id }), LIMITS.quotingSuppliers).check(
    z.minLength(1, 'Choose at least one line.'),
  ),
});

export const confirmSchema = z.object({ expectedOn: optional(day) });

export const dispatchSchema = z.object({ note: optionalText(500), contact: optionalText(200) });

export const orderListQuery = listQuery({
  q: text(100),
  side: z.enum(['buyer', 'supplier']),
  status: z.enum(ORDER_STATUSES),
  vesselId: id,
  rfqId: id,
});
