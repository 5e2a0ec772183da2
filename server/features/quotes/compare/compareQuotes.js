import { setImmediate as letOthersRun } from 'node:timers/promises';
import { searchBaskets } from '#domain/baskets.js';
import { todayIn } from '#domain/days.js';
import { formatMoney, formatRate } from '#domain/money.js';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { party, presentParty } from '#features/accounts/presenter.js';
import { findLinesWithOrders } from '#features/rfqs/lines.js';
import { Quote } from '#models/quotes.js';
import { slicePage } from '#platform/http/paging.js';
import { inSlices } from '#platform/inSlices.js';
import { findSuppliersCharging } from '../chargesOwed.js';
import { findQuoteLines } from '../lines.js';
import { presentQuoteLine, presentQuoteSummary } from '../presenter.js';
import { weighQuote } from './weighQuote.js';

// Coverage comes before cost, so that a quote never looks cheapest for what it leaves out.
const bestFirst = (a, b) =>
  Math.sign(a.leftOut.length) - Math.sign(b.leftOut.length) ||
  (a.cost === null) - (b.cost === null) ||
  b.linesCovered - a.linesCovered ||
  Number((a.cost ?? 0n) - (b.cost ?? 0n));

async function findBestBasket(weighed, openLines, currency, maxSuppliers) {
  const offers = weighed
    .filter(({ leftOut }) => leftOut.length === 0)
    .map(({ quote, lines, charges }) => ({
      quoteId: quote.id,
      charges,
      amounts: openLines.map(({ position }) => (lines[position].covers ? lines[position].cost : null)),
    }));
  const basket = await inSlices(searchBaskets(offers, maxSuppliers));
  return (
    basket && {
      payable: formatMoney(basket.payable, currency),
      linesCovered: basket.linesCovered,
      picks: basket.picks.map(({ offer, lines }) => ({
        quoteId: offer.quoteId,
        lineIds: lines.map((line) => openLines[line].id),
      })),
    }
  );
}

function* presentWeighed(weighed, rfq) {
  const inBuyerCurrency = (amount) => (amount === null ? null : formatMoney(amount, rfq.buyer.currency));
  const items = [];
  for (const { quote, rate, lines, charges, cost, linesCovered, leftOut } of weighed) {
    const { currency } = quote;
    yield items.push({
      ...presentQuoteSummary(quote, rfq, 'buyer'),
      supplier: presentParty(quote.supplier),
      linesCovered,
      leftOut,
      rate: rate && formatRate(rate),
      buyerCharges: inBuyerCurrency(charges),
      buyerPayable: inBuyerCurrency(cost),
      lines: lines.map((line) =>
        Object.assign(presentQuoteLine(line.offered, currency), {
          covers: line.covers,
          buyerAmount: inBuyerCurrency(line.cost),
        }),
      ),
    });
  }
  return items;
}

/** The buyer's view of each supplier's latest quote, with the baskets. `rfq` needs its `buyer` and `portCall`. */
export async function compareQuotes(rfq, page) {
  const { currency } = rfq.buyer;
  const quotes = await Quote.findAll({
    where: { rfqId: rfq.id, isLatest: true },
    include: party('supplier'),
    order: ['arrival'],
  });
  const context = {
    rfq,
    requestedLines: await findLinesWithOrders(rfq.id),
    today: todayIn(rfq.timeZone ?? rfq.buyer.timeZone),
    suppliersCharging: await findSuppliersCharging(rfq.id),
  };

  const weighed = [];
  for (const quote of quotes) {
    weighed.push(weighQuote(quote, await findQuoteLines(quote.id), context));
    await letOthersRun();
  }

  const openLines = ACTIVE_RFQ_STATUSES.includes(rfq.status)
    ? context.requestedLines.filter(({ ordered }) => !ordered)
    : [];
  const list = slicePage(page, weighed.toSorted(bestFirst));
  return {
    ...list,
    items: await inSlices(presentWeighed(list.items, rfq)),
    currency,
    bestSingle: await findBestBasket(weighed, openLines, currency, 1),
    bestBasket: await findBestBasket(weighed, openLines, currency),
  };
}
