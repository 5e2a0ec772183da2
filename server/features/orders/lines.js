import { OrderLine } from '#models/orders.js';
import { findRows } from '#platform/database/plainRows.js';
import { deleteRows, insertRows } from '#platform/database/rowWrites.js';

export const findOrderLines = (orderId) => findRows(OrderLine, { where: { orderId }, order: ['position'] });

/** Saves changed lines of a locked order in two statements, however many they are. */
export async function saveOrderLines(orderId, lines) {
  await deleteRows(OrderLine, { orderId, position: lines.map(({ position }) => position) });
  await insertRows(OrderLine, lines);
}
