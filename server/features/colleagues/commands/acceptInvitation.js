import { joinCompany } from '#features/accounts/commands/joinCompany.js';
import { lockOwnAccount } from '#features/accounts/commands/proveIdentity.js';
import { notify } from '#features/notifications/notify.js';
import { conflict } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { describeMembership } from '../invitationMail.js';
import { findInvitationByCode, lockCompany } from '../policy.js';
import { withdrawInvitation } from './withdrawInvitation.js';

/** Gives the id of the company that was joined. */
export async function acceptInvitation(actor, code) {
  const invitation = await findInvitationByCode(code);
  const { companyId, email, inviterId } = invitation;
  await lockCompany(companyId);
  const user = await lockOwnAccount(actor);
  if (email && email !== user.email) throw conflict(`This invitation is for ${email}. Sign in with that address.`);

  await withdrawInvitation(invitation, invitation.id);
  await joinCompany(user.id, invitation);
  await notify(
    { userIds: [inviterId] },
    {
      kind: 'account',
      title: 'A colleague has joined',
      body: `Your invitation to join as ${describeMembership(invitation)} was accepted.`,
      linkedType: 'colleague',
      linkedId: user.id,
    },
  );
  await announceChange({ companyIds: [companyId] }, 'company', companyId);
  return companyId;
}
