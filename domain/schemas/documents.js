import * as z from 'zod/mini';
import { DOCUMENT_KINDS } from '../documents.js';
import { id, optional } from './fields.js';

export const documentSchema = z.object({ id: z.optional(id), kind: optional(z.enum(DOCUMENT_KINDS)) });
