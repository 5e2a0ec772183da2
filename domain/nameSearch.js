import { foldText } from './foldText.js';

const toWords = (text) =>
  foldText(text)
    .replace(/['’`]/g, '')
    .split(/[\s.,/()&-]+/)
    .filter(Boolean);

const startsWords = (words, typed) => typed.every((part) => words.some((word) => word.startsWith(part)));

// Best first. Names are compared without their spaces, so "haiphong" finds "Hai Phong".
const WAYS_TO_MATCH = [
  ({ name }, { text }) => name === text,
  ({ others }, { text }) => others.includes(text),
  ({ name }, { text }) => name.startsWith(text),
  ({ nameWords }, { words }) => startsWords(nameWords, words),
  ({ others }, { text }) => others.some((other) => other.startsWith(text)),
  ({ allWords }, { words }) => startsWords(allWords, words),
  ({ name }, { text }) => text.length > 2 && name.includes(text),
];

function prepare({ value, name, otherNames, region = '' }) {
  const nameWords = toWords(name);
  const otherWords = otherNames.map(toWords);
  return {
    value,
    name: nameWords.join(''),
    others: otherWords.map((words) => words.join('')),
    nameWords,
    allWords: [...nameWords, ...otherWords.flat(), ...toWords(region)],
  };
}

/**
 * A type-ahead over `{value, name, otherNames, region?}` entries. The function that it returns gives the values that
 * match, best first. Equal matches keep the order of `entries`, and an empty query gives them all.
 */
export function createNameSearch(entries) {
  let prepared;
  return (query = '') => {
    const words = toWords(query);
    if (words.length === 0) return entries.map(({ value }) => value);

    prepared ??= entries.map(prepare);
    const typed = { words, text: words.join('') };
    const ranks = WAYS_TO_MATCH.map(() => []);
    for (const entry of prepared) {
      const rank = WAYS_TO_MATCH.findIndex((matches) => matches(entry, typed));
      if (rank >= 0) ranks[rank].push(entry.value);
    }
    return ranks.flat();
  };
}
