import { Platform } from 'react-native';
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
    ...(Platform.OS === 'web' && {
      StaffEntry: { path: 'staff/enter', bare: true, phases: ['signedOut', 'setup', 'staff', 'member'] },
    }),
  },
  records: {
    staff_queue: 'StaffQueue',
    staff_ticket: 'StaffTicket',
    staff_dispute: 'StaffDispute',
    staff_consultation: 'StaffConsultation',
  },
};
