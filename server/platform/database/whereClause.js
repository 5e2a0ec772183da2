import { Op } from 'sequelize';
import { isLiteral, renderValue } from './sql.js';

const COMPARATORS = { [Op.eq]: '=', [Op.ne]: '<>', [Op.gt]: '>', [Op.gte]: '>=', [Op.lt]: '<', [Op.lte]: '<=' };
const NULL_TESTS = { [Op.eq]: 'IS NULL', [Op.ne]: 'IS NOT NULL' };

const isPlainObject = (value) => value?.constructor === Object;

function joinConditions(conditions, keyword) {
  const text = conditions.filter(Boolean).join(` ${keyword} `);
  return text && `(${text})`;
}

function renderComparison(column, operator, value, { bindValue }) {
  if (value === null && NULL_TESTS[operator]) return `${column} ${NULL_TESTS[operator]}`;
  if (operator === Op.notIn && isLiteral(value)) return `${column} NOT IN ${renderValue(value, bindValue)}`;
  if (!Object.hasOwn(COMPARATORS, operator))
    throw new TypeError(`Unsupported operator ${String(operator)} on ${column}.`);
  return `${column} ${COMPARATORS[operator]} ${renderValue(value, bindValue)}`;
}

function renderColumnCondition(column, value, scope) {
  if (Array.isArray(value)) return value.length > 0 ? `${column} IN (${scope.bindList(value)})` : 'FALSE';
  if (!isPlainObject(value)) return renderComparison(column, Op.eq, value, scope);
  const comparisons = Reflect.ownKeys(value).map((operator) =>
    renderComparison(column, operator, value[operator], scope),
  );
  return joinConditions(comparisons, 'AND') || 'FALSE';
}

function renderEntry(key, value, scope) {
  if (typeof key === 'string') return renderColumnCondition(scope.getColumnSql(key), value, scope);
  if (key === Op.and) return renderWhere(value, scope);
  if (key === Op.not) return `NOT ${renderWhere(value, scope) || 'TRUE'}`;
  if (key !== Op.or) throw new TypeError(`Unsupported operator ${String(key)}.`);
  const alternatives = value.map((alternative) => renderWhere(alternative, scope));
  return joinConditions(alternatives, 'OR') || 'FALSE';
}

/**
 * Returns the SQL of a Sequelize `where`, or '' when it has no condition. Throws on syntax that it does not support.
 * `scope` is `{getColumnSql(name), bindValue(value), bindList(values)}`.
 */
export function renderWhere(where, scope) {
  if (isLiteral(where)) return `(${renderValue(where, scope.bindValue)})`;
  if (!Array.isArray(where) && !isPlainObject(where))
    throw new TypeError('`where` must be an object, an array or a literal.');
  const conditions = Array.isArray(where)
    ? where.map((condition) => renderWhere(condition, scope))
    : Reflect.ownKeys(where).map((key) => renderEntry(key, where[key], scope));
  return joinConditions(conditions, 'AND');
}
