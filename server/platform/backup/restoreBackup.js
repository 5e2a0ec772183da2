import fs from 'node:fs';
import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import {
  closeDatabase,
  describeDatabase,
  getSqlitePath,
  isPostgres,
  openDatabase,
  sequelize,
} from '../database/connection.js';
import { findUnknownMigrations, lockMigrations, migrate } from '../database/migrate.js';
import { inTransaction } from '../database/transaction.js';
import { fileStore } from '../files/fileStore.js';
import { OperatorError } from '../OperatorError.js';
import { settings } from '../settings.js';
import { readArchive } from './archive.js';
import { createNewerReleaseError, parseEntryName, verifyBackup } from './format.js';
import { withScratchDirectory } from './scratchDirectory.js';
import { importTableAccess } from './tableAccess.js';

// The root of a new ext4 volume has a lost+found that only root can read.
const containsFiles = (directory) =>
  fs
    .readdirSync(directory, { withFileTypes: true })
    .filter(({ name }) => name !== 'lost+found')
    .some((entry) => !entry.isDirectory() || containsFiles(path.join(directory, entry.name)));

function claimDataDirectory() {
  fs.mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  if (containsFiles(settings.dataDir)) {
    throw new OperatorError(
      `The data directory ${settings.dataDir} is not empty. Move it aside, or set HAWSER_DATA_DIR to an empty one.`,
    );
  }
  // Exclusive creation: a failed restore deletes this file, so it must not be another process's.
  if (!isPostgres()) fs.writeFileSync(getSqlitePath(), '', { flag: 'wx', mode: 0o600 });
}

async function assertDatabaseEmpty(tableAccess) {
  if ((await tableAccess.listTableNames()).length === 0) return;
  throw new OperatorError(
    `The target is not empty: ${describeDatabase()} has tables. Create an empty database, and set DATABASE_URL to it.`,
  );
}

/** A bucket may hold the file already, and a key's content never changes. `keyList` gets only the keys that are new. */
async function restoreFile(key, content, { stagingFile, keyList }) {
  const store = await fileStore();
  const existingStream = await store.get(key);
  if (existingStream) return void existingStream.destroy();
  await keyList.append([key]);
  await writeFile(stagingFile, content);
  await store.put(key, stagingFile);
}

async function loadBackup(file, manifest, { scratch, signal }) {
  const tableAccess = await importTableAccess();
  const tablesByName = new Map(manifest.tables.map((table) => [table.name, table]));

  await lockMigrations();
  await assertDatabaseEmpty(tableAccess);
  await migrate({ names: manifest.migrations });
  await tableAccess.withDeferredForeignKeys(async () => {
    // Some migrations insert rows, of which the backup has its own.
    for (const name of tablesByName.keys()) await sequelize.getQueryInterface().bulkDelete(name, {});

    for await (const { name, content } of readArchive(file, { signal })) {
      const { tableName, fileKey } = parseEntryName(name);
      if (tableName) await tableAccess.loadRows(tablesByName.get(tableName), JSON.parse(content));
      if (fileKey) await restoreFile(fileKey, content, scratch);
    }
  });
  await migrate();
}

async function removeRestoredFiles(keyList) {
  if (!isPostgres()) {
    for (const suffix of ['', '-wal', '-shm']) await rm(getSqlitePath() + suffix, { force: true });
  }
  const store = await fileStore();
  for await (const key of keyList) await store.remove(key);
}

/**
 * Loads `file` into an empty store at the backup's migration level, then migrates it, in one transaction.
 * After a failure the store is empty again. Returns the manifest, with `rowCount` and `fileCount`.
 */
export async function restoreBackup(file, { signal } = {}) {
  const manifest = await verifyBackup(file, { signal });
  if ((await findUnknownMigrations(manifest.migrations)).length > 0) throw createNewerReleaseError(file, manifest);
  claimDataDirectory();

  await withScratchDirectory(async (scratch) => {
    try {
      await openDatabase();
      await inTransaction(() => loadBackup(file, manifest, { scratch, signal }));
    } catch (error) {
      await closeDatabase();
      await removeRestoredFiles(scratch.keyList);
      throw error;
    }
  });
  await closeDatabase();
  return manifest;
}
