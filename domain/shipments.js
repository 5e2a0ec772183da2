import { dayOf } from './days.js';
import { stateTable } from './stateTable.js';

export const SHIPMENT_STEPS = ['booked', 'picked_up', 'in_transit', 'arrived', 'delivered', 'closed'];

export const SHIPMENT_STATUSES = [...SHIPMENT_STEPS, 'disputed', 'cancelled'];

export const UNDER_WAY = SHIPMENT_STEPS.slice(0, SHIPMENT_STEPS.indexOf('delivered'));

/** What a forwarder can report: more news of the present step, such as a transhipment, or any later one. */
export const reportableSteps = (status) => SHIPMENT_STEPS.slice(SHIPMENT_STEPS.indexOf(status), -1);

/** Under way after the day of its ETA or, without one, the day that its quote promised. */
export const isShipmentOverdue = ({ status, eta, expectedOn }, today) =>
  UNDER_WAY.includes(status) && dayOf(eta ?? expectedOn) < today;

const PARTIES = ['shipper', 'forwarder'];

export const shipmentTable = stateTable('shipment', {
  move: { by: ['forwarder'], from: UNDER_WAY, done: 'moved on' },
  edit: { by: ['forwarder'], from: UNDER_WAY, done: 'changed' },
  close: { by: ['shipper'], from: ['delivered'], done: 'closed' },
  cancel: { by: PARTIES, from: ['booked'], done: 'cancelled' },
  dispute: { by: PARTIES, from: SHIPMENT_STEPS, done: 'disputed' },
  rule: { by: ['staff'], from: ['disputed'], done: 'ruled on' },
});
