/** The units that Hawser knows, each with the other ways that crews write it. */
const SPELLINGS = {
  piece: 'pieces pc pcs pce pces ea each no nos nr unit units st stk',
  pair: 'pairs pr prs',
  set: 'sets',
  kit: 'kits',
  dozen: 'dozens doz dz dzn',
  kg: 'kgs kilo kilos kilogram kilograms kgm',
  g: 'gr grs gram grams gm gms grm',
  tonne: 'tonnes',
  l: 'lt lts ltr ltrs litre litres liter liters lit',
  m: 'mtr mtrs metre metres meter meters',
  m2: 'm² sqm sqmtr',
  m3: 'm³ cbm',
  bag: 'bags',
  book: 'books',
  bottle: 'bottles btl btls bot',
  box: 'boxes bx bxs',
  bundle: 'bundles bdl bdls',
  can: 'cans',
  carton: 'cartons ctn ctns',
  case: 'cases cs cse',
  coil: 'coils',
  cylinder: 'cylinders cyl',
  drum: 'drums drm drms',
  jar: 'jars',
  length: 'lengths lgth lgh lng',
  pack: 'packs pk pkt pkts packet packets pck pkg',
  pad: 'pads',
  pail: 'pails',
  ream: 'reams',
  roll: 'rolls rl rls rol',
  sheet: 'sheets sht shts',
  tin: 'tins',
  tray: 'trays',
  tube: 'tubes',
};

export const UNITS = Object.keys(SPELLINGS);

const unitBySpelling = new Map(
  Object.entries(SPELLINGS).flatMap(([unit, others]) => [unit, ...others.split(' ')].map((name) => [name, unit])),
);

/** The unit that `text` names, or undefined when Hawser does not know it. */
export const knownUnit = (text) => unitBySpelling.get(text.toLowerCase().replace(/[\s.()']/g, ''));

/** A unit that Hawser does not know is kept as typed. */
export const normaliseUnit = (text) => knownUnit(text) ?? text.trim();
