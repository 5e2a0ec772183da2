// Reads and loads whole tables on SQLite. postgresTables.js has the same exports.
import fs from 'node:fs';
import { DatabaseSync } from '@photostructure/sqlite';
import { getSqlitePath, selectRows, sequelize } from '../database/connection.js';
import { nameErrorCode } from '../database/sqliteErrors.js';

const FETCH_ROW_COUNT = 100;
const COLUMN_TYPES = { DATETIME: 'timestamp', 'TINYINT(1)': 'boolean', JSON: 'json' };
const VALUE_READERS = {
  timestamp: (value) => new Date(value).toISOString(),
  boolean: Boolean,
  json: String,
  scalar: (value) => value,
};

const TABLE_NAMES_QUERY =
  "SELECT name AS tableName FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'";

function describeTable(database, name) {
  const columns = database.prepare('SELECT name, type FROM pragma_table_info(?)').all(name);
  const foreignKeys = database.prepare('SELECT "table" FROM pragma_foreign_key_list(?)').all(name);
  return {
    name,
    columns: columns.map((column) => ({ name: column.name, type: COLUMN_TYPES[column.type] ?? 'scalar' })),
    parentNames: foreignKeys.map(({ table }) => table),
  };
}

function* readRows(database, { name: tableName, columns }) {
  const statement = database.prepare(`SELECT rowid, * FROM "${tableName}" WHERE rowid > ? ORDER BY rowid LIMIT ?`);
  statement.setReturnArrays(true);
  const readValue = (value, type) => (value === null ? null : VALUE_READERS[type](value));
  let rows = statement.all(0, FETCH_ROW_COUNT);
  while (rows.length > 0) {
    yield* rows.map((cells) => columns.map(({ type }, index) => readValue(cells[index + 1], type)));
    const [lastRowId] = rows.at(-1);
    rows = statement.all(lastRowId, FETCH_ROW_COUNT);
  }
}

/** Opens a read-only snapshot, `{tables, readRows(table), close()}`, which blocks no writer. */
export function openSnapshot() {
  if (!fs.statSync(getSqlitePath(), { throwIfNoEntry: false })) return { tables: [], close() {} };
  try {
    const database = new DatabaseSync(getSqlitePath(), { timeout: 5000 });
    database.exec('PRAGMA query_only = ON; BEGIN');
    const tableRows = database.prepare(TABLE_NAMES_QUERY).all();
    return {
      tables: tableRows.map(({ tableName }) => describeTable(database, tableName)),
      readRows: (table) => readRows(database, table),
      close: () => database.close(),
    };
  } catch (error) {
    throw nameErrorCode(error);
  }
}

export const listTableNames = async () => (await selectRows(TABLE_NAMES_QUERY)).map(({ tableName }) => tableName);

/** Inside a transaction, runs `load` and checks the foreign keys only at the commit. */
export async function withDeferredForeignKeys(load) {
  await sequelize.query('PRAGMA defer_foreign_keys = ON');
  await load();
}

export async function loadRows({ name: tableName, columns }, rows) {
  const names = columns.map(({ name }) => sequelize.getQueryInterface().quoteIdentifier(name));
  // Timestamps are compared as text, so they must have the format that Sequelize writes.
  const values = columns.map(({ type }, index) =>
    type === 'timestamp' ? `replace(replace(value ->> ${index}, 'T', ' '), 'Z', ' +00:00')` : `value ->> ${index}`,
  );
  await selectRows(`INSERT INTO "${tableName}" (${names.join()}) SELECT ${values.join()} FROM jsonb_each($rows)`, {
    rows: JSON.stringify(rows),
  });
}
