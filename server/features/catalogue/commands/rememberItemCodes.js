import { isImpaCode } from '#domain/itemCodes.js';
import { CompanyItem } from '#models/catalogue.js';
import { afterCommit } from '#platform/database/transaction.js';
import { forgetOwnIndex } from '../ownItems.js';
import { findItems } from '../queries.js';

/**
 * Keeps those IMPA codes of a request's lines that the catalogue lacks, each with its latest description and unit, so
 * that the company finds them by search from now on. Call it in the write that saves the lines.
 */
export async function rememberItemCodes(companyId, lines) {
  const described = lines.filter(({ itemCode, description, unit }) => isImpaCode(itemCode) && description && unit);
  const lineByCode = new Map(described.map((line) => [line.itemCode, line]));
  if (lineByCode.size === 0) return;

  const known = await findItems([...lineByCode.keys()], companyId);
  const isNews = ({ code, name, unit }) => {
    const item = known.get(code);
    return !item || (item.isOwn && (item.name !== name || item.unit !== unit));
  };
  // In the order of their codes, so that two writes lock the rows in the same order.
  const rows = [...lineByCode.keys()]
    .sort()
    .map((code) => ({ companyId, code, name: lineByCode.get(code).description, unit: lineByCode.get(code).unit }))
    .filter(isNews);
  if (rows.length === 0) return;

  await CompanyItem.bulkCreate(rows, { updateOnDuplicate: ['name', 'unit', 'updatedAt'] });
  afterCommit(() => forgetOwnIndex(companyId));
}
