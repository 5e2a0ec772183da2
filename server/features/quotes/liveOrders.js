import { formatMoney } from '#domain/money.js';
import { Order, OrderLine } from '#models/orders.js';
import { findRows } from '#platform/database/plainRows.js';

/** What has come of a request's quotes, as much as a link to each order needs. */
export async function listLiveOrders(where) {
  const orders = await findRows(Order, { where: { ...where, cancelledAt: null }, order: ['createdAt', 'reference'] });
  return orders.map(({ id, reference, supplierId, status, lineCount, currency, payable }) => ({
    ...{ id, reference, supplierId, status, lineCount, currency },
    payable: formatMoney(payable, currency),
  }));
}

/** Gives each of a request's lines the `orderId` of the one among `orders` that it is on. */
export async function withOrderIds(lines, orders) {
  const ordered = await findRows(OrderLine, {
    where: { orderId: orders.map(({ id }) => id) },
    attributes: ['rfqLineId', 'orderId'],
  });
  const orderIds = new Map(ordered.map(({ rfqLineId, orderId }) => [rfqLineId, orderId]));
  return lines.map((line) => ({ ...line, orderId: orderIds.get(line.id) }));
}
