export const outbox = {
  load: () => import('../../screens/outbox'),
  screens: { Outbox: { path: 'outbox' } },
};
