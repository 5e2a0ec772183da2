export const tickets = {
  load: () => import('../../screens/tickets'),
  screens: {
    Tickets: { path: 'tickets', menu: { icon: 'help-buoy', for: ['everyone'], group: 'account' } },
    NewTicket: { path: 'tickets/new', parent: 'Tickets' },
    Ticket: { path: 'tickets/:id', parent: 'Tickets' },
  },
  records: { ticket: 'Ticket', support: 'Tickets' },
};
