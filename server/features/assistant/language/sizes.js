const SIZE_CLASSES = {
  handysize: { minDwt: 10_000, maxDwt: 40_000 },
  handymax: { minDwt: 40_000, maxDwt: 50_000 },
  supramax: { minDwt: 50_000, maxDwt: 60_000 },
  ultramax: { minDwt: 60_000, maxDwt: 65_000 },
  panamax: { minDwt: 65_000, maxDwt: 80_000 },
  capesize: { minDwt: 100_000 },
};
const SIZE_CLASS = new RegExp(`\\b(${Object.keys(SIZE_CLASSES).join('|')})(?:e?s)?\\b`);
const NUMBER = '\\d{1,3} 000|\\d{1,3}k|\\d{4,6}';
const DWT_PHRASE = new RegExp(
  `\\b(?:(over|above|at least|more than)|(under|below|up to|less than)|(${NUMBER}|\\d{1,3})(?: to| and)?)? ?\\b(${NUMBER}) ?dwt\\b`,
);
const APPROXIMATE_MARGIN = 0.15;

function parseTonnes(text) {
  const number = Number.parseInt(text.replace(' ', ''), 10);
  return number < 1000 ? number * 1000 : number;
}

/** The vessel size in normalised `text` as `{phrase, minDwt?, maxDwt?}`, or null. */
export function findDwtRange(text) {
  const sizeClass = SIZE_CLASS.exec(text);
  if (sizeClass) return { phrase: sizeClass[0], ...SIZE_CLASSES[sizeClass[1]] };
  const [match, over, under, lowerBound, number] = DWT_PHRASE.exec(text) ?? [];
  if (!match) return null;
  const phrase = match.trim();
  const tonnes = parseTonnes(number);
  if (over) return { phrase, minDwt: tonnes };
  if (under) return { phrase, maxDwt: tonnes };
  if (lowerBound) return { phrase, minDwt: parseTonnes(lowerBound), maxDwt: tonnes };
  const margin = Math.round(tonnes * APPROXIMATE_MARGIN);
  return { phrase, minDwt: tonnes - margin, maxDwt: tonnes + margin };
}
