import { sum } from '#domain/decimal.js';
import { convertMoney } from '#domain/money.js';
import { arrivesLate, coversLine, quoteStanding, totalsOf } from '#domain/quotes.js';
import { rateFor } from '#domain/rates.js';

/** A quote in the buyer's terms: what it covers, what it costs in their currency, and what keeps it out of a basket. */
export function weighQuote(quote, offeredLines, { rfq, requestedLines, today, suppliersCharging }) {
  const rate = rateFor(rfq.buyer, quote.currency);
  const conversion = { from: quote.currency, to: rfq.buyer.currency, rate, taxPercent: quote.taxPercent };
  const convert = (amount) => (rate === null || amount === null ? null : convertMoney(amount, conversion));

  const lines = offeredLines.map((offered, position) => ({
    offered,
    covers: coversLine(offered, requestedLines[position].qty),
    cost: convert(offered.amount),
  }));
  const charges = convert(suppliersCharging.has(quote.supplierCompanyId) ? 0n : totalsOf(quote, []).chargesTotal);
  const { expired, withdrawn } = quoteStanding(quote, rfq.timeZone);
  const late = arrivesLate(quote.leadDays, { today, requiredBy: rfq.requiredBy, etd: rfq.portCall?.etd });

  return {
    quote,
    rate,
    lines,
    charges,
    cost: rate === null ? null : charges + sum(lines.map(({ cost }) => cost ?? 0n)),
    linesCovered: lines.filter(({ covers }) => covers).length,
    leftOut: [withdrawn && 'withdrawn', expired && 'expired', rate === null && 'no_rate', late && 'late'].filter(
      Boolean,
    ),
  };
}
