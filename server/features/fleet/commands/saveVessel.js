import { CharterListing, getListedVesselFields, OPEN_LISTING } from '#models/charter.js';
import { updateRows } from '#platform/database/rowWrites.js';
import { announceChange } from '#platform/realtime/publish.js';
import { vesselAudience } from '../policy.js';

/** Applies `changes` to a locked vessel and to its open listing. Every change to a vessel goes through here. */
export async function saveVessel(vessel, changes) {
  await vessel.update(changes);
  await updateRows(CharterListing, getListedVesselFields(vessel), { vesselId: vessel.id, ...OPEN_LISTING });
  await announceChange(vesselAudience(vessel), 'vessel', vessel.id);
}
