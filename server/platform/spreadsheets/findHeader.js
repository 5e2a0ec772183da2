import { filledCells, startsWithDigit } from './cells.js';
import { HEADER_SEARCH_ROWS } from './limits.js';

const ROWS_TO_SAMPLE = 30;

/** The headings of a header on two rows, where "Quantity" is merged over "R.O.B" and "Required"; else null. */
function stackedHeadings(upper, lower, matcher) {
  if (lower?.row !== upper.row + 1 || lower.cells.some(startsWithDigit)) return null;
  const parentOf = (index) => upper.cells.slice(0, index + 1).findLast((cell) => cell !== null) ?? '';
  const headings = Array.from({ length: Math.max(upper.cells.length, lower.cells.length) }, (_, index) => {
    const own = lower.cells[index];
    if (!own) return upper.cells[index] ?? null;
    const joined = `${parentOf(index)} ${own}`.trim();
    return matcher.isName(own) && !matcher.isName(joined) ? own : joined;
  });
  const named = headings.filter((heading, index) => lower.cells[index] && matcher.isName(heading)).length;
  const isMerged = lower.cells.some((cell, index) => cell && !upper.cells[index]);
  return named > (isMerged ? 0 : filledCells(lower.cells).length / 2) ? headings : null;
}

/** The header that starts at `rows[start]`, whether or not it looks like one. `end` is the index after it. */
export function headerAt(rows, start, matcher) {
  const { row, cells, width } = rows[start];
  const stacked = cells.filter(matcher.isName).length >= 2 && stackedHeadings(rows[start], rows[start + 1], matcher);
  const headings = stacked || cells;
  const end = start + (stacked ? 2 : 1);
  return { row, start, end, width, headings, ...matcher.match(headings, rows.slice(end, end + ROWS_TO_SAMPLE)) };
}

/** A header further down a table: the same one on a new page, or a new section's. */
export function laterHeaderAt(rows, index, matcher) {
  const { cells } = rows[index];
  if (cells.some(startsWithDigit)) return null;
  const header = headerAt(rows, index, matcher);
  return header.isComplete && header.named >= 2 ? header : null;
}

/** The first row that is nearly as good a header as any, since a form's title block names some columns too. */
export function findHeader(rows, matcher) {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .map((_, index) => headerAt(rows, index, matcher))
    .filter(({ named, isComplete, fields, headings }) => {
      const found = Object.keys(fields).length;
      const hasNumber = headings.some(startsWithDigit);
      return named >= 2 || (isComplete && !hasNumber && (found >= 2 || named === 1));
    });
  const complete = candidates.filter(({ isComplete }) => isComplete);
  const pool = complete.length ? complete : candidates;
  const best = Math.max(...pool.map(({ score }) => score));
  return pool.find(({ score }) => score > best * 0.7) ?? null;
}
