import * as z from 'zod/mini';
import { CHARTER_REQUEST_STATUSES, FIXTURE_STATUSES, RATE_BASES } from '../charter.js';
import { VESSEL_TYPES } from '../vessels.js';
import { currency, day, id, listQuery, optional, optionalText, text, unitPrice, wholeNumber } from './fields.js';

const tonnes = wholeNumber(1, 999_999);
const port = text(80);

export const charterRequestSchema = z
  .object({
    id: z.optional(id),
    cargo: text(300),
    loadPort: port,
    dischargePort: port,
    laycanFrom: day,
    laycanTo: day,
    minDwt: wholeNumber(0, 999_999),
    maxDwt: tonnes,
    vesselType: optional(z.enum(VESSEL_TYPES)),
    cargoTonnes: optional(tonnes),
    durationDays: optional(wholeNumber(1, 3650)),
    note: optionalText(2000),
  })
  .check(
    z.refine(({ laycanFrom, laycanTo }) => laycanFrom <= laycanTo, {
      path: ['laycanTo'],
      error: 'The laycan cannot end before it begins.',
    }),
    z.refine(({ minDwt, maxDwt }) => minDwt <= maxDwt, {
      path: ['maxDwt'],
      error: 'This cannot be below the smallest size.',
    }),
  );

export const charterOfferSchema = z.object({
  id: z.optional(id),
  vesselId: id,
  rate: unitPrice,
  currency,
  rateBasis: z.enum(RATE_BASES),
  terms: optionalText(4000),
  validUntil: optional(day),
});

export const fixSchema = z.object({ offerId: id });

export const charterInvitationSchema = z.object({ listingId: id });

const position = z.object({ openPort: port, openDate: day, note: optionalText(500) });

export const listingSchema = z.extend(position, { id: z.optional(id), vesselId: id });

export const listingChangesSchema = z.partial(position);

const marketFilters = {
  type: z.enum(VESSEL_TYPES),
  minDwt: wholeNumber(0, 999_999),
  maxDwt: tonnes,
  port,
  from: day,
  to: day,
};

export const marketQuery = listQuery(marketFilters);
export const listingListQuery = listQuery({ ...marketFilters, ownerId: id });

export const charterRequestListQuery = listQuery({ status: z.enum(CHARTER_REQUEST_STATUSES) });

export const fixtureListQuery = listQuery({ status: z.enum(FIXTURE_STATUSES) });
