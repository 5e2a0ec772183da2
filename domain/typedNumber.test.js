import { expect, it } from 'vitest';
import { readTypedNumber } from './typedNumber.js';

it.each([
  ['12,5', '12.5'],
  ['1,480.00', '1480'],
  ['1.480,00', '1480'],
  ['1.480', '1.48'],
  ['0,125', '0.125'],
  ['1480,125', '1480.125'],
  ['1,480,000', '1480000'],
  ['1.480.000', '1480000'],
  ['1\u00a0480,5', '1480.5'],
  ['1’480.50', '1480.5'],
  ['1,25,000', '125000'],
  [' .5 ', '0.5'],
  ['12.', '12'],
  ['007', '7'],
])('reads %j as %s', (typed, value) => {
  expect(readTypedNumber(typed)).toEqual({ value });
});

it('asks which is meant by 1,480', () => {
  expect(readTypedNumber('1,480')).toEqual({ choices: ['1.48', '1480'] });
});

it.each(['', ',', 'ten', '-3', '1.2.3', '1,2,3', '12 5', '1e3'])('finds no number in %j', (typed) => {
  expect(readTypedNumber(typed)).toEqual({});
});
