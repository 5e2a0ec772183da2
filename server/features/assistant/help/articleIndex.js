// The terms of each article, and the features that measure how well an article matches a query.
import { compileReplacer, extractTerms, GENERAL_TERMS, normaliseText } from '../language/words.js';
import { ARTICLES } from './articles.js';
import { HELP_PHRASES, HELP_SYNONYM_GROUPS, NEAR_SYNONYM_GROUPS } from './thesaurus.js';

const BODY_MATCH_FACTOR = 0.7;
const NEAR_MATCH_FACTOR = 0.7;
const CONTEXT_FACTOR = 0.3;
const UNKNOWN_TERM_WEIGHT = 3.5;
const UNCOVERED_GENERAL_TERM_WEIGHT = 0.9;
const MAX_GENERAL_TERM_WEIGHT = 1.6;
const MIN_RECORD_TERM_WEIGHT = 2.1;
const FREQUENCY_SMOOTHING = 10;

const replaceHelpPhrases = compileReplacer(HELP_PHRASES);

const CANONICAL_TERMS = new Map(
  HELP_SYNONYM_GROUPS.map(extractTerms).flatMap((terms) => terms.map((term) => [term, terms[0]])),
);

const extractHelpTerms = (text) => [
  ...new Set(extractTerms(replaceHelpPhrases(normaliseText(text))).map((term) => CANONICAL_TERMS.get(term) ?? term)),
];

/** Word by word, so that neighbours in a list are not read as a phrase. */
const extractListTerms = (wordList) => wordList.split(' ').flatMap(extractHelpTerms);

const ACTION_TERMS = extractListTerms('change delete cancel withdraw decline copy undo export wrong notify');
const RECORD_TERMS = extractListTerms('request quote order invoice shipment vessel offer delivery');
const SUBJECT_TERMS = extractListTerms(
  'banner points password ticket consultation referral invoice fixture dispute leaderboard review spreadsheet catalogue freight document milestone draft redeem',
);
const [OFFLINE_TERM] = extractListTerms('offline');
const NEAR_TERM_GROUPS = NEAR_SYNONYM_GROUPS.map(extractListTerms);

const listNearTerms = (term) => NEAR_TERM_GROUPS.filter((group) => group.includes(term)).flat();

export const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);

function countTerms(terms) {
  const counts = new Map();
  for (const term of terms) counts.set(term, (counts.get(term) ?? 0) + 1);
  return counts;
}

const ENTRIES = ARTICLES.map((article) => {
  const phrasings = article.phrasings.map(extractHelpTerms).filter((terms) => terms.length > 0);
  const relatedTerms = new Set(extractListTerms(article.relatedWords));
  const bodyTerms = new Set(extractHelpTerms(article.body));
  const allTerms = [...phrasings.flat(), ...relatedTerms, ...bodyTerms];
  const headTerms = new Set([...phrasings.flat(), ...relatedTerms]);
  return { article, phrasings, relatedTerms, headTerms, bodyTerms, allTerms, termCounts: countTerms(allTerms) };
});

const DOCUMENT_FREQUENCIES = countTerms(ENTRIES.flatMap(({ termCounts }) => [...termCounts.keys()]));
const CORPUS_TERMS = ENTRIES.flatMap(({ allTerms }) => allTerms);
const CORPUS_COUNTS = countTerms(CORPUS_TERMS);

/** Inverse document frequency, lowered for general words and raised for the record types, which are common but decisive. */
function getWeight(term) {
  if (!DOCUMENT_FREQUENCIES.has(term)) return UNKNOWN_TERM_WEIGHT;
  const weight = Math.log(2 + ENTRIES.length / (1 + DOCUMENT_FREQUENCIES.get(term)));
  if (RECORD_TERMS.includes(term)) return Math.max(weight, MIN_RECORD_TERM_WEIGHT);
  return GENERAL_TERMS.has(term) ? Math.min(weight, MAX_GENERAL_TERM_WEIGHT) : weight;
}

const sumWeights = (terms) => sumNumbers(terms.map(getWeight));

/** The weight of the phrasing's terms that the query has, lowered steeply for those that it lacks. */
function scorePhrasing(terms, { queryTerms, nearTerms }) {
  const matchedWeight =
    sumWeights(terms.filter((term) => queryTerms.includes(term))) +
    NEAR_MATCH_FACTOR * sumWeights(terms.filter((term) => nearTerms.includes(term)));
  return matchedWeight * (matchedWeight / sumWeights(terms)) ** 2;
}

/** The logarithm of how much more often an article uses `term` than the guides as a whole do. */
function getLikelihoodRatio({ termCounts, allTerms }, term) {
  if (!termCounts.has(term)) return 0;
  const articleFrequency = termCounts.get(term) / (allTerms.length + FREQUENCY_SMOOTHING);
  return Math.log(1 + articleFrequency / (CORPUS_COUNTS.get(term) / CORPUS_TERMS.length));
}

const getUncoveredWeight = (term, contextTerms) =>
  (GENERAL_TERMS.has(term) ? UNCOVERED_GENERAL_TERM_WEIGHT : getWeight(term)) *
  (contextTerms.includes(term) ? CONTEXT_FACTOR : 1);

const hasSameTerms = (first, second) => first.length === second.length && first.every((term) => second.includes(term));

/** The largest share of `phrasings` that one of the query's `topicTerms` is in. A high share marks the article's topic. */
function getPhrasingShare(phrasings, queryTerms, topicTerms) {
  const counts = queryTerms
    .filter((term) => topicTerms.includes(term))
    .map((term) => phrasings.filter((terms) => terms.includes(term)).length);
  return Math.max(0, ...counts) / phrasings.length;
}

function extractFeatures(entry, query, audiences) {
  const { article, phrasings, relatedTerms, headTerms, bodyTerms } = entry;
  const { queryTerms, contextTerms } = query;
  const inHead = queryTerms.filter((term) => headTerms.has(term));
  const isNearHead = (term) => listNearTerms(term).some((nearTerm) => headTerms.has(nearTerm));
  const nearHead = queryTerms.filter((term) => !headTerms.has(term) && isNearHead(term));
  const notInHead = queryTerms.filter((term) => !headTerms.has(term) && !nearHead.includes(term));
  const inBodyOnly = notInHead.filter((term) => bodyTerms.has(term) && !GENERAL_TERMS.has(term));
  const uncovered = notInHead.filter((term) => !bodyTerms.has(term));
  const coveredWeight =
    sumWeights(inHead) + NEAR_MATCH_FACTOR * sumWeights(nearHead) + BODY_MATCH_FACTOR * sumWeights(inBodyOnly);
  const uncoveredWeight = sumNumbers(uncovered.map((term) => getUncoveredWeight(term, contextTerms)));
  const [titleTerms] = phrasings;
  return {
    coverage: coveredWeight / (coveredWeight + uncoveredWeight),
    coveredWeight,
    uncoveredWeight,
    headCount: inHead.length,
    nearCount: nearHead.length,
    relatedWeight: sumWeights(inHead.filter((term) => relatedTerms.has(term))),
    titleScore: scorePhrasing(titleTerms, query),
    phrasingScore: Math.max(...phrasings.map((terms) => scorePhrasing(terms, query))),
    subjectShare: getPhrasingShare(phrasings, queryTerms, SUBJECT_TERMS),
    recordShare: getPhrasingShare(phrasings, queryTerms, RECORD_TERMS),
    likelihood: sumNumbers(queryTerms.map((term) => getLikelihoodRatio(entry, term))),
    // The articles that are asked for most have the most terms.
    breadth: Math.log(headTerms.size),
    equalsTitle: hasSameTerms(titleTerms, queryTerms),
    equalsPhrasing: phrasings.some((terms) => hasSameTerms(terms, queryTerms)),
    isForOthers: !article.audiences.some((audience) => audiences.includes(audience)),
    missesOffline: notInHead.includes(OFFLINE_TERM),
    missesAction: notInHead.some((term) => ACTION_TERMS.includes(term) && !contextTerms.includes(term)),
    missesSubject: notInHead.some((term) => SUBJECT_TERMS.includes(term)),
  };
}

/**
 * The articles that share terms with `queryText`, as `{article, features}`.
 * Terms outside `mainClause` are context, which an article need not cover.
 */
export function matchArticles(queryText, audiences, mainClause) {
  const queryTerms = extractHelpTerms(queryText).filter((term) => !/^\d/.test(term));
  const mainTerms = extractHelpTerms(mainClause);
  const query = {
    queryTerms,
    contextTerms: mainTerms.length > 0 ? queryTerms.filter((term) => !mainTerms.includes(term)) : [],
    nearTerms: queryTerms.flatMap(listNearTerms).filter((term) => !queryTerms.includes(term)),
  };
  const candidates = ENTRIES.filter(({ termCounts }) => queryTerms.some((term) => termCounts.has(term)));
  const matches = candidates.map((entry) => ({
    article: entry.article,
    features: extractFeatures(entry, query, audiences),
  }));
  return matches.filter(({ features }) => features.coverage > 0);
}
