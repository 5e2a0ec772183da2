import groupLines from './synonymGroups.js';
import { tokenise } from './tokens.js';

const keyOf = (token) => token.word ?? token.text;

const phrasesByFirstWord = new Map();
for (const line of groupLines.trim().split('\n')) {
  const phrases = line.split(', ').map((phrase) => tokenise(phrase).map(keyOf));
  // An item that holds a phrase of several words is also indexed under this one term, which any of the group finds.
  const sharedTerm = `=${phrases[0].join(' ')}`;
  const terms = [sharedTerm, ...phrases.filter((words) => words.length === 1).flat()];
  for (const words of phrases) {
    phrasesByFirstWord.set(words[0], [...(phrasesByFirstWord.get(words[0]) ?? []), { words, sharedTerm, terms }]);
  }
}

/** The runs of `tokens` that have synonyms, as `{start, length, sharedTerm, terms}`. */
export function findSynonyms(tokens) {
  const found = [];
  tokens.forEach((token, start) => {
    for (const { words, sharedTerm, terms } of phrasesByFirstWord.get(keyOf(token)) ?? []) {
      const isThere = words.every((word, offset) => tokens[start + offset] && keyOf(tokens[start + offset]) === word);
      if (isThere) found.push({ start, length: words.length, sharedTerm, terms });
    }
  });
  return found;
}
