import { CATALOGUE_SECTIONS } from '#domain/catalogueSections.js';
import { normaliseItemCode } from '#domain/itemCodes.js';
import { ARTICLES } from '../help/articles.js';
import { STOP_WORDS } from '../language/wordLists.js';
import { compileWords, normaliseText, splitWords, stemText } from '../language/words.js';
import { combineAnswers } from '../lookups/format.js';
import { runLookup } from '../lookups/index.js';
import { asksForDefinition, asksForGuidance, asksWhatTermIs } from './questionForms.js';

const ITEM_CODE = /(?<![\w-])(?:\d{2}[ .-]?\d{2}[ .-]?\d{2}|\d{2}[a-z]\d{3})(?![\w-])/i;
const EXPLICIT_SEARCH = compileWords(
  '(?:which|what) (?:\\w+ ){1,3}can (?:i|we) (?:order|buy)$|catalogue|(?:your|the) (?:item|product|stores) list|(?:item|impa) (?:no|number|code)(?: please)?$|unit is \\w+ or|(?:impa|code|impa number|unit|uom|(?:item|part) (?:no|number))(?= for| of)|(?:what|which) (?:unit|section|category|sizes?)|(?:you|hawser) (?:sell|stock|carry)',
);
const IMPLICIT_SEARCH = compileWords(
  '(?:sold|ordered|listed|supplied|counted|measured|comes?|order \\w+) (?:by|in|per)|by \\w+ or|(?:is|are) (?:by|per) \\w+$|the number (?:for|of)|how many in (?:one|a)|(?:which|what) number$|(?:you|hawser) (?:have|got|list|supply|offer)|how (?:to|do i|can i) order|^list|recommend|suggest|sells?|ask(?:s|ing) for|tell me about|like to see|possible to order|worn out|on the list$|section$|^something (?:to|for)|can (?:i|we) (?:get|order|request)|per \\w+(?: or|$)|listed|sold|packed|stock|find|search\\w*|look(?:ing)? (?:for|up)|needs?|wants?|r[au]n(?:ning)? (?:out of|low on)|show|got any|an item|(?:on|in) (?:here|there|the system|the app|hawser)$|(?<!we |i )have$|is there|are there|any|sizes?|available|buy|price|costs?|how much (?:is|are|for)|impa|code',
);
const OTHER_SUBJECT = compileWords(
  'PERIOD|COMPANY|SIZE|tonne of|(?<!you )offer|points|tankers?|bulk carriers?|invoice|shipment|banner|charter|password|account|refund|how (?:do|can|to|i) (?!(?:i |we )?(?:find|order|get|request|buy))\\w+|(?:in|at|to|from) NAME|(?:order|buy|get|request) (?:bunkers|fuel$|(?:for|to|from) (?:two|several|\\d+) (?:port|vessel|supplier))|(?:filter|sort|browse) (?:the|by)|stars?$|\\d stars?|weather|forecast|market|(?:bunker|fuel|oil|steel|share|gold) price',
);
const SECTIONS_QUESTION = compileWords(
  '^(?:what|which|how many|list|show)\\b.* (?:categories|sections)|^is (?:the|your) catalogue|^what (?:kinds? of |sorts? of |types? of )?(?:products|item|stores|supplies|goods|things) (?:can (?:i|we) (?:order|buy|get)|do you)|catalogue (?:cover|offer|hold)s?$|(?:big|large|size)(?: is| of)? (?:the|your) catalogue',
);
const FRAME_WORD =
  /^(cat[ae]l\w+|impa|codes?|descriptions?|numbers?|no|items?|products?|search|searching|sell|sold|counted|measured|packed|stores|supplies|goods|stock|carry|list|listed|supply|available|sizes?|types?|kinds?|sorts?|options?|comes?|units?|uom|measure|sections?|categor(y|ies)|under|buy|order|ordered|prices?|costs?|many|big|new|help|offer|recommend|suggest|sells|asks|asking|worn|cheap|ships?|vessels?|board|belongs?|called|include[sd]?|lookup|request|rfq|replacement|total|contains?|part|ran|run|running|cook|bosun|chief|captain)$/;
const GENERIC_NOUN = /^(equipment|gear|materials?|consumables)$/i;
const PURPOSE =
  /\b(?:for|on|in) (?:the |our |my )?(?:engine room|deck|galley|bridge|(?:crew )?cabins?|crew|workshop|mess ?room|laundry|hospital)(?=\W*$|[,.?])/i;
const CATEGORY_BEFORE_EXAMPLES = /\b\w+s,? (?:like|such as|e\.g\.)(?= )/i;
const GUIDE_STEMS = new Set(ARTICLES.flatMap(({ title, body }) => stemText(`${title} ${body}`)));
const MAX_BARE_QUERY_WORDS = 6;
const MAX_SEARCHES = 3;
const ITEMS_PER_SEARCH = 3;

/** Keeps the user's own spelling of sizes, which the catalogue's search parses. */
function listSearchWords(rawText) {
  const isFrame = (word) =>
    splitWords(normaliseText(word)).every((part) => STOP_WORDS.has(part) || FRAME_WORD.test(part));
  return rawText
    .replace(/(?:\b(?:by|per|in|unit is)|,)(?: the)? [a-z]+ or .*|\b(?:per|by|in one) [a-z]+\W*$/i, '')
    .replace(PURPOSE, '')
    .replace(CATEGORY_BEFORE_EXAMPLES, '')
    .replace(/(?<=catalog(?:ue)? )covers?/i, '')
    .replace(/[?!:;]|[.,](?=\s|$)/g, ' ')
    .split(/\s+/)
    .filter((word, index, words) => !isFrame(word) || (word === 'm' && /\d$/.test(words[index - 1] ?? '')));
}

export const findItemCode = ({ rawText }) => normaliseItemCode(ITEM_CODE.exec(rawText)?.[0] ?? '');

export const mentionsCatalogue = ({ text }) => EXPLICIT_SEARCH.test(text) && !/\b(banner|did (i|we))\b/.test(text);

/** The stem of the noun that an item's name is built on: "shackle" in "Bow shackle, screw pin". */
export const getHeadStem = (itemName) => stemText(itemName.split(',')[0]).at(-1);

/** Whether `keywords` name what the catalogue found. Its search also matches descriptions and corrects typos. */
function namesItems(keywords, { rows, isSection, corrected, unmatchedWords }) {
  if (isSection) return true;
  const stems = keywords.flatMap(stemText);
  // Words of the guides, such as "rate", are in some items' names by chance.
  if (stems.every((stem) => GUIDE_STEMS.has(stem))) return rows.some(({ title }) => stems.includes(getHeadStem(title)));
  const isExactMatch = !corrected && unmatchedWords.length === 0;
  return isExactMatch || rows.some(({ title }) => stemText(title).some((stem) => stems.includes(stem)));
}

/** The catalogue's answer if an item is named by `keywords` and matches them all, otherwise null. */
async function findItems(actor, keywords, limit) {
  const answer = keywords.length > 0 && (await runLookup(actor, 'catalogue', { keywords, limit }));
  if (!answer?.rows?.length) return null;
  // A size that is not made, or a capitalised maker's name, may go unmatched.
  const optionalWords = keywords.filter((word, index) => /\d/.test(word) || (index > 0 && /^[A-Z][a-z]/.test(word)));
  const isFullMatch = answer.unmatchedWords.every(
    (word) => /\d/.test(word) || optionalWords.map(normaliseText).includes(normaliseText(word)),
  );
  return namesItems(keywords, answer) && isFullMatch && optionalWords.length < keywords.length ? answer : null;
}

/** "Galley equipment": the one section whose title has all `qualifiers`, or else the items that they name. */
function findItemsOfKind(actor, qualifiers) {
  const stems = qualifiers.flatMap(stemText);
  const sections = CATALOGUE_SECTIONS.filter(({ title }) => stems.every((stem) => stemText(title).includes(stem)));
  return findItems(actor, sections.length === 1 ? [sections[0].title] : qualifiers);
}

/** "Rice and flour": a few items for each, if the catalogue has each. */
async function findEachItem(actor, rawText) {
  const searches = rawText.split(/\band\b|,(?= [a-z]+ and\b)/i).map(listSearchWords);
  if (searches.length < 2 || searches.length > MAX_SEARCHES) return null;
  const answers = [];
  for (const keywords of searches) answers.push(await findItems(actor, keywords, ITEMS_PER_SEARCH));
  return answers.every(Boolean) ? { ...combineAnswers(answers), source: 'catalogue' } : null;
}

/**
 * Returns null unless the question is surely a search: by its wording, or because the catalogue has all its words.
 * `isAboutItems` says that the caller has other evidence of a search.
 */
export async function answerFromCatalogue(actor, question, isAboutItems = false) {
  const { rawText, text } = question;
  if (SECTIONS_QUESTION.test(text)) return runLookup(actor, 'catalogue', {});
  const code = findItemCode(question);
  const keywords = code ? [code] : listSearchWords(rawText);
  if (keywords.length === 0)
    return text.includes('catalogue') && !asksForGuidance(question) ? runLookup(actor, 'catalogue', {}) : null;
  const isExplicit = Boolean(code) || (mentionsCatalogue(question) && !asksForGuidance(question));
  const wordCount = splitWords(rawText.replace(PURPOSE, '')).length;
  const isBareQuery = keywords.length <= MAX_BARE_QUERY_WORDS && keywords.length >= wordCount - 1;
  const hasCue = isAboutItems || IMPLICIT_SEARCH.test(text) || mentionsCatalogue(question);
  const hasOtherSubject = OTHER_SUBJECT.test(text) || asksForDefinition(question) || asksWhatTermIs(question);
  const isImplicit = (isBareQuery || hasCue) && !hasOtherSubject;
  if (!isExplicit && !isImplicit) return null;

  const answer =
    (await findEachItem(actor, rawText)) ??
    (await findItems(actor, keywords)) ??
    (GENERIC_NOUN.test(keywords.at(-1)) ? await findItemsOfKind(actor, keywords.slice(0, -1)) : null);
  return answer ?? (isExplicit ? runLookup(actor, 'catalogue', { keywords }) : null);
}
