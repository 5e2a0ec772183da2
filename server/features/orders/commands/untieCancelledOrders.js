import { Order } from '#models/orders.js';

/** Frees a port call that is being removed. A cancelled order keeps its own port and day. */
export const untieCancelledOrders = (portCallId) =>
  Order.update({ portCallId: null }, { where: { portCallId, status: 'cancelled' } });
