import readExcelFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { createOwner, createSupplier } from '#test/accounts.js';
import { createPortCall, stay } from '#test/portCalls.js';
import { launchHire, quotedRequest } from '#test/quotes.js';
import { sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

const ranking = ({ items }) => items.map(({ supplier, buyerPayable }) => [supplier.name, buyerPayable]);

describe('baskets', () => {
  it('prefers two suppliers to three at the same cost', async () => {
    const { quotes, lineIds, compare } = await quotedRequest(['1', '1', '1'], {
      A: { prices: ['400', '300', '500'], charges: launchHire('50') },
      B: { prices: ['450', '200', '520'], charges: launchHire('40') },
      C: { prices: [null, '260', '300'], charges: launchHire('60') },
    });
    const comparison = await compare();
    expect(ranking(comparison).join(' ')).toBe('B,1210.00 A,1250.00 C,620.00');
    expect(comparison.bestSingle).toEqual({
      payable: '1210.00',
      linesCovered: 3,
      picks: [{ quoteId: quotes.B.id, lineIds }],
    });
    expect(comparison.bestBasket).toEqual({
      payable: '1050.00',
      linesCovered: 3,
      picks: [
        { quoteId: quotes.B.id, lineIds: lineIds.slice(0, 2) },
        { quoteId: quotes.C.id, lineIds: lineIds.slice(2) },
      ],
    });
  });

  it('goes by a line’s amount, so 20 × 2.80 beats 24 × 2.50', async () => {
    const { quotes, compare } = await quotedRequest(['20'], {
      A: { prices: ['2.50'], changes: [{ qty: '24' }] },
      B: { prices: ['2.80'] },
    });
    expect((await compare()).bestBasket).toMatchObject({ payable: '56.00', picks: [{ quoteId: quotes.B.id }] });
  });

  it('does not count a smaller quantity as covered', async () => {
    const { quotes, lineIds, compare } = await quotedRequest(['20', '40'], {
      A: { prices: ['5.00', '2.00'] },
      B: { prices: ['4.50', null] },
      C: { prices: ['4.00', '2.10'], changes: [{ qty: '15' }] },
    });
    expect(await compare()).toMatchObject({
      items: [{ id: quotes.A.id, linesCovered: 2, payable: '180.00' }, { linesCovered: 1 }, { linesCovered: 1 }],
      bestBasket: {
        payable: '170.00',
        picks: [
          { quoteId: quotes.A.id, lineIds: [lineIds[1]] },
          { quoteId: quotes.B.id, lineIds: [lineIds[0]] },
        ],
      },
    });
  });

  it('leaves out substitutes and late quotes, which can still be picked by hand', async () => {
    const { owner, quotes, lineIds, compare } = await quotedRequest(['1', '1'], {
      Late: { prices: ['1', '1'], leadDays: 15 },
      Other: { prices: ['2', null], changes: [{ substitute: 'Another make' }] },
      Just: { prices: ['9', '9'], leadDays: 13 },
    });
    expect(await compare()).toMatchObject({
      items: [{ leftOut: [] }, { linesCovered: 0, linesPriced: 1 }, { leftOut: ['late'] }],
      bestBasket: { payable: '18.00', picks: [{ quoteId: quotes.Just.id }] },
    });
    expect((await owner.post(`/quotes/${quotes.Other.id}/accept`)).lines).toMatchObject([
      { substitute: 'Another make' },
    ]);
    expect((await owner.post(`/quotes/${quotes.Late.id}/accept`)).lines).toMatchObject([{ rfqLineId: lineIds[1] }]);
  });

  it('calls a quote late that comes after the ship has sailed', async () => {
    const owner = await createOwner();
    const vessel = await createVessel(owner);
    const call = await createPortCall(owner, vessel, stay(3, 4));
    const rfq = await sendRequest(owner, { vesselId: vessel.id, portCallId: call.id });
    for (const leadDays of [3, 5]) await sendQuote(await createSupplier(), rfq, undefined, { leadDays });
    expect((await owner.get(`/rfqs/${rfq.id}/quotes`)).items).toMatchObject([{ leftOut: [] }, { leftOut: ['late'] }]);
  });

  it('weighs only the open lines, without charges that are on an order already', async () => {
    const { owner, quotes, lineIds, compare } = await quotedRequest(['1', '1'], {
      A: { prices: ['10', '30'], charges: launchHire('50') },
      B: { prices: ['15', '20'], charges: launchHire('20') },
    });
    await owner.post(`/quotes/${quotes.A.id}/accept`, { lineIds: [lineIds[0]] });
    const comparison = await compare();
    expect(ranking(comparison).join(' ')).toBe('A,30.00 B,40.00');
    expect(comparison.bestBasket).toEqual({
      payable: '30.00',
      linesCovered: 1,
      picks: [{ quoteId: quotes.A.id, lineIds: [lineIds[1]] }],
    });
  });
});

describe('currencies', () => {
  it('ranks 100 USD before 95 EUR at 1.10', async () => {
    const offers = { A: { prices: ['95'], currency: 'EUR' }, B: { prices: ['100'] } };
    const comparison = await (await quotedRequest(['1'], offers, { rates: { EUR: '1.10' } })).compare();
    expect(ranking(comparison).join(' ')).toBe('B,100.00 A,104.50');
    expect(comparison.items[1]).toMatchObject({ rate: '1.10', rateSetOn: expect.stringMatching(/^\d{4}-/) });
  });

  it('ranks no quote without a rate that the buyer has set', async () => {
    const offers = {
      A: { prices: ['10.00'] },
      B: { prices: ['9.50'], currency: 'EUR' },
      C: { prices: ['1400'], currency: 'JPY' },
    };
    const { owner, quotes, compare } = await quotedRequest(['10'], offers, { rates: { EUR: '1.10' } });
    expect(await compare()).toMatchObject({
      items: [{ buyerPayable: '100.00' }, { buyerPayable: '104.50' }, { buyerPayable: null, leftOut: ['no_rate'] }],
      bestBasket: { picks: [{ quoteId: quotes.A.id }] },
    });

    await owner.patch('/company', { rates: { EUR: '1.10', JPY: '0.0065' } });
    expect(ranking(await compare()).join(' ')).toBe('C,91.00 A,100.00 B,104.50');

    await owner.patch('/company', { currency: 'EUR' });
    expect(await compare()).toMatchObject({ currency: 'EUR', bestBasket: { payable: '95.00' } });
    expect(await owner.post(`/quotes/${quotes.C.id}/accept`)).toMatchObject({ currency: 'JPY', total: '14000' });
  });

  it('taxes, converts and rounds each cell by itself, so that the cells add up to the basket', async () => {
    const offer = { prices: ['0.05', '0.05', '0.05'], currency: 'EUR', taxPercent: '9', charges: launchHire('0.05') };
    const { compare } = await quotedRequest(['1', '1', '1'], { A: offer }, { rates: { EUR: '1.2' } });
    expect(await compare()).toMatchObject({
      items: [{ buyerCharges: '0.07', lines: Array(3).fill({ buyerAmount: '0.07' }) }],
      bestBasket: { payable: '0.28' },
    });
  });
});

it('exports texts as texts and numbers as numbers', async () => {
  const lines = ['=1+1', '-20 °C grease', '@deck'].map((description) => ({ description, qty: '2', unit: 'kg' }));
  const offers = { '=A1': { prices: ['1.5', '2', null], currency: 'EUR', changes: [{}, { qty: '3' }] } };
  const { owner, rfq } = await quotedRequest([], offers, { request: { lines }, rates: { EUR: '1.10' } });
  const [byLine, bySupplier] = await readExcelFile(await owner.get(`/rfqs/${rfq.id}/comparison/export`));

  expect(byLine.data.slice(-5).map((row) => row.filter((cell) => cell !== null))).toEqual([
    [1, '=1+1', 2, 'kg', '=A1', 1.5, 3.3],
    [2, '-20 °C grease', 2, 'kg', '=A1', 2, 6.6, 'Offers 3'],
    [3, '@deck', 2, 'kg', 'Not available'],
    ['Charges', 0],
    ['Payable', 9.9],
  ]);
  expect(bySupplier.data[1].slice(0, 11)).toEqual(['=A1', null, 2, 9.9, null, 'EUR', 9, 0, 0, 9, 1.1]);
});
