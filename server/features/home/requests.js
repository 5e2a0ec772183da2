import { literal } from 'sequelize';
import { addDays, todayIn } from '#domain/days.js';
import { hasExpired } from '#domain/expiry.js';
import { portName } from '#domain/ports.js';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { countInbox, listInbox } from '#features/quotes/inbox.js';
import { ownRfqs } from '#features/rfqs/policy.js';
import { Quote } from '#models/quotes.js';
import { HAS_OPEN_LINES, Rfq } from '#models/rfqs.js';
import { countEach } from '#platform/database/counted.js';
import { findRows } from '#platform/database/plainRows.js';
import { asOne, MOST_NAMED } from './needs.js';

const WARNING_DAYS = 2;

const needAbout = (type, { id, reference, title, vessel, port, lineCount, quoteBy, requiredBy }, facts) => ({
  type,
  linkedType: 'rfq',
  linkedId: id,
  subject: title ?? reference,
  vesselName: vessel.name,
  portName: port && portName(port),
  dueOn: quoteBy ?? requiredBy,
  count: lineCount,
  ...facts,
});

const buildOpenFilter = (actor) => ({
  ...ownRfqs(actor),
  status: ['draft', ...ACTIVE_RFQ_STATUSES],
  ...HAS_OPEN_LINES,
});

/**
 * A superset of the open requests that can need the buyer `today`. Requests with leftover lines stay open indefinitely,
 * so the rest are only counted. The 2-day margin on `validUntil` covers a request sent in another time zone.
 */
const buildBuyerAttentionFilter = (today) =>
  literal(`(
    (rfqs.status = 'draft' AND rfqs."handedOverAt" IS NOT NULL)
    OR (rfqs."requiredBy" >= '${today}' AND COALESCE(rfqs."quoteBy", rfqs."requiredBy") <= '${addDays(today, WARNING_DAYS)}')
    OR EXISTS (
      SELECT 1 FROM quotes q WHERE q."rfqId" = rfqs.id AND q.status = 'sent' AND q."validUntil" >= '${addDays(today, -2)}'))`);

async function findOpenRequests(actor, condition = {}) {
  const requests = await findRows(Rfq, {
    where: [buildOpenFilter(actor), condition],
    attributes: [
      ...['id', 'reference', 'title', 'status', 'port', 'lineCount', 'quoteBy', 'requiredBy', 'timeZone'],
      ...['draftedByCrew', 'handedOverAt'],
    ],
    include: [{ association: 'vessel', attributes: ['name'] }],
    order: ['requiredBy', 'reference'],
  });
  return {
    drafts: requests.filter(({ status }) => status === 'draft'),
    sent: requests.filter(({ status }) => status !== 'draft'),
  };
}

/** Gives each request with the `count` of its quotes that wait for a decision, and how many are `expiringToday`. */
async function withLiveQuotes(requests) {
  const tallies = new Map(requests.map((rfq) => [rfq.id, { rfq, count: 0, expiringToday: 0 }]));
  const quotes = await findRows(Quote, {
    where: { rfqId: [...tallies.keys()], status: 'sent' },
    attributes: ['rfqId', 'validUntil'],
  });
  for (const { rfqId, validUntil } of quotes) {
    const tally = tallies.get(rfqId);
    if (!hasExpired(validUntil, tally.rfq.timeZone)) tally.count += 1;
    if (validUntil === todayIn(tally.rfq.timeZone)) tally.expiringToday += 1;
  }
  return [...tallies.values()];
}

export async function summariseBuying(actor) {
  const today = todayIn(actor.timeZone);
  const { sentCount, unorderedCount } = await countEach(Rfq, buildOpenFilter(actor), {
    sentCount: "status <> 'draft'",
    unorderedCount: "status IN ('sent', 'quoted')",
  });
  const { drafts, sent } = await findOpenRequests(actor, buildBuyerAttentionFilter(today));
  const tallies = await withLiveQuotes(sent);
  const quoted = tallies.filter(({ count }) => count > 0);
  const unquoted = tallies.filter(({ rfq, count }) => count === 0 && rfq.status !== 'ordered');
  const isRunningOut = ({ rfq: { quoteBy, requiredBy } }) =>
    requiredBy >= today && (quoteBy ?? requiredBy) <= addDays(today, WARNING_DAYS);
  const totalOf = (field) => quoted.reduce((total, tally) => total + tally[field], 0);
  return {
    counts: {
      requests: sentCount,
      requestsUnquoted: unorderedCount - quoted.filter(({ rfq }) => rfq.status !== 'ordered').length,
      quotes: totalOf('count'),
      quotesExpiring: totalOf('expiringToday'),
    },
    needs: [
      ...quoted.map(({ rfq, ...facts }) => needAbout('quotes_to_compare', rfq, facts)),
      ...unquoted.filter(isRunningOut).map(({ rfq }) => needAbout('request_unanswered', rfq)),
      ...drafts.filter(({ handedOverAt }) => handedOverAt).map((rfq) => needAbout('requisition', rfq)),
    ],
  };
}

export async function summariseRequisitions(actor) {
  const { drafts, sent } = await findOpenRequests(actor);
  const unfinished = drafts.filter(({ draftedByCrew, handedOverAt }) => draftedByCrew && !handedOverAt);
  return {
    counts: {
      requests: sent.length,
      drafts: drafts.length,
      draftsWithOffice: drafts.filter(({ handedOverAt }) => handedOverAt).length,
    },
    needs: unfinished.map((rfq) => needAbout('draft_to_hand_over', rfq)),
  };
}

/** Uses the Inbox's own conditions, so that each figure is the one that a tap on it shows. */
export async function summariseInbox(actor) {
  const groups = await countInbox(actor);
  const sumCounts = (matches) => groups.filter(matches).reduce((total, { count }) => total + count, 0);

  async function readNeeds(type, scope, flag) {
    const total = sumCounts((group) => group.state === 'new' && group[flag]);
    if (total === 0 || total > MOST_NAMED) return asOne(type, total);
    const { items } = await listInbox(actor, { state: 'new', scope, page: 1, pageSize: MOST_NAMED });
    // A request that is both an invitation and at one of its ports is named once.
    const named = items.filter(({ invited }) => scope === 'invited' || !invited);
    return named.map((rfq) => needAbout(type, rfq, { companyName: rfq.buyer.name }));
  }

  return {
    counts: {
      requests: sumCounts(({ state }) => state === 'new'),
      quotes: sumCounts(({ state }) => state === 'quoted'),
    },
    needs: [
      ...(await readNeeds('request_invited', 'invited', 'isInvited')),
      ...(await readNeeds('request_at_port', 'my_ports', 'isAtOwnPort')),
    ],
  };
}
