import { Op } from 'sequelize';
import { findVessel } from '#features/fleet/policy.js';
import { Company, User } from '#models/accounts.js';
import { Invitation } from '#models/invitations.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { ApiError, conflict, notFound } from '#platform/errors.js';
import { companyAdmin } from '#platform/http/policies.js';

/** Every change to a company's people holds this lock, so two admins cannot remove each other. */
export const lockCompany = (companyId) => Company.findByPk(companyId, { lock: ROW_LOCK });

/** Checks again, under the lock, that the caller is an admin. */
export async function lockAsAdmin(actor) {
  await lockCompany(actor.companyId);
  companyAdmin.enforce(await User.findByPk(actor.userId));
}

export async function findColleague({ companyId }, id) {
  const user = await User.findOne({ where: { id, companyId }, include: 'vessel' });
  if (!user) throw notFound('colleague');
  return user;
}

export const countOthers = ({ id, companyId }, where) =>
  User.count({ where: { ...where, companyId, id: { [Op.ne]: id } } });

export async function assertAnAdminRemains(user) {
  if (user.companyRole !== 'admin' || (await countOthers(user, { companyRole: 'admin' }))) return;
  throw conflict('You are your company’s only admin. Make a colleague an admin first.', { code: 'last_admin' });
}

/** A role with, for crew alone, a vessel of the caller's fleet. */
export const validateMembership = async (actor, { companyRole, vesselId }) => ({
  companyRole,
  vesselId: companyRole === 'crew' ? (await findVessel(actor, vesselId)).id : null,
});

export const openInvitations = () => ({ expiresAt: { [Op.gt]: new Date() } });

export const findOpenInvitation = (where) =>
  Invitation.findOne({ where: { ...where, ...openInvitations() }, include: ['company', 'vessel'] });

export async function findInvitationByCode(code) {
  const invitation = await findOpenInvitation({ code });
  if (invitation && !invitation.vessel?.deletedAt) return invitation;
  throw new ApiError(404, 'not_found', 'This invitation has expired, or was used or withdrawn. Ask for a new one.');
}
