export const requests = {
  load: () => import('../../screens/requests'),
  screens: {
    Requests: { path: 'requests', menu: { icon: 'document-text', tabFor: ['owner', 'crew'] } },
    Request: { path: 'requests/:id', parent: 'Requests' },
    RequestEditor: { path: 'requests/draft/:id?', parent: 'Requests' },
    ImportLines: { path: 'requests/draft/:id/import', parent: 'RequestEditor' },
    RequestInvitation: { path: 'invited/:code', phases: ['signedOut', 'member'] },
    JoinRequest: { path: 'invited/:code/join', forNewcomers: true },
  },
  records: { rfq: 'Request' },
};
