import { earnPoints, takeBackPoints } from '#features/points/points.js';
import { Referral } from '#models/referrals.js';
import { ROW_LOCK } from '#platform/database/transaction.js';

/** A referral is qualified, and its points stand, while the invited company has a live order. */
export async function settleReferral(companyId, hasLiveOrder) {
  const referral = await Referral.findOne({ where: { inviteeCompanyId: companyId }, lock: ROW_LOCK });
  if (!referral) return;
  // Asked under the lock, so that an order placed and another cancelled at once leave the right answer.
  const status = (await hasLiveOrder()) ? 'qualified' : 'joined';
  if (status === referral.status) return;

  await referral.update({ status });
  if (status === 'joined') return void (await takeBackPoints('referral_qualified', companyId));
  const inviter = await referral.getInviter();
  await earnPoints({ userId: inviter.id, companyId: inviter.companyId }, 'referral_qualified', companyId);
}
