// Reads and loads whole tables on PostgreSQL. sqliteTables.js has the same exports.
import { QueryTypes, Transaction } from 'sequelize';
import { closeDatabase, openDatabase, selectRows, sequelize } from '../database/connection.js';

const FETCH_ROW_COUNT = 100;
const MAX_BIND_PARAMETERS = 30_000;
const ISO_8601_FORMAT = 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"';
const COLUMN_TYPES = { timestamptz: 'timestamp', bool: 'boolean', json: 'json' };

// The transaction waits for the disk and the file store between statements.
const DISABLE_IDLE_TIMEOUT = 'SET LOCAL idle_in_transaction_session_timeout = 0';

const TABLE_NAMES_QUERY = 'SELECT tablename AS "tableName" FROM pg_tables WHERE schemaname = current_schema()';
const COLUMNS_QUERY = `
  SELECT table_name AS "tableName", column_name AS name, udt_name AS type
  FROM information_schema.columns WHERE table_schema = current_schema() ORDER BY ordinal_position`;
const FOREIGN_KEYS_QUERY = `
  SELECT k.conname AS name, child.relname AS "tableName", parent.relname AS "parentName",
         pg_get_constraintdef(k.oid) AS definition
  FROM pg_constraint k
  JOIN pg_class child ON child.oid = k.conrelid
  JOIN pg_class parent ON parent.oid = k.confrelid
  JOIN pg_namespace n ON n.oid = k.connamespace
  WHERE k.contype = 'f' AND n.nspname = current_schema()`;
const SECONDARY_INDEXES_QUERY = `
  SELECT indexname AS name, indexdef AS definition FROM pg_indexes
  WHERE schemaname = current_schema()
    AND NOT EXISTS (SELECT 1 FROM pg_constraint WHERE conindid = to_regclass(quote_ident(indexname)) AND contype <> 'f')`;

const quoteName = (name) => sequelize.getQueryInterface().quoteIdentifier(name);

async function describeTables(query) {
  const columns = await query(COLUMNS_QUERY);
  const foreignKeys = await query(FOREIGN_KEYS_QUERY);
  return (await query(TABLE_NAMES_QUERY)).map(({ tableName }) => {
    const isInTable = (row) => row.tableName === tableName;
    return {
      name: tableName,
      columns: columns.filter(isInTable).map(({ name, type }) => ({ name, type: COLUMN_TYPES[type] ?? 'scalar' })),
      parentNames: foreignKeys.filter(isInTable).map(({ parentName }) => parentName),
    };
  });
}

// Formatting a timestamp here is much faster than parsing it into a Date and serializing that.
function formatSelectedColumn({ name, type }) {
  const column = quoteName(name);
  if (type === 'timestamp') return `to_char(${column} AT TIME ZONE 'UTC', '${ISO_8601_FORMAT}') AS ${column}`;
  return type === 'json' ? `${column}::text` : column;
}

async function* readRows(query, { name: tableName, columns }) {
  const selected = columns.map(formatSelectedColumn);
  await query(`DECLARE backup_rows CURSOR FOR SELECT ${selected.join()} FROM ${quoteName(tableName)}`);
  let rows;
  do {
    rows = await query(`FETCH ${FETCH_ROW_COUNT} FROM backup_rows`);
    yield* rows.map((row) => columns.map(({ name }) => row[name]));
  } while (rows.length > 0);
  await query('CLOSE backup_rows');
}

/** Opens a read-only snapshot, `{tables, readRows(table), close()}`, which blocks no writer. */
export async function openSnapshot() {
  await openDatabase();
  const transaction = await sequelize.transaction({ isolationLevel: Transaction.ISOLATION_LEVELS.REPEATABLE_READ });
  const query = (sql) => sequelize.query(sql, { transaction, type: QueryTypes.SELECT });
  const close = () => transaction.rollback().finally(closeDatabase);
  try {
    await query(DISABLE_IDLE_TIMEOUT);
    return { tables: await describeTables(query), readRows: (table) => readRows(query, table), close };
  } catch (error) {
    await close();
    throw error;
  }
}

export const listTableNames = async () => (await selectRows(TABLE_NAMES_QUERY)).map(({ tableName }) => tableName);

/** Building an index once is faster than updating it for each row that `load` inserts. */
async function withDeferredIndexes(load) {
  const indexes = await selectRows(SECONDARY_INDEXES_QUERY);
  for (const { name } of indexes) await sequelize.query(`DROP INDEX ${quoteName(name)}`);
  await load();
  for (const { definition } of indexes) await sequelize.query(definition);
}

/** Inside a transaction, runs `load` and checks the foreign keys only afterwards. Needs no superuser. */
export async function withDeferredForeignKeys(load) {
  await sequelize.query(DISABLE_IDLE_TIMEOUT);
  const foreignKeys = await selectRows(FOREIGN_KEYS_QUERY);
  for (const { tableName, name } of foreignKeys) {
    await sequelize.query(`ALTER TABLE ${quoteName(tableName)} DROP CONSTRAINT ${quoteName(name)}`);
  }
  await withDeferredIndexes(load);
  // The planner has no statistics on the new rows, neither for these checks nor for the first requests.
  await sequelize.query(`ANALYZE ${(await listTableNames()).map(quoteName).join()}`);
  for (const { tableName, name, definition } of foreignKeys) {
    await sequelize.query(`ALTER TABLE ${quoteName(tableName)} ADD CONSTRAINT ${quoteName(name)} ${definition}`);
  }
}

export async function loadRows({ name: tableName, columns }, rows) {
  const names = columns.map(({ name }) => quoteName(name));
  const batchSize = Math.floor(MAX_BIND_PARAMETERS / columns.length);
  const formatTuple = (row, rowIndex) => `(${row.map((_, index) => `$${rowIndex * row.length + index + 1}`).join()})`;
  for (let offset = 0; offset < rows.length; offset += batchSize) {
    const batch = rows.slice(offset, offset + batchSize);
    const tuples = batch.map(formatTuple);
    await selectRows(`INSERT INTO ${quoteName(tableName)} (${names.join()}) VALUES ${tuples.join()}`, batch.flat());
  }
}
