import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { itemNames } from '#catalogue/expand.js';
import { buildIndex } from './buildIndex.js';
import { groupItems } from './groupItems.js';
import { search } from './search.js';
import { suggest } from './suggest.js';

const MANY_LENGTHS = `{${Array.from({ length: 30 }, (_, extra) => extra + 4).join('|')}} m`;

let serial = 100;
const families = [
  ['23', { name: 'Shackle key' }],
  ['23', { name: 'Seizing wire', description: 'Locks the pin of a shackle.' }],
  ['23', { name: 'Bow shackle', made: ['{galvanised|stainless 316}, {16|18|160} mm'] }],
  ['23', { name: 'Dee shackle', made: ['galvanised, {18|20} mm'] }],
  ['23', { name: 'Pilot ladder magnet' }],
  ['23', { name: 'Pilot ladder', made: [MANY_LENGTHS] }],
  ['19', { name: 'Boiler suit', made: ['{orange|white}, {L|XL|2XL}'] }],
  ['33', { name: 'Lifejacket' }],
  ['49', { name: 'Padlock', made: ['long shackle, 40 mm'] }],
  ['61', { name: 'Adjustable spanner', made: ['{200|300} mm'] }],
  ['65', { name: 'Pressure gauge', made: ['0–{6|10} bar'] }],
  ['65', { name: 'Thermometer' }],
  ['69', { name: 'Hexagon bolt', made: ['{M12 × 16|M12 × 50|M16 × 12|M16 × 50}'] }],
  ['75', { name: 'Ball valve', made: ['{1/2"|1-1/2"|2"}'] }],
  ['77', { name: 'Ball bearing', made: ['{6205|6206}-{2RS|ZZ}'] }],
].map(([category, family]) => ({
  ...family,
  items: itemNames(family).map((name) => ({
    code: `${category}0${serial++}`,
    name,
    category,
    description: family.description,
  })),
}));

const indexes = {
  families: await buildIndex(families),
  'a flat list': await buildIndex(groupItems(families.flatMap(({ items }) => items))),
};

describe.each(Object.keys(indexes))('in %s', (kind) => {
  const find = (text, options) => search([indexes[kind]], text, options);
  const names = (text, options) => find(text, options).items.map(({ name }) => name);
  const suggested = (text) => suggest(indexes[kind], text).map(({ name }) => name);

  it.each([
    ['16mm galvanised shackle bow', 'Bow shackle, galvanised, 16 mm'],
    ['bow shackles SS 18', 'Bow shackle, stainless 316, 18 mm'],
    ['stainless steel shackle', 'Bow shackle, stainless 316, 16 mm'],
    ['adj span', 'Adjustable spanner, 200 mm'],
    ['wrench 12"', 'Adjustable spanner, 300 mm'],
    ['guage 0-10bar', 'Pressure gauge, 0–10 bar'],
    ['termometter', 'Thermometer'],
    ['coveralls white xl', 'Boiler suit, white, XL'],
    ['boilersuit XXL', 'Boiler suit, orange, 2XL'],
    ['life jackets', 'Lifejacket'],
    ['hex bolt m16x12', 'Hexagon bolt, M16 × 12'],
    ['bolt 12 x 50 mm', 'Hexagon bolt, M12 × 50'],
    ['valve 1 1/2 inch', 'Ball valve, 1-1/2"'],
    ['ball valve DN50', 'Ball valve, 2"'],
    ['6206zz', 'Ball bearing, 6206-ZZ'],
    ['URGENT pls: Acme thermometer for the pilot cabin', 'Thermometer'],
  ])('"%s" finds %s first', (text, name) => {
    expect(names(text)[0]).toBe(name);
  });

  it.each(['230104', '23 01 04', '23.0104', 'IMPA 23-01-04'])('finds the code %s', (text) => {
    expect(find(text).items.map(({ code }) => code)).toEqual(['230104']);
  });

  it('finds the start of a code, and a code among words', () => {
    expect(find('23 01 0').items.map(({ code }) => code.slice(0, 5))).toEqual(Array(10).fill('23010'));
    expect(find('shackle IMPA 230104').items[0].code).toBe('230104');
  });

  it('never takes a number for a typo or a start', () => {
    expect(names('shackle 16 mm')).toEqual(['Bow shackle, galvanised, 16 mm', 'Bow shackle, stainless 316, 16 mm']);
    expect(names('valve 1/2"')).toEqual(['Ball valve, 1/2"']);
    expect(names('6207')).toEqual([]);
  });

  it.each([
    ['bow shackle 150 mm', 'Bow shackle, galvanised, 160 mm'],
    ['shackle 21 mm', 'Dee shackle, galvanised, 20 mm'],
    ['stainless shackle 19 mm', 'Bow shackle, stainless 316, 18 mm'],
    ['bolt M16x45', 'Hexagon bolt, M16 × 50'],
    ['spanner 11"', 'Adjustable spanner, 300 mm'],
  ])('"%s", which is not made, lists the nearest size first', (text, name) => {
    expect(names(text)[0]).toBe(name);
  });

  it('reports a split word as it was typed', () => {
    expect(find('pad lock')).toMatchObject({ understood: 'pad lock', corrected: false });
  });

  it('does not search for the "maker" that introduces a brand', () => {
    expect(find('thermometer, maker Acme').ignored).toEqual(['acme']);
  });

  it('puts the thing above its accessories, and mentions last', () => {
    const products = [...new Set(names('shackle').map((name) => name.split(',')[0]))];
    expect(products).toEqual(['Bow shackle', 'Dee shackle', 'Shackle key', 'Padlock', 'Seizing wire']);
  });

  it('leaves room for other families on the first page', () => {
    expect(names('pilot ladder')[0]).toBe('Pilot ladder, 4 m');
    expect(names('pilot ladder')).toContain('Pilot ladder magnet');
  });

  it('gives each match once over its pages', () => {
    const paged = [0, 7, 14, 21, 28].flatMap((offset) => names('pilot ladder', { offset, limit: 7 }));
    expect(paged).toEqual(names('pilot ladder', { limit: 200 }));
    expect(new Set(paged).size).toBe(31);
    expect(find('pilot ladder').total).toBe(31);
  });

  it('counts matches in every section, also when one is chosen', () => {
    expect(find('shackle', { category: '49' })).toMatchObject({
      total: 1,
      sections: [
        { category: '23', count: 10 },
        { category: '49', count: 1 },
      ],
    });
  });

  it('narrows to given codes', () => {
    expect(names('shackle', { codes: new Set(['230103']) })).toEqual(['Bow shackle, galvanised, 18 mm']);
  });

  it('tells what it understood and what it left out', () => {
    expect(find('bow shakle galv')).toMatchObject({
      understood: 'bow shackle galvanised',
      corrected: true,
      ignored: [],
    });
    expect(find('Crosby bow shackle 17 mm')).toMatchObject({
      understood: 'bow shackle',
      corrected: false,
      ignored: ['crosby', '17 mm'],
    });
    expect(find('zzyzx')).toMatchObject({ items: [], total: 0, understood: '', ignored: ['zzyzx'] });
  });

  it('answers any text, with counts that agree', () => {
    const piece = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('shackle', 'for', '16', 'x', '1/2', '"', '23', 'ss', 'constructor'),
    );
    const agrees = (pieces) => {
      const { items, total, sections } = find(pieces.join(' '), { limit: 200 });
      expect(new Set(items).size).toBe(total);
      expect(sections.reduce((sum, { count }) => sum + count, 0)).toBe(total);
    };
    fc.assert(fc.property(fc.array(piece, { maxLength: 40 }), agrees), { seed: 3, numRuns: 300 });
  });

  it('suggests what a line surely means', () => {
    expect(suggested('Shackle, bow, galv. 16MM')).toEqual(['Bow shackle, galvanised, 16 mm']);
    expect(suggested('life jacket')).toEqual(['Lifejacket']);
  });

  it.each(['Bow shackle 17 mm', 'Pilot ladder', 'Seal kit for ball valve', 'Exhaust valve spindle', 'orange', ''])(
    'suggests nothing for "%s"',
    (line) => {
      expect(suggested(line)).toEqual([]);
    },
  );
});

it('takes the first word for the noun in a list written in capitals', async () => {
  const items = ['HANDLE HAMMER', 'HAMMER CHIPPING 300GRM'].map((name, position) => ({
    code: `61000${position}`,
    name,
    category: '61',
  }));
  expect(search([await buildIndex(groupItems(items))], 'hammer').items).toEqual(items.toReversed());
});
