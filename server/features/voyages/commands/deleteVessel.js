import { retireVessel } from '#features/fleet/commands/retireVessel.js';
import { findVessel } from '#features/fleet/policy.js';
import { ROW_LOCK } from '#platform/database/transaction.js';

export async function deleteVessel(actor, id) {
  const vessel = await findVessel(actor, id, { lock: ROW_LOCK });
  await retireVessel(vessel);
}
