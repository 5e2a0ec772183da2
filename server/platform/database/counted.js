import { literal } from 'sequelize';

/** The `attributes` that count rows under each name, by its SQL condition. */
export const counted = (conditions) =>
  Object.entries(conditions).map(([name, condition]) => [literal(`COUNT(*) FILTER (WHERE ${condition})`), name]);

/** Several counts of a model's rows in one query. */
export async function countEach(model, where, conditions) {
  const [counts] = await model.findAll({ where, attributes: counted(conditions), raw: true });
  return counts;
}
