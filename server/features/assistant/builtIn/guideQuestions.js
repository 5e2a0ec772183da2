import { findDefinitions, presentDefinitions } from '../help/glossary.js';
import { appendAnswer, presentArticle, searchArticles, selectMatches } from '../help/searchArticles.js';
import {
  asksForDefinition,
  asksForFacts,
  asksForGuidance,
  asksHowTo,
  asksOnlyForRecords,
  asksWhatTermIs,
  findMainClause,
  generaliseText,
  mentionsOwnBusiness,
  namesRecord,
} from './questionForms.js';

const MIN_FACT_COVERAGE = 0.85;
const MIN_CERTAIN_PROBABILITY = 0.9;
const MIN_RELATED_PROBABILITY = 0.05;
const MIN_RELATED_COVERAGE = 0.5;
const MAX_RELATED_QUESTIONS = 3;

const DEFINITION_CUE = /\b(?:what (?:\w+ )?(?:is(?! on | in | new)|are(?! the)|does)|differ\w*|vs|versus)\b/;
const TERM_QUESTION =
  /^(?!where|can|is there).*\b(?:what|who|when (?:do|does)|which|how|why|vs|versus|difference|is|are|does|do (?:i|we))\b/;
const RECORD_CUE = /\b(?:my|our|PERIOD|NAME|current|when (?:is|are)|(?:is|are) there)\b/;

function rankArticles({ question, audiences }) {
  const query = generaliseText(question);
  return searchArticles(query, audiences, findMainClause(query));
}

/** A guide is the wrong answer to a question about a term that the glossary lacks, or about records. */
function isGuideSuitable(question, { coverage }) {
  if (asksWhatTermIs(question)) return false;
  if (asksForGuidance(question)) return true;
  if (asksOnlyForRecords(question)) return false;
  return !asksForFacts(question) || (coverage >= MIN_FACT_COVERAGE && !namesRecord(question) && !question.filters.from);
}

/** The guide that answers, or the two that may. */
export function findArticles(context) {
  const matches = selectMatches(rankArticles(context));
  const isAnswered = matches.length > 0 && isGuideSuitable(context.question, matches[0]);
  return isAnswered ? matches.map(presentArticle).reduce(appendAnswer) : null;
}

/** One guide to accompany another answer, if it is certain by itself. */
export function findCertainArticle(context) {
  const [best] = rankArticles(context);
  const isCertain = best?.probability >= MIN_CERTAIN_PROBABILITY && best.isForUser;
  return isCertain && isGuideSuitable(context.question, best) ? presentArticle(best) : null;
}

export const isAboutCatalogue = (context) => rankArticles(context)[0]?.article.screen === 'Catalogue';

export function findArticleByTitle({ question, audiences }) {
  const match = searchArticles(question.rawText, audiences).find(({ article }) => article.title === question.rawText);
  return match && presentArticle(match);
}

export const listRelatedQuestions = (context) =>
  rankArticles(context)
    .filter(({ isForUser }) => isForUser)
    .filter(({ probability, coverage }) => probability >= MIN_RELATED_PROBABILITY && coverage >= MIN_RELATED_COVERAGE)
    .slice(0, MAX_RELATED_QUESTIONS)
    .map(({ article }) => article.title);

/** A question that consists of trade terms and little else. */
export function defineTerms({ question }) {
  if (mentionsOwnBusiness(question) && !asksForDefinition(question)) return null;
  if (
    /^(how (do|can|to)|can (?!you)\w+|where|any|which|show|list|find|is there|are there|do you|you have|(i |we )?(need|want|got)|when (is|are|will))\b/.test(
      question.plainText,
    )
  )
    return null;
  const { entries, hasSpecificEntry, otherTerms } = findDefinitions(question.plainText);
  // "How many quotes?" and a bare "invoices" ask for records.
  if (!hasSpecificEntry && !asksForDefinition(question) && !DEFINITION_CUE.test(question.text)) return null;
  return entries.length > 0 && otherTerms.length === 0 ? presentDefinitions(entries) : null;
}

/** A question that a definition covers: "who pays the duty under DAP?" */
function isCoveredByDefinition(question, uncoveredTerms) {
  const isAboutRecord =
    namesRecord(question) ||
    (asksOnlyForRecords(question) && mentionsOwnBusiness(question)) ||
    RECORD_CUE.test(question.text);
  return uncoveredTerms.length === 0 && TERM_QUESTION.test(question.text) && !isAboutRecord;
}

/** A trade term inside a longer question. A guide that certainly covers the question follows the definition. */
export function explainTerms(context) {
  const { question } = context;
  const { entries, hasSpecificEntry, uncoveredTerms } = findDefinitions(question.plainText);
  if (!hasSpecificEntry || asksHowTo(question)) return null;
  if (!asksForDefinition(question) && !isCoveredByDefinition(question, uncoveredTerms)) return null;
  const definitions = presentDefinitions(entries);
  const article = findCertainArticle(context);
  return article ? appendAnswer(definitions, article) : definitions;
}
