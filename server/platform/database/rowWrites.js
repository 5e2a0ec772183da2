// Writes through prepared statements. A model's own methods generate and, on SQLite, parse their SQL on every call.
import { isPostgres, runOnSqlite, sequelize } from './connection.js';
import { quoteName, renderValue } from './sql.js';
import { toSqliteValue } from './sqliteValues.js';
import { createBinder, getTable, renderCondition } from './statementParts.js';

function serializeCell(attribute, value) {
  if (value == null) return null;
  return attribute?.type.key === 'JSON' ? JSON.stringify(value) : value;
}

const runStatement = (sql, values) =>
  isPostgres() ? sequelize.query(sql) : runOnSqlite(sql, (statement) => statement.run(...values));

/** `bulkCreate` without defaults: each row gives every column. */
export async function insertRows(model, rows, { ignoreDuplicates = false } = {}) {
  if (rows.length === 0) return;
  const attributes = model.getAttributes();
  if (isPostgres()) {
    await sequelize.getQueryInterface().bulkInsert(model.tableName, rows, { ignoreDuplicates }, attributes);
    return;
  }
  const names = [...new Set(rows.flatMap(Object.keys))];
  const sql = `INSERT INTO ${quoteName(model.tableName)} (${names.map(quoteName).join()})
    VALUES (${names.map(() => '?').join()}) ${ignoreDuplicates ? 'ON CONFLICT DO NOTHING' : ''}`;
  await runOnSqlite(sql, (statement) => {
    for (const row of rows) {
      statement.run(...names.map((name) => toSqliteValue(serializeCell(attributes[name], row[name]))));
    }
  });
}

/** `model.update(changes, {where})` that leaves `updatedAt` to the caller. */
export async function updateRows(model, changes, where) {
  const attributes = model.getAttributes();
  const table = getTable(model);
  const binder = createBinder();
  const assignments = Object.entries(changes).map(
    ([name, value]) => `${quoteName(name)} = ${renderValue(serializeCell(attributes[name], value), binder.bindValue)}`,
  );
  const sql = `UPDATE ${table.from} SET ${assignments.join()} WHERE ${renderCondition(table, where, binder)}`;
  await runStatement(sql, binder.values);
}

/** `model.destroy({where})`. */
export async function deleteRows(model, where) {
  if (!where) throw new TypeError('deleteRows requires `where`.');
  const table = getTable(model);
  const binder = createBinder();
  await runStatement(`DELETE FROM ${table.from} WHERE ${renderCondition(table, where, binder)}`, binder.values);
}
