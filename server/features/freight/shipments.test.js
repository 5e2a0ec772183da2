import { beforeAll, expect, it } from 'vitest';
import { authenticate } from '#features/accounts/sessions.js';
import { inTransaction } from '#platform/database/transaction.js';
import { createForwarder, createOwner, createStaff } from '#test/accounts.js';
import { photoFile } from '#test/files.js';
import { createShipment, quoteFreight } from '#test/freight.js';
import { getPoints } from '#test/rewards.js';
import { inDays } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { freezeShipment, ruleOnShipment } from './commands/disputeShipment.js';

useServer();

let shipper, forwarder, staff;
beforeAll(async () => {
  shipper = await createOwner();
  forwarder = await createForwarder({ timeZone: 'Asia/Singapore' });
  staff = await createStaff();
});

const report = (account, { id }, status, details) =>
  account.call('POST', `/shipments/${id}/milestones`, { body: { status, ...details } });
const read = (account, { id }) => account.get(`/shipments/${id}`);

async function runAs(account, command, ...args) {
  const actor = await authenticate(account.token);
  return inTransaction(() => command(actor, ...args));
}

it('moves forward only: the forwarder moves it and the shipper closes it', async () => {
  const shipment = await createShipment(shipper, forwarder);
  expect(shipment.reference).toMatch(/^SHP-\d{4}-0001$/);
  for (const [account, status, answer] of [
    [shipper, 'picked_up', 403],
    [forwarder, 'in_transit', 201],
    [forwarder, 'picked_up', 409],
    [shipper, 'closed', 409],
    [forwarder, 'disputed', 422],
    [forwarder, 'delivered', 201],
    [forwarder, 'delivered', 409],
    [forwarder, 'closed', 403],
    [shipper, 'closed', 201],
  ]) {
    expect([status, (await report(account, shipment, status)).status]).toEqual([status, answer]);
  }
  const { milestones } = await read(shipper, shipment);
  expect(milestones.map(({ status }) => status)).toEqual(['booked', 'in_transit', 'delivered', 'closed']);
});

it('shows milestones by when they happened, not when they were typed', async () => {
  const shipment = await createShipment(shipper, forwarder);
  const day = inDays(3);
  await report(forwarder, shipment, 'in_transit', { at: `${day}T09:00:00Z`, place: 'Dubai' });
  const { body } = await report(forwarder, shipment, 'in_transit', {
    at: `${day}T10:00`,
    place: 'Frankfurt',
    note: 'Departed',
  });
  expect(body.milestones).toMatchObject([
    { status: 'booked' },
    { place: 'Frankfurt', note: 'Departed', at: `${day}T02:00:00.000Z` },
    { place: 'Dubai' },
  ]);
});

it.each(['soon', '2027-02-30T10:00', '0000-01-01T00:00:00Z', '2027-03-10T10:00+99:99', 7])(
  'refuses the time %s',
  async (at) => {
    expect((await report(forwarder, await createShipment(shipper, forwarder), 'arrived', { at })).status).toBe(422);
  },
);

it('announces a new ETA once, and finds the shipment by its document number', async () => {
  const shipment = await createShipment(shipper, forwarder);
  const eta = `${inDays(9)}T06:00`;
  await forwarder.patch(`/shipments/${shipment.id}`, { eta });
  await forwarder.patch(`/shipments/${shipment.id}`, { eta, documentNumber: '020-12345675' });
  await expect(shipper.patch(`/shipments/${shipment.id}`, { eta })).rejects.toMatchObject({ status: 403 });
  const news = (await shipper.get('/notifications')).items.filter(({ linkedId }) => linkedId === shipment.id);
  expect(news).toMatchObject([{ title: expect.stringMatching(/^New ETA.*06:00$/) }]);
  expect((await shipper.get('/shipments?q=12345675&status=under_way&mode=air')).items).toMatchObject([
    { id: shipment.id, eta },
  ]);
  expect((await shipper.get('/shipments?q=12345675&status=closed')).total).toBe(0);
});

it('can be cancelled until it is picked up, which opens its request again and takes back the points', async () => {
  const buyer = await createOwner();
  const shipment = await createShipment(buyer, forwarder);
  const cancel = ({ id }) => forwarder.post(`/shipments/${id}/cancel`, { reason: 'No space' });
  expect(await cancel(shipment)).toMatchObject({ status: 'cancelled', actions: [] });
  expect(await getPoints(buyer)).toBe(0);
  const quote = await quoteFreight(forwarder, { id: shipment.requestId });
  const second = await buyer.post(`/freight-quotes/${quote.id}/accept`);
  expect(await getPoints(buyer)).toBe(20);
  await report(forwarder, second, 'picked_up');
  await expect(cancel(second)).rejects.toMatchObject({ status: 409 });
});

it('takes only documents in a dispute, and shows them to staff only then', async () => {
  const shipment = await createShipment(shipper, forwarder, { status: 'arrived' });
  const photo = await photoFile();
  const upload = () => shipper.upload(`/shipments/${shipment.id}/documents`, photo, { kind: 'photo' });
  const { id } = await upload();
  const staffFetch = async () => (await staff.call('GET', `/documents/${id}/file`)).status;
  expect(await forwarder.get(`/documents/${id}/file`)).toEqual(photo.bytes);
  expect(await staffFetch()).toBe(404);

  await runAs(shipper, freezeShipment, shipment.id);
  expect(await read(forwarder, shipment)).toMatchObject({ status: 'disputed', actions: [] });
  await expect(runAs(forwarder, freezeShipment, shipment.id)).rejects.toMatchObject({ status: 409 });
  expect((await report(forwarder, shipment, 'delivered')).status).toBe(409);
  await expect(shipper.delete(`/documents/${id}`)).rejects.toMatchObject({ status: 409 });
  expect(await upload()).toMatchObject({ kind: 'photo' });
  expect(await staffFetch()).toBe(200);

  await runAs(staff, ruleOnShipment, shipment.id, { outcome: 'resume', ruling: 'Carry on.' });
  expect(await read(shipper, shipment)).toMatchObject({ status: 'arrived' });
  expect(await staffFetch()).toBe(404);
});

it.each([
  ['in_transit', 'close', 'closed'],
  ['in_transit', 'cancel', 'cancelled'],
  ['delivered', 'cancel', 409],
])('a dispute over a shipment that is %s, ruled %s, gives %s', async (status, outcome, result) => {
  const { id } = await createShipment(shipper, forwarder, { status });
  await runAs(forwarder, freezeShipment, id);
  const ruled = await runAs(staff, ruleOnShipment, id, { outcome, ruling: 'So ruled.' }).catch((refusal) => refusal);
  expect(ruled.status).toBe(result);
});

it('pages what a company ships and what it carries as one list, newest first', async () => {
  const both = await createForwarder();
  const made = [
    await createShipment(both, forwarder),
    await createShipment(shipper, both),
    await createShipment(both, forwarder),
  ];
  const [oldest, middle, newest] = made.map(({ id }) => ({ id }));
  expect(await both.get('/shipments?pageSize=2')).toMatchObject({ total: 3, items: [newest, middle] });
  expect(await both.get('/shipments?pageSize=2&page=2')).toMatchObject({ total: 3, items: [oldest] });
});
