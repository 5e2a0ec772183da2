import { ROW_LOCK } from '#platform/database/transaction.js';
import { conflict } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { assertImoIsFree } from '../imoNumbers.js';
import { findVessel, vesselAudience } from '../policy.js';

export async function changeVessel(actor, id, changes) {
  const vessel = await findVessel(actor, id, { lock: ROW_LOCK });
  if (changes.status && vessel.status === 'chartered') {
    throw conflict(`${vessel.name} is chartered. Its status changes when the fixture ends.`);
  }
  if (changes.imo && changes.imo !== vessel.imo) await assertImoIsFree(actor.companyId, changes.imo);
  await vessel.update(changes);
  await announceChange(vesselAudience(vessel), 'vessel', id);
  return vessel;
}
