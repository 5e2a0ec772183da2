import { expect, test } from 'vitest';
import { itemCodeFromCell, itemCodeLabel, normaliseItemCode, splitImpaCode } from './itemCodes.js';

test.each(['230104', '23.0104', '23-01-04', ' 23 01 04 ', 'IMPA 230104', 'impa no. 23.01.04', "'230104"])(
  '%j is the code 230104',
  (text) => expect(normaliseItemCode(text)).toBe('230104'),
);

test.each(['', '-', 'N/A', '000000', '2301', '2301045', '23E210', 'M12x50'])('%j is no code', (text) =>
  expect(normaliseItemCode(text)).toBeNull(),
);

test.each([
  [101, '000101'],
  ['9903', '009903'],
  ['230104.0', '230104'],
  ['230,104', '230104'],
  ['9,903', '009903'],
  [23.011, '230110'],
  ['23,0104', '230104'],
  [0.0101, '000101'],
  ['23b210', '23B210'],
  [0, null],
  [7, null],
])('the cell %j holds %j', (cell, code) => expect(itemCodeFromCell(cell)).toBe(code));

test.each([
  ['Shackle 16 mm IMPA 230104', '230104', 'Shackle 16 mm'],
  ['Shackle (IMPA#230104) galvanised', '230104', 'Shackle galvanised'],
  ['impa: 23.01.04 - Shackle', '230104', 'Shackle'],
  ['Grease IMPA 450101 -20 °C', '450101', 'Grease -20 °C'],
  ['Filter 230104', null, 'Filter 230104'],
  ['Filter IMPA 2301045', null, 'Filter IMPA 2301045'],
])('%j names the code %j', (text, code, rest) => expect(splitImpaCode(text)).toEqual({ code, rest }));

test('only an IMPA code is shown as one', () => {
  expect(['230104', '23B210'].map(itemCodeLabel)).toEqual(['IMPA 230104', '23B210']);
});
