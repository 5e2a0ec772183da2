import { normaliseItemCode, splitImpaCode } from '#domain/itemCodes.js';
import { between } from './sortedLists.js';

const CODE_START = /^(?:IMPA\W*)?(\d\d(?:[ .-]?[A-Z][ .-]?\d{0,3}|(?:[ .-]?\d\d)?[ .-]?\d?))$/;
const CODE_AMONG_WORDS = /\b\d\d[A-Z\d]\d{3}\b/;

// A code and its item's position are packed into one number, which takes a fraction of a Map's time and memory.
const POSITIONS = 2 ** 21;
const pack = (code, position = 0) => Number.parseInt(code, 36) * POSITIONS + position;

export const sortCodes = (items) =>
  new Float64Array(items.length).map((_, position) => pack(items[position].code, position)).sort();

function positionsOfCodes({ sortedCodes }, start) {
  const packed = between(sortedCodes, pack(start.padEnd(6, '0')), pack(start.padEnd(6, 'Z'), POSITIONS));
  return Array.from(packed, (entry) => entry % POSITIONS);
}

export const positionOfCode = (index, code) =>
  /^[\dA-Z]{6}$/.test(code) ? positionsOfCodes(index, code)[0] : undefined;

export const findByCode = (index, code) => index.items[positionOfCode(index, code)];

/**
 * The items whose code the query is, starts or holds, and whether it is `onlyCode`: "23 01" is, while "6305" may
 * also be a bearing.
 */
export function matchCodes(index, query) {
  const text = query.trim().toUpperCase();
  const start = normaliseItemCode(text) ?? CODE_START.exec(text)?.[1].replace(/\W/g, '');
  if (start) {
    const items = positionsOfCodes(index, start).map((position) => index.items[position]);
    const mayBeNumber = /^\d{3,}$/.test(text);
    return {
      items,
      onlyCode: start.length === 6 ? items.length > 0 || !mayBeNumber : items.length > 0 && !mayBeNumber,
    };
  }
  const item = findByCode(index, splitImpaCode(text).code ?? CODE_AMONG_WORDS.exec(text)?.[0]);
  return { items: item ? [item] : [], onlyCode: false };
}
