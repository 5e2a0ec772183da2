export const compare = {
  load: () => import('../../screens/compare'),
  screens: {
    Compare: { path: 'requests/:id/compare', parent: 'Request' },
  },
};
