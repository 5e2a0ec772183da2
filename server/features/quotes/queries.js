import { findRfq, rfqSide } from '#features/rfqs/policy.js';
import { Quote } from '#models/quotes.js';
import { slicePage } from '#platform/http/paging.js';
import { compareQuotes } from './compare/compareQuotes.js';
import { findQuoteLines } from './lines.js';
import { findQuote } from './policy.js';
import { presentQuoteLine, presentQuoteSummary } from './presenter.js';

export const findLatestQuote = (rfqId, supplierCompanyId) =>
  Quote.findOne({ where: { rfqId, supplierCompanyId, isLatest: true } });

export async function readQuote(actor, id) {
  const quote = await findQuote(actor, id);
  const { rfq, currency } = quote;
  return {
    ...presentQuoteSummary(quote, rfq, rfqSide(actor, rfq)),
    lines: (await findQuoteLines(id)).map((line) => presentQuoteLine(line, currency)),
  };
}

export async function listQuotes(actor, rfqId, page) {
  const rfq = await findRfq(actor, rfqId, { include: ['buyer', 'portCall'] });
  if (rfqSide(actor, rfq) === 'buyer') return compareQuotes(rfq, page);
  const own = await findLatestQuote(rfqId, actor.companyId);
  return slicePage(page, own ? [await readQuote(actor, own.id)] : []);
}
