import { party } from '#features/accounts/presenter.js';
import { readContact } from '#features/bids/contacts.js';
import { findVessel } from '#features/fleet/policy.js';
import { readTimeline } from '#features/timeline/timeline.js';
import { CharterListing, Fixture } from '#models/charter.js';
import { findPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { listingParts } from './listingQueries.js';
import { fixtureParties } from './market.js';
import { findFixture } from './policy.js';
import { presentFixture, presentListing } from './presenter.js';

const parts = () => [{ association: 'request' }, { association: 'offer' }, party('owner'), party('charterer')];

// As a subquery, the page is cut before anything is joined to it.
const listWhere = (actor, page, where) =>
  findPage(Fixture, page, { where, include: parts(), order: NEWEST_FIRST, subQuery: true }, (fixtures) =>
    fixtures.map((fixture) => presentFixture(fixture, actor)),
  );

export const listFixtures = (actor, { status, ...page }) =>
  listWhere(actor, page, { ...fixtureParties.involving(actor.companyId), ...(status && { status }) });

export async function readFixture(actor, id) {
  const fixture = await findFixture(actor, id, { include: parts() });
  return {
    ...presentFixture(fixture, actor),
    contacts: {
      owner: await readContact(fixture.ownerId, fixture.offer.sentBy),
      charterer: await readContact(fixture.chartererId, fixture.fixedBy),
    },
    timeline: await readTimeline(id),
  };
}

/** For a vessel's page: a page of its fixtures, its open `listing`, and whether it can be listed. */
export async function listVesselCharters(actor, vesselId, page) {
  const vessel = await findVessel(actor, vesselId);
  const listing = await CharterListing.findOne({ where: { vesselId, status: 'open' }, include: listingParts() });
  return {
    ...(await listWhere(actor, page, { vesselId })),
    listing: listing && presentListing(listing, actor),
    actions: vessel.status === 'idle' && !listing ? ['list'] : [],
  };
}
