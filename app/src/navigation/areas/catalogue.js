export const catalogue = {
  load: () => import('../../screens/catalogue'),
  screens: {
    Catalogue: { path: 'catalogue', menu: { icon: 'book', for: ['owner', 'crew'] } },
    RequestCatalogue: { path: 'requests/draft/:id/catalogue', parent: 'RequestEditor' },
  },
};
