import * as z from 'zod/mini';
import { optional, tidied, wholeNumber } from './fields.js';

// Beside a file, every field travels as text.
function fromJson(value) {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

/** What a user may choose instead of the spreadsheet reader. `headerRow: 0` says that the table has no header. */
export const tableChoiceSchema = z.object({
  sheet: optional(z.string().check(z.maxLength(100))),
  headerRow: optional(wholeNumber(0, 1_048_576)),
  columns: optional(tidied(fromJson, z.record(z.string(), z.nullable(wholeNumber(0, 255))))),
  decimalMark: optional(z.enum(['.', ','])),
});
