import { Op } from 'sequelize';
import { orderLife } from '#domain/orders.js';
import { Order } from '#models/orders.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, notFound } from '#platform/errors.js';

/** A condition on orders: those that the company buys or sells, or for crew those of their vessel. */
export const visibleOrders = ({ companyId, isCrew, vesselId }) =>
  isCrew ? { buyerId: companyId, vesselId } : { [Op.or]: [{ buyerId: companyId }, { supplierId: companyId }] };

export function orderSide(actor, order) {
  if (order.supplierId === actor.companyId) return 'supplier';
  return actor.isCrew ? 'crew' : 'buyer';
}

export async function findOrder(actor, id, options) {
  const order = await Order.findOne({ where: { id, ...visibleOrders(actor) }, ...options });
  if (!order) throw notFound('order');
  return order;
}

/** Locks an order, and checks that the caller may take `action` on it now. */
export async function lockOrder(actor, id, action) {
  const order = await findOrder(actor, id, { lock: ROW_LOCK });
  assertAllowed(orderLife, action, orderSide(actor, order), order);
  return order;
}

export const orderAudience = (order) => ({ companyIds: [order.buyerId, order.supplierId], crewOf: order.vesselId });
