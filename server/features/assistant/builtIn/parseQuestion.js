import { todayIn } from '#domain/days.js';
import { ARTICLES, GLOSSARY } from '../help/articles.js';
import { HELP_SYNONYM_GROUPS } from '../help/thesaurus.js';
import { findPeriod, findPeriodComparison } from '../language/periods.js';
import { findDwtRange } from '../language/sizes.js';
import { createSpellChecker } from '../language/spelling.js';
import { GENERAL_WORDS, STOP_WORDS, SYNONYMS } from '../language/wordLists.js';
import { normaliseText, replaceSynonyms, splitWords } from '../language/words.js';
import { INTENT_VOCABULARY } from './matchIntents.js';
import { findCompanyMentions, findProperNouns, findVesselMention } from './names.js';
import { REFUSAL_VOCABULARY } from './refusals.js';

const MAX_NAME_CANDIDATES = 8;
const LEADING_GREETING =
  /^(?:(?:hi|hello|hey|good|morning|afternoon|evening|ok|so|and|sorry|quick question) )+(?=\w+ \w+)/;
const REFERENCE = /\b(RFQ|PO|INV|SHP|FRQ|CHR|FIX|TKT)[- #]?(?:(20\d\d)[- ])?(\d{1,6})\b/i;

const listWords = (texts) =>
  texts
    .join(' ')
    .toLowerCase()
    .match(/[a-z]+/g);

const GUIDE_WORDS = listWords(
  [...ARTICLES, ...GLOSSARY].flatMap(({ phrasings, relatedWords, body }) => [...phrasings, relatedWords, body]),
);
const { isKnownWord, correctText } = createSpellChecker([
  ...listWords([INTENT_VOCABULARY, REFUSAL_VOCABULARY, ...Object.values(SYNONYMS), ...HELP_SYNONYM_GROUPS]),
  ...STOP_WORDS,
  ...GENERAL_WORDS,
  ...GUIDE_WORDS,
]);

function findReference(rawText) {
  const [phrase, prefix, year, number] = REFERENCE.exec(rawText) ?? [];
  // "fix 2 vessels" has no reference.
  if (!phrase || /^fix \d{1,3}$/i.test(phrase)) return null;
  const kind = prefix.toUpperCase();
  return {
    phrase: normaliseText(phrase),
    kind,
    value: [kind, year, number.padStart(4, '0')].filter(Boolean).join('-'),
  };
}

const replacePhrase = (text, phrase, placeholder) => ` ${text} `.replaceAll(` ${phrase} `, ` ${placeholder} `).trim();

/**
 * Analyses a question. `plainText` is normalised and spell-checked. `text` also has canonical words, and placeholders
 * for what was recognised: VESSEL, COMPANY, NAME, PERIOD (then PAST if it has ended), SIZE,
 * and a reference's prefix (PO, RFQ and so on).
 */
export async function parseQuestion(actor, rawText) {
  const normalised = normaliseText(rawText)
    .replace(LEADING_GREETING, '')
    .replace(/^(?:can you |could you |please )*(?:check|tell me|do you know) (?:if|whether) /, 'did ')
    .replace(/ or not?$/, '');
  const unknownWords = [...new Set(splitWords(normalised))]
    .filter((word) => /^\p{L}{3,}$/u.test(word) && !isKnownWord(word))
    .slice(0, MAX_NAME_CANDIDATES);
  const reference = findReference(rawText);
  const vessel = await findVesselMention(actor, normalised, unknownWords);

  let text = normalised;
  if (reference) text = replacePhrase(text, reference.phrase, reference.kind);
  if (vessel) text = replacePhrase(text, vessel.phrase, 'VESSEL').replace(/\b(mv|mt) VESSEL/, 'VESSEL');
  const companies = await findCompanyMentions(
    text,
    unknownWords.filter((word) => splitWords(text).includes(word)),
  );
  for (const { id, phrase } of companies)
    text = replacePhrase(text, phrase, id === actor.companyId ? 'our' : 'COMPANY');
  const today = todayIn(actor.timeZone);
  const comparison = findPeriodComparison(text, today);
  const period = comparison?.current ?? findPeriod(text, today);
  if (period) text = replacePhrase(text, (comparison ?? period).phrase, period.to < today ? 'PERIOD PAST' : 'PERIOD');
  const size = findDwtRange(text);
  if (size) text = replacePhrase(text, size.phrase, 'SIZE');
  const properNouns = findProperNouns(rawText, text, unknownWords);
  for (const word of properNouns) text = replacePhrase(text, word, 'NAME');

  const otherCompanies = companies.filter(({ id }) => id !== actor.companyId);
  return {
    rawText,
    plainText: correctText(normalised),
    text: replaceSynonyms(correctText(text)),
    otherCompanies,
    previousPeriod: comparison?.previous,
    filters: {
      reference: reference?.value,
      vessel: vessel?.name,
      names: [...otherCompanies.map(({ phrase }) => phrase), ...properNouns],
      from: period?.from,
      to: period?.to,
      minDwt: size?.minDwt,
      maxDwt: size?.maxDwt,
    },
  };
}
