import { GENERAL_WORDS, HELP_SYNONYM_GROUPS } from '../language/wordLists.js';
import { extractTerms, stemWords } from '../language/words.js';
import { ARTICLES } from './articles.js';

const BODY_MATCH_FACTOR = 0.7;
const TITLE_FACTOR = 1.05;
const OTHER_AUDIENCE_FACTOR = 0.55;
const CONTEXT_FACTOR = 0.3;
const UNKNOWN_TERM_WEIGHT = 3.5;
const UNCOVERED_GENERAL_TERM_WEIGHT = 0.9;
const MAX_GENERAL_TERM_WEIGHT = 1.6;
const MIN_RECORD_TERM_WEIGHT = 2.1;
const MISSING_ACTION_FACTOR = 0.6;
const ACTION_TERMS = extractTerms('change delete cancel withdraw');
const RECORD_TERMS = new Set(extractTerms('request quote order invoice shipment vessel offer delivery'));
const GENERAL_TERMS = new Set(stemWords([...GENERAL_WORDS]));

const CANONICAL_TERMS = new Map(
  HELP_SYNONYM_GROUPS.map(extractTerms).flatMap((terms) => terms.map((term) => [term, terms[0]])),
);

const extractHelpTerms = (text) => [...new Set(extractTerms(text).map((term) => CANONICAL_TERMS.get(term) ?? term))];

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

const sumWeights = (terms) => terms.reduce((total, term) => total + getWeight(term), 0);

function findBestPhrasing(phrasings, queryTerms) {
  const matches = phrasings.map((terms, index) => {
    const matchedTerms = terms.filter((term) => queryTerms.includes(term));
    const recall = sumWeights(matchedTerms) / sumWeights(terms);
    const keyWeight = Math.max(...terms.map(getWeight));
    return {
      recall,
      isRecordTermOnly: terms.every((term) => RECORD_TERMS.has(term)),
      hasKeyTerm: matchedTerms.some((term) => getWeight(term) === keyWeight),
      termCount: matchedTerms.length,
      score: sumWeights(matchedTerms) * recall ** 2 * (index === 0 ? TITLE_FACTOR : 1),
    };
  });
  return matches.reduce((best, match) => (match.score > best.score ? match : best));
}

/** The more of a phrasing the query contains, the less of the query the article needs to cover. */
function isConfidentMatch({ recall, termCount, hasKeyTerm, isRecordTermOnly }, coverage) {
  if (recall === 1 && termCount === 1) return coverage >= (isRecordTermOnly ? 0.9 : 0.7);
  if (recall === 1) return coverage >= 0.5;
  return termCount > 1 && recall >= (hasKeyTerm ? 0.55 : 0.62) && coverage >= 0.72;
}

function scoreEntry({ article, phrasings, headTerms, bodyTerms }, { queryTerms, contextTerms }, audiences) {
  const inHead = queryTerms.filter((term) => headTerms.has(term));
  const inBodyOnly = queryTerms.filter(
    (term) => !headTerms.has(term) && bodyTerms.has(term) && !GENERAL_TERMS.has(term),
  );
  const coveredWeight = sumWeights(inHead) + BODY_MATCH_FACTOR * sumWeights(inBodyOnly);
  const uncoveredWeight = queryTerms
    .filter((term) => !headTerms.has(term) && !bodyTerms.has(term))
    .map(
      (term) =>
        (GENERAL_TERMS.has(term) ? UNCOVERED_GENERAL_TERM_WEIGHT : getWeight(term)) *
        (contextTerms.includes(term) ? CONTEXT_FACTOR : 1),
    )
    .reduce((total, weight) => total + weight, 0);
  const coverage = coveredWeight / (coveredWeight + uncoveredWeight);
  const phrasing = findBestPhrasing(phrasings, queryTerms);
  const missesAction = ACTION_TERMS.some(
    (term) => queryTerms.includes(term) && !contextTerms.includes(term) && !headTerms.has(term),
  );
  const isForUser = article.audiences.some((audience) => audiences.includes(audience));
  return {
    article,
    isForUser,
    coverage,
    score:
      (coveredWeight + phrasing.score) *
      (isForUser ? 1 : OTHER_AUDIENCE_FACTOR) *
      (missesAction ? MISSING_ACTION_FACTOR : 1),
    subjectTerms: inHead.filter((term) => !GENERAL_TERMS.has(term)),
    hasWholePhrasing: phrasing.recall === 1,
    isConfident: isConfidentMatch(phrasing, coverage) && (isForUser || (phrasing.recall === 1 && coverage >= 0.75)),
  };
}

/**
 * Articles that share terms with `query`, best first, as `scoreEntry` describes them.
 * Terms outside `mainClause` are context, which an article need not cover.
 */
export function searchArticles(query, audiences, mainClause = query) {
  const queryTerms = extractHelpTerms(query).filter((term) => !/^\d/.test(term));
  const mainTerms = extractHelpTerms(mainClause);
  const contextTerms = mainTerms.length > 0 ? queryTerms.filter((term) => !mainTerms.includes(term)) : [];
  return ENTRIES.map((entry) => scoreEntry(entry, { queryTerms, contextTerms }, audiences))
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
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
