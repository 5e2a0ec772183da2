import { compileWords, extractTerms, normaliseText } from '../language/words.js';
import { GLOSSARY } from './articles.js';

const MAX_ENTRIES = 4;
const FRAME_TERMS = extractTerms(
  'define definition explain stand term difference differ between vs versus compared same word abbreviation simple ' +
    'plain english shipping maritime chartering under short meant use used context briefly size big many calculate count start work include cover responsible apply ' +
    'job role purpose simply understand not full form clarify describe beginner confused explanation example important refer matter',
);
// A definition says who bears what in words of its own.
const OBLIGATION_TERMS = extractTerms('pay buy issue transport freight');

/** Matches normalised `name` with any of its words in the plural or possessive: "ships agents" for "ship agent". */
const compileName = (name) => compileWords(name.replace(/(?<=\w{4})s\b/g, '').replace(/(?<=\w{3}) /g, 's? ') + 's?');

// Longest first, so that "time charter equivalent" is not read as "time charter".
const NAMES = GLOSSARY.flatMap((entry) => entry.phrasings.map((name) => ({ entry, name: normaliseText(name) })))
  .sort((first, second) => second.name.length - first.name.length)
  .map(({ entry, name }) => ({ entry, pattern: compileName(name) }));

/** The glossary `entries` that normalised `text` names, and the `uncoveredTerms` that their definitions lack. */
export function findDefinitions(text) {
  const named = new Set();
  let remainder = text;
  for (const { entry, pattern } of NAMES) {
    if (!pattern.test(remainder)) continue;
    named.add(entry);
    remainder = remainder.replace(pattern, ' ');
  }
  // A common term also occurs as context in questions about another term: "who pays the freight under CIF?"
  const specific = [...named].filter(({ isCommon }) => !isCommon);
  const comparesTerms = /\b(difference|vs|versus)\b/.test(text) && specific.length < 2;
  const entries = (specific.length === 0 || comparesTerms ? [...named] : specific).slice(0, MAX_ENTRIES);
  const coveredTerms = new Set([
    ...FRAME_TERMS,
    ...OBLIGATION_TERMS,
    ...entries.flatMap(({ body }) => extractTerms(body)),
  ]);
  return {
    entries,
    hasSpecificEntry: specific.length > 0,
    otherTerms: extractTerms(remainder).filter((term) => !FRAME_TERMS.includes(term) && !/^\d$/.test(term)),
    uncoveredTerms: extractTerms(remainder).filter((term) => !coveredTerms.has(term)),
  };
}

export const presentDefinitions = (entries) => ({
  source: 'guides',
  text: entries.map(({ title, body }) => `**${title}.** ${body}`).join('\n\n'),
});
