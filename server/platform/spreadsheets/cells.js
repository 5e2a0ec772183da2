const INVISIBLE = /[\p{Cc}\u200b\u200e\u200f\u00ad\ufeff]/gu;
// Excludes a single space, because replacing each one by itself is slow on a large file.
const IRREGULAR_WHITESPACE = /\s{2,}|[^\S ]/g;
// As Chinese and Japanese keyboards type digits and Latin letters.
const FULL_WIDTH = /[０-９Ａ-Ｚａ-ｚ．]+/g;
const PLACEHOLDER = /^([\p{Pd}._?*/]*|#?n\.?\/?a\.?|nil|none|null|tb[acd]|unknown)$/iu;

/** A formula's result without its float noise: 0.30000000000000004 is 0.3. */
export const withoutNoise = (number) => Number(Number(number.toPrecision(15)).toFixed(9));

export const truncateText = (text, maxLength) =>
  text.length > maxLength ? `${text.slice(0, maxLength).toWellFormed()}…` : text;

/** Every cell is a number, a text on one line, or null. */
function tidyCell(value, maxLength) {
  if (value === null || value === '') return null;
  if (typeof value === 'number') return withoutNoise(value);
  if (value instanceof Date) return value.toJSON()?.slice(0, 10) ?? null;
  const line = String(value).toWellFormed().replace(IRREGULAR_WHITESPACE, ' ').replace(INVISIBLE, '').trim();
  // Truncated first, because normalising takes time quadratic in a run of combining marks.
  return (
    truncateText(line, maxLength)
      .replace(FULL_WIDTH, (text) => text.normalize('NFKC'))
      .normalize('NFC') || null
  );
}

/** A row's tidied cells, up to its last filled one, each truncated to `maxLength` characters. */
export function tidyCells(values, maxLength) {
  const cells = values.map((value) => tidyCell(value, maxLength));
  cells.length = cells.findLastIndex((cell) => cell !== null) + 1;
  return cells;
}

export const cellText = (cell) => String(cell ?? '');

export const filledCells = (cells) => cells.filter((cell) => cellText(cell) !== '');

/** Empty, or what people write to say so: `-`, `N/A`, `nil`. */
export const isPlaceholder = (cell) => PLACEHOLDER.test(cellText(cell));

/** The text of `cell`, or an empty string if it is a placeholder. */
export const readCellText = (cell) => (isPlaceholder(cell) ? '' : cellText(cell));

export const startsWithDigit = (cell) => /^\d/.test(cellText(cell));

/** A, B, … Z, AA, as spreadsheets name their columns. */
export const columnLetter = (index) =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') + String.fromCharCode(65 + (index % 26));
