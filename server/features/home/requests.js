import { Op } from 'sequelize';
import { addDays, todayIn } from '#domain/days.js';
import { hasExpired } from '#domain/expiry.js';
import { portName } from '#domain/ports.js';
import { ACTIVE_RFQ_STATUSES } from '#domain/rfqs.js';
import { listInbox } from '#features/quotes/inbox.js';
import { ownRfqs } from '#features/rfqs/policy.js';
import { Quote } from '#models/quotes.js';
import { Rfq } from '#models/rfqs.js';
import { MOST_NAMED } from './needs.js';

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

async function findOpenRequests(actor) {
  const requests = await Rfq.findAll({
    where: { ...ownRfqs(actor), status: ['draft', ...ACTIVE_RFQ_STATUSES], openLineCount: { [Op.gt]: 0 } },
    attributes: [
      ...['id', 'reference', 'title', 'status', 'port', 'lineCount', 'quoteBy', 'requiredBy', 'timeZone'],
      ...['draftedByCrew', 'handedOverAt'],
    ],
    include: [{ association: 'vessel', attributes: ['name'] }],
    order: ['requiredBy', 'reference'],
    raw: true,
    nest: true,
  });
  return {
    drafts: requests.filter(({ status }) => status === 'draft'),
    sent: requests.filter(({ status }) => status !== 'draft'),
  };
}

/** Gives each request with the `count` of its quotes that wait for a decision, and how many are `expiringToday`. */
async function withLiveQuotes(requests) {
  const tallies = new Map(requests.map((rfq) => [rfq.id, { rfq, count: 0, expiringToday: 0 }]));
  const quotes = await Quote.findAll({
    where: { rfqId: [...tallies.keys()], status: 'sent' },
    attributes: ['rfqId', 'validUntil'],
    raw: true,
  });
  for (const { rfqId, validUntil } of quotes) {
    const tally = tallies.get(rfqId);
    if (!hasExpired(validUntil, tally.rfq.timeZone)) tally.count += 1;
    if (validUntil === todayIn(tally.rfq.timeZone)) tally.expiringToday += 1;
  }
  return [...tallies.values()];
}

export async function summariseBuying(actor) {
  const { drafts, sent } = await findOpenRequests(actor);
  const tallies = await withLiveQuotes(sent);
  const quoted = tallies.filter(({ count }) => count > 0);
  const unquoted = tallies.filter(({ rfq, count }) => count === 0 && rfq.status !== 'ordered');
  const today = todayIn(actor.timeZone);
  const isRunningOut = ({ rfq: { quoteBy, requiredBy } }) =>
    requiredBy >= today && (quoteBy ?? requiredBy) <= addDays(today, WARNING_DAYS);
  const totalOf = (field) => quoted.reduce((total, tally) => total + tally[field], 0);
  return {
    counts: {
      requests: sent.length,
      requestsUnquoted: unquoted.length,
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

/** Read through the Inbox's own list, so that each figure is the one that a tap on it shows. */
export async function summariseInbox(actor) {
  const inbox = (filters, pageSize) => listInbox(actor, { ...filters, page: 1, pageSize });
  async function needsIn(scope, type) {
    const { items, total } = await inbox({ state: 'new', scope }, MOST_NAMED);
    // A request that is both an invitation and at one of its ports is named once.
    const named = items.filter(({ invited }) => scope === 'invited' || !invited || total > MOST_NAMED);
    return named.map((rfq) => needAbout(type, rfq, { total, companyName: rfq.buyer.name }));
  }
  return {
    counts: { requests: (await inbox({ state: 'new' }, 1)).total, quotes: (await inbox({ state: 'quoted' }, 1)).total },
    needs: [...(await needsIn('invited', 'request_invited')), ...(await needsIn('my_ports', 'request_at_port'))],
  };
}
