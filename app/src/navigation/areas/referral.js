export const referral = {
  load: () => import('../../screens/referral'),
  screens: { Referral: { path: 'referral', menu: { icon: 'person-add', for: ['everyone'], group: 'account' } } },
  records: { referral: 'Referral' },
};
