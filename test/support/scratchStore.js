import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

const POSTGRES_URL = process.env.HAWSER_TEST_DATABASE_URL;

/** Runs `sql` on the test PostgreSQL server, outside any scratch database. */
export async function runAdminStatement(sql) {
  const { default: pg } = await import('pg');
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(sql).finally(() => client.end());
}

/**
 * The settings of an empty data directory and database, and the way to remove them.
 * The database is SQLite, or a new one on the PostgreSQL server that HAWSER_TEST_DATABASE_URL names.
 * With `forceSqlite` it is SQLite in either case.
 */
export async function createScratchStore({ forceSqlite = false } = {}) {
  const usesPostgres = Boolean(POSTGRES_URL) && !forceSqlite;
  const directory = await fs.mkdtemp(path.join(os.tmpdir(), 'hawser-test-'));
  const database = `hawser_${randomBytes(8).toString('hex')}`;
  if (usesPostgres) await runAdminStatement(`CREATE DATABASE ${database}`);

  return {
    environment: {
      PORT: '0',
      HAWSER_DATA_DIR: directory,
      HAWSER_LOG_LEVEL: 'error',
      HAWSER_REQUESTS_PER_MINUTE: '100000000',
      DATABASE_URL: usesPostgres ? new URL(database, POSTGRES_URL).href : '',
    },
    async remove() {
      if (usesPostgres) await runAdminStatement(`DROP DATABASE ${database} WITH (FORCE)`);
      await fs.rm(directory, { recursive: true, force: true });
    },
  };
}
