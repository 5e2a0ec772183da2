const page = (path) => ({ path: `profile/${path}`, parent: 'Profile' });

export const profile = {
  load: () => import('../../screens/profile'),
  screens: {
    Profile: { path: 'profile', menu: { icon: 'person', for: ['everyone'], group: 'account' } },
    OwnDetails: page('details'),
    ChangeEmail: page('email'),
    ConfirmEmail: page('confirm-email'),
    ChangePassword: page('password'),
    CompanyDetails: page('company'),
    SupplyPorts: page('supply-ports'),
    Colleagues: page('colleagues'),
    LeaveCompany: page('leave'),
    DeleteAccount: { ...page('delete'), phases: ['setup', 'member'] },
  },
  records: { user: 'Profile', colleague: 'Colleagues' },
};
