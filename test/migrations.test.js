import fs from 'node:fs';
import { expect, it } from 'vitest';
import { sequelize } from '#platform/database/connection.js';
import { migrate } from '#platform/database/migrate.js';
import { inTransaction } from '#platform/database/transaction.js';
import { useServer } from '#test/useServer.js';

useServer();

const MODELS = new URL('../server/models/', import.meta.url);

const nullability = (columns) =>
  Object.fromEntries(Object.entries(columns).map(([name, { allowNull }]) => [name, allowNull]));

it('builds the columns that the models describe', async () => {
  await Promise.all(fs.readdirSync(MODELS).map((name) => import(new URL(name, MODELS).href)));
  for (const [table, model] of Object.entries(sequelize.models)) {
    const built = await sequelize.getQueryInterface().describeTable(table);
    expect(nullability(built), table).toEqual(nullability(model.getAttributes()));
  }
});

it('refuses data that a newer release has migrated', async () => {
  await inTransaction(() => sequelize.query("INSERT INTO migrations (name) VALUES ('999-from-the-future')"));
  await expect(migrate()).rejects.toThrow('newer release');
});
