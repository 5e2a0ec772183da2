import { describe, expect, it } from 'vitest';
import { createCharterer, createColleague, createOwner, createSupplier, signInAgain } from '#test/accounts.js';
import { createFixture, listVessel } from '#test/charter.js';
import { setClock } from '#test/clock.js';
import { statusesOf } from '#test/deliveries.js';
import { planCall } from '#test/portCalls.js';
import { deliver, draftRequest, invoiceNote, placeOrder, sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

describe('the fleet', () => {
  it('is listed by name, searched by name or IMO number, and counted by status', async () => {
    const owner = await createOwner();
    await listVessel(owner, await createVessel(owner, { name: 'skua', status: 'idle' }));
    await createVessel(owner, { name: 'Tern', imo: '9074729' });
    const { laycanFrom } = await createFixture(
      await createCharterer(),
      owner,
      await createVessel(owner, { name: 'Kittiwake' }),
    );
    expect(await owner.get('/vessels')).toMatchObject({
      items: [{ fixture: { laycanFrom } }, { listing: { openPortName: 'Santos' } }, { name: 'Tern', nextCall: null }],
      counts: { active: 1, idle: 1, chartered: 1 },
    });
    const namesFor = async (query) => (await owner.get(`/vessels?${query}`)).items.map(({ name }) => name);
    expect(await namesFor('q=KITTI')).toEqual(['Kittiwake']);
    expect(await namesFor('q=IMO 9074729')).toEqual(['Tern']);
    expect(await namesFor('status=idle')).toEqual(['skua']);
    expect(await namesFor('q=%25')).toEqual([]);
  });

  it('shows a vessel’s open requests and orders, and its crew no prices', async () => {
    const { owner, vessel, request } = await planCall();
    const { order } = await placeOrder({ owner, request, prices: ['731.37', '2'] });
    const sent = await sendRequest(owner, request);
    const draft = await draftRequest(owner, { ...request, lines: [] });
    const page = await owner.get(`/vessels/${vessel.id}`);
    expect(page).toMatchObject({ openRequestCount: 1, draftCount: 1, orders: [{ id: order.id, payable: '7321.70' }] });
    expect(page.requests.map(({ id }) => id).sort()).toEqual([sent.id, draft.id].sort());

    const crew = await createColleague(owner, 'crew', vessel.id);
    const seenByCrew = await crew.get(`/vessels/${vessel.id}`);
    expect(seenByCrew).toMatchObject({ actions: [], orders: [{ id: order.id }] });
    expect(JSON.stringify(seenByCrew)).not.toContain('7321.70');
  });
});

describe('a vessel’s spend', () => {
  const lines = [
    { itemCode: '230104', description: 'Bow shackle', qty: '10', unit: 'piece' },
    { description: 'Galley sundries', qty: '1', unit: 'set' },
  ];

  it('adds up by month and by section alike, and takes in a currency only once it has a rate', async () => {
    const { owner, vessel } = await planCall();
    const order = (prices, quote) => placeOrder({ owner, prices, quote, request: { vesselId: vessel.id, lines } });
    await order(['10', '20'], { taxPercent: '10', charges: [{ label: 'Launch', amount: '30' }] });
    await order(['9.50', null], { currency: 'EUR' });
    await order(['1400', null], { currency: 'JPY' });
    await owner.post(`/orders/${(await order(['999', '999'])).order.id}/cancel`, { reason: 'Too dear' });
    await owner.patch('/company', { rates: { EUR: '1.10' } });

    const spend = await owner.get(`/vessels/${vessel.id}/spend`);
    expect(spend).toMatchObject({
      currency: 'USD',
      total: '269.50',
      sections: [
        { category: '23', amount: '204.50' },
        { category: 'charges', amount: '45.00' },
        { category: 'uncoded', amount: '20.00' },
      ],
      rates: { EUR: '1.10' },
      unconverted: [{ currency: 'JPY', amount: '14000' }],
    });
    expect(spend.months.map(({ amount }) => amount)).toEqual([...Array(11).fill('0.00'), '269.50']);

    await owner.patch('/company', { rates: { EUR: '1.10', JPY: '0.0065' } });
    expect(await owner.get(`/vessels/${vessel.id}/spend`)).toMatchObject({ total: '360.50', unconverted: [] });
  });

  it('counts an order in the month that it was in the company’s time zone, for twelve months', async () => {
    setClock('2025-03-31T17:00:00Z');
    const owner = await createOwner({ timeZone: 'Asia/Singapore' });
    const { order } = await placeOrder({ owner, quantities: ['2'], prices: ['50'] });
    const spendAt = async (instant) => {
      setClock(instant);
      return (await signInAgain(owner)).get(`/vessels/${order.vesselId}/spend`);
    };
    expect((await spendAt('2026-03-31T15:00:00Z')).months[0]).toEqual({ month: '2025-04', amount: '100.00' });
    expect(await spendAt('2026-03-31T17:00:00Z')).toMatchObject({ total: '0.00', sections: [] });
  });
});

describe('deleting a vessel', () => {
  it('is refused while it has open orders or charters, names them, and changes nothing', async () => {
    const { owner, vessel, request } = await planCall();
    const { order } = await placeOrder({ owner, request });
    const fixture = await createFixture(await createCharterer(), owner, vessel);
    const rfq = await sendRequest(owner, request);
    const { status, body } = await owner.call('DELETE', `/vessels/${vessel.id}`);
    expect(status).toBe(409);
    expect(body.error.message).toContain(`${fixture.reference} and ${order.reference}`);
    expect(await owner.get(`/rfqs/${rfq.id}`)).toMatchObject({ status: 'sent' });
  });

  it('ends its open requests and its listing, and leaves its name on old orders', async () => {
    const { owner, vessel, request } = await planCall();
    const { order, supplier, rfq: partOrdered } = await placeOrder({ owner, request, prices: ['5', null] });
    await supplier.post(`/invoices/${(await invoiceNote(supplier, await deliver(supplier, order))).id}/paid`);
    const [draft, quoted] = [await draftRequest(owner, request), await sendRequest(owner, request)];
    const quote = await sendQuote(supplier, quoted);
    const listing = await listVessel(owner, await owner.patch(`/vessels/${vessel.id}`, { status: 'idle' }));

    await owner.delete(`/vessels/${vessel.id}`);
    expect(await owner.get('/vessels')).toMatchObject({ total: 0 });
    await expect(owner.get(`/vessels/${vessel.id}`)).rejects.toMatchObject({ status: 404 });
    const requests = await Promise.all([draft, quoted, partOrdered].map(({ id }) => owner.get(`/rfqs/${id}`)));
    expect(requests.map(({ status }) => status)).toEqual(['cancelled', 'cancelled', 'closed']);
    await expect(owner.post(`/quotes/${quote.id}/accept`)).rejects.toMatchObject({ status: 409 });
    expect(await owner.get(`/charter-listings/${listing.id}`)).toMatchObject({ status: 'withdrawn' });
    expect(await supplier.get(`/orders/${order.id}`)).toMatchObject({ vessel: { name: 'Polar Tern' } });
    expect(await owner.get('/home')).toMatchObject({ upcoming: [] });
  });

  it('takes its crew out of the company, which only an admin may do', async () => {
    const { owner, vessel } = await planCall();
    const crew = await createColleague(owner, 'crew', vessel.id);
    await owner.post('/company/invitations', { companyRole: 'crew', vesselId: vessel.id });
    const member = await createColleague(owner, 'member');
    await expect(member.delete(`/vessels/${vessel.id}`)).rejects.toMatchObject({ status: 403 });

    await owner.delete(`/vessels/${vessel.id}`);
    await expect(crew.get('/me')).rejects.toMatchObject({ status: 401 });
    const returning = await signInAgain(crew);
    expect(returning.company).toBeNull();
    expect((await returning.get('/notifications')).items).toMatchObject([{ title: 'Polar Tern has left the fleet' }]);
    expect(await owner.get('/company/invitations')).toMatchObject({ total: 0 });
  });

  it('and ordering for it at the same instant never both succeed', async () => {
    const supplier = await createSupplier();
    for (let round = 0; round < 5; round += 1) {
      const { owner, vessel, request } = await planCall();
      const quote = await sendQuote(supplier, await sendRequest(owner, request));
      const [, last] = await statusesOf([
        owner.call('POST', `/quotes/${quote.id}/accept`),
        owner.call('DELETE', `/vessels/${vessel.id}`),
      ]);
      expect(last).toBe(409);
      expect((await owner.get('/orders')).total).toBe((await owner.get('/vessels')).total);
    }
  });
});
