import { Vessel } from '#models/fleet.js';
import { announceChange } from '#platform/realtime/publish.js';
import { assertImoIsFree } from './assertImoIsFree.js';

export async function addVessel({ companyId }, particulars) {
  await assertImoIsFree(companyId, particulars.imo);
  const vessel = await Vessel.create({ ...particulars, companyId });
  await announceChange({ companyIds: [companyId] }, 'vessel', vessel.id);
  return vessel;
}
