import { CatalogueItem } from '#models/catalogue.js';
import { inTransaction } from '#platform/database/transaction.js';
import { announceImport } from '../currentCatalogue.js';

const ITEMS_PER_STATEMENT = 2000;

/** Adds or updates items by code, all or nothing. Of an item that is there already, only `fields` change. */
export const importItems = (items, { fields, onProgress }) =>
  inTransaction(async () => {
    // First, so that of two imports at once the second waits here.
    await announceImport();
    const before = await CatalogueItem.count();
    for (let start = 0; start < items.length; start += ITEMS_PER_STATEMENT) {
      const batch = items.slice(start, start + ITEMS_PER_STATEMENT);
      await CatalogueItem.bulkCreate(batch, { updateOnDuplicate: fields, returning: false });
      onProgress(start + batch.length);
    }
    const added = (await CatalogueItem.count()) - before;
    return { added, updated: items.length - added };
  });
