import { findRfq, rfqSide } from '#features/rfqs/policy.js';
import { Quote } from '#models/quotes.js';
import { findRow } from '#platform/database/plainRows.js';
import { slicePage } from '#platform/http/paging.js';
import { COMPARED_PARTS, compareQuotes } from './compare/compareQuotes.js';
import { presentWeighed } from './compare/presenter.js';
import { findQuoteLines } from './lines.js';
import { findQuote } from './policy.js';
import { presentQuoteLine, presentQuoteSummary } from './presenter.js';

export const findLatestQuote = (rfqId, supplierCompanyId) =>
  findRow(Quote, { where: { rfqId, supplierCompanyId, isLatest: true } });

export const presentWithLines = async (quote, rfq, side) => ({
  ...presentQuoteSummary(quote, rfq, side),
  lines: (await findQuoteLines(quote.id)).map((line) => presentQuoteLine(line, quote.currency)),
});

export async function readQuote(actor, id) {
  const quote = await findQuote(actor, id);
  return presentWithLines(quote, quote.rfq, rfqSide(actor, quote.rfq));
}

export async function listQuotes(actor, rfqId, page) {
  const rfq = await findRfq(actor, rfqId, { include: COMPARED_PARTS });
  if (rfqSide(actor, rfq) !== 'buyer') {
    const own = await findLatestQuote(rfqId, actor.companyId);
    return slicePage(page, own ? [await presentWithLines(own, rfq, 'supplier')] : []);
  }
  const { weighed, verdict } = await compareQuotes(rfq);
  const list = slicePage(page, weighed);
  return { ...list, items: await presentWeighed(list.items, rfq), ...verdict };
}
