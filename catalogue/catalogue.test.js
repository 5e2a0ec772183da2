import { readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { CATALOGUE_SECTIONS } from '#domain/catalogueSections.js';
import { isStarterCode } from '#domain/itemCodes.js';
import { UNITS } from '#domain/units.js';
import { itemNames } from './expand.js';
import { loadStarterFamilies, readSections, SEALS_FILE } from './index.js';
import { extendLedger, keepsSeal, readLedger, sealOf } from './ledger.js';

const sections = await readSections();
const families = await loadStarterFamilies();
const items = families.flatMap((family) => family.items);

function repeated(texts) {
  const seen = new Set();
  return texts.map((text) => text.toLowerCase()).filter((text) => seen.has(text) || !seen.add(text));
}

describe('the starter catalogue', () => {
  it('has over 50,000 items of at least 1,500 products, in every section', () => {
    expect(items.length).toBeGreaterThan(50_000);
    expect(families.length).toBeGreaterThanOrEqual(1500);
    expect([...new Set(items.map(({ category }) => category))]).toEqual(
      CATALOGUE_SECTIONS.map(({ category }) => category),
    );
  });

  it('has no family above 3% of the whole', () => {
    expect(families.filter((family) => family.items.length > items.length * 0.03).map(({ name }) => name)).toEqual([]);
  });

  it('has no name twice', () => {
    expect(repeated(families.map(({ name }) => name))).toEqual([]);
    expect(repeated(items.map(({ name }) => name))).toEqual([]);
  });

  it('gives every item a known unit, a description and a finished name', () => {
    expect(
      items.filter(
        ({ name, unit, description }) =>
          !UNITS.includes(unit) || !description || /[{}|]|undefined| {2}|[ ,]$/.test(name),
      ),
    ).toEqual([]);
  });

  it('has a code of its own for every item (run scripts/giveCatalogueCodes.js)', () => {
    expect(items.length).toBe(sections.flatMap((section) => section.families.flatMap(itemNames)).length);
    expect(items.filter(({ code, category }) => !isStarterCode(code) || !code.startsWith(category))).toEqual([]);
    expect(repeated(items.map(({ code }) => code))).toEqual([]);
  });

  it.each([
    ['00A500', 'Berries, cranberries, frozen'],
    ['23B210', 'Dunnage timber, 100 × 100 mm × 4 m'],
    ['69G042', 'Wood screw, countersunk, zinc plated, 6 × 100 mm'],
  ])('still has its first ledgers, in which %s is %s', (code, name) => {
    expect(readLedger(sections.find(({ category }) => code.startsWith(category)).ledger).get(name)).toBe(code);
  });

  it('has changed the meaning of no code that it ever gave', () => {
    expect(sections.map(({ category, ledger }) => [category, sealOf(ledger)])).toEqual(
      JSON.parse(readFileSync(SEALS_FILE, 'utf8')),
    );
  });
});

describe('the ledger', () => {
  const first = extendLedger('', '23', [{ name: 'Shackle', made: ['{16|20} mm'] }, { name: 'Thimble' }]);

  it('keeps every code when a family or a size is added, moved or dropped', () => {
    const later = extendLedger(first, '23', [{ name: 'Hook' }, { name: 'Shackle', made: ['{12|16|18|20} mm'] }]);
    expect(Object.fromEntries(readLedger(later))).toEqual({
      'Shackle, 16 mm': '23A000',
      'Shackle, 20 mm': '23A001',
      Thimble: '23A002',
      Hook: '23A003',
      'Shackle, 12 mm': '23A004',
      'Shackle, 18 mm': '23A005',
    });
    expect(keepsSeal(later, sealOf(first))).toBe(true);
  });

  it('breaks its seal when a line is edited or removed', () => {
    expect(keepsSeal(first.replace('16|20', '20|16'), sealOf(first))).toBe(false);
    expect(keepsSeal(first.replace('23A002 Thimble\n', ''), sealOf(first))).toBe(false);
  });

  it('passes over the letter E, and stops when a section is full', () => {
    const digit = '{0|1|2|3|4|5|6|7|8|9}';
    expect(readLedger(extendLedger('', '69', [{ name: 'Pin', made: [digit.repeat(4)] }])).get('Pin, 4000')).toBe(
      '69F000',
    );
    const tooMany = ['Pin', 'Nut', 'Bolt'].map((name) => ({ name, made: [digit.repeat(4)] }));
    expect(() => readLedger(extendLedger('', '69', tooMany))).toThrow('Section 69 has used all of its codes.');
  });
});
