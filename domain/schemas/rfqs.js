import * as z from 'zod/mini';
import { groupThousands } from '../decimal.js';
import { LIMITS } from '../limits.js';
import { RFQ_STATUSES } from '../rfqs.js';
import { day, id, listOf, listQuery, optional, optionalText, text, wholeNumber } from './fields.js';
import { port } from './portField.js';
import { RFQ_TEXT_LENGTHS, rfqLineSchema } from './rfqLine.js';

const version = z.optional(wholeNumber(0, 1_000_000_000));

const supplierIds = listOf(id, 200);

/** Everything may be left out, because a draft may be incomplete. */
export const rfqChangesSchema = z.object({
  version,
  vesselId: optional(id),
  portCallId: optional(id),
  port: optional(port),
  requiredBy: optional(day),
  quoteBy: optional(day),
  title: optionalText(RFQ_TEXT_LENGTHS.title),
  buyerReference: optionalText(RFQ_TEXT_LENGTHS.buyerReference),
  invitedSupplierIds: z.optional(supplierIds),
  lines: z.optional(
    listOf(rfqLineSchema, LIMITS.requestLines, `A request has at most ${groupThousands(LIMITS.requestLines)} lines.`),
  ),
});

export const rfqSchema = z.extend(rfqChangesSchema, { id: z.optional(id) });

export const sendRfqSchema = z.object({ version });

export const inviteSuppliersSchema = z.object({ supplierIds });

export const endRfqSchema = z.object({ reason: optionalText(500) });

export const rfqListQuery = listQuery({ q: text(100), status: z.enum(RFQ_STATUSES), vesselId: id });

export const supplierListQuery = listQuery({ q: text(100), port });

export const rfqThreadQuery = z.object({ supplierId: optional(id) });
