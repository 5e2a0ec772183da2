import { forgetCodes } from '../codes.js';
import { endOtherSessions } from '../sessions.js';
import { lockOwnAccount } from './proveIdentity.js';

export async function changePassword(actor, passwordHash) {
  const user = await lockOwnAccount(actor);
  await user.update({ passwordHash });
  await forgetCodes({ userId: user.id, purpose: 'reset_password' });
  await endOtherSessions(actor);
}
