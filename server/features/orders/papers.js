import { DeliveryLine, DeliveryNote, Receipt, ReceiptLine } from '#models/deliveries.js';
import { Invoice, InvoiceLine } from '#models/invoices.js';
import { findRows } from '#platform/database/plainRows.js';

async function withLines(papers, lineModel, paperKey) {
  if (papers.length === 0) return [];
  const byId = new Map(papers.map((paper) => [paper.id, Object.assign(paper, { lines: [] })]));
  const lines = await findRows(lineModel, { where: { [paperKey]: [...byId.keys()] }, order: [paperKey, 'position'] });
  for (const line of lines) byId.get(line[paperKey]).lines.push(line);
  return [...byId.values()];
}

/** Plain rows with their `lines`, oldest first. */
export const findDeliveryNotes = async (where) =>
  withLines(await findRows(DeliveryNote, { where, order: ['createdAt', 'reference'] }), DeliveryLine, 'noteId');

/** Plain rows with their `lines`, oldest first, and without who signed. */
export const findReceipts = async (where) =>
  withLines(
    await findRows(Receipt, {
      where,
      attributes: { exclude: ['signerName', 'signature'] },
      order: ['createdAt', 'id'],
    }),
    ReceiptLine,
    'receiptId',
  );

/** Read apart from the receipt, so that a name and a signature never end up in the stored answer to a write. */
export async function findSigners(receiptIds) {
  const rows = await findRows(Receipt, { where: { id: receiptIds }, attributes: ['id', 'signerName', 'signature'] });
  return new Map(rows.map(({ id, ...signer }) => [id, signer]));
}

export const findSigner = async (receiptId) => (await findSigners([receiptId])).get(receiptId);

/** Plain rows with their `lines`, oldest first. */
export const findInvoices = async (where) =>
  withLines(await findRows(Invoice, { where, order: ['number'] }), InvoiceLine, 'invoiceId');

/** Adds up a quantity over the lines of several notes or invoices. Gives the sum for any line of their order. */
export function sumByLine(papers, quantity) {
  const sums = new Map();
  for (const line of papers.flatMap(({ lines }) => lines))
    sums.set(line.position, (sums.get(line.position) ?? 0n) + line[quantity]);
  return ({ position }) => sums.get(position) ?? 0n;
}
