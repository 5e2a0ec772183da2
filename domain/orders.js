import { dayOf } from './days.js';
import { stateTable } from './stateTable.js';

/** Goods are still to come. */
export const UNDER_WAY = ['placed', 'confirmed', 'in_delivery'];

export const OPEN_ORDER_STATUSES = [...UNDER_WAY, 'delivered', 'invoiced', 'disputed'];

export const ORDER_STATUSES = [...OPEN_ORDER_STATUSES, 'closed', 'cancelled'];

/** Filters of the list that stand for several statuses. */
export const ORDER_STATUS_GROUPS = { open: OPEN_ORDER_STATUSES, under_way: UNDER_WAY };

const hasDelivery = (order) =>
  order.noteCount > 0 && 'Goods have been delivered on this order, so it can only be closed short.';
const hasNoDelivery = (order) =>
  order.noteCount === 0 && 'Nothing has been delivered on this order. Cancel it instead.';
const lacksNothing = (order) => !order.cancelledAt && !order.closedShortAt && 'Nothing is missing from this order.';

const hasNothingToSign = (order) =>
  order.linesDelivered === order.lineCount &&
  order.unsignedNoteCount === 0 &&
  'Every delivery of this order has been signed for.';

const allBut = (...statuses) => ORDER_STATUSES.filter((status) => !statuses.includes(status));

export const orderLife = stateTable('order', {
  confirm: { by: ['supplier'], from: ['placed'], done: 'confirmed' },
  reschedule: { by: ['supplier'], from: ['confirmed', 'in_delivery'], done: 'given another delivery day' },
  dispatch: { by: ['supplier'], from: ['confirmed'], done: 'dispatched' },
  deliver: { by: ['supplier'], from: UNDER_WAY, done: 'delivered' },
  sign: { by: ['buyer', 'crew'], from: allBut('cancelled'), done: 'signed for', unless: hasNothingToSign },
  dispute: { by: ['buyer', 'supplier'], from: allBut('cancelled', 'disputed'), done: 'disputed' },
  resolve: { by: ['staff'], from: ['disputed'], done: 'ruled on' },
  cancel: { by: ['buyer', 'supplier'], from: UNDER_WAY, done: 'cancelled', unless: hasDelivery },
  tieToCall: { by: ['buyer'], from: UNDER_WAY, done: 'tied to a port call' },
  closeShort: { by: ['buyer'], from: UNDER_WAY, done: 'closed short', unless: hasNoDelivery },
  carryOver: {
    by: ['buyer'],
    from: ['delivered', 'invoiced', 'closed', 'cancelled'],
    done: 'carried over',
    unless: lacksNothing,
  },
  invoice: {
    by: ['supplier'],
    from: ['in_delivery', 'delivered'],
    done: 'invoiced',
    unless: (order) => order.invoiceCount === order.noteCount && 'Every delivery note of this order has its invoice.',
  },
});

/** The reason against changing a note or an invoice of an order with this status. */
export const whileFrozen = ({ orderStatus }) =>
  orderStatus === 'disputed' && 'This order is frozen until staff resolve its dispute.';

export const isFullyDelivered = (line) => line.qtyDelivered >= line.qty;

/** The one place where an order's status comes from. `notes` leaves out the void ones. */
export function orderStatus(order, { lines, notes, invoices }) {
  if (order.cancelledAt) return 'cancelled';
  if (order.disputedAt) return 'disputed';
  if (lines.every(isFullyDelivered)) {
    if (invoices.length < notes.length) return 'delivered';
    return invoices.every(({ status }) => status === 'paid') ? 'closed' : 'invoiced';
  }
  if (order.dispatchedAt || notes.length > 0) return 'in_delivery';
  return order.confirmedAt ? 'confirmed' : 'placed';
}

/** Whether goods that are still to come will miss the ship at the order's port call. */
export function isAtRisk(order, portCall) {
  if (!portCall || order.cancelledAt || order.linesDelivered === order.lineCount) return false;
  return portCall.port !== order.port || order.expectedOn > dayOf(portCall.etd);
}

/** Of a vessel's coming calls, earliest first, the one that can take what an order did not bring. */
export function callAfter(order, portCall, comingCalls) {
  if (!portCall) return comingCalls.find(({ port }) => port !== order.port);
  const wasDiverted = portCall.port !== order.port;
  return comingCalls.find(({ id, eta }) => eta >= portCall.eta && (wasDiverted || id !== portCall.id));
}
