import { AsyncLocalStorage } from 'node:async_hooks';
import { channel } from 'node:diagnostics_channel';
import fs from 'node:fs';
import net from 'node:net';
import path from 'node:path';
import { QueryTypes, Sequelize } from 'sequelize';
import { settings } from '../settings.js';
import { runNamedStatement } from './namedStatement.js';
import { withTableInfoCache } from './tableInfoCache.js';

const OPTIONS = { logging: false, define: { freezeTableName: true } };

const POSTGRES_OPTIONS = {
  pool: { max: 10, acquire: 10_000, idle: 10 * 60_000 },
  dialectOptions: {
    connectionTimeoutMillis: 10_000,
    // Detects a host that is gone. Sequelize does not pass on pg's own option for the delay, which is 2 hours by default.
    stream: () => new net.Socket({ keepAlive: true, keepAliveInitialDelay: 10_000 }),
  },
  hooks: {
    // The row locks assume READ COMMITTED. The timeout releases the locks of a process whose host has died.
    afterConnect: (connection) =>
      connection.query(
        "SET default_transaction_isolation = 'read committed'; SET idle_in_transaction_session_timeout = '60s'",
      ),
  },
};

/** The open database. Features use models, `selectRows` and `inTransaction` instead. */
export let sequelize;

const waiting = [];
let sqliteFile;

/** Runs a model's set-up, such as its associations, once the settings have named the database. */
export const whenDatabaseOpens = (setUp) => void (sequelize ? setUp() : waiting.push(setUp));

export const isPostgres = () => settings.databaseUrl?.startsWith('postgres') ?? false;

/** False on PostgreSQL and on in-memory SQLite. */
export const isSqliteFile = () => !settings.databaseUrl;

export const getSqlitePath = () => path.join(settings.dataDir, 'hawser.sqlite');

/** Names the database in a message, without credentials. On PostgreSQL, call it after `openDatabase`. */
export const describeDatabase = () =>
  isPostgres() ? `the PostgreSQL database ${sequelize.getDatabaseName()}` : getSqlitePath();

async function openPostgres() {
  const { default: pg } = await import('pg');
  // The limits keep every stored integer below 2^53, so raw rows and counts can read as they do on SQLite.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  return new Sequelize(settings.databaseUrl, { ...OPTIONS, ...POSTGRES_OPTIONS, dialectModule: pg });
}

async function openSqlite(isReadOnly) {
  const [{ openReadOnlySqliteFile, openSqliteFile }, { createSqliteModule }] = await Promise.all([
    import('./sqliteFile.js'),
    import('./sqliteModule.js'),
  ]);
  const openFile = isReadOnly ? openReadOnlySqliteFile : openSqliteFile;
  sqliteFile = openFile(isSqliteFile() ? getSqlitePath() : ':memory:');
  const runOnConnection = (sql, execute) => sqliteFile.runOnConnection(getSqliteTransaction(), sql, execute);
  const dialectModule = withTableInfoCache(createSqliteModule(runOnConnection));
  return new Sequelize({ ...OPTIONS, dialect: 'sqlite', storage: 'hawser', dialectModule });
}

/** `isReadOnly` applies to SQLite only. */
export async function openDatabase({ isReadOnly = false } = {}) {
  fs.mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  fs.chmodSync(settings.dataDir, 0o700);
  sequelize = await (isPostgres() ? openPostgres() : openSqlite(isReadOnly));
  waiting.splice(0).forEach((setUp) => setUp());
  await sequelize.authenticate();
}

export async function closeDatabase() {
  await sequelize?.close();
  await sqliteFile?.close();
}

/** Inside `inTransaction`, holds `effects` and either Sequelize's `transaction` or `sqliteTransaction`. */
export const transactionContext = new AsyncLocalStorage();

const getSqliteTransaction = () => transactionContext.getStore()?.sqliteTransaction;

/** Runs `work` in a new transaction, which `context` holds until `work` settles. */
export function runInNewTransaction(context, work) {
  if (isPostgres()) return transactionContext.run(context, () => sequelize.transaction(() => work()));
  return sqliteFile.runTransaction(async (sqliteTransaction) => {
    context.sqliteTransaction = sqliteTransaction;
    try {
      return await transactionContext.run(context, work);
    } finally {
      context.sqliteTransaction = null;
    }
  });
}

/** Publishes `{sql}` for each statement of `runOnSqlite`, which Sequelize's logging does not see. */
export const sqliteStatementChannel = channel('hawser:sqlite:statement');

/**
 * Calls `execute(statement)` in the caller's transaction, if it has one, and returns its result or a promise of it.
 * The statement returns rows as arrays.
 */
export function runOnSqlite(sql, execute) {
  return sqliteFile.runStatement(getSqliteTransaction(), sql, (statement) => {
    const result = execute(statement);
    if (sqliteStatementChannel.hasSubscribers) sqliteStatementChannel.publish({ sql: statement.expandedSQL });
    return result;
  });
}

/**
 * Rows of a statement that both databases understand, with `$name` for each value. Name each column, and quote
 * camel-case ones. On SQLite a time comes back as text, a boolean as 0 or 1, and JSON unparsed.
 */
export async function selectRows(sql, values) {
  if (!isPostgres()) return runOnSqlite(sql, (statement) => runNamedStatement(statement, values));
  // With the SELECT type, Sequelize would copy each row.
  const [rows] = await sequelize.query(sql, { bind: values, type: QueryTypes.RAW });
  return rows;
}
