import { Op } from 'sequelize';
import { normalisePort } from '#domain/ports.js';
import { party } from '#features/accounts/presenter.js';
import { CharterInvitation, CharterListing } from '#models/charter.js';
import { findRows } from '#platform/database/plainRows.js';
import { notFound } from '#platform/errors.js';
import { findRowPage } from '#platform/http/paging.js';
import { buildMarketFilter } from './availability.js';
import { findOwnCharterRequest } from './policy.js';
import { presentListing } from './presenter.js';

const SOONEST_FIRST = ['openDate', 'id'];

export const listingParts = () => [{ association: 'vessel' }, party('owner')];

/** A vessel stays open from its day on, so only the end of a range of days rules any out. */
export function listListings(actor, { type, minDwt, maxDwt, port, to, ownerId, ...page }) {
  const where = {
    ...buildMarketFilter({ minDwt, maxDwt, vesselType: type }),
    ...(ownerId && { ownerId }),
    ...(port && { openPort: normalisePort(port) }),
    ...(to && { openDate: { [Op.lte]: to } }),
  };
  return findRowPage(CharterListing, page, { where, include: listingParts(), order: SOONEST_FIRST }, (listings) =>
    listings.map((listing) => presentListing(listing, actor)),
  );
}

/** Once it has left the market a listing is its owner's alone, so that it does not tell who won a request. */
export async function readListing(actor, id) {
  const listing = await CharterListing.findByPk(id, { include: listingParts() });
  const presented = listing && presentListing(listing, actor);
  if (!presented?.isOnMarket && listing?.ownerId !== actor.companyId) throw notFound('listing');
  return presented;
}

/** The options that find other companies' listings of the right size and type, open by the end of the laycan. */
export const fitting = (request, where) => ({
  where: {
    ...where,
    ...buildMarketFilter(request),
    ownerId: { [Op.ne]: request.chartererId },
    openDate: { [Op.lte]: request.laycanTo },
  },
  include: listingParts(),
  order: SOONEST_FIRST,
});

export async function listFittingListings(actor, requestId, page) {
  const request = await findOwnCharterRequest(actor, requestId);
  const invitations = await findRows(CharterInvitation, { where: { requestId }, attributes: ['vesselId'] });
  return findRowPage(CharterListing, page, fitting(request), (listings) =>
    listings.map((listing) => ({
      ...presentListing(listing, actor),
      isInvited: invitations.some(({ vesselId }) => vesselId === listing.vesselId),
    })),
  );
}
