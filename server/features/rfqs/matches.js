import { hash } from 'node:crypto';
import { foldText } from '#domain/foldText.js';
import { ItemMatch } from '#models/rfqs.js';
import { findRows } from '#platform/database/plainRows.js';

// A hash, because a description can be longer than PostgreSQL lets an index entry be.
const hashOf = (description) => hash('sha256', foldText(description).replace(/,?\s+/g, ' '), 'base64url').slice(0, 22);

/** The codes that the company last chose for these descriptions, whatever their case and spacing, by description. */
export async function findMatches(companyId, descriptions) {
  if (descriptions.length === 0) return new Map();
  const hashes = descriptions.map(hashOf);
  const rows = await findRows(ItemMatch, { where: { companyId, descriptionHash: hashes } });
  const codeByHash = new Map(rows.map(({ descriptionHash, itemCode }) => [descriptionHash, itemCode]));
  return new Map(descriptions.map((description, index) => [description, codeByHash.get(hashes[index])]));
}

export async function rememberMatches(companyId, lines) {
  const known = await findMatches(
    companyId,
    lines.map(({ description }) => description),
  );
  const news = lines.filter(({ description, itemCode }) => known.get(description) !== itemCode);
  const codeByHash = new Map(news.map(({ description, itemCode }) => [hashOf(description), itemCode]));
  // Sorted, so that two writes lock the rows in the same order.
  const rows = [...codeByHash].sort().map(([descriptionHash, itemCode]) => ({ companyId, descriptionHash, itemCode }));
  await ItemMatch.bulkCreate(rows, { updateOnDuplicate: ['itemCode'] });
}
