export const shell = {
  load: () => import('../../screens/shell'),
  screens: {
    More: { path: 'more', menu: { icon: 'menu', tabFor: ['everyone'] } },
    NotFound: { path: '*' },
  },
};
