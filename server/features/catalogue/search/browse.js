import { findByCode, positionOfCode } from './codes.js';
import { countBySection, inSection } from './sections.js';
import { spreadFamilies } from './spread.js';

const familyGroups = ({ families, items }) =>
  families.map(({ category, start, end }) => ({
    score: 1,
    category,
    size: end - start,
    items: () => items.slice(start, end),
  }));

/** All items of the family that `item` belongs to. */
export function familyOf(index, item) {
  const { start, end } = index.families[index.familyOfItem[positionOfCode(index, item.code)]];
  return index.items.slice(start, end);
}

/** Like `search`, with nothing typed: one item of each product before a second of any, or the `codes` in their order. */
export function browse(indexes, { category, codes, offset = 0, limit }) {
  const groups = codes
    ? [...codes]
        .flatMap((code) => indexes.flatMap((index) => findByCode(index, code) ?? []))
        .map((item) => ({ score: 1, category: item.category, size: 1, items: () => [item] }))
    : indexes.flatMap(familyGroups);
  const shown = inSection(groups, category);
  return {
    items: spreadFamilies(shown, offset + limit).slice(offset),
    total: shown.reduce((sum, { size }) => sum + size, 0),
    sections: countBySection(groups),
    understood: '',
    corrected: false,
    ignored: [],
  };
}
