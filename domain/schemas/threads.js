import * as z from 'zod/mini';
import { id, optionalText, text, wholeNumber } from './fields.js';

/** Short enough to fit a socket frame in any script. */
export const LONGEST_MESSAGE = 4000;

/** The body may be left out beside a file. */
export const messageSchema = z.object({ id: z.optional(id), body: optionalText(LONGEST_MESSAGE) });

export const messageFrameSchema = z.object({ id: z.optional(id), threadId: id, body: text(LONGEST_MESSAGE) });

export const readMarkSchema = z.object({ position: z.optional(wholeNumber(0, 1_000_000_000)) });
