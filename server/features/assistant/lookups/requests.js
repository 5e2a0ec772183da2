import { countOf } from '#domain/countOf.js';
import { displayDay, todayIn } from '#domain/days.js';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { RfqLine } from '#models/rfqs.js';
import { readRoute } from './api.js';
import { formatAmount, joinLimited, joinSentences, joinTitle } from './format.js';
import { defineListLookup } from './listLookup.js';
import { preferMatchingLines } from './selectRecords.js';

const STANDINGS = {
  invited: 'has not opened it',
  opened: 'has opened it but not quoted',
  quoted: 'has quoted',
  declined: 'has declined',
  withdrawn: 'has withdrawn its quote',
};

export const isOpenRequest = ({ status, openLineCount }) => ACTIVE_RFQ_STATUSES.includes(status) && openLineCount > 0;

export const formatRequestTitle = ({ reference, vessel, title }) =>
  joinTitle(reference ?? 'Draft', vessel?.name, title);

const describeNeed = ({ lineCount, portName, requiredBy, quoteBy }) =>
  [
    countOf(lineCount, 'line'),
    portName,
    requiredBy && `required by ${displayDay(requiredBy)}`,
    quoteBy && `quotes by ${displayDay(quoteBy)}`,
  ]
    .filter(Boolean)
    .join(', ');

async function readRequestDetails(actor, { id }, { keywords, details, reference }) {
  const { lines, suppliers = [], orders = [] } = await readRoute(actor, '/rfqs/:id', { id });
  const lineTexts = preferMatchingLines(lines, keywords).map(({ name, qty, unit }) =>
    qty ? `${name} (${qty} ${unit})` : name,
  );
  return joinSentences(
    joinLimited(suppliers.map(({ name, standing }) => `${name} ${STANDINGS[standing]}`)),
    orders.length > 0 && `Ordered as ${joinLimited(orders.map(({ reference }) => reference))}`,
    (details || reference || keywords?.length > 0) && lines.length > 0 && `Lines: ${joinLimited(lineTexts, 8)}`,
  );
}

const REQUEST_FIELDS = {
  noun: 'request',
  isSearchable: true,
  lines: { model: RfqLine, parentKey: 'rfqId' },
  dating: { label: 'dated', getDay: ({ sentAt, updatedAt }, timeZone) => todayIn(timeZone, sentAt ?? updatedAt) },
  listTexts: (request) => [
    request.reference,
    request.title,
    request.buyerReference,
    request.vessel?.name,
    request.portName,
    request.side === 'supplier' ? request.buyer.name : null,
  ],
  readDetails: readRequestDetails,
};

function describeStatus({ status, handedOverAt }) {
  if (status === 'draft')
    return handedOverAt
      ? 'A draft from the ship, with the office and not yet sent to suppliers'
      : 'A draft, not yet sent';
  return status === 'sent' ? 'Sent to suppliers' : status;
}

export const REQUEST_SOURCE = {
  ...REQUEST_FIELDS,
  description: 'A buyer’s own requests for ship stores (RFQs, requisitions): status, lines, who has opened or quoted.',
  path: '/rfqs',
  async listBidders(actor, { id }) {
    const { suppliers = [] } = await readRoute(actor, '/rfqs/:id', { id });
    return suppliers.map(({ name }) => name);
  },
  listLink: { screen: 'Requests' },
  defaultStates: ['unfinished', 'all'],
  states: {
    all: {},
    unfinished: {
      label: 'open or in draft',
      includes: (request) => request.status === 'draft' || isOpenRequest(request),
    },
    open: { label: 'open', includes: isOpenRequest },
    draft: { label: 'in draft', query: { status: 'draft' } },
    from_ship: {
      label: 'from the ship waiting for the office',
      query: { status: 'draft' },
      includes: ({ handedOverAt }) => Boolean(handedOverAt),
    },
    unquoted: { label: 'without a quote', query: { status: 'sent' } },
    quoted: { label: 'with quotes to decide on', query: { status: 'quoted' } },
    ordered: { label: 'ordered', query: { status: 'ordered' } },
    closed: { label: 'closed', query: { status: 'closed' } },
    cancelled: { label: 'cancelled', query: { status: 'cancelled' } },
  },
  presentRow: (request) => ({
    title: formatRequestTitle(request),
    text: joinSentences(
      describeStatus(request),
      request.status !== 'draft' && request.quoteCount !== undefined && countOf(request.quoteCount, 'quote'),
      describeNeed(request),
    ),
    link: { screen: 'Request', params: { id: request.id } },
  }),
};

export const requests = defineListLookup(REQUEST_SOURCE);

const BY_DUE_DAY = { label: 'due', getDay: ({ dueOn }) => dueOn };
const BY_QUOTE_DAY = { label: 'and quoted', getDay: ({ quote }, timeZone) => todayIn(timeZone, quote.createdAt) };
const INBOX_STATES = {
  new: 'Not yet quoted',
  quoted: 'Waiting for the buyer',
  won: 'Won',
  lost: 'Lost',
  declined: 'You declined',
  closed: 'Closed',
};

const describeOwnQuote = ({ payable, currency, status, validUntil, leadDays }) =>
  `Your quote: ${formatAmount(payable, currency)}, ${status}, lead time ${countOf(leadDays, 'day')}, valid until ${displayDay(validUntil)}`;

export const inbox = defineListLookup({
  ...REQUEST_FIELDS,
  description: 'A supplier’s inbox: requests to quote, and its own quotes that are waiting, won or lost.',
  path: '/inbox',
  listLink: { screen: 'Inbox' },
  defaultStates: ['open'],
  historyStates: ['won', 'lost'],
  getAmount: ({ quote }) => ({ amount: quote?.payable, currency: quote?.currency }),
  states: {
    open: { label: 'open in your Inbox', dating: BY_DUE_DAY },
    new: { label: 'waiting for your quote', query: { state: 'new' }, dating: BY_DUE_DAY },
    invited: { label: 'to which you are invited', query: { scope: 'invited' }, dating: BY_DUE_DAY },
    my_ports: { label: 'open at your ports', query: { scope: 'my_ports' }, dating: BY_DUE_DAY },
    quoted: {
      label: 'with your quote undecided',
      query: { state: 'quoted' },
      dating: { label: 'and expiring', getDay: ({ quote }) => quote.validUntil },
      isSoonestFirst: true,
    },
    expired: {
      label: 'with your quote expired',
      query: { state: 'quoted' },
      includes: ({ quote }) => quote.status === 'expired',
    },
    undecided: { label: 'with your quote undecided', query: { state: 'quoted' }, dating: BY_QUOTE_DAY },
    won: { label: 'that you won', query: { state: 'won' }, dating: BY_QUOTE_DAY },
    lost: { label: 'that you lost', query: { state: 'lost' }, dating: BY_QUOTE_DAY },
    declined: { label: 'that you declined', query: { state: 'declined' } },
  },
  presentRow: (request) => ({
    title: formatRequestTitle(request),
    text: joinSentences(
      INBOX_STATES[request.state],
      `From ${request.buyer.name}: ${describeNeed(request)}`,
      request.quote && describeOwnQuote(request.quote),
    ),
    link: { screen: 'InboxRequest', params: { id: request.id } },
  }),
});
