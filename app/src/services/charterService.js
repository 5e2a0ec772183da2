import { t } from 'i18next';
import { LIMITS } from '#domain/limits.js';

const ALL = { pageSize: LIMITS.pageSize };

const requestRecord = (id) => ({ type: 'charter_request', id });
const listingRecord = (id) => ({ type: 'charter_listing', id });
const fixtureRecord = (id) => ({ type: 'fixture', id });

const post = (record, action, { cargo, vessel }) => ({
  method: 'POST',
  record,
  label: t(`charter:outbox.${action}`, { cargo, name: vessel?.name }),
});

export const charterService = {
  market: (params) => ({ path: '/charter-market', params }),
  list: (params) => ({
    path: '/charter-requests',
    params,
    type: 'charter_request',
    matches: ({ status }) => status === (params.status ?? status),
  }),
  get: (id) => ({ path: `/charter-requests/${id}`, ...requestRecord(id) }),
  offers: (id) => ({ path: `/charter-requests/${id}/offers`, params: ALL }),
  fleetFit: (id) => ({ path: `/charter-requests/${id}/vessels`, params: ALL }),
  fittingListings: (id) => ({ path: `/charter-requests/${id}/listings`, params: { pageSize: 10 } }),
  ownOffers: () => ({ path: '/charter-offers' }),
  request: (request, id, portNames) => ({
    ...post(requestRecord(id), 'request', request),
    path: '/charter-requests',
    body: { ...request, id },
    creates: true,
    preview: { ...request, ...portNames, status: 'open', side: 'charterer', liveOffers: 0 },
    edit: { screen: 'CharterRequestEditor' },
  }),
  cancel: (request) => ({
    ...post(requestRecord(request.id), 'cancel', request),
    path: `/charter-requests/${request.id}/cancel`,
    preview: { status: 'cancelled', actions: [] },
  }),
  invite: (request, listing) => ({
    ...post(listingRecord(listing.id), 'invite', listing),
    path: `/charter-requests/${request.id}/invitations`,
    body: { listingId: listing.id },
  }),
  offer: (request, offer) => ({
    ...post(requestRecord(request.id), 'offer', request),
    path: `/charter-requests/${request.id}/offers`,
    body: offer,
    edit: { screen: 'OfferEditor', params: { id: request.id } },
  }),
  withdraw: (offer) => ({
    ...post(requestRecord(offer.requestId), 'withdrawOffer', offer),
    path: `/charter-offers/${offer.id}/withdraw`,
  }),
  fix: (offer) => ({
    ...post(requestRecord(offer.requestId), 'fix', offer),
    path: `/charter-requests/${offer.requestId}/fix`,
    body: { offerId: offer.id },
    preview: { status: 'fixed', actions: [] },
  }),
};

export const listingsService = {
  list: (params) => ({ path: '/charter-listings', params, type: 'charter_listing' }),
  get: (id) => ({ path: `/charter-listings/${id}`, ...listingRecord(id) }),
  add: (listing, id, shown) => ({
    ...post(listingRecord(id), 'list', shown),
    path: '/charter-listings',
    body: { ...listing, id },
    creates: true,
    preview: { ...listing, ...shown, status: 'open', isOnMarket: true },
    edit: { screen: 'ListingEditor' },
  }),
  change: (listing, id, shown) => ({
    ...post(listingRecord(id), 'changeListing', shown),
    method: 'PATCH',
    path: `/charter-listings/${id}`,
    body: listing,
    preview: { ...listing, ...shown },
    edit: { screen: 'ListingEditor', params: { id } },
  }),
  setVesselIdle: (vessel) => ({
    ...post({ type: 'vessel', id: vessel.id }, 'setIdle', { vessel }),
    method: 'PATCH',
    path: `/vessels/${vessel.id}`,
    body: { status: 'idle' },
    preview: { status: 'idle' },
  }),
  withdraw: (listing) => ({
    ...post(listingRecord(listing.id), 'withdrawListing', listing),
    path: `/charter-listings/${listing.id}/withdraw`,
    preview: { status: 'withdrawn', actions: [] },
  }),
};

export const fixturesService = {
  list: (params) => ({ path: '/fixtures', params, type: 'fixture' }),
  ofVessel: (vesselId) => ({ path: `/vessels/${vesselId}/charters`, params: { pageSize: 5 }, type: 'fixture' }),
  get: (id) => ({ path: `/fixtures/${id}`, ...fixtureRecord(id) }),
  complete: (fixture) => ({
    ...post(fixtureRecord(fixture.id), 'complete', fixture),
    path: `/fixtures/${fixture.id}/complete`,
    preview: { status: 'completed', actions: [] },
  }),
  cancel: (fixture, reason) => ({
    ...post(fixtureRecord(fixture.id), 'cancelFixture', fixture),
    path: `/fixtures/${fixture.id}/cancel`,
    body: { reason },
    preview: { status: 'cancelled', actions: [] },
  }),
};
