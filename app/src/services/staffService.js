import { client } from './client';

// Staff actions are never queued: they must not take effect hours after the facts that they were based on.
export const staffService = {
  queue: (params) => ({ path: '/staff/queue', params }),
  log: (params) => ({ path: '/staff/log', params }),
  operator: () => ({ path: '/staff/operator' }),
  changeOperator: (body) => ({ method: 'PATCH', path: '/staff/operator', body }),
  companies: (params) => ({ path: '/staff/companies', params }),
  company: (id) => ({ path: `/staff/companies/${id}` }),
  suspend: ({ id }, reason) => ({ method: 'POST', path: `/staff/companies/${id}/suspend`, body: { reason } }),
  reinstate: ({ id }) => ({ method: 'POST', path: `/staff/companies/${id}/reinstate` }),
  askForCode: () => ({ method: 'POST', path: '/staff/console-code', savesNothing: true }),
  send: (call) => client.request(call),
};
