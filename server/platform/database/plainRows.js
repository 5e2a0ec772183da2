// A model instance costs many times what its row does, which shows on a document of 2,000 lines.
import { isPostgres, sequelize } from './connection.js';

const READERS = {
  BIGINT: BigInt,
  BOOLEAN: Boolean,
  DATE: (value) => new Date(value),
  JSON: (value) => (isPostgres() ? value : JSON.parse(value)),
};

/** `findAll` without joins, giving plain objects whose values read as an instance's do. */
export async function findRows(model, options) {
  const rows = await model.findAll({ ...options, raw: true });
  for (const [name, { type }] of Object.entries(model.getAttributes())) {
    const read = READERS[type.key];
    if (read) for (const row of rows) if (row[name] != null) row[name] = read(row[name]);
  }
  return rows;
}

/** `bulkCreate` without defaults: each row gives every column. */
export async function insertRows(model, rows) {
  if (rows.length > 0) await sequelize.getQueryInterface().bulkInsert(model.tableName, rows, {}, model.getAttributes());
}
