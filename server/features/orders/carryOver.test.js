import { beforeAll, describe, expect, it } from 'vitest';
import { createOwner, createSupplier } from '#test/accounts.js';
import { statusesOf } from '#test/deliveries.js';
import { sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

let owner;
let supplier;
beforeAll(async () => {
  owner = await createOwner();
  supplier = await createSupplier();
});

const acceptLines = (quote, lines) => owner.post(`/quotes/${quote.id}/accept`, { lineIds: lines.map(({ id }) => id) });
const cancelOrder = (order) => owner.post(`/orders/${order.id}/cancel`, { reason: 'The ship sails' });
const carryOver = (order) => owner.post(`/orders/${order.id}/carry-over`);
const getStatus = async (rfq) => (await owner.get(`/rfqs/${rfq.id}`)).status;

/** Orders the first `lineCount` lines of a request with the quantities 10 and 4, and cancels the order. */
async function createCancelledOrder(lineCount) {
  const rfq = await sendRequest(owner);
  const quote = await sendQuote(supplier, rfq);
  const order = await cancelOrder(await acceptLines(quote, rfq.lines.slice(0, lineCount)));
  return { rfq, quote, order };
}

describe('a cancelled order for a whole request', () => {
  it('closes the request when it is carried over', async () => {
    const { rfq, quote, order } = await createCancelledOrder(2);
    await carryOver(order);
    expect(await getStatus(rfq)).toBe('closed');
    await expect(acceptLines(quote, rfq.lines)).rejects.toMatchObject({ status: 409 });
  });

  it('is carried over without a line that was ordered again', async () => {
    const { rfq, quote, order } = await createCancelledOrder(2);
    await acceptLines(quote, [rfq.lines[0]]);
    expect((await carryOver(order)).lines).toMatchObject([{ qty: '4' }]);
  });

  it('is not carried over when a later order of its lines was', async () => {
    const { rfq, quote, order } = await createCancelledOrder(2);
    await carryOver(await cancelOrder(await acceptLines(quote, rfq.lines)));
    await expect(carryOver(order)).rejects.toThrow('ordered again or carried over');
  });

  it('is either carried over or ordered again when both are tried concurrently', async () => {
    const { quote, order } = await createCancelledOrder(2);
    const statuses = await statusesOf([
      owner.call('POST', `/orders/${order.id}/carry-over`),
      owner.call('POST', `/quotes/${quote.id}/accept`),
    ]);
    expect([
      [200, 409],
      [201, 409],
    ]).toContainEqual(statuses);
  });
});

describe('a carried line of a request that has another open line', () => {
  async function carryFirstLine() {
    const { rfq, quote, order } = await createCancelledOrder(1);
    return { rfq, quote, draft: await carryOver(order) };
  }

  it('cannot be ordered from the old request', async () => {
    const { rfq, quote } = await carryFirstLine();
    await expect(acceptLines(quote, rfq.lines)).rejects.toThrow('item 1” has been carried over');
  });

  it('is left out of the best basket', async () => {
    const { rfq } = await carryFirstLine();
    const { bestBasket } = await owner.get(`/rfqs/${rfq.id}/comparison`);
    expect(bestBasket.picks).toMatchObject([{ lineIds: [rfq.lines[1].id] }]);
  });

  it('does not keep the old request open after the other line is ordered', async () => {
    const { rfq, quote } = await carryFirstLine();
    await acceptLines(quote, [rfq.lines[1]]);
    expect(await getStatus(rfq)).toBe('closed');
  });

  it.each([
    ['deleted', (draft) => owner.delete(`/rfqs/${draft.id}`)],
    ['cancelled', (draft) => owner.post(`/rfqs/${draft.id}/cancel`, {})],
  ])('can be ordered again once its draft is %s', async (_, endDraft) => {
    const { rfq, quote, draft } = await carryFirstLine();
    await endDraft(draft);
    expect((await acceptLines(quote, rfq.lines)).lines).toHaveLength(2);
  });
});
