import { expect, it } from 'vitest';
import { inTransaction } from '#platform/database/transaction.js';
import { useSingleProcessServer } from '#test/useServer.js';
import { importItems } from './commands/importItems.js';
import { currentCatalogue } from './currentCatalogue.js';
import { findItems } from './queries.js';

// In memory there is one connection, so a transaction that waits for a query outside it deadlocks.
useSingleProcessServer({ DATABASE_URL: 'sqlite::memory:' });

const STARTER_CODE = '23A000';

it('finds a starter item in a transaction that is open during the first load of the index', async () => {
  const [items] = await Promise.all([inTransaction(() => findItems([STARTER_CODE])), currentCatalogue()]);
  expect(items.get(STARTER_CODE)).toMatchObject({ code: STARTER_CODE, category: '23' });
});

it('finds nothing for an unassigned code or an unknown section', async () => {
  expect(await findItems(['23Z999', '99A000', '230104'])).toEqual(new Map());
});

it('prefers an imported item to the starter item, before the index has it', async () => {
  const item = { code: '23A001', name: 'Mooring shackle', unit: 'set', description: '' };
  await importItems([item], { fields: ['name'], onProgress() {} });
  expect((await findItems([item.code])).get(item.code)).toEqual({ ...item, category: '23' });
});
