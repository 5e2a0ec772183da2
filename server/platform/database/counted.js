import { literal } from 'sequelize';
import { COUNT_ATTRIBUTE, findRows } from './plainRows.js';

/** The `attributes` that count rows under each name, by its SQL condition. */
export const counted = (conditions) =>
  Object.entries(conditions).map(([name, condition]) => [literal(`COUNT(*) FILTER (WHERE ${condition})`), name]);

/** Several counts of a model's rows in one query. */
export async function countEach(model, where, conditions) {
  const [counts] = await findRows(model, { where, attributes: counted(conditions) });
  return counts;
}

/** Returns an object with the number of rows for each value of `column`. */
export async function countByColumn(model, where, column) {
  const groups = await findRows(model, { where, attributes: [column, COUNT_ATTRIBUTE], group: column });
  return Object.fromEntries(groups.map((group) => [group[column], group.count]));
}
