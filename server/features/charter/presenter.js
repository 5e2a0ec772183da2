import { charterRequestTable, estimatedTotal, fixtureTable, laycanHasPassed, listingTable } from '#domain/charter.js';
import { todayIn } from '#domain/days.js';
import { formatMoney, formatUnitPrice } from '#domain/money.js';
import { portName } from '#domain/ports.js';
import { presentParty } from '#features/accounts/presenter.js';
import { presentVesselParticulars } from '#features/fleet/presenter.js';
import { fixtureParties, offerQueries, portNamesOf } from './market.js';
import { requestSide } from './policy.js';

/** Needs its `vessel` and `owner`. A listing leaves the market while its vessel is not idle. */
export const presentListing = (listing, actor) => ({
  id: listing.id,
  status: listing.status,
  isOnMarket: listing.status === 'open' && listing.vessel.status === 'idle',
  vesselId: listing.vesselId,
  vessel: presentVesselParticulars(listing.vessel),
  owner: presentParty(listing.owner),
  openPort: listing.openPort,
  openPortName: portName(listing.openPort),
  openDate: listing.openDate,
  note: listing.note,
  actions: listingTable.actions(listing.ownerId === actor.companyId ? 'owner' : 'onlooker', listing),
});

export const presentVoyage = (request) => ({
  cargo: request.cargo,
  cargoTonnes: request.cargoTonnes,
  loadPort: request.loadPort,
  dischargePort: request.dischargePort,
  ...portNamesOf(request),
  laycanFrom: request.laycanFrom,
  laycanTo: request.laycanTo,
  durationDays: request.durationDays,
  note: request.note,
});

export const presentCharterRequest = (request, actor, { liveCount, ownStatus }) => ({
  id: request.id,
  reference: request.reference,
  status: request.status,
  hasLapsed: request.status === 'open' && laycanHasPassed(request),
  chartererId: request.chartererId,
  charterer: presentParty(request.charterer),
  ...presentVoyage(request),
  minDwt: request.minDwt,
  maxDwt: request.maxDwt,
  vesselType: request.vesselType,
  liveOffers: liveCount,
  ownOfferStatus: ownStatus,
  createdAt: request.createdAt,
  side: requestSide(actor, request),
  actions: charterRequestTable.actions(requestSide(actor, request), request),
});

function presentTerms(offer, request) {
  const total = estimatedTotal(offer, request);
  return {
    rate: formatUnitPrice(offer.rate, offer.currency),
    currency: offer.currency,
    rateBasis: offer.rateBasis,
    estimatedTotal: total === null ? null : formatMoney(total, offer.currency),
    terms: offer.terms,
  };
}

/** Needs its `vessel`. */
export const presentOffer = (offer, request, actor, obstacle = null) => ({
  ...offerQueries.presentBid(offer, actor, obstacle),
  vesselId: offer.vesselId,
  vessel: presentVesselParticulars(offer.vessel),
  ...presentTerms(offer, request),
  obstacle,
});

/** Needs its `request`, `offer`, `owner` and `charterer`. */
export const presentFixture = (fixture, actor) => ({
  id: fixture.id,
  reference: fixture.reference,
  status: fixture.status,
  requestId: fixture.requestId,
  offerId: fixture.offerId,
  vesselId: fixture.vesselId,
  vessel: fixture.vesselParticulars,
  owner: presentParty(fixture.owner),
  charterer: presentParty(fixture.charterer),
  ...presentVoyage(fixture.request),
  ...presentTerms(fixture.offer, fixture.request),
  fixedOn: todayIn(fixture.request.timeZone, fixture.createdAt),
  side: fixtureParties.sideOf(actor, fixture),
  actions: fixtureTable.actions(fixtureParties.sideOf(actor, fixture), fixture),
});
