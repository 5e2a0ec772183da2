export const orders = {
  load: () => import('../../screens/orders'),
  screens: {
    Orders: { path: 'orders', menu: { icon: 'cube', tabFor: ['owner', 'supplier', 'crew'] } },
    Order: { path: 'orders/:id', parent: 'Orders' },
    NewDeliveryNote: { path: 'orders/:id/deliver', parent: 'Order' },
    SignForDelivery: { path: 'orders/:id/sign', parent: 'Order' },
    StampedPaper: { path: 'orders/:id/stamped-paper', parent: 'Order' },
    DeliveryNote: { path: 'delivery-notes/:id', parent: 'Orders' },
    CorrectDeliveryNote: { path: 'delivery-notes/:id/correct', parent: 'DeliveryNote' },
    Receipt: { path: 'receipts/:id', parent: 'Orders' },
  },
  records: { order: 'Order', delivery_note: 'DeliveryNote' },
};
