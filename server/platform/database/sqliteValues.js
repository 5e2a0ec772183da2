/** Converts a parameter to the form in which Sequelize stores it on SQLite. An array becomes JSON, for `json_each`. */
export function toSqliteValue(value) {
  if (typeof value === 'boolean') return Number(value);
  if (Array.isArray(value)) return JSON.stringify(value.map(toSqliteValue));
  return value instanceof Date ? value.toISOString().replace('T', ' ').replace('Z', ' +00:00') : value;
}

/** Returns the value of each `$name` in `sql`, keyed as SQLite expects. */
export function toNamedParameters(sql, values) {
  const parameters = {};
  for (const placeholder of sql.match(/\B\$\w+/g) ?? []) {
    const value = values[placeholder.slice(1)];
    if (value === undefined) throw new TypeError(`Parameter ${placeholder} has no value.`);
    parameters[placeholder] = toSqliteValue(value);
  }
  return parameters;
}
