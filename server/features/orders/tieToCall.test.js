import { describe, expect, it } from 'vitest';
import { createPortCall, planCall, stay } from '#test/portCalls.js';
import { deliver, placeOrder } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

const tieOrder = (owner, order, call) => owner.post(`/orders/${order.id}/port-call`, { portCallId: call.id });

describe('an order placed before its port call was planned', () => {
  it('suggests the call at its port that is closest to requiredBy', async () => {
    const { owner, order } = await placeOrder();
    await createPortCall(owner, order.vessel, stay(1, 2));
    await createPortCall(owner, order.vessel, { port: 'NLRTM', ...stay(14, 15) });
    const expected = await createPortCall(owner, order.vessel, stay(12, 13));

    expect((await owner.get(`/orders/${order.id}`)).suggestedPortCall.id).toBe(expected.id);
  });

  it('shows the supplier the berth and the risk once it is tied', async () => {
    const { owner, supplier, order } = await placeOrder({ quote: { leadDays: 9 } });
    await tieOrder(owner, order, await createPortCall(owner, order.vessel, { berth: 'Eastern Anchorage' }));

    expect(await supplier.get(`/orders/${order.id}`)).toMatchObject({
      atRisk: true,
      portCall: { berth: 'Eastern Anchorage' },
    });
    expect((await supplier.get('/notifications')).items[0].body).toContain('will miss the ship');
  });

  it('refuses a call at another port', async () => {
    const { owner, order } = await placeOrder();
    const call = await createPortCall(owner, order.vessel, { port: 'NLRTM' });

    await expect(tieOrder(owner, order, call)).rejects.toMatchObject({ status: 422 });
  });

  it('refuses a call of another vessel', async () => {
    const { owner, order } = await placeOrder();
    const call = await createPortCall(owner, await createVessel(owner));

    await expect(tieOrder(owner, order, call)).rejects.toMatchObject({ status: 422 });
  });

  it('refuses any call after full delivery', async () => {
    const { owner, supplier, order } = await placeOrder();
    await deliver(supplier, order);
    const call = await createPortCall(owner, order.vessel);

    await expect(tieOrder(owner, order, call)).rejects.toMatchObject({ status: 409 });
  });
});

it('clears the risk of an order by moving it to a later call at the same port', async () => {
  const { owner, vessel, request } = await planCall();
  await createPortCall(owner, vessel, stay(7, 8));
  const laterCall = await createPortCall(owner, vessel, stay(20, 21));
  const { order } = await placeOrder({ owner, request, quote: { leadDays: 9 } });

  expect(order).toMatchObject({ atRisk: true, suggestedPortCall: { id: laterCall.id } });
  expect(await tieOrder(owner, order, laterCall)).toMatchObject({ atRisk: false, suggestedPortCall: null });
});
