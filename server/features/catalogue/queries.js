import { sectionTitle } from '#domain/catalogueSections.js';
import { isImpaCode, isStarterCode, normaliseItemCode, splitImpaCode } from '#domain/itemCodes.js';
import { CatalogueItem } from '#models/catalogue.js';
import { selectRows } from '#platform/database/connection.js';
import { findRows } from '#platform/database/plainRows.js';
import { notFound } from '#platform/errors.js';
import { listPage, pageWindow } from '#platform/http/paging.js';
import { currentCatalogue } from './currentCatalogue.js';
import { ownIndex, readOwnItems } from './ownItems.js';
import { browse, familyOf } from './search/browse.js';
import { findByCode } from './search/codes.js';
import { search } from './search/search.js';
import { suggest } from './search/suggest.js';
import { findStarterItems } from './starterItems.js';

const MAX_OTHER_SIZES = 100;
const RECENT_ORDERS = 500;

async function indexesOf(companyId) {
  const catalogue = await currentCatalogue();
  const own = companyId && (await ownIndex(companyId, catalogue));
  return own ? [own, catalogue] : [catalogue];
}

/** The codes on a company's recent orders, the latest first. */
async function boughtCodes(companyId) {
  const rows = await selectRows(
    `SELECT line."itemCode" AS code
     FROM (SELECT id, "createdAt" FROM orders WHERE "buyerId" = $companyId AND status <> 'cancelled'
           ORDER BY "createdAt" DESC LIMIT ${RECENT_ORDERS}) AS recent
     JOIN order_lines AS line ON line."orderId" = recent.id
     WHERE line."itemCode" IS NOT NULL
     GROUP BY line."itemCode" ORDER BY MAX(recent."createdAt") DESC, code`,
    { companyId },
  );
  return new Set(rows.map(({ code }) => code));
}

function unknownCodeIn(text, indexes) {
  const code = normaliseItemCode(text) ?? splitImpaCode(text).code;
  return isImpaCode(code) && !indexes.some((index) => findByCode(index, code)) ? code : null;
}

/** A page of the catalogue and of the company's own IMPA codes: those that match `q`, or else all. */
export async function searchCatalogue(companyId, query) {
  const { q, category, bought } = query;
  const indexes = await indexesOf(companyId);
  const options = { category, codes: bought ? await boughtCodes(companyId) : undefined, ...pageWindow(query) };
  const { items, total, ...findings } = q ? search(indexes, q, options) : browse(indexes, options);
  return { ...listPage(query, items, total), ...findings, unknownCode: q ? unknownCodeIn(q, indexes) : null };
}

export async function listSections(companyId) {
  const { sections } = browse(await indexesOf(companyId), { limit: 0 });
  const items = sections.map(({ category, count }) => ({ category, title: sectionTitle(category), count }));
  return listPage({ page: 1, pageSize: 100 }, items, items.length);
}

async function findImportedItems(codes) {
  const rows = await findRows(CatalogueItem, { where: { code: codes } });
  return rows.map((row) => ({ ...row, category: row.code.slice(0, 2) }));
}

/**
 * The items that have these codes, by code. With a `companyId`, also that company's own IMPA codes.
 * Safe in a transaction, because it does not wait for the search index.
 */
export async function findItems(codes, companyId) {
  if (codes.length === 0) return new Map();
  const impaCodes = codes.filter(isImpaCode);
  const starterItems = await findStarterItems(codes.filter(isStarterCode));
  const ownItems = companyId && impaCodes.length > 0 ? await readOwnItems(companyId, impaCodes) : [];
  // An imported item overrides any other with its code.
  const items = [...starterItems, ...ownItems, ...(await findImportedItems(codes))];
  return new Map(items.map((item) => [item.code, item]));
}

/** An item with the other sizes and kinds of its product: of a large family, those nearest to it. */
export async function readItem(companyId, typedCode) {
  const code = normaliseItemCode(typedCode);
  const catalogue = await currentCatalogue();
  const indexedItem = findByCode(catalogue, code);
  const item = indexedItem ?? (await findItems([code], companyId)).get(code);
  if (!item) throw notFound('item');
  const family = indexedItem ? familyOf(catalogue, item) : [item];
  const start = Math.max(0, Math.min(family.indexOf(item) - MAX_OTHER_SIZES / 2, family.length - 1 - MAX_OTHER_SIZES));
  const others = family.filter((other) => other !== item).slice(start, start + MAX_OTHER_SIZES);
  return { ...item, otherSizes: others.map(({ code, name, unit }) => ({ code, name, unit })) };
}

/** Up to three items that a line's description surely means, best first. */
export const suggestItems = async (description) => suggest(await currentCatalogue(), description);
