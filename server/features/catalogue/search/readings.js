import { sizeReadings } from './sizes.js';
import { findSynonyms } from './synonyms.js';
import { isLikelySlip } from './typos.js';
import { wordKey } from './words.js';

/** How sure each way of reading a word is. */
const QUALITY = {
  exact: 1,
  synonym: 0.92,
  completion: 0.85,
  likelyTypo: 0.85,
  typo: 0.75,
  relative: 0.6,
  twoTypos: 0.65,
  longerWord: 0.45,
};

// Trying every split takes time quadratic in the length of the word.
const MAX_JOINED_WORD_LENGTH = 40;

export const isInNames = (term) => term?.uses > 0;

function findSeam({ text, word }, vocabulary) {
  if (text.length > MAX_JOINED_WORD_LENGTH) return 0;
  const term = vocabulary.get(word);
  const seam = vocabulary.seamOf(word);
  if (seam && (!isInNames(term) || (seam > 2 && text.length - seam > 2))) return seam;
  if (term || vocabulary.completionsOf(text).length > 0 || vocabulary.correctionsOf(word, 1).length > 0) return 0;
  for (let at = text.length - 4; at >= 4; at--) {
    if ([text.slice(0, at), text.slice(at)].every((half) => isInNames(vocabulary.get(wordKey(half))))) return at;
  }
  return 0;
}

/** "boilersuit" becomes "boiler" and "suit". Items that have it as one word are still found, by `addJoinedWords`. */
export function splitJoinedWord(token, vocabulary) {
  const seam = token.word && findSeam(token, vocabulary);
  if (!seam) return [token];
  const half = (text, gap) => ({ ...token, text, gap, word: wordKey(text) });
  return [half(token.text.slice(0, seam), token.gap), half(token.text.slice(seam), ' ')];
}

function offer(clause, terms, quality, isGuess = false) {
  for (const term of terms) if (term) clause.readings.push({ term, quality, isGuess });
}

const synonymsOf = (word, vocabulary) =>
  findSynonyms([{ word }]).flatMap(({ terms }) => terms.map((key) => vocabulary.get(key)));

function addJoinedWords(clauses, vocabulary) {
  clauses.forEach((clause, position) => {
    const next = clauses[position + 1];
    if (!clause.token.word || !next?.token.word) return;
    const word = wordKey(clause.token.text + next.token.text);
    if (word === clause.token.word) return;
    const halves = [clause, next];
    const mayBeMistyped =
      word.length > 7 &&
      halves.every(({ token }) => token.text.length > 2) &&
      halves.some(({ readings }) => readings.length === 0);
    const corrections = mayBeMistyped ? vocabulary.correctionsOf(word, 1) : [];
    for (const each of halves) {
      offer(each, corrections, QUALITY.likelyTypo);
      offer(each, [vocabulary.get(word)], QUALITY.exact);
      offer(each, synonymsOf(word, vocabulary), QUALITY.synonym);
    }
  });
}

function addSynonyms(clauses, vocabulary) {
  for (const { start, length, terms } of findSynonyms(clauses.map(({ token }) => token))) {
    const known = terms.map((key) => vocabulary.get(key));
    for (const clause of clauses.slice(start, start + length)) offer(clause, known, QUALITY.synonym);
  }
}

function addGuesses(clause, isBeingTyped, vocabulary) {
  const { text, word } = clause.token;
  const isRealWord = clause.readings.length > 0;
  const isUnderstood = clause.readings.some(({ term }) => isInNames(term) || !term.spelling);
  offer(clause, vocabulary.relativesOf(word), isUnderstood ? QUALITY.relative : QUALITY.typo);
  if (isBeingTyped || (!isUnderstood && text.length > 2)) {
    offer(clause, vocabulary.completionsOf(text), isUnderstood ? QUALITY.longerWord : QUALITY.completion, true);
  }
  if (isUnderstood || text.length < 3) return;

  const corrections = vocabulary.correctionsOf(word, 1);
  const likely = corrections.filter((term) => isLikelySlip(word, term));
  offer(clause, likely, isRealWord ? QUALITY.longerWord : QUALITY.likelyTypo, true);
  if (isRealWord || text.length < 4) return;
  offer(clause, corrections, QUALITY.typo, true);
  const theirSynonyms = likely.flatMap(({ key }) => synonymsOf(key, vocabulary)).filter((term) => term?.spelling);
  offer(clause, theirSynonyms, QUALITY.typo, true);
  if (text.length > 5 && !clause.readings.some(({ term }) => isInNames(term))) {
    offer(clause, vocabulary.correctionsOf(word, 2), QUALITY.twoTypos, true);
  }
}

function bestReadings(readings) {
  const seen = new Set();
  return readings.sort((a, b) => b.quality - a.quality).filter(({ term }) => !seen.has(term) && seen.add(term));
}

/** Gives each clause its `readings`, best first: the terms that its token may mean, as `{term, quality, isGuess}`. */
export function addReadings(clauses, vocabulary) {
  for (const clause of clauses) {
    const readings = clause.token.word ? [[clause.token.word, QUALITY.exact]] : sizeReadings(clause.token.size);
    for (const [key, quality] of readings) offer(clause, [vocabulary.get(key)], quality);
  }
  addJoinedWords(clauses, vocabulary);
  addSynonyms(clauses, vocabulary);
  for (const clause of clauses) {
    if (clause.token.word) addGuesses(clause, clause === clauses.at(-1), vocabulary);
    clause.readings = bestReadings(clause.readings);
  }
}
