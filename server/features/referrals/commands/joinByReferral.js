import { User } from '#models/accounts.js';
import { Referral, ReferralCode } from '#models/referrals.js';
import { invalidField } from '#platform/errors.js';

export async function joinByReferral(userId, companyId, code) {
  const owner = await ReferralCode.findByPk(code.toUpperCase());
  if (!owner) throw invalidField('referralCode', 'This referral code is not known. Check it, or leave it empty.');
  if (owner.userId === userId) throw invalidField('referralCode', 'You cannot use your own referral code.');

  const { email } = await User.findByPk(userId);
  await Referral.create({
    inviterId: owner.userId,
    inviteeEmail: email,
    inviteeCompanyId: companyId,
    status: 'joined',
  });
}
