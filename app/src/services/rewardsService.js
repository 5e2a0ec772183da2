import { t } from 'i18next';

const decision = (name, { id }, body) => ({ method: 'POST', path: `/staff/redemptions/${id}/${name}`, body });

export const rewardsService = {
  history: (params) => ({ path: '/points', params }),
  leaderboard: (params) => ({ path: '/leaderboard', params }),
  rewards: () => ({ path: '/rewards' }),
  redemptions: () => ({ path: '/redemptions', type: 'redemption' }),
  redeem: ({ id: rewardId, name, cost }, id) => ({
    method: 'POST',
    path: '/redemptions',
    body: { id, rewardId, cost },
    record: { type: 'redemption', id },
    creates: true,
    preview: { rewardId, name, cost, status: 'requested', at: new Date().toISOString() },
    label: t('rewards:outbox.redeem', { name }),
  }),
  cancel: ({ id, name }) => ({
    method: 'POST',
    path: `/redemptions/${id}/cancel`,
    record: { type: 'redemption', id },
    preview: { status: 'cancelled', actions: [] },
    label: t('rewards:outbox.cancel', { name }),
  }),
};

export const staffRewardsService = {
  rewards: () => ({ path: '/staff/rewards' }),
  save: (id, body) =>
    id ? { method: 'PATCH', path: `/staff/rewards/${id}`, body } : { method: 'POST', path: '/staff/rewards', body },
  redemptions: (params) => ({ path: '/staff/redemptions', params }),
  redemption: (id) => ({ path: `/staff/redemptions/${id}` }),
  fulfil: (redemption, body) => decision('fulfil', redemption, body),
  decline: (redemption, reason) => decision('decline', redemption, { reason }),
};
