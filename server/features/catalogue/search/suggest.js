import { bitsOf, countItems, itemsOf, rankFamilies } from './ranking.js';
import { readQuery } from './readQuery.js';

const MAX_SUGGESTIONS = 3;
const MIN_WORD_SHARE = 0.75;
const MIN_SCORE = 1;
const NEAR_THE_BEST = 0.95;
// With no size to go by, three of a family's many sizes would be three guesses.
const MAX_UNSPECIFIED_SIZES = 12;

/** Up to three items that a requisition line surely means: it names their product, and they have all of its sizes. */
export function suggest(index, description) {
  const clauses = readQuery(description, index.vocabulary);
  const words = clauses.filter(({ token }) => token.word);
  const sizeBits = bitsOf(clauses.filter(({ token }) => token.size && token.size.unit !== 'pcs'));
  const matches = rankFamilies(index, clauses);

  const isSure = (match) =>
    match.isNamed &&
    match.score >= Math.max(MIN_SCORE, matches[0].score * NEAR_THE_BEST) &&
    words.filter(({ bit }) => match.bits & bit).length >= words.length * MIN_WORD_SHARE &&
    (sizeBits
      ? (match.bits & sizeBits) === sizeBits || match.family.sizeLists.length === 0
      : countItems(index, match) <= MAX_UNSPECIFIED_SIZES);

  return matches
    .slice(0, MAX_SUGGESTIONS)
    .filter(isSure)
    .flatMap((match) => itemsOf(index, match))
    .slice(0, MAX_SUGGESTIONS);
}
