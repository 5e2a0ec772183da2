import { expect, test } from 'vitest';
import { readTypedTime } from './readTypedTime';

test.each([
  ['6', '06:00'],
  ['130', '01:30'],
  ['0600', '06:00'],
  ['18.45', '18:45'],
  [' 23:59 ', '23:59'],
  ['24:00', undefined],
  ['6:5', undefined],
  ['1275', undefined],
  ['', undefined],
])('"%s" is %s', (typed, time) => expect(readTypedTime(typed)).toBe(time));
