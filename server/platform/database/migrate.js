import { importDirectory } from '../modules.js';
import { OperatorError } from '../OperatorError.js';
import { isPostgres, selectRows, sequelize } from './connection.js';
import { inTransaction } from './transaction.js';

export const MIGRATIONS_TABLE = 'migrations';

const MIGRATIONS = new URL('../../migrations/', import.meta.url);
const MIGRATION_LOCK = 9074729;

const storage = {
  executed: async () => (await selectRows('SELECT name FROM migrations')).map(({ name }) => name),
  logMigration: ({ name }) => sequelize.query('INSERT INTO migrations (name) VALUES ($name)', { bind: { name } }),
  unlogMigration: ({ name }) => sequelize.query('DELETE FROM migrations WHERE name = $name', { bind: { name } }),
};

/** Those of `names` that this release does not have. */
export async function findUnknownMigrations(names) {
  const knownNames = (await importDirectory(MIGRATIONS)).map(({ name }) => name);
  return names.filter((name) => !knownNames.includes(name));
}

export async function assertKnownMigrations(names) {
  const unknownNames = await findUnknownMigrations(names);
  if (unknownNames.length === 0) return;
  throw new OperatorError(
    `This data was written by a newer release of Hawser (it has ${unknownNames.join(', ')}). Install that release, or restore a backup made by this one.`,
  );
}

/** Blocks other processes' migrations until the transaction ends. On SQLite the write lock does that. */
export async function lockMigrations() {
  if (isPostgres()) await sequelize.query(`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
}

/** Applies the pending migrations, or only those in `names`, in one transaction. */
export async function migrate({ names } = {}) {
  const migrations = (await importDirectory(MIGRATIONS)).filter(({ name }) => !names || names.includes(name));
  await inTransaction(async () => {
    await lockMigrations();
    await sequelize.query('CREATE TABLE IF NOT EXISTS migrations (name TEXT PRIMARY KEY)');

    const executedNames = await storage.executed();
    await assertKnownMigrations(executedNames);
    if (migrations.every(({ name }) => executedNames.includes(name))) return;

    // Umzug is slow to load, and most starts have nothing to migrate.
    const { Umzug } = await import('umzug');
    await new Umzug({ migrations, storage, context: sequelize.getQueryInterface(), logger: undefined }).up();
  });
}
