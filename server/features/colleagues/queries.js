import { literal } from 'sequelize';
import { User } from '#models/accounts.js';
import { Invitation } from '#models/invitations.js';
import { findRowPage, NEWEST_FIRST } from '#platform/http/paging.js';
import { openInvitations } from './policy.js';
import { invitationLink, presentColleague, presentInvitation } from './presenter.js';

export function listColleagues(actor, page) {
  const options = {
    where: { companyId: actor.companyId },
    include: ['vessel'],
    order: [literal('lower(users.name)'), 'id'],
  };
  return findRowPage(User, page, options, (users) => users.map((user) => presentColleague(user, actor)));
}

/** Only its maker sees a link, and it ends with their time as an admin: nobody leaves with a way back in. */
export function listInvitations({ userId, companyId }, page) {
  const options = { where: { companyId, ...openInvitations() }, include: ['company', 'vessel'], order: NEWEST_FIRST };
  return findRowPage(Invitation, page, options, (invitations) =>
    invitations.map((invitation) => ({
      ...presentInvitation(invitation),
      link: invitation.inviterId === userId ? invitationLink(invitation) : null,
    })),
  );
}

/** Null once the invitation is used or withdrawn. */
export async function readInvitationLink({ userId }, id) {
  const invitation = await Invitation.findOne({ where: { id, inviterId: userId } });
  return invitation && invitationLink(invitation);
}
