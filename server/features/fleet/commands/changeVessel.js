import { ROW_LOCK } from '#platform/database/transaction.js';
import { conflict } from '#platform/errors.js';
import { assertImoIsFree } from '../imoNumbers.js';
import { findVessel } from '../policy.js';
import { saveVessel } from './saveVessel.js';

export async function changeVessel(actor, id, changes) {
  const vessel = await findVessel(actor, id, { lock: ROW_LOCK });
  if (changes.status && vessel.status === 'chartered') {
    throw conflict(`${vessel.name} is chartered. Its status changes when the fixture ends.`);
  }
  if (changes.imo && changes.imo !== vessel.imo) await assertImoIsFree(actor.companyId, changes.imo);
  await saveVessel(vessel, changes);
  return vessel;
}
