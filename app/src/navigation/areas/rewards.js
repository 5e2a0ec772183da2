export const rewards = {
  load: () => import('../../screens/rewards'),
  screens: {
    Rewards: { path: 'rewards', menu: { icon: 'trophy', for: ['everyone'], group: 'account' } },
    Leaderboard: { path: 'rewards/leaderboard', parent: 'Rewards' },
    PointsHistory: { path: 'rewards/history', parent: 'Rewards' },
    Redemptions: { path: 'rewards/redeemed', parent: 'Rewards' },
  },
  records: { redemption: 'Redemptions' },
};
