import fs from 'node:fs';
import pLimit from 'p-limit';
import { createCheckpointer } from './checkpointer.js';
import { connect } from './sqliteConnection.js';
import { withSequelizeErrors } from './sqliteErrors.js';
import { runReadTransaction, runWriteTransaction } from './sqliteTransaction.js';

// 16 MB. The default page cache of 2 MB cannot hold the indexes that the count of a 10,000-row list reads.
const CACHE_SIZE_PRAGMA = 'cache_size = -16384';
const QUERY_PATTERN = /^\s*(SELECT|WITH)\b/;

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
      const result = await withWriteLock(runWriteTransaction, writer, work);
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
    runTransaction: (work) => withLock(runReadTransaction, reader, work),
    runStatement: createStatementRunner(runOnConnection),
    close: () => withLock(() => reader.database.close()),
  };
}
