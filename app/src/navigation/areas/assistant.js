export const assistant = {
  load: () => import('../../screens/assistant'),
  screens: { Assistant: { path: 'assistant', menu: { icon: 'sparkles', for: ['everyone'], group: 'account' } } },
};
