import { createColleague, createForwarder, createOwner, createStaff } from '#test/accounts.js';
import { signFor } from '#test/deliveries.js';
import { pdfFile, photoFile } from '#test/files.js';
import { createShipment } from '#test/freight.js';
import { deliver, invoiceNote, placeOrder } from '#test/supply.js';
import { raiseDispute } from '#test/tickets.js';
import {
  button,
  choose,
  chooseFile,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goOffline,
  goOnline,
  isDesk,
  menuAction,
  press,
  sheet,
  test,
  text,
} from './support/index.js';

const MIN_TABLET_WIDTH = 744;

/** A phone shows either a ticket's record or its messages. */
async function selectTicketView(page, name) {
  if (page.viewportSize().width < MIN_TABLET_WIDTH) await page.getByRole('radio', { name }).click();
}

test('acceptance check 12: a dispute on a delivered order sets it to disputed, and staff see the linked ticket', async ({
  openAs,
}) => {
  const { owner, supplier, order } = await placeOrder();
  const note = await deliver(supplier, order);
  await signFor(await createColleague(owner, 'crew', order.vesselId), order, [7, 4], { deliveryNoteId: note.id });

  const page = await openAs(owner, `/orders/${order.id}`);
  await press(page, 'Dispute');
  await press(page, 'Short delivery');
  await fill(page, 'What happened?', 'The note says ten, and the ship counted seven.');
  await expectFinished(page, 'dispute-form');
  await press(page, 'Raise dispute');
  await confirmWith(page, 'Raise dispute');
  await press(page, new RegExp(`^Order ${order.reference}`));
  await expect(text(page, 'In dispute')).toBeVisible();
  expect((await supplier.get(`/orders/${order.id}`)).status).toBe('disputed');
  await press(page, 'Open dispute');

  const desk = await openAs(await createStaff(), '/');
  await press(desk, /Short delivery/);
  await expect(text(desk, 'The note says ten, and the ship counted seven.')).toBeVisible();
  await selectTicketView(desk, 'Order');
  await expect(desk.getByRole('img', { name: 'Signature of Chief Officer' })).toBeVisible();
  await expectFinished(desk, 'console-dispute');
  await press(desk, 'Rule');
  await fill(sheet(desk), 'Ruling', 'The ship’s count stands. The supplier corrects its note to seven.');
  await expect(sheet(desk).getByRole('radio', { name: /^Cancel/ })).toBeDisabled();
  await press(sheet(desk), 'Give ruling');
  await press(desk.getByRole('dialog', { name: /^Give this ruling/ }), 'Give ruling');

  await expect(text(page, 'The order goes on from where it was.')).toBeVisible();
  await expectFinished(page, 'dispute-ruled');
  expect((await supplier.get(`/orders/${order.id}`)).status).toBe('delivered');
});

test('a ruling credits an invoice', { tag: '@anyWidth' }, async ({ openAs }) => {
  const { owner, supplier, order } = await placeOrder();
  const invoice = await invoiceNote(supplier, await deliver(supplier, order));
  const ticket = await raiseDispute(owner, 'order', order, { subject: 'Wrong invoice' });

  const desk = await openAs(await createStaff(), `/staff/disputes/${ticket.id}`);
  await press(desk, 'Rule');
  await fill(sheet(desk), 'Ruling', 'Three were damaged.');
  await choose(desk, 'Credit note', invoice.reference);
  await fill(desk, 'Amount to credit', '37,5');
  await expectFinished(desk, 'console-ruling');
  await press(sheet(desk), 'Give ruling');
  await expect(text(sheet(desk), 'USD 37.50')).toBeVisible();
  await confirmWith(desk, 'Give ruling');
  await expect(text(desk, /credits USD 37\.50/)).toBeVisible();
  expect((await owner.get(`/invoices/${invoice.id}`)).amountDue).toBe('137.50');
});

test(
  'a shipment’s dispute waits offline, and staff then see its documents',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    const shipper = await createOwner();
    const shipment = await createShipment(shipper, await createForwarder(), { status: 'arrived' });
    await shipper.upload(`/shipments/${shipment.id}/documents`, await pdfFile('Survey report'));
    const page = await openAs(shipper, `/shipments/${shipment.id}`);
    await expect(text(page, 'Survey report.pdf')).toBeVisible();

    await goOffline(page);
    await menuAction(page, 'Dispute');
    await press(page, 'Damaged cargo');
    await fill(page, 'What happened?', 'The crate was crushed.');
    await press(page, 'Raise dispute');
    await confirmWith(page, 'Raise dispute');
    await expect(text(page, 'The crate was crushed.')).toBeVisible();
    await expectFinished(page, 'dispute-unsent');
    await press(page, 'Back');
    await expect(text(page, /nothing is frozen/)).toBeVisible();
    await goOnline(page);
    await expect(text(page, 'In dispute')).toBeVisible();

    const desk = await openAs(await createStaff(), '/staff/disputes');
    await expect(button(desk, /Damaged cargo/)).toBeVisible();
    await expectFinished(desk, 'console-disputes');
    await press(desk, /Damaged cargo/);
    await expect(text(desk, 'Survey report.pdf')).toBeVisible();
    await expectFinished(desk, 'console-shipment');
    await press(desk, /Survey report\.pdf/);
    await expect(desk.frameLocator('iframe').getByText('Survey report', { exact: true })).toBeVisible();
  },
);

test('a ticket with a photo is answered live, and resolved', async ({ openAs }) => {
  const page = await openAs(await createOwner(), '/tickets');
  await press(page, 'Ask support');
  await fill(page, 'Subject', 'The import misses a sheet');
  await fill(page, 'What happened?', 'Our requisition has two sheets.');
  await chooseFile(page, isDesk(page) ? 'Add a file' : 'File', await photoFile());
  await press(page, 'Send ticket');
  await expect(text(page, 'Waiting for our staff.')).toBeVisible();

  const desk = await openAs(await createStaff(), '/staff/tickets');
  await press(desk, /The import misses a sheet/);
  await expect(button(desk, /^Pallet\.jpg/)).toBeVisible();
  await fill(desk, 'Message', 'Choose the other sheet in the preview.');
  await press(desk, 'Send');
  await expect(text(page, 'Choose the other sheet in the preview.')).toBeVisible();
  await expectFinished(desk, 'console-ticket');
  await expectFinished(page, 'ticket');

  await press(desk, 'Resolve');
  await fill(sheet(desk), 'Closing message', 'Glad that it works.');
  await press(sheet(desk), 'Resolve ticket');
  await expect(text(page, 'A new message opens it again.')).toBeVisible();
  await press(page, 'Back');
  await expect(button(page, /The import misses a sheet/)).toBeVisible();
  await expectFinished(page, 'tickets');
});
