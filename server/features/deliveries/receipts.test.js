import { describe, expect, it } from 'vitest';
import { inTransaction } from '#platform/database/transaction.js';
import { IdempotentAnswer } from '#platform/http/idempotency.js';
import { createColleague } from '#test/accounts.js';
import { receiptFields, SIGNATURE, signFor, statusesOf } from '#test/deliveries.js';
import { photoFile } from '#test/files.js';
import { pdfText } from '#test/pdfText.js';
import { deliver, deliveryFields, invoiceNote, placeOrder } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';
import { forgetSigner } from './commands/forgetSigner.js';

useServer();

const reason = { reason: 'Wrong ship' };

async function orderWithCrew() {
  const trade = await placeOrder();
  return { ...trade, crew: await createColleague(trade.owner, 'crew', trade.order.vesselId) };
}

it('shows a difference to both sides, on the note and on its invoice', async () => {
  const { owner, supplier, crew, order } = await orderWithCrew();
  const note = await deliver(supplier, order);
  await signFor(crew, order, [10, 0], { deliveryNoteId: note.id });
  const invoice = await invoiceNote(supplier, note);

  const differences = [{ name: 'Deck stores, item 2', qtyDelivered: '4', qtyReceived: '0' }];
  for (const party of [owner, supplier]) {
    expect(await party.get(`/delivery-notes/${note.id}`)).toMatchObject({ signedBy: 'ship', differences });
    expect(await party.get(`/invoices/${invoice.id}`)).toMatchObject({ differences });
    expect(JSON.stringify(await party.get('/notifications'))).toContain('The count differs');
  }
  expect(await pdfText(await owner.get(`/invoices/${invoice.id}/pdf`))).toContain('4 invoiced, 0 signed for');
  expect(await pdfText(await crew.get(`/delivery-notes/${note.id}/pdf`))).toMatch(
    /count differs.*Chief Officer Signed by the ship/,
  );
});

it('lets a signed note be corrected only to what was signed for, and voided only if that was nothing', async () => {
  const { supplier, crew, order } = await orderWithCrew();
  const path = `/delivery-notes/${(await deliver(supplier, order, [7])).id}`;
  await signFor(crew, order, [6, 1]);
  await expect(supplier.patch(path, deliveryFields(order, [5, 1]))).rejects.toMatchObject({ status: 409 });
  await expect(supplier.post(`${path}/void`, reason)).rejects.toMatchObject({ status: 409 });
  expect((await supplier.patch(path, deliveryFields(order, [6, 1]))).differences).toEqual([]);

  const empty = await deliver(supplier, order, [2]);
  await signFor(crew, order, [0], { deliveryNoteId: empty.id });
  expect((await supplier.post(`/delivery-notes/${empty.id}/void`, reason)).status).toBe('void');
});

it('takes one receipt from the ship for a note, for no more than was ordered, from her own crew', async () => {
  const { owner, supplier, crew, order } = await orderWithCrew();
  const { id: deliveryNoteId } = await deliver(supplier, order);
  const otherCrew = await createColleague(owner, 'crew', (await createVessel(owner)).id);
  await expect(signFor(otherCrew, order, [10])).rejects.toMatchObject({ status: 404 });
  await expect(signFor(crew, order, [11])).rejects.toMatchObject({ status: 422 });
  await expect(signFor(crew, order, [10], { signature: 'M1 1"/><image href="x' })).rejects.toThrow('Sign in the box');

  const sign = (account) =>
    account.call('POST', `/orders/${order.id}/receipts`, { body: receiptFields(order, [10, 4], { deliveryNoteId }) });
  expect(await statusesOf([sign(crew), sign(owner)])).toEqual([201, 409]);
  await expect(signFor(crew, order, [10, 4])).rejects.toThrow('has been signed for');
});

describe('signing before the note has reached the ship', () => {
  it('waits for a note that has the same goods', async () => {
    const { supplier, crew, order } = await orderWithCrew();
    expect(await signFor(crew, order, [6, 0])).toMatchObject({ deliveryNoteId: null });
    expect((await crew.get(`/orders/${order.id}`)).status).toBe('placed');
    expect((await deliver(supplier, order, [0, 4])).signedBy).toBeNull();
    expect(await deliver(supplier, order, [7, 0])).toMatchObject({
      signedBy: 'ship',
      differences: [{ qtyReceived: '6' }],
    });
  });

  it('joins the note that agrees best, but none that the signer ruled out', async () => {
    const { supplier, crew, order } = await orderWithCrew();
    const [first, second] = [await deliver(supplier, order, [2]), await deliver(supplier, order, [3])];
    expect((await signFor(crew, order, [3])).deliveryNoteId).toBe(second.id);
    expect((await signFor(crew, order, [2], { otherNoteIds: [first.id] })).deliveryNoteId).toBeNull();
  });

  it('still counts when the note was replaced, or the order closed, in the meantime', async () => {
    const { supplier, crew, order } = await orderWithCrew();
    const voided = await deliver(supplier, order);
    await supplier.post(`/delivery-notes/${voided.id}/void`, reason);
    const note = await deliver(supplier, order);
    await supplier.post(`/invoices/${(await invoiceNote(supplier, note)).id}/paid`);
    expect((await signFor(crew, order, [9, 4], { deliveryNoteId: voided.id })).deliveryNoteId).toBe(note.id);
  });
});

describe('what the supplier brings back', () => {
  it('marks a signature on its phone, and lets the ship’s own count go before it', async () => {
    const { supplier, crew, order } = await orderWithCrew();
    const { id: deliveryNoteId } = await deliver(supplier, order);
    await expect(signFor(supplier, order, [10, 4])).rejects.toMatchObject({ status: 422 });
    expect((await signFor(supplier, order, [10, 4], { deliveryNoteId })).source).toBe('supplier_phone');
    await signFor(crew, order, [9, 4]);
    expect(await supplier.get(`/delivery-notes/${deliveryNoteId}`)).toMatchObject({
      signedBy: 'ship',
      differences: [{ qtyReceived: '9' }],
    });
  });

  it('keeps a stamped paper as the receipt', async () => {
    const { owner, supplier, order } = await placeOrder();
    const path = `/delivery-notes/${(await deliver(supplier, order)).id}`;
    const lines = JSON.stringify(receiptFields(order, [10, 3]).lines);
    const receipt = await supplier.upload(`${path}/stamped-paper`, await photoFile('Stamped.jpg'), { lines });

    expect(await owner.get(path)).toMatchObject({ signedBy: 'stamped_paper', differences: [{ qtyReceived: '3' }] });
    const [paper] = (await owner.get(`/receipts/${receipt.id}/documents`)).items;
    await expect(supplier.delete(`/documents/${paper.id}`)).rejects.toMatchObject({ status: 409 });
    await expect(supplier.upload(`${path}/stamped-paper`, await photoFile())).rejects.toMatchObject({ status: 409 });
  });
});

it('forgets a signer’s name and signature everywhere, and keeps the count', async () => {
  const { owner, supplier, crew, order } = await orderWithCrew();
  const onSuppliersPhone = async (signerName) =>
    signFor(supplier, order, [1], { signerName, deliveryNoteId: (await deliver(supplier, order, [1])).id });
  const receipts = [
    await crew.post(`/orders/${order.id}/receipts`, receiptFields(order, [0, 4], { signerName: 'The mate' }), {
      key: 'sign',
    }),
    await onSuppliersPhone('CHIEF OFFICER, Polar Tern'),
    await onSuppliersPhone('Bosun'),
  ];
  await inTransaction(() => forgetSigner(crew.user));
  await inTransaction(() => forgetSigner({ ...supplier.user, name: 'Bosun' }));

  expect(await Promise.all(receipts.map(({ id }) => owner.get(`/receipts/${id}`)))).toMatchObject([
    { signerName: null, signature: null, lines: [{ qtyReceived: '0' }, { qtyReceived: '4' }] },
    { signerName: null, signature: null },
    { signerName: 'Bosun', signature: SIGNATURE },
  ]);
  const { answer } = await IdempotentAnswer.findOne({ where: { userId: crew.user.id } });
  expect(answer).not.toMatch(/The mate|M70 180/);
});

it.each(['Jose', 'Jose Santos'])(
  'keeps the signature of Jose Santos when a colleague named %s is forgotten',
  async (name) => {
    const { owner, crew, order } = await orderWithCrew();
    await crew.patch('/me', { name: 'Jose Santos' });
    const { id } = await signFor(crew, order, [1], { signerName: 'Jose Santos, C/O' });
    await inTransaction(() => forgetSigner({ ...owner.user, name }));
    expect((await owner.get(`/receipts/${id}`)).signature).toBe(SIGNATURE);
  },
);
