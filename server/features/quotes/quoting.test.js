import { describe, expect, it } from 'vitest';
import { LIMITS } from '#domain/limits.js';
import { inTransaction } from '#platform/database/transaction.js';
import { createColleague, createCompany, createOwner, createSupplier } from '#test/accounts.js';
import { pdfText } from '#test/pdfText.js';
import { launchHire, quotedRequest } from '#test/quotes.js';
import { getPoints } from '#test/rewards.js';
import { openSocket } from '#test/socket.js';
import { inDays, quoteFields, sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { endOpenQuotes } from './commands/endOpenQuotes.js';

useServer();

describe('a quote’s sums', () => {
  it.each([
    ['1', '1.005', 'USD', '1.01'],
    ['10000', '0.00285', 'USD', '28.50'],
    ['3', '333.5', 'JPY', '1001'],
    ['3', 1.2345, 'KWD', '3.704'],
  ])('%s × %s %s is %s, on the quote and on its order', async (qty, price, currency, total) => {
    const { owner, quotes } = await quotedRequest([qty], { A: { prices: [price], currency } });
    const sums = { currency, total, payable: total, lines: [{ amount: total }] };
    expect(quotes.A).toMatchObject(sums);
    expect(await owner.post(`/quotes/${quotes.A.id}/accept`)).toMatchObject(sums);
  });

  it('keeps charges and tax apart from the total', async () => {
    const offer = { prices: ['100', null], charges: launchHire('50'), taxPercent: '9' };
    const { quotes } = await quotedRequest(['2', '1'], { A: offer });
    expect(quotes.A).toMatchObject({ total: '200.00', chargesTotal: '50.00', tax: '22.50', payable: '272.50' });
  });
});

it('refuses a bad quote at its field, and saves nothing', async () => {
  const { rfq, lineIds, compare } = await quotedRequest(['9999999', '4'], {});
  const supplier = await createSupplier();
  const line = (fields) => ({ lines: [{ rfqLineId: lineIds[0], available: true, unitPrice: '1', ...fields }] });
  const faults = [
    [line({ unitPrice: '0' }), 'lines.0.unitPrice'],
    [line({ unitPrice: '-1' }), 'lines.0.unitPrice'],
    [line({ unitPrice: '1.0000001' }), 'lines.0.unitPrice'],
    [line({ unitPrice: '1000000000' }), 'lines.0.unitPrice'],
    [line({ unitPrice: '1,480' }), 'lines.0.unitPrice'],
    [line({ unitPrice: null }), 'lines.0.unitPrice'],
    [line({ qty: '0' }), 'lines.0.qty'],
    [line({ qty: '1.0001' }), 'lines.0.qty'],
    [line({ qty: '10000000' }), 'lines.0.qty'],
    [line({ rfqLineId: rfq.id }), 'lines.0.rfqLineId'],
    [{ lines: [...line().lines, ...line().lines] }, 'lines.1.rfqLineId'],
    [line({ available: false }), 'lines'],
    [line({ unitPrice: '999999999' }), 'lines'],
    [{ lines: [] }, 'lines'],
    [{ lines: [null] }, 'lines.0'],
    [{ currency: 'XYZ' }, 'currency'],
    [{ validUntil: '2027-02-30' }, 'validUntil'],
    [{ leadDays: -1 }, 'leadDays'],
    [{ taxPercent: '101' }, 'taxPercent'],
    [{ currency: 'JPY', charges: launchHire('0.5') }, 'charges.0.amount'],
    [{ charges: launchHire('-5') }, 'charges.0.amount'],
    [{ charges: [null] }, 'charges.0'],
    [{ charges: 'none' }, 'charges'],
  ];
  for (const [fields, path] of faults) {
    const { status, body } = await supplier.call('POST', `/rfqs/${rfq.id}/quotes`, {
      body: quoteFields(rfq, undefined, fields),
    });
    expect([status, Object.keys(body.error.fields)], JSON.stringify(fields)).toEqual([422, [path]]);
  }
  expect((await compare()).total).toBe(0);
  expect(await getPoints(supplier)).toBe(0);
});

it('takes no quote on a company’s own request, nor on one that has ended', async () => {
  const both = await createCompany(['owner', 'supplier']);
  const rfq = await sendRequest(both);
  await expect(sendQuote(both, rfq)).rejects.toMatchObject({ status: 403 });
  await both.post(`/rfqs/${rfq.id}/cancel`);
  await expect(sendQuote(await createSupplier(), rfq)).rejects.toMatchObject({ status: 409 });
});

describe('sending again', () => {
  it('withdraws the old quote, keeps the prices of its orders, and earns no more points', async () => {
    const { owner, rfq, lineIds, suppliers, quotes, compare } = await quotedRequest(['1', '1'], {
      A: { prices: ['10', '20'] },
    });
    const order = await owner.post(`/quotes/${quotes.A.id}/accept`, { lineIds: [lineIds[0]] });
    const revised = await sendQuote(await createColleague(suppliers.A, 'member'), rfq, ['11', '22']);

    await expect(owner.post(`/quotes/${quotes.A.id}/accept`)).rejects.toMatchObject({ status: 409 });
    expect((await compare()).items).toMatchObject([{ id: revised.id, revision: 2, status: 'sent' }]);
    expect((await owner.get(`/orders/${order.id}`)).total).toBe('10.00');
    expect((await owner.post(`/quotes/${revised.id}/accept`)).total).toBe('22.00');
    expect(await getPoints(suppliers.A)).toBe(5);
  });

  it('leaves one live quote when several are sent at once', async () => {
    const { rfq, suppliers, quotes } = await quotedRequest(['1'], { A: { prices: ['10'] } });
    const sent = await Promise.all(['11', '12', '13'].map((price) => sendQuote(suppliers.A, rfq, [price])));
    const read = await Promise.all([quotes.A, ...sent].map(({ id }) => suppliers.A.get(`/quotes/${id}`)));
    expect(read.map(({ status }) => status).sort()).toEqual(['sent', 'withdrawn', 'withdrawn', 'withdrawn']);
    expect(await getPoints(suppliers.A)).toBe(5);
  });
});

it('leaves a withdrawn quote in view, but out of reach', async () => {
  const { owner, rfq, suppliers, quotes, compare } = await quotedRequest(['1'], { A: { prices: ['10'] } });
  expect((await owner.get(`/rfqs/${rfq.id}`)).status).toBe('quoted');
  await suppliers.A.post(`/quotes/${quotes.A.id}/withdraw`);

  expect(await compare()).toMatchObject({
    items: [{ status: 'withdrawn', leftOut: ['withdrawn'], actions: [] }],
    bestBasket: null,
  });
  await expect(owner.post(`/quotes/${quotes.A.id}/accept`)).rejects.toMatchObject({ status: 409 });
  await expect(suppliers.A.post(`/quotes/${quotes.A.id}/withdraw`)).rejects.toMatchObject({ status: 409 });
  expect((await owner.get(`/rfqs/${rfq.id}`)).status).toBe('sent');
});

it('withdraws the quotes of a company that leaves', async () => {
  const { suppliers, compare } = await quotedRequest(['1'], { A: { prices: ['10'] }, B: { prices: ['20'] } });
  await inTransaction(() => endOpenQuotes(suppliers.A.company.id));
  expect(await compare()).toMatchObject({
    items: [{ status: 'sent' }, { status: 'withdrawn' }],
    bestBasket: { payable: '20.00' },
  });
});

it('saves a quote that arrives after its day, as expired', async () => {
  const { owner, quotes, compare } = await quotedRequest(['1'], { A: { prices: ['10'], validUntil: inDays(-1) } });
  expect(quotes.A.status).toBe('expired');
  expect(await compare()).toMatchObject({ items: [{ leftOut: ['expired'], actions: [] }], bestSingle: null });
  await expect(owner.post(`/quotes/${quotes.A.id}/accept`)).rejects.toMatchObject({ status: 409 });
});

it('takes quotes from 30 suppliers however many send at once, and then only revisions', async () => {
  const { owner, rfq, compare } = await quotedRequest(['1'], {});
  const suppliers = await Promise.all(Array.from({ length: LIMITS.quotingSuppliers + 3 }, () => createSupplier()));
  const send = (supplier) => supplier.call('POST', `/rfqs/${rfq.id}/quotes`, { body: quoteFields(rfq) });
  for (const supplier of suppliers.slice(0, -6)) await send(supplier);
  const refusals = (await Promise.all(suppliers.slice(-6).map(send))).filter(({ status }) => status !== 201);

  expect(refusals.map(({ status }) => status)).toEqual([409, 409, 409]);
  expect(refusals[0].body.error.message).toContain('30 suppliers');
  const revised = await sendQuote(suppliers[0], rfq, ['1']);
  const bestBasket = { payable: '1.00', picks: [{ quoteId: revised.id }] };
  expect(await compare()).toMatchObject({ total: 30, items: { length: 20 }, bestBasket });
  expect(await owner.get(`/rfqs/${rfq.id}/quotes?page=2`)).toMatchObject({ items: { length: 10 }, bestBasket });
  expect((await owner.get(`/rfqs/${rfq.id}/comparison`)).quotes).toHaveLength(30);
});

it('tells a supplier that it lost, and never who won or at what price', async () => {
  const [owner, winner, loser, outsider] = await Promise.all([
    createOwner(),
    createSupplier({ name: 'Winning Chandlers' }),
    createSupplier(),
    createSupplier(),
  ]);
  const rfq = await sendRequest(owner, { invitedSupplierIds: [winner.company.id, loser.company.id] });
  const socket = await openSocket(loser);
  const winning = await sendQuote(winner, rfq, ['7.31', '7.31']);
  await sendQuote(loser, rfq, ['8.47', '8.47']);
  const order = await owner.post(`/quotes/${winning.id}/accept`);
  await socket.next('notification', ({ notification }) => notification.title === 'Your quote was not accepted');
  socket.close();

  const paths = ['/notifications', '/orders', '/inbox?state=lost', `/inbox/${rfq.id}`].concat(
    ['', '/quotes', '/last-prices'].map((tail) => `/rfqs/${rfq.id}${tail}`),
  );
  const seen = JSON.stringify([socket.frames, await Promise.all(paths.map(loser.get))]);
  for (const secret of ['Winning Chandlers', winner.company.id, winning.id, order.id, '"7.31', winning.total]) {
    expect(seen).not.toContain(secret);
  }
  const own = await loser.get(`/rfqs/${rfq.id}/quotes`);
  expect(own).toEqual({ items: [expect.objectContaining({ status: 'rejected' })], page: 1, pageSize: 20, total: 1 });
  await expect(outsider.get(`/rfqs/${rfq.id}/quotes`)).rejects.toMatchObject({ status: 404 });
});

it('prints a quote with its marks and sums', async () => {
  const offer = {
    prices: ['2.50', '1480', null],
    changes: [{ qty: '24' }, { substitute: 'Dây nylon 上海' }],
    charges: launchHire('180'),
    taxPercent: '9',
  };
  const { owner, quotes } = await quotedRequest(['20', '1', '2'], { 'Ναυτικά Şişli': offer });
  const text = await pdfText(await owner.get(`/quotes/${quotes['Ναυτικά Şişli'].id}/pdf`));
  const expected = ['Ναυτικά Şişli', '20 asked for', 'Dây nylon 上海', 'Not available', '1,540.00', 'USD 1,874.80'];
  for (const words of expected) expect(text).toContain(words);
});
