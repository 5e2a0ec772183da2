import { beforeAll, expect, it } from 'vitest';
import { creditByRuling } from '#features/invoices/commands/issueCreditNote.js';
import { inTransaction } from '#platform/database/transaction.js';
import { createStaff } from '#test/accounts.js';
import { actorOf, freeze, rule, SIGNATURE, signFor } from '#test/deliveries.js';
import { photoFile } from '#test/files.js';
import { getPoints } from '#test/rewards.js';
import { deliver, deliveryFields, invoiceNote, placeOrder } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { readOrderForStaff } from './queries.js';

useServer();

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

it('freezes everything but evidence, and resumes where it was', async () => {
  const { owner, supplier, order } = await placeOrder();
  const invoice = await invoiceNote(supplier, await deliver(supplier, order, [2]));
  const note = await deliver(supplier, order, [3]);
  const path = `/orders/${order.id}`;
  await freeze(owner, order);

  const reason = { reason: 'Short', amount: '1' };
  for (const frozen of [
    () => freeze(supplier, order),
    () => deliver(supplier, order, [1]),
    () => invoiceNote(supplier, note),
    () => supplier.patch(`/delivery-notes/${note.id}`, deliveryFields(order, [1])),
    () => supplier.post(`/delivery-notes/${note.id}/void`, reason),
    () => supplier.post(`/invoices/${invoice.id}/paid`),
    () => supplier.post(`/invoices/${invoice.id}/credit-notes`, reason),
    () => owner.post(`/invoices/${invoice.id}/payment-sent`),
    () => owner.post(`${path}/close-short`, reason),
  ]) {
    await expect(frozen()).rejects.toMatchObject({ status: 409 });
  }
  await signFor(owner, order, [1], { deliveryNoteId: note.id });
  expect((await owner.get(path)).status).toBe('disputed');

  await rule(staff, order, 'resume');
  const { status, timeline } = await owner.get(path);
  expect(status).toBe('in_delivery');
  expect(timeline.at(-1)).toMatchObject({ action: 'ruled', outcome: 'resume', by: 'Support Desk' });
  await expect(rule(staff, order, 'resume')).rejects.toMatchObject({ status: 409 });
});

it('shows staff the evidence, and its files only during the dispute', async () => {
  const { owner, supplier, order } = await placeOrder();
  await deliver(supplier, order, [7]);
  const receipt = await signFor(owner, order, [6]);
  const photo = await owner.upload(`/receipts/${receipt.id}/documents`, await photoFile());
  const download = async () => (await staff.call('GET', `/documents/${photo.id}/file`)).status;
  expect(await download()).toBe(404);

  await freeze(owner, order);
  expect(await download()).toBe(200);
  await expect(owner.delete(`/documents/${photo.id}`)).rejects.toMatchObject({ status: 409 });
  expect(await readOrderForStaff(order.id)).toMatchObject({
    payable: '175.00',
    actions: ['resolve'],
    deliveryNotes: [{ actions: [], differences: [{ qtyDelivered: '7', qtyReceived: '6' }] }],
    receipts: [{ signerName: 'Chief Officer', signature: SIGNATURE, documents: [{ id: photo.id }] }],
  });
});

it('closes short by a ruling, after which what was delivered is invoiced and paid', async () => {
  const { owner, supplier, order } = await placeOrder({ quantities: [10], prices: [4] });
  const note = await deliver(supplier, order, [7]);
  await freeze(supplier, order);
  await expect(rule(staff, order, 'cancel')).rejects.toMatchObject({ status: 409 });
  expect((await rule(staff, order, 'close')).status).toBe('delivered');
  await supplier.post(`/invoices/${(await invoiceNote(supplier, note)).id}/paid`);
  expect(await owner.get(`/orders/${order.id}`)).toMatchObject({ status: 'closed', total: '28.00' });
});

it('owes nothing, not even charges, when closed with nothing delivered', async () => {
  const { owner, supplier, order } = await placeOrder({ quote: { charges: [{ label: 'Launch', amount: 50 }] } });
  await freeze(owner, order);
  await rule(staff, order, 'close');
  expect(await owner.get(`/orders/${order.id}`)).toMatchObject({
    status: 'closed',
    payable: '0.00',
    deliveredOn: null,
  });
  expect(await getPoints(supplier)).toBe(5);
});

it('cancels by a ruling, which opens the request’s lines again', async () => {
  const { owner, rfq, order } = await placeOrder();
  await freeze(owner, order);
  expect((await rule(staff, order, 'cancel')).status).toBe('cancelled');
  expect((await owner.get(`/rfqs/${rfq.id}`)).openLineCount).toBe(2);
  expect(await getPoints(owner)).toBe(0);
});

it('credits an invoice by a ruling, and tells both parties', async () => {
  const { owner, supplier, order } = await placeOrder();
  const invoice = await invoiceNote(supplier, await deliver(supplier, order));
  await freeze(owner, order);
  const credit = (orderId, amount) =>
    inTransaction(() => creditByRuling(actorOf(staff), orderId, { invoiceId: invoice.id, amount, reason: 'Rusty' }));

  await expect(credit((await placeOrder()).order.id, '25')).rejects.toMatchObject({ status: 422 });
  await credit(order.id, '25');
  expect(await owner.get(`/invoices/${invoice.id}`)).toMatchObject({
    amountDue: '150.00',
    creditNotes: [{ byRuling: true }],
  });
  for (const party of [owner, supplier]) {
    expect((await party.get('/notifications')).items[0].title).toBe('Credit note for INV-0001');
  }
});
