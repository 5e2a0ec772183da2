import { sum } from '#domain/decimal.js';
import { convertMoney } from '#domain/money.js';
import { arrivesLate, coversLine, quoteStanding, totalsOf } from '#domain/quotes.js';
import { rateFor } from '#domain/rates.js';

/**
 * A quote in the buyer's terms: how many of `comparedLines` it covers, what they cost in the buyer's currency, and
 * what keeps it out of a basket.
 */
export function weighQuote(quote, offeredLines, { rfq, requestedLines, comparedLines, today, suppliersCharging }) {
  const rate = rateFor(rfq.buyer, quote.currency);
  const conversion = { from: quote.currency, to: rfq.buyer.currency, rate, taxPercent: quote.taxPercent };
  const convert = (amount) => (rate === null || amount === null ? null : convertMoney(amount, conversion));

  const lines = offeredLines.map((offered, position) => ({
    offered,
    covers: coversLine(offered, requestedLines[position].qty),
    cost: convert(offered.amount),
  }));
  const compared = comparedLines.map(({ position }) => lines[position]);
  const chargesOrdered = suppliersCharging.has(quote.supplierCompanyId);
  const charges = convert(chargesOrdered ? 0n : totalsOf(quote, []).chargesTotal);
  const { expired, withdrawn } = quoteStanding(quote, rfq.timeZone);
  const late = arrivesLate(quote.leadDays, { today, requiredBy: rfq.requiredBy, etd: rfq.portCall?.etd });
  const reasons = { withdrawn, expired, no_rate: rate === null, late };

  return {
    quote,
    rate,
    lines,
    charges,
    chargesOrdered,
    cost: rate === null ? null : charges + sum(compared.map(({ cost }) => cost ?? 0n)),
    linesPriced: compared.filter(({ offered }) => offered.available).length,
    linesCovered: compared.filter(({ covers }) => covers).length,
    leftOut: Object.keys(reasons).filter((reason) => reasons[reason]),
  };
}
