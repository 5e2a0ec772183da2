export const banners = {
  load: () => import('../../screens/banners'),
  screens: {
    Banners: { path: 'banners', menu: { icon: 'megaphone', tabFor: ['supplier'] } },
    BannerEditor: { path: 'banners/edit', parent: 'Banners' },
    Banner: { path: 'banners/:id', parent: 'Banners' },
  },
  records: { banner: 'Banner' },
};
