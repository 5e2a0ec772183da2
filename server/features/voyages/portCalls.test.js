import { describe, expect, it } from 'vitest';
import { createColleague, createSupplier } from '#test/accounts.js';
import { createPortCall, planCall, stay } from '#test/portCalls.js';
import { deliver, draftRequest, inDays, placeOrder, sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

const PRIVATE = { berth: 'Pasir Panjang 14', agent: 'Keppel Straits Agencies', agentPhone: '+65 6000 0142' };
const reason = { reason: 'No longer needed' };

const noticesOf = async (account, title = /^Port call moved/) =>
  (await account.get('/notifications')).items.filter((notice) => title.test(notice.title));

async function quotingSupplier(rfq, terms) {
  const supplier = await createSupplier();
  return { ...supplier, quote: await sendQuote(supplier, rfq, undefined, terms) };
}

describe('port calls', () => {
  it('keep their local times as typed, and are listed soonest first, apart from past ones', async () => {
    const { owner, vessel, call } = await planCall({ port: 'sgsin', ...PRIVATE });
    expect(call).toMatchObject({ port: 'SGSIN', portName: 'Singapore', ...stay(5, 6), ...PRIVATE });
    const alongside = await createPortCall(owner, vessel, { port: 'Outer roads', ...stay(-1, 1) });
    const past = await createPortCall(owner, vessel, stay(-9, -8));
    const path = `/vessels/${vessel.id}/port-calls`;
    expect((await owner.get(path)).items).toEqual([alongside, call]);
    expect((await owner.get(`${path}?when=past`)).items).toEqual([past]);
    expect((await owner.get('/vessels')).items).toMatchObject([{ nextCall: { portName: 'Outer roads' } }]);
  });

  it('cannot end before they begin, whichever end is changed', async () => {
    const { owner, vessel, call, move } = await planCall();
    const refused = { status: 422, fields: { etd: 'The ETD cannot be before the ETA.' } };
    await expect(createPortCall(owner, vessel, stay(3, 2))).rejects.toMatchObject(refused);
    await expect(move({ eta: stay(7, 7).eta })).rejects.toMatchObject(refused);
    await expect(move({ etd: stay(4, 4).etd })).rejects.toMatchObject(refused);
    await expect(move({ eta: `${inDays(5)}T06:00:00Z` })).rejects.toMatchObject({ status: 422 });
    expect((await owner.get(`/vessels/${vessel.id}`)).nextCall).toEqual(call);
  });

  it('fill in a request’s port and day, and show berth and agent only to a supplier with an order', async () => {
    const { owner, request, move } = await planCall({ port: 'BRSSZ', ...PRIVATE });
    const rfq = await sendRequest(owner, request);
    expect(rfq).toMatchObject({ port: 'BRSSZ', requiredBy: inDays(5) });
    const supplier = await quotingSupplier(rfq);
    await move(stay(6, 7));
    for (const path of [`/rfqs/${rfq.id}`, `/inbox/${rfq.id}`, `/rfqs/${rfq.id}/quotes`, '/notifications', '/home']) {
      expect(JSON.stringify(await supplier.get(path))).not.toMatch(/Pasir|Keppel|6000 0142/);
    }
    const order = await owner.post(`/quotes/${supplier.quote.id}/accept`);
    expect((await supplier.get(`/orders/${order.id}`)).portCall).toMatchObject(PRIVATE);
  });
});

describe('the schedule of a tied call', () => {
  it('is current on the request for a supplier that has no order', async () => {
    const { owner, request, move } = await planCall(PRIVATE);
    const [rfq, supplier] = [await sendRequest(owner, request), await createSupplier()];
    await move(stay(2, 3));

    expect((await supplier.get(`/inbox/${rfq.id}`)).portCall).toEqual({
      port: 'SGSIN',
      portName: 'Singapore',
      ...stay(2, 3),
    });
  });

  it('is hidden from suppliers once the request has ended', async () => {
    const { owner, request } = await planCall();
    const [rfq, supplier] = [await sendRequest(owner, request), await createSupplier()];
    await owner.post(`/rfqs/${rfq.id}/cancel`);

    expect((await supplier.get(`/inbox/${rfq.id}`)).portCall).toBeNull();
  });
});

describe('moving a call', () => {
  it('puts an order at risk once it is expected after the ETD’s day, or the port changes', async () => {
    const { owner, request, move } = await planCall();
    const { order } = await placeOrder({ owner, request, quote: { leadDays: 4 } });
    const atRisk = [{ id: order.id, reference: order.reference }];
    expect((await move({ ...stay(3, 4), etd: `${inDays(4)}T00:00` })).ordersAtRisk).toEqual([]);
    expect((await move({ etd: `${inDays(3)}T23:59` })).ordersAtRisk).toEqual(atRisk);
    expect(await owner.get(`/orders/${order.id}`)).toMatchObject({ atRisk: true });
    expect((await owner.get('/vessels')).items).toMatchObject([{ openOrderCount: 1, atRiskCount: 1 }]);
    expect((await move(stay(8, 9))).ordersAtRisk).toEqual([]);
    expect((await move({ port: 'MYPKG' })).ordersAtRisk).toEqual(atRisk);
    expect((await owner.get(`/orders/${order.id}`)).timeline.at(-1)).toMatchObject({
      action: 'call_moved',
      note: expect.stringContaining('Port Klang instead of Singapore'),
    });
  });

  it('leaves delivered and cancelled orders out of the risk', async () => {
    const { owner, request, move } = await planCall();
    const [whole, part, cancelled] = await Promise.all([1, 2, 3].map(() => placeOrder({ owner, request })));
    await deliver(whole.supplier, whole.order);
    await deliver(part.supplier, part.order, ['7']);
    await owner.post(`/orders/${cancelled.order.id}/cancel`, reason);
    expect((await move({ port: 'MYPKG' })).ordersAtRisk).toMatchObject([{ id: part.order.id }]);
  });

  it('tells each supplier with a live quote or an open order once, and nobody else', async () => {
    const { owner, request, move } = await planCall();
    const { supplier } = await placeOrder({ owner, request, quote: { leadDays: 1 } });
    const { order: late } = await placeOrder({ owner, supplier, request, quote: { leadDays: 5 } });
    await placeOrder({ owner, supplier, request, quote: { leadDays: 1 } });
    const [open, decided] = [await sendRequest(owner, request), await sendRequest(owner, request)];
    await sendQuote(supplier, open);
    const quoting = await quotingSupplier(open);
    const expired = await quotingSupplier(open, { validUntil: inDays(-1) });
    const withdrawn = await quotingSupplier(open);
    await withdrawn.post(`/quotes/${withdrawn.quote.id}/withdraw`);
    const loser = await quotingSupplier(decided);
    await owner.post(`/quotes/${(await sendQuote(supplier, decided)).id}/accept`);

    await move(stay(2, 3));
    await move(stay(2, 3));
    expect(await noticesOf(supplier)).toMatchObject([
      { linkedType: 'order', linkedId: late.id, body: expect.stringContaining(`${late.reference} will miss the ship`) },
    ]);
    expect(await noticesOf(quoting)).toMatchObject([{ linkedType: 'rfq', linkedId: open.id }]);
    for (const other of [expired, withdrawn, loser]) expect(await noticesOf(other)).toEqual([]);
  });

  it('tells a supplier once whose quote is accepted at the same instant', async () => {
    const { owner, request, move } = await planCall();
    const supplier = await quotingSupplier(await sendRequest(owner, request));
    await Promise.all([owner.post(`/quotes/${supplier.quote.id}/accept`), move(stay(7, 8)), move(stay(7, 8))]);
    expect(await noticesOf(supplier)).toHaveLength(1);
  });

  it('warns colleagues and crew of orders that are newly at risk', async () => {
    const { owner, vessel, request, move } = await planCall();
    const others = [await createColleague(owner, 'member'), await createColleague(owner, 'crew', vessel.id)];
    await placeOrder({ owner, request, quote: { leadDays: 5 } });
    await move(stay(2, 3));
    await move(stay(1, 2));
    for (const other of others) {
      expect(await noticesOf(other, /will miss/)).toMatchObject([
        { title: '1 order will miss Polar Tern', linkedId: vessel.id },
      ]);
    }
    expect(await noticesOf(owner, /will miss/)).toEqual([]);
  });

  it('tells only suppliers with an order of a new berth', async () => {
    const { owner, request, move } = await planCall();
    const { supplier } = await placeOrder({ owner, request });
    const quoting = await quotingSupplier(await sendRequest(owner, request));
    await move({ berth: 'Jetty 4' });
    expect(await noticesOf(supplier, /berth|moved/)).toMatchObject([{ title: 'New berth or agent: Polar Tern' }]);
    expect(await noticesOf(quoting, /berth|moved/)).toEqual([]);
  });

  it('takes its drafts along, keeps a chosen day that still fits, and leaves a sent request as it is', async () => {
    const { owner, call, request, move } = await planCall();
    const following = await draftRequest(owner, request);
    const chosen = await draftRequest(owner, { ...request, requiredBy: inDays(3) });
    const sent = await sendRequest(owner, request);
    const read = ({ id }) => owner.get(`/rfqs/${id}`);

    await move(stay(8, 9));
    expect(await read(following)).toMatchObject({ requiredBy: inDays(8), portCallId: call.id });
    expect(await read(chosen)).toMatchObject({ requiredBy: inDays(3), version: chosen.version });
    await move(stay(1, 2));
    expect(await read(chosen)).toMatchObject({ requiredBy: inDays(1) });
    await move({ port: 'MYPKG' });
    expect(await read(following)).toMatchObject({ port: 'MYPKG', portCallId: call.id, lines: following.lines });
    expect(await read(sent)).toMatchObject({ port: 'SGSIN', requiredBy: inDays(5) });
    await expect(owner.post(`/rfqs/${following.id}/send`, { version: following.version })).rejects.toMatchObject({
      status: 409,
    });
  });
});

describe('removing a call', () => {
  it('is refused while it has a live order, and then leaves its requests their port and day', async () => {
    const { owner, vessel, call, request } = await planCall();
    const { order, supplier, rfq } = await placeOrder({ owner, request });
    const draft = await draftRequest(owner, request);
    await expect(owner.delete(`/port-calls/${call.id}`)).rejects.toThrow(new RegExp(`409 .*${order.reference}`));

    await owner.post(`/orders/${order.id}/cancel`, reason);
    await owner.delete(`/port-calls/${call.id}`);
    expect(await owner.get(`/vessels/${vessel.id}/port-calls`)).toMatchObject({ total: 0 });
    for (const { id } of [draft, rfq]) {
      expect(await owner.get(`/rfqs/${id}`)).toMatchObject({ portCallId: null, port: 'SGSIN', requiredBy: inDays(5) });
    }
    expect(await noticesOf(supplier, /dropped/)).toHaveLength(1);
  });

  it('at the instant that drafts are tied to it leaves none of them tied', async () => {
    const { owner, call, request } = await planCall();
    const tie = () => owner.call('POST', '/rfqs', { body: request });
    const [, ...answers] = await Promise.all([owner.delete(`/port-calls/${call.id}`), tie(), tie(), tie()]);
    for (const { status } of answers) expect([201, 404]).toContain(status);
    expect((await owner.get('/rfqs')).items.filter(({ portCallId }) => portCallId)).toEqual([]);
  });
});
