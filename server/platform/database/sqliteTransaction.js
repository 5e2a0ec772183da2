import { setTimeout as sleep } from 'node:timers/promises';
import { nameErrorCode, toSequelizeError, withSequelizeErrors } from './sqliteErrors.js';

const BUSY_PAUSE_MS = 20;
const BUSY_TRIES = 3000;

// Another process, such as a catalogue import, may be writing. SQLite's own wait would stop this one's readers too.
async function beginWhenFree(database) {
  for (let tries = 1; ; tries += 1) {
    try {
      return database.exec('BEGIN IMMEDIATE');
    } catch (error) {
      if (nameErrorCode(error).code !== 'SQLITE_BUSY' || tries === BUSY_TRIES) throw toSequelizeError(error);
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

export const runWriteTransaction = (connection, work) => runTransaction(connection, beginWhenFree, work);

export const runReadTransaction = (connection, work) =>
  runTransaction(connection, (database) => database.exec('BEGIN'), work);
