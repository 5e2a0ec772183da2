import { Umzug } from 'umzug';
import { importFolder } from '../modules.js';
import { OperatorError } from '../OperatorError.js';
import { isPostgres, selectRows, sequelize } from './connection.js';
import { inTransaction } from './transaction.js';

const MIGRATIONS = new URL('../../migrations/', import.meta.url);
const MIGRATION_LOCK = 9074729;

const storage = {
  executed: async () => (await selectRows('SELECT name FROM migrations')).map(({ name }) => name),
  logMigration: ({ name }) => sequelize.query('INSERT INTO migrations (name) VALUES ($name)', { bind: { name } }),
  unlogMigration: ({ name }) => sequelize.query('DELETE FROM migrations WHERE name = $name', { bind: { name } }),
};

/** Brings the database up to this release, all or nothing, with one process at it at a time. */
export async function migrate() {
  const migrations = await importFolder(MIGRATIONS);
  await inTransaction(async () => {
    if (isPostgres()) await sequelize.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await sequelize.query('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');

    const unknown = (await storage.executed()).filter((done) => !migrations.some(({ name }) => name === done));
    if (unknown.length > 0) {
      throw new OperatorError(
        `This data was written by a newer release of Hawser (it has ${unknown.join(', ')}). Install that release, or restore a backup made by this one.`,
      );
    }
    await new Umzug({ migrations, storage, context: sequelize.getQueryInterface(), logger: undefined }).up();
  });
}
