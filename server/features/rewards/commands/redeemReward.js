import { countOf } from '#domain/countOf.js';
import { lockOwnAccount } from '#features/accounts/commands/proveIdentity.js';
import { notify } from '#features/notifications/notify.js';
import { pointsBalance, spendPoints } from '#features/points/points.js';
import { Redemption } from '#models/rewards.js';
import { conflict } from '#platform/errors.js';
import { announceChange } from '#platform/realtime/publish.js';
import { findReward } from '../policy.js';

export async function redeemReward(actor, { id, rewardId, cost: seenCost }) {
  const { userId, companyId } = actor;
  const { name, cost, onOffer } = await findReward(rewardId);
  if (!onOffer) throw conflict('This reward is no longer on offer.');
  if (seenCost && seenCost !== cost) throw conflict(`This reward now costs ${countOf(cost, 'point')}.`);

  // A user's redemptions take turns, so that each sees what the one before has spent.
  await lockOwnAccount(actor);
  const missing = cost - (await pointsBalance(userId));
  if (missing > 0) {
    throw conflict(`You need ${countOf(missing, 'more point')} for this reward.`, { code: 'not_enough_points' });
  }

  const redemption = await Redemption.create({ id, userId, companyId, rewardId, name, cost });
  await spendPoints(userId, redemption.id, cost);
  await announceChange({ userIds: [userId], staff: true }, 'redemption', redemption.id);
  await notify(
    { staff: true, except: userId },
    {
      kind: 'support',
      title: 'Reward to fulfil',
      body: `${actor.companyName} · ${name}`,
      linkedType: 'staff_redemption',
      linkedId: redemption.id,
    },
  );
  return redemption;
}
