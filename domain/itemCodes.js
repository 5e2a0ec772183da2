const IMPA_CODE = /^\d{6}$/;
/** A section, a letter that cannot be taken for a digit or an exponent, and three digits: 23B210. */
const STARTER_CODE = /^\d{2}[A-DF-HJ-NP-Z]\d{3}$/;

const IMPA_MARK = String.raw`IMPA[\s.:#-]{0,4}(?:(?:CODE|NUMBER|NO|NR|REF)[\s.:#-]{0,4})?`;
const LEADING_MARK = new RegExp(`^${IMPA_MARK}`);
const MARKED_DIGITS = String.raw`\b${IMPA_MARK}(\d\d[ .-]?\d\d[ .-]?\d\d)(?!\d)`;
const MARKED_CODE = new RegExp(String.raw`[([] ?${MARKED_DIGITS} ?[)\]]|${MARKED_DIGITS}`, 'i');

export const isImpaCode = (code) => IMPA_CODE.test(code) && code !== '000000';

export const isStarterCode = (code) => STARTER_CODE.test(code);

/** The six characters of a code as people write it (`23.0104`, `IMPA 23-01-04`, `23b210`), or null when it is none. */
export function normaliseItemCode(text) {
  const code = text
    .trim()
    .toUpperCase()
    .replace(LEADING_MARK, '')
    .replace(/[\s.'\p{Pd}]/gu, '');
  return isImpaCode(code) || isStarterCode(code) ? code : null;
}

/**
 * Like `normaliseItemCode`, for a cell that a spreadsheet may have taken for a number: `101` was 000101,
 * `23.01` was 23.0100, and `230,104` and `230104.0` were 230104.
 */
export function itemCodeFromCell(cell) {
  const text = String(cell).trim();
  const [, whole] = /^(\d{3,6})(?:[.,]0{1,2})?$/.exec(text) ?? [];
  if (whole) return normaliseItemCode(whole.padStart(6, '0'));
  const [, section, item] = /^(\d{1,2})(?:\.|,(?!\d{3}$))(\d{2,4})$/.exec(text) ?? [];
  if (section) return normaliseItemCode(section.padStart(2, '0') + item.padEnd(4, '0'));
  if (/^\d{1,3}[,\s']\d{3}$/.test(text)) return normaliseItemCode(text.replace(/\D/, '').padStart(6, '0'));
  return normaliseItemCode(text);
}

/** Takes a code marked "IMPA" out of a text. Six bare digits stay: they may be a maker's part number. */
export function splitImpaCode(text) {
  const match = MARKED_CODE.exec(text);
  const code = match && normaliseItemCode(match[1] ?? match[2]);
  if (!code) return { code: null, rest: text };
  const before = text.slice(0, match.index).replace(/[\s,;:/–-]{1,4}$/, '');
  const after = text.slice(match.index + match[0].length).replace(/^\s?(?:[,;:/]|[.–-](?!\d))?\s?/, '');
  return { code, rest: `${before} ${after}`.trim() };
}

/** A code as screens and documents show it, so that a starter code is never passed off as an IMPA code. */
export const itemCodeLabel = (code) => (isImpaCode(code) ? `IMPA ${code}` : code);
