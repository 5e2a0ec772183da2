import { party } from '#features/accounts/presenter.js';
import { readContact } from '#features/bids/contacts.js';
import { findVessel } from '#features/fleet/policy.js';
import { readTimeline } from '#features/timeline/timeline.js';
import { CharterListing, Fixture } from '#models/charter.js';
import { findRowPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { listingParts } from './listingQueries.js';
import { fixtureParties } from './market.js';
import { findFixture } from './policy.js';
import { presentFixture, presentListing } from './presenter.js';

const parts = () => [{ association: 'request' }, { association: 'offer' }, party('owner'), party('charterer')];

export const listFixtures = (actor, { status, ...page }) =>
  fixtureParties.list(actor.companyId, page, { where: status && { status }, include: parts() }, (fixture) =>
    presentFixture(fixture, actor),
  );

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
  const options = { where: { vesselId }, include: parts(), order: NEWEST_FIRST };
  return {
    ...(await findRowPage(Fixture, page, options, (fixtures) => fixtures.map((one) => presentFixture(one, actor)))),
    listing: listing && presentListing(listing, actor),
    actions: vessel.status === 'idle' && !listing ? ['list'] : [],
  };
}
