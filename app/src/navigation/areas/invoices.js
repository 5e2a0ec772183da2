export const invoices = {
  load: () => import('../../screens/invoices'),
  screens: {
    Invoices: { path: 'invoices', menu: { icon: 'receipt', for: ['owner', 'supplier'] } },
    Invoice: { path: 'invoices/:id', parent: 'Invoices' },
    NewInvoice: { path: 'orders/:id/invoice', parent: 'Order' },
  },
  records: { invoice: 'Invoice' },
};
