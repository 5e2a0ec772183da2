import { countOf } from '#domain/countOf.js';
import { displayDay } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { readRoute } from './api.js';
import { formatAmount, formatLines, joinPhrases, joinSentences } from './format.js';
import { formatRequestTitle, isOpenRequest, REQUEST_SOURCE } from './requests.js';
import { describeSelection, PARTIAL_NOTE, selectRecords } from './selectRecords.js';

// A comparison weighs every line of every quote, so few are made for one answer.
const MAX_COMPARISONS = 3;
const EXCLUSION_REASONS = {
  expired: 'expired',
  withdrawn: 'withdrawn',
  no_rate: 'no exchange rate set',
  late: 'too late',
};

const QUOTED_REQUEST_SOURCE = {
  ...REQUEST_SOURCE,
  defaultStates: ['undecided', 'open', 'quoted'],
  states: {
    undecided: {
      label: 'with quotes to compare',
      includes: (request) => isOpenRequest(request) && request.quoteCount > 0,
    },
    open: REQUEST_SOURCE.states.open,
    quoted: { label: 'with quotes', includes: ({ quoteCount }) => quoteCount > 0 },
  },
};

function describeQuote(quote, { currency, linesCompared }) {
  const facts = [
    quote.buyerPayable ? formatAmount(quote.buyerPayable, currency) : formatAmount(quote.payable, quote.currency),
    quote.linesCovered < linesCompared && `${quote.linesCovered} of ${countOf(linesCompared, 'line')}`,
    `lead time ${countOf(quote.leadDays, 'day')}`,
    `valid until ${displayDay(quote.validUntil)}`,
    ...(['accepted', 'rejected'].includes(quote.status)
      ? [quote.status]
      : quote.leftOut.map((reason) => EXCLUSION_REASONS[reason])),
  ];
  return `${quote.supplier.name}: ${facts.filter(Boolean).join(', ')}`;
}

function describeComparison(comparison) {
  const { items: quotes, currency, linesCompared, bestSingle, bestBasket } = comparison;
  if (quotes.length === 0) return 'No quote has come yet.';
  const describeBasket = ({ picks, payable, linesCovered }) => {
    const names = picks.map(({ quoteId }) => quotes.find(({ id }) => id === quoteId).supplier.name);
    return joinPhrases(
      `${names.join(' and ')}, ${formatAmount(payable, currency)}`,
      linesCovered < linesCompared && `for ${linesCovered} of ${countOf(linesCompared, 'line')}`,
    );
  };
  const verdict = joinSentences(
    bestSingle &&
      `${bestSingle.linesCovered === linesCompared ? 'Cheapest complete quote' : 'Best single quote'}: ${describeBasket(bestSingle)}`,
    bestBasket?.picks.length > 1 && `Best basket: ${describeBasket(bestBasket)}`,
  );
  return (
    [verdict, `${countOf(quotes.length, 'quote')}:`].filter(Boolean).join('\n\n') +
    formatLines(
      quotes.map((quote) => describeQuote(quote, comparison)),
      5,
    )
  );
}

function describeNextExpiry(quotes) {
  const [next] = quotes
    .filter(({ status }) => status === 'sent')
    .sort((first, second) => first.validUntil.localeCompare(second.validUntil));
  return (
    next && `Of these quotes, the next to expire is from ${next.supplier.name}, after ${displayDay(next.validUntil)}`
  );
}

export const quotes = {
  description:
    'For a buyer: compares the quotes on its requests, with the cheapest, the best basket, lead times and validity.',
  filterNames: ['reference', 'vessel', 'names', 'keywords'],
  async run(actor, filters) {
    const selection = await selectRecords(actor, QUOTED_REQUEST_SOURCE, filters);
    const rows = [];
    const listedQuotes = [];
    for (const request of selection.records.slice(0, filters.pick === 'latest' ? 1 : MAX_COMPARISONS)) {
      const comparison = await readRoute(actor, '/rfqs/:id/quotes', {
        id: request.id,
        pageSize: LIMITS.quotingSuppliers,
      });
      listedQuotes.push(...comparison.items);
      rows.push({
        title: formatRequestTitle(request),
        text: describeComparison(comparison),
        link: { screen: comparison.total > 0 ? 'Compare' : 'Request', params: { id: request.id } },
      });
    }
    return {
      source: 'records',
      text: joinSentences(
        describeSelection(selection, 'request'),
        selection.count > rows.length &&
          (rows.length === 1 ? 'This is the latest' : `Here are the latest ${rows.length}`),
        filters.details && describeNextExpiry(listedQuotes),
      ),
      rows,
      note: selection.isPartial ? PARTIAL_NOTE : undefined,
      links: rows.length === 1 ? [] : [REQUEST_SOURCE.listLink],
      unmatchedWords: selection.unmatchedWords,
    };
  },
};
