import { announceChange, recheckSockets } from '#platform/realtime/publish.js';
import { setPushToken } from '../sessions.js';
import { lockOwnAccount } from './proveIdentity.js';

export async function changeUser(actor, { pushToken, ...details }) {
  const user = await lockOwnAccount(actor);
  await user.update(details);
  if (pushToken !== undefined) await setPushToken(actor, pushToken);
  if (details.name) await recheckSockets([user.id]);
  await announceChange({ userIds: [user.id] }, 'user', user.id);
}
