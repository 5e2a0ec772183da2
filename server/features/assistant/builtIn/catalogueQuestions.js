import { normaliseItemCode } from '#domain/itemCodes.js';
import { STOP_WORDS } from '../language/wordLists.js';
import { compileWords, normaliseText, splitWords, stemText } from '../language/words.js';
import { runLookup } from '../lookups/index.js';
import { asksForDefinition, asksForGuidance, asksWhatTermIs } from './questionForms.js';

const ITEM_CODE = /(?<![\w-])(?:\d{2}[ .-]?\d{2}[ .-]?\d{2}|\d{2}[a-z]\d{3})(?![\w-])/i;
const EXPLICIT_SEARCH = compileWords(
  'catalogue|(?:your|the) (?:item|product) list|(?:item|impa) (?:no|number|code)(?: please)?$|unit is \\w+ or|(?:impa|code|impa number|unit|uom|(?:item|part) (?:no|number))(?= for| of)|(?:what|which) (?:unit|section|category|sizes?)|(?:you|hawser) (?:sell|stock|carry)',
);
const IMPLICIT_SEARCH = compileWords(
  '(?:sold|ordered|listed|supplied|counted|measured|comes?|order \\w+) (?:by|in|per)|by \\w+ or|(?:is|are) (?:by|per) \\w+$|the number (?:for|of)|how many in (?:one|a)|(?:which|what) number$|(?:you|hawser) (?:have|got|list|supply)|can (?:i|we) (?:get|order|request)|per \\w+(?: or|$)|listed|sold|packed|stock|find|search\\w*|look(?:ing)? (?:for|up)|needs?|wants?|r[au]n(?:ning)? (?:out of|low on)|show|got any|an item|(?:on|in) (?:here|there|the system|the app)$|(?<!we |i )have$|is there|are there|any|sizes?|available|buy|price|costs?|how much (?:is|are|for)|impa|code',
);
const OTHER_SUBJECT = compileWords(
  'PERIOD|COMPANY|SIZE|offer|points|tankers?|bulk carriers?|invoice|shipment|banner|charter|password|account|refund|how (?:do|can|to|i) (?!(?:i |we )?(?:find|order|get|request|buy))\\w+|(?:in|at|to|from) NAME|(?:order|buy|get|request) (?:bunkers|fuel$|(?:for|to|from) (?:two|several|\\d+) (?:port|vessel|supplier))|(?:filter|sort|browse) (?:the|by)|stars?$|\\d stars?|weather|forecast|market|(?:bunker|fuel|oil|steel|share|gold) price',
);
const FRAME_WORD =
  /^(cat[ae]l\w+|impa|codes?|numbers?|no|items?|products?|search|searching|sell|sold|counted|measured|packed|stores|supplies|goods|stock|carry|list|listed|supply|available|sizes?|types?|kinds?|sorts?|options?|comes?|units?|uom|measure|sections?|categor(y|ies)|under|buy|order|ordered|prices?|costs?|many|big|new|ship|vessel|board|belongs?|called|include[sd]?|lookup|request|rfq|replacement|total|contain|part|ran|run|running|cook|bosun|chief|captain)$/;
const MAX_BARE_QUERY_WORDS = 6;

/** Keeps the user's own spelling of sizes, which the catalogue's search parses. */
function listSearchWords(rawText) {
  const isFrame = (word) =>
    splitWords(normaliseText(word)).every((part) => STOP_WORDS.has(part) || FRAME_WORD.test(part));
  return rawText
    .replace(/(?:\b(?:by|per|in|unit is)|,)(?: the)? [a-z]+ or .*|\b(?:per|by|in one) [a-z]+\W*$/i, '')
    .replace(/\bfor (?:the |our )?(?:engine room|deck|galley|bridge|crew)\W*$/i, '')
    .replace(/[?!:;]|[.,](?=\s|$)/g, ' ')
    .split(/\s+/)
    .filter((word, index, words) => !isFrame(word) || (word === 'm' && /\d$/.test(words[index - 1] ?? '')));
}

export const findItemCode = ({ rawText }) => normaliseItemCode(ITEM_CODE.exec(rawText)?.[0] ?? '');

export const mentionsCatalogue = ({ text }) => EXPLICIT_SEARCH.test(text) && !text.includes('banner');

/** Returns null unless the question is surely a search: by its wording, or because the catalogue has all its words. */
export async function answerFromCatalogue(actor, question) {
  const code = findItemCode(question);
  const keywords = code ? [code] : listSearchWords(question.rawText);
  if (keywords.length === 0) return question.text.includes('catalogue') ? runLookup(actor, 'catalogue', {}) : null;
  const isExplicit = Boolean(code) || (mentionsCatalogue(question) && !asksForGuidance(question));
  const isBareQuery =
    keywords.length <= MAX_BARE_QUERY_WORDS && keywords.length >= question.rawText.trim().split(/\s+/).length - 1;
  const hasCue = IMPLICIT_SEARCH.test(question.text) || mentionsCatalogue(question);
  const hasOtherSubject = OTHER_SUBJECT.test(question.text) || asksForDefinition(question) || asksWhatTermIs(question);
  const isImplicit = (isBareQuery || hasCue) && !hasOtherSubject;
  if (!isExplicit && !isImplicit) return null;

  const answer = await runLookup(actor, 'catalogue', { keywords });
  if (isExplicit) return answer;
  const hasNamedItem = answer.rows?.some(({ title }) =>
    keywords.flatMap(stemText).some((stem) => stemText(title).includes(stem)),
  );
  // A size that is not made, or a capitalised maker's name, may go unmatched.
  const optionalWords = keywords.filter((word, index) => /\d/.test(word) || (index > 0 && /^[A-Z]/.test(word)));
  const isFullMatch = answer.unmatchedWords.every(
    (word) => /\d/.test(word) || optionalWords.map(normaliseText).includes(normaliseText(word)),
  );
  return hasNamedItem && isFullMatch && optionalWords.length < keywords.length ? answer : null;
}
