import fs from 'node:fs';
import { describeDatabase } from '../database/connection.js';
import { assertKnownMigrations, MIGRATIONS_TABLE } from '../database/migrate.js';
import { fileStore } from '../files/fileStore.js';
import { OperatorError } from '../OperatorError.js';
import { VERSION } from '../version.js';
import { writeArchive } from './archive.js';
import {
  FORMAT_VERSION,
  formatFileEntryName,
  formatRowsEntryName,
  MANIFEST_ENTRY,
  startsWithManifest,
  SUMMARY_ENTRY,
} from './format.js';
import { withScratchDirectory } from './scratchDirectory.js';
import { importTableAccess } from './tableAccess.js';

const ROWS_ENTRY_LENGTH = 512 * 1024;

async function assertReplaceable(file) {
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (!stats || (stats.isFile() && (stats.size === 0 || (await startsWithManifest(file))))) return;
  throw new OperatorError(`${file} exists and is not a Hawser backup. Give another file name.`);
}

/** While any foreign key is unresolved, SQLite scans the child tables for each parent row that a restore inserts. */
function sortParentsFirst(tables) {
  const unsorted = new Map(tables.map((table) => [table.name, table]));
  const sorted = [];

  function addTable(name) {
    const table = unsorted.get(name);
    if (!table) return;
    unsorted.delete(name);
    for (const parentName of table.parentNames) addTable(parentName);
    sorted.push({ name, columns: table.columns });
  }

  for (const name of [...unsorted.keys()].sort()) addTable(name);
  return sorted;
}

async function buildManifest(snapshot) {
  const migrationsTable = snapshot.tables.find(({ name }) => name === MIGRATIONS_TABLE);
  if (!migrationsTable) {
    throw new OperatorError(
      `There is no Hawser data in ${describeDatabase()}. Set HAWSER_DATA_DIR and DATABASE_URL as they are set for the server.`,
    );
  }
  const migrations = [];
  for await (const [name] of snapshot.readRows(migrationsTable)) migrations.push(name);
  await assertKnownMigrations(migrations);

  return {
    format: FORMAT_VERSION,
    version: VERSION,
    createdAt: new Date(),
    migrations: migrations.sort(),
    tables: sortParentsFirst(snapshot.tables.filter((table) => table !== migrationsTable)),
  };
}

/** Yields batches of `{rows, jsonRows}`, so that each row is serialized once. */
async function* batchRows(rows) {
  let batch = { rows: [], jsonRows: [] };
  let length = 0;
  for await (const row of rows) {
    const json = JSON.stringify(row);
    batch.rows.push(row);
    batch.jsonRows.push(json);
    length += json.length;
    if (length < ROWS_ENTRY_LENGTH) continue;
    yield batch;
    batch = { rows: [], jsonRows: [] };
    length = 0;
  }
  if (batch.rows.length > 0) yield batch;
}

function pickFileKeys({ columns }, rows, keyColumnNames = []) {
  const indexes = keyColumnNames.map((columnName) => columns.findIndex(({ name }) => name === columnName));
  return rows.flatMap((row) => indexes.map((index) => row[index])).filter(Boolean);
}

async function* generateDatabaseEntries({ fileKeyColumns, keyList, summary }) {
  const snapshot = await (await importTableAccess()).openSnapshot();
  try {
    const manifest = await buildManifest(snapshot);
    yield { name: MANIFEST_ENTRY, content: JSON.stringify(manifest) };

    for (const table of manifest.tables) {
      let entryCount = 0;
      for await (const { rows, jsonRows } of batchRows(snapshot.readRows(table))) {
        await keyList.append(pickFileKeys(table, rows, fileKeyColumns[table.name]));
        summary.rowCount += rows.length;
        entryCount += 1;
        yield { name: formatRowsEntryName(table.name, entryCount), content: `[${jsonRows.join()}]` };
      }
    }
  } finally {
    await snapshot.close();
  }
}

// A file is stored before its row is committed, never changes, and outlives its row by an hour.
async function* generateFileEntries({ keyList, summary, onMissingFile }) {
  const store = await fileStore();
  for await (const key of keyList) {
    const stream = await store.get(key);
    if (stream) {
      summary.fileCount += 1;
      yield { name: formatFileEntryName(key), content: Buffer.concat(await stream.toArray()) };
    } else {
      onMissingFile(key);
    }
  }
}

async function* generateEntries(context) {
  yield* generateDatabaseEntries(context);
  yield* generateFileEntries(context);
  yield { name: SUMMARY_ENTRY, content: JSON.stringify(context.summary) };
}

/**
 * Writes a snapshot of the database, unmigrated, and the files that it refers to. Returns `{rowCount, fileCount}`.
 * `fileKeyColumns` lists, by table, the columns that hold file keys. `onMissingFile(key)` gets those not in the store.
 */
export async function createBackup(file, { fileKeyColumns, onMissingFile, signal }) {
  await assertReplaceable(file);
  const summary = { rowCount: 0, fileCount: 0 };
  await withScratchDirectory(({ keyList }) =>
    writeArchive(file, generateEntries({ fileKeyColumns, onMissingFile, keyList, summary }), { signal }),
  );
  return summary;
}
