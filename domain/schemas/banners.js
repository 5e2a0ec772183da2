import * as z from 'zod/mini';
import { BANNER_TARGET_TYPES, BANNER_VIEWS_FOR_STAFF, bannerDays, MAX_HEADLINE_LENGTH } from '../banners.js';
import { LIMITS } from '../limits.js';
import { day, id, listQuery, optional, text, wholeNumber } from './fields.js';

const CATEGORY = /^\d\d$/;

const aboutTheDays = (error) => ({ path: ['endDate'], error });

/** `target` is a port, or the two digits of a catalogue section. */
export const bannerSchema = z
  .object({
    id: z.optional(id),
    headline: text(MAX_HEADLINE_LENGTH).check(z.overwrite((headline) => headline.replace(/\s+/g, ' '))),
    targetType: z.enum(BANNER_TARGET_TYPES),
    target: text(80),
    startDate: day,
    endDate: day,
  })
  .check(
    z.refine(({ targetType, target }) => targetType !== 'category' || CATEGORY.test(target), {
      path: ['target'],
      error: 'Choose a category.',
    }),
    z.refine((dates) => bannerDays(dates) >= 1, aboutTheDays('A banner cannot end before it begins.')),
    z.refine(
      (dates) => bannerDays(dates) <= LIMITS.bannerDays,
      aboutTheDays(`A banner runs for at most ${LIMITS.bannerDays} days.`),
    ),
  );

/** Paying and approving are for the banner as it was seen, and are refused if it has changed since. */
export const seenVersionSchema = z.object({ version: wholeNumber(0, 1_000_000_000) });

export const showingQuery = z.object({ category: optional(z.string().check(z.regex(CATEGORY, 'Give two digits.'))) });

export const staffBannersQuery = listQuery({ view: z.enum(BANNER_VIEWS_FOR_STAFF) });
