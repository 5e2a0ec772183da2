import * as z from 'zod/mini';
import { groupThousands } from '../decimal.js';
import { normaliseItemCode } from '../itemCodes.js';
import { LIMITS } from '../limits.js';
import { RFQ_STATUSES } from '../rfqs.js';
import { normaliseUnit } from '../units.js';
import { day, id, listOf, listQuery, optional, optionalText, quantity, text, wholeNumber } from './fields.js';
import { port } from './portField.js';

const version = z.optional(wholeNumber(0, 1_000_000_000));

const line = z
  .object({
    id: z.optional(id),
    itemCode: optional(text(20).check(z.overwrite((typed) => normaliseItemCode(typed) ?? typed))),
    description: optionalText(1000),
    qty: optional(quantity),
    unit: optional(text(40).check(z.overwrite(normaliseUnit))),
    remark: optionalText(1000),
  })
  .check(
    z.refine(({ itemCode, description }) => Boolean(itemCode || description), {
      path: ['description'],
      error: 'Give a code or a description.',
    }),
  );

/** Everything may be left out, because a draft may be incomplete. */
export const rfqChangesSchema = z.object({
  version,
  vesselId: optional(id),
  portCallId: optional(id),
  port: optional(port),
  requiredBy: optional(day),
  quoteBy: optional(day),
  title: optionalText(120),
  buyerReference: optionalText(60),
  invitedSupplierIds: z.optional(listOf(id, 200)),
  lines: z.optional(
    listOf(line, LIMITS.requestLines, `A request has at most ${groupThousands(LIMITS.requestLines)} lines.`),
  ),
});

export const rfqSchema = z.extend(rfqChangesSchema, { id: z.optional(id) });

export const sendRfqSchema = z.object({ version });

export const endRfqSchema = z.object({ reason: optionalText(500) });

export const rfqListQuery = listQuery({ q: text(100), status: z.enum(RFQ_STATUSES), vesselId: id });
