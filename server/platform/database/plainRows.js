// A model's own finders clone their options, generate SQL and build instances, at many times the cost of the query.
import { literal } from 'sequelize';
import { isPostgres, runOnSqlite, selectRows } from './connection.js';
import { buildSelect } from './selectStatement.js';

export const COUNT_ATTRIBUTE = [literal('COUNT(*)'), 'count'];

// The result is reduced in the same tick, because every further promise runs the hooks of AsyncLocalStorage.
async function runSelect(model, options, reduceRows) {
  const { sql, values, parseRow } = buildSelect(model, options);
  const toResult = (cellRows) => reduceRows(cellRows.map(parseRow));
  if (isPostgres()) return selectRows(sql).then((rows) => toResult(rows.map(Object.values)));
  return runOnSqlite(sql, (statement) => toResult(statement.all(...values)));
}

/**
 * `findAll` that returns plain objects, with the value types of an instance. Supports `where`, `attributes`, `include`
 * of belongsTo associations, `group`, `order`, `limit`, `offset` and `lock`, and throws on anything else.
 */
export const findRows = (model, options = {}) => runSelect(model, options, (rows) => rows);

/** The first result of `findRows`, or null. */
export const findRow = (model, options) => runSelect(model, { limit: 1, ...options }, (rows) => rows[0] ?? null);

export function countRows(model, { where, include = [] }) {
  const joins = [].concat(include).map((join) => Object.assign({}, join, { attributes: [] }));
  return runSelect(model, { where, include: joins, attributes: [COUNT_ATTRIBUTE] }, (rows) => rows[0].count);
}

/** `findRows` as model instances, for a command that saves them. Takes no `include`. */
export function findInstances(model, options) {
  if (options.include) throw new TypeError('findInstances does not support `include`.');
  return runSelect(model, options, (rows) => rows.map((row) => model.build(row, { raw: true, isNewRecord: false })));
}

/** The first result of `findInstances`, or null. */
export const findInstance = async (model, options) => (await findInstances(model, { limit: 1, ...options }))[0] ?? null;
