import * as z from 'zod/mini';
import { id, optionalText, wholeNumber } from './fields.js';

export const reviewSchema = z.object({ id: z.optional(id), stars: wholeNumber(1, 5), text: optionalText(2000) });
