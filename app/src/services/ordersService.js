import { t } from 'i18next';
import { isAtRisk, orderLife } from '#domain/orders.js';

const step = (name, changesOf) => (order, body) => {
  const changes = changesOf(body);
  return {
    method: 'POST',
    path: `/orders/${order.id}/${name}`,
    body,
    record: { type: 'order', id: order.id },
    preview: { ...changes, actions: orderLife.actions(order.side, { ...order, ...changes }) },
    label: t(`orders:outbox.${name}`, { reference: order.reference }),
  };
};

const ending = (status, instant) => () => ({ status, atRisk: false, [instant]: new Date().toISOString() });

export const ordersService = {
  list: (params) => ({ path: '/orders', params, type: 'order' }),
  filters: (side) => ({ path: '/orders/filters', params: { side } }),
  get: (id) => ({ path: `/orders/${id}`, type: 'order', id }),
  confirm: step('confirm', ({ expectedOn }) => ({ status: 'confirmed', expectedOn })),
  reschedule: step('reschedule', ({ expectedOn }) => ({ expectedOn })),
  dispatch: step('dispatch', () => ({ status: 'in_delivery' })),
  tieToCall: (order, portCall) => ({
    method: 'POST',
    path: `/orders/${order.id}/port-call`,
    body: { portCallId: portCall.id },
    record: { type: 'order', id: order.id },
    preview: { portCall, suggestedPortCall: null, atRisk: isAtRisk(order, portCall) },
    label: t('orders:outbox.port-call', { reference: order.reference }),
  }),
  cancel: step('cancel', ending('cancelled', 'cancelledAt')),
  closeShort: step('close-short', ending('delivered', 'closedShortAt')),
  carryOver: ({ id, reference }) => ({
    method: 'POST',
    path: `/orders/${id}/carry-over`,
    record: { type: 'order', id },
    label: t('orders:outbox.carry-over', { reference }),
  }),
};
