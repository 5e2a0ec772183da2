import { appendAnswer } from '../help/searchArticles.js';
import { listSuggestions } from '../suggestions.js';
import { answerFromCatalogue, findItemCode, mentionsCatalogue } from './catalogueQuestions.js';
import {
  defineTerms,
  explainTerms,
  findArticleByTitle,
  findArticles,
  findCertainArticle,
  isAboutCatalogue,
  listRelatedQuestions,
} from './guideQuestions.js';
import { parseQuestion } from './parseQuestion.js';
import {
  asksForAction,
  asksForAdvice,
  asksForGuidance,
  asksToSeeRecords,
  asksWhatTermIs,
  findFirstQuestion,
  findStandaloneClause,
  mayAskForGuidance,
  namesRecord,
} from './questionForms.js';
import { lookUpRecords } from './recordQuestions.js';
import { findRefusal } from './refusals.js';

const MAX_QUESTION_LENGTH = 500;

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

function declineAction(context) {
  if (!asksForAction(context.question)) return null;
  const text = 'I cannot do that for you: I only look things up, and change nothing.';
  const article = findCertainArticle(context);
  if (!article) return { source: 'rules', text, suggestions: listRelatedQuestions(context) };
  return appendAnswer({ text }, article);
}

/** "My order is late" reads as a look-up and as "what do I do?", so it gets the guide too. */
async function answerFromRecords(context) {
  if (asksWhatTermIs(context.question)) return null;
  const records = await lookUpRecords(context);
  const article = records?.source === 'records' && mayAskForGuidance(context.question) && findCertainArticle(context);
  return article ? appendAnswer(article, records) : records;
}

/** Items that match every word are a better answer than a doubtful guide, or than the guide to the catalogue. */
async function findItemsOrArticles(context) {
  const isAboutItems = isAboutCatalogue(context);
  const allowsItems = isAboutItems || !findCertainArticle(context);
  return (
    (allowsItems && (await answerFromCatalogue(context.actor, context.question, isAboutItems))) || findArticles(context)
  );
}

/** "Where can I see my unpaid invoices?" reads as a how-to and as a look-up, so it gets the records too. */
async function answerFromGuides(context) {
  const records = asksToSeeRecords(context.question) && (await lookUpRecords(context));
  if (records?.source !== 'records') return findItemsOrArticles(context);
  const article = findCertainArticle(context) ?? findArticles(context);
  return article ? appendAnswer(article, records) : records;
}

const searchCatalogueIfNamed = ({ actor, question }) =>
  findItemCode(question) || mentionsCatalogue(question) ? answerFromCatalogue(actor, question) : null;

const declineAdvice = ({ question }) => (asksForAdvice(question) ? UNKNOWN_ANSWER : null);

const refuseQuestion = ({ question, audiences }) => findRefusal(question, audiences);

/** Retries with only the clause that asks. A guide must also be among the best matches of the whole question. */
async function answerStandaloneClause(context) {
  const clause = findStandaloneClause(context.question.rawText);
  if (!clause) return null;
  const question = await parseQuestion(context.actor, clause);
  const clauseContext = { ...context, question };
  const definitions = defineTerms(clauseContext);
  if (definitions) return definitions;
  const dropsRecord = namesRecord(context.question) && !namesRecord(question);
  const records = !asksForGuidance(question) && !dropsRecord && (await lookUpRecords(clauseContext));
  if (records) return records;
  const article = findArticles(clauseContext);
  return article && listRelatedQuestions(context).includes(article.heading) ? article : null;
}

/** The second of two questions often refers to the first, so its guide is chosen by the whole text. */
async function answerTwoQuestions(context) {
  const firstText = findFirstQuestion(context.question.rawText);
  const second = firstText && findCertainArticle(context);
  if (!second) return null;
  const firstContext = { ...context, question: await parseQuestion(context.actor, firstText) };
  const first = defineTerms(firstContext) ?? findCertainArticle(firstContext);
  return first && first.heading !== second.heading ? appendAnswer(first, second) : null;
}

const COMMON_STEPS = [answerSmallTalk, findArticleByTitle, defineTerms, refuseQuestion, declineAdvice, declineAction];
const GUIDANCE_STEPS = [...COMMON_STEPS, answerTwoQuestions, explainTerms, answerFromGuides, answerStandaloneClause];
const LOOKUP_STEPS = [
  ...COMMON_STEPS,
  searchCatalogueIfNamed,
  answerFromRecords,
  explainTerms,
  findItemsOrArticles,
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
