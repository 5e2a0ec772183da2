import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { searchBaskets } from '#domain/baskets.js';
import { todayIn } from '#domain/days.js';
import { formatMoney } from '#domain/money.js';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { party } from '#features/accounts/presenter.js';
import { findLinesWithOrders } from '#features/rfqs/lines.js';
import { Quote } from '#models/quotes.js';
import { inSlices } from '#platform/inSlices.js';
import { findSuppliersCharging } from '../chargesOwed.js';
import { findQuoteLines } from '../lines.js';
import { weighQuote } from './weighQuote.js';

/** The `include` of a request that is to be compared. */
export const COMPARED_PARTS = ['buyer', 'vessel', 'portCall'];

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

/** Weighs each supplier's latest quote, best first, and finds the baskets. Others are answered between its steps. */
export async function compareQuotes(rfq) {
  const { currency } = rfq.buyer;
  const quotes = await Quote.findAll({
    where: { rfqId: rfq.id, isLatest: true },
    include: party('supplier'),
    order: ['arrival'],
  });
  const requestedLines = await findLinesWithOrders(rfq.id);
  const openLines = ACTIVE_RFQ_STATUSES.includes(rfq.status) ? requestedLines.filter(({ ordered }) => !ordered) : [];
  // Once nothing is left to buy, the quotes are shown whole, as the record of the decision.
  const isDecided = openLines.length === 0;
  const context = {
    rfq,
    requestedLines,
    comparedLines: isDecided ? requestedLines : openLines,
    today: todayIn(rfq.timeZone ?? rfq.buyer.timeZone),
    suppliersCharging: isDecided ? new Set() : await findSuppliersCharging(rfq.id),
  };

  const weighed = [];
  for (const quote of quotes) {
    weighed.push(weighQuote(quote, await findQuoteLines(quote.id), context));
    await yieldToEventLoop();
  }

  return {
    requestedLines,
    weighed: weighed.toSorted(bestFirst),
    verdict: {
      currency,
      linesCompared: context.comparedLines.length,
      bestSingle: await findBestBasket(weighed, openLines, currency, 1),
      bestBasket: await findBestBasket(weighed, openLines, currency),
    },
  };
}
