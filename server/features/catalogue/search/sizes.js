/** Each row: the unit that sizes are compared in, how many of it this one is, and how people write this one. */
const UNIT_ROWS = [
  ['mm', 1, 'mm millimetre millimetres millimeter millimeters'],
  ['mm', 10, 'cm cms'],
  ['mm', 1000, 'm mt mts mtr mtrs metre metres meter meters'],
  ['in', 1, '" in inch inches'],
  ['ft', 1, 'ft feet foot'],
  ['mm2', 1, 'mm2 sqmm mmsq'],
  ['ml', 1, 'ml cc'],
  ['ml', 10, 'cl'],
  ['ml', 1000, 'l lt lts ltr ltrs lit litre litres liter liters'],
  ['mg', 1, 'mg'],
  ['mg', 1e3, 'g gr grs gm gms grm gram grams'],
  ['mg', 1e6, 'kg kgs kilo kilos'],
  ['mg', 1e9, 't ton tons tonne tonnes'],
  ['lb', 1, 'lb lbs'],
  ['oz', 1, 'oz'],
  ['v', 1, 'v volt volts'],
  ['v', 1000, 'kv'],
  ['w', 1, 'w watt watts'],
  ['w', 1000, 'kw'],
  ['a', 1, 'a amp amps ampere amperes'],
  ['ah', 1, 'ah'],
  ['hz', 1, 'hz'],
  ['uf', 1, 'uf mfd'],
  ['k', 1, 'k'],
  ['bar', 1, 'bar bars kg/cm2 kgf/cm2'],
  ['bar', 10, 'mpa'],
  ['psi', 1, 'psi'],
  ['nm', 1, 'nm'],
  ['deg', 1, '°c ° c deg degc degree degrees'],
  ['%', 1, '% percent'],
  ['pcs', 1, 'pc pcs pce piece pieces nos ea'],
];

export const UNIT_BY_SPELLING = new Map(
  UNIT_ROWS.flatMap(([unit, factor, spellings]) =>
    spellings.split(' ').map((spelling) => [spelling, { unit, factor }]),
  ),
);

/** Marks that stand before their number: a metric thread, a nominal bore, a pressure class. */
export const UNIT_BY_MARK = { m: 'thread', dn: 'dn', nb: 'dn', pn: 'pn' };

/** Whether a part of another size would not fit, where another pack size would still do. */
export const mustFit = ({ unit }) => ['mm', 'in', 'thread', 'dn', 'a'].includes(unit);

// A pipe of DN50 is also called 50A and 2".
// prettier-ignore
const BORE_IN_INCHES = new Map([
  [6, 0.125], [8, 0.25], [10, 0.375], [15, 0.5], [20, 0.75], [25, 1], [32, 1.25], [40, 1.5], [50, 2], [65, 2.5],
  [80, 3], [100, 4], [125, 5], [150, 6], [200, 8], [250, 10], [300, 12], [350, 14], [400, 16],
]);
const BORE_BY_INCHES = new Map([...BORE_IN_INCHES].map(([bore, inches]) => [inches, bore]));

const measured = (amount, unit) => `${amount} ${unit}`;
const inAnyUnit = (number) => measured(number, '*');
const withoutUnit = (number) => measured(number, '-');
const inSequence = ({ follows, number }) => measured(number, `after ${follows}`);

/** The terms under which an item's size is indexed, the main one first. */
export function sizeTerms(size) {
  const terms = [inAnyUnit(size.number)];
  if (size.unit) terms.unshift(measured(size.amount, size.unit));
  // The 4 of "A4" is a weaker match for a typed 4 than that of "4 rings".
  else if (!size.isInWord) terms.push(withoutUnit(size.number));
  if (size.follows) terms.push(inSequence(size));
  return terms;
}

/** The `{amount, unit}` of a term from `sizeTerms`. */
export const parseSizeTerm = (key) => ({ amount: Number.parseFloat(key), unit: key.slice(key.indexOf(' ') + 1) });

/** The `{amount, unit}` forms in which a typed `size` compares with other sizes, the most specific first. */
export function listComparableMeasures({ number, amount, unit, follows }) {
  return [
    follows && parseSizeTerm(inSequence({ follows, number })),
    unit && unit !== 'pcs' && { amount, unit },
    unit === 'in' && { amount: amount * 25.4, unit: 'mm' },
    unit === 'mm' && { amount: amount / 25.4, unit: 'in' },
  ].filter(Boolean);
}

function otherNamesOfSize({ amount, unit }) {
  const bore = unit === 'in' ? BORE_BY_INCHES.get(amount) : amount;
  const asBore = BORE_IN_INCHES.has(bore) ? [measured(bore, 'dn'), measured(bore, 'a')] : [];
  const inInches = BORE_IN_INCHES.has(bore) ? [measured(BORE_IN_INCHES.get(bore), 'in')] : [];
  switch (unit) {
    case 'mm':
      return [measured(amount, 'thread'), ...asBore, ...(amount >= 15 ? inInches : []), measured(amount / 25, 'in')];
    case 'in': {
      const millimetres = [
        bore >= 15 && bore,
        amount * 25,
        Math.round(amount * 25.4),
        amount > 4 && Math.round(amount * 5.08) * 5,
      ];
      return [...asBore, ...millimetres.filter(Boolean).map((each) => measured(each, 'mm'))];
    }
    case 'dn':
    case 'a':
      return [...asBore, ...inInches, measured(amount, 'mm')];
    case 'ft':
      return [300, 305].map((millimetres) => measured(amount * millimetres, 'mm'));
    case 'lb':
      return [450, 500].map((grams) => measured(amount * grams * 1000, 'mg'));
    case 'thread':
      return [measured(amount, 'mm')];
    default:
      return [];
  }
}

/** The `[term, quality]` pairs that a typed size finds. They all name the same size: a near one never matches. */
export function sizeReadings(size) {
  const readings = size.unit
    ? [
        [measured(size.amount, size.unit), 1],
        ...otherNamesOfSize(size).map((term) => [term, 0.8]),
        ...(size.unit === 'pcs' ? [] : [[withoutUnit(size.number), 0.7]]),
      ]
    : [
        [withoutUnit(size.number), 1],
        [inAnyUnit(size.number), 0.95],
        [measured(size.number, 'mm'), 0.9],
      ];
  if (!size.follows) return readings;
  return [[inSequence(size), 1], ...readings.map(([term, quality]) => [term, quality * 0.85])];
}
