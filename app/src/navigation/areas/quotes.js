export const quotes = {
  load: () => import('../../screens/quotes'),
  screens: {
    Inbox: { path: 'inbox', menu: { icon: 'file-tray', tabFor: ['supplier'] } },
    InboxRequest: { path: 'inbox/:id', parent: 'Inbox' },
    QuoteEditor: { path: 'inbox/:id/quote', parent: 'InboxRequest' },
    PriceSheet: { path: 'inbox/:id/price-sheet', parent: 'QuoteEditor' },
  },
};
