const page = (path) => ({ path: `profile/${path}`, parent: 'Profile' });
const alsoForStaff = (path) => ({ ...page(path), phases: ['staff', 'member'] });

export const profile = {
  load: () => import('../../screens/profile'),
  screens: {
    Profile: { path: 'profile', menu: { icon: 'person', for: ['everyone'], group: 'account' } },
    OwnDetails: page('details'),
    ChangeEmail: alsoForStaff('email'),
    ConfirmEmail: alsoForStaff('confirm-email'),
    ChangePassword: alsoForStaff('password'),
    CompanyDetails: page('company'),
    SupplyPorts: page('supply-ports'),
    Colleagues: page('colleagues'),
    LeaveCompany: page('leave'),
    DeleteAccount: { ...page('delete'), phases: ['setup', 'staff', 'member'] },
  },
  records: { user: 'Profile', colleague: 'Colleagues' },
};
