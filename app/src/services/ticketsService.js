import { t } from 'i18next';
import { kindOf } from '#domain/tickets.js';

export const ticketsService = {
  list: (status) => ({ path: '/tickets', params: { status }, type: 'ticket', matches: () => status !== 'resolved' }),
  disputesOn: (linkedId) => ({
    path: '/tickets',
    params: { linkedId, kind: 'dispute' },
    type: 'ticket',
    matches: (ticket) => ticket.linkedId === linkedId && ticket.kind === 'dispute',
  }),
  get: (id) => ({ path: `/tickets/${id}`, type: 'ticket', id }),
  operator: () => ({ path: '/operator', isSteady: true }),
  open: (ticket, id, linkedReference) => ({
    method: 'POST',
    path: '/tickets',
    body: { ...ticket, id },
    record: { type: 'ticket', id },
    creates: true,
    preview: { ...ticket, kind: kindOf(ticket), status: 'open', linkedReference },
    label: t('tickets:outbox.open', ticket),
    edit: {
      screen: 'NewTicket',
      params: { linkedType: ticket.linkedType, linkedId: ticket.linkedId, linkedReference },
    },
  }),
  resolve: ({ id, reference }) => ({
    method: 'POST',
    path: `/tickets/${id}/resolve`,
    record: { type: 'ticket', id },
    preview: { status: 'resolved', actions: [] },
    label: t('tickets:outbox.resolve', { reference }),
  }),

  listForStaff: (params) => ({ path: '/staff/tickets', params }),
  getForStaff: (id) => ({ path: `/staff/tickets/${id}` }),
  rule: (id, body) => ({ method: 'POST', path: `/staff/tickets/${id}/resolve`, body }),
};
