/**
 * The Staff Console's pages, with their paths under `/staff`. One with a `group` is in the sidebar, where it counts the
 * types of `work` that it handles. The work queue opens such work on the page's `record` screen, or else on the page
 * itself, with `{id}`. A page without a group names its `parent`. One that `hasTwoColumns` has no sidebar on a tablet.
 */
export const consolePages = {
  StaffQueue: { path: '', group: 'work', icon: 'file-tray-full', label: 'staff:queue.title' },
  StaffTickets: {
    path: 'tickets',
    group: 'work',
    icon: 'help-buoy',
    label: 'staff:work.ticket_other',
    work: ['ticket'],
    record: 'StaffTicket',
  },
  StaffTicket: { path: 'tickets/:id', parent: 'StaffTickets', hasTwoColumns: true },
  StaffDisputes: {
    path: 'disputes',
    group: 'work',
    icon: 'flag',
    label: 'staff:work.dispute_other',
    work: ['dispute'],
    record: 'StaffDispute',
  },
  StaffDispute: { path: 'disputes/:id', parent: 'StaffDisputes', hasTwoColumns: true },
  StaffConsultations: {
    path: 'consultations',
    group: 'work',
    icon: 'calendar',
    label: 'staff:work.consultation_other',
    work: ['consultation'],
    record: 'StaffConsultation',
  },
  StaffConsultation: { path: 'consultations/:id', parent: 'StaffConsultations' },
  StaffCompanies: { path: 'companies', group: 'marketplace', icon: 'business', label: 'staff:companies.title' },

  StaffBanners: {
    path: 'banners',
    group: 'marketplace',
    icon: 'megaphone',
    label: 'banners:console.title',
    work: ['payment', 'banner'],
  },
  StaffRewards: {
    path: 'rewards',
    group: 'marketplace',
    icon: 'gift',
    label: 'rewards:console.title',
    work: ['redemption'],
  },

  StaffOperator: { path: 'operator', group: 'operator', icon: 'settings', label: 'staff:operator.title' },
  StaffLog: { path: 'log', group: 'operator', icon: 'reader', label: 'staff:activity.title' },
};

export const CONSOLE_GROUPS = ['work', 'marketplace', 'operator'];
