import { createSupplier } from '#test/accounts.js';
import { createPortCall, planCall, stay } from '#test/portCalls.js';
import { inDays, sendQuote, sendRequest } from '#test/supply.js';
import { placeDeckOrder } from './support/deckOrder.js';
import { choose, confirmWith, expect, expectFinished, press, sheet, test, text } from './support/index.js';

test.describe('port calls of requests and orders', { tag: '@anyWidth' }, () => {
  test('choosing a port with a planned call ties the saved draft to that call', async ({ openAs }) => {
    const { owner, call } = await planCall();
    const page = await openAs(owner, '/requests/draft');
    await expect(text(page, 'Fills in the port and the day')).toBeVisible();
    await choose(page, 'Delivery port', 'Singapore');
    await press(page, 'Save draft');

    await expect(page).toHaveURL('/requests');
    await expect
      .poll(async () => (await owner.get('/rfqs')).items)
      .toMatchObject([{ status: 'draft', portCallId: call.id, requiredBy: inDays(5) }]);
  });

  test('an order is tied to a call that was planned after it', async ({ openAs }) => {
    const { owner, order } = await placeDeckOrder();
    await createPortCall(owner, order.vessel, { berth: 'Eastern Anchorage' });
    const page = await openAs(owner, `/orders/${order.id}`);
    await press(page, 'Use this call');

    await expect(text(page, 'Tied to a port call')).toBeVisible();
    await expect(text(page, 'Eastern Anchorage')).toBeVisible();
  });

  test('an undelivered order at risk is cancelled and carried over with one confirmation', async ({ openAs }) => {
    const { owner, vessel, request } = await planCall();
    const nextCall = await createPortCall(owner, vessel, { port: 'ZADUR', ...stay(24, 26) });
    const { order } = await placeDeckOrder({ owner, request, quote: { leadDays: 9 } });
    const page = await openAs(owner, `/orders/${order.id}`);
    await press(page, 'Carry to Durban');
    await confirmWith(page, 'Cancel and carry over');

    await expect(page).toHaveURL(/\/requests\//);
    const { status, carryOverRfqId } = await owner.get(`/orders/${order.id}`);
    expect(status).toBe('cancelled');
    expect(await owner.get(`/rfqs/${carryOverRfqId}`)).toMatchObject({ portCallId: nextCall.id, lineCount: 2 });
  });

  test('Compare warns before ordering for a call that has moved to another port', async ({ openAs }) => {
    const { owner, request, move } = await planCall();
    const rfq = await sendRequest(owner, request);
    await sendQuote(await createSupplier(), rfq);
    await move({ port: 'ZADUR' });
    const page = await openAs(owner, `/requests/${rfq.id}/compare`);

    await expect(text(page, 'Polar Tern now calls at Durban')).toBeVisible();
    await expectFinished(page, 'compare-diverted');
    await press(page, 'Accept and order');
    await expect(text(sheet(page), 'This request is still for Singapore')).toBeVisible();
  });
});
