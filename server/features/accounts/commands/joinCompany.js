import { forgetNotifications } from '#features/notifications/commands/forgetNotifications.js';
import { deletePersonalThreads } from '#features/threads/commands/deleteThreads.js';
import { User } from '#models/accounts.js';
import { conflict } from '#platform/errors.js';
import { recheckSockets } from '#platform/realtime/publish.js';
import { saveUser } from './changeUser.js';

export async function joinCompany(userId, { companyId, companyRole, vesselId = null }) {
  const [joined] = await User.update({ companyId, companyRole, vesselId }, { where: { id: userId, companyId: null } });
  if (!joined) throw conflict('You already belong to a company.');
  await recheckSockets([userId]);
}

/** Gives a user another role, vessel or company. What they were told goes if they may no longer see its records. */
export async function moveUser(user, membership) {
  await saveUser(user, membership);
  if (!user.companyId || user.companyRole === 'crew') {
    await forgetNotifications(user.id);
    await deletePersonalThreads(user.id);
  }
  await recheckSockets([user.id]);
}
