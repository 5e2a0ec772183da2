import { findDefinitions, presentDefinitions } from '../help/glossary.js';
import { presentArticle, searchArticles } from '../help/searchArticles.js';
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
  findMainClause,
  generaliseText,
  mentionsOwnBusiness,
  namesRecord,
} from './questionForms.js';
import { lookUpApproximately, lookUpExactly } from './recordQuestions.js';
import { findRefusal } from './refusals.js';

const MAX_QUESTION_LENGTH = 500;
const MIN_RELATED_COVERAGE = 0.4;
const CLOSE_MATCH_RATIO = 0.7;
const TIE_RATIO = 0.93;
const MIN_ALTERNATIVE_COVERAGE = 0.6;

const GREETING =
  /^(?:(?:hi|hello|hey|ahoy|good (?:morning|afternoon|evening|day))(?: there)? ?)?(?:help|help me|who are you|what are you|(?:what|how) can (?:you (?:do|help)|i ask)(?: \w+){0,3})?$/;
const THANKS = /^(?:ok |okay |great |perfect )?(?:thanks|thank you|cheers|bye|goodbye)(?: \w+){0,3}$/;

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

function answersQuestion(best, runnerUp, question) {
  if (asksForGuidance(question)) {
    const requiredLead = best.coverage >= 0.9 ? 1.1 : 1.3;
    const isClearWinner =
      best.isForUser && best.coverage >= 0.75 && best.score >= (runnerUp?.score ?? 0) * requiredLead;
    return best.isConfident || isClearWinner;
  }
  // A guide is the wrong answer to a question about records that no look-up understood.
  if (asksAboutRecordState(question)) return false;
  return (
    best.isConfident &&
    (!asksForFacts(question) ||
      (best.hasWholePhrasing && best.coverage >= 0.85 && !namesRecord(question) && !question.filters.from))
  );
}

function findArticle(context) {
  const [best, ...others] = rankArticles(context);
  if (!best || !answersQuestion(best, others[0], context.question)) return null;
  const answer = presentArticle(best);
  // A close match that covers a word which the best one lacks may be what was meant, so both are given.
  const alternative = others.find(
    ({ isForUser, score, coverage, subjectTerms }) =>
      isForUser &&
      score >= best.score * CLOSE_MATCH_RATIO &&
      coverage >= MIN_ALTERNATIVE_COVERAGE &&
      (score >= best.score * TIE_RATIO || subjectTerms.some((term) => !best.subjectTerms.includes(term))),
  );
  if (!alternative) return answer;
  return {
    ...answer,
    text: `${answer.text}\n\nYou may also mean: **${alternative.article.title}.** ${alternative.article.body}`,
  };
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
    /^(how (do|can|to)|where|any|which|show|list|find|is there|are there|do you|you have|(i |we )?(need|want|got)|when (is|are|will))\b/.test(
      question.plainText,
    )
  )
    return null;
  const { entries, otherTerms } = findDefinitions(question.plainText);
  return entries.length > 0 && otherTerms.length === 0 ? presentDefinitions(entries) : null;
}

/** A question about a trade term that its definition covers: "who pays the duty under DAP?" */
function explainTerms({ question }) {
  const { entries, hasSpecificEntry, otherTerms, uncoveredTerms } = findDefinitions(question.plainText);
  if (!hasSpecificEntry) return null;
  if (asksForDefinition(question)) return presentDefinitions(entries);
  if (
    !/\b(what|who|when (do|does)|which|how|why|vs|versus|difference|is|are|does|do (i|we))\b/.test(question.text) ||
    /\b(is|are) there\b/.test(question.text)
  )
    return null;
  const isAboutRecord = namesRecord(question) || /\b(my|our|PERIOD|NAME|current|when (is|are))\b/.test(question.text);
  return !isAboutRecord && uncoveredTerms.length * 2 <= otherTerms.length ? presentDefinitions(entries) : null;
}

const searchCatalogue = ({ actor, question }) => answerFromCatalogue(actor, question);

const searchCatalogueIfNamed = (context) =>
  findItemCode(context.question) || mentionsCatalogue(context.question) ? searchCatalogue(context) : null;

const listRelatedQuestions = (context) =>
  rankArticles(context)
    .filter(({ isForUser, coverage }) => isForUser && coverage >= MIN_RELATED_COVERAGE)
    .slice(0, 3)
    .map(({ article }) => article.title);

function findArticleByTitle({ question, audiences }) {
  const match = searchArticles(question.rawText, audiences).find(({ article }) => article.title === question.rawText);
  return match && presentArticle(match);
}

const declineAdvice = ({ question }) => (asksForAdvice(question) ? UNKNOWN_ANSWER : null);

const refuseQuestion = ({ question, audiences }) => findRefusal(question, audiences);

const COMMON_STEPS = [answerSmallTalk, findArticleByTitle, defineTerms, refuseQuestion, declineAdvice, declineAction];
const GUIDANCE_STEPS = [...COMMON_STEPS, findArticle, explainTerms, searchCatalogue];
const LOOKUP_STEPS = [
  ...COMMON_STEPS,
  searchCatalogueIfNamed,
  lookUpExactly,
  findArticle,
  explainTerms,
  lookUpApproximately,
  searchCatalogue,
];

export const UNKNOWN_ANSWER = {
  source: 'none',
  text: 'I don’t know the answer to that. You can put it to our staff in a ticket.',
};

/** Answers without a language model. The first step that is sure of its answer gives it. */
export async function answerBuiltIn(actor, audiences, rawText) {
  if (rawText.length > MAX_QUESTION_LENGTH) return UNKNOWN_ANSWER;
  const question = await parseQuestion(actor, rawText);
  const context = { actor, audiences, question };
  for (const runStep of asksForGuidance(question) ? GUIDANCE_STEPS : LOOKUP_STEPS) {
    const answer = await runStep(context);
    if (answer) return answer;
  }
  return { ...UNKNOWN_ANSWER, suggestions: listRelatedQuestions(context) };
}
