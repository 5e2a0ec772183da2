import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { formatDecimal, groupThousands, parseDecimal } from './decimal.js';
import {
  convertMoney,
  documentTotals,
  formatMoney,
  formatUnitPrice,
  lineAmount,
  parseMoney,
  parsePercent,
  parseQuantity,
  parseRate,
  parseUnitPrice,
} from './money.js';

describe('a line amount', () => {
  it.each([
    ['1', '1.005', 'USD', '1.01'],
    ['10000', '0.00285', 'USD', '28.50'],
    ['3', '333.5', 'JPY', '1001'],
    ['3', '1.2345', 'KWD', '3.704'],
    ['9999999.999', '99999.999999', 'USD', '999999999890.00'],
  ])('of %s × %s %s is %s', (qty, price, currency, amount) => {
    expect(formatMoney(lineAmount(parseUnitPrice(price), parseQuantity(qty), currency), currency)).toBe(amount);
  });

  it('is never more than half a cent from the exact product, and rounds a half up', () => {
    const cent = 10n ** 7n;
    fc.assert(
      fc.property(fc.bigInt(1n, 10n ** 15n), fc.bigInt(1n, 10n ** 10n), (price, qty) => {
        const error = lineAmount(price, qty, 'USD') * cent - price * qty;
        expect(error > -cent / 2n && error <= cent / 2n).toBe(true);
      }),
    );
  });
});

describe('a document', () => {
  it('takes tax of its own total and charges', () => {
    expect(documentTotals({ amounts: [6000n, 4000n], charges: [1050n], taxPercent: parsePercent('9') })).toEqual({
      total: 10000n,
      chargesTotal: 1050n,
      tax: 995n,
      payable: 12045n,
    });
  });
});

describe('converting', () => {
  it.each([
    ['95', 'EUR', '1.10', '0', 'USD', '104.50'],
    ['14000', 'JPY', '0.0065', '0', 'USD', '91.00'],
    ['1', 'USD', '153.846153846154', '0', 'JPY', '154'],
    ['0.05', 'EUR', '1.10', '9', 'USD', '0.06'],
  ])('%s %s at %s with %s percent tax is %s %s', (amount, from, rate, tax, to, converted) => {
    const terms = { from, to, rate: parseRate(rate), taxPercent: parsePercent(tax) };
    expect(formatMoney(convertMoney(parseMoney(amount, from), terms), to)).toBe(converted);
  });
});

describe('a decimal', () => {
  it.each(['', '.', '-1', '1e3', '1,5', '0x10', '1.0001', NaN, Infinity, -0.5, -1e-7, 1e21, 0.1 + 0.2, null, [1]])(
    'is not read from %j as a quantity',
    (value) => expect(parseQuantity(value)).toBeNull(),
  );

  it('is read from a JSON number that prints with an exponent', () => {
    expect(parseRate(2.5e-7)).toBe(250000n);
  });

  it('may carry spare zeros', () => {
    expect(parseMoney('1400.00', 'JPY')).toBe(1400n);
  });

  it('comes back from its text unchanged', () => {
    fc.assert(
      fc.property(fc.bigInt(0n, 10n ** 20n), fc.integer({ min: 0, max: 12 }), (value, scale) => {
        expect(parseDecimal(formatDecimal(value, scale), scale)).toBe(value);
      }),
    );
  });

  it('shows as a price with at least its currency’s decimals, in groups of three', () => {
    expect(groupThousands(formatUnitPrice(parseUnitPrice('1480'), 'USD'))).toBe('1,480.00');
    expect(groupThousands(formatUnitPrice(parseUnitPrice('0.00285'), 'USD'))).toBe('0.00285');
  });
});
