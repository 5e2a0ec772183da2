import { LRUCache } from 'lru-cache';
import { CompanyItem } from '#models/catalogue.js';
import { isPostgres, selectRows } from '#platform/database/connection.js';
import { findRows } from '#platform/database/plainRows.js';
import { buildIndex } from './search/buildIndex.js';
import { findByCode } from './search/codes.js';
import { groupItems } from './search/groupItems.js';

// On PostgreSQL another process may have saved an item just now, so every search checks the version.
const getCheckIntervalMs = () => (isPostgres() ? 0 : 1000);

const indexByCompany = new LRUCache({
  maxSize: 100_000,
  sizeCalculation: ({ index }) => 20 + (index?.items.length ?? 0),
});

export const forgetOwnIndex = (companyId) => indexByCompany.delete(companyId);

async function readVersion(companyId) {
  const rows = await selectRows('SELECT COUNT(*), MAX("updatedAt") FROM company_items WHERE "companyId" = $companyId', {
    companyId,
  });
  return JSON.stringify(rows);
}

/** The IMPA codes that a company has used with its own descriptions, as items. `codes` narrows them. */
export async function readOwnItems(companyId, codes) {
  const rows = await findRows(CompanyItem, {
    where: { companyId, ...(codes && { code: codes }) },
    order: ['code'],
  });
  return rows.map(({ code, name, unit }) => ({
    code,
    name,
    category: code.slice(0, 2),
    unit,
    description: '',
    isOwn: true,
  }));
}

async function buildOwnIndex(companyId, catalogue) {
  const items = (await readOwnItems(companyId)).filter(({ code }) => !findByCode(catalogue, code));
  return items.length > 0 ? buildIndex(groupItems(items)) : null;
}

/** The search index of those of a company's own items that `catalogue` lacks, or null if there are none. */
export async function ownIndex(companyId, catalogue) {
  const kept = indexByCompany.get(companyId);
  const isOfThisCatalogue = kept?.catalogue.deref() === catalogue;
  if (isOfThisCatalogue && performance.now() - kept.checkedAt < getCheckIntervalMs()) return kept.index;

  const checkedAt = performance.now();
  const version = await readVersion(companyId);
  const index = isOfThisCatalogue && kept.version === version ? kept.index : await buildOwnIndex(companyId, catalogue);
  indexByCompany.set(companyId, { index, version, checkedAt, catalogue: new WeakRef(catalogue) });
  return index;
}
