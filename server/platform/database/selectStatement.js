// Sequelize 6 writes a SELECT's values into its text, so SQLite would parse and plan every query again.
import { isPostgres } from './connection.js';
import { escapeValue, isLiteral, quoteName, renderValue } from './sql.js';
import { renderWhere } from './whereClause.js';

// A longer list is bound as one JSON array, so that its length does not change the statement.
const MAX_LIST_PLACEHOLDERS = 8;

const PARSERS = {
  BIGINT: BigInt,
  BOOLEAN: Boolean,
  DATE: (value) => new Date(value),
  JSON: (value) => (isPostgres() ? value : JSON.parse(value)),
};

const tablesByKey = new Map();

/** Returns `{from, columns}` for `model` under `alias`. `columns` maps each name to `{name, sql, selectSql, parse}`. */
function getTable(model, alias) {
  const key = `${model.tableName} ${alias}`;
  if (!tablesByKey.has(key)) {
    const columns = Object.entries(model.getAttributes()).map(([name, { type }]) => {
      const sql = quoteName(`${alias}.${name}`);
      const selectSql = alias === model.tableName ? sql : `${sql} AS "${alias}.${name}"`;
      return [name, { name, sql, selectSql, parse: PARSERS[type.key] }];
    });
    tablesByKey.set(key, { from: `${quoteName(model.tableName)} AS ${quoteName(alias)}`, columns: new Map(columns) });
  }
  return tablesByKey.get(key);
}

/** `name` is a column of `table`, an `association.column` or the alias of an attribute. */
const getColumnSql = (table, name) => table.columns.get(name)?.sql ?? quoteName(name);

// PostgreSQL plans an unnamed statement each time, so it gains nothing from parameters.
function createBinder() {
  if (isPostgres()) return { bindValue: escapeValue, bindList: (list) => list.map(escapeValue).join() };
  const values = [];
  function bindValue(value) {
    values.push(value);
    return `?${values.length}`;
  }
  const bindList = (list) =>
    list.length > MAX_LIST_PLACEHOLDERS
      ? `SELECT value FROM json_each(${bindValue(list)})`
      : list.map(bindValue).join();
  return { values, bindValue, bindList };
}

const renderCondition = (table, where, { bindValue, bindList }) =>
  renderWhere(where ?? {}, { bindValue, bindList, getColumnSql: (name) => getColumnSql(table, name) }) || 'TRUE';

function selectColumns(table, attributes, { bindValue }) {
  if (!Array.isArray(attributes)) {
    const { include = [], exclude = [] } = attributes ?? {};
    const columns = [...table.columns.values()].filter(({ name }) => !exclude.includes(name));
    return columns.concat(selectColumns(table, include, { bindValue }));
  }
  return attributes.map((attribute) => {
    if (table.columns.has(attribute)) return table.columns.get(attribute);
    const [expression, name] = attribute;
    if (!isLiteral(expression)) throw new TypeError(`Attribute ${attribute} is neither a column nor [literal, alias].`);
    const selectSql = `${renderValue(expression, bindValue)} AS ${quoteName(name)}`;
    return { name, selectSql, parse: table.columns.get(name)?.parse };
  });
}

function buildJoin(model, include, binder) {
  const {
    association: name,
    attributes,
    where,
    required = Boolean(where),
    ...unsupported
  } = typeof include === 'string' ? { association: include } : include;
  assertNoOptions(unsupported);
  const { associationType, target, targetKey, foreignKey } = model.associations[name];
  if (associationType !== 'BelongsTo') throw new TypeError(`Association ${name} must be a belongsTo.`);

  const table = getTable(target, name);
  // The key comes first: it is null when an outer join found no row.
  const names = attributes?.length === 0 ? [] : [...new Set([targetKey, ...(attributes ?? table.columns.keys())])];
  const keysMatch = `${getColumnSql(table, targetKey)} = ${quoteName(`${model.tableName}.${foreignKey}`)}`;
  return {
    name,
    columns: selectColumns(table, names, binder),
    sql: `${required ? 'JOIN' : 'LEFT JOIN'} ${table.from} ON ${keysMatch} AND ${renderCondition(table, where, binder)}`,
  };
}

function assertNoOptions(unsupported) {
  const [name] = Object.keys(unsupported);
  if (name) throw new TypeError(`Unsupported query option \`${name}\`.`);
}

/** Renders the terms of `order` or `group`: each a name or a literal, alone or as `[term, direction]`. */
function renderTerms(table, terms, { bindValue }) {
  const renderedTerms = terms.map((term) => {
    const [key, direction = 'ASC'] = Array.isArray(term) ? term : [term];
    if (direction !== 'ASC' && direction !== 'DESC') throw new TypeError(`Direction ${direction} must be ASC or DESC.`);
    const sql = isLiteral(key) ? renderValue(key, bindValue) : getColumnSql(table, key);
    return direction === 'DESC' ? `${sql} DESC` : sql;
  });
  return renderedTerms.join();
}

function parseColumns(columns, cells, startIndex) {
  const row = {};
  for (let index = 0; index < columns.length; index += 1) {
    const { name, parse } = columns[index];
    const cell = cells[startIndex + index];
    row[name] = parse && cell !== null ? parse(cell) : cell;
  }
  return row;
}

function parseRow(columns, joins, cells) {
  const row = parseColumns(columns, cells, 0);
  let startIndex = columns.length;
  for (const join of joins) {
    if (join.columns.length === 0) continue;
    row[join.name] = cells[startIndex] === null ? null : parseColumns(join.columns, cells, startIndex);
    startIndex += join.columns.length;
  }
  return row;
}

/** Returns `{sql, values, parseRow(cells)}` for the options of `findRows`. */
export function buildSelect(
  model,
  { attributes, include = [], where, group, order, limit, offset, lock, ...unsupported },
) {
  assertNoOptions(unsupported);
  const table = getTable(model, model.tableName);
  const binder = createBinder();
  const columns = selectColumns(table, attributes, binder);
  const joins = [].concat(include).map((each) => buildJoin(model, each, binder));
  const selectList = columns.concat(...joins.map((join) => join.columns)).map(({ selectSql }) => selectSql);
  const clauses = [
    `SELECT ${selectList.join()} FROM ${table.from}`,
    ...joins.map(({ sql }) => sql),
    `WHERE ${renderCondition(table, where, binder)}`,
    group && `GROUP BY ${renderTerms(table, [].concat(group), binder)}`,
    order && `ORDER BY ${renderTerms(table, order, binder)}`,
    // SQLite prepares a statement again whenever a LIMIT parameter is bound.
    limit !== undefined && `LIMIT ${Number(limit)}`,
    offset > 0 && `OFFSET ${binder.bindValue(offset)}`,
    lock && isPostgres() && `FOR ${lock}`,
  ];
  return {
    sql: clauses.filter(Boolean).join(' '),
    values: binder.values,
    parseRow: (cells) => parseRow(columns, joins, cells),
  };
}
