import { Order } from '#models/orders.js';
import { findRows } from '#platform/database/plainRows.js';

/** A supplier's charges are owed once for a request. Gives the ids of those whose charges are on a live order. */
export async function findSuppliersCharging(rfqId) {
  const orders = await findRows(Order, { where: { rfqId, cancelledAt: null }, attributes: ['supplierId', 'charges'] });
  return new Set(orders.filter(({ charges }) => charges.length > 0).map(({ supplierId }) => supplierId));
}
