import { Redemption, Reward } from '#models/rewards.js';
import { findInstance } from '#platform/database/plainRows.js';
import { notFound } from '#platform/errors.js';

export async function findReward(id) {
  const reward = await findInstance(Reward, { where: { id } });
  if (!reward) throw notFound('reward');
  return reward;
}

export async function findRedemption(options) {
  const redemption = await Redemption.findOne(options);
  if (!redemption) throw notFound('redemption');
  return redemption;
}
