import { knownUnit } from '#domain/units.js';

const NUMBER = String.raw`\d[\d.,']{0,20}`;
const WORD = String.raw`\p{L}{1,12}[23²³]?\.?`;
const NUMBER_THEN_UNIT = new RegExp(
  String.raw`^(?:[x×] ?)?(${NUMBER}(?: \d{3}[\d.,]{0,8}){0,3}) ?(?:[x×]|\(?(${WORD})\)?)?$`,
  'iu',
);
const UNIT_THEN_NUMBER = new RegExp(`^(${WORD}) ?(${NUMBER})$`, 'u');

/** Parts a cell such as `12 pcs` into its number and its unit. */
export function splitQuantity(cell) {
  if (typeof cell !== 'string') return { number: cell, unit: null };
  const [, number, unit = null] = NUMBER_THEN_UNIT.exec(cell) ?? [];
  if (number) return { number, unit };
  const [, word, trailing] = UNIT_THEN_NUMBER.exec(cell) ?? [];
  return word && knownUnit(word) ? { number: trailing, unit: word } : { number: cell, unit: null };
}

const LIST_MARK = /^(?:\d{1,4}[.)]|[•*·–-]) /;
const AMOUNT = `(?<number>${NUMBER}) ?(?<unit>${WORD})`;
// From the surest form to the least sure: in "Paint 20 l - 3 cans" the quantity is 3.
const SENTENCES = [
  String.raw`^(?<rest>.+?),? (?:[–-] )?(?:qty|quantity)[.:]? ?${AMOUNT}?$`,
  String.raw`^(?<rest>.+)(?: [–=-]|:) ${AMOUNT}?$`,
  String.raw`^(?<number>${NUMBER}) ?[x×] (?<rest>\D.*)$`,
  String.raw`^(?<rest>.+) [x×] ?${AMOUNT}$`,
  String.raw`^${AMOUNT} (?:of |[x×–-] )?(?<rest>.+)$`,
  String.raw`^(?<rest>.*\D) [x×] ?(?<number>${NUMBER})$`,
  String.raw`^(?<rest>.+?)[,;]? ${AMOUNT}$`,
].map((pattern) => new RegExp(pattern, 'iu'));
const MAX_SENTENCE_LENGTH = 600;

/** Finds the quantity in a line as written in an e-mail: `12 pcs Bow shackle`, `Bow shackle - 12`. */
export function splitSentence(sentence) {
  const text = sentence.replace(LIST_MARK, '');
  const found =
    text.length <= MAX_SENTENCE_LENGTH &&
    SENTENCES.map((pattern) => pattern.exec(text)?.groups).find(
      (parts) => parts && (!parts.unit || knownUnit(parts.unit)),
    );
  return found
    ? { description: found.rest, number: found.number, unit: found.unit ?? null }
    : { description: text, number: null, unit: null };
}
