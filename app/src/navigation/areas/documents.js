export const documents = {
  load: () => import('../../screens/documents'),
  screens: { Document: { path: 'document', parent: 'Home', phases: ['staff', 'member'] } },
};
