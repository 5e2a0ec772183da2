import { createColleague, createOwner } from '#test/accounts.js';
import { photoFile } from '#test/files.js';
import { createPortCall, stay } from '#test/portCalls.js';
import { inDays } from '#test/supply.js';
import { createVessel } from '#test/vessels.js';
import { placeDeckOrder, RAGS, SHACKLE } from './support/deckOrder.js';
import {
  button,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goOffline,
  goOnline,
  goTo,
  press,
  test,
  text,
} from './support/index.js';
import { movePortCall } from './support/fleetSteps.js';
import { addPhoto, deliverOrder, signAndConfirm } from './support/orderSteps.js';

test('the ship comes early: a part is delivered and signed for offline, and the rest follows her', async ({
  openAs,
}) => {
  const owner = await createOwner();
  const vessel = await createVessel(owner);
  const call = await createPortCall(owner, vessel, { berth: 'Eastern Anchorage', agent: 'Keppel Straits Agencies' });
  await createPortCall(owner, vessel, { port: 'ZADUR', ...stay(24, 26) });
  const { supplier, order } = await placeDeckOrder({ owner, request: { vesselId: vessel.id, portCallId: call.id } });
  await supplier.post(`/orders/${order.id}/confirm`, { expectedOn: inDays(5) });
  const itsCard = new RegExp(order.reference);

  const office = await openAs(owner, `/fleet/${vessel.id}`);
  await movePortCall(office, 'Singapore', inDays(1));
  await goTo(office, 'Orders');
  await press(office, 'At risk');
  await expect(button(office, itsCard)).toBeVisible();
  await expectFinished(office, 'orders');
  await press(office, itsCard);
  await expect(text(office, 'This order will miss the ship')).toBeVisible();

  // The crew have seen only the list when their link goes.
  const ship = await openAs(await createColleague(owner, 'crew', vessel.id), '/orders');
  await expect(button(ship, itsCard)).toBeVisible();
  await ship.waitForLoadState('networkidle');
  await goOffline(ship);

  const chandler = await openAs(supplier, `/orders/${order.id}`);
  await expect(text(chandler, 'Keppel Straits Agencies')).toBeVisible();
  await deliverOrder(chandler, { [RAGS]: '100' });
  await expect(text(office, '1 of 2 lines on board')).toBeVisible();
  await expectFinished(office, 'order');

  await press(ship, itsCard);
  await expect(text(ship, SHACKLE)).toBeVisible();
  await expect(ship.locator('body')).not.toContainText(/USD|8\.40/);
  await press(ship, 'Sign for delivery');
  await fill(ship, `Received: ${RAGS}`, '100');
  const photo = await photoFile();
  await addPhoto(ship, photo);
  await expect(text(ship, photo.name)).toBeVisible();
  await expectFinished(ship, 'sign');
  await press(ship, 'Sign');
  await confirmWith(ship, 'Confirm receipt');
  await expect(text(ship, 'Sign in the box.')).toBeVisible();
  await expectFinished(ship, 'signature');
  await signAndConfirm(ship);
  await press(ship, /Signed by the ship/);
  await expect(text(ship, photo.name)).toBeVisible();
  await ship.reload();
  await expect(text(ship, photo.name)).toBeVisible();
  await expect(text(ship, 'Waiting to send')).toBeVisible();
  await expectFinished(ship, 'receipt-offline');
  await goOnline(ship);

  await press(office, /Delivery note.*Signed by the ship/);
  await expect(office.getByRole('img', { name: 'Signature of Chief Officer' })).toBeVisible();
  await expect(text(office, photo.name)).toBeVisible();
  await expectFinished(office, 'delivery-note-signed');
  const { receipts } = await owner.get(`/orders/${order.id}`);
  const { items: photos } = await owner.get(`/receipts/${receipts[0].id}/documents`);
  expect([receipts.length, photos.length]).toEqual([1, 1]);
  expect(await owner.get(`/documents/${photos[0].id}/file`)).toEqual(photo.bytes);

  await press(office, 'Back');
  await press(office, 'Carry to Durban');

  await expectFinished(office, 'carry-over');
  await confirmWith(office, 'Close and carry over');
  await expect(office).toHaveURL(/\/requests\//);
  const closed = await owner.get(`/orders/${order.id}`);
  expect(closed).toMatchObject({ status: 'delivered', total: '260.80', atRisk: false });
  expect(await owner.get(`/rfqs/${closed.carryOverRfqId}`)).toMatchObject({
    port: 'ZADUR',
    lines: [{ description: RAGS, qty: '25' }],
  });
});
