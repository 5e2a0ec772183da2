import { getFamilySimilarity, getItemSimilarities } from './nearestSize.js';
import { listComparableMeasures } from './sizes.js';

// A family that matches less of the query than the best one is still shown if it scores this share of it.
const CLOSE_ENOUGH = 0.8;
// No name lifts a family whose words are worth less than this share of the best family's.
const WORTH_NAMING = 0.5;
const OTHER_NAME = 0.92;
// Below OTHER_NAME, so that another name in the typed order beats a name in a different order.
const OTHER_WORD_ORDER = 0.9;
// Small enough to reorder only families that match the words equally well.
const NEAR_SIZE_BONUS = 0.03;
const MAX_NEAR_SIZE_FAMILIES = 20;

export const bitsOf = (clauses) => clauses.reduce((bits, { bit }) => bits | bit, 0);

function weightOfBits(clauses, bits) {
  let total = 0;
  for (const { bit, weight } of clauses) if (bits & bit) total += weight;
  return total;
}

const getHighestBitIndex = (bits) => 31 - Math.clz32(bits);
const isShared = (bits) => (bits & (bits - 1)) !== 0;

/** How well the query names the thing that a label names: all of its words, and above all its noun. */
function judgeLabel({ termIds, head, isOtherName }, clauses, { termBits, termQuality }, match) {
  let bits = 0;
  let found = 0;
  let covered = 0;
  let headQuality = 0;
  let isReordered = false;
  for (let position = 0; position < termIds.length; position++) {
    const id = termIds[position];
    // One typed word answers for one word of the label, unless several of them mean the same term.
    if ((termBits[id] & ~bits) === 0 && !isShared(termBits[id])) continue;
    isReordered ||= getHighestBitIndex(termBits[id]) < getHighestBitIndex(bits);
    bits |= termBits[id];
    found++;
    covered += termQuality[id];
    if (position !== head) continue;
    // "Curtain with rings" does not ask for curtain rings.
    if (clauses.every(({ bit, token }) => token.isAside || (termBits[id] & bit) === 0)) return;
    headQuality = termQuality[id];
  }
  if (found === 0) return;

  const share = covered / termIds.length;
  const isWhole = found === termIds.length;
  const fit = 0.35 * share + 0.4 * headQuality + (isWhole ? 0.25 * share : 0);
  const explained =
    (weightOfBits(clauses, bits) * covered) / found + 0.5 * weightOfBits(clauses, match.itemBits & ~bits);
  // The word typed last is the noun: "ball bearing" is a "BEARING BALL", but not a "Bearing ball".
  const isHeadTypedLast = headQuality > 0 && getHighestBitIndex(termBits[termIds[head]]) === getHighestBitIndex(bits);
  const orderFactor = isReordered && !isHeadTypedLast ? OTHER_WORD_ORDER : 1;
  match.naming = Math.max(match.naming, fit * explained * orderFactor * (isOtherName ? OTHER_NAME : 1));
  match.isNamed ||= isWhole || (headQuality > 0 && share >= 0.5);
}

function scoreFamilies({ families, tally }, clauses) {
  const { touchedFamilies, familyBits } = tally;
  const richest = touchedFamilies.reduce((best, position) =>
    tally.worthOf(position) > tally.worthOf(best) ? position : best,
  );
  const richestBits = familyBits[richest] | tally.itemBitsOf(richest);
  const leastWorth = tally.worthOf(richest) * WORTH_NAMING;

  const rareBits = bitsOf(clauses.filter(({ isRare }) => isRare));
  const typeNumberBits = bitsOf(clauses.filter(({ isRare, token }) => isRare && token.size));

  const matches = [];
  for (const position of touchedFamilies) {
    const bits = familyBits[position] | tally.itemBitsOf(position);
    if (tally.worthOf(position) < leastWorth && (bits & richestBits) !== richestBits) continue;
    const family = families[position];
    const match = { family, bits, itemBits: tally.itemBitsOf(position), naming: 0, isNamed: false, score: 0 };
    match.naming = 0.6 * weightOfBits(clauses, match.itemBits & rareBits);
    if (familyBits[position]) for (const label of family.labels) judgeLabel(label, clauses, tally, match);
    // Of two equal matches, the product that is made in more sizes is likely the more common.
    match.score = tally.worthOf(position) + 0.7 * match.naming + 0.002 * Math.log(family.end - family.start);
    // Whoever types a type number wants that type, whatever brand stands beside it.
    if (typeNumberBits & ~bits) match.score *= 0.7;
    matches.push(match);
  }
  return matches;
}

const compareMatches = (a, b) => b.score - a.score || a.family.start - b.family.start;

/** Where the best match leaves out part of the query, the best product that has that part comes right after it. */
function liftOtherReading(ranked) {
  const [best] = ranked;
  const position = ranked.findIndex(
    ({ bits, isNamed, score }) => isNamed && bits & ~best.bits && score >= best.score * CLOSE_ENOUGH,
  );
  if (position > 0) ranked.splice(1, 0, { ...ranked.splice(position, 1)[0], score: best.score });
  return ranked;
}

/** If the best match lacks a typed size, sets `missingSize` on each match that lacks it, and breaks ties by it. */
function preferNearestSize(ranked, clauses) {
  const { bits: bestBits, score: bestScore } = ranked[0];
  const clause = clauses.find(
    ({ bit, token }) => (bestBits & bit) === 0 && token.size && listComparableMeasures(token.size).length > 0,
  );
  if (!clause) return ranked;

  ranked.forEach((match, rank) => {
    if (match.bits & clause.bit) return;
    match.missingSize = clause.token.size;
    if (rank < MAX_NEAR_SIZE_FAMILIES && match.score > bestScore - NEAR_SIZE_BONUS) {
      match.score += NEAR_SIZE_BONUS * getFamilySimilarity(match.family, match.missingSize);
    }
  });
  return ranked.sort(compareMatches);
}

/**
 * The families that answer the clauses, best first, as `{family, score, bits, itemBits, isNamed}`. `bits` are the
 * clauses that its best item matches, and `isNamed` says that the query calls it by one of its names.
 */
export function rankFamilies(index, clauses) {
  index.tally.count(clauses);
  if (index.tally.touchedFamilies.length === 0) return [];

  const wordBits = bitsOf(clauses.filter(({ token }) => token.word));
  // A size alone does not make a product the one that the words ask for.
  const tellingBits = wordBits | bitsOf(clauses.filter(({ isRare }) => isRare));
  const matches = scoreFamilies(index, clauses).filter(({ bits }) => wordBits === 0 || bits & tellingBits);
  if (matches.length === 0) return [];

  const best = matches.reduce((a, b) => (b.score > a.score ? b : a));
  const isWorthShowing = ({ family, bits, score }) => {
    const lacks = best.bits & ~bits;
    const isAnotherSize = family.sizeLists.length > 0 && (lacks & ~wordBits) !== 0;
    return lacks === 0 || (score >= best.score * CLOSE_ENOUGH && !isAnotherSize);
  };
  return liftOtherReading(preferNearestSize(matches.filter(isWorthShowing).sort(compareMatches), clauses));
}

export function countItems({ tally }, { family, itemBits }) {
  if (itemBits === 0) return family.end - family.start;
  let count = 0;
  for (let item = family.start; item < family.end; item++) if ((tally.itemBits[item] & itemBits) === itemBits) count++;
  return count;
}

/** The items of a matched family that match all that its best item does: best first, then nearest to `missingSize`. */
export function itemsOf({ items, tally }, { family, itemBits, missingSize }) {
  if (itemBits === 0 && !missingSize) return items.slice(family.start, family.end);
  const positions = [];
  for (let item = family.start; item < family.end; item++) {
    if ((tally.itemBits[item] & itemBits) === itemBits) positions.push(item);
  }
  if (missingSize) {
    const similarities = getItemSimilarities(family, missingSize);
    positions.sort((a, b) => similarities[b - family.start] - similarities[a - family.start]);
  }
  return positions.sort((a, b) => tally.itemScore[b] - tally.itemScore[a]).map((position) => items[position]);
}
