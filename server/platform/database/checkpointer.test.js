import fs from 'node:fs';
import { expect, it, onTestFinished } from 'vitest';
import { createTestStore } from '#test/testStores.js';
import { loadSettings } from '../settings.js';
import { closeDatabase, getSqlitePath, openDatabase, selectRows } from './connection.js';
import { inTransaction } from './transaction.js';

it('copies the WAL into the database file before the automatic checkpoint is due', async () => {
  loadSettings(await createTestStore({ forceSqlite: true }));
  await openDatabase();
  onTestFinished(closeDatabase);
  const byteCount = 100_000;
  await inTransaction(() => selectRows(`CREATE TABLE samples AS SELECT zeroblob(${byteCount}) AS value`));

  for (let index = 0; index < 600; index += 1) await inTransaction(() => selectRows('SELECT 1'));

  await expect.poll(() => fs.statSync(getSqlitePath()).size, { timeout: 20_000 }).toBeGreaterThan(byteCount);
});
