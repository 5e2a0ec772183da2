import * as z from 'zod/mini';
import { describeCurrencyDecimals, isCurrencyCode } from '../currencies.js';
import { LIMITS } from '../limits.js';
import { parseMoney } from '../money.js';
import { INBOX_SCOPES, INBOX_STATES } from '../quotes.js';
import {
  currency,
  day,
  id,
  listOf,
  listQuery,
  moneyOrZero,
  optional,
  optionalText,
  percent,
  quantity,
  text,
  tidied,
  unitPrice,
  wholeNumber,
} from './fields.js';

export const MAX_CHARGES = 20;
export const MAX_LEAD_DAYS = 999;
export const QUOTE_LINE_TEXT_LENGTHS = { substitute: 300, note: 500 };

const line = tidied(
  // What was typed before a line was marked "not available" no longer counts.
  (value) => (value?.available === false ? { ...value, unitPrice: null, qty: null, substitute: null } : value),
  z
    .object({
      rfqLineId: id,
      available: z._default(z.boolean(), true),
      unitPrice: optional(unitPrice),
      qty: optional(quantity),
      // What is offered instead. A plain `true` leaves that to the note.
      substitute: z.optional(
        tidied(
          (value) => (typeof value === 'boolean' ? (value && 'Substitute') || null : value),
          optionalText(QUOTE_LINE_TEXT_LENGTHS.substitute),
        ),
      ),
      note: optionalText(QUOTE_LINE_TEXT_LENGTHS.note),
    })
    .check(
      z.refine((offered) => !offered.available || Boolean(offered.unitPrice), {
        path: ['unitPrice'],
        error: 'Give a price, or mark the line as not available.',
      }),
    ),
);

const charge = z.object({ label: text(100), amount: moneyOrZero });

function checkChargeDecimals({ value: quote, issues }) {
  if (!isCurrencyCode(quote.currency)) return;
  quote.charges.forEach(({ amount }, index) => {
    if (parseMoney(amount, quote.currency) !== null) return;
    const message = describeCurrencyDecimals(quote.currency);
    issues.push({ code: 'custom', path: ['charges', index, 'amount'], message, input: amount });
  });
}

export const quoteSchema = z
  .object({
    id: z.optional(id),
    currency,
    validUntil: day,
    leadDays: wholeNumber(0, MAX_LEAD_DAYS),
    deliveryTerms: optionalText(200),
    note: optionalText(2000),
    taxPercent: optional(percent),
    charges: z._default(
      tidied((value) => value ?? [], listOf(charge, MAX_CHARGES)),
      [],
    ),
    lines: listOf(line, LIMITS.requestLines).check(
      z.refine((lines) => lines.some(({ available }) => available), 'Price at least one line.'),
    ),
  })
  .check(z.check(checkChargeDecimals));

/** What the editor takes for a line, from which it works out the net price. */
export const typedPriceSchema = z.object({
  price: optional(unitPrice),
  packSize: optional(quantity),
  discount: optional(percent.check(z.refine((value) => Number(value) !== 100, 'This must be below 100.'))),
  qty: optional(quantity),
});

export const inboxQuery = listQuery({ q: text(100), scope: z.enum(INBOX_SCOPES), state: z.enum(INBOX_STATES) });

export const currencyQuery = z.object({ currency: optional(currency) });
