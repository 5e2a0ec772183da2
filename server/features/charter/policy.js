import { CharterListing, CharterRequest, Fixture } from '#models/charter.js';
import { notFound } from '#platform/errors.js';
import { fixtureParties } from './market.js';

/** Another charterer can read a request on the market, and do nothing with it. */
export function requestSide({ companyId, roles }, request) {
  if (request.chartererId === companyId) return 'charterer';
  return roles.includes('owner') ? 'owner' : 'onlooker';
}

export async function findCharterRequest(id, options) {
  const request = await CharterRequest.findByPk(id, options);
  if (!request) throw notFound('charter request');
  return request;
}

export async function findOwnCharterRequest(actor, id, options) {
  const request = await findCharterRequest(id, options);
  if (request.chartererId !== actor.companyId) throw notFound('charter request');
  return request;
}

export async function findOwnListing({ companyId }, id, options) {
  const listing = await CharterListing.findOne({ where: { id, ownerId: companyId }, ...options });
  if (!listing) throw notFound('listing');
  return listing;
}

export async function findFixture(actor, id, options) {
  const fixture = await Fixture.findByPk(id, options);
  if (!fixture || !fixtureParties.sideOf(actor, fixture)) throw notFound('fixture');
  return fixture;
}
