import fs from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { DatabaseSync } from '@photostructure/sqlite';
import pLimit from 'p-limit';

const SQLITE_BUSY = 5;
const BUSY_PAUSE_MS = 20;
const BUSY_TRIES = 3000;
const KEPT_STATEMENTS = 500;

const ERROR_CODES = {
  5: 'SQLITE_BUSY',
  8: 'SQLITE_READONLY',
  10: 'SQLITE_IOERR',
  11: 'SQLITE_CORRUPT',
  13: 'SQLITE_FULL',
  14: 'SQLITE_CANTOPEN',
  19: 'SQLITE_CONSTRAINT',
  26: 'SQLITE_NOTADB',
};

const getResultCode = (error) => error.errcode & 0xff;

/** Sets `error.code` to the name of its SQLite result code, as Sequelize expects. */
export const nameErrorCode = (error) => Object.assign(error, { code: ERROR_CODES[getResultCode(error)] ?? error.code });

function openConnection(file, pragmas) {
  try {
    const database = new DatabaseSync(file, { timeout: 5000 });
    database.exec(pragmas.map((pragma) => `PRAGMA ${pragma};`).join(''));
    return database;
  } catch (error) {
    throw nameErrorCode(error);
  }
}

function connect(file, pragmas) {
  const database = openConnection(file, pragmas);
  const statements = new Map();

  function prepareOnce(sql) {
    if (!statements.has(sql)) {
      if (statements.size === KEPT_STATEMENTS) statements.clear();
      statements.set(sql, database.prepare(sql));
    }
    return statements.get(sql);
  }

  return { database, prepareOnce };
}

// Another process, such as a catalogue import, may be writing. SQLite's own wait would stop this one's readers too.
async function beginWhenFree(database) {
  for (let tries = 1; ; tries += 1) {
    try {
      return database.exec('BEGIN IMMEDIATE');
    } catch (error) {
      if (getResultCode(error) !== SQLITE_BUSY || tries === BUSY_TRIES) throw error;
      await sleep(BUSY_PAUSE_MS);
    }
  }
}

/** One writer behind a first-come lock, and a reader that sees only what is committed. */
export function openSqliteFile(file) {
  const inMemory = file === ':memory:';
  // SQLite gives its journal files the mode of the database.
  if (!inMemory && !fs.existsSync(file)) fs.writeFileSync(file, '', { flag: 'a', mode: 0o600 });

  const writer = connect(file, [
    'journal_mode = WAL',
    'synchronous = FULL',
    'foreign_keys = ON',
    'secure_delete = FAST',
    'busy_timeout = 0',
  ]);
  const reader = inMemory ? writer : connect(file, ['query_only = ON']);
  const inTurn = pLimit(1);

  return {
    // In memory there is one connection, so a read waits until no write is half done.
    read: inMemory ? (work) => inTurn(work, reader) : async (work) => work(reader),

    async begin() {
      const release = await new Promise((granted) => void inTurn(() => new Promise(granted)));
      const end = () => {
        release();
        if (writer.database.isTransaction) writer.database.exec('ROLLBACK');
      };
      await beginWhenFree(writer.database).catch((error) => {
        end();
        throw error;
      });
      return { connection: writer, end };
    },

    close: () => inTurn(() => new Set([reader, writer]).forEach(({ database }) => database.close())),
  };
}
