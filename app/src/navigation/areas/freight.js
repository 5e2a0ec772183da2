export const freight = {
  load: () => import('../../screens/freight'),
  screens: {
    Freight: { path: 'freight', menu: { icon: 'airplane', tabFor: ['forwarder'], for: ['office'] } },
    FreightRequestEditor: { path: 'freight/new', parent: 'Freight' },
    FreightRequest: { path: 'freight/:id', parent: 'Freight' },
    FreightQuoteEditor: { path: 'freight/:id/quote', parent: 'FreightRequest' },
    Shipments: { path: 'shipments', menu: { icon: 'navigate', tabFor: ['forwarder'], for: ['office'] } },
    Shipment: { path: 'shipments/:id', parent: 'Shipments' },
    MilestoneEditor: { path: 'shipments/:id/milestone', parent: 'Shipment' },
    TransportEditor: { path: 'shipments/:id/transport', parent: 'Shipment' },
  },
  records: { freight_request: 'FreightRequest', shipment: 'Shipment' },
};
