import { matchArticles, sumNumbers } from './articleIndex.js';

// Fitted by multinomial logistic regression on about 1,900 model-labelled questions, so scores differ by log-odds.
const FEATURE_WEIGHTS = {
  coverage: 2.97,
  // Negative because `likelihood`, `headCount` and the other scores count the same terms.
  coveredWeight: -0.42,
  uncoveredWeight: -0.23,
  headCount: 1.02,
  nearCount: 0.14,
  relatedWeight: 0.34,
  titleScore: 0.23,
  phrasingScore: 0.47,
  subjectShare: 1,
  recordShare: 0.66,
  likelihood: 0.61,
  breadth: 0.78,
  isForOthers: -7.43,
  missesAction: -0.76,
  missesSubject: -1.31,
  // Not fitted: "How do I …?" with an article's title or one of its phrasings must get that article.
  equalsTitle: 3,
  equalsPhrasing: 3.5,
  // Not fitted: "no internet, can I …?" needs an article that covers offline use, whatever the main clause asks.
  missesOffline: -4,
};
// The score of the outcome "no article answers the query". Fitted, less 0.7: the fitted questions are unusually hard.
const NO_ARTICLE_SCORE = 7;
const MIN_ANSWER_PROBABILITY = 0.86;
const MIN_DOMINANT_RATIO = 20;
// A longer query may equal a phrasing only because its other words are not indexed.
const MAX_EXACT_QUERY_WORDS = 4;
const MIN_SECOND_PROBABILITY = 0.05;

const scoreFeatures = (features) =>
  sumNumbers(Object.entries(FEATURE_WEIGHTS).map(([name, weight]) => weight * Number(features[name])));

/** Articles that share terms with `query`, best first, as `{article, isForUser, coverage, isExact, probability}`. */
export function searchArticles(query, audiences, mainClause = query) {
  const matches = matchArticles(query, audiences, mainClause);
  const odds = matches.map(({ features }) => Math.exp(scoreFeatures(features) - NO_ARTICLE_SCORE));
  const totalOdds = 1 + sumNumbers(odds);
  return matches
    .map(({ article, features: { coverage, equalsPhrasing, isForOthers } }, index) => ({
      article,
      isForUser: !isForOthers,
      coverage,
      isExact: equalsPhrasing && query.split(' ').length <= MAX_EXACT_QUERY_WORDS,
      probability: odds[index] / totalOdds,
    }))
    .sort((first, second) => second.probability - first.probability);
}

/** A short query shares its terms with many articles, whose small probabilities add up. */
const isDominant = ([best, second]) => best?.isExact && best.probability >= MIN_DOMINANT_RATIO * second?.probability;

/** The best of `searchArticles`' matches, with the second if it is plausible too. Empty unless they probably answer. */
export function selectMatches(matches) {
  if (isDominant(matches)) return matches.slice(0, 1);
  const selected = matches.slice(0, 2).filter(({ probability }) => probability >= MIN_SECOND_PROBABILITY);
  return sumNumbers(selected.map(({ probability }) => probability)) >= MIN_ANSWER_PROBABILITY ? selected : [];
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
  const readers = audiences.map((name) => AUDIENCE_NAMES[name]).join(' and ');
  return {
    source: 'guides',
    heading: title,
    text: isForUser ? body : `This is for ${readers}. ${body}`,
    links: isForUser && screen ? [{ screen }] : [],
  };
}

/** The answer `first`, followed by `second`: a guide under its own heading, or records. */
export function appendAnswer(first, second) {
  const secondText = second.heading ? `**${second.heading}**\n${second.text}` : second.text;
  const linksByScreen = new Map([first, second].flatMap(({ links = [] }) => links).map((link) => [link.screen, link]));
  return {
    ...second,
    heading: first.heading,
    text: `${first.text}\n\n${secondText}`,
    links: [...linksByScreen.values()],
  };
}
