import { formatMoney, formatRate } from '#domain/money.js';
import { presentParty } from '#features/accounts/presenter.js';
import { inSlices } from '#platform/inSlices.js';
import { presentQuoteLine, presentQuoteSummary } from '../presenter.js';

function* presentEach(weighed, rfq, shapeLine) {
  const { currency, rates } = rfq.buyer;
  const inBuyerCurrency = (amount) => (amount === null ? null : formatMoney(amount, currency));
  const items = [];
  for (const { quote, rate, lines, charges, chargesOrdered, cost, linesPriced, linesCovered, leftOut } of weighed) {
    yield items.push({
      ...presentQuoteSummary(quote, rfq, 'buyer'),
      supplier: presentParty(quote.supplier),
      linesPriced,
      linesCovered,
      leftOut,
      rate: rate && formatRate(rate),
      rateSetOn: rates[quote.currency]?.setOn ?? null,
      chargesOrdered,
      buyerCharges: inBuyerCurrency(charges),
      buyerPayable: inBuyerCurrency(cost),
      lines: lines.map((line) =>
        shapeLine(
          Object.assign(presentQuoteLine(line.offered, quote.currency), {
            covers: line.covers,
            buyerAmount: inBuyerCurrency(line.cost),
          }),
        ),
      ),
    });
  }
  return items;
}

export const presentWeighed = (weighed, rfq, shapeLine = (line) => line) =>
  inSlices(presentEach(weighed, rfq, shapeLine));

/** A line without its id and empty fields, since up to 60,000 of them cross a ship's link. */
export const asTableCell = ({ unitPrice, qty, buyerAmount, substitute, note }) => ({
  unitPrice: unitPrice ?? undefined,
  qty: qty ?? undefined,
  buyerAmount: buyerAmount ?? undefined,
  substitute: substitute ?? undefined,
  note: note ?? undefined,
});
