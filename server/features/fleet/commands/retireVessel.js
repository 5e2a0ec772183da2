import { announceChange } from '#platform/realtime/publish.js';

export async function retireVessel(vessel) {
  await vessel.update({ deletedAt: new Date() });
  await announceChange({ companyIds: [vessel.companyId], crewOf: vessel.id }, 'vessel', vessel.id);
}
