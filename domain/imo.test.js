import { expect, it } from 'vitest';
import { isValidImo, normaliseImo } from './imo.js';

it.each(['9074729', ' 9074729 ', 'IMO 9074729', 'imo: 9074729', 'IMO No. 9074729', 9074729])('reads %j', (typed) => {
  expect(normaliseImo(typed)).toBe('9074729');
});

it('accepts only seven digits with the right check digit', () => {
  expect(['9074729', '9074728', '0000000', '907472', '90747290'].filter(isValidImo)).toEqual(['9074729']);
});
