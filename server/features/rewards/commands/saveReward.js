import { countOf } from '#domain/countOf.js';
import { logStaffAction } from '#features/operator/staffLog.js';
import { Reward } from '#models/rewards.js';
import { findReward } from '../policy.js';

async function logged(actor, action, reward) {
  await logStaffAction(actor, `rewards.${action}`, { subject: reward.name, note: countOf(reward.cost, 'point') });
  return reward;
}

export const addReward = async (actor, fields) => logged(actor, 'added', await Reward.create(fields));

export async function changeReward(actor, id, changes) {
  const reward = await findReward(id);
  const action = reward.onOffer && changes.onOffer === false ? 'withdrawn' : 'changed';
  return logged(actor, action, await reward.update(changes));
}
