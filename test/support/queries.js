import { mock } from 'node:test';
import { sequelize, sqliteStatementChannel } from '#platform/database/connection.js';

/** Runs `work`, and returns the `{sql, bind}` of each statement that it ran, apart from transaction control. */
export async function recordQueries(work) {
  const queries = [];
  const recordStatement = (query) => queries.push(query);
  const spy = mock.method(sequelize, 'query');
  sqliteStatementChannel.subscribe(recordStatement);
  try {
    await work();
    for (const call of spy.mock.calls) {
      const [statement, options] = call.arguments;
      recordStatement({ sql: statement.query ?? statement, bind: statement.bind ?? options?.bind });
    }
    return queries.filter(({ sql }) => /^\s*(SELECT|WITH|INSERT|UPDATE|DELETE)/.test(sql));
  } finally {
    sqliteStatementChannel.unsubscribe(recordStatement);
    mock.reset();
  }
}
