import { POINTS } from '#domain/points.js';
import { earnPoints, takeBackPoints } from '#features/points/points.js';
import { PointsEntry } from '#models/points.js';
import { Referral } from '#models/referrals.js';
import { findInstance } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { tellInviter } from './tellInviter.js';

// An order's points stand while it is live, whether it is for stores, freight or a charter.
const hasLiveOrder = async (companyId) =>
  Boolean(await PointsEntry.findOne({ where: { companyId, action: 'order_placed', takenBackAt: null }, raw: true }));

/** Call it after an order's points are settled. A referral is qualified while the invited company has a live order. */
export async function settleReferral(companyId) {
  const referral = await findInstance(Referral, { where: { inviteeCompanyId: companyId }, lock: ROW_LOCK });
  if (!referral) return;
  // Asked under the lock, so that an order placed and another cancelled at once leave the right answer.
  const status = (await hasLiveOrder(companyId)) ? 'qualified' : 'joined';
  if (status === referral.status) return;
  await (status === 'qualified' ? qualify : disqualify)(referral);
}

async function qualify(referral) {
  const inviter = await referral.getInviter();
  // A company cannot refer itself, so an inviter who has since joined it earns nothing.
  if (inviter.companyId === referral.inviteeCompanyId) return;
  await referral.update({ status: 'qualified' });
  await earnPoints(
    { userId: inviter.id, companyId: inviter.companyId },
    'referral_qualified',
    referral.inviteeCompanyId,
  );
  const title = `You have earned ${POINTS.referral_qualified} points`;
  await tellInviter(referral, title, 'A company that you invited has placed its first order.');
}

async function disqualify(referral) {
  await referral.update({ status: 'joined' });
  await takeBackPoints('referral_qualified', referral.inviteeCompanyId);
  const title = `${POINTS.referral_qualified} referral points were taken back`;
  await tellInviter(
    referral,
    title,
    'The order that earned them was cancelled. They return with that company’s next order.',
  );
}
