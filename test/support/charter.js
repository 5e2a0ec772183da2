import { inDays } from './supply.js';

/** From and to so many days from today. */
export const laycan = (from, to) => ({
  laycanFrom: inDays(from),
  laycanTo: inDays(to),
});

export const charterRequestFields = (fields) => ({
  cargo: 'Wheat in bulk',
  loadPort: 'BRSSZ',
  dischargePort: 'NLRTM',
  ...laycan(10, 15),
  minDwt: 50000,
  maxDwt: 70000,
  ...fields,
});

export const offerFields = (vessel, fields) => ({
  vesselId: vessel.id,
  rate: '14500',
  currency: 'USD',
  rateBasis: 'per_day',
  terms: 'NYPE 2015',
  ...fields,
});

export const listingFields = (vessel, fields) => ({
  vesselId: vessel.id,
  openPort: 'BRSSZ',
  openDate: inDays(3),
  ...fields,
});

export const requestCharter = (charterer, fields) => charterer.post('/charter-requests', charterRequestFields(fields));

export const offerVessel = (owner, request, vessel, fields) =>
  owner.post(`/charter-requests/${request.id}/offers`, offerFields(vessel, fields));

export const listVessel = (owner, vessel, fields) => owner.post('/charter-listings', listingFields(vessel, fields));

export const fixOffer = (charterer, { id, requestId }) =>
  charterer.post(`/charter-requests/${requestId}/fix`, { offerId: id });

export const createFixture = async (charterer, owner, vessel, fields) =>
  fixOffer(charterer, await offerVessel(owner, await requestCharter(charterer, fields), vessel));
