/** Converts a parameter to the form in which Sequelize stores it on SQLite. An array becomes JSON, for `json_each`. */
export function toSqliteValue(value) {
  if (typeof value === 'boolean') return Number(value);
  if (Array.isArray(value)) return JSON.stringify(value.map(toSqliteValue));
  return value instanceof Date ? value.toISOString().replace('T', ' ').replace('Z', ' +00:00') : value;
}
