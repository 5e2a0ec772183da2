import { expect, it } from 'vitest';
import { lowestBids } from './bids.js';

it.each([
  { measures: [3, 2, 2], lowest: [2, 2] },
  { measures: [null, 5n, 0n], lowest: [0n] },
  { measures: [3, 3], lowest: [] },
  { measures: [3, null], lowest: [] },
])('marks $lowest as the lowest of $measures', ({ measures, lowest }) => {
  expect(lowestBids(measures, (measure) => measure)).toEqual(lowest);
});
