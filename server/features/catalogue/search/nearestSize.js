import { listComparableMeasures } from './sizes.js';
import { between } from './sortedLists.js';

/** Maps each term of `family` that compares with `size` to its similarity: the ratio of the two, from 0 to 1. */
function compareSizes(family, size) {
  const similaritiesByTerm = new Map();
  const distinctSizeLists = new Set(family.sizeLists);
  for (const { amount, unit } of listComparableMeasures(size)) {
    for (const sizes of distinctSizeLists) {
      for (const { term, measure } of sizes) {
        if (measure.unit !== unit || measure.amount === 0) continue;
        similaritiesByTerm.set(term, Math.min(amount, measure.amount) / Math.max(amount, measure.amount));
      }
    }
    if (similaritiesByTerm.size > 0) break;
  }
  return similaritiesByTerm;
}

/** How near the nearest size of `family` is to `size`, from 0 to 1. */
export const getFamilySimilarity = (family, size) =>
  [...compareSizes(family, size).values()].reduce((max, similarity) => Math.max(max, similarity), 0);

/** How near each item of `family` is to `size`, from 0 to 1, indexed by the item's offset in the family. */
export function getItemSimilarities(family, size) {
  const similarities = new Float32Array(family.end - family.start);
  for (const [term, similarity] of compareSizes(family, size)) {
    for (const position of between(term.inVariants, family.start, family.end)) {
      const offset = position - family.start;
      similarities[offset] = Math.max(similarities[offset], similarity);
    }
  }
  return similarities;
}
