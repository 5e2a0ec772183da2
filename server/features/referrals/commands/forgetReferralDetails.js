import { Referral, ReferralCode } from '#models/referrals.js';

/** For a deleted account: its code stops working, and whoever invited it keeps the referral without the address. */
export async function forgetReferralDetails(userId, emails) {
  await ReferralCode.destroy({ where: { userId } });
  await Referral.update({ inviteeEmail: null }, { where: { inviteeEmail: emails } });
}
