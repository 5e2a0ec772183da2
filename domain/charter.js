import { bidLife } from './bids.js';
import { hasExpired } from './expiry.js';
import { lineAmount, parseQuantity } from './money.js';
import { stateTable } from './stateTable.js';

export const RATE_BASES = ['per_day', 'per_tonne', 'lump_sum'];

export const CHARTER_REQUEST_STATUSES = ['open', 'fixed', 'cancelled'];

export const FIXTURE_STATUSES = ['fixed', 'completed', 'cancelled'];

/** A laycan includes both of its end days. */
const laycansOverlap = (one, other) => one.laycanFrom <= other.laycanTo && other.laycanFrom <= one.laycanTo;

export const laycanHasPassed = ({ laycanTo, timeZone }) => hasExpired(laycanTo, timeZone);

export const isRightSize = ({ dwt }, { minDwt, maxDwt }) => dwt >= minDwt && dwt <= maxDwt;

/**
 * Why a vessel does not fit a request, given its fixtures that are not cancelled. Only its size bars an offer: another
 * type may do, and a fixture may yet be cancelled.
 */
export const misfits = (vessel, request, fixtures) =>
  [
    vessel.dwt < request.minDwt && 'too_small',
    vessel.dwt > request.maxDwt && 'too_large',
    request.vesselType && vessel.type !== request.vesselType && 'other_type',
    fixtures.some((fixture) => laycansOverlap(fixture, request)) && 'already_fixed',
  ].filter(Boolean);

export const listingFits = ({ vessel, openDate }, request) =>
  openDate <= request.laycanTo && misfits(vessel, request, []).length === 0;

/** What an offer comes to over the request's tonnes or days, or null where the request does not give them. */
export function estimatedTotal({ rate, rateBasis, currency }, { cargoTonnes, durationDays }) {
  const units = { per_day: durationDays, per_tonne: cargoTonnes, lump_sum: 1 }[rateBasis];
  return units ? lineAmount(rate, parseQuantity(units), currency) : null;
}

export const charterRoute = ({ loadPortName, dischargePortName }) => `${loadPortName} to ${dischargePortName}`;

const whileInTime = (request) => laycanHasPassed(request) && 'The laycan of this request has passed.';

export const charterRequestTable = stateTable('request', {
  offer: { by: ['owner'], from: ['open'], done: 'offered on', unless: whileInTime },
  invite: { by: ['charterer'], from: ['open'], done: 'sent to an owner', unless: whileInTime },
  fix: { by: ['charterer'], from: ['open'], done: 'fixed', unless: whileInTime },
  cancel: { by: ['charterer'], from: ['open'], done: 'cancelled' },
});

export const charterOfferLife = bidLife({
  noun: 'offer',
  asker: 'charterer',
  bidder: 'owner',
  take: 'fix',
  live: 'offered',
  won: 'fixed',
  lost: 'declined',
});

export const listingTable = stateTable('listing', {
  edit: { by: ['owner'], from: ['open'], done: 'changed' },
  withdraw: { by: ['owner'], from: ['open'], done: 'withdrawn' },
});

export const fixtureTable = stateTable('fixture', {
  complete: { by: ['owner', 'charterer'], from: ['fixed'], done: 'completed' },
  cancel: { by: ['owner', 'charterer'], from: ['fixed'], done: 'cancelled' },
});
