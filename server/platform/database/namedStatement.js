import { parseColumns } from './parseColumns.js';
import { toSqliteValue } from './sqliteValues.js';

const layoutsByStatement = new WeakMap();

function getLayout(statement) {
  if (!layoutsByStatement.has(statement)) {
    const placeholders = [...new Set(statement.sourceSQL.match(/\B\$\w+/g))];
    layoutsByStatement.set(statement, {
      parameters: placeholders.map((placeholder) => ({ placeholder, name: placeholder.slice(1) })),
      columns: statement.columns().map(({ name }) => ({ name })),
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

/** Runs a statement that has a `$name` for each of `values`, and returns its rows as objects. */
export function runNamedStatement(statement, values) {
  const { parameters, columns } = getLayout(statement);
  return statement
    .all(values ? bindParameters(parameters, values) : {})
    .map((cells) => parseColumns(columns, cells, 0));
}
