export const threads = {
  load: () => import('../../screens/threads'),
  screens: { Thread: { path: 'threads/:id', parent: 'Home' } },
  records: { thread: 'Thread' },
};
