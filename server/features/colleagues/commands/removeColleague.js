import { moveUser } from '#features/accounts/commands/joinCompany.js';
import { endAllSessions } from '#features/accounts/sessions.js';
import { conflict } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findColleague, lockAsAdmin } from '../policy.js';
import { forgetInvitations } from './withdrawInvitation.js';

/** The account stays, with no company. Call it under the company's lock. */
export async function takeOutOfCompany(user) {
  const { id, companyId } = user;
  await forgetInvitations({ inviterId: id });
  await moveUser(user, { companyId: null, companyRole: null, vesselId: null });
  await endAllSessions(id);
  await announceChange({ companyIds: [companyId] }, 'company', companyId);
}

export async function removeColleague(actor, id) {
  if (id === actor.userId) throw conflict('You cannot remove yourself. Leave the company from your profile.');
  await lockAsAdmin(actor);
  await takeOutOfCompany(await findColleague(actor, id));
}
