// Sequelize 6 writes values into a statement's text, so SQLite would parse and plan every statement again.
import { isPostgres } from './connection.js';
import { escapeValue, quoteName } from './sql.js';
import { toSqliteValue } from './sqliteValues.js';
import { renderWhere } from './whereClause.js';

// A longer list is bound as one JSON array, so that its length does not change the statement.
const MAX_LIST_PLACEHOLDERS = 8;

const PARSERS = {
  BIGINT: BigInt,
  BOOLEAN: Boolean,
  DATE: (value) => new Date(value),
  JSON: (value) => (isPostgres() ? value : JSON.parse(value)),
};

const tablesByModel = new Map();

/** Returns `{from, columns}` for `model` under `alias`. `columns` maps each name to `{name, sql, selectSql, parse}`. */
export function describeTable(model, alias) {
  const columns = Object.entries(model.getAttributes()).map(([name, { type }]) => {
    const sql = quoteName(`${alias}.${name}`);
    const selectSql = alias === model.tableName ? sql : `${sql} AS "${alias}.${name}"`;
    return [name, { name, sql, selectSql, parse: PARSERS[type.key] }];
  });
  return { from: `${quoteName(model.tableName)} AS ${quoteName(alias)}`, columns: new Map(columns) };
}

/** The cached `describeTable` of `model` under its own name. */
export function getTable(model) {
  if (!tablesByModel.has(model)) tablesByModel.set(model, describeTable(model, model.tableName));
  return tablesByModel.get(model);
}

/** `name` is a column of `table`, an `association.column` or the alias of an attribute. */
export const getColumnSql = (table, name) => table.columns.get(name)?.sql ?? quoteName(name);

// PostgreSQL plans an unnamed statement each time, so it gains nothing from parameters.
export function createBinder() {
  if (isPostgres()) return { bindValue: escapeValue, bindList: (list) => list.map(escapeValue).join() };
  const values = [];
  function bindValue(value) {
    values.push(toSqliteValue(value));
    return `?${values.length}`;
  }
  const bindList = (list) =>
    list.length > MAX_LIST_PLACEHOLDERS
      ? `SELECT value FROM json_each(${bindValue(list)})`
      : list.map(bindValue).join();
  return { values, bindValue, bindList };
}

export const renderCondition = (table, where, { bindValue, bindList }) =>
  renderWhere(where ?? {}, { bindValue, bindList, getColumnSql: (name) => getColumnSql(table, name) }) || 'TRUE';
