import { findDefinitions, presentDefinitions } from '../help/glossary.js';
import { presentArticle, searchArticles, selectConfidentMatch } from '../help/searchArticles.js';
import { listSuggestions } from '../suggestions.js';
import { answerFromCatalogue, findItemCode, mentionsCatalogue } from './catalogueQuestions.js';
import { parseQuestion } from './parseQuestion.js';
import {
  asksAboutRecordState,
  asksForAction,
  asksForAdvice,
  asksForDefinition,
  asksForFacts,
  asksForGuidance,
  asksHowTo,
  asksWhatTermIs,
  findMainClause,
  findStandaloneClause,
  generaliseText,
  mentionsOwnBusiness,
  namesRecord,
} from './questionForms.js';
import { lookUpRecords } from './recordQuestions.js';
import { findRefusal } from './refusals.js';

const MAX_QUESTION_LENGTH = 500;
const MIN_FACT_COVERAGE = 0.85;
const MIN_RELATED_COVERAGE = 0.5;
const MAX_RELATED_QUESTIONS = 3;

const GREETING =
  /^(?:(?:hi|hello|hey|ahoy|good (?:morning|afternoon|evening|day))(?: there)? ?)?(?:help|help me|who are you|what are you|(?:what|how) can (?:you (?:do|help)|i ask)(?: \w+){0,3})?$/;
const THANKS = /^(?:ok |okay |great |perfect )?(?:thanks|thank you|cheers|bye|goodbye)(?: \w+){0,3}$/;
const DEFINITION_CUE = /\b(?:what (?:\w+ )?(?:is|are(?! the)|does)|differ\w*|vs|versus)\b/;

function answerSmallTalk({ question: { plainText }, audiences }) {
  if (THANKS.test(plainText)) return { source: 'rules', text: 'You are welcome.' };
  if (!plainText || !GREETING.test(plainText)) return null;
  return {
    source: 'rules',
    text: 'I look up your own business in Hawser, find items in the catalogue, and explain trade terms and how to do things here. I change nothing.',
    suggestions: listSuggestions(audiences).slice(0, 3),
  };
}

function rankArticles({ question, audiences }) {
  const query = generaliseText(question);
  return searchArticles(query, audiences, findMainClause(query));
}

/** A guide is the wrong answer to a question about a term that the glossary lacks, or about records. */
function isGuideSuitable(question, { coverage }) {
  if (asksWhatTermIs(question)) return false;
  if (asksForGuidance(question)) return true;
  if (asksAboutRecordState(question)) return false;
  return !asksForFacts(question) || (coverage >= MIN_FACT_COVERAGE && !namesRecord(question) && !question.filters.from);
}

function findArticle(context) {
  const match = selectConfidentMatch(rankArticles(context));
  return match && isGuideSuitable(context.question, match) ? presentArticle(match) : null;
}

function declineAction(context) {
  if (!asksForAction(context.question)) return null;
  const text = 'I cannot do that for you: I only look things up, and change nothing.';
  const article = rankArticles(context)[0]?.coverage >= 0.8 && findArticle(context);
  if (!article) return { source: 'rules', text, suggestions: listRelatedQuestions(context) };
  return { ...article, heading: undefined, text: `${text}\n\n**${article.heading}.** ${article.text}` };
}

/** A question that consists of trade terms and little else. */
function defineTerms({ question }) {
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

/** A question about a trade term that its definition covers: "who pays the duty under DAP?" */
function explainTerms({ question }) {
  const { entries, hasSpecificEntry, uncoveredTerms } = findDefinitions(question.plainText);
  if (!hasSpecificEntry || asksHowTo(question)) return null;
  if (asksForDefinition(question)) return presentDefinitions(entries);
  if (
    !/\b(what|who|when (do|does)|which|how|why|vs|versus|difference|is|are|does|do (i|we))\b/.test(question.text) ||
    /\b(is|are) there\b/.test(question.text)
  )
    return null;
  const isAboutRecord = namesRecord(question) || /\b(my|our|PERIOD|NAME|current|when (is|are))\b/.test(question.text);
  return !isAboutRecord && uncoveredTerms.length === 0 ? presentDefinitions(entries) : null;
}

const searchCatalogue = ({ actor, question }) => answerFromCatalogue(actor, question);

const searchCatalogueIfNamed = (context) =>
  findItemCode(context.question) || mentionsCatalogue(context.question) ? searchCatalogue(context) : null;

const listRelatedQuestions = (context) =>
  rankArticles(context)
    .filter(({ isForUser, coverage }) => isForUser && coverage >= MIN_RELATED_COVERAGE)
    .slice(0, MAX_RELATED_QUESTIONS)
    .map(({ article }) => article.title);

function findArticleByTitle({ question, audiences }) {
  const match = searchArticles(question.rawText, audiences).find(({ article }) => article.title === question.rawText);
  return match && presentArticle(match);
}

const declineAdvice = ({ question }) => (asksForAdvice(question) ? UNKNOWN_ANSWER : null);

const refuseQuestion = ({ question, audiences }) => findRefusal(question, audiences);

/** Retries with only the clause that asks. A guide must also be among the best matches of the whole question. */
async function answerStandaloneClause(context) {
  const clause = findStandaloneClause(context.question.rawText);
  if (!clause) return null;
  const question = await parseQuestion(context.actor, clause);
  const clauseContext = { ...context, question };
  const dropsRecord = namesRecord(context.question) && !namesRecord(question);
  const records = !asksForGuidance(question) && !dropsRecord && (await lookUpRecords(clauseContext));
  if (records) return records;
  const article = findArticle(clauseContext);
  return article && listRelatedQuestions(context).includes(article.heading) ? article : null;
}

const COMMON_STEPS = [answerSmallTalk, findArticleByTitle, defineTerms, refuseQuestion, declineAdvice, declineAction];
const GUIDANCE_STEPS = [...COMMON_STEPS, findArticle, explainTerms, searchCatalogue, answerStandaloneClause];
const LOOKUP_STEPS = [
  ...COMMON_STEPS,
  searchCatalogueIfNamed,
  lookUpRecords,
  findArticle,
  explainTerms,
  searchCatalogue,
  answerStandaloneClause,
];

export const UNKNOWN_ANSWER = {
  source: 'none',
  text: 'I don’t know the answer to that. You can put it to our staff in a ticket.',
};

const UNSURE_TEXT =
  'I don’t know the answer to that. One of the guides below may have it, or you can put it to our staff in a ticket.';

/** Answers without a language model. The first step that is sure of its answer gives it. */
export async function answerBuiltIn(actor, audiences, rawText) {
  if (rawText.length > MAX_QUESTION_LENGTH) return UNKNOWN_ANSWER;
  const question = await parseQuestion(actor, rawText);
  const context = { actor, audiences, question };
  for (const runStep of asksForGuidance(question) ? GUIDANCE_STEPS : LOOKUP_STEPS) {
    const answer = await runStep(context);
    if (answer) return answer;
  }
  const suggestions = listRelatedQuestions(context);
  return suggestions.length > 0 ? { ...UNKNOWN_ANSWER, text: UNSURE_TEXT, suggestions } : UNKNOWN_ANSWER;
}
