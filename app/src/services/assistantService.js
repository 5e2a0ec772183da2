export const assistantService = {
  // The chat reads the messages through the thread's own list.
  get: () => ({ path: '/assistant', params: { pageSize: 1 } }),
  clear: () => ({ method: 'DELETE', path: '/assistant' }),
};
