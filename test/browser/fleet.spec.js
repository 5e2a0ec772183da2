import { createOwner } from '#test/accounts.js';
import { planCall } from '#test/portCalls.js';
import { inDays, placeOrder } from '#test/supply.js';
import { createVessel } from '#test/vessels.js';
import { movePortCall, pickNewEta, savePortCall } from './support/fleetSteps.js';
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
  goTo,
  pickDay,
  press,
  sheet,
  test,
  text,
} from './support/index.js';

const FLEET_LIST = `Fleet list
IMO NUMBER,Vessel Name,Ship Type,Deadweight Tons
9074729,POLAR TERN,Dry Bulk,"63,500"
9990026,FULMAR BAY,Tanker,"193,049"
9990038,SKUA,,"12,400"
9990041,KITTIWAKE,Containership,"38,200"
,HULL 1207,Tanker,"49,990"`;

test('a fleet list is checked, completed for all rows at once, and added', async ({ openAs }) => {
  const owner = await createOwner();
  await createVessel(owner, { imo: '9074729', status: 'idle' });
  const page = await openAs(owner, '/fleet');
  await press(page, 'Import fleet list');
  await chooseFile(page, 'Choose a file', { name: 'Fleet.csv', mime: 'text/csv', bytes: Buffer.from(FLEET_LIST) });
  await choose(page, 'Flag for the 4 vessels without one', 'Malta');
  await choose(page, 'Type for the vessel without one', 'General cargo');
  await expectFinished(page, 'fleet-import');

  await press(page, /KITTIWAKE/);
  await fill(sheet(page), 'IMO number', '9990040');
  await confirmWith(page, 'Use this vessel');
  await press(page, 'Add 3 vessels');
  await expect(text(page, 'Leave out 1 row?')).toBeVisible();
  expect(await owner.get('/vessels')).toMatchObject({ total: 1 });
  await confirmWith(page, 'Add 3 vessels');

  await expect(text(page, /^4 vessels$/)).toBeVisible();
  expect((await owner.get('/vessels?status=active')).items).toMatchObject([
    { name: 'FULMAR BAY', type: 'tanker', flag: 'MT', dwt: 193049 },
    { name: 'KITTIWAKE', imo: '9990040', flag: 'MT' },
    { name: 'SKUA', type: 'general_cargo' },
  ]);
  await expectFinished(page, 'fleet');
  await page.getByRole('radio', { name: /^Idle/ }).click();
  await expect(button(page, /SKUA/)).toBeHidden();
  await press(page, 'List for charter');
  await expect(page).toHaveURL(/vesselId=/);
});

test('moving a port call shows the order that will miss the ship, on the form, the vessel, Fleet and Home', async ({
  openAs,
}) => {
  const owner = await createOwner();
  const { id } = await createVessel(owner);
  const page = await openAs(owner, `/fleet/${id}`);
  await press(page, 'Add port call');
  await choose(page, 'Port', 'Singapore');
  for (const [label, days] of [
    ['ETA', 5],
    ['ETD', 6],
  ]) {
    await pickDay(page, label, inDays(days));
    await fill(page, `${label}, time`, '0600');
  }
  await savePortCall(page);
  const nextCall = async () => (await owner.get(`/vessels/${id}`)).nextCall;
  await expect.poll(nextCall).toMatchObject({ port: 'SGSIN' });
  const request = { vesselId: id, portCallId: (await nextCall()).id };
  const { order } = await placeOrder({ owner, request, quote: { leadDays: 5 } });
  await expect(text(page, 'Due at Singapore')).toBeVisible();
  await expect(text(page, order.reference)).toBeVisible();

  await pickNewEta(page, 'Singapore', inDays(2));
  await expect(text(page, 'An order will miss the ship')).toBeVisible();
  await expectFinished(page, 'port-call');
  await savePortCall(page);
  await expect.poll(nextCall).toMatchObject({ etd: `${inDays(3)}T06:00` });
  await expect(button(page, /At risk/)).toBeVisible();
  await expectFinished(page, 'vessel');

  await goTo(page, 'Fleet');
  await expect(text(page, '1 order at risk')).toBeVisible();
  await goTo(page, 'Home');
  await expect(button(page, /An order will miss the ship/)).toBeVisible();
  await expectFinished(page, 'home');
});

test(
  'a call that is moved offline shows its risk at once, and is sent later',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    const { owner, vessel, request } = await planCall();
    const { order } = await placeOrder({ owner, request, quote: { leadDays: 5 } });
    const page = await openAs(owner, `/fleet/${vessel.id}`);
    await goOffline(page);
    await movePortCall(page, 'Singapore', inDays(2));
    await expect(button(page, /Singapore.*Waiting to send/)).toBeVisible();
    await expect(text(page, 'An order will miss the ship')).toBeVisible();
    await goOnline(page);
    await expect.poll(() => owner.get(`/orders/${order.id}`)).toMatchObject({ atRisk: true });
  },
);
