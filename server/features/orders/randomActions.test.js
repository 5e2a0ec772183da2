import fc from 'fast-check';
import { expect, it } from 'vitest';
import { sum } from '#domain/decimal.js';
import { formatQuantity, lineAmount, parseMoney, parseQuantity, parseUnitPrice } from '#domain/money.js';
import { createOwner, createStaff, createSupplier } from '#test/accounts.js';
import { freeze, rule, signFor } from '#test/deliveries.js';
import { deliver, deliveryFields, invoiceNote, placeOrder } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer({ HAWSER_REQUESTS_PER_MINUTE: '100000' });

const reason = { reason: 'As agreed' };
const cents = (amount) => parseMoney(amount, 'USD');

const ACTIONS = {
  deliver: ({ supplier, order, quantities }) => deliver(supplier, order, quantities),
  correct: ({ supplier, order, note, quantities }) =>
    note && supplier.patch(`/delivery-notes/${note.id}`, deliveryFields(order, quantities)),
  void: ({ supplier, note }) => note && supplier.post(`/delivery-notes/${note.id}/void`, reason),
  sign: ({ owner, order, quantities }) => signFor(owner, order, quantities),
  async signAndCorrect(play) {
    await signFor(play.owner, play.order, play.quantities, { deliveryNoteId: play.note?.id });
    await ACTIONS.correct(play);
  },
  invoice: ({ supplier, note }) => note && invoiceNote(supplier, note),
  pay: ({ supplier, invoice }) => invoice && supplier.post(`/invoices/${invoice.id}/paid`),
  credit: ({ supplier, invoice }) =>
    invoice && supplier.post(`/invoices/${invoice.id}/credit-notes`, { ...reason, amount: '3.33' }),
  closeShort: ({ owner, order }) => owner.post(`/orders/${order.id}/close-short`, reason),
  cancel: ({ owner, order }) => owner.post(`/orders/${order.id}/cancel`, reason),
  dispute: ({ owner, staff, order, pick }) =>
    order.status === 'disputed' ? rule(staff, order, ['resume', 'close', 'cancel'][pick % 3]) : freeze(owner, order),
};

const step = fc.record({
  action: fc.constantFrom('deliver', 'deliver', 'deliver', 'invoice', 'invoice', ...Object.keys(ACTIONS)),
  sevenths: fc.tuple(fc.nat(5), fc.nat(5)),
  pick: fc.nat(11),
});

const sumFor = (line, papers, read) =>
  sum(
    papers
      .flatMap(({ lines }) => lines)
      .filter(({ rfqLineId }) => rfqLineId === line.rfqLineId)
      .map(read),
  );

function expectSound({ lines, deliveryNotes, invoices, total }) {
  const notes = deliveryNotes.filter(({ voidedAt }) => !voidedAt);
  for (const line of lines) {
    const delivered = sumFor(line, notes, ({ qtyDelivered }) => parseQuantity(qtyDelivered));
    const invoiced = sumFor(line, invoices, ({ qty }) => parseQuantity(qty));
    expect(parseQuantity(line.qtyDelivered)).toBe(delivered);
    expect(invoiced).toBeLessThanOrEqual(delivered);
    expect(delivered).toBeLessThanOrEqual(parseQuantity(line.qty));
    expect(parseQuantity(line.qty)).toBeLessThanOrEqual(parseQuantity(line.qtyOrdered));
    expect(sumFor(line, invoices, ({ amount }) => cents(amount))).toBe(
      lineAmount(parseUnitPrice(line.unitPrice), invoiced, 'USD'),
    );
  }
  expect(cents(total)).toBe(sum(lines.map(({ amount }) => cents(amount))));
  for (const { credited, payable } of invoices) expect(cents(credited)).toBeLessThanOrEqual(cents(payable));
}

it(
  'never delivers more than was ordered, and its invoices add up to it, whatever is done',
  { timeout: 240_000 },
  async () => {
    const cast = { owner: await createOwner(), supplier: await createSupplier(), staff: await createStaff() };
    const { owner, supplier, staff } = cast;
    const read = ({ id }) => supplier.get(`/orders/${id}`);
    let invoicedInParts = 0;

    async function play(order, { action, sevenths, pick }) {
      const quantities = order.lines.map((line, index) =>
        formatQuantity((parseQuantity(line.qtyOrdered) * BigInt(sevenths[index])) / 7n),
      );
      const [note, invoice] = [order.deliveryNotes, order.invoices].map((papers) => papers[pick % papers.length]);
      try {
        await ACTIONS[action]({ ...cast, order, quantities, note, invoice, pick });
      } catch (error) {
        if (![409, 422].includes(error.status)) throw error;
      }
      return read(order);
    }

    async function finish(order) {
      if (order.status === 'disputed') await rule(staff, order, 'resume');
      const outstanding = order.lines.map((line) => parseQuantity(line.qty) - parseQuantity(line.qtyDelivered));
      if (sum(outstanding) > 0n) await deliver(supplier, order, outstanding.map(formatQuantity));
      for (const note of (await read(order)).deliveryNotes)
        if (note.actions.includes('invoice')) await invoiceNote(supplier, note);
      for (const invoice of (await read(order)).invoices)
        if (invoice.status === 'issued') await ACTIONS.pay({ supplier, invoice });
      return read(order);
    }

    const property = fc.asyncProperty(fc.array(step, { minLength: 6, maxLength: 12 }), async (steps) => {
      const quote = { charges: [{ label: 'Launch', amount: '5' }] };
      let { order } = await placeOrder({
        owner,
        supplier,
        quantities: ['3', '0.8'],
        prices: ['0.335', '19.995'],
        quote,
      });
      for (const next of steps) expectSound((order = await play(order, next)));
      if (order.status === 'cancelled') return;

      order = await finish(order);
      expectSound(order);
      expect(order.status).toBe('closed');
      expect(sum(order.invoices.map(({ payable }) => cents(payable)))).toBe(cents(order.payable));
      if (order.invoices.length > 1) invoicedInParts += 1;
    });
    await fc.assert(property, { seed: 7, numRuns: 16, endOnFailure: true });
    expect(invoicedInParts).toBeGreaterThan(4);
  },
);
