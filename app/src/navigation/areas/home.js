export const home = {
  load: () => import('../../screens/home'),
  screens: {
    Home: { path: '', menu: { icon: 'grid', tabFor: ['everyone'] } },
  },
};
