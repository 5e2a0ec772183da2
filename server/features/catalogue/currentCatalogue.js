import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { isStarterCode } from '#domain/itemCodes.js';
import { selectRows } from '#platform/database/connection.js';
import { nextNumber } from '#platform/database/counters.js';
import { buildIndex } from './search/buildIndex.js';
import { groupItems } from './search/groupItems.js';
import { getStarterFamilies } from './starterItems.js';

const IMPORTS = 'catalogue imports';
const ROWS_PER_READ = 2000;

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
  // All sizes of a product have the same unit and description, which need be in memory only once.
  const texts = new Map();
  const shared = (text) => texts.get(text) ?? texts.set(text, text).get(text);
  let rows;
  do {
    rows = await selectRows(
      `SELECT code, name, unit, description FROM catalogue_items WHERE code > $after ORDER BY code LIMIT ${ROWS_PER_READ}`,
      { after: items.at(-1)?.code ?? '' },
    );
    for (const { code, name, unit, description } of rows) {
      items.push({ code, name, category: code.slice(0, 2), unit: shared(unit), description: shared(description) });
    }
    await yieldToEventLoop();
  } while (rows.length === ROWS_PER_READ);
  return items;
}

function withoutReplaced(families, importedItems) {
  const replaced = new Set(importedItems.map(({ code }) => code).filter(isStarterCode));
  if (replaced.size === 0) return families;
  return families
    .map((family) => ({ ...family, items: family.items.filter(({ code }) => !replaced.has(code)) }))
    .filter(({ items }) => items.length > 0);
}

async function load() {
  const revision = await readRevision();
  const imported = await readImportedItems();
  const starterFamilies = await getStarterFamilies();
  // The operator's items come first, so that they win a tie.
  const index = await buildIndex([...groupItems(imported), ...withoutReplaced(starterFamilies, imported)]);
  loadedRevision = revision;
  return index;
}

/**
 * The search index of the starter items and the operator's. Never await it in a transaction: the first load takes
 * seconds and needs a database connection of its own. `findItems` looks up codes without it.
 */
export function currentCatalogue() {
  current ??= load().catch((error) => {
    current = undefined;
    throw error;
  });
  return current;
}

/** Catches up with any import. Searches use the old index until the new one is whole. */
export async function refreshCatalogue() {
  if (!current) return;
  await current;
  if ((await readRevision()) !== loadedRevision) current = Promise.resolve(await load());
}
