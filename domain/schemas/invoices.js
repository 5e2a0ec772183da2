import * as z from 'zod/mini';
import { INVOICE_STATES } from '../invoices.js';
import { day, id, listQuery, money, optional, optionalText, text } from './fields.js';
import { tradeSide } from './orders.js';

export const invoiceSchema = z.object({
  id: z.optional(id),
  deliveryNoteId: id,
  supplierReference: optionalText(60),
  dueOn: optional(day),
});

export const paymentSentSchema = z.object({ sentOn: optional(day), paymentReference: optionalText(100) });

export const creditNoteSchema = z.object({ id: z.optional(id), amount: money, reason: text(500) });

export const invoiceListQuery = listQuery({
  q: text(100),
  side: tradeSide,
  state: z.enum(INVOICE_STATES),
  from: day,
  to: day,
});

export const invoiceExportQuery = z.omit(invoiceListQuery, { page: true, pageSize: true });
