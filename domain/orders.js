import { dayOf } from './days.js';
import { stateTable } from './stateTable.js';

/** Goods are still to come. */
export const UNDER_WAY = ['placed', 'confirmed', 'in_delivery'];

export const OPEN_ORDER_STATUSES = [...UNDER_WAY, 'delivered', 'invoiced', 'disputed'];

export const ORDER_STATUSES = [...OPEN_ORDER_STATUSES, 'closed', 'cancelled'];

const hasDelivery = (order) =>
  order.noteCount > 0 && 'Goods have been delivered on this order, so it can only be closed short.';
const hasNoDelivery = (order) =>
  order.noteCount === 0 && 'Nothing has been delivered on this order. Cancel it instead.';
const lacksNothing = (order) => !order.cancelledAt && !order.closedShortAt && 'Nothing is missing from this order.';

export const orderLife = stateTable('order', {
  confirm: { by: ['supplier'], from: ['placed'], done: 'confirmed' },
  dispatch: { by: ['supplier'], from: ['confirmed'], done: 'dispatched' },
  deliver: { by: ['supplier'], from: UNDER_WAY, done: 'delivered' },
  cancel: { by: ['buyer', 'supplier'], from: UNDER_WAY, done: 'cancelled', unless: hasDelivery },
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
