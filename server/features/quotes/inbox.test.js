import { describe, expect, it } from 'vitest';
import { createOwner, createStaff, createSupplier } from '#test/accounts.js';
import { sendOffer } from '#test/quotes.js';
import { draftRequest, inDays, sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

it('lists what a supplier may quote, due soonest first, and filters it', async () => {
  const owner = await createOwner({ name: 'Bergen Bulk' });
  const [supplier, rival] = [await createSupplier({ supplyPorts: ['SGSIN'] }), await createSupplier()];
  const request = (title, days, fields) => sendRequest(owner, { title, requiredBy: inDays(days), ...fields });
  await request('far', 20, { port: 'NLRTM' });
  await request('invited', 30, { port: 'NLRTM', quoteBy: inDays(2), invitedSupplierIds: [supplier.company.id] });
  await request('for another', 5, { invitedSupplierIds: [rival.company.id] });
  await draftRequest(owner, { title: 'draft' });
  await owner.post(`/rfqs/${(await request('cancelled', 5)).id}/cancel`);
  await sendQuote(supplier, await request('quoted', 10), ['1', '2']);
  const won = await request('won', 5);
  const order = await owner.post(`/quotes/${(await sendQuote(supplier, won)).id}/accept`);
  const lost = await request('lost', 5);
  await sendQuote(supplier, lost);
  await owner.post(`/quotes/${(await sendQuote(rival, lost)).id}/accept`);

  const expected = {
    '': ['invited', 'quoted', 'far'],
    'scope=invited': ['invited'],
    'scope=my_ports': ['quoted'],
    'state=new': ['invited', 'far'],
    'state=quoted': ['quoted'],
    'state=won': ['won'],
    'state=lost': ['lost'],
    'state=lost&scope=invited': [],
    'q=bergen+FAR': ['far'],
  };
  for (const [query, titles] of Object.entries(expected)) {
    expect(
      (await supplier.get(`/inbox?${query}`)).items.map(({ title }) => title),
      query,
    ).toEqual(titles);
  }
  expect(await supplier.get('/inbox?q=bergen&pageSize=1&page=2')).toMatchObject({
    total: 3,
    items: [{ state: 'quoted', invited: false, quote: { payable: '18.00' } }],
  });
  expect(await supplier.get(`/inbox/${won.id}`)).toMatchObject({
    state: 'won',
    orders: [{ id: order.id }],
    lines: Array(2).fill({ orderId: order.id }),
  });
  expect(await supplier.get(`/inbox/${lost.id}`)).toMatchObject({ state: 'lost', orders: [] });
});

it('lets a supplier decline once, and take that back with a quote', async () => {
  const [owner, supplier] = [await createOwner(), await createSupplier()];
  const rfq = await sendRequest(owner, { invitedSupplierIds: [supplier.company.id] });
  const decline = () => supplier.post(`/rfqs/${rfq.id}/decline`, { reason: 'No stock' });
  await decline();
  await expect(decline()).rejects.toMatchObject({ status: 409 });
  expect(await supplier.get(`/inbox/${rfq.id}`)).toMatchObject({ state: 'declined', actions: ['quote'] });
  expect((await owner.get('/notifications')).items).toMatchObject([{ body: expect.stringContaining('No stock') }]);

  await sendQuote(supplier, rfq);
  expect(await supplier.get(`/inbox/${rfq.id}`)).toMatchObject({ state: 'quoted', declinedAt: null });
  await expect(decline()).rejects.toMatchObject({ status: 409 });
});

describe('last prices', () => {
  const line = (description, unit, itemCode) => ({ description, unit, itemCode, qty: '1' });
  const before = [
    line('Shackle', 'piece', '230104'),
    line('Cotton rags', 'kg'),
    line('Grease', 'kg'),
    line('Rope', 'm'),
  ];
  const now = [
    line('Bow shackle', 'pcs', '230104'),
    line('COTTON RAGS', 'kg'),
    line('Grease', 'pail'),
    line('Rope', 'm'),
  ];

  async function pricesOf(account, rfq, query = '') {
    const { items } = await account.get(`/rfqs/${rfq.id}/last-prices${query}`);
    return rfq.lines.map(({ id }) => items.find(({ rfqLineId }) => rfqLineId === id)?.unitPrice ?? null);
  }

  it('are a supplier’s newest, by code or description, in the same unit and currency, and no substitute’s', async () => {
    const [owner, supplier] = [await createOwner(), await createSupplier()];
    const quoteAll = async (price, terms) =>
      sendOffer(supplier, await sendRequest(owner, { lines: before }), {
        prices: before.map(() => price),
        changes: { 3: { substitute: 'Wire' } },
        ...terms,
      });
    await quoteAll('1');
    await quoteAll('2');
    await quoteAll('3', { currency: 'EUR' });
    await supplier.post(`/quotes/${(await quoteAll('4')).id}/withdraw`);

    const rfq = await sendRequest(owner, { lines: now });
    expect(await pricesOf(supplier, rfq, '?currency=USD')).toEqual(['2.00', '2.00', null, null]);
    expect(await pricesOf(await createSupplier(), rfq)).toEqual([null, null, null, null]);
  });

  it('are for a buyer what it paid on a live order', async () => {
    const [owner, supplier] = [await createOwner(), await createSupplier()];
    async function order(prices) {
      const quote = await sendQuote(supplier, await sendRequest(owner, { lines: before }), prices);
      return owner.post(`/quotes/${quote.id}/accept`);
    }
    await order(['8.10', null, '3', null]);
    await owner.post(`/orders/${(await order(['9', '9', '9', '9'])).id}/cancel`, { reason: 'Not needed' });
    expect(await pricesOf(owner, await sendRequest(owner, { lines: now }))).toEqual(['8.10', null, null, null]);
  });
});

describe('the request of a suspended buyer', () => {
  async function sendRequestAndSuspend(title) {
    const [owner, supplier, staff] = [await createOwner(), await createSupplier(), await createStaff()];
    const rfq = await sendRequest(owner, { title });
    const companyPath = `/staff/companies/${owner.company.id}`;
    await staff.post(`${companyPath}/suspend`, { reason: 'Unpaid invoices.' });
    return { supplier, rfq, reinstateBuyer: () => staff.post(`${companyPath}/reinstate`) };
  }

  it('is left out of the inbox until the buyer is reinstated', async () => {
    const { supplier, rfq, reinstateBuyer } = await sendRequestAndSuspend('Hawsepipe');
    expect((await supplier.get('/inbox?q=Hawsepipe')).items).toEqual([]);

    await reinstateBuyer();
    expect((await supplier.get('/inbox?q=Hawsepipe')).items).toMatchObject([{ id: rfq.id }]);
  });

  it('accepts no quote', async () => {
    const { supplier, rfq } = await sendRequestAndSuspend();

    expect((await supplier.get(`/inbox/${rfq.id}`)).actions).toEqual([]);
    await expect(sendQuote(supplier, rfq)).rejects.toMatchObject({ status: 409 });
  });
});
