import { announceChange } from '#platform/realtime/publish.js';
import { vesselAudience } from '../policy.js';

async function setStatus(vessel, status, statusBeforeCharter) {
  await vessel.update({ status, statusBeforeCharter });
  await announceChange(vesselAudience(vessel), 'vessel', vessel.id);
}

/** A second fixture keeps the status that the vessel had before its first. */
export async function markChartered(vessel) {
  if (vessel.status !== 'chartered') await setStatus(vessel, 'chartered', vessel.status);
}

export const clearChartered = (vessel) => setStatus(vessel, vessel.statusBeforeCharter, null);
