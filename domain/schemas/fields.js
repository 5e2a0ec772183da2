// The kinds of field from which every form and route is put together. What a schema gives is again a valid wire
// value, so the app can send it and the server can parse it a second time.
import * as z from 'zod/mini';
import { isCurrencyCode } from '../currencies.js';
import { isDay, isLocalTime } from '../days.js';
import { formatDecimal, groupThousands, parseDecimal, powerOfTen } from '../decimal.js';
import { LIMITS } from '../limits.js';
import { DECIMALS } from '../money.js';
import { REQUIRED } from './messages.js';

// Neither database can store a NUL or half of a surrogate pair.
const UNSTORABLE = /\0|[\uD800-\uDFFF]/u;
const isBlank = (value) => typeof value === 'string' && value.trim() === '';

/** Runs `tidy` on the input before `schema` checks it. */
export const tidied = (tidy, schema) => z.pipe(z.transform(tidy), schema);

/** May be left out, or emptied with null or a blank, which both give null. */
export const optional = (schema) => z.optional(tidied((value) => (isBlank(value) ? null : value), z.nullable(schema)));

function fromJson(value) {
  try {
    return typeof value === 'string' ? JSON.parse(value) : value;
  } catch {
    return value;
  }
}

/** Also as JSON text, since beside a file every field travels as text. */
export const jsonText = (schema) => tidied(fromJson, schema);

export const text = (maxLength) =>
  z.string().check(
    z.trim(),
    z.minLength(1, REQUIRED),
    z.maxLength(maxLength),
    z.refine((value) => !UNSTORABLE.test(value), 'This holds a character that cannot be stored.'),
  );

export const optionalText = (maxLength) => optional(text(maxLength));

export const id = z.guid().check(z.toLowerCase());

// `z.meta` tells the OpenAPI document what a refinement cannot.
export const day = z
  .string()
  .check(z.minLength(1, REQUIRED), z.refine(isDay, 'Give a day such as 2027-03-10.'), z.meta({ format: 'date' }));

export const localTime = z
  .string()
  .check(
    z.minLength(1, REQUIRED),
    z.refine(isLocalTime, 'Give a day and time such as 2027-03-10T06:00.'),
    z.meta({ description: 'Local time at the port, with no time zone.', examples: ['2027-03-10T06:00'] }),
  );

export const currency = z
  .string()
  .check(
    z.trim(),
    z.toUpperCase(),
    z.refine(isCurrencyCode, 'Choose a currency.'),
    z.meta({ description: 'ISO 4217 code.', examples: ['USD'] }),
  );

/** Also as digits in a string, which is how a form and a query string hold it. */
export const wholeNumber = (min, max) =>
  tidied(
    (value) => (typeof value === 'string' && /^\s*-?\d+(\.\d+)?\s*$/.test(value) ? Number(value) : value),
    z.int().check(z.gte(min), z.lte(max)),
  );

function decimalProblem(value, { decimals, below, zero }) {
  if (isBlank(value)) return REQUIRED;
  if (/^\s*-/.test(value)) return 'This cannot be negative.';
  const tooLarge = `This must be below ${groupThousands(below)}.`;
  const scaled = parseDecimal(value, decimals);
  if (scaled === null) {
    if (typeof value === 'string' && parseDecimal(value, 30) === null) return 'Give a number such as 12.5.';
    return Number(value) >= below ? tooLarge : `Use at most ${decimals} decimals.`;
  }
  if (scaled === 0n && !zero) return 'This must be more than 0.';
  return scaled >= BigInt(below) * powerOfTen(decimals) ? tooLarge : null;
}

/** An exact number, from a decimal string or a JSON number. Gives a decimal string. */
export const decimal = (bounds) =>
  z.union([z.string(), z.number()]).check(
    z.check((context) => {
      const message = decimalProblem(context.value, bounds);
      if (message) context.issues.push({ code: 'custom', message, input: context.value });
      else context.value = formatDecimal(parseDecimal(context.value, bounds.decimals), bounds.decimals);
    }),
    z.meta({
      description: `${bounds.zero ? 'From' : 'Above'} 0 and below ${groupThousands(bounds.below)}, with at most ${bounds.decimals} decimals.`,
      examples: ['2.5'],
    }),
  );

export const quantity = decimal({ decimals: DECIMALS.quantity, below: LIMITS.quantityBelow });
export const quantityOrZero = decimal({ decimals: DECIMALS.quantity, below: LIMITS.quantityBelow, zero: true });
export const unitPrice = decimal({ decimals: DECIMALS.unitPrice, below: LIMITS.unitPriceBelow });
export const exchangeRate = decimal({ decimals: DECIMALS.rate, below: LIMITS.rateBelow });
export const percent = decimal({ decimals: DECIMALS.percent, below: 1000, zero: true }).check(
  z.refine((value) => Number(value) <= 100, 'This must be at most 100.'),
);

/** The schema that knows the currency checks its decimals: `parseMoney` gives null for too many. */
export const money = decimal({ decimals: DECIMALS.anyCurrency, below: LIMITS.payableBelow });
export const moneyOrZero = decimal({ decimals: DECIMALS.anyCurrency, below: LIMITS.payableBelow, zero: true });

/** The length is checked first, so that a list far over its limit is refused without reading each entry. */
export const listOf = (entry, maxLength, message) =>
  z.pipe(
    z.transform((value, context) => {
      if (Array.isArray(value) && value.length > maxLength) {
        context.issues.push({ code: 'too_big', origin: 'array', maximum: maxLength, input: value, message });
      }
      return value;
    }),
    z.array(entry).check(z.maxLength(maxLength)),
  );

/** A record whose size is checked before its entries, as `listOf` does for a list. */
export const recordOf = (key, value, maxSize) =>
  z.pipe(
    z.transform((input, context) => {
      if (input && typeof input === 'object' && Object.keys(input).length > maxSize) {
        context.issues.push({ code: 'too_big', origin: 'array', maximum: maxSize, input });
      }
      return input;
    }),
    z.record(key, value).check(z.meta({ maxProperties: maxSize })),
  );

export const reasonSchema = z.object({ reason: text(500) });

/** The query string of a list: its page and the list's own filters, each of which may be left out. */
export const listQuery = (filters = {}) =>
  z.object({
    page: z._default(wholeNumber(1, 1_000_000), 1),
    pageSize: z._default(wholeNumber(1, LIMITS.pageSize), 20),
    ...Object.fromEntries(Object.entries(filters).map(([name, schema]) => [name, optional(schema)])),
  });
