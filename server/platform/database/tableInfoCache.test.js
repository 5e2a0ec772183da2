import { expect, it } from 'vitest';
import { useServer } from '#test/useServer.js';
import { json, key } from './columns.js';
import { sequelize } from './connection.js';
import { defineModel } from './defineModel.js';
import { inTransaction } from './transaction.js';

useServer({ DATABASE_URL: '' });

it('parses a column that is added after its table was read', async () => {
  const Secret = defineModel('secrets', { name: key(), tags: json() }, { timestamps: false });
  await Secret.findAll({ attributes: ['name'] });
  await inTransaction(() => sequelize.query("ALTER TABLE secrets ADD COLUMN tags JSON DEFAULT '[1]'"));
  expect((await Secret.findOne()).tags).toEqual([1]);
});
