import { createColleague } from '#test/accounts.js';
import { signFor } from '#test/deliveries.js';
import { photoFile } from '#test/files.js';
import { deliver, inDays, invoiceNote } from '#test/supply.js';
import { placeDeckOrder, RAGS, SHACKLE } from './support/deckOrder.js';
import {
  button,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goOffline,
  goOnline,
  menuAction,
  pickDay,
  press,
  sheet,
  test,
  text,
} from './support/index.js';
import { addPhoto, confirmOrder, deliverOrder, invoiceOrder, markPaid, signAndConfirm } from './support/orderSteps.js';

test('acceptance check 6: a delivery note above the ordered quantity shows an error and saves nothing', async ({
  openAs,
}) => {
  const { supplier, order } = await placeDeckOrder({ prices: [null, '8.40'] });
  const page = await openAs(supplier, `/orders/${order.id}`);
  await confirmOrder(page);
  await expectFinished(page, 'order-supplier');
  await press(page, 'Create delivery note');
  await fill(page, `Delivered: ${SHACKLE}`, '13');
  await press(page, 'Issue delivery note');

  await expect(text(page, 'Only 12 can still be delivered.')).toBeVisible();
  await expectFinished(page, 'delivery-note-form');
  expect(await supplier.get(`/orders/${order.id}`)).toMatchObject({ status: 'confirmed', deliveryNotes: [] });
});

test('acceptance check 7: the invoice of a fully delivered order totals quantity × price', async ({ openAs }) => {
  const { supplier, order } = await placeDeckOrder({ prices: [null, '8.40'] });
  await supplier.post(`/orders/${order.id}/confirm`);
  const page = await openAs(supplier, `/orders/${order.id}`);
  await deliverOrder(page);
  await invoiceOrder(page);
  await expect(text(page, 'USD 100.80')).toBeVisible();
  await markPaid(page);
  expect(await supplier.get(`/orders/${order.id}`)).toMatchObject({
    status: 'closed',
    invoices: [{ total: '100.80' }],
  });
});

test(
  'a supplier corrects a note, attaches the stamped paper and accepts the ship’s count',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    const { supplier, order } = await placeDeckOrder();
    const page = await openAs(supplier, `/delivery-notes/${(await deliver(supplier, order)).id}`);
    await menuAction(page, 'Correct note');
    await fill(page, `Delivered: ${RAGS}`, '99,5');
    await press(page, 'Save correction');
    await expect(text(page, /^99.5 kg$/)).toBeVisible();

    await menuAction(page, 'Attach stamped paper');
    await fill(page, `Received: ${SHACKLE}`, '11');
    await addPhoto(page, await photoFile('Stamped note.jpg'));
    await press(page, 'Save receipt');
    await expect(text(page, 'The ship’s count differs on 1 line')).toBeVisible();
    await expect(text(page, 'Stamped note.jpg')).toBeVisible();
    await expectFinished(page, 'delivery-note');

    await press(page, 'Accept the ship’s count');
    await confirmWith(page, 'Accept the ship’s count');
    await press(page, 'Create invoice');
    await expect(text(page, 'USD 251.60')).toBeVisible();
    await expectFinished(page, 'invoice-new');
  },
);

test('a short delivery is credited, and the buyer says that the rest is paid', async ({ openAs }) => {
  const { owner, supplier, order } = await placeDeckOrder({
    quote: { taxPercent: '9', charges: [{ label: 'Launch to anchorage', amount: '180' }] },
  });
  const invoice = await invoiceNote(supplier, await deliver(supplier, order));
  await signFor(owner, order, ['100', '12']);

  const chandler = await openAs(supplier, `/invoices/${invoice.id}`);
  await press(chandler, 'Credit it');
  await expect(sheet(chandler).getByRole('textbox', { name: 'Amount' })).toHaveValue('43.60');
  await fill(sheet(chandler), 'Reason', '25 kg of rags were left behind');
  await confirmWith(chandler, 'Issue credit note');
  await expect(text(chandler, 'CN-0001')).toBeVisible();

  const office = await openAs(owner, '/invoices');
  await expect(text(office, 'USD 480.47')).toBeVisible();
  await expectFinished(office, 'invoices');
  await press(office, 'Export to Excel');
  const download = office.waitForEvent('download');
  await confirmWith(office, 'Download');
  expect((await download).suggestedFilename()).toMatch(/^Invoices.*\.xlsx$/);

  await button(office, /INV-0001/).click();
  await press(office, 'Mark payment sent');
  await confirmWith(office, 'Tell the supplier');
  await expect(text(chandler, /^Payment sent$/)).toBeVisible();
  await expectFinished(office, 'invoice');
});

test(
  'with no link, a supplier dispatches, delivers and takes the ship’s signature',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    const { supplier, order } = await placeDeckOrder();
    await supplier.post(`/orders/${order.id}/confirm`);
    const page = await openAs(supplier, `/orders/${order.id}`);
    await menuAction(page, 'Change delivery day');
    await pickDay(page, 'Delivery day', inDays(4));
    await confirmWith(page, 'Change delivery day');
    await expect(text(page, /^Delivery moved to/)).toBeVisible();

    await goOffline(page);
    await press(page, 'Dispatch');
    await fill(sheet(page), 'Contact', 'Launch 7');
    await confirmWith(page, 'Dispatch');
    await press(page, 'Create delivery note');
    await press(page, 'Set all to 0');
    await fill(page, `Delivered: ${SHACKLE}`, '12');
    await press(page, 'Issue delivery note');
    await press(page, /Not yet signed by the ship/);
    await press(page, 'Take the ship’s signature');
    await fill(page, 'Name of signer', 'Bosun');
    await press(page, 'Sign');
    await signAndConfirm(page);
    await expect(page.getByRole('img', { name: 'Signature of Bosun' })).toBeVisible();
    await expectFinished(page, 'delivery-note-offline');

    await goOnline(page);
    await expect
      .poll(() => supplier.get(`/orders/${order.id}`))
      .toMatchObject({
        expectedOn: inDays(4),
        deliveryNotes: [{ signedBy: 'supplier_phone', differences: [], lines: [{ qtyDelivered: '12' }] }],
        timeline: expect.arrayContaining([expect.objectContaining({ contact: 'Launch 7' })]),
      });
  },
);

test('a buyer cancels an order, and carries all of it into a draft', { tag: '@anyWidth' }, async ({ openAs }) => {
  const { owner, order } = await placeDeckOrder();
  const page = await openAs(owner, `/orders/${order.id}`);
  await menuAction(page, 'Cancel order');
  await fill(sheet(page), 'Reason', 'The call is off');
  await confirmWith(page, 'Cancel order');
  await expect(text(page, 'Order cancelled')).toBeVisible();
  await expectFinished(page, 'order-cancelled');
  await press(page, 'Carry to next port');
  await expect(page).toHaveURL(/\/requests\//);
  await expect(text(page, RAGS)).toBeVisible();
});

test('crew who have only opened Home sign for a delivery offline', { tag: '@anyWidth' }, async ({ openAs }) => {
  const { owner, supplier, order } = await placeDeckOrder();
  await deliver(supplier, order);
  const page = await openAs(await createColleague(owner, 'crew', order.vesselId));
  await page.waitForFunction(
    (url) => performance.getEntriesByName(url).length > 0,
    `${owner.url}/api/orders/${order.id}`,
  );
  await goOffline(page);

  await press(page, /Sign for a delivery/);
  await press(page, 'Sign');
  await signAndConfirm(page);
  await goOnline(page);

  await expect.poll(async () => (await owner.get(`/orders/${order.id}`)).unsignedNoteCount).toBe(0);
});
