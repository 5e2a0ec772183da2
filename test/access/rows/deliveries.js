import { deliveryFields } from '#test/supply.js';
import { row } from '../cast.js';
import { onTrade, ordered } from '../trade.js';

// signed out, stranger, rival supplier, crew, wrong role
export default {
  'POST /orders/:id/delivery-notes': row(
    [401, 404, 404, 403, 403],
    onTrade(ordered, 'supplier', 'order', ({ order }) => ({ body: deliveryFields(order) })),
  ),
};
