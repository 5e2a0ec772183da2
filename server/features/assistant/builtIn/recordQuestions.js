import { runLookup } from '../lookups/index.js';
import { matchIntents } from './matchIntents.js';
import { asksAboutOwnRecords } from './questionForms.js';

const MAX_LOOKUPS_TRIED = 3;
const MAX_KEYWORDS = 4;
// These change what is asked, so a look-up that leaves one over does not apply.
const UNSUPPORTED_KEYWORDS = ['not', 'no', 'never', 'without', 'except', 'change', 'delete', 'wrong'];
const STORE_CATEGORY = /^(provisions?|food|spares?|deck|engine|room|cabin|galley|bonded)$/;

const listCandidates = ({ question, audiences }) =>
  matchIntents(question, audiences)
    .filter(
      ({ filters: { keywords } }) =>
        keywords.length <= MAX_KEYWORDS && !keywords.some((word) => UNSUPPORTED_KEYWORDS.includes(word)),
    )
    .slice(0, MAX_LOOKUPS_TRIED);

async function runIntent({ actor, question: { previousPeriod } }, { lookup }, filters) {
  const answer = await runLookup(actor, lookup, filters);
  if (!previousPeriod || !answer.rows) return answer;
  const previous = await runLookup(actor, lookup, { ...filters, from: previousPeriod.from, to: previousPeriod.to });
  return { ...answer, text: `${previous.text}\n\n${answer.text}` };
}

/** Orders rarely name their category of stores, so an unmatched one is reported and the orders are still listed. */
async function lookUpOrdersWithoutCategory(context, [{ intent, filters } = {}]) {
  const keywords = intent?.lookup === 'orders' && asksAboutOwnRecords(context.question) ? filters.keywords : [];
  if (keywords.length === 0 || !keywords.every((word) => STORE_CATEGORY.test(word))) return null;
  const answer = await runIntent(context, intent, { ...filters, keywords: [] });
  return answer.rows ? { ...answer, text: `No order mentions “${keywords.join(' ')}”. ${answer.text}` } : answer;
}

/** The first look-up that uses every word of the question, preferring one that finds something. */
export async function lookUpRecords(context) {
  const candidates = listCandidates(context);
  let emptyAnswer = null;
  for (const { intent, filters } of candidates) {
    const isWeakerMatch = filters.keywords.length > candidates[0].filters.keywords.length;
    if (emptyAnswer && isWeakerMatch) break;
    const answer = await runIntent(context, intent, filters);
    if (answer.unmatchedWords.length > 0) continue;
    if (answer.rows?.length !== 0 && answer.source !== 'rules') return answer;
    emptyAnswer ??= answer;
  }
  return emptyAnswer ?? lookUpOrdersWithoutCategory(context, candidates);
}
