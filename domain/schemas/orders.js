import * as z from 'zod/mini';
import { LIMITS } from '../limits.js';
import { ORDER_STATUS_GROUPS, ORDER_STATUSES } from '../orders.js';
import { day, id, listOf, listQuery, optional, optionalText, quantity, recordOf, text } from './fields.js';

export const acceptSchema = z.object({
  id: z.optional(id),
  lineIds: optional(listOf(id, LIMITS.requestLines)),
  quantities: optional(recordOf(id, quantity, LIMITS.requestLines)),
});

export const awardSchema = z.object({
  picks: listOf(z.extend(acceptSchema, { quoteId: id }), LIMITS.quotingSuppliers).check(
    z.minLength(1, 'Choose at least one line.'),
  ),
});

export const confirmSchema = z.object({ expectedOn: optional(day) });

export const rescheduleSchema = z.object({ expectedOn: day, reason: optionalText(500) });

export const dispatchSchema = z.object({ note: optionalText(500), contact: optionalText(200) });

export const tieToCallSchema = z.object({ portCallId: id });

export const closeShortSchema = z.object({ reason: optionalText(500) });

export const tradeSide = z.enum(['buyer', 'supplier']);

export const orderFiltersQuery = z.object({ side: optional(tradeSide) });

export const orderListQuery = listQuery({
  q: text(100),
  side: tradeSide,
  status: z.enum([...ORDER_STATUSES, ...Object.keys(ORDER_STATUS_GROUPS)]),
  atRisk: z.stringbool(),
  port: text(80),
  portCallId: id,
  vesselId: id,
  rfqId: id,
});
