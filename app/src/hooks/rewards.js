import { newId } from '../device/newId';
import { useList } from '../query/useList';
import { rewardsService } from '../services/rewardsService';
import { useConfirmedWrite } from './bids';

export const usePointsHistory = (params) => useList(rewardsService.history(params));

export const useLeaderboard = (params) => useList(rewardsService.leaderboard(params));

export const useRewards = () => useList(rewardsService.rewards());

export const useRedemptions = () => useList(rewardsService.redemptions());

export const useRedeem = () => useConfirmedWrite((reward) => rewardsService.redeem(reward, newId()));

export const useCancelRedemption = () => useConfirmedWrite(rewardsService.cancel);

/** What is left of a balance once the redemptions that wait on this device are sent. */
export const balanceAfter = (balance, redemptions) =>
  redemptions
    .filter(({ isUnsent, status }) => isUnsent && status === 'requested')
    .reduce((left, { cost }) => left - cost, balance);
