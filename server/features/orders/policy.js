import { Op } from 'sequelize';
import { orderLife } from '#domain/orders.js';
import { Order } from '#models/orders.js';
import { findInstance, findRow } from '#platform/database/plainRows.js';
import { ROW_LOCK } from '#platform/database/transaction.js';
import { assertAllowed, forbidden, notFound } from '#platform/errors.js';

/** A condition on orders or invoices: those of the company, on one `side` or on either. */
export const tradedBy = ({ companyId }, side) =>
  side ? { [`${side}Id`]: companyId } : { [Op.or]: [{ buyerId: companyId }, { supplierId: companyId }] };

/** `tradedBy` for a list. A company with one of the two roles has one side, which an index gives in order. */
export function buildPartyFilter(actor, side) {
  const [buys, sells] = ['owner', 'supplier'].map((role) => actor.roles.includes(role));
  return tradedBy(actor, side ?? (buys !== sells && (buys ? 'buyer' : 'supplier')));
}

/** A condition on orders: those that the company buys or sells, or for crew those of their vessel. */
export const visibleOrders = (actor) =>
  actor.isCrew ? { buyerId: actor.companyId, vesselId: actor.vesselId } : tradedBy(actor);

export function orderSide(actor, order) {
  if (order.supplierId === actor.companyId) return 'supplier';
  return actor.isCrew ? 'crew' : 'buyer';
}

/** Returns a model instance, or with `options.include` a plain row for presenting. */
async function findOrderWhere(where, options) {
  const order = await (options?.include ? findRow : findInstance)(Order, { where, ...options });
  if (!order) throw notFound('order');
  return order;
}

export const findOrder = (actor, id, options) => findOrderWhere({ id, ...visibleOrders(actor) }, options);

/** For staff, who are no party to it. */
export const findAnyOrder = (id, options) => findOrderWhere({ id }, options);

/** Locks an order, and checks that the caller may take `action` on it now. */
export async function lockOrder(actor, id, action) {
  const order = await findOrder(actor, id, { lock: ROW_LOCK });
  assertAllowed(orderLife, action, orderSide(actor, order), order);
  return order;
}

export const orderAudience = (order) => ({
  companyIds: [order.buyerId, order.supplierId],
  crewOf: order.vesselId,
  staff: Boolean(order.disputedAt),
});

/** Who may see an order's evidence: its parties and, during a dispute, staff. */
export async function evidenceAccess(actor, orderId) {
  const disputed = actor.staff && (await Order.findOne({ where: { id: orderId, status: 'disputed' } }));
  const order = disputed || (await findOrder(actor, orderId));
  const isParty = [order.buyerId, order.supplierId].includes(actor.companyId);
  return {
    audience: orderAudience(order),
    cannotAdd: !isParty && 'Only the buyer and the supplier can add documents.',
    cannotRemove: order.disputedAt && 'Documents stay while there is a dispute.',
  };
}

export async function orderDocumentAccess(actor, orderId) {
  const access = await evidenceAccess(actor, orderId);
  if (actor.isCrew) throw forbidden('An order’s documents may hold prices, so they are for the office.');
  return access;
}
