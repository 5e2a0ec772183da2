// A family that matches less of the query than the best one is still shown if it scores this share of it.
const CLOSE_ENOUGH = 0.8;
// No name lifts a family whose words are worth less than this share of the best family's.
const WORTH_NAMING = 0.5;
const OTHER_NAME = 0.92;

export const bitsOf = (clauses) => clauses.reduce((bits, { bit }) => bits | bit, 0);

export function weightOfBits(clauses, bits) {
  let total = 0;
  for (const { bit, weight } of clauses) if (bits & bit) total += weight;
  return total;
}

/** How well the query names the thing that a label names: all of its words, and above all its noun. */
function judgeLabel({ parts, head, isOtherName }, clauses, { termBits, termQuality }, match) {
  let [bits, found, covered, headQuality] = [0, 0, 0, 0];
  for (let position = 0; position < parts.length; position++) {
    let quality = 0;
    for (const { id } of parts[position]) {
      if (termBits[id] === 0) continue;
      quality = Math.max(quality, termQuality[id]);
      bits |= termBits[id];
    }
    if (quality > 0) found++;
    covered += quality;
    if (position === head) headQuality = quality;
  }
  if (found === 0) return;

  const share = covered / parts.length;
  const isWhole = found === parts.length;
  const fit = 0.35 * share + 0.4 * headQuality + (isWhole ? 0.25 * share : 0);
  match.naming = Math.max(match.naming, fit * weightOfBits(clauses, bits) * (isOtherName ? OTHER_NAME : 1));
  match.isNamed ||= isWhole || (headQuality > 0 && share >= 0.5);
}

function scoreFamilies({ families, tally }, clauses) {
  const { touchedFamilies, familyBits, familyScore, bestItem, itemBits, itemScore } = tally;
  const itemBitsOf = (position) => (bestItem[position] ? itemBits[bestItem[position] - 1] : 0);
  const worthOf = (position) => familyScore[position] + (bestItem[position] ? itemScore[bestItem[position] - 1] : 0);

  const richest = touchedFamilies.reduce((best, position) => (worthOf(position) > worthOf(best) ? position : best));
  const richestBits = familyBits[richest] | itemBitsOf(richest);
  const leastWorth = worthOf(richest) * WORTH_NAMING;

  const matches = [];
  for (const position of touchedFamilies) {
    const bits = familyBits[position] | itemBitsOf(position);
    if (worthOf(position) < leastWorth && (bits & richestBits) !== richestBits) continue;
    const family = families[position];
    const match = { family, bits, itemBits: itemBitsOf(position), naming: 0, isNamed: false, score: 0 };
    for (const label of family.labels) judgeLabel(label, clauses, tally, match);
    // Of two equal matches, the product that is made in more sizes is likely the more common.
    match.score = worthOf(position) + 0.7 * match.naming + 0.002 * Math.log(family.end - family.start);
    matches.push(match);
  }
  return matches;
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
  const matches = scoreFamilies(index, clauses).filter(({ bits }) => wordBits === 0 || bits & wordBits);
  if (matches.length === 0) return [];

  const best = matches.reduce((a, b) => (b.score > a.score ? b : a));
  const isWorthShowing = ({ family, bits, score }) => {
    const lacks = best.bits & ~bits;
    const isAnotherSize = family.hasSizes && (lacks & ~wordBits) !== 0;
    return lacks === 0 || (score >= best.score * CLOSE_ENOUGH && !isAnotherSize);
  };
  return matches.filter(isWorthShowing).sort((a, b) => b.score - a.score || a.family.start - b.family.start);
}

export function countItems({ tally }, { family, itemBits }) {
  if (itemBits === 0) return family.end - family.start;
  let count = 0;
  for (let item = family.start; item < family.end; item++) if ((tally.itemBits[item] & itemBits) === itemBits) count++;
  return count;
}

/** The items of a matched family that match all that its best item does, best first. */
export function itemsOf({ items, tally }, { family, itemBits }) {
  if (itemBits === 0) return items.slice(family.start, family.end);
  const positions = [];
  for (let item = family.start; item < family.end; item++) {
    if ((tally.itemBits[item] & itemBits) === itemBits) positions.push(item);
  }
  return positions.sort((a, b) => tally.itemScore[b] - tally.itemScore[a]).map((position) => items[position]);
}
