import { isPostgres } from './connection.js';
import { parseColumns } from './parseColumns.js';
import { isLiteral, quoteName, renderValue } from './sql.js';
import { createBinder, describeTable, getColumnSql, getTable, renderCondition } from './statementParts.js';

const SELECT_OPTIONS = ['where', 'attributes', 'include', 'group', 'order', 'limit', 'offset', 'lock'];
const JOIN_OPTIONS = ['association', 'attributes', 'where', 'required'];

const selectionsByKey = new Map();
const joinsByKey = new Map();

const createSelection = (columns) => ({ columns, selectSql: columns.map(({ selectSql }) => selectSql).join() });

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

const isNameList = (attributes) => Array.isArray(attributes) && !attributes.some(Array.isArray);

/** A selection is cached unless it has literals, whose values must be bound. */
function getSelection(table, attributes, binder) {
  if (attributes && !isNameList(attributes)) return createSelection(selectColumns(table, attributes, binder));
  const key = attributes ? `${table.from} ${attributes}` : table.from;
  if (!selectionsByKey.has(key)) selectionsByKey.set(key, createSelection(selectColumns(table, attributes, binder)));
  return selectionsByKey.get(key);
}

/** Returns the parts of a join that no value affects. `attributes` are column names. */
function getJoin(model, name, attributes) {
  const key = `${model.tableName} ${name} ${attributes}`;
  if (!joinsByKey.has(key)) {
    const { associationType, target, targetKey, foreignKey } = model.associations[name];
    if (associationType !== 'BelongsTo') throw new TypeError(`Association ${name} must be a belongsTo.`);
    if (attributes?.some(Array.isArray)) throw new TypeError(`The attributes of ${name} must be column names.`);

    const table = describeTable(target, name);
    // The key comes first: it is null when an outer join found no row.
    const names = attributes?.length === 0 ? [] : [...new Set([targetKey, ...(attributes ?? table.columns.keys())])];
    const keysMatch = `${getColumnSql(table, targetKey)} = ${quoteName(`${model.tableName}.${foreignKey}`)}`;
    joinsByKey.set(key, { table, keysMatch, ...createSelection(selectColumns(table, names, {})) });
  }
  return joinsByKey.get(key);
}

function buildJoin(model, include, binder) {
  const options = typeof include === 'string' ? { association: include } : include;
  assertSupportedOptions(options, JOIN_OPTIONS);
  const { association: name, attributes, where, required = Boolean(where) } = options;
  const { table, keysMatch, columns, selectSql } = getJoin(model, name, attributes);
  const condition = where ? `${keysMatch} AND ${renderCondition(table, where, binder)}` : keysMatch;
  return { name, columns, selectSql, sql: `${required ? 'JOIN' : 'LEFT JOIN'} ${table.from} ON ${condition}` };
}

function assertSupportedOptions(options, supportedNames) {
  for (const name of Object.keys(options)) {
    if (!supportedNames.includes(name)) throw new TypeError(`Unsupported query option \`${name}\`.`);
  }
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
export function buildSelect(model, options) {
  assertSupportedOptions(options, SELECT_OPTIONS);
  const { attributes, include, where, group, order, limit, offset, lock } = options;
  const table = getTable(model);
  const binder = createBinder();
  const { columns, selectSql } = getSelection(table, attributes, binder);
  const joins = include ? [].concat(include).map((join) => buildJoin(model, join, binder)) : [];

  let sql = `SELECT ${selectSql}`;
  for (const join of joins) if (join.selectSql) sql += `,${join.selectSql}`;
  sql += ` FROM ${table.from}`;
  for (const join of joins) sql += ` ${join.sql}`;
  sql += ` WHERE ${renderCondition(table, where, binder)}`;
  if (group) sql += ` GROUP BY ${renderTerms(table, [].concat(group), binder)}`;
  if (order) sql += ` ORDER BY ${renderTerms(table, order, binder)}`;
  // SQLite prepares a statement again whenever a LIMIT parameter is bound.
  if (limit !== undefined) sql += ` LIMIT ${Number(limit)}`;
  if (offset > 0) sql += ` OFFSET ${binder.bindValue(offset)}`;
  if (lock && isPostgres()) sql += ` FOR ${lock}`;
  return { sql, values: binder.values, parseRow: (cells) => parseRow(columns, joins, cells) };
}
