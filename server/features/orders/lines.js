import { OrderLine } from '#models/orders.js';
import { findRows, insertRows } from '#platform/database/plainRows.js';

export const findOrderLines = (orderId) => findRows(OrderLine, { where: { orderId }, order: ['position'] });

/** Saves changed lines of a locked order in two statements, however many they are. */
export async function saveOrderLines(orderId, lines) {
  await OrderLine.destroy({ where: { orderId, position: lines.map(({ position }) => position) } });
  await insertRows(OrderLine, lines);
}
