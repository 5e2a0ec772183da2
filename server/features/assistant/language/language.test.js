import { expect, it } from 'vitest';
import { findPeriod } from './periods.js';
import { findDwtRange } from './sizes.js';
import { createSpellChecker } from './spelling.js';
import { normaliseText } from './words.js';

it.each([
  ['tomorrow', '2027-01-10', '2027-01-10'],
  ['this week', '2027-01-04', '2027-01-10'],
  ['last month', '2026-12-01', '2026-12-31'],
  ['last quarter', '2026-10-01', '2026-12-31'],
  ['next 7 days', '2027-01-09', '2027-01-16'],
  ['in november', '2026-11-01', '2026-11-30'],
  ['in february', '2027-02-01', '2027-02-28'],
  ['by tuesday', '2027-01-09', '2027-01-12'],
  ['before tuesday', '2027-01-09', '2027-01-11'],
  ['since monday', '2027-01-04', '2027-01-09'],
  ['next saturday', '2027-01-16', '2027-01-16'],
  ['in 2026', '2026-01-01', '2026-12-31'],
])('reads "%s" on Saturday 9 January 2027', (phrase, from, to) => {
  expect(findPeriod(`orders ${phrase}`, '2027-01-09')).toEqual({ phrase, from, to });
});

it.each([
  ['over 50,000 dwt', { minDwt: 50_000 }],
  ['55-65k DWT', { minDwt: 55_000, maxDwt: 65_000 }],
  ['around 60000 dwt', { minDwt: 51_000, maxDwt: 69_000 }],
  ['any handysize', { minDwt: 10_000, maxDwt: 40_000 }],
])('reads the size "%s"', (text, expectedRange) => {
  expect(findDwtRange(normaliseText(text))).toEqual({ phrase: expect.any(String), ...expectedRange });
});

it.each([
  ['qoute', 'quote'],
  ['invoce', 'invoice'],
  ['paint', 'paint'],
])('spells "%s" as "%s"', (word, expectedWord) => {
  expect(createSpellChecker(['quote', 'invoice', 'point']).correctText(word)).toBe(expectedWord);
});
