import * as z from 'zod/mini';
import { jsonText, optional, recordOf, wholeNumber } from './fields.js';

/** What a user may choose instead of the spreadsheet reader. `headerRow: 0` says that the table has no header. */
export const tableChoiceSchema = z.object({
  sheet: optional(z.string().check(z.maxLength(100))),
  headerRow: optional(wholeNumber(0, 1_048_576)),
  columns: optional(jsonText(recordOf(z.string(), z.nullable(wholeNumber(0, 255)), 256))),
  decimalMark: optional(z.enum(['.', ','])),
});
