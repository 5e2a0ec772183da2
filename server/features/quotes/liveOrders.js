import { formatMoney } from '#domain/money.js';
import { Order } from '#models/orders.js';

/** What has come of a request's quotes, as much as a link to each order needs. */
export async function listLiveOrders(where) {
  const orders = await Order.findAll({ where: { ...where, cancelledAt: null }, order: ['createdAt', 'reference'] });
  return orders.map(({ id, reference, supplierId, status, lineCount, currency, payable }) => ({
    ...{ id, reference, supplierId, status, lineCount, currency },
    payable: formatMoney(payable, currency),
  }));
}
