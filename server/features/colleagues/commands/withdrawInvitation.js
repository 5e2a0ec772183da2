import { Invitation } from '#models/invitations.js';
import { notFound } from '#platform/errors.js';

export const forgetInvitations = (where) => Invitation.destroy({ where });

export async function withdrawInvitation({ companyId }, id) {
  if (!(await forgetInvitations({ id, companyId }))) throw notFound('invitation');
}
