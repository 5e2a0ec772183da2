import { FREIGHT_MODES } from '#domain/freight.js';
import { isGeneralWord, stemText } from '../language/words.js';
import { runLookup } from '../lookups/index.js';
import { getHeadStem } from './catalogueQuestions.js';
import { matchIntents } from './matchIntents.js';
import { asksForFacts, asksOnlyForRecords } from './questionForms.js';

const MAX_LOOKUPS_TRIED = 3;
const MAX_KEYWORDS = 4;
const MAX_ITEMS_READ = 20;
// These change what is asked, so a look-up that leaves one over does not apply.
const UNSUPPORTED_KEYWORD = /^(not|no|never|without|except|changed?|deleted?|wrong)$/;
// Kinds of goods, cargo and transport that no catalogue item is named after.
const GOODS_STEMS = stemText(
  `${FREIGHT_MODES.join(' ')} tanker bulk carrier container reefer provisions food spares deck engine room cabin galley bonded safety medical ` +
    'lube grain wheat corn soya coal ore steel cement fertiliser fertilizer urea timber',
);

const listCandidates = ({ question, audiences }) =>
  matchIntents(question, audiences)
    .filter(
      ({ filters: { keywords } }) =>
        keywords.length <= MAX_KEYWORDS && !keywords.some((word) => UNSUPPORTED_KEYWORD.test(word)),
    )
    .slice(0, MAX_LOOKUPS_TRIED);

/** Whether `words` name a kind of goods, or a catalogue item. */
async function namesGoods(actor, words) {
  const stems = words.flatMap(stemText).filter((stem) => !GOODS_STEMS.includes(stem));
  if (stems.length === 0) return true;
  if (words.some((word) => isGeneralWord(word) || /(ed|est)$/.test(word))) return false;
  const { rows = [] } = await runLookup(actor, 'catalogue', { keywords: words, limit: MAX_ITEMS_READ });
  return rows.some(({ title }) => stems.includes(getHeadStem(title)));
}

async function runIntent({ actor, question: { previousPeriod } }, { lookup }, filters) {
  const answer = await runLookup(actor, lookup, filters);
  if (!previousPeriod || !answer.rows) return answer;
  const previous = await runLookup(actor, lookup, { ...filters, from: previousPeriod.from, to: previousPeriod.to });
  return { ...answer, text: `${previous.text}\n\n${answer.text}` };
}

/** "Where is our air shipment?" when none goes by air: says so, and lists the records that there are. */
async function lookUpWithoutGoods(context, { intent, filters }) {
  const { actor, question } = context;
  const { keywords } = filters;
  const asksForRecords =
    asksOnlyForRecords(question) || asksForFacts(question) || /^where (is|are)\b/.test(question.text);
  // An intent with a negative priority has no noun for its records, so "where is the ladder?" may be about anything.
  const isKnownKind = keywords.flatMap(stemText).every((stem) => GOODS_STEMS.includes(stem));
  const isPlausible = intent.goodsNoun && asksForRecords && (isKnownKind || !(intent.priority < 0));
  if (!isPlausible || keywords.length === 0 || !(await namesGoods(actor, keywords))) return null;
  const answer = await runIntent(context, intent, { ...filters, keywords: [] });
  const remark = `No ${intent.goodsNoun} mentions “${keywords.join(' ')}”.`;
  return answer.rows ? { ...answer, text: `${remark} ${answer.text}` } : answer;
}

/** The first look-up that uses every word of the question, preferring one that finds something. */
export async function lookUpRecords(context) {
  const candidates = listCandidates(context);
  if (candidates.length === 0) return null;
  let emptyAnswer = null;
  for (const { intent, filters } of candidates) {
    const isWeakerMatch = filters.keywords.length > candidates[0].filters.keywords.length;
    if (emptyAnswer && isWeakerMatch) break;
    if (intent.needsGoods && !(await namesGoods(context.actor, filters.keywords))) continue;
    const answer = await runIntent(context, intent, filters);
    if (answer.unmatchedWords.length > 0) continue;
    if (answer.rows?.length !== 0 && answer.source !== 'rules') return answer;
    if (emptyAnswer?.source !== 'records') emptyAnswer = answer;
  }
  return emptyAnswer ?? lookUpWithoutGoods(context, candidates[0]);
}
