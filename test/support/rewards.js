import { randomUUID } from 'node:crypto';
import { earnPoints } from '#features/points/points.js';
import { inTransaction } from '#platform/database/transaction.js';

/** Gives an account the points of each action, without the trade behind it. */
export const givePoints = ({ user, company }, ...actions) =>
  inTransaction(async () => {
    for (const action of actions) await earnPoints({ userId: user.id, companyId: company.id }, action, randomUUID());
  });

export const getPoints = async (account) => (await account.get('/me')).points;

export const createReward = (staff, fields) =>
  staff.post('/staff/rewards', { name: 'Crew welfare parcel', cost: 100, ...fields });

export const redeem = (account, { id, cost }) => account.post('/redemptions', { rewardId: id, cost });

export async function createRedemption(account, staff) {
  await givePoints(account, 'referral_qualified');
  return redeem(account, await createReward(staff));
}
