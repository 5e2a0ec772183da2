import { createTypoFinder, isLikelySlip } from '#features/catalogue/search/typos.js';
import { splitWords, stemWords } from './words.js';

const MIN_CORRECTED_LENGTH = 4;
// In a shorter word, one changed letter usually gives another real word: "paint" is not "point".
const MIN_LENGTH_FOR_ANY_EDIT = 8;

export function createSpellChecker(vocabulary) {
  const words = [...new Set(vocabulary)];
  const stems = new Set(stemWords(words));
  const findNeighbours = createTypoFinder(words.map((key) => ({ key })));
  const isKnownWord = (word) => stems.has(stemWords([word])[0]);
  const spellings = new Set(words);

  function correctWord(word) {
    if (word.length < MIN_CORRECTED_LENGTH || !/^[a-z]+$/.test(word) || spellings.has(word) || isKnownWord(word))
      return word;
    const neighbours = findNeighbours(word, 1);
    const likeliest = neighbours.find((neighbour) => isLikelySlip(word, neighbour));
    return (likeliest ?? (word.length >= MIN_LENGTH_FOR_ANY_EDIT ? neighbours[0] : undefined))?.key ?? word;
  }

  return { isKnownWord, correctText: (text) => splitWords(text).map(correctWord).join(' ') };
}
