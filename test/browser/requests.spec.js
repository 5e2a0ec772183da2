import fs from 'node:fs/promises';
import { createOwner, createSupplier } from '#test/accounts.js';
import { inDays, sendQuote } from '#test/supply.js';
import { createVessel } from '#test/vessels.js';
import { pushesFile } from '../../dev/localPushSender.js';
import { fillSignUpForm } from './support/accountSteps.js';
import { submitVesselForm } from './support/fleetSteps.js';
import {
  button,
  choose,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goOffline,
  goOnline,
  goTo,
  menuAction,
  pickDay,
  press,
  sheet,
  test,
  text,
} from './support/index.js';
import { addFromCatalogue, sendDraft, startRequest, typeLine } from './support/requestSteps.js';

test.use({ serverSettings: { HAWSER_PUSH_MODULE: 'dev/localPushSender.js' } });

test('acceptance check 3: a request with two catalogue lines is sent, and the invited supplier gets a push', async ({
  openAs,
}) => {
  const [owner, supplier] = [await createOwner(), await createSupplier({ supplyPorts: ['SGSIN'] })];
  const other = await createSupplier({ name: 'Maas & Tuas Chandlers and General Marine Contractors Limited' });
  await supplier.patch('/me', { pushToken: 'chandlers-phone' });
  await createVessel(owner);
  const page = await openAs(owner);

  await startRequest(page, { port: 'Singapore', requiredBy: inDays(9), suppliers: [supplier.company.name] });
  const items = await addFromCatalogue(page, owner, [
    ['bow shackle 16 mm', '12'],
    ['cotton rags', '12,5'],
  ]);
  await expectFinished(page, 'request-editor');
  const id = await sendDraft(page);

  const rfq = await supplier.get(`/rfqs/${id}`);
  expect(rfq).toMatchObject({ status: 'sent', port: 'SGSIN', requiredBy: inDays(9), openToAll: false });
  expect(rfq.lines).toMatchObject([
    { itemCode: items[0].code, qty: '12' },
    { itemCode: items[1].code, qty: '12.5' },
  ]);
  await expect
    .poll(() => fs.readFile(pushesFile(), 'utf8').then(JSON.parse, () => ({})))
    .toMatchObject({ token: 'chandlers-phone', notification: { linkedType: 'rfq', linkedId: id } });

  await test.step('after Send: invite, see who quoted, ask a question', async () => {
    await press(page, 'Invite suppliers');
    await choose(page, 'Suppliers', [other.company.name]);
    await expectFinished(page, 'request-invite');
    await press(page, 'Invite 1 supplier');
    await sendQuote(supplier, rfq);
    await expect(button(page, 'See the quote')).toBeVisible();
    await expect(text(page, 'Not opened yet')).toBeVisible();
    await expectFinished(page, 'request');

    await press(page, `Messages with ${supplier.company.name}`);
    await fill(page, 'Message', 'With a certificate?');
    await press(page, 'Send');
    await expect.poll(async () => (await supplier.get(`/rfqs/${id}`)).unreadMessages).toBe(1);
    await press(page, 'Back');
  });

  await test.step('cancel, and request again', async () => {
    await menuAction(page, /^Cancel request/);
    await confirmWith(page, 'Cancel request');
    await press(page, 'Request again');
    await pickDay(page, 'Required by', inDays(20));
    const again = await owner.get(`/rfqs/${await sendDraft(page)}`);
    expect(again).toMatchObject({ requiredBy: inDays(20), lines: [{ qty: '12' }, { qty: '12.5' }] });
    expect((await owner.get(`/rfqs/${id}`)).status).toBe('cancelled');
    await goTo(page, 'Requests');
    await expect(text(page, again.reference)).toBeVisible();
    await expectFinished(page, 'requests');
  });
});

test(
  'acceptance check 10: a vessel and its request, made and sent offline, wait through a reload and go once',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    const [owner, supplier] = [await createOwner(), await createSupplier({ name: 'Maas', supplyPorts: ['NLRTM'] })];
    const page = await openAs(owner, '/fleet');
    await expect(text(page, 'No vessels yet')).toBeVisible();
    await goOffline(page);

    await press(page, 'Add your first vessel');
    await submitVesselForm(page, { name: 'Polar Tern', imo: '9074729', type: 'Bulk carrier', deadweight: '63500' });
    await expect(button(page, 'Save vessel')).toBeHidden();
    await startRequest(page, { port: 'Rotterdam', requiredBy: inDays(9) });
    await typeLine(page, 'Seal kit for hatch cylinder', '2');
    const id = await sendDraft(page);
    await expect(text(page, /^Waiting to send$/)).toBeVisible();

    await page.reload();
    await expect(text(page, /^Waiting to send$/)).toBeVisible();
    await expect(text(page, 'Seal kit for hatch cylinder')).toBeVisible();
    await expectFinished(page, 'request-offline');
    expect((await owner.get('/rfqs')).total).toBe(0);

    await goOnline(page);
    await expect(button(page, 'Invite suppliers')).toBeVisible();
    expect((await owner.get('/vessels')).items).toMatchObject([{ imo: '9074729' }]);
    expect((await owner.get('/rfqs')).items).toMatchObject([{ id, status: 'sent', port: 'NLRTM', lineCount: 1 }]);
    expect((await supplier.get('/notifications')).items).toMatchObject([{ linkedId: id }]);
  },
);

test(
  'where nobody serves the port, the link brings a chandler through sign-up to the request',
  { tag: '@anyWidth' },
  async ({ openAs, page: newcomer }) => {
    const owner = await createOwner();
    await createVessel(owner);
    const page = await openAs(owner);
    await startRequest(page, { port: 'Durban', requiredBy: inDays(9) });
    await typeLine(page, 'Seal kit for hatch cylinder', '2');
    await press(page, 'Send request');
    await expect(text(sheet(page), 'No supplier on Hawser serves Durban yet')).toBeVisible();
    await confirmWith(page, 'Send and get the link');
    const link = await text(page, /\/invited\//).textContent();
    await expectFinished(page, 'request-nobody');

    await newcomer.goto(link);
    await expect(text(newcomer, 'Nordkapp Shipping asks for your quote')).toBeVisible();
    await expectFinished(newcomer, 'request-invitation');
    await press(newcomer, 'Create an account');
    await fillSignUpForm(newcomer, 'Sales Desk', 'sales@example.com');
    await press(newcomer, 'Create account');
    await fill(newcomer, 'Company name', 'Natal Ship Supply');
    await newcomer.getByRole('checkbox', { name: /^Supplier/ }).click();
    await choose(newcomer, 'Country', 'South Africa');
    await press(newcomer, 'Start using Hawser');

    await expect(text(newcomer, 'Seal kit for hatch cylinder')).toBeVisible();
    await expect(text(page, /Came by your link/)).toBeVisible();
  },
);
