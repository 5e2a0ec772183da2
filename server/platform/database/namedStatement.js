import { toSqliteValue } from './sqliteValues.js';

const layoutsByStatement = new WeakMap();

function getLayout(statement) {
  if (!layoutsByStatement.has(statement)) {
    const placeholders = [...new Set(statement.sourceSQL.match(/\B\$\w+/g))];
    layoutsByStatement.set(statement, {
      parameters: placeholders.map((placeholder) => ({ placeholder, name: placeholder.slice(1) })),
      columnNames: statement.columns().map(({ name }) => name),
    });
  }
  return layoutsByStatement.get(statement);
}

function bindParameters(parameters, values) {
  const bindings = {};
  for (const { placeholder, name } of parameters) {
    if (values[name] === undefined) throw new TypeError(`Parameter ${placeholder} has no value.`);
    bindings[placeholder] = toSqliteValue(values[name]);
  }
  return bindings;
}

function toRow(columnNames, cells) {
  const row = {};
  for (let index = 0; index < cells.length; index += 1) row[columnNames[index]] = cells[index];
  return row;
}

/** Runs a statement that has a `$name` for each of `values`, and returns its rows as objects. */
export function runNamedStatement(statement, values) {
  const { parameters, columnNames } = getLayout(statement);
  return statement.all(values ? bindParameters(parameters, values) : {}).map((cells) => toRow(columnNames, cells));
}
