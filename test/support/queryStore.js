import path from 'node:path';
import { DatabaseSync } from '@photostructure/sqlite';
import pg from 'pg';

async function queryPostgres(url, sql) {
  const client = new pg.Client(url);
  client.setTypeParser(pg.types.builtins.INT8, Number);
  await client.connect();
  return (await client.query(sql).finally(() => client.end())).rows;
}

function querySqlite(file, sql) {
  const database = new DatabaseSync(file, { timeout: 5000 });
  try {
    const rows = database.prepare(sql).all();
    return rows.map((row) => ({ ...row }));
  } finally {
    database.close();
  }
}

/** Runs one statement on the store that `environment` names, through the driver alone. Resolves to its rows. */
export const queryStore = async ({ DATABASE_URL, HAWSER_DATA_DIR }, sql) =>
  DATABASE_URL ? queryPostgres(DATABASE_URL, sql) : querySqlite(path.join(HAWSER_DATA_DIR, 'hawser.sqlite'), sql);
