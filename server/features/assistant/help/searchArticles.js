import { HELP_SYNONYM_GROUPS } from '../language/wordLists.js';
import { extractTerms, GENERAL_TERMS, normaliseText, replaceHelpPhrases } from '../language/words.js';
import { ARTICLES } from './articles.js';

const BODY_MATCH_FACTOR = 0.7;
const CONTEXT_FACTOR = 0.3;
const UNKNOWN_TERM_WEIGHT = 3.5;
const UNCOVERED_GENERAL_TERM_WEIGHT = 0.9;
const MAX_GENERAL_TERM_WEIGHT = 1.6;
const MIN_RECORD_TERM_WEIGHT = 2.1;
const ACTION_TERMS = extractTerms('change delete cancel withdraw decline copy undo export');
const [OFFLINE_TERM] = extractTerms('offline');
const RECORD_TERMS = new Set(extractTerms('request quote order invoice shipment vessel offer delivery'));

// Fitted by multinomial logistic regression on about 580 model-labelled questions, so scores differ by log-odds.
const FEATURE_WEIGHTS = {
  coverage: 6.5,
  coveredWeight: 0.15,
  phrasingScore: 0.8,
  repetition: 0.2,
  breadth: -0.45,
  isForOthers: -5,
  missesAction: -3.5,
  // Set by hand, so that "How do I …?" with an article's title gets that article.
  equalsTitle: 3,
  // Set by hand, so that a one-term query such as "How do I invoice?" gets the article with that phrasing.
  equalsPhrasing: 1.5,
  // Set by hand: "no internet, can I …?" needs an article that covers offline use, whatever the main clause asks.
  missesOffline: -5,
};
const MIN_CONFIDENT_SCORE = 7.6;
const MIN_CONFIDENT_MARGIN = 1.1;
const MIN_CONFIDENT_COVERAGE = 0.61;

const CANONICAL_TERMS = new Map(
  HELP_SYNONYM_GROUPS.map(extractTerms).flatMap((terms) => terms.map((term) => [term, terms[0]])),
);

const extractHelpTerms = (text) => [
  ...new Set(extractTerms(replaceHelpPhrases(normaliseText(text))).map((term) => CANONICAL_TERMS.get(term) ?? term)),
];

const ENTRIES = ARTICLES.map((article) => {
  const phrasings = article.phrasings.map(extractHelpTerms).filter((terms) => terms.length > 0);
  return {
    article,
    phrasings,
    headTerms: new Set(phrasings.flat()),
    bodyTerms: new Set(extractHelpTerms(article.body)),
  };
});

const documentFrequencies = new Map();
for (const { headTerms, bodyTerms } of ENTRIES) {
  for (const term of new Set([...headTerms, ...bodyTerms])) {
    documentFrequencies.set(term, (documentFrequencies.get(term) ?? 0) + 1);
  }
}

/** Inverse document frequency, lowered for general words and raised for the record types, which are common but decisive. */
function getWeight(term) {
  if (!documentFrequencies.has(term)) return UNKNOWN_TERM_WEIGHT;
  const weight = Math.log(2 + ENTRIES.length / (1 + documentFrequencies.get(term)));
  if (RECORD_TERMS.has(term)) return Math.max(weight, MIN_RECORD_TERM_WEIGHT);
  return GENERAL_TERMS.has(term) ? Math.min(weight, MAX_GENERAL_TERM_WEIGHT) : weight;
}

const sumNumbers = (numbers) => numbers.reduce((total, number) => total + number, 0);

const sumWeights = (terms) => sumNumbers(terms.map(getWeight));

/** The weight of the phrasing's terms that the query has, lowered steeply for those that it lacks. */
function scorePhrasing(terms, queryTerms) {
  const matchedWeight = sumWeights(terms.filter((term) => queryTerms.includes(term)));
  return matchedWeight * (matchedWeight / sumWeights(terms)) ** 2;
}

const getUncoveredWeight = (term, contextTerms) =>
  (GENERAL_TERMS.has(term) ? UNCOVERED_GENERAL_TERM_WEIGHT : getWeight(term)) *
  (contextTerms.includes(term) ? CONTEXT_FACTOR : 1);

function extractFeatures({ article, phrasings, headTerms, bodyTerms }, { queryTerms, contextTerms }, audiences) {
  const inHead = queryTerms.filter((term) => headTerms.has(term));
  const notInHead = queryTerms.filter((term) => !headTerms.has(term));
  const inBodyOnly = notInHead.filter((term) => bodyTerms.has(term) && !GENERAL_TERMS.has(term));
  const uncovered = notInHead.filter((term) => !bodyTerms.has(term));
  const coveredWeight = sumWeights(inHead) + BODY_MATCH_FACTOR * sumWeights(inBodyOnly);
  const uncoveredWeight = sumNumbers(uncovered.map((term) => getUncoveredWeight(term, contextTerms)));
  const [titleTerms] = phrasings;
  const equalsQuery = (terms) => terms.length === queryTerms.length && terms.every((term) => queryTerms.includes(term));
  const countPhrasings = (term) => phrasings.filter((terms) => terms.includes(term)).length;
  return {
    coverage: coveredWeight / (coveredWeight + uncoveredWeight),
    coveredWeight,
    phrasingScore: Math.max(...phrasings.map((terms) => scorePhrasing(terms, queryTerms))),
    // A term in many of an article's phrasings is its subject.
    repetition: sumNumbers(inHead.map((term) => getWeight(term) * Math.log(countPhrasings(term)))),
    // An article with many terms covers a query by chance more often.
    breadth: Math.log(headTerms.size),
    equalsTitle: equalsQuery(titleTerms),
    equalsPhrasing: phrasings.some(equalsQuery),
    isForOthers: !article.audiences.some((audience) => audiences.includes(audience)),
    missesOffline: notInHead.includes(OFFLINE_TERM),
    missesAction: notInHead.some((term) => ACTION_TERMS.includes(term) && !contextTerms.includes(term)),
  };
}

const scoreFeatures = (features) =>
  sumNumbers(Object.entries(FEATURE_WEIGHTS).map(([name, weight]) => weight * Number(features[name])));

/**
 * Articles that share terms with `query`, best first, as `{article, isForUser, coverage, score}`.
 * Terms outside `mainClause` are context, which an article need not cover.
 */
export function searchArticles(query, audiences, mainClause = query) {
  const queryTerms = extractHelpTerms(query).filter((term) => !/^\d/.test(term));
  const mainTerms = extractHelpTerms(mainClause);
  const contextTerms = mainTerms.length > 0 ? queryTerms.filter((term) => !mainTerms.includes(term)) : [];
  const matches = ENTRIES.map((entry) => {
    const features = extractFeatures(entry, { queryTerms, contextTerms }, audiences);
    const { coverage, isForOthers } = features;
    return { article: entry.article, isForUser: !isForOthers, coverage, score: scoreFeatures(features) };
  });
  return matches.filter(({ coverage }) => coverage > 0).sort((first, second) => second.score - first.score);
}

/** The first of `searchArticles`' matches, if it is strong and well ahead of the second. Otherwise null. */
export function selectConfidentMatch([best, runnerUp]) {
  if (!best || best.score < MIN_CONFIDENT_SCORE || best.coverage < MIN_CONFIDENT_COVERAGE) return null;
  return !runnerUp || best.score - runnerUp.score >= MIN_CONFIDENT_MARGIN ? best : null;
}

const AUDIENCE_NAMES = {
  owner: 'an owner’s office',
  crew: 'crew',
  supplier: 'suppliers',
  forwarder: 'forwarders',
  shipper: 'shippers',
  charterer: 'charterers',
  office: 'your office',
};

export function presentArticle({ article: { title, body, screen, audiences }, isForUser }) {
  const answer = { source: 'guides', heading: title, text: body };
  if (!isForUser)
    return { ...answer, note: `This is for ${audiences.map((name) => AUDIENCE_NAMES[name]).join(' and ')}.` };
  return { ...answer, links: screen ? [{ screen }] : [] };
}
