import { RfqLine } from '#models/rfqs.js';
import { selectRows } from '#platform/database/connection.js';
import { findRows } from '#platform/database/plainRows.js';

export const findRfqLines = (rfqId) => findRows(RfqLine, { where: { rfqId }, order: ['position'] });

/** A request's lines in order, each with `ordered`: whether it is on a live order. */
export async function findLinesWithOrders(rfqId) {
  const taken = await selectRows(
    `SELECT l.position FROM orders o JOIN order_lines l ON l."orderId" = o.id
     WHERE o."rfqId" = $rfqId AND o."cancelledAt" IS NULL`,
    { rfqId },
  );
  const positions = new Set(taken.map(({ position }) => position));
  return (await findRfqLines(rfqId)).map((line) => Object.assign(line, { ordered: positions.has(line.position) }));
}
