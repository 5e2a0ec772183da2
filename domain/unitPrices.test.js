import { expect, it } from 'vitest';
import {
  comparedUnitPrice,
  formatQuantity,
  formatUnitPrice,
  inWholePacks,
  netUnitPrice,
  parsePercent,
  parseQuantity,
  parseRate,
  parseUnitPrice,
} from './money.js';

it.each([
  ['15.00', '12', null, '1.25'],
  ['10', '3', null, '3.333333'],
  ['20', '3', null, '6.666667'],
  ['8.40', null, '12.5', '7.35'],
  ['9', '0.5', '10', '16.20'],
])('makes %s for a pack of %s, less %s per cent, a net price of %s', (price, packSize, discount, expected) => {
  const terms = { packSize: parseQuantity(packSize), discount: parsePercent(discount) };
  expect(formatUnitPrice(netUnitPrice(parseUnitPrice(price), terms), 'USD')).toBe(expected);
});

it.each([
  ['20', '12', '24'],
  ['24', '12', '24'],
  ['0.3', '0.25', '0.5'],
])('rounds %s up to packs of %s', (quantity, packSize, expected) => {
  expect(formatQuantity(inWholePacks(parseQuantity(quantity), parseQuantity(packSize)))).toBe(expected);
});

it.each([
  ['8.50', '1.10', null, '9.35'],
  ['8.33', '1.10', '9', '9.99'],
  ['0.00285', '1.10', null, '0.003135'],
  ['1.005', '1', null, '1.005'],
])('shows %s at a rate of %s with %s per cent tax as %s', (price, rate, tax, expected) => {
  const conversion = { to: 'USD', rate: parseRate(rate), taxPercent: parsePercent(tax) };
  expect(formatUnitPrice(comparedUnitPrice(parseUnitPrice(price), conversion), 'USD')).toBe(expected);
});
