import { expect, it } from 'vitest';
import { todayIn } from '#domain/days.js';
import { checkDraft, priceLine, startDraft, sumsOf } from './draft';

const lines = ['24', '2'].map((qty, index) => ({ id: `00000000-0000-4000-8000-00000000000${index}`, qty }));

function typed(answers, changedTerms) {
  const terms = { ...startDraft({ lines, timeZone: 'UTC' }, 'USD').terms, ...changedTerms };
  const prices = lines.map((line, position) => priceLine(line, answers[position], terms));
  return { sums: sumsOf(terms, prices), ...checkDraft(lines, { terms, answers }, prices) };
}

it('sends 15.00 for a box of 12 as 1.25 a piece, so that 24 come to 30.00', () => {
  const { quote, sums } = typed([
    { price: '15', packSize: '12' },
    { isUnavailable: true, price: '9' },
  ]);
  expect(quote.lines).toMatchObject([{ unitPrice: '1.25' }, { available: false, unitPrice: null }]);
  expect(sums.payable).toBe(3000n);
});

it('takes a line’s own discount in place of the quote’s', () => {
  const terms = { discount: '10', taxPercent: '9', charges: [{ label: 'Launch', amount: '84' }] };
  const { quote, sums } = typed([{ price: '10' }, { price: '50', discount: '0' }], terms);
  expect(quote.lines).toMatchObject([{ unitPrice: '9' }, { unitPrice: '50' }]);
  expect(sums).toMatchObject({ total: 31600n, payable: 43600n });
});

it.each([{ price: '1,480' }, { price: '0' }, { price: '1', packSize: '0' }, { price: '0.000001', packSize: '3' }])(
  'never sends %o as not available',
  (answer) => {
    expect(typed([{ price: '1' }, answer])).toMatchObject({ quote: null, faultyLine: { position: 1 } });
  },
);

it('holds back a quote whose discount cannot be read', () => {
  expect(typed([{ price: '1' }, { price: '1' }], { discount: '150' })).toMatchObject({
    quote: null,
    errors: { discount: expect.any(String) },
  });
});

it('starts a revision from the last quote, but not from a day that has passed', () => {
  const quoted = [{ available: true, unitPrice: '2.50', qty: '36' }, { available: false }];
  const quote = { currency: 'EUR', validUntil: '2020-01-01', leadDays: 0, charges: [], lines: quoted };
  const { terms, answers } = startDraft({ lines, quote, timeZone: 'UTC' }, 'USD');
  expect(answers).toMatchObject([{ price: '2.50', qty: '36' }, { isUnavailable: true }]);
  expect(terms).toMatchObject({ currency: 'EUR', leadDays: 0 });
  expect(terms.validUntil > todayIn('UTC')).toBe(true);
});
