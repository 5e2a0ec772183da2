import { foldText } from '#domain/foldText.js';
import { cellText, isPlaceholder } from './cells.js';

const MAX_HEADING_LENGTH = 80;
const SAMPLE_ROWS = 30;
const MAX_CACHED_CELLS = 50_000;
const [NAMED, PARTLY_NAMED, ALIKE, VAGUE] = [4000, 3000, 2000, 1000];

// "Q'ty." and "Q T Y" are both "qty".
const nameKey = (text) => foldText(text).replace(/[^\p{L}\p{N}#]/gu, '');
const spacedWords = (text) =>
  foldText(text)
    .replace(/['’.]/g, '')
    .replace(/[^\p{L}\p{N}#]+/gu, ' ')
    .trim();
const ranksOf = (names = []) =>
  new Map(names.flatMap((equals, index) => [equals].flat().map((name) => [nameKey(name), -index])).reverse());

/** Whether most of the filled cells of a column, in the first of these rows, pass `test`. */
export function mostlyHolds(rows, index, test) {
  const cells = rows
    .slice(0, SAMPLE_ROWS)
    .map(({ cells }) => cells[index])
    .filter((cell) => !isPlaceholder(cell));
  return cells.filter((cell) => test(cell)).length > cells.length / 2;
}

/** Prepares a feature's column description for telling which heading means which field. */
export function headingMatcher(columns) {
  const described = Object.entries(columns).map(([field, column]) => ({
    ...column,
    field,
    ranks: ranksOf(column.names),
    vagueRanks: ranksOf(column.vagueNames),
  }));
  const meaningsCache = new Map();

  function meaningsOf(heading) {
    const key = nameKey(heading);
    const words = spacedWords(heading);
    // "Qty (pcs)" and "Quantity / Miktar" are named by their first known part.
    const parts = heading.split(/[/|([]/).map(nameKey);
    return described.flatMap(({ field, ranks, vagueRanks, like, unlike, holds }) => {
      if (ranks.has(key)) return { field, strength: NAMED + ranks.get(key) };
      if (unlike?.test(words)) return [];
      const part = parts.slice(0, /[([]/.test(heading) ? 1 : undefined).find((name) => ranks.has(name));
      if (part) return { field, strength: PARTLY_NAMED + ranks.get(part) - 200 * Math.min(parts.indexOf(part), 3) };
      if (like?.test(words)) return { field, strength: ALIKE };
      return vagueRanks.has(key) ? { field, strength: VAGUE + vagueRanks.get(key), holds } : [];
    });
  }

  function meanings(cell) {
    if (typeof cell !== 'string' || cell.length > MAX_HEADING_LENGTH) return [];
    if (meaningsCache.size === MAX_CACHED_CELLS) meaningsCache.clear();
    if (!meaningsCache.has(cell)) meaningsCache.set(cell, meaningsOf(cell));
    return meaningsCache.get(cell);
  }

  /** The labels of what is required but not among `fields`. Of columns that share a `required` name, one is enough. */
  function missing(fields) {
    const need = ({ field, required }) => (required === true ? field : required);
    const met = new Set(described.filter(({ field }) => field in fields).map(need));
    return described
      .filter((column) => column.required && !met.has(need(column)) && met.add(need(column)))
      .map(({ label }) => label);
  }

  /** Gives each field its likeliest column, as `fields: {field: index}`, and scores the row as a header. */
  function match(headings, rowsBelow) {
    const candidates = headings
      .flatMap((heading, index) => meanings(heading).map((meaning) => ({ ...meaning, index })))
      .filter(({ holds, index }) => !holds || mostlyHolds(rowsBelow, index, holds))
      .sort((a, b) => b.strength - a.strength);
    const fields = {};
    let score = 0;
    let named = 0;
    for (const { field, index, strength } of candidates) {
      if (field in fields || Object.values(fields).includes(index)) continue;
      fields[field] = index;
      if (strength > ALIKE) named += 1;
      score += strength > ALIKE ? 2 : 1;
    }
    return { fields, named, score, isComplete: missing(fields).length === 0 };
  }

  const isName = (cell) => meanings(cellText(cell)).some(({ strength }) => strength > ALIKE);

  return { match, missing, isName };
}
