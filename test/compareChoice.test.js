// What Compare promises before the buyer confirms, held against what the server then orders.
import { expect, it } from 'vitest';
import { formatMoney } from '#domain/money.js';
import { launchHire, quotedRequest } from '#test/quotes.js';
import { sendQuote } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { lowestFor, ordersOf, picksOf, totalsByCurrency } from '../app/src/screens/compare/choice.js';

useServer();

async function threeQuotes() {
  const trade = await quotedRequest(
    ['3', '0.7', '20'],
    {
      A: { prices: ['0.335', '90', '2.80'], taxPercent: '9', charges: launchHire('1.05') },
      B: { prices: ['9', '10.005', '2.50'], currency: 'EUR', changes: { 2: { qty: '36' } } },
      C: { prices: ['333.5', null, null], currency: 'JPY' },
    },
    { rates: { EUR: '1.0873' } },
  );
  return { ...trade, read: () => trade.owner.get(`/rfqs/${trade.rfq.id}/comparison`) };
}

it('adds the best basket up to the server’s figure, and marks its lines lowest', async () => {
  const comparison = await (await threeQuotes()).read();
  const picks = picksOf(comparison, { kind: 'bestBasket' });
  const [[currency, amount]] = totalsByCurrency(ordersOf(comparison, picks), 'USD');
  expect(formatMoney(amount, currency)).toBe(comparison.bestBasket.payable);
  expect(comparison.lines.flatMap((line, position) => lowestFor(comparison, line, position))).toEqual(picks);
});

it('names each order’s payable as it is then placed, and adds no currencies without a rate', async () => {
  const { owner, rfq, quotes, read } = await threeQuotes();
  const orders = ordersOf(await read(), [quotes.C.id, quotes.A.id, quotes.B.id], { 2: '24' });
  expect(Object.fromEntries(totalsByCurrency(orders, 'USD'))).toEqual({ USD: 13505n, JPY: 1001n });

  const { items } = await owner.post(`/rfqs/${rfq.id}/award`, { picks: orders.map(({ pick }) => pick) });
  expect(items.map(({ payable }) => payable)).toEqual(
    orders.map(({ payable, quote }) => formatMoney(payable, quote.currency)),
  );
});

it('drops a pick whose quote has been revised', async () => {
  const { rfq, quotes, suppliers, read } = await threeQuotes();
  await sendQuote(suppliers.A, rfq);
  const picks = [quotes.A.id, quotes.B.id, quotes.C.id];
  expect(picksOf(await read(), { kind: 'own', picks })).toEqual([null, quotes.B.id, null]);
});
