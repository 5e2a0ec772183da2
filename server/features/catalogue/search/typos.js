/** A bit for each letter in the word. Comparing these rules out most words before any distance is worked out. */
function letterBits(word) {
  let bits = 0;
  for (let position = 0; position < word.length; position++) bits |= 1 << (word.charCodeAt(position) % 30);
  return bits;
}

function hasMoreBitsThan(bits, count) {
  let rest = bits;
  for (let cleared = 0; cleared < count; cleared++) rest &= rest - 1;
  return rest !== 0;
}

/** Whether `allowed` letters added, dropped, changed or swapped with a neighbour turn one word into the other. */
function isWithin(a, b, allowed, fromA = 0, fromB = 0) {
  let [atA, atB] = [fromA, fromB];
  while (atA < a.length && a[atA] === b[atB]) {
    atA++;
    atB++;
  }
  if (atA >= a.length || atB >= b.length) return Math.max(a.length - atA, b.length - atB) <= allowed;
  if (allowed === 0) return false;
  return (
    isWithin(a, b, allowed - 1, atA + 1, atB + 1) ||
    isWithin(a, b, allowed - 1, atA + 1, atB) ||
    isWithin(a, b, allowed - 1, atA, atB + 1) ||
    (a[atA] === b[atB + 1] && a[atA + 1] === b[atB] && isWithin(a, b, allowed - 1, atA + 2, atB + 2))
  );
}

/** Whether `word` has all letters of the term but one, or the same letters: the likeliest slips by far. */
export const isLikelySlip = (word, { key }) =>
  word[0] === key[0] && (key.length > word.length || letterBits(key) === letterBits(word));

/** Gives a function that finds those of `terms` whose key is at most `typos` slips away from a word. */
export function createTypoFinder(terms) {
  const byLength = [];
  for (const term of terms) {
    const bucket = (byLength[term.key.length] ??= { terms: [], letters: [] });
    bucket.terms.push(term);
    bucket.letters.push(letterBits(term.key));
  }

  return (word, typos) => {
    const typed = letterBits(word);
    const found = [];
    byLength.slice(Math.max(0, word.length - typos), word.length + typos + 1).forEach((bucket) => {
      const { letters } = bucket;
      for (let at = 0; at < letters.length; at++) {
        if (hasMoreBitsThan(typed & ~letters[at], typos) || hasMoreBitsThan(letters[at] & ~typed, typos)) continue;
        if (isWithin(word, bucket.terms[at].key, typos)) found.push(bucket.terms[at]);
      }
    });
    return found;
  };
}
