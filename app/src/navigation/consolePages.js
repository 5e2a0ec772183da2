/**
 * The Staff Console's pages, with their paths under `/staff`. One with a `group` is in the sidebar, where it counts the
 * types of `work` that it handles. The work queue opens such work on the page's `record` screen with `{id}`, or else on
 * the page itself with `{open: id}`. A page without a group names its `parent`.
 */
export const consolePages = {
  StaffQueue: { path: '', group: 'work', icon: 'file-tray-full', label: 'staff:queue.title' },

  StaffOperator: { path: 'operator', group: 'operator', icon: 'settings', label: 'staff:operator.title' },
  StaffLog: { path: 'log', group: 'operator', icon: 'reader', label: 'staff:activity.title' },
};

export const CONSOLE_GROUPS = ['work', 'marketplace', 'operator'];
