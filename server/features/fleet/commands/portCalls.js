import { ETD_BEFORE_ETA } from '#domain/portCalls.js';
import { normalisePort } from '#domain/ports.js';
import { PortCall } from '#models/fleet.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { invalidField } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findVessel, vesselAudience } from '../policy.js';

const announceCalls = (vessel) => announceChange(vesselAudience(vessel), 'vessel', vessel.id);

export async function addPortCall(actor, vesselId, details) {
  const vessel = await findVessel(actor, vesselId, { lock: ROW_LOCK });
  const call = await PortCall.create({ ...details, port: normalisePort(details.port), vesselId });
  await announceCalls(vessel);
  return call;
}

export async function savePortCall({ vessel, call }, changes) {
  call.set({ ...changes, port: normalisePort(changes.port ?? call.port) });
  if (call.etd < call.eta) throw invalidField('etd', ETD_BEFORE_ETA);
  await call.save();
  await announceCalls(vessel);
}

export async function erasePortCall({ vessel, call }) {
  await call.destroy();
  await announceCalls(vessel);
}
