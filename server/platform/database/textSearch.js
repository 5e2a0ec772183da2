import { literal, Op } from 'sequelize';
import { isPostgres } from './connection.js';
import { quoteName, sql } from './sql.js';

// SQLite's LIKE folds only ASCII, so the usual casings of other letters are asked for one by one.
const casings = (word) =>
  /^\p{ASCII}+$/u.test(word)
    ? [word]
    : new Set([
        word,
        word.toLowerCase(),
        word.toUpperCase(),
        word.toLowerCase().replace(/^./u, (first) => first.toUpperCase()),
      ]);

/** A condition: `column` holds `text`, letter for letter. */
export const containsText = (column, text) =>
  sql`${literal(isPostgres() ? 'strpos' : 'instr')}(${literal(quoteName(column))}, ${text}) > 0`;

// SQLite's LIKE ignores ASCII case without copying the text. A bare parameter as its pattern would make SQLite prepare
// the statement again on each call.
function containsWord(column, word) {
  const operator = literal(`${quoteName(column)} ${isPostgres() ? 'ILIKE' : 'LIKE'}`);
  return sql`${operator} ('%' || ${word.replace(/[%_!]/g, '!$&')} || '%') ESCAPE '!'`;
}

/** A condition: every word of `text` is in one of `columns`, in any letter case. `%` and `_` mean themselves. */
export function containsWords(columns, text) {
  const words = (text ?? '').split(/\s+/).filter(Boolean).slice(0, 8);
  return {
    [Op.and]: words.map((word) => ({
      [Op.or]: columns.flatMap((column) => [...casings(word)].map((casing) => containsWord(column, casing))),
    })),
  };
}
