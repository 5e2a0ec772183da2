import { GENERAL_WORDS } from '../language/wordLists.js';
import { stemWords } from '../language/words.js';
import { runLookup } from '../lookups/index.js';
import { areGoods } from './catalogueQuestions.js';
import { matchIntents } from './matchIntents.js';
import { asksAboutOwnRecords } from './questionForms.js';

const MAX_LOOKUPS_TRIED = 3;
const MAX_KEYWORDS = 4;
const NEGATIONS = ['not', 'no', 'never', 'without', 'except'];
const GENERAL_STEMS = new Set(stemWords([...GENERAL_WORDS]));

const listCandidates = ({ question, audiences }) =>
  matchIntents(question, audiences)
    .filter(
      ({ filters: { keywords } }) =>
        keywords.length <= MAX_KEYWORDS && !keywords.some((word) => NEGATIONS.includes(word)),
    )
    .slice(0, MAX_LOOKUPS_TRIED);

async function runIntent({ actor, question: { previousPeriod } }, { lookup }, filters) {
  const answer = await runLookup(actor, lookup, filters);
  if (!previousPeriod || !answer.rows) return answer;
  const previous = await runLookup(actor, lookup, { ...filters, from: previousPeriod.from, to: previousPeriod.to });
  return { ...answer, text: `${previous.text}\n\n${answer.text}` };
}

/** The first look-up that uses every word of the question, preferring one that finds something. */
export async function lookUpExactly(context) {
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
  return emptyAnswer;
}

/** The best look-up without its unmatched words, if those are only general words and names of goods. */
export async function lookUpApproximately(context) {
  const { actor, question } = context;
  const [{ intent, filters } = {}] = listCandidates(context);
  if (!intent || !asksAboutOwnRecords(question)) return null;
  const keywords = filters.keywords.filter((word) => !GENERAL_STEMS.has(stemWords([word])[0]));
  const answer = await runIntent(context, intent, { ...filters, keywords });
  const goods = answer.unmatchedWords;
  if (goods.length === 0) return answer;
  if (!intent.mayNameGoods || !(await areGoods(actor, goods))) return null;

  const wider = await runIntent(context, intent, {
    ...filters,
    keywords: keywords.filter((word) => !goods.includes(word)),
  });
  return wider.rows ? { ...wider, text: `Nothing here mentions “${goods.join(' ')}”. ${wider.text}` } : wider;
}
