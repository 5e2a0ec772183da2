export const companies = {
  load: () => import('../../screens/companies'),
  screens: {
    Company: { path: 'companies/:id', parent: 'Home' },
    Review: { path: 'review/:type/:id', parent: 'Home' },
  },
  records: { company: 'Company' },
};
