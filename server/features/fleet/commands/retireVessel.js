import { announceChange } from '#platform/realtime/publish.js';
import { vesselAudience } from '../policy.js';

export async function retireVessel(vessel) {
  await vessel.update({ deletedAt: new Date() });
  await announceChange(vesselAudience(vessel), 'vessel', vessel.id);
}
