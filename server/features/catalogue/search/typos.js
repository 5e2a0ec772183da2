/** A bit for each letter in the word. Comparing these rules out most words before any distance is worked out. */
export function letterBits(word) {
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

/** Those of `terms`, each `{key, letters}`, that are at most `typos` slips away from `word`. */
export function termsWithinTypos(word, terms, typos) {
  const typed = letterBits(word);
  return terms.filter(
    ({ key, letters }) =>
      !hasMoreBitsThan(typed & ~letters, typos) &&
      !hasMoreBitsThan(letters & ~typed, typos) &&
      isWithin(word, key, typos),
  );
}
