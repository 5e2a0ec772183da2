// Triggers log every row that is written. A rollback takes its log entries with it, so the log shows what was committed.
import { isPostgres, selectRows, sequelize } from '#platform/database/connection.js';
import { inTransaction } from '#platform/database/transaction.js';

const POSTGRES_FUNCTION = `CREATE FUNCTION log_write() RETURNS trigger LANGUAGE plpgsql
  AS 'BEGIN INSERT INTO write_log VALUES (TG_TABLE_NAME); RETURN NULL; END'`;

function buildTrigger(table, event) {
  const action = isPostgres() ? 'EXECUTE FUNCTION log_write()' : `BEGIN INSERT INTO write_log VALUES ('${table}'); END`;
  return `CREATE TRIGGER log_${event}_${table} AFTER ${event} ON ${table} FOR EACH ROW ${action}`;
}

/** Starts logging the writes to every model's table but `ignoredTables`. */
export function installWriteLog(ignoredTables) {
  const tables = Object.keys(sequelize.models).filter((table) => !ignoredTables.includes(table));
  const statements = [
    'CREATE TABLE write_log (name TEXT)',
    ...(isPostgres() ? [POSTGRES_FUNCTION] : []),
    ...tables.flatMap((table) => ['insert', 'update', 'delete'].map((event) => buildTrigger(table, event))),
  ];
  return inTransaction(async () => {
    for (const statement of statements) await sequelize.query(statement);
  });
}

/** Returns the names of the tables that were written since the last call. */
export async function takeWrittenTables() {
  const rows = await selectRows('SELECT DISTINCT name FROM write_log');
  if (rows.length > 0) await inTransaction(() => sequelize.query('DELETE FROM write_log'));
  return rows.map(({ name }) => name);
}
