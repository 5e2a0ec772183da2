import { beforeAll, expect, it } from 'vitest';
import { addDays, daysFromNow } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { authenticate } from '#features/accounts/sessions.js';
import { Company } from '#models/accounts.js';
import { inTransaction } from '#platform/database/transaction.js';
import { createForwarder, createOwner } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { createShipment, quoteFreight, requestFreight } from '#test/freight.js';
import { getPoints } from '#test/rewards.js';
import { inDays } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { endOpenFreight } from './commands/endOpenFreight.js';
import { summariseFreight } from './summary.js';

useServer();

let shipper, delta, meridian;
beforeAll(async () => {
  shipper = await createOwner();
  delta = await createForwarder();
  meridian = await createForwarder({ name: 'Meridian Logistics' });
});

const quotesOf = (account, request) => account.get(`/freight-requests/${request.id}/quotes`);
const statusesOf = async (account, request) => (await quotesOf(account, request)).items.map(({ status }) => status);
const accept = (account, quote) => account.call('POST', `/freight-quotes/${quote.id}/accept`);
const idsIn = async (account, path) => (await account.get(path)).items.map(({ id }) => id);

it.each([
  ['100', '1.2', '200'],
  ['250.5', '1.2', '250.5'],
])('charges %s kg and %s m³ of air freight as %s kg', async (weightKg, volumeM3, chargeableWeightKg) => {
  expect(await requestFreight(shipper, { weightKg, volumeM3 })).toMatchObject({ chargeableWeightKg });
});

it('reports a missing volume together with other missing fields', async () => {
  await expect(requestFreight(shipper, { weightKg: null, volumeM3: null })).rejects.toMatchObject({
    fields: { weightKg: 'This is required.', volumeM3: 'This is required.' },
  });
});

it('takes full containers without a volume, and finds a port by its name', async () => {
  const load = {
    mode: 'ocean',
    containerType: '40HC',
    containerCount: 2,
    volumeM3: null,
    incoterm: 'CIF',
    dangerousGoods: true,
  };
  const request = await requestFreight(shipper, { ...load, origin: 'nl rtm' });
  expect(request).toMatchObject({ ...load, origin: 'NLRTM', originName: 'Rotterdam', chargeableWeightKg: null });
  expect(await idsIn(shipper, '/freight-requests?q=rotterdam&mode=ocean')).toEqual([request.id]);
});

it.each([
  [{ mode: 'pipeline' }, 'mode'],
  [{ weightKg: 0 }, 'weightKg'],
  [{ volumeM3: null }, 'volumeM3'],
  [{ containerType: '20GP', containerCount: 1 }, 'containerType'],
  [{ mode: 'rail', containerType: '20GP' }, 'containerCount'],
])('refuses a request with %o', async (fields, field) => {
  await expect(requestFreight(shipper, fields)).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
});

it.each([
  [{ price: '0' }, 'price'],
  [{ price: 'much' }, 'price'],
  [{ price: '10.005' }, 'price'],
  [{ price: '1400.5', currency: 'JPY' }, 'price'],
  [{ currency: 'XYZ' }, 'currency'],
  [{ includes: [] }, 'includes'],
])('refuses a quote with %o', async (fields, field) => {
  const refusal = { status: 422, fields: { [field]: expect.any(String) } };
  await expect(quoteFreight(delta, await requestFreight(shipper), fields)).rejects.toMatchObject(refusal);
});

it('offers a request to those who quote freight, but not to its own company or to mere shippers', async () => {
  const onlyShips = await createForwarder();
  await onlyShips.patch('/company', { quotesFreight: false });
  const request = await requestFreight(delta);
  expect((await meridian.get('/notifications')).items[0]).toMatchObject({ kind: 'freight', linkedId: request.id });
  expect((await onlyShips.get('/notifications')).total).toBe(0);
  await expect(onlyShips.get(`/freight-requests/${request.id}`)).rejects.toMatchObject({ status: 404 });
  expect(await idsIn(delta, '/freight-inbox')).not.toContain(request.id);
  for (const account of [delta, onlyShips])
    await expect(quoteFreight(account, request)).rejects.toMatchObject({ status: 403 });
});

it('moves a request through the forwarder’s inbox', async () => {
  const request = await requestFreight(shipper);
  const inViews = () =>
    Promise.all(
      ['new', 'quoted', 'decided'].map(async (view) =>
        (await idsIn(delta, `/freight-inbox?view=${view}`)).includes(request.id),
      ),
    );
  expect(await inViews()).toEqual([true, false, false]);
  const quote = await quoteFreight(delta, request);
  expect(await inViews()).toEqual([false, true, false]);
  await accept(shipper, quote);
  expect(await inViews()).toEqual([false, false, true]);
});

it('ranks live quotes in the shipper’s currency, never one without a rate, and names what each leaves out', async () => {
  const buyer = await createOwner();
  await buyer.patch('/company', { rates: { EUR: '1.10' } });
  const request = await requestFreight(buyer, { readyDate: inDays(5) });
  await quoteFreight(delta, request, {
    price: 95,
    currency: 'EUR',
    transitDays: 2,
    includes: ['customs', 'main_carriage'],
  });
  await quoteFreight(await createForwarder(), request, { price: 1, transitDays: 1, validUntil: inDays(-1) });
  await quoteFreight(await createForwarder(), request, { price: 20, currency: 'KWD' });
  await quoteFreight(meridian, request, { price: 100, transitDays: 6 });
  expect(await quotesOf(buyer, request)).toMatchObject({
    currency: 'USD',
    missingRates: ['KWD'],
    items: [
      { convertedPrice: '100.00', isCheapest: true, isFastest: false, lacks: ['customs'] },
      { price: '95.00', convertedPrice: '104.50', isCheapest: false, isFastest: true, lacks: [], arrivesOn: inDays(7) },
      { price: '20.000', convertedPrice: null, isCheapest: false },
      { status: 'expired', isCheapest: false, isFastest: false, actions: [] },
    ],
  });
});

it('accepts one quote and rejects the rest, and the loser never learns who won or at what price', async () => {
  const request = await requestFreight(shipper);
  const winner = await quoteFreight(delta, request, { price: '731.19' });
  const loser = await quoteFreight(meridian, request);
  const { body: shipment } = await accept(shipper, winner);
  expect(shipment).toMatchObject({ status: 'booked', freightQuoteId: winner.id, price: '731.19' });
  expect(await statusesOf(shipper, request)).toEqual(['accepted', 'rejected']);
  expect((await accept(shipper, loser)).status).toBe(409);
  await expect(quoteFreight(meridian, request)).rejects.toMatchObject({ status: 409 });

  const paths = [
    '/notifications',
    '/freight-inbox?view=decided',
    `/freight-requests/${request.id}`,
    `/freight-requests/${request.id}/quotes`,
  ];
  const [{ items: notifications }, ...answers] = await Promise.all(paths.map(meridian.get));
  expect(notifications[0].title).toBe('Your quote was not chosen');
  expect(JSON.stringify([notifications[0], answers])).not.toMatch(
    new RegExp(`Delta|731\\.19|${delta.company.id}|${shipment.id}`),
  );
});

it('leaves one winner when two quotes are accepted at once', async () => {
  for (let round = 0; round < 3; round += 1) {
    const request = await requestFreight(shipper);
    const quotes = [await quoteFreight(delta, request), await quoteFreight(meridian, request)];
    const answers = await Promise.all([...quotes, ...quotes].map((quote) => accept(shipper, quote)));
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 409, 409, 409]);
    expect(await statusesOf(shipper, request)).toEqual(['accepted', 'rejected']);
  }
});

it('never books a quote that was revised or withdrawn, and gives its points once', async () => {
  const [forwarder, request] = [await createForwarder(), await requestFreight(shipper)];
  const first = await quoteFreight(forwarder, request);
  const revised = await quoteFreight(forwarder, request, { price: '1600' });
  expect((await quotesOf(shipper, request)).items).toMatchObject([{ id: revised.id }]);
  expect((await accept(forwarder, revised)).status).toBe(403);
  await forwarder.post(`/freight-quotes/${revised.id}/withdraw`);
  for (const quote of [first, revised]) expect((await accept(shipper, quote)).status).toBe(409);
  expect(await getPoints(forwarder)).toBe(5);
});

it.each([
  ['America/Costa_Rica', 1, '05:59:59'],
  ['Asia/Singapore', 0, '15:59:59'],
])('keeps a quote good for a shipper in %s to the last second of its day', async (timeZone, daysLater, utcTime) => {
  const validUntil = inDays(2);
  const lastSecond = `${addDays(validUntil, daysLater)}T${utcTime}Z`;
  const buyer = await createOwner({ timeZone });
  const quote = await quoteFreight(await createForwarder(), await requestFreight(buyer), { validUntil });
  await buyer.patch('/company', { timeZone: 'UTC' });
  setClock(Date.parse(lastSecond) + 1000);
  expect((await accept(buyer, quote)).status).toBe(409);
  setClock(lastSecond);
  expect((await accept(buyer, quote)).status).toBe(201);
});

it('books nothing with a forwarder that is suspended', async () => {
  const forwarder = await createForwarder();
  const quote = await quoteFreight(forwarder, await requestFreight(shipper));
  await inTransaction(() => Company.update({ suspendedAt: new Date() }, { where: { id: forwarder.company.id } }));
  expect((await accept(shipper, quote)).status).toBe(409);
});

it('lets a forwarder that has stopped quoting freight read a request that it quoted', async () => {
  const forwarder = await createForwarder();
  const request = await requestFreight(shipper);
  await quoteFreight(forwarder, request);
  await forwarder.patch('/company', { quotesFreight: false });
  expect(await forwarder.get(`/freight-requests/${request.id}`)).toMatchObject({ ownQuoteStatus: 'sent' });
});

it('sends no request to a company that was set up as a shipper only', async () => {
  const otherShipper = await createForwarder({ quotesFreight: false });
  await requestFreight(shipper);
  expect((await otherShipper.get('/notifications')).items).toEqual([]);
});

it('drops a request from the inbox two weeks after its ready date', async () => {
  const staleRequest = await requestFreight(shipper, { readyDate: inDays(1) });
  const currentRequest = await requestFreight(shipper, { readyDate: inDays(10) });
  setClock(daysFromNow(17));
  const requestIds = await idsIn(delta, '/freight-inbox?view=new');
  expect(requestIds).toContain(currentRequest.id);
  expect(requestIds).not.toContain(staleRequest.id);
});

it('rejects the quotes of a cancelled request', async () => {
  const request = await requestFreight(shipper);
  const quote = await quoteFreight(delta, request);
  expect(await shipper.post(`/freight-requests/${request.id}/cancel`)).toMatchObject({
    status: 'cancelled',
    actions: [],
  });
  expect(await statusesOf(delta, request)).toEqual(['rejected']);
  expect((await accept(shipper, quote)).status).toBe(409);
});

it('ends the open requests and quotes of a company that leaves', async () => {
  const leaver = await createForwarder();
  const [own, quoted] = [await requestFreight(leaver), await requestFreight(shipper)];
  await quoteFreight(leaver, quoted);
  await inTransaction(() => endOpenFreight(leaver.company.id));
  expect(await delta.get(`/freight-requests/${own.id}`)).toMatchObject({ status: 'cancelled' });
  expect(await statusesOf(shipper, quoted)).toEqual(['withdrawn']);
});

it('sums up what is open and what needs the shipper', async () => {
  const buyer = await createOwner();
  const request = await requestFreight(buyer);
  await quoteFreight(delta, request);
  await quoteFreight(meridian, request, { validUntil: inDays(-1) });
  const shipment = await createShipment(buyer, delta, { status: 'delivered' });
  expect(await summariseFreight(await authenticate(buyer.token))).toMatchObject({
    counts: { requests: 1, quotesReceived: 1, quotesSent: 0, toQuote: 0, shipments: 1 },
    needs: [
      { type: 'shipment_to_close', linkedId: shipment.id },
      { type: 'freight_quotes_to_compare', linkedId: request.id, count: 1 },
    ],
  });
});

it('takes quotes from a limited number of forwarders, and always a revision', async () => {
  const request = await requestFreight(shipper);
  await quoteFreight(delta, request);
  for (let count = 1; count < LIMITS.quotingSuppliers; count += 1) await quoteFreight(await createForwarder(), request);
  await expect(quoteFreight(meridian, request)).rejects.toThrow(`at most ${LIMITS.quotingSuppliers}`);
  expect(await quoteFreight(delta, request)).toMatchObject({ status: 'sent' });
});
