import { settings } from '#platform/settings.js';

const presentMembership = ({ companyRole, vesselId, vessel }) => ({
  companyRole,
  vesselId,
  vesselName: vessel?.name ?? null,
});

function actionsOn(user, actor) {
  if (actor.companyRole !== 'admin') return [];
  return user.id === actor.userId ? ['change'] : ['change', 'remove'];
}

export const presentColleague = (user, actor) => ({
  id: user.id,
  name: user.name,
  email: user.email,
  phone: user.phone,
  ...presentMembership(user),
  actions: actionsOn(user, actor),
});

export const invitationLink = ({ code }) => `${settings.publicUrl}/join/${code}`;

export const presentInvitation = (invitation) => ({
  id: invitation.id,
  companyName: invitation.company.name,
  email: invitation.email,
  ...presentMembership(invitation),
  expiresAt: invitation.expiresAt,
});
