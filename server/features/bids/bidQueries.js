import { literal } from 'sequelize';
import { todayIn } from '#domain/days.js';
import { formatRate } from '#domain/money.js';
import { rateFor } from '#domain/rates.js';
import { party, presentParty } from '#features/accounts/presenter.js';
import { Company } from '#models/accounts.js';
import { findRows } from '#platform/database/plainRows.js';
import { sql } from '#platform/database/sql.js';
import { notFound } from '#platform/errors.js';
import { NEWEST_FIRST, slicePage } from '#platform/http/paging.js';

const STANDING = ['requestId', 'bidderId', 'status', 'validUntil', 'timeZone'];

/** How sealed bids are read, for a `market` as in `bidCommands`: the asker sees them all, and a bidder its own. */
export function bidQueries({ Request, Bid, life, askerKey, describe, linkedType }) {
  const isAsker = (actor, request) => actor.companyId === request[askerKey];

  async function findBid(actor, id) {
    const bid = await Bid.findByPk(id);
    const isVisible =
      bid && (bid.bidderId === actor.companyId || isAsker(actor, await Request.findByPk(bid.requestId)));
    if (!isVisible) throw notFound(life.noun);
    return bid;
  }

  const visibleBids = (actor, request, include = []) =>
    Bid.findAll({
      where: { requestId: request.id, isLatest: true, ...(!isAsker(actor, request) && { bidderId: actor.companyId }) },
      include: [party('bidder'), ...include],
      order: ['createdAt', 'id'],
    });

  /** The fields that every bid has. An `obstacle` is a reason why it cannot be taken although it is live. */
  function presentBid(bid, actor, obstacle) {
    const status = life.statusOf(bid);
    return {
      id: bid.id,
      requestId: bid.requestId,
      [`${life.bidder}Id`]: bid.bidderId,
      [life.bidder]: bid.bidder && presentParty(bid.bidder),
      currency: bid.currency,
      validUntil: bid.validUntil,
      status,
      createdAt: bid.createdAt,
      actions: life.table.actions(bid.bidderId === actor.companyId ? life.bidder : life.asker, { status, obstacle }),
    };
  }

  /**
   * A page of bids in the reader's currency, live ones first. `convert(bid, {to, rate})` gives a bid's worth, and
   * `present(rows, currency)` gets `{bid, isLive, worth}` for each, with a worth of null where there is no rate.
   */
  async function compare(actor, bids, query, { convert, present, groupOf = () => '' }) {
    const company = await Company.findByPk(actor.companyId, { attributes: ['currency', 'rates'] });
    const rows = bids.map((bid) => {
      const rate = rateFor(company, bid.currency);
      return { bid, rate, isLive: life.isLive(bid), worth: rate && convert(bid, { to: company.currency, rate }) };
    });
    const standing = ({ bid, isLive, worth }) => (bid.status === life.won ? 0 : isLive ? (worth === null ? 2 : 1) : 3);
    rows.sort(
      (a, b) =>
        standing(a) - standing(b) ||
        groupOf(a.bid).localeCompare(groupOf(b.bid)) ||
        Number((a.worth ?? 0n) - (b.worth ?? 0n)),
    );
    const items = present(rows, company.currency).map((item, index) => ({
      ...item,
      exchangeRate: rows[index].rate && formatRate(rows[index].rate),
    }));
    const unrated = rows.filter(({ isLive, rate }) => isLive && rate === null).map(({ bid }) => bid.currency);
    return { ...slicePage(query, items), currency: company.currency, missingRates: [...new Set(unrated)] };
  }

  /** For a list of requests, in one query: gives the asker its `liveCount`, and a bidder its `ownStatus`. */
  async function standings(actor, requests) {
    const where = { requestId: requests.map(({ id }) => id), isLatest: true };
    const all = await findRows(Bid, { where, attributes: STANDING });
    const bestFirst = [life.won, life.live, life.lost, 'expired', 'withdrawn'];
    return (request) => {
      const bids = all.filter(({ requestId }) => requestId === request.id);
      if (isAsker(actor, request)) return { liveCount: bids.filter(life.isLive).length };
      const own = bids.filter(({ bidderId }) => bidderId === actor.companyId).map(life.statusOf);
      return { ownStatus: bestFirst.find((status) => own.includes(status)) ?? null };
    };
  }

  /** A condition: the company has bid on the request whose id is in `column` or, with `hasBid` false, has not. */
  const bidOnBy = (companyId, column, hasBid) =>
    sql`${literal(hasBid ? 'EXISTS' : 'NOT EXISTS')} (
      SELECT 1 FROM ${literal(Bid.tableName)} bid WHERE bid."bidderId" = ${companyId} AND bid."requestId" = ${literal(column)}
    )`;

  const liveBids = async (where) =>
    (await findRows(Bid, { where: { ...where, status: life.live }, attributes: STANDING })).filter(life.isLive);

  /** Counts a company's live bids on the requests that match `requestConditions`. */
  async function countSentBids(bidderId, requestConditions) {
    const bids = await liveBids({ bidderId });
    if (!requestConditions || bids.length === 0) return bids.length;
    const where = { ...requestConditions, id: bids.map(({ requestId }) => requestId) };
    const requests = await findRows(Request, { where, attributes: ['id'] });
    const requestIds = new Set(requests.map(({ id }) => id));
    return bids.filter(({ requestId }) => requestIds.has(requestId)).length;
  }

  /** For Home: a company's open requests (that also meet `where`), the live bids on them, and its own live bids. */
  async function summarise({ companyId }, where) {
    const requests = await findRows(Request, {
      where: { ...where, [askerKey]: companyId, status: 'open' },
      order: NEWEST_FIRST,
    });
    const received = requests.length > 0 ? await liveBids({ requestId: requests.map(({ id }) => id) }) : [];
    const toCompare = requests.flatMap((request) => {
      const bids = received.filter(({ requestId }) => requestId === request.id);
      if (bids.length === 0) return [];
      const expiringToday = bids.filter(({ validUntil }) => validUntil === todayIn(request.timeZone)).length;
      return { linkedType, linkedId: request.id, subject: describe(request), count: bids.length, expiringToday };
    });
    return { open: requests.length, received: received.length, sent: await countSentBids(companyId, where), toCompare };
  }

  return { findBid, visibleBids, presentBid, compare, standings, bidOnBy, summarise };
}
