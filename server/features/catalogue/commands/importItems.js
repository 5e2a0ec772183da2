import { CatalogueItem } from '#models/catalogue.js';
import { isPostgres, selectRows } from '#platform/database/connection.js';
import { inTransaction } from '#platform/database/transaction.js';
import { announceImport } from '../currentCatalogue.js';

const ITEMS_PER_STATEMENT = 2000;

// As one JSON value, this is several times faster than bulkCreate, and on SQLite all other writes wait meanwhile.
const upsert = (items, fields) =>
  selectRows(
    `INSERT INTO catalogue_items (code, name, unit, description)
     SELECT value ->> 'code', value ->> 'name', value ->> 'unit', value ->> 'description'
     FROM ${isPostgres() ? 'json_array_elements' : 'json_each'}($items) WHERE true
     ON CONFLICT (code) DO UPDATE SET ${fields.map((field) => `${field} = excluded.${field}`).join(', ')}`,
    { items: JSON.stringify(items) },
  );

/** Adds or updates items by code, all or nothing. Of an item that is there already, only `fields` change. */
export const importItems = (items, { fields, onProgress }) =>
  inTransaction(async () => {
    // First, so that of two imports at once the second waits here.
    await announceImport();
    const before = await CatalogueItem.count();
    for (let start = 0; start < items.length; start += ITEMS_PER_STATEMENT) {
      const batch = items.slice(start, start + ITEMS_PER_STATEMENT);
      await upsert(batch, fields);
      onProgress(start + batch.length);
    }
    const added = (await CatalogueItem.count()) - before;
    return { added, updated: items.length - added };
  });
