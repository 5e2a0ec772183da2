// A model's own finders clone their options, generate SQL and build instances, at many times the cost of the query.
import { literal } from 'sequelize';
import { isPostgres, runOnSqlite, selectRows } from './connection.js';
import { buildSelect } from './selectStatement.js';
import { toSqliteValue } from './sqliteValues.js';

export const COUNT_ATTRIBUTE = [literal('COUNT(*)'), 'count'];

function selectArrays(sql, values) {
  if (isPostgres()) return selectRows(sql).then((rows) => rows.map(Object.values));
  return runOnSqlite(sql, (statement) => {
    statement.setReturnArrays(true);
    return statement.all(...values.map(toSqliteValue));
  });
}

/**
 * `findAll` that returns plain objects, with the value types of an instance. Supports `where`, `attributes`, `include`
 * of belongsTo associations, `group`, `order`, `limit`, `offset` and `lock`, and throws on anything else.
 */
export async function findRows(model, options = {}) {
  const { sql, values, parseRow } = buildSelect(model, options);
  return (await selectArrays(sql, values)).map(parseRow);
}

/** The first result of `findRows`, or null. */
export const findRow = async (model, options) => (await findRows(model, { limit: 1, ...options }))[0] ?? null;

export async function countRows(model, { where, include = [] }) {
  const joins = [].concat(include).map((join) => ({ ...join, attributes: [] }));
  const [{ count }] = await findRows(model, { where, include: joins, attributes: [COUNT_ATTRIBUTE] });
  return count;
}

/** `findRow` as a model instance, for a command that saves it. Takes no `include`. */
export async function findInstance(model, options) {
  if (options.include) throw new TypeError('findInstance does not support `include`.');
  const row = await findRow(model, options);
  return row && model.build(row, { raw: true, isNewRecord: false });
}
