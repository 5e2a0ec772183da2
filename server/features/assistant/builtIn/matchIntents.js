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
// goodsNoun      Names the records in "No order mentions …", for goods that none of them has.
// needsGoods     Skip the intent unless its keywords name goods.
// omitsVessel    A named vessel is not a filter.
import { compileWords, isGeneralWord, listContentWords, splitWords } from '../language/words.js';
import { ACCOUNT_INTENTS } from './accountIntents.js';
import { MARKET_INTENTS } from './marketIntents.js';
import { asksAboutOwnRecords } from './questionForms.js';
import { SUPPLY_INTENTS } from './supplyIntents.js';
import { TOTAL_INTENTS } from './totalIntents.js';

const INTENTS = [...SUPPLY_INTENTS, ...MARKET_INTENTS, ...TOTAL_INTENTS, ...ACCOUNT_INTENTS];

const PICKS = {
  latest: 'latest(?! on)|last|newest|most recent(?:ly)?',
  earliest: 'oldest|earliest|first(?= order| request| invoice| shipment| fixture)|longest|most(?= overdue)',
  largest: 'biggest|largest|most expensive|highest value|most valuable',
  smallest: 'smallest|lowest value',
};
const TOTAL_CUE = compileWords('total|how much|value|worth|sum');
// Everyday words that compare or exclude, which a look-up must not ignore.
const QUALIFIER = /^(past|old|above|below|under|early|earlier|small|large|most|least|none|nobody|nothing|except)$/;
const STATUS_WORD =
  /^(accepted|arrived|cancelled|closed|completed|confirmed|declined|delivered|dispatched|disputed|expired|fixed|invoiced|lost|paid|rejected|resolved|signed|withdrawn|won)$/;
const COMMON_WORDS =
  '[A-Z]{2,}|\\d{1,2}|list|many|number|count|status|state|stage|progress|updates?|any change|side|running(?= late| behind)|since|news|details?|current|present|recent(?:ly)?|new|a?waiting|wait|dates?|days?|soon|stand|pull|display|bring|remind|today|lately|altogether|wondering|latest|time|summar\\w+|overview|sitting|two|three|remaining|heard?|word|company|finally|stuck|worry|worried|exists?|few|couple|mate';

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

const listMatchedWords = (text, source) =>
  [...text.matchAll(PATTERNS.get(source))].flatMap(([, phrase]) => splitWords(phrase));

/** The words that a pattern names. One that it matches by a wildcard, as "coal" in `my \w+ cargo`, is not explained. */
const listExplainedWords = (text, source) =>
  listMatchedWords(text, source).filter(
    (word) =>
      source.includes(word) ||
      !listMatchedWords(text.replace(compileWords(word), 'wildcard'), source).includes('wildcard'),
  );

function listKeywords(question, intent) {
  const { text } = question;
  const explainedWords = new Set(listPatterns(intent).flatMap((source) => listExplainedWords(text, source)));
  const keywords = listContentWords(text).filter((word) => !explainedWords.has(word));
  const isIgnorable = (word) => isGeneralWord(word) && !QUALIFIER.test(word);
  return asksAboutOwnRecords(question) ? keywords.filter((word) => !isIgnorable(word)) : keywords;
}

const isYesNoQuestion = (text) => /^(is|was|has|have|did|does|are|were)\b(?!.* any)/.test(text);

/** Whether the question means particular records, whose rows show their state, rather than all records in a state. */
const meansParticularRecords = ({ text, filters }, keywords) =>
  Boolean(filters.vessel || filters.reference || filters.names.length > 0 || keywords.length > 0) ||
  Boolean(findMatchingKey(text, PICKS)) ||
  /^(is|was|has|did|does|will) (my|our|the) |PERIOD(?: PAST)? order/.test(text);

function buildFilters(question, intent) {
  const { text, filters } = question;
  const keywords = listKeywords(question, intent);
  const asksForAnyState = isYesNoQuestion(text) && meansParticularRecords(question, keywords);
  return {
    ...filters,
    vessel: intent.omitsVessel ? undefined : filters.vessel,
    ...(hasMatch(text, intent.omitsPeriod) && { from: undefined, to: undefined }),
    keywords,
    state:
      findMatchingKey(text, intent.states) ??
      (asksForAnyState ? undefined : findMatchingKey(text, intent.generalStates)),
    pick: findMatchingKey(text, PICKS),
    total: TOTAL_CUE.test(text),
    details: hasMatch(text, intent.details),
  };
}

/** "My withdrawn quotes" must not be answered by a look-up that would list the quotes in another state. */
function ignoresStatus(question, { intent, filters: { state, keywords, details } }) {
  const { text } = question;
  const statusWords = splitWords(text).filter((word) => STATUS_WORD.test(word));
  const hasStates = Boolean(intent.states ?? intent.generalStates);
  const hasSpecificState = state !== 'all' && hasMatch(text, intent.states?.[state]);
  if (
    !hasStates ||
    hasSpecificState ||
    statusWords.length === 0 ||
    /^when /.test(text) ||
    meansParticularRecords(question, keywords)
  )
    return false;
  const appliedPatterns = [intent.states?.[state], intent.generalStates?.[state], details && intent.details].filter(
    Boolean,
  );
  const appliedWords = appliedPatterns.flatMap((source) => listExplainedWords(text, source));
  return !statusWords.some((word) => appliedWords.includes(word));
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
    .filter((match) => canApplyFilters(match) && !ignoresStatus(question, match))
    .sort(
      (first, second) =>
        first.filters.keywords.length - second.filters.keywords.length ||
        (second.intent.priority ?? 0) - (first.intent.priority ?? 0),
    );
}
