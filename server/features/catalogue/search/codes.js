import { normaliseItemCode, splitImpaCode } from '#domain/itemCodes.js';
import { withPrefix } from './sortedLists.js';

const CODE_START = /^(?:IMPA\W*)?(\d\d(?:[ .-]?[A-Z][ .-]?\d{0,3}|(?:[ .-]?\d\d)?[ .-]?\d?))$/;
const CODE_AMONG_WORDS = /\b\d\d[A-Z\d]\d{3}\b/;

export const findByCode = ({ items, positionByCode }, code) => items[positionByCode.get(code)];

/**
 * The items whose code the query is, starts or holds, and whether it is `onlyCode`: "23 01" is, while "6305" may
 * also be a bearing.
 */
export function matchCodes(index, query) {
  const text = query.trim().toUpperCase();
  const start = normaliseItemCode(text) ?? CODE_START.exec(text)?.[1].replace(/\W/g, '');
  if (start) {
    const items = withPrefix(index.itemsInCodeOrder, 'code', start);
    const mayBeNumber = /^\d{3,}$/.test(text);
    return {
      items,
      onlyCode: start.length === 6 ? items.length > 0 || !mayBeNumber : items.length > 0 && !mayBeNumber,
    };
  }
  const item = findByCode(index, splitImpaCode(text).code ?? CODE_AMONG_WORDS.exec(text)?.[0]);
  return { items: item ? [item] : [], onlyCode: false };
}
