import { RfqLine } from '#models/rfqs.js';
import { selectRows } from '#platform/database/connection.js';
import { findRows } from '#platform/database/plainRows.js';

export const findRfqLines = (rfqId) => findRows(RfqLine, { where: { rfqId }, order: ['position'] });

const TAKEN_LINES_QUERY = `
  SELECT l.position, o."cancelledAt" IS NOT NULL AS "isCarriedOver"
  FROM orders o JOIN order_lines l ON l."orderId" = o.id
  WHERE o."rfqId" = $rfqId AND (
    o."cancelledAt" IS NULL OR EXISTS (SELECT 1 FROM rfqs r WHERE r.id = o."carryOverRfqId" AND r.status <> 'cancelled'))`;

/**
 * A request's lines in order. `ordered` is true for a line that cannot be ordered again: it is on a live order, or it
 * has `carriedOver`, because its cancelled order was carried into a request that is neither deleted nor cancelled.
 */
export async function findLinesWithOrders(rfqId) {
  const takenLines = await selectRows(TAKEN_LINES_QUERY, { rfqId });
  const lines = await findRfqLines(rfqId);
  for (const line of lines) line.ordered = false;
  for (const { position, isCarriedOver } of takenLines) {
    lines[position].ordered = true;
    if (isCarriedOver) lines[position].carriedOver = true;
  }
  return lines;
}
