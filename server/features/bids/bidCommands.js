import { LIMITS } from '#domain/limits.js';
import { notify } from '#features/notifications/notify.js';
import { earnPoints, takeBackPoints } from '#features/points/points.js';
import { settleReferral } from '#features/referrals/commands/settleReferral.js';
import { Company } from '#models/accounts.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, conflict } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';

const biddersOf = (bids) => [...new Set(bids.map(({ bidderId }) => bidderId))];

/** Points are earned once for a request and a bidder, however often a bid is revised or taken. */
const pointsRecord = ({ requestId, bidderId }) => `${requestId}:${bidderId}`;

/**
 * What can happen to sealed bids, for freight quotes and charter offers alike. A `market` has the models `Request` and
 * `Bid`, the bids' `life`, the request's `askerKey`, `describe(request)`, and the `kind` and `linkedType` of its
 * notifications. The caller holds the lock on `request`. No text for a bidder names another, or its price.
 */
export function bidCommands({ Request, Bid, life, askerKey, describe, kind, linkedType }) {
  const tell = (companyIds, request, title) =>
    notify({ companyIds }, { kind, title, body: describe(request), linkedType, linkedId: request.id });

  const refresh = (companyId, request) => announceChange({ companyIds: [companyId] }, linkedType, request.id);

  const sideOf = (actor, request) => (actor.companyId === request[askerKey] ? life.asker : life.bidder);

  const latestBids = (request, where) => Bid.findAll({ where: { requestId: request.id, isLatest: true, ...where } });

  async function turnDownTheRest(request, title) {
    const bids = await latestBids(request, { status: life.live });
    for (const bid of bids) await bid.update({ status: life.isLive(bid) ? life.lost : 'expired' });
    // An owner may have offered two vessels, and won with one.
    const winners = biddersOf(await latestBids(request, { status: life.won }));
    await tell(
      biddersOf(bids).filter((id) => !winners.includes(id)),
      request,
      title,
    );
    await refresh(request[askerKey], request);
  }

  /** Sends a bid in place of the bidder's last, or of its last that `revises` picks out. */
  async function send(actor, request, fields, revises = () => true) {
    const asker = await Company.findByPk(request[askerKey], { attributes: ['name', 'suspendedAt'] });
    if (asker.suspendedAt)
      throw conflict(`${asker.name} cannot trade at present, so its request takes no ${life.noun}s.`);
    const bidderId = actor.companyId;
    const latest = await latestBids(request);
    if (biddersOf([...latest, { bidderId }]).length > LIMITS.quotingSuppliers) {
      throw conflict(`A request takes ${life.noun}s from at most ${LIMITS.quotingSuppliers} companies.`);
    }
    const earlier = latest.find((bid) => bid.bidderId === bidderId && revises(bid));
    const isRevision = earlier && life.isLive(earlier);
    await earlier?.update({ isLatest: false, status: 'withdrawn' });
    const bid = await Bid.create({
      ...fields,
      requestId: request.id,
      timeZone: request.timeZone,
      bidderId,
      sentBy: actor.userId,
      status: life.live,
    });
    await earnPoints(actor, 'quote_sent', pointsRecord(bid));
    await tell(
      [request[askerKey]],
      request,
      `${isRevision ? 'Revised' : 'New'} ${kind} ${life.noun} from ${actor.companyName}`,
    );
    await refresh(bidderId, request);
    return bid;
  }

  async function withdraw(actor, request, bid) {
    await bid.reload({ lock: ROW_LOCK });
    assertAllowed(life.table, 'withdraw', sideOf(actor, request), { status: life.statusOf(bid) });
    await bid.update({ status: 'withdrawn' });
    await tell([request[askerKey]], request, `${actor.companyName} withdrew its ${life.noun}`);
    await refresh(bid.bidderId, request);
  }

  /** Makes `bid` the winner, unless there is an `obstacle`, and gives the request its new `status`. */
  async function award(actor, request, bid, { status, obstacle }) {
    await bid.reload({ lock: ROW_LOCK });
    if (!bid.isLatest) throw conflict(`This ${life.noun} has been revised. Look at the new one first.`);
    assertAllowed(life.table, life.take, sideOf(actor, request), { status: life.statusOf(bid), obstacle });
    const bidder = await Company.findByPk(bid.bidderId, { attributes: ['name', 'suspendedAt'] });
    if (bidder.suspendedAt) throw conflict(`${bidder.name} cannot trade at present. Choose another ${life.noun}.`);
    await bid.update({ status: life.won });
    await request.update({ status });
    await earnPoints(actor, 'order_placed', pointsRecord(bid));
    await settleReferral(request[askerKey]);
    await turnDownTheRest(request, `Your ${life.noun} was not chosen`);
    await refresh(bid.bidderId, request);
  }

  /** After a deal is called off. Those who lost are asked again: their old prices no longer bind them. */
  async function reopen(request, wonBid) {
    await wonBid.update({ status: 'withdrawn' });
    await takeBackPoints('order_placed', pointsRecord(wonBid));
    await settleReferral(request[askerKey]);
    const { closedAt } = await Company.findByPk(request[askerKey], { attributes: ['closedAt'] });
    if (closedAt) return cancelRequest(request);
    await request.update({ status: 'open' });
    for (const companyId of [request[askerKey], wonBid.bidderId]) await refresh(companyId, request);
    await tell(biddersOf(await latestBids(request, { status: life.lost })), request, `A ${kind} request is open again`);
  }

  async function cancelRequest(request) {
    await request.update({ status: 'cancelled' });
    await turnDownTheRest(request, `A ${kind} request was cancelled`);
  }

  /** Withdraws the live bids that match `conditions`, and refreshes each comparison that shows one. */
  async function withdrawAll(conditions) {
    const where = { ...conditions, status: life.live };
    const bids = await Bid.findAll({ where, attributes: ['requestId'], raw: true });
    await Bid.update({ status: 'withdrawn' }, { where });
    const requests = await Request.findAll({ where: { id: bids.map(({ requestId }) => requestId) } });
    for (const request of requests) await refresh(request[askerKey], request);
  }

  /** Cancels a company's open requests and withdraws its live bids. */
  async function leave(companyId) {
    const where = { [askerKey]: companyId, status: 'open' };
    for (const request of await Request.findAll({ where, order: ['id'], lock: ROW_LOCK })) await cancelRequest(request);
    await withdrawAll({ bidderId: companyId });
  }

  return { send, withdraw, award, reopen, cancelRequest, withdrawAll, leave, tell, refresh };
}
