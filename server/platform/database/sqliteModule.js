// The part of the deprecated `sqlite3` package that Sequelize calls, on the API of `node:sqlite`.
import { nameErrorCode } from './sqliteErrors.js';
import { toSqliteValue } from './sqliteValues.js';

function execute(connection, sql, parameters, wantsRows) {
  const bound = Object.entries(parameters).filter(([name]) => sql.includes(name));
  // A statement with its values written in will not come again.
  const recurs = bound.length > 0 || sql.startsWith('PRAGMA');
  const statement = recurs ? connection.prepareForObjects(sql) : connection.database.prepare(sql);
  const values = Object.fromEntries(bound.map(([name, value]) => [name, toSqliteValue(value)]));
  if (wantsRows || statement.columns().length > 0) return { rows: statement.all(values) };
  const { changes, lastInsertRowid } = statement.run(values);
  return { rows: [], changes, lastID: lastInsertRowid };
}

/** `runOnConnection(sql, execute)` calls `execute(connection)` on the connection that the caller's context selects. */
export function createSqliteModule(runOnConnection) {
  class Database {
    constructor(_storage, _mode, opened) {
      queueMicrotask(opened);
    }

    serialize(work) {
      work();
    }

    close(closed) {
      closed?.();
    }

    all(sql, ...rest) {
      const done = rest.pop();
      this.#answer(this.#execute(sql, rest[0] ?? {}, true), done);
    }

    run(sql, parameters, done) {
      // Without a callback comes only the foreign-key pragma, which the connection has already.
      if (done) this.#answer(this.#execute(sql, parameters, false), done);
    }

    #answer(outcome, done) {
      outcome.then(
        (result) => done.call(result, null, result.rows),
        // The cause of an earlier rollback may already be wrapped as a Sequelize error.
        (error) => done.call({}, nameErrorCode(error.parent ?? error)),
      );
    }

    async #execute(sql, parameters, wantsRows) {
      return runOnConnection(sql, (connection) => execute(connection, sql, parameters, wantsRows));
    }
  }

  return { Database };
}
