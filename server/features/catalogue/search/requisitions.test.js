import { expect, it } from 'vitest';
import { loadStarterFamilies } from '#catalogue/index.js';
import { buildIndex } from './buildIndex.js';
import { search } from './search.js';

const families = await loadStarterFamilies();
const index = await buildIndex(families);

it.each([
  ['shackel bow galvanized 5/8"', /^Bow shackle.*galvanised, 16 mm/],
  ['BOLT HEX S/S M12X50', /^Hexagon head bolt, stainless.*M12 × 50$/],
  ['stud B7 7/8 x 5"', /^Stud bolt.*7\/8" × 5"$/],
  ['nut hex 3/4 UNC zinc plated', /^Hexagon nut.*3\/4" UNC/],
  ['globe valve 10K-80A cast iron', /^JIS globe valve, cast iron, 10K, 80A/],
  ['2 way cock for pressure guage', /^Pressure gauge cock, two-way/],
  ['SKF 22316', /^Spherical roller bearing, 22316/],
  ['vee belt B-60', /^V-belt, B 60/],
  ['cable flexible rubber 3x1,5 sq.mm', /^Flexible rubber cable, 3 core × 1.5 mm²/],
  ['relay plug in 24VDC', /^Plug-in relay.*24 V DC/],
  ['batteries size C', /battery, C /],
  ['oven tray 400 x 300', /^Baking tray.*40 × 30 cm/],
  ['hammer ball peen 1 lb', /^Ball pein hammer.*450 g/],
  ['overalls orange 3XL', /^Boiler suit.*orange, 3XL/],
  ['chiping hamer', /^Chipping hammer/],
  ['teflon gland packing 10mm', /^PTFE gland packing.* 10 mm/],
  ['screw drivr flat', /^Slotted screwdriver/],
  ['penne rigate', /^Pasta, penne/],
  ['pls supply onions red 50 kgs', /^Onions, red/],
  ['6305 2Z', /^Deep groove ball bearing, 6305 ZZ$/],
  ['safety helmet c/w chin strap', /^Safety helmet,/],
  ['plate mild steel 10mm 4x8 ft', /^Mild steel plate, 10 mm, 1220 × 2440 mm/],
  ['on', /^Onions/],
  ['copper slip', /^Anti-seize compound, copper/],
  ['triangle scraper', /^Triangular scraper/],
  ['winter parka hi vis', /^Winter parka, high-visibility/],
  ['wd40', /^Penetrating oil/],
  ['ball bearings', /^Deep groove ball bearing/],
  ['bearing balls', /^Bearing ball/],
  ['coffee', /^(Instant|Ground) coffee/],
  ['bread', /^\w+ bread/],
  ['coffee maker', /^Coffee maker,/],
  ['MAKER COFFEE 220V', /^Coffee maker,.*220 V/],
  ['shackle 5T', /^Bow shackle.*WLL 4.75 t/],
  ['hex bolt M12x51', /^Hexagon head bolt.*M12 × 50$/],
])('"%s" finds %s first', (line, name) => {
  expect(search([index], line).items[0].name).toMatch(name);
});

it('finds every product in the first five by its own name', () => {
  const isFound = ({ name, items }) => search([index], name, { limit: 5 }).items.some((item) => items.includes(item));
  expect(families.filter((family) => !isFound(family)).map(({ name }) => name)).toEqual([]);
});

it('finds the last item of every family on the first page by its full name', () => {
  const lost = families
    .map(({ items }) => items.at(-1))
    .filter((item) => !search([index], item.name).items.includes(item));
  expect(lost.map(({ name }) => name)).toEqual([]);
});
