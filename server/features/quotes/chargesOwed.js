import { Order } from '#models/orders.js';

/** A supplier's charges are owed once for a request. Gives the ids of those whose charges are on a live order. */
export async function findSuppliersCharging(rfqId) {
  const orders = await Order.findAll({ where: { rfqId, cancelledAt: null }, attributes: ['supplierId', 'charges'] });
  return new Set(orders.filter(({ charges }) => charges.length > 0).map(({ supplierId }) => supplierId));
}
