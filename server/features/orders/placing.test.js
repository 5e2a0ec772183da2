import { randomUUID } from 'node:crypto';
import readExcelFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import { createColleague } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { launchHire, quotedRequest } from '#test/quotes.js';
import { getPoints } from '#test/rewards.js';
import { inDays, quoteFields } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

const accept = (buyer, quote, choice) => buyer.post(`/quotes/${quote.id}/accept`, choice);
const statusesOf = async (compare) =>
  Object.fromEntries((await compare()).items.map(({ supplier, status }) => [supplier.name, status]));

describe('accepting a part', () => {
  it('taxes only what is ordered', async () => {
    const { owner, quotes, lineIds } = await quotedRequest(['1', '1'], {
      A: { prices: ['100', '9900'], taxPercent: 9 },
    });
    const order = await accept(owner, quotes.A, { lineIds: [lineIds[0], lineIds[0]] });
    expect(order).toMatchObject({ total: '100.00', payable: '109.00', lines: [{ rfqLineId: lineIds[0] }] });
  });

  it('leaves the other lines open to any quote, and rejects a quote only when none of its lines is', async () => {
    const { owner, rfq, quotes, lineIds, compare } = await quotedRequest(['1', '1'], {
      A: { prices: ['10', '20'] },
      B: { prices: ['11', null] },
      C: { prices: ['12', '19'] },
    });
    await accept(owner, quotes.A, { lineIds: [lineIds[0]] });
    expect(await statusesOf(compare)).toEqual({ A: 'accepted', B: 'rejected', C: 'sent' });
    expect((await owner.get(`/rfqs/${rfq.id}`)).status).toBe('ordered');
    await expect(owner.post(`/rfqs/${rfq.id}/cancel`)).rejects.toMatchObject({ status: 409 });

    await owner.post(`/rfqs/${rfq.id}/close`);
    expect(await statusesOf(compare)).toEqual({ A: 'accepted', B: 'rejected', C: 'rejected' });
    await expect(accept(owner, quotes.A)).rejects.toMatchObject({ status: 409 });
  });

  it('owes a supplier’s charges once, and earns its points once', async () => {
    const offer = { prices: ['10', '20'], charges: launchHire('50') };
    const { owner, quotes, lineIds } = await quotedRequest(['1', '1'], { A: offer });
    expect((await accept(owner, quotes.A, { lineIds: [lineIds[0]] })).payable).toBe('60.00');
    expect((await accept(owner, quotes.A)).payable).toBe('20.00');
    expect(await getPoints(owner)).toBe(20);
  });

  it('orders less than was offered, and never more', async () => {
    const offer = { prices: ['2.50', null, '1'], changes: [{ qty: '24' }] };
    const { owner, quotes, lineIds } = await quotedRequest(['20', '1', '1'], { A: offer });
    const [gloves, unpriced, other] = lineIds;
    const refused = [
      { quantities: { [gloves]: '24.001' } },
      { quantities: { [gloves]: '0' } },
      { lineIds: [unpriced] },
      { lineIds: [randomUUID()] },
      { lineIds: [other], quantities: { [gloves]: '1' } },
    ];
    for (const choice of refused) await expect(accept(owner, quotes.A, choice)).rejects.toMatchObject({ status: 422 });

    const order = await accept(owner, quotes.A, { lineIds: [gloves], quantities: { [gloves]: '12' } });
    expect(order).toMatchObject({ total: '30.00', lines: [{ qty: '12', qtyOffered: '24' }] });
  });
});

it('keeps two lines with one code apart', async () => {
  const boilerSuit = (qty, remark) => ({ itemCode: '190541', description: 'Boiler suit', unit: 'piece', qty, remark });
  const request = { lines: [boilerSuit('10', 'Size L'), boilerSuit('5', 'Size XL')] };
  const { owner, quotes } = await quotedRequest([], { A: { prices: ['15', '17'] } }, { request });
  expect((await accept(owner, quotes.A)).lines).toMatchObject([
    { remark: 'Size L', qty: '10', amount: '150.00' },
    { remark: 'Size XL', qty: '5', amount: '85.00' },
  ]);
});

it('opens the lines and the rejected quotes again when their order is cancelled', async () => {
  const { owner, quotes, compare } = await quotedRequest(['1'], { A: { prices: ['10'] }, B: { prices: ['11'] } });
  await owner.post(`/orders/${(await accept(owner, quotes.A)).id}/cancel`, { reason: 'Out of stock' });
  expect(await statusesOf(compare)).toEqual({ A: 'sent', B: 'sent' });
  expect(await getPoints(owner)).toBe(0);
  expect((await accept(owner, quotes.B)).total).toBe('11.00');
  expect(await getPoints(owner)).toBe(20);
});

it('places all of a basket’s orders or none', async () => {
  const { owner, rfq, quotes, suppliers, lineIds } = await quotedRequest(['1', '1'], {
    A: { prices: ['10', '20'] },
    B: { prices: ['11', '19'] },
    Expired: { prices: ['1', '1'], validUntil: inDays(-1) },
  });
  const elsewhere = (await quotedRequest(['1'], { A: { prices: ['1'] } })).quotes.A;
  const pick = (quote, line) => ({ quoteId: quote.id, lineIds: [lineIds[line]] });
  const award = (second) => owner.post(`/rfqs/${rfq.id}/award`, { picks: [pick(quotes.A, 0), second] });

  await expect(award(pick(quotes.Expired, 1))).rejects.toMatchObject({ status: 409 });
  await expect(award(pick(quotes.B, 0))).rejects.toMatchObject({ status: 409 });
  await expect(award(pick(elsewhere, 1))).rejects.toMatchObject({ status: 404 });
  await expect(award({ ...pick(quotes.B, 1), quantities: { [lineIds[1]]: '2' } })).rejects.toMatchObject({
    fields: { [`picks.1.quantities.${lineIds[1]}`]: expect.stringContaining('Only 1') },
  });
  expect((await owner.get('/orders')).total).toBe(0);
  expect((await suppliers.A.get('/notifications')).total).toBe(0);

  expect((await award(pick(quotes.B, 1))).items).toMatchObject([
    { total: '10.00', reference: expect.stringMatching(/0001$/) },
    { total: '19.00' },
  ]);
  expect(await getPoints(owner)).toBe(40);
});

describe('at the same instant', () => {
  it('two colleagues place one order, and the winner’s repeat gets that order', async () => {
    const { owner, quotes } = await quotedRequest(['4'], { A: { prices: ['25.00'] } });
    const calls = [owner, await createColleague(owner, 'member')].map((buyer) => {
      const key = randomUUID();
      return () => buyer.call('POST', `/quotes/${quotes.A.id}/accept`, { body: {}, key });
    });
    const answers = await Promise.all(calls.map((call) => call()));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409]);

    const winner = answers.findIndex(({ status }) => status === 201);
    expect((await calls[winner]()).body).toEqual(answers[winner].body);
    expect((await owner.get('/orders')).items).toMatchObject([{ total: '100.00' }]);
  });

  it('rival quotes and a basket put a line on one order', async () => {
    const offer = { prices: ['10', '20'] };
    const { owner, rfq, quotes, lineIds } = await quotedRequest(['1', '1'], { A: offer, B: offer, C: offer });
    const choice = { lineIds: [lineIds[0]] };
    const outcomes = await Promise.allSettled([
      accept(owner, quotes.A, choice),
      accept(owner, quotes.B, choice),
      owner.post(`/rfqs/${rfq.id}/award`, { picks: [{ ...choice, quoteId: quotes.C.id }] }),
    ]);
    expect(outcomes.map(({ reason }) => reason?.status ?? 201).sort()).toEqual([201, 409, 409]);
  });

  it('orders for different lines of one quote owe its charges once', async () => {
    const offer = { prices: ['10', '10', '10'], charges: launchHire('50') };
    const { owner, quotes, lineIds } = await quotedRequest(['1', '1', '1'], { A: offer });
    const orders = await Promise.all(lineIds.map((id) => accept(owner, quotes.A, { lineIds: [id] })));
    expect(orders.map(({ payable }) => payable).sort()).toEqual(['10.00', '10.00', '60.00']);
  });

  it('a revision never changes the price that the buyer is accepting', async () => {
    const { owner, rfq, quotes, suppliers } = await quotedRequest(['1'], { A: { prices: ['10'] } });
    const [accepted, revised] = await Promise.all([
      owner.call('POST', `/quotes/${quotes.A.id}/accept`),
      suppliers.A.call('POST', `/rfqs/${rfq.id}/quotes`, { body: quoteFields(rfq, ['99']) }),
    ]);
    expect([accepted.status, revised.status].sort()).toEqual([201, 409]);
    expect((await owner.get('/orders')).items).toMatchObject(accepted.status === 201 ? [{ total: '10.00' }] : []);
  });
});

it.each([
  ['America/Costa_Rica', '2021-03-16T05:59:59Z'],
  ['Asia/Singapore', '2021-03-15T15:59:59Z'],
])('a quote valid until 15 March can be accepted from %s until %s', async (timeZone, lastSecond) => {
  setClock('2021-03-10T12:00:00Z');
  const offer = { prices: ['1', '2'], validUntil: '2021-03-15' };
  const { owner, quotes, lineIds, compare } = await quotedRequest(
    ['1', '1'],
    { A: offer, B: offer },
    { buyer: { timeZone } },
  );
  await owner.patch('/company', { timeZone: 'UTC' });

  setClock(lastSecond);
  expect((await accept(owner, quotes.A, { lineIds: [lineIds[0]] })).expectedOn).toBe('2021-03-17');

  setClock(Date.parse(lastSecond) + 1000);
  for (const quote of Object.values(quotes)) await expect(accept(owner, quote)).rejects.toMatchObject({ status: 409 });
  expect(await statusesOf(compare)).toEqual({ A: 'accepted', B: 'expired' });
  expect((await compare()).items.map(({ validUntil }) => validUntil)).toEqual(['2021-03-15', '2021-03-15']);
});

it('quotes, compares, exports and orders a request of 2,000 lines', async () => {
  const prices = (odd, even) => Array.from({ length: 2000 }, (_, line) => (line % 2 ? odd : even));
  const offers = { A: { prices: prices('1', '2') }, B: { prices: prices('2', '1') } };
  const { owner, rfq, compare } = await quotedRequest(Array(2000).fill('3'), offers);
  const { picks, payable } = (await compare()).bestBasket;
  expect(payable).toBe('6000.00');
  const [exported] = await readExcelFile(await owner.get(`/rfqs/${rfq.id}/comparison/export`));
  expect(exported.data.at(-1).filter(Boolean)).toEqual(['Payable', 9000, 9000]);
  const { items } = await owner.post(`/rfqs/${rfq.id}/award`, { picks });
  expect(items.map(({ total, lines }) => [total, lines.length])).toEqual(Array(2).fill(['3000.00', 1000]));
});
