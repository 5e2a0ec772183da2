import { Op } from 'sequelize';
import { Referral, ReferralCode } from '#models/referrals.js';

/**
 * For a deleted account: its code stops working, and invitations from or to it go. A referral that brought a company
 * stays, without the address.
 */
export async function forgetReferralDetails(userId, emails) {
  const where = { [Op.or]: [{ inviterId: userId }, { inviteeEmail: emails }] };
  await ReferralCode.destroy({ where: { userId } });
  await Referral.destroy({ where: { ...where, status: 'invited' } });
  await Referral.update({ inviteeEmail: null }, { where });
}
