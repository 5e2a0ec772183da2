import { fulfilmentSchema, rewardSchema } from '#domain/schemas/rewards.js';
import { useList } from '../query/useList';
import { useRecord } from '../query/useRecord';
import { staffRewardsService as service } from '../services/rewardsService';
import { filledFrom } from './bids';
import { useStaffAction, useStaffForm } from './staff';

export const useAllRewards = () => useList(service.rewards());

export const useAllRedemptions = (status) => useList(service.redemptions({ status }));

export const useStaffRedemption = (id) => useRecord(service.redemption(id));

export const useRewardForm = (reward, onDone) =>
  useStaffForm({
    schema: rewardSchema,
    defaultValues: filledFrom({ name: '', description: '', cost: null, onOffer: true }, reward),
    describe: (values) => service.save(reward.id, values),
    onDone,
  });

export const useFulfilmentForm = (id, onDone) =>
  useStaffForm({
    schema: fulfilmentSchema,
    defaultValues: { note: '' },
    describe: (values) => service.fulfil({ id }, values),
    onDone,
  });

export const useDeclineRedemption = () => useStaffAction(service.decline);
