import { lowestBids } from '#domain/bids.js';
import { charterOfferLife, charterRequestTable, laycanHasPassed, RATE_BASES } from '#domain/charter.js';
import { comparedUnitPrice, formatUnitPrice } from '#domain/money.js';
import { party } from '#features/accounts/presenter.js';
import { CharterOffer } from '#models/charter.js';
import { findRowPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { fixObstacle, readMisfits } from './availability.js';
import { offerQueries } from './market.js';
import { findCharterRequest } from './policy.js';
import { presentOffer, presentVoyage } from './presenter.js';

const parts = () => [{ association: 'vessel' }, { association: 'request' }, party('bidder')];

const presentWithVoyage = (offer, actor) => ({
  ...presentOffer(offer, offer.request, actor),
  ...(charterOfferLife.isLive(offer) && laycanHasPassed(offer.request) && { status: 'expired', actions: [] }),
  request: presentVoyage(offer.request),
});

/** For the answer to a command, which has found the offer to be the caller's. */
export const readOffer = async (actor, id) =>
  presentWithVoyage(await CharterOffer.findByPk(id, { include: parts() }), actor);

export function listOwnOffers(actor, page) {
  const options = { where: { bidderId: actor.companyId, isLatest: true }, include: parts(), order: NEWEST_FIRST };
  return findRowPage(CharterOffer, page, options, (offers) => offers.map((offer) => presentWithVoyage(offer, actor)));
}

/** Hire by the day leaves bunkers and port costs to the charterer and freight does not, so each basis is ranked apart. */
export async function compareOffers(actor, requestId, query) {
  const request = await findCharterRequest(requestId);
  const offers = await offerQueries.visibleBids(actor, request, [{ association: 'vessel' }]);
  const misfitsOf = await readMisfits(
    offers.map(({ vessel }) => vessel),
    request,
  );
  const tooLate = charterRequestTable.refusal('fix', 'charterer', request)?.message;
  const obstacleOf = ({ isLive, bid: { vessel } }) =>
    isLive ? (tooLate ?? fixObstacle(vessel, request, misfitsOf(vessel))) : null;
  return offerQueries.compare(actor, offers, query, {
    convert: (offer, exchange) => comparedUnitPrice(offer.rate, exchange),
    groupOf: ({ rateBasis }) => rateBasis,
    present(rows, currency) {
      const fixable = rows.filter((row) => row.isLive && !obstacleOf(row));
      const lowest = RATE_BASES.flatMap((basis) =>
        lowestBids(fixable, ({ bid, worth }) => (bid.rateBasis === basis ? worth : null)),
      );
      return rows.map((row) => ({
        ...presentOffer(row.bid, request, actor, obstacleOf(row)),
        convertedRate: row.worth === null ? null : formatUnitPrice(row.worth, currency),
        isLowest: lowest.includes(row),
      }));
    },
  });
}
