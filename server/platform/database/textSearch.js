import { col, fn, Op, where } from 'sequelize';
import { isPostgres, sequelize } from './connection.js';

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

const position = (text, part) => fn(isPostgres() ? 'strpos' : 'instr', text, part);

const quoted = (text) => sequelize.literal(sequelize.escape(text));

/** A condition: `column` holds `text`, letter for letter. */
export const containsText = (column, text) => where(position(col(column), quoted(text)), Op.gt, 0);

const holds = (column, word) => where(position(fn('lower', col(column)), fn('lower', quoted(word))), Op.gt, 0);

/** A condition: every word of `text` is in one of `columns`, in any letter case. `%` and `_` mean themselves. */
export function containsWords(columns, text) {
  const words = (text ?? '').split(/\s+/).filter(Boolean).slice(0, 8);
  return {
    [Op.and]: words.map((word) => ({
      [Op.or]: columns.flatMap((column) => [...casings(word)].map((casing) => holds(column, casing))),
    })),
  };
}
