import { redemptionLife } from '#domain/rewards.js';

export const presentReward = ({ id, name, description, cost, onOffer }) => ({ id, name, description, cost, onOffer });

function presentTo(side, redemption) {
  const { id, userId, rewardId, name, cost, status, note, at } = redemption;
  return { id, userId, rewardId, name, cost, status, note, at, actions: redemptionLife.actions(side, redemption) };
}

export const presentRedemption = (redemption) => presentTo('user', redemption);

export const presentRedemptionToStaff = (redemption) => ({
  ...presentTo('staff', redemption),
  userName: redemption.user.name,
  userEmail: redemption.user.email,
  companyId: redemption.companyId,
  companyName: redemption.company.name,
  companyAddress: redemption.company.address,
});
