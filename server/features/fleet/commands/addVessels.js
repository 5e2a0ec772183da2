import { Vessel } from '#models/fleet.js';
import { announceChange } from '#platform/realtime/publish.js';
import { assertImoIsFree, assertImosAreFree } from '../imoNumbers.js';

async function createVessels(companyId, list) {
  const vessels = await Vessel.bulkCreate(list.map((particulars) => ({ ...particulars, companyId })));
  await announceChange({ companyIds: [companyId] }, 'vessel', vessels[0].id);
  return vessels;
}

export async function addVessel({ companyId }, particulars) {
  await assertImoIsFree(companyId, particulars.imo);
  const [vessel] = await createVessels(companyId, [particulars]);
  return vessel;
}

export async function addVessels({ companyId }, list) {
  await assertImosAreFree(companyId, list);
  return createVessels(companyId, list);
}
