import { moveUser } from '#features/accounts/commands/joinCompany.js';
import { notify } from '#features/notifications/notify.js';
import { announceChange } from '#platform/realtime/publish.js';
import { describePlace } from '../invitationMail.js';
import { assertAnAdminRemains, checkedPlace, findColleague, lockAsAdmin } from '../policy.js';
import { forgetInvitations } from './withdrawInvitation.js';

export async function changeColleague(actor, id, wanted) {
  await lockAsAdmin(actor);
  const user = await findColleague(actor, id);
  const place = await checkedPlace(actor, wanted);
  if (place.companyRole === user.companyRole && place.vesselId === user.vesselId) return user;
  if (place.companyRole !== 'admin') {
    await assertAnAdminRemains(user);
    await forgetInvitations({ inviterId: id });
  }

  await moveUser(user, place);
  await user.reload();
  await notify(
    { userIds: [id], except: actor.userId },
    {
      kind: 'account',
      title: 'Your role has changed',
      body: `You are now ${describePlace(user)} at ${actor.companyName}.`,
      linkedType: 'user',
      linkedId: id,
    },
  );
  await announceChange({ companyIds: [actor.companyId] }, 'company', actor.companyId);
  return user;
}
