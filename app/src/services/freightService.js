import { t } from 'i18next';

const requestRecord = (id) => ({ type: 'freight_request', id });
const shipmentRecord = (id) => ({ type: 'shipment', id });

const aboutRequest = (request, action) => ({
  method: 'POST',
  record: requestRecord(request.id),
  label: t(`freight:outbox.${action}`, { cargo: request.cargo }),
});

const aboutShipment = ({ id, reference }, action) => ({
  method: 'POST',
  record: shipmentRecord(id),
  label: t(`freight:outbox.${action}`, { reference }),
});

export const freightService = {
  list: (params) => ({
    path: '/freight-requests',
    params,
    type: 'freight_request',
    matches: ({ status, mode }) => status === (params.status ?? status) && mode === (params.mode ?? mode),
  }),
  inbox: (params) => ({ path: '/freight-inbox', params }),
  get: (id) => ({ path: `/freight-requests/${id}`, ...requestRecord(id) }),
  quotes: (id) => ({ path: `/freight-requests/${id}/quotes` }),
  request: (request, id, placeNames) => ({
    ...aboutRequest({ ...request, id }, 'request'),
    path: '/freight-requests',
    body: { ...request, id },
    creates: true,
    preview: { ...request, ...placeNames, status: 'open', side: 'shipper', liveQuotes: 0 },
    edit: { screen: 'FreightRequestEditor' },
  }),
  cancel: (request) => ({
    ...aboutRequest(request, 'cancel'),
    path: `/freight-requests/${request.id}/cancel`,
    preview: { status: 'cancelled', actions: [] },
  }),
  quote: (request, quote) => ({
    ...aboutRequest(request, 'quote'),
    path: `/freight-requests/${request.id}/quotes`,
    body: quote,
    edit: { screen: 'FreightQuoteEditor', params: { id: request.id } },
  }),
  withdraw: (request, quote) => ({
    ...aboutRequest(request, 'withdraw'),
    path: `/freight-quotes/${quote.id}/withdraw`,
  }),
  accept: (request, quote) => ({
    ...aboutRequest(request, 'accept'),
    path: `/freight-quotes/${quote.id}/accept`,
    preview: { status: 'booked', actions: [] },
  }),
};

export const shipmentsService = {
  list: (params) => ({ path: '/shipments', params, type: 'shipment' }),
  get: (id) => ({ path: `/shipments/${id}`, ...shipmentRecord(id) }),
  addMilestone: (shipment, milestone) => ({
    ...aboutShipment(shipment, 'milestone'),
    path: `/shipments/${shipment.id}/milestones`,
    body: milestone,
    preview: {
      status: milestone.status,
      step: milestone.status,
      ...(milestone.status === 'delivered' && { actions: [] }),
    },
    edit: { screen: 'MilestoneEditor', params: { id: shipment.id } },
  }),
  change: (shipment, changes) => ({
    ...aboutShipment(shipment, 'transport'),
    method: 'PATCH',
    path: `/shipments/${shipment.id}`,
    body: changes,
    preview: changes,
    edit: { screen: 'TransportEditor', params: { id: shipment.id } },
  }),
  close: (shipment) => ({
    ...aboutShipment(shipment, 'close'),
    path: `/shipments/${shipment.id}/milestones`,
    body: { status: 'closed' },
    preview: { status: 'closed', step: 'closed', actions: [] },
  }),
  cancel: (shipment, reason) => ({
    ...aboutShipment(shipment, 'cancelShipment'),
    path: `/shipments/${shipment.id}/cancel`,
    body: { reason },
    preview: { status: 'cancelled', actions: [] },
  }),
};
