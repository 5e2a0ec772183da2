import * as z from 'zod/mini';
import { id, optionalText } from './fields.js';

export const invoiceSchema = z.object({ id: z.optional(id), deliveryNoteId: id, supplierReference: optionalText(60) });
