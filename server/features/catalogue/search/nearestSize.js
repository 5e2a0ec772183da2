import { listComparableMeasures, parseSizeTerm } from './sizes.js';
import { between } from './sortedLists.js';

/** The terms of `family` that compare with `size`, as `{term, similarity}`. Similarity is a ratio from 0 to 1. */
function compareSizes(family, size) {
  const familySizes = [...family.sizeTerms].map((term) => ({ term, ...parseSizeTerm(term.key) }));
  for (const typed of listComparableMeasures(size)) {
    const comparableSizes = familySizes.filter(({ unit, amount }) => unit === typed.unit && amount > 0);
    if (comparableSizes.length === 0) continue;
    return comparableSizes.map(({ term, amount }) => ({
      term,
      similarity: Math.min(amount, typed.amount) / Math.max(amount, typed.amount),
    }));
  }
  return [];
}

/** How near the nearest size of `family` is to `size`, from 0 to 1. */
export const getFamilySimilarity = (family, size) =>
  compareSizes(family, size).reduce((max, { similarity }) => Math.max(max, similarity), 0);

/** How near each item of `family` is to `size`, from 0 to 1, indexed by the item's offset in the family. */
export function getItemSimilarities(family, size) {
  const similarities = new Float32Array(family.end - family.start);
  for (const { term, similarity } of compareSizes(family, size)) {
    for (const position of between(term.inVariants, family.start, family.end)) {
      const offset = position - family.start;
      similarities[offset] = Math.max(similarities[offset], similarity);
    }
  }
  return similarities;
}
