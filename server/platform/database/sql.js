import { literal, Utils } from 'sequelize';
import { sequelize } from './connection.js';

export const isLiteral = (value) => value instanceof Utils.Literal;

/** Quotes `column` or `table.column`. */
export const quoteName = (name) => `"${name.replaceAll('"', '""').replace('.', '"."')}"`;

export const escapeValue = (value) => sequelize.escape(value);

function renderTemplate({ strings, values }, bindValue) {
  let text = strings[0];
  values.forEach((value, index) => (text += renderValue(value, bindValue) + strings[index + 1]));
  return text;
}

/** Returns the SQL of a literal or a value. `bindValue(value)` returns a placeholder or the escaped value. */
export function renderValue(value, bindValue) {
  if (value === undefined) throw new TypeError('A value in a query is undefined.');
  if (!isLiteral(value)) return bindValue(value);
  return value.template ? renderTemplate(value.template, bindValue) : value.val;
}

/** Template tag for a Sequelize literal with values, which `findRows` binds and a model's own methods get escaped. */
export function sql(strings, ...values) {
  const template = { strings, values };
  return Object.assign(literal(renderTemplate(template, escapeValue)), { template });
}
