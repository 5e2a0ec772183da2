import { DatabaseSync } from '@photostructure/sqlite';
import { LRUCache } from 'lru-cache';
import { nameErrorCode } from './sqliteErrors.js';

const KEPT_STATEMENTS = 500;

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

export function connect(file, pragmas) {
  const database = openConnection(file, pragmas);
  return {
    database,
    prepareForObjects: createStatementCache(database, { returnsArrays: false }),
    prepareForArrays: createStatementCache(database, { returnsArrays: true }),
  };
}
