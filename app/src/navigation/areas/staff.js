import { consolePages } from '../consolePages';

const screens = Object.fromEntries(
  Object.entries(consolePages).map(([name, { path, parent }]) => [
    name,
    { path: path ? `staff/${path}` : 'staff', parent, bare: true, phases: ['staff', 'member'] },
  ]),
);

export const staff = {
  load: () => import('../../screens/staff'),
  screens: {
    ...screens,
    StaffQueue: { ...screens.StaffQueue, menu: { icon: 'shield-checkmark', for: ['staff'], group: 'account' } },
  },
  records: {
    staff_queue: 'StaffQueue',
    staff_ticket: 'StaffTicket',
    staff_dispute: 'StaffDispute',
    staff_consultation: 'StaffConsultation',
    staff_banner: 'StaffBanners',
    staff_redemption: 'StaffRewards',
  },
};
