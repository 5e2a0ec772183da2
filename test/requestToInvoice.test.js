import { expect, it } from 'vitest';
import { createOwner, createSupplier } from '#test/accounts.js';
import { getPoints } from '#test/rewards.js';
import { deliver, invoiceNote, linesOf, sendQuote, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

it('takes a request through three quotes and the best basket to a paid invoice', async () => {
  const owner = await createOwner();
  const [a, b, c] = [await createSupplier(), await createSupplier(), await createSupplier()];
  const rfq = await sendRequest(owner, { lines: linesOf([1, 1, 1]) });
  const launch = (amount) => ({ charges: [{ label: 'Launch', amount }] });
  await sendQuote(a, rfq, [400, 300, 500], launch(50));
  const fromB = await sendQuote(b, rfq, [450, 200, 520], launch(40));
  const fromC = await sendQuote(c, rfq, [null, 260, 300], launch(60));

  const [first, second, third] = rfq.lines.map(({ id }) => id);
  const { bestSingle, bestBasket } = await owner.get(`/rfqs/${rfq.id}/quotes`);
  expect(bestSingle).toEqual({
    payable: '1210.00',
    linesCovered: 3,
    picks: [{ quoteId: fromB.id, lineIds: [first, second, third] }],
  });
  expect(bestBasket).toEqual({
    payable: '1050.00',
    linesCovered: 3,
    picks: [
      { quoteId: fromB.id, lineIds: [first, second] },
      { quoteId: fromC.id, lineIds: [third] },
    ],
  });

  const { items: orders } = await owner.post(`/rfqs/${rfq.id}/award`, { picks: bestBasket.picks });
  expect(orders).toMatchObject([
    { total: '650.00', payable: '690.00' },
    { total: '300.00', payable: '360.00' },
  ]);
  expect((await a.get(`/rfqs/${rfq.id}/quotes`)).items).toMatchObject([{ status: 'rejected' }]);

  const invoice = await invoiceNote(b, await deliver(b, orders[0]));
  expect(invoice).toMatchObject({ number: '1', total: '650.00', payable: '690.00', status: 'issued' });
  await b.post(`/invoices/${invoice.id}/paid`);

  const { status, timeline } = await owner.get(`/orders/${orders[0].id}`);
  expect(status).toBe('closed');
  expect(timeline.map(({ action }) => action)).toEqual(['placed', 'confirmed', 'delivery_note', 'invoiced', 'paid']);
  expect([await getPoints(owner), await getPoints(b)]).toEqual([40, 25]);
});
