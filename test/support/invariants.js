// Checks a store that only workload.js has written to. The arithmetic is independent of the server's.
import { apiClient } from '../../dev/apiClient.js';
import { queryStore } from './queryStore.js';
import { hashBytes } from './workload.js';

// In cents: 125.00 + 1.01 + 444.00; then 25.00 of charges and 9% tax.
const ORDER_TOTAL = 57001;
const ORDER_PAYABLE = 64856;

const EARNED_POINTS = `
    5 * (SELECT COUNT(*) FROM quotes WHERE "supplierCompanyId" = u."companyId")
  + 20 * (SELECT COUNT(*) FROM orders WHERE "buyerId" = u."companyId")
  + 20 * (SELECT COUNT(*) FROM orders WHERE "supplierId" = u."companyId" AND "deliveredOn" IS NOT NULL)
  + 5 * (SELECT COUNT(*) FROM reviews WHERE "fromCompanyId" = u."companyId")`;

const selectReferenceGaps = (table, companyColumn) => `
  SELECT "${companyColumn}" AS id FROM ${table}
  GROUP BY "${companyColumn}", rtrim(reference, '0123456789')
  HAVING COUNT(DISTINCT reference) <> COUNT(*)
      OR MAX(CAST(substr(reference, length(rtrim(reference, '0123456789')) + 1) AS INTEGER)) <> COUNT(*)`;

/** By violation, the query for the ids of the rows that have it. */
const VIOLATION_QUERIES = {
  'request has the wrong number of lines': `
    SELECT id FROM rfqs r WHERE "lineCount" <> (SELECT COUNT(*) FROM rfq_lines WHERE "rfqId" = r.id)`,
  'quote total differs from its lines': `
    SELECT id FROM quotes q WHERE total <> (SELECT COALESCE(SUM(amount), 0) FROM quote_lines WHERE "quoteId" = q.id)`,
  'order total differs from its lines': `
    SELECT id FROM orders o WHERE total <> ${ORDER_TOTAL} OR payable <> ${ORDER_PAYABLE}
      OR total <> (SELECT COALESCE(SUM(amount), 0) FROM order_lines WHERE "orderId" = o.id)`,
  'order counts differ from its delivery notes and invoices': `
    SELECT id FROM orders o WHERE "noteCount" <> (SELECT COUNT(*) FROM delivery_notes WHERE "orderId" = o.id)
      OR "invoiceCount" <> (SELECT COUNT(*) FROM invoices WHERE "orderId" = o.id)`,
  'delivered quantity differs from the delivery notes': `
    SELECT "orderId" AS id FROM order_lines l WHERE "qtyDelivered" > qty OR "qtyDelivered" <> (
      SELECT COALESCE(SUM(d."qtyDelivered"), 0) FROM delivery_notes n JOIN delivery_lines d ON d."noteId" = n.id
      WHERE n."orderId" = l."orderId" AND d."rfqLineId" = l."rfqLineId")`,
  'order status disagrees with its paid invoices': `
    SELECT id FROM orders o WHERE (status = 'closed') <> (
      payable = (SELECT COALESCE(SUM(i.payable), 0) FROM invoices i WHERE i."orderId" = o.id AND i.status = 'paid'))`,
  'invoice total differs from its lines': `
    SELECT id FROM invoices i
    WHERE total <> (SELECT COALESCE(SUM(amount), 0) FROM invoice_lines WHERE "invoiceId" = i.id)`,
  'invoice numbers have a gap or a duplicate': `
    SELECT "supplierId" AS id FROM invoices GROUP BY "supplierId"
    HAVING MIN(number) <> 1 OR MAX(number) <> COUNT(*) OR COUNT(DISTINCT number) <> COUNT(*)`,
  'request references have a gap or a duplicate': selectReferenceGaps('rfqs', 'buyerCompanyId'),
  'order references have a gap or a duplicate': selectReferenceGaps('orders', 'buyerId'),
  'points balance differs from the trades and redemptions': `
    SELECT id FROM users u
    WHERE (SELECT COALESCE(SUM(points), 0) FROM points_entries WHERE "userId" = u.id AND "takenBackAt" IS NULL)
      <> ${EARNED_POINTS} - (SELECT COALESCE(SUM(cost), 0) FROM redemptions WHERE "userId" = u.id)`,
  'leaderboard total differs from the trades': `
    SELECT "companyId" AS id FROM users u
    WHERE (SELECT COALESCE(SUM(points), 0) FROM points_totals WHERE period = 'all' AND "companyId" = u."companyId")
      <> ${EARNED_POINTS}`,
};

/** By table, a Map from id to row. */
async function loadRows(environment, tables) {
  const rowsByTable = {};
  for (const table of tables) {
    const rows = await queryStore(environment, `SELECT * FROM ${table}`);
    rowsByTable[table] = new Map(rows.map((row) => [row.id, row]));
  }
  return rowsByTable;
}

async function isDocumentIntact(url, { account, id, checksum }) {
  const { status, body } = await apiClient(url, account.token).call('GET', `/documents/${id}/file`);
  return status === 200 && hashBytes(body) === checksum;
}

/**
 * Lists what is wrong with the store that `environment` names and `url` serves, given the `writes` of a stopped
 * workload. The first `requiredCount` writes must be present; a restored backup may lack the later ones.
 */
export async function findViolations({ url, environment, writes, requiredCount = writes.length }) {
  const violations = [];
  const rowsByTable = await loadRows(environment, new Set(writes.map(({ table }) => table)));
  const storedKeys = new Set(
    (await queryStore(environment, 'SELECT key FROM idempotent_answers')).map(({ key }) => key),
  );

  for (const [index, write] of writes.entries()) {
    const { table, id, column = 'id' } = write;
    const reportViolation = (violation) => violations.push(`${violation}: ${table}.${column} of ${id}`);
    const isApplied = Boolean(rowsByTable[table].get(id)?.[column]);
    if (!isApplied && index < requiredCount) reportViolation('acknowledged write is missing');
    if (isApplied !== storedKeys.has(write.key)) reportViolation('write and idempotency key were not stored together');
    if (isApplied && write.checksum && !(await isDocumentIntact(url, write)))
      reportViolation('file is missing or altered');
  }

  // The server generates the ids, so an insert that ran twice leaves a row that no client was told of.
  const acknowledgedIds = new Set(writes.map(({ id }) => id));
  for (const [table, rows] of Object.entries(rowsByTable)) {
    const unknownIds = [...rows.keys()].filter((id) => !acknowledgedIds.has(id));
    violations.push(...unknownIds.map((id) => `row was never acknowledged: ${table} ${id}`));
  }

  for (const [violation, sql] of Object.entries(VIOLATION_QUERIES)) {
    violations.push(...(await queryStore(environment, sql)).map(({ id }) => `${violation}: ${id}`));
  }
  return violations;
}
