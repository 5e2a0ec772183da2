import { bitsOf, countItems, itemsOf, rankFamilies } from './ranking.js';
import { readQuery } from './readQuery.js';

const MOST_SUGGESTIONS = 3;
const LEAST_SHARE_OF_WORDS = 0.75;
const LEAST_SCORE = 1;
const NEAR_THE_BEST = 0.95;
// With no size to go by, three of a family's many sizes would be three guesses.
const MOST_UNTOLD_SIZES = 12;

/** Up to three items that a requisition line surely means: it names their product, and they have all of its sizes. */
export function suggest(index, description) {
  const clauses = readQuery(description, index.vocabulary);
  const words = clauses.filter(({ token }) => token.word);
  const sizeBits = bitsOf(clauses.filter(({ token }) => token.size && token.size.unit !== 'pcs'));
  const matches = rankFamilies(index, clauses);

  const isSure = (match) =>
    match.isNamed &&
    match.score >= Math.max(LEAST_SCORE, matches[0].score * NEAR_THE_BEST) &&
    words.filter(({ bit }) => match.bits & bit).length >= words.length * LEAST_SHARE_OF_WORDS &&
    (sizeBits
      ? (match.bits & sizeBits) === sizeBits || match.family.sizeLists.length === 0
      : countItems(index, match) <= MOST_UNTOLD_SIZES);

  return matches
    .slice(0, MOST_SUGGESTIONS)
    .filter(isSure)
    .flatMap((match) => itemsOf(index, match))
    .slice(0, MOST_SUGGESTIONS);
}
