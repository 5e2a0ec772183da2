import { announceChange, recheckSockets } from '#platform/realtime/publish.js';
import { setPushToken } from '../sessions.js';
import { lockOwnAccount } from './proveIdentity.js';

const FORMER_DETAILS_KEPT = 10;

export const personalDetailsOf = ({ name, email, phone, companyId }) => ({ name, email, phone, companyId });

export function saveUser(user, changes) {
  const before = personalDetailsOf(user);
  user.set(changes);
  if (Object.keys(before).some((field) => user.changed(field))) {
    user.formerDetails = [before, ...user.formerDetails].slice(0, FORMER_DETAILS_KEPT);
  }
  return user.save();
}

export async function changeUser(actor, { pushToken, ...details }) {
  const user = await lockOwnAccount(actor);
  await saveUser(user, details);
  if (pushToken !== undefined) await setPushToken(actor, pushToken);
  if (details.name) await recheckSockets([user.id]);
  await announceChange({ userIds: [user.id] }, 'user', user.id);
}
