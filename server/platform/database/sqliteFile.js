import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { DatabaseSync } from '@photostructure/sqlite';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import { DatabaseError, UniqueConstraintError } from 'sequelize';
import { createCheckpointer } from './checkpointer.js';

const SQLITE_BUSY = 5;
const BUSY_PAUSE_MS = 20;
const BUSY_TRIES = 3000;
const KEPT_STATEMENTS = 500;
// 16 MB. The default page cache of 2 MB cannot hold the indexes that the count of a 10,000-row list reads.
const CACHE_SIZE_PRAGMA = 'cache_size = -16384';
const QUERY_PATTERN = /^\s*(SELECT|WITH)\b/;

const SQLITE_ERRORS = [
  { resultCode: 5, code: 'SQLITE_BUSY', message: 'database is locked' },
  { resultCode: 8, code: 'SQLITE_READONLY', message: 'attempt to write a readonly database' },
  { resultCode: 10, code: 'SQLITE_IOERR', message: 'disk I/O error' },
  { resultCode: 11, code: 'SQLITE_CORRUPT', message: 'database disk image is malformed' },
  { resultCode: 13, code: 'SQLITE_FULL', message: 'database or disk is full' },
  { resultCode: 14, code: 'SQLITE_CANTOPEN', message: 'unable to open database file' },
  { resultCode: 19, code: 'SQLITE_CONSTRAINT', message: 'constraint failed' },
  { resultCode: 26, code: 'SQLITE_NOTADB', message: 'file is not a database' },
];

const getResultCode = (error) => error.errcode & 0xff;

/** Sets `error.code` to the name of its SQLite result code, as Sequelize expects. */
export function nameErrorCode(error) {
  // The driver's `statement.all` throws SQLite's message without its result code.
  const isMatch = ({ resultCode, message }) =>
    error.errcode ? resultCode === getResultCode(error) : error.message.includes(message);
  return Object.assign(error, { code: SQLITE_ERRORS.find(isMatch)?.code ?? error.code });
}

/** Wraps a driver error as Sequelize does, for a statement that did not run through it. */
function toSequelizeError(error) {
  const parent = nameErrorCode(error);
  return parent.message.startsWith('UNIQUE constraint failed')
    ? new UniqueConstraintError({ parent })
    : new DatabaseError(parent);
}

function withSequelizeErrors(work) {
  try {
    return work();
  } catch (error) {
    throw toSequelizeError(error);
  }
}

function openConnection(file, pragmas) {
  try {
    const database = new DatabaseSync(file, { timeout: 5000 });
    database.exec(pragmas.map((pragma) => `PRAGMA ${pragma};`).join(''));
    return database;
  } catch (error) {
    throw nameErrorCode(error);
  }
}

function createStatementCache(database, { returnsArrays }) {
  const statements = new LRUCache({ max: KEPT_STATEMENTS });
  function prepareStatement(sql) {
    const statement = database.prepare(sql);
    statement.setReturnArrays(returnsArrays);
    statements.set(sql, statement);
    return statement;
  }
  return (sql) => statements.get(sql) ?? prepareStatement(sql);
}

function connect(file, pragmas) {
  const database = openConnection(file, pragmas);
  return {
    database,
    prepareForObjects: createStatementCache(database, { returnsArrays: false }),
    prepareForArrays: createStatementCache(database, { returnsArrays: true }),
  };
}

// Another process, such as a catalogue import, may be writing. SQLite's own wait would stop this one's readers too.
async function beginWhenFree(database) {
  for (let tries = 1; ; tries += 1) {
    try {
      return database.exec('BEGIN IMMEDIATE');
    } catch (error) {
      if (getResultCode(error) !== SQLITE_BUSY || tries === BUSY_TRIES) throw toSequelizeError(error);
      await sleep(BUSY_PAUSE_MS);
    }
  }
}

/** Runs `work(transaction)` between `begin(database)` and COMMIT. `transaction.run(execute)` calls `execute(connection)`. */
async function runTransaction(connection, begin, work) {
  const { database } = connection;
  let hasEnded = false;
  let rollbackCause = null;

  // On a full disk SQLite rolls back by itself, after which each further statement would commit alone.
  function run(execute) {
    if (hasEnded) throw new Error('The transaction has already ended.');
    if (rollbackCause) throw rollbackCause;
    try {
      return execute(connection);
    } catch (error) {
      if (!database.isTransaction) rollbackCause = error;
      throw error;
    }
  }

  await begin(database);
  try {
    const result = await work({ run });
    run(() => withSequelizeErrors(() => database.exec('COMMIT')));
    return result;
  } finally {
    hasEnded = true;
    if (database.isTransaction) database.exec('ROLLBACK');
  }
}

/** Returns a function that calls `execute(statement)` with the cached statement of `sql`. */
const createStatementRunner = (runOnConnection) => (transaction, sql, execute) =>
  runOnConnection(transaction, sql, ({ prepareForArrays }) =>
    withSequelizeErrors(() => execute(prepareForArrays(sql))),
  );

/** One writer behind a first-come lock, and a reader that sees only what is committed. */
export function openSqliteFile(file) {
  const inMemory = file === ':memory:';
  // SQLite gives its journal files the mode of the database.
  if (!inMemory && !fs.existsSync(file)) fs.writeFileSync(file, '', { flag: 'a', mode: 0o600 });

  const writer = connect(file, [
    'journal_mode = WAL',
    'synchronous = FULL',
    // More pages than are written between two background checkpoints.
    'wal_autocheckpoint = 4000',
    'foreign_keys = ON',
    'secure_delete = FAST',
    'busy_timeout = 0',
    CACHE_SIZE_PRAGMA,
  ]);
  const reader = inMemory ? writer : connect(file, ['query_only = ON', CACHE_SIZE_PRAGMA]);
  const withWriteLock = pLimit(1);
  const checkpointer = inMemory ? null : createCheckpointer(file);

  /** Calls `execute(connection)` in `transaction` or, with none, on a connection that sees only committed rows. */
  function runOnConnection(transaction, sql, execute) {
    if (transaction) return transaction.run(execute);
    // In memory there is one connection, so a read waits until no write is half done.
    if (inMemory) return withWriteLock(execute, reader);
    // A commit empties the page cache of every other connection, so a query uses the writer whenever it is idle.
    return execute(QUERY_PATTERN.test(sql) && withWriteLock.activeCount === 0 ? writer : reader);
  }

  return {
    runOnConnection,

    async runTransaction(work) {
      const result = await withWriteLock(runTransaction, writer, beginWhenFree, work);
      checkpointer?.countCommit();
      return result;
    },

    runStatement: createStatementRunner(runOnConnection),

    close: () =>
      withWriteLock(async () => {
        await checkpointer?.close();
        for (const { database } of new Set([reader, writer])) database.close();
      }),
  };
}

/** Like `openSqliteFile`, with one connection that cannot write. Transactions take turns, and each reads one snapshot. */
export function openReadOnlySqliteFile(file) {
  const reader = connect(file, ['query_only = ON', CACHE_SIZE_PRAGMA]);
  const withLock = pLimit(1);
  const runOnConnection = (transaction, _sql, execute) =>
    transaction ? transaction.run(execute) : withLock(execute, reader);

  return {
    runOnConnection,
    runTransaction: (work) => withLock(runTransaction, reader, (database) => database.exec('BEGIN'), work),
    runStatement: createStatementRunner(runOnConnection),
    close: () => withLock(() => reader.database.close()),
  };
}
