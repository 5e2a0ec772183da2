import { POINTS } from '#domain/points.js';
import { User } from '#models/accounts.js';
import { Referral, ReferralCode } from '#models/referrals.js';
import { invalidField } from '#platform/errors.js';
import { tellInviter } from './tellInviter.js';

export async function joinByReferral(userId, companyId, code) {
  const owner = await ReferralCode.findByPk(code.toUpperCase().replace(/[\s-]/g, ''));
  if (!owner) throw invalidField('referralCode', 'This referral code is not known. Check it, or leave it empty.');
  if (owner.userId === userId) throw invalidField('referralCode', 'You cannot use your own referral code.');

  const invitation = { inviterId: owner.userId, inviteeEmail: (await User.findByPk(userId)).email, status: 'invited' };
  const [referral] = await Referral.findOrBuild({ where: invitation });
  await referral.set({ inviteeCompanyId: companyId, status: 'joined' }).save();
  await tellInviter(
    referral,
    'A company has joined with your code',
    `Its first order earns you ${POINTS.referral_qualified} points.`,
  );
}
