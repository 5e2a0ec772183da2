import { sizeTerms } from './sizes.js';
import { findSynonyms } from './synonyms.js';
import { tokenise } from './tokens.js';

const COLLECTIONS = new Set(['set', 'kit', 'assortment']);

/** The word that says what the thing is: "blade" in "Hacksaw blade", "Blade for hacksaw" and "BLADE HACKSAW". */
function headOf(tokens, text) {
  const words = tokens.filter((token) => token.word && !token.isAside);
  // Lists that are written in capitals, as IMPA's is, put the noun first.
  if (text === text.toUpperCase()) return words[0];
  return words.findLast((token) => !COLLECTIONS.has(token.word)) ?? words.at(-1);
}

export const termsOfToken = (token, vocabulary) =>
  token.word ? [vocabulary.add(token.word, token.text)] : sizeTerms(token.size).map((key) => vocabulary.add(key));

/**
 * A label is one way to call a family: `parts` has the terms of each of its words, and `head` is the position of its
 * noun. A name gives one label, and one more for each phrase in it that has synonyms.
 */
export function labelsOf(text, isOtherName, vocabulary) {
  const tokens = tokenise(text);
  const parts = tokens.map((token) => termsOfToken(token, vocabulary));
  const head = tokens.indexOf(headOf(tokens, text));
  if (head >= 0) parts[head][0].namesAThing = true;
  tokens.forEach((token, position) => {
    if (token.word && tokens[position + 1]?.word) vocabulary.addPair(token, tokens[position + 1]);
  });

  const rephrased = findSynonyms(tokens)
    .filter(({ length }) => length > 1)
    .map(({ start, length, sharedTerm }) => ({
      parts: parts.toSpliced(start, length, [vocabulary.add(sharedTerm)]),
      head: head < start ? head : Math.max(start, head - length + 1),
      isOtherName,
    }));
  return [{ parts, head, isOtherName }, ...rephrased];
}
