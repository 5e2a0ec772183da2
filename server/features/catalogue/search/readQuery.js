import { knownUnit } from '#domain/units.js';
import { mustFit, sizeReadings } from './sizes.js';
import { findSynonyms } from './synonyms.js';
import { tokenise } from './tokens.js';
import { isLikelySlip } from './typos.js';
import { wordKey } from './words.js';

const MOST_CLAUSES = 24;
// A term that so few families have, such as "macaroni" or "22212", names the goods wherever it stands.
const RARE = 3;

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

const isInNames = (term) => term?.uses > 0;

function findSeam({ text, word }, vocabulary) {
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
function splitJoinedWord(token, vocabulary) {
  const seam = token.word && findSeam(token, vocabulary);
  if (!seam) return [token];
  const half = (text, gap) => ({ ...token, text, gap, word: wordKey(text) });
  return [half(token.text.slice(0, seam), token.gap), half(token.text.slice(seam), ' ')];
}

function offer(clause, terms, quality, isGuess = false) {
  for (const term of terms) if (term) clause.readings.push({ term, quality, isGuess });
}

function addJoinedWords(clauses, vocabulary) {
  clauses.forEach((clause, position) => {
    const next = clauses[position + 1];
    if (!clause.token.word || !next?.token.word) return;
    const word = wordKey(clause.token.text + next.token.text);
    if (word === clause.token.word) return;
    const synonyms = findSynonyms([{ word }]).flatMap(({ terms }) => terms.map((key) => vocabulary.get(key)));
    const isMistyped = word.length > 7 && [clause, next].some(({ readings }) => readings.length === 0);
    const corrections =
      isMistyped && Math.min(clause.token.text.length, next.token.text.length) > 2
        ? vocabulary.correctionsOf(word, 1)
        : [];
    for (const each of [clause, next]) {
      offer(each, corrections, QUALITY.likelyTypo);
      offer(each, [vocabulary.get(word)], QUALITY.exact);
      offer(each, synonyms, QUALITY.synonym);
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
  offer(clause, vocabulary.relativesOf(word), isUnderstood ? QUALITY.relative : QUALITY.completion);
  if (isBeingTyped || (!isUnderstood && text.length > 2)) {
    offer(clause, vocabulary.completionsOf(text), isUnderstood ? QUALITY.longerWord : QUALITY.completion, true);
  }
  if (isUnderstood || text.length < 3) return;

  const corrections = vocabulary.correctionsOf(word, 1);
  const likely = corrections.filter((term) => isLikelySlip(word, term));
  offer(clause, likely, isRealWord ? QUALITY.longerWord : QUALITY.likelyTypo, true);
  if (text.length > 3 && !isRealWord) offer(clause, corrections, QUALITY.typo, true);
  if (text.length > 5 && clause.readings.length === 0)
    offer(clause, vocabulary.correctionsOf(word, 2), QUALITY.twoTypos, true);
}

/** How much a token says about which product is meant: a rare noun or type number most, a passing word least. */
function tellingness({ token: { size, text }, readings }) {
  const term = readings.find((reading) => isInNames(reading.term))?.term;
  if (!term) return 0.3;
  if (size && mustFit(size)) return 0.7;
  if (size) return !size.unit && size.number >= 1000 && term.uses <= RARE ? 1 : 0.5;
  const rarity = 1.25 - Math.min(0.5, Math.log10(term.uses) / 4);
  const isNoun = term.namesAThing || term.uses <= RARE;
  return rarity * (isNoun ? 1 : 0.85) * (text.length === 1 ? 0.6 : 1);
}

function weightOf(clause, previous) {
  // The "drum" of "20 l drum" is only what the goods come in.
  const isPacking = previous?.token.size?.unit && knownUnit(clause.token.text) && !previous.isOpening;
  return tellingness(clause) * (clause.token.isAside || isPacking ? 0.5 : 1);
}

const isSame = (a, b) => a.word === b.word && a.size?.number === b.size?.number;

function bestReadings(readings) {
  const seen = new Set();
  return readings.sort((a, b) => b.quality - a.quality).filter(({ term }) => !seen.has(term) && seen.add(term));
}

/**
 * Turns a query into clauses, one for each word or size: `{token, bit, weight, isRare, isRepeat, mustFit,
 * readings}`. A reading is a term of the catalogue that the token may mean, with a quality up to 1, best first.
 * The weights add up to 1.
 */
export function readQuery(text, vocabulary) {
  const tokens = tokenise(text)
    .slice(0, MOST_CLAUSES)
    .flatMap((token) => splitJoinedWord(token, vocabulary))
    .slice(0, MOST_CLAUSES);
  const firstWord = tokens.findIndex((token) => token.word);
  const clauses = tokens.map((token, position) => ({
    token,
    bit: 1 << position,
    isOpening: position < firstWord,
    weight: 0,
    isRare: false,
    isRepeat: tokens.findIndex((other) => isSame(other, token)) < position,
    mustFit: Boolean(token.size && mustFit(token.size)),
    readings: [],
  }));

  for (const clause of clauses) {
    const readings = clause.token.word ? [[clause.token.word, QUALITY.exact]] : sizeReadings(clause.token.size);
    for (const [key, quality] of readings) offer(clause, [vocabulary.get(key)], quality);
  }
  addJoinedWords(clauses, vocabulary);
  addSynonyms(clauses, vocabulary);
  clauses.forEach((clause, position) => {
    if (clause.token.word) addGuesses(clause, position === clauses.length - 1, vocabulary);
    clause.readings = bestReadings(clause.readings);
    clause.weight = weightOf(clause, clauses[position - 1]);
    clause.isRare = clause.weight >= 1 && clause.readings[0].term.uses <= RARE;
  });

  const totalWeight = clauses.reduce((sum, { weight }) => sum + weight, 0);
  for (const clause of clauses) clause.weight /= totalWeight;
  return clauses;
}
