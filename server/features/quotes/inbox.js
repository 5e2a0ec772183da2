import { literal, Op } from 'sequelize';
import { todayIn } from '#domain/days.js';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { rfqsSentTo } from '#features/rfqs/policy.js';
import { presentRfqSummary, RFQ_PARTS } from '#features/rfqs/presenter.js';
import { readRfq } from '#features/rfqs/queries.js';
import { Quote } from '#models/quotes.js';
import { Rfq } from '#models/rfqs.js';
import { sequelize } from '#platform/database/connection.js';
import { findRow, findRows } from '#platform/database/plainRows.js';
import { sql } from '#platform/database/sql.js';
import { containsWords } from '#platform/database/textSearch.js';
import { notFound } from '#platform/errors.js';
import { findRowPage } from '#platform/http/paging.js';
import { listLiveOrders, withOrderIds } from './liveOrders.js';
import { presentQuoteSummary } from './presenter.js';
import { findLatestQuote, presentWithLines } from './queries.js';

// A search reads these joins, so its count needs them too.
const SEARCHED_PARTS = RFQ_PARTS.map((join) => ({ ...join, required: true }));
const SEARCHED_COLUMNS = ['rfqs.reference', 'rfqs.title', 'rfqs.buyerReference', 'vessel.name', 'buyer.name'];

const BUYER_SUSPENDED_SQL = `EXISTS (
  SELECT 1 FROM companies c WHERE c.id = rfqs."buyerCompanyId" AND c."suspendedAt" IS NOT NULL)`;

const IS_OPEN = literal(
  `(rfqs.status IN ('${ACTIVE_RFQ_STATUSES.join("', '")}') AND rfqs."openLineCount" > 0 AND NOT ${BUYER_SUSPENDED_SQL})`,
);

/** Where a supplier stands with a request, as SQL, so that a filter and what it shows cannot disagree. */
function standingOf(supplierId) {
  const hasQuote = (condition) => sql`EXISTS (
    SELECT 1 FROM quotes t WHERE t."rfqId" = rfqs.id AND t."supplierCompanyId" = ${supplierId} AND ${literal(condition)})`;
  const hasMark = (condition) => sql`EXISTS (
    SELECT 1 FROM rfq_suppliers t WHERE t."rfqId" = rfqs.id AND t."supplierId" = ${supplierId} AND ${literal(condition)})`;
  return {
    isOpen: IS_OPEN,
    hasQuoted: sql`rfqs.id IN (SELECT "rfqId" FROM quotes WHERE "supplierCompanyId" = ${supplierId})`,
    scopes: {
      invited: hasMark('t.invited'),
      my_ports: sql`rfqs.port IN (SELECT port FROM supply_ports WHERE "companyId" = ${supplierId})`,
    },
    state: sql`CASE
      WHEN ${hasQuote("t.status = 'accepted'")} THEN 'won'
      WHEN ${hasQuote("t.status = 'rejected'")} THEN 'lost'
      WHEN ${hasMark('t."declinedAt" IS NOT NULL')} THEN 'declined'
      WHEN ${hasQuote("t.status = 'sent'")} THEN 'quoted'
      WHEN ${IS_OPEN} THEN 'new' ELSE 'closed' END`,
  };
}

const withStanding = ({ state, isOpen, scopes }) => ({
  include: [
    [state, 'state'],
    [isOpen, 'isOpen'],
    [scopes.invited, 'invited'],
  ],
});

const presentStanding = (rfq) => ({
  state: rfq.state,
  actions: [rfq.isOpen && 'quote', rfq.state === 'new' && 'decline'].filter(Boolean),
  invited: Boolean(rfq.invited),
  dueOn: rfq.quoteBy ?? rfq.requiredBy,
});

// A request whose required-by day has passed can still be quoted, but must not head the list for ever.
const dueSoonestFirst = (today) => [
  literal(`rfqs."requiredBy" < ${sequelize.escape(today)}`),
  literal('COALESCE(rfqs."quoteBy", rfqs."requiredBy")'),
];

/** The requests that a supplier may quote, or with the `state` won or lost, those that were decided. */
export function listInbox({ companyId, timeZone }, { q, scope, state, ...page }) {
  const standing = standingOf(companyId);
  const isHistory = state === 'won' || state === 'lost';
  const conditions = [
    rfqsSentTo(companyId),
    isHistory ? standing.hasQuoted : standing.isOpen,
    state && sql`${standing.state} = ${state}`,
    standing.scopes[scope],
    containsWords(SEARCHED_COLUMNS, q),
  ];
  const options = {
    where: { [Op.and]: conditions.filter(Boolean) },
    attributes: withStanding(standing),
    include: q ? SEARCHED_PARTS : RFQ_PARTS,
    order: [...(isHistory ? [] : dueSoonestFirst(todayIn(timeZone))), ['sentAt', 'DESC'], 'id'],
  };
  return findRowPage(Rfq, page, options, async (rfqs) => {
    const quotes = await findRows(Quote, {
      where: { rfqId: rfqs.map(({ id }) => id), supplierCompanyId: companyId, isLatest: true },
    });
    return rfqs.map((rfq) => {
      const quote = quotes.find(({ rfqId }) => rfqId === rfq.id);
      return Object.assign(presentRfqSummary(rfq, 'supplier'), {
        ...presentStanding(rfq),
        quote: quote ? presentQuoteSummary(quote, rfq, 'supplier') : null,
      });
    });
  });
}

/** Counts the requests that a supplier may quote, as `{state, isInvited, isAtOwnPort, count}` groups, in one query. */
export async function countInbox({ companyId }) {
  const { state, isOpen, scopes } = standingOf(companyId);
  const groups = await findRows(Rfq, {
    where: { [Op.and]: [rfqsSentTo(companyId), isOpen] },
    attributes: [
      [state, 'state'],
      [scopes.invited, 'isInvited'],
      [scopes.my_ports, 'isAtOwnPort'],
      [literal('COUNT(*)'), 'count'],
    ],
    group: ['state', 'isInvited', 'isAtOwnPort'],
  });
  return groups.map((group) => ({ ...group, count: Number(group.count) }));
}

/** A request with all that is the supplier's own on it, and the terms of its last quote to start a new one from. */
export async function readInboxRequest(actor, id) {
  const { companyId } = actor;
  const rfq = await findRow(Rfq, {
    where: { id, ...rfqsSentTo(companyId) },
    attributes: withStanding(standingOf(companyId)),
  });
  if (!rfq) throw notFound('request');
  const quote = await findLatestQuote(id, companyId);
  const request = await readRfq(actor, id);
  const orders = await listLiveOrders({ rfqId: id, supplierId: companyId });
  return {
    ...request,
    ...presentStanding(rfq),
    lines: await withOrderIds(request.lines, orders),
    quote: quote && (await presentWithLines(quote, rfq, 'supplier')),
    orders,
    lastTerms: await findRow(Quote, {
      where: { supplierCompanyId: companyId },
      attributes: ['leadDays', 'deliveryTerms'],
      order: [['createdAt', 'DESC']],
    }),
  };
}
