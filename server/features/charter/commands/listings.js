import { listingTable } from '#domain/charter.js';
import { normalisePort } from '#domain/ports.js';
import { findVessel } from '#features/fleet/policy.js';
import { CharterListing, getListedVesselFields } from '#models/charter.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, conflict } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findOwnListing } from '../policy.js';

const announce = ({ id, ownerId }) => announceChange({ companyIds: [ownerId] }, 'charter_listing', id);

export async function listVessel(actor, fields) {
  const vessel = await findVessel(actor, fields.vesselId, { lock: ROW_LOCK });
  if (vessel.status !== 'idle')
    throw conflict(`Only an idle vessel can be listed, and ${vessel.name} is ${vessel.status}.`);
  if (await CharterListing.findOne({ where: { vesselId: vessel.id, status: 'open' } })) {
    throw conflict(`${vessel.name} is already listed.`);
  }
  const listing = await CharterListing.create({
    ...fields,
    ...getListedVesselFields(vessel),
    ownerId: actor.companyId,
    openPort: normalisePort(fields.openPort),
  });
  await announce(listing);
  return listing;
}

async function update(actor, id, action, changes) {
  const listing = await findOwnListing(actor, id, { lock: ROW_LOCK });
  assertAllowed(listingTable, action, 'owner', listing);
  await announce(await listing.update(changes));
}

export const changeListing = (actor, id, { openPort, ...changes }) =>
  update(actor, id, 'edit', { ...changes, ...(openPort && { openPort: normalisePort(openPort) }) });

export const withdrawListing = (actor, id) => update(actor, id, 'withdraw', { status: 'withdrawn' });

export const endListings = (where, status) =>
  CharterListing.update({ status }, { where: { ...where, status: 'open' } });
