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

/** Adds a text's words, sizes and phrases to the vocabulary. */
export function readTerms(text, vocabulary) {
  const tokens = tokenise(text);
  const tokenTerms = tokens.map(({ text, word, size }) =>
    word ? [vocabulary.add(word, text)] : sizeTerms(size).map((key) => vocabulary.add(key)),
  );
  const phrases = findSynonyms(tokens).filter(({ length }) => length > 1);
  const terms = phrases.map(({ sharedTerm }) => vocabulary.add(sharedTerm)).concat(...tokenTerms);
  return { tokens, tokenTerms, phrases, terms };
}

/**
 * A label is one way to call a family: `termIds` has a term for each of its words and numbers, and `head` is the
 * position of its noun. A name gives one label, and one more for each phrase in it that has synonyms.
 */
export function readName(text, isOtherName, vocabulary) {
  const { tokens, tokenTerms, phrases, terms } = readTerms(text, vocabulary);
  const termIds = tokenTerms.map(([first]) => first.id);
  const head = tokens.indexOf(headOf(tokens, text));
  if (head >= 0) tokenTerms[head][0].namesAThing = true;
  tokens.forEach((token, position) => {
    if (token.word && tokens[position + 1]?.word) vocabulary.addPair(token, tokens[position + 1]);
  });

  const rephrased = phrases.map(({ start, length, sharedTerm }) => ({
    termIds: termIds.toSpliced(start, length, vocabulary.get(sharedTerm).id),
    head: head < start ? head : Math.max(start, head - length + 1),
    isOtherName,
  }));
  return { terms, labels: [{ termIds, head, isOtherName }, ...rephrased] };
}
