import { readTypedNumber } from '#domain/typedNumber.js';
import { cellText, withoutNoise } from './cells.js';

const EITHER_WAY = /^[1-9]\d{0,2}([.,])\d{3}$/;
const FLOAT_NOTATION = /^\d+(?:[.,]\d{10,}|(?:[.,]\d+)?e[+-]\d{1,2})$/i;

const plainNumber = (number) => number.toLocaleString('en', { useGrouping: false, maximumFractionDigits: 9 });

/** The decimal mark that a text gives away: `12,5` and `1.250.000` both say that it is the comma. */
function decimalMarkOf(text) {
  const marks = text.match(/[.,]/g);
  if (!marks || EITHER_WAY.test(text) || !/\d$/.test(text) || !readTypedNumber(text).value) return null;
  if (marks.length === 1 || marks[0] !== marks.at(-1)) return marks.at(-1);
  return marks[0] === ',' ? '.' : ',';
}

/**
 * Makes the reader for one column of numbers. It gives `{value}` with a decimal string, `{}` for no number, or
 * `{choices}` with both readings of a `1,250` that neither `decimalMark` nor the rest of the column settles.
 * In a column of `wholeNumbers` such a mark always parts thousands.
 */
export function numberReader(cells, { decimalMark, wholeNumbers = false } = {}) {
  const seen = new Set(
    cells
      .filter((cell) => typeof cell === 'string')
      .map(decimalMarkOf)
      .filter(Boolean),
  );
  const settled = decimalMark ?? (seen.size === 1 ? [...seen][0] : null);

  return (cell) => {
    if (typeof cell === 'number')
      return cell >= 0 && Number.isFinite(cell) ? { value: plainNumber(Math.abs(cell)) } : {};
    const text = cellText(cell).replace(/^['+]/, '');
    if (text.length > 40) return {};
    if (FLOAT_NOTATION.test(text)) return { value: plainNumber(withoutNoise(Number(text.replace(',', '.')))) };
    const [, mark] = EITHER_WAY.exec(text) ?? [];
    if (!mark) return readTypedNumber(text);
    const { choices } = readTypedNumber(text.replace(mark, ','));
    if (!settled && !wholeNumbers) return { choices };
    return { value: mark === settled && !wholeNumbers ? choices[0] : choices[1] };
  };
}
