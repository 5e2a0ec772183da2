import { saveVessel } from './saveVessel.js';

/** A second fixture keeps the status that the vessel had before its first. */
export async function markChartered(vessel) {
  if (vessel.status === 'chartered') return;
  await saveVessel(vessel, { status: 'chartered', statusBeforeCharter: vessel.status });
}

export const clearChartered = (vessel) =>
  saveVessel(vessel, { status: vessel.statusBeforeCharter, statusBeforeCharter: null });
