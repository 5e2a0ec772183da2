import { moveUser } from '#features/accounts/commands/joinCompany.js';
import { notify } from '#features/notifications/notify.js';
import { announceChange } from '#platform/realtime/publish.js';
import { describeMembership } from '../invitationMail.js';
import { assertAnAdminRemains, validateMembership, findColleague, lockAsAdmin } from '../policy.js';
import { forgetInvitations } from './withdrawInvitation.js';

export async function changeColleague(actor, id, changes) {
  await lockAsAdmin(actor);
  const user = await findColleague(actor, id);
  const membership = await validateMembership(actor, changes);
  if (membership.companyRole === user.companyRole && membership.vesselId === user.vesselId) return user;
  if (membership.companyRole !== 'admin') {
    await assertAnAdminRemains(user);
    await forgetInvitations({ inviterId: id });
  }

  await moveUser(user, membership);
  await user.reload();
  await notify(
    { userIds: [id], except: actor.userId },
    {
      kind: 'account',
      title: 'Your role has changed',
      body: `You are now ${describeMembership(user)} at ${actor.companyName}.`,
      linkedType: 'user',
      linkedId: id,
    },
  );
  await announceChange({ companyIds: [actor.companyId] }, 'company', actor.companyId);
  return user;
}
