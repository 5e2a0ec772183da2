import { selectRows } from '#platform/database/connection.js';
import { nextNumber } from '#platform/database/counters.js';
import { settings } from '#platform/settings.js';
// eslint-disable-next-line no-restricted-imports -- this is the data folder, not the feature of the same name
import { loadStarterFamilies } from '../../../catalogue/index.js';
import { buildIndex } from './search/buildIndex.js';
import { groupItems } from './search/groupItems.js';

const IMPORTS = 'catalogue imports';
const ROWS_PER_READ = 10_000;

let current;
let loadedRevision;

/** Call in the transaction of an import. Every running server then takes in the items anew. */
export const announceImport = () => nextNumber(IMPORTS);

async function readRevision() {
  const [row] = await selectRows('SELECT value FROM counters WHERE series = $series', { series: IMPORTS });
  return row?.value ?? 0;
}

async function readImportedItems() {
  const items = [];
  let rows;
  do {
    rows = await selectRows(
      `SELECT code, name, unit, description FROM catalogue_items WHERE code > $after ORDER BY code LIMIT ${ROWS_PER_READ}`,
      { after: items.at(-1)?.code ?? '' },
    );
    for (const { code, name, unit, description } of rows)
      items.push({ code, name, category: code.slice(0, 2), unit, description });
  } while (rows.length === ROWS_PER_READ);
  return items;
}

function withoutReplaced(families, importedItems) {
  if (importedItems.length === 0) return families;
  const replaced = new Set(importedItems.map(({ code }) => code));
  return families
    .map((family) => ({ ...family, items: family.items.filter(({ code }) => !replaced.has(code)) }))
    .filter(({ items }) => items.length > 0);
}

async function load() {
  const revision = await readRevision();
  const imported = await readImportedItems();
  const starter = settings.starterCatalogue ? await loadStarterFamilies() : [];
  // The operator's items come first, so that they win a tie.
  const index = await buildIndex([...groupItems(imported), ...withoutReplaced(starter, imported)]);
  loadedRevision = revision;
  return index;
}

/** The search index of the starter items and the operator's. */
export function currentCatalogue() {
  current ??= load().catch((error) => {
    current = undefined;
    throw error;
  });
  return current;
}

/** Catches up with any import. Searches use the old index until the new one is whole. */
export async function refreshCatalogue() {
  await currentCatalogue();
  if ((await readRevision()) !== loadedRevision) current = Promise.resolve(await load());
}
