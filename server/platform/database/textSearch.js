import { literal, Op } from 'sequelize';
import { isPostgres } from './connection.js';
import { quoteName, sql } from './sql.js';

// SQLite's lower() knows only ASCII, so the usual casings of other letters are asked for one by one.
const casings = (word) =>
  /^\p{ASCII}+$/u.test(word)
    ? [word]
    : new Set([
        word,
        word.toLowerCase(),
        word.toUpperCase(),
        word.toLowerCase().replace(/^./u, (first) => first.toUpperCase()),
      ]);

const hasSubstring = (text, part) => sql`${literal(isPostgres() ? 'strpos' : 'instr')}(${text}, ${part}) > 0`;

/** A condition: `column` holds `text`, letter for letter. */
export const containsText = (column, text) => hasSubstring(literal(quoteName(column)), text);

const containsWord = (column, word) => hasSubstring(literal(`lower(${quoteName(column)})`), sql`lower(${word})`);

/** A condition: every word of `text` is in one of `columns`, in any letter case. `%` and `_` mean themselves. */
export function containsWords(columns, text) {
  const words = (text ?? '').split(/\s+/).filter(Boolean).slice(0, 8);
  return {
    [Op.and]: words.map((word) => ({
      [Op.or]: columns.flatMap((column) => [...casings(word)].map((casing) => containsWord(column, casing))),
    })),
  };
}
