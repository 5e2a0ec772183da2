import fs from 'node:fs';
import path from 'node:path';
import { Model, QueryTypes, Sequelize } from 'sequelize';
import { settings } from '../settings.js';

const OPTIONS = { logging: false, define: { freezeTableName: true } };

/** The open database. Features use models, `selectRows` and `inTransaction` instead. */
export let sequelize;

const waiting = [];
let sqliteFile;

/** Runs a model's set-up, such as its associations, once the settings have named the database. */
export const whenDatabaseOpens = (setUp) => void (sequelize ? setUp() : waiting.push(setUp));

export function defineModel(tableName, columns, options) {
  const model = class extends Model {};
  whenDatabaseOpens(() => model.init(columns, { sequelize, modelName: tableName, ...options }));
  return model;
}

export const isPostgres = () => /^postgres/.test(settings.databaseUrl);

async function openPostgres() {
  const { default: pg } = await import('pg');
  // The limits keep every stored integer below 2^53, so raw rows and counts can read as they do on SQLite.
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  return new Sequelize(settings.databaseUrl, { ...OPTIONS, dialectModule: pg, pool: { max: 10, acquire: 10_000 } });
}

async function openSqlite() {
  const [{ openSqliteFile }, { sqliteModule }] = await Promise.all([
    import('./sqliteFile.js'),
    import('./sqliteModule.js'),
  ]);
  sqliteFile = openSqliteFile(settings.databaseUrl ? ':memory:' : path.join(settings.dataDir, 'hawser.sqlite'));
  return new Sequelize({ ...OPTIONS, dialect: 'sqlite', storage: 'hawser', dialectModule: sqliteModule(sqliteFile) });
}

export async function openDatabase() {
  fs.mkdirSync(settings.dataDir, { recursive: true, mode: 0o700 });
  fs.chmodSync(settings.dataDir, 0o700);
  sequelize = await (isPostgres() ? openPostgres() : openSqlite());
  waiting.splice(0).forEach((setUp) => setUp());
  await sequelize.authenticate();
}

export async function closeDatabase() {
  await sequelize?.close();
  await sqliteFile?.close();
}

/**
 * Rows of a statement that both databases understand, with `$name` for each value. Quote camel-case columns.
 * On SQLite a time comes back as text, a boolean as 0 or 1, and JSON unparsed.
 */
export const selectRows = (sql, values) => sequelize.query(sql, { bind: values, type: QueryTypes.SELECT });
