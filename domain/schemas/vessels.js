import * as z from 'zod/mini';
import { countOf } from '../countOf.js';
import { isValidImo, normaliseImo } from '../imo.js';
import { LIMITS } from '../limits.js';
import { HAND_SET_STATUSES, VESSEL_STATUSES, VESSEL_TYPES } from '../vessels.js';
import { country } from './countryField.js';
import { id, listOf, listQuery, text, wholeNumber } from './fields.js';

const imo = z.union([z.string(), z.number()]).check(
  z.overwrite(normaliseImo),
  z.refine((digits) => /^\d{7}$/.test(digits), 'An IMO number has 7 digits.'),
  z.refine(isValidImo, 'This is not a valid IMO number: its check digit does not match.'),
);

const particulars = z.object({
  name: text(100),
  imo,
  type: z.enum(VESSEL_TYPES),
  flag: country,
  dwt: wholeNumber(1, 999_999),
  status: z.optional(z.enum(HAND_SET_STATUSES, 'Choose active or idle. Only a fixture makes a vessel chartered.')),
});

export const vesselSchema = z.extend(particulars, { id: z.optional(id) });

export const vesselBatchSchema = z.object({
  vessels: listOf(
    vesselSchema,
    LIMITS.spreadsheetRows,
    `Add at most ${countOf(LIMITS.spreadsheetRows, 'vessel')} at once.`,
  ).check(z.minLength(1, 'Give at least one vessel.')),
});

export const vesselChangesSchema = z.partial(particulars);

export const vesselListQuery = listQuery({ q: text(100), status: z.enum(VESSEL_STATUSES) });
