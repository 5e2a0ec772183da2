// An intent maps wording to a look-up. Its patterns are RegExp sources, matched as whole words in `question.text`.
//
// subject        Must match.
// unless         Must not match.
// audiences      Who has this intent. Everyone, by default.
// states         Sets `filters.state` to the first key that matches.
// generalStates  The same, unless the question names a record: "is my paint order delivered?" asks about any state.
// details        Sets `filters.details`.
// accepts        Other words that the look-up's answer covers. Content words that remain become `filters.keywords`.
// priority       Decides between intents that leave equally many keywords.
// needsKeyword, ignoresPeriod, ignoresNames  Skip the intent without a keyword, or with a filter that it cannot apply.
// omitsPeriod    With these words a period is not a filter, since the rows show the day asked about.
// omitsVessel    A named vessel is not a filter.
import { compileWords, isGeneralWord, listContentWords, splitWords } from '../language/words.js';
import { ACCOUNT_INTENTS } from './accountIntents.js';
import { MARKET_INTENTS } from './marketIntents.js';
import { asksAboutOwnRecords } from './questionForms.js';
import { SUPPLY_INTENTS } from './supplyIntents.js';

const INTENTS = [...SUPPLY_INTENTS, ...MARKET_INTENTS, ...ACCOUNT_INTENTS];

const PICKS = {
  latest: 'latest(?! on)|last|newest|most recent',
  earliest: 'oldest|earliest|longest|most(?= overdue)',
  largest: 'biggest|largest|most expensive|highest value|most valuable',
};
const COMMON_WORDS =
  '[A-Z]{2,}|\\d{1,2}|list|many|number|count|status|state|stage|progress|updates?|any change|side|running(?= late| behind)|since|news|details?|current|present|recent(?:ly)?|new|waiting|wait|dates?|days?|soon|stand|pull|display|bring|remind|today|lately|altogether|wondering|latest|time|summar\\w+|overview|sitting|two|three|remaining|heard?|word|company|finally|stuck|worry|worried|exists?|few|couple|mate';

const listPatterns = ({ subject, states = {}, generalStates = {}, details, accepts, omitsPeriod, unless }) =>
  [
    subject,
    ...Object.values(states),
    ...Object.values(generalStates),
    details,
    accepts,
    omitsPeriod,
    unless,
    ...Object.values(PICKS),
    COMMON_WORDS,
  ].filter(Boolean);

export const INTENT_VOCABULARY = INTENTS.flatMap(listPatterns)
  .join(' ')
  .replace(/\w*\\w[*+]/g, ' ');

// A lookahead, so that matches may overlap.
const PATTERNS = new Map(
  INTENTS.flatMap(listPatterns).map((source) => [source, new RegExp(`(?=(${compileWords(source).source}))`, 'g')]),
);

const hasMatch = (text, source) => Boolean(source) && text.search(PATTERNS.get(source)) >= 0;

const findMatchingKey = (text, sources = {}) => Object.keys(sources).find((key) => hasMatch(text, sources[key]));

function listKeywords(text, intent) {
  const explainedWords = new Set(
    listPatterns(intent).flatMap((source) =>
      [...text.matchAll(PATTERNS.get(source))].flatMap(([, phrase]) => splitWords(phrase)),
    ),
  );
  const keywords = listContentWords(text).filter((word) => !explainedWords.has(word));
  return asksAboutOwnRecords({ text }) ? keywords.filter((word) => !isGeneralWord(word)) : keywords;
}

function buildFilters({ text, filters }, intent) {
  const keywords = listKeywords(text, intent);
  const isNamedByDay = /PERIOD(?: PAST)? order/.test(text);
  const namesRecord = Boolean(filters.vessel || filters.names.length > 0 || keywords.length > 0 || isNamedByDay);
  const isYesNoQuestion = /^(is|was|has|have|did|does|are|were)\b(?!.* any)/.test(text);
  const pick = findMatchingKey(text, PICKS);
  const generalState =
    isYesNoQuestion && (namesRecord || pick) ? undefined : findMatchingKey(text, intent.generalStates);
  return {
    ...filters,
    vessel: intent.omitsVessel ? undefined : filters.vessel,
    ...(hasMatch(text, intent.omitsPeriod) && { from: undefined, to: undefined }),
    keywords,
    state: findMatchingKey(text, intent.states) ?? generalState,
    pick,
    details: hasMatch(text, intent.details),
  };
}

const canApplyFilters = ({ intent, filters }) =>
  !(intent.needsKeyword && filters.keywords.length === 0) &&
  !(intent.ignoresPeriod && filters.from) &&
  !(intent.ignoresNames && (filters.names.length > 0 || filters.vessel || filters.reference));

/** The look-ups that a question may ask for, as `{intent, filters}`, those that explain most of its words first. */
export function matchIntents(question, audiences) {
  return INTENTS.filter((intent) => intent.audiences?.some((audience) => audiences.includes(audience)) ?? true)
    .filter(({ subject, unless }) => hasMatch(question.text, subject) && !hasMatch(question.text, unless))
    .map((intent) => ({ intent, filters: buildFilters(question, intent) }))
    .filter(canApplyFilters)
    .sort(
      (first, second) =>
        first.filters.keywords.length - second.filters.keywords.length ||
        (second.intent.priority ?? 0) - (first.intent.priority ?? 0),
    );
}
