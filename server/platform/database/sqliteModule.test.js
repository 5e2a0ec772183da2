import { expect, it, onTestFinished } from 'vitest';
import { createTestStore } from '#test/testStores.js';
import { loadSettings } from '../settings.js';
import { closeDatabase, openDatabase, selectRows } from './connection.js';
import { inTransaction } from './transaction.js';

it('commits nothing of a transaction that SQLite rolled back on a full disk', async () => {
  loadSettings(await createTestStore({ forceSqlite: true }));
  await openDatabase();
  onTestFinished(closeDatabase);
  await inTransaction(async () => {
    await selectRows('CREATE TABLE samples (value BLOB)');
    await selectRows('PRAGMA max_page_count = 10');
  });

  const insertSample = (size) => selectRows('INSERT INTO samples VALUES ($value)', { value: 'x'.repeat(size) });
  const transaction = inTransaction(() => Promise.all([1, 1_000_000, 1].map(insertSample)));

  await expect(transaction).rejects.toMatchObject({ parent: { code: 'SQLITE_FULL' } });
  expect(await selectRows('SELECT * FROM samples')).toEqual([]);
});
