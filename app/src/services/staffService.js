import { client } from './client';

// Staff actions are never queued: they must not take effect hours after the facts that they were based on.
export const staffService = {
  queue: (params) => ({ path: '/staff/queue', params }),
  log: (params) => ({ path: '/staff/log', params }),
  operator: () => ({ path: '/staff/operator' }),
  changeOperator: (body) => ({ method: 'PATCH', path: '/staff/operator', body }),
  send: (call) => client.request(call),
};
