import { foldText } from '#domain/foldText.js';
import { UNIT_BY_MARK, UNIT_BY_SPELLING } from './sizes.js';
import { FILLER_WORDS, LINKING_WORDS, NUMBER_WORDS, wordKey } from './words.js';

// prettier-ignore
const SIGNS = {
  '½': ' 1/2', '¼': ' 1/4', '¾': ' 3/4', '⅜': ' 3/8', '⅝': ' 5/8', '²': '2', '³': '3', '₂': '2', '×': 'x', '*': 'x',
  'µ': 'u', 'μ': 'u', 'º': '°', '–': '-', '”': '"', '“': '"', '″': '"', "''": '"', '’’': '"', "'": '', '’': '',
};
const SIGN = new RegExp(`''|’’|[${Object.keys(SIGNS).join('')}]`, 'g');
const PLAIN_WORDS = /^[a-z ,;-]*\.?$/i;

function tidy(text) {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return foldText(text.replace(/[Øø⌀Φφ](?= ?\d)/g, ' '))
    .replace(SIGN, (sign) => SIGNS[sign])
    .replace(/([1-9]\d{0,2}),(?=\d00(?!\d))/g, '$1') // 1,500
    .replace(/(?<![\d,])(\d+),(?=\d+(?![\d,]))/g, '$1.') // 2,5
    .replace(/\bw\/o\b/g, 'without')
    .replace(/\bc\/w\b|\bw\//g, ' with ')
    .replace(/\b(no|nr|number)\.? ?(?=\d)/g, '')
    .replace(/sq\.? ?mm\b/g, 'sqmm')
    .replace(/(\d ?v)(?=[ad]c\b)/g, '$1 ') // 24VDC
    .replace(/\b([2-6])xl\b/g, (_, count) => `${'x'.repeat(count)}l`)
    .replace(/(?<!\d ?)\b[a-z]([./][a-z]\b)+/g, (initials) => initials.replace(/[./]/g, '')); // S.S. and S/S
}

const UNIT = [...UNIT_BY_SPELLING.keys()].sort((a, b) => b.length - a.length).join('|');
const UNIT_END = String.raw`(?:(?<![a-z])|(?![a-z])|(?=x ?\d))`;
const MARK = `(?:(${Object.keys(UNIT_BY_MARK).join('|')})[ -]?)?`;
const FRACTION = String.raw`(?:(?<![a-wyz])(\d)[ .-]+)?([1-6]?[13579])/(2|4|8|16|32|64)(?!\d)`;
const DECIMAL = String.raw`(\d+(?:\.\d+)?)`;
// After a space, the M of "8.8 M12" and the V of "B52 V-belt" are no units.
const MEASURE = String.raw`(?:(${UNIT})${UNIT_END}|[ -](${UNIT})${UNIT_END}(?!\d|-[a-z]))?`;
const TOKEN = new RegExp(String.raw`${MARK}(?:${FRACTION}|${DECIMAL})${MEASURE}|(\p{L}+)`, 'gu');

function readSize([, mark, whole = 0, above, below, decimal, unit, spacedUnit, letters]) {
  const number = NUMBER_WORDS.get(letters) ?? (decimal ? Number(decimal) : Number(whole) + above / below);
  const measure = mark
    ? { unit: UNIT_BY_MARK[mark], factor: 1 }
    : UNIT_BY_SPELLING.get(unit ?? spacedUnit ?? (below && 'in'));
  return { number, unit: measure?.unit, amount: measure && Math.round(number * measure.factor * 1e6) / 1e6 };
}

/** The 12 of "M12 × 50" or the E of "E27": what a number must come after to be the same size. */
function sequenceBefore(previous, gap) {
  if (previous?.word) return previous.word.length <= 3 && /^[ -]?$/.test(gap) ? previous.word : undefined;
  return previous && /^ ?[x/-] ?$/.test(gap) ? String(previous.size.number) : undefined;
}

/** In "40 × 30 cm" the 40 is in centimetres too, and in "4 × 8 ft" the 4 is in feet. */
function shareUnit(tokens, { unit, factor }) {
  for (const { size } of tokens.toReversed()) {
    if (!size || size.unit) return;
    Object.assign(size, { unit, amount: size.number * factor });
    if (!size.follows) return;
  }
}

/**
 * Splits text into tokens, each with its `text` and either a `word` or a `size`, `{number, unit?, amount?, follows?,
 * isInWord}`. `isAside` marks what comes after "for" or "with", and `gap` is what stood between a token and the one before it.
 */
export function tokenise(rawText) {
  const text = tidy(rawText);
  const tokens = [];
  let end = 0;
  let isAside = false;
  for (let match = TOKEN.exec(text); match; match = TOKEN.exec(text)) {
    const letters = match.at(-1);
    const word = letters && !NUMBER_WORDS.has(letters) ? wordKey(letters) : undefined;
    if (FILLER_WORDS.has(word) || (word === 'x' && tokens.at(-1)?.size)) continue;
    const gap = text.slice(end, match.index);
    end = TOKEN.lastIndex;
    if (gap.includes(',')) isAside = false;
    if (LINKING_WORDS.has(word)) {
      isAside = tokens.length > 0;
      continue;
    }
    const size = word
      ? undefined
      : { ...readSize(match), follows: sequenceBefore(tokens.at(-1), gap), isInWord: gap === '' && tokens.length > 0 };
    if (size?.follows && /(cm|ft)$/.test(match[0])) shareUnit(tokens, UNIT_BY_SPELLING.get(match[0].slice(-2)));
    tokens.push({ text: match[0], gap, isAside, word, size });
  }
  return tokens;
}
