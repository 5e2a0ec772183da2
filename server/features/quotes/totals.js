import { groupThousands } from '#domain/decimal.js';
import { LIMITS } from '#domain/limits.js';
import { formatMoney, formatPercent, isWithinPayableLimit } from '#domain/money.js';
import { totalsOf } from '#domain/quotes.js';
import { invalidField } from '#platform/errors.js';

/** The `total` and `payable` to store for a quote, an order or an invoice with these lines. */
export function storedTotals(terms, lines) {
  const { total, payable } = totalsOf(
    terms,
    lines.map(({ amount }) => amount ?? 0n),
  );
  if (!isWithinPayableLimit(payable, terms.currency)) {
    throw invalidField('lines', `The amount payable must be below ${groupThousands(LIMITS.payableBelow)}.`);
  }
  return { total, payable };
}

/** The foot of a stored quote, order or invoice. */
export function presentTotals(document) {
  const { currency, charges, taxPercent } = document;
  const { total, chargesTotal, tax, payable } = totalsOf(document, [document.total]);
  return {
    currency,
    total: formatMoney(total, currency),
    charges,
    chargesTotal: formatMoney(chargesTotal, currency),
    taxPercent: taxPercent === null ? null : formatPercent(taxPercent),
    tax: formatMoney(tax, currency),
    payable: formatMoney(payable, currency),
  };
}
