import { beforeAll, expect, it } from 'vitest';
import { createCharterer, createOwner } from '#test/accounts.js';
import { createFixture, fixOffer, laycan, listVessel, offerVessel, requestCharter } from '#test/charter.js';
import { pdfText } from '#test/pdfText.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';
import { openFixturesOf } from './commands/endOpenCharters.js';

useServer();

let owner, charterer, otherCharterer;
beforeAll(async () => {
  [owner, charterer] = [await createOwner(), await createCharterer()];
  otherCharterer = await createCharterer({ name: 'Baltic Timber Traders' });
});

const statusAt = async (account, path) => (await account.get(path)).status;
const vesselStatus = ({ id }) => statusAt(owner, `/vessels/${id}`);

function nextMarch(from, to) {
  const year = new Date().getUTCFullYear() + 1;
  return { laycanFrom: `${year}-03-${from}`, laycanTo: `${year}-03-${to}` };
}

it('declines the other offer, fixes the request and the listing, and charters the vessel', async () => {
  const rival = await createOwner({ name: 'Aegean Bulk' });
  const vessel = await createVessel(owner, { status: 'idle' });
  const listing = await listVessel(owner, vessel);
  const request = await requestCharter(charterer);
  const path = `/charter-requests/${request.id}`;
  const offer = await offerVessel(owner, request, vessel, { rate: '13731.19' });
  await offerVessel(rival, request, await createVessel(rival, { name: 'Meltemi' }));
  const fixture = await fixOffer(charterer, offer);

  expect((await charterer.get(`${path}/offers`)).items).toMatchObject([
    { id: offer.id, status: 'fixed' },
    { status: 'declined' },
  ]);
  expect(await charterer.get(path)).toMatchObject({ status: 'fixed', fixtureId: fixture.id });
  expect(await statusAt(owner, `/charter-listings/${listing.id}`)).toBe('fixed');
  expect(await vesselStatus(vessel)).toBe('chartered');
  expect(await openFixturesOf(vessel.id)).toEqual([{ id: fixture.id, reference: fixture.reference }]);
  await expect(owner.patch(`/vessels/${vessel.id}`, { status: 'idle' })).rejects.toMatchObject({ status: 409 });

  const seenByRival = JSON.stringify(
    await Promise.all([path, `${path}/offers`, '/charter-offers', '/notifications'].map(rival.get)),
  );
  expect(seenByRival).toContain('Your offer was not chosen');
  expect(seenByRival).not.toMatch(new RegExp(`Nordkapp|Polar Tern|13731\\.19|${owner.company.id}|${fixture.id}`));
});

it('fixed for 10–15 March, a vessel cannot be fixed for 15–20 March but can for 16–20 March', async () => {
  const vessel = await createVessel(owner);
  await createFixture(charterer, owner, vessel, nextMarch(10, 15));
  const clash = await offerVessel(owner, await requestCharter(otherCharterer, nextMarch(15, 20)), vessel);
  const { items } = await otherCharterer.get(`/charter-requests/${clash.requestId}/offers`);
  expect(items).toMatchObject([{ obstacle: expect.stringContaining('already fixed'), actions: [] }]);
  await expect(fixOffer(otherCharterer, clash)).rejects.toMatchObject({ status: 409 });
  expect(await createFixture(otherCharterer, owner, vessel, nextMarch(16, 20))).toMatchObject({ status: 'fixed' });
});

const outcomesOf = async (calls) => (await Promise.allSettled(calls)).map(({ reason }) => reason?.status ?? 200).sort();

it('leaves one winner when two charterers fix one vessel at once', async () => {
  for (let round = 0; round < 3; round += 1) {
    const vessel = await createVessel(owner);
    const first = await offerVessel(owner, await requestCharter(charterer, nextMarch(10, 15)), vessel);
    const second = await offerVessel(owner, await requestCharter(otherCharterer, nextMarch(15, 20)), vessel);
    expect(await outcomesOf([fixOffer(charterer, first), fixOffer(otherCharterer, second)])).toEqual([200, 409]);
    expect((await owner.get(`/vessels/${vessel.id}/charters`)).total).toBe(1);
  }
});

it('leaves one winner when two offers on one request are fixed at once', async () => {
  const request = await requestCharter(charterer);
  const vessels = [await createVessel(owner), await createVessel(owner)];
  const offers = await Promise.all(vessels.map((vessel) => offerVessel(owner, request, vessel)));
  expect(await outcomesOf(offers.map((offer) => fixOffer(charterer, offer)))).toEqual([200, 409]);
  expect((await Promise.all(vessels.map(vesselStatus))).sort()).toEqual(['active', 'chartered']);
});

it('does not fix an offer through another request', async () => {
  const offer = await offerVessel(owner, await requestCharter(otherCharterer), await createVessel(owner));
  const { id: requestId } = await requestCharter(charterer);
  await expect(fixOffer(charterer, { ...offer, requestId })).rejects.toMatchObject({ status: 404 });
});

it.each(['idle', 'active'])('gives a vessel back its status, %s, when its last fixture ends', async (status) => {
  const vessel = await createVessel(owner, { status });
  const first = await createFixture(charterer, owner, vessel, laycan(10, 15));
  const second = await createFixture(charterer, owner, vessel, laycan(40, 45));
  await charterer.post(`/fixtures/${first.id}/complete`);
  expect(await vesselStatus(vessel)).toBe('chartered');
  await owner.post(`/fixtures/${second.id}/cancel`, { reason: 'Dry dock' });
  expect(await vesselStatus(vessel)).toBe(status);
  await expect(owner.post(`/fixtures/${second.id}/complete`)).rejects.toMatchObject({ status: 409 });
  await expect(createFixture(charterer, owner, vessel, laycan(10, 15))).rejects.toMatchObject({ status: 409 });
});

it('opens the request again when a fixture is cancelled, and frees its laycan', async () => {
  const vessel = await createVessel(owner);
  const { id, requestId } = await createFixture(charterer, owner, vessel);
  await expect(charterer.post(`/fixtures/${id}/cancel`, {})).rejects.toMatchObject({ status: 422 });
  const cancelled = await charterer.post(`/fixtures/${id}/cancel`, { reason: 'Rate disputed' });
  expect(cancelled.timeline).toMatchObject([{ action: 'fixed' }, { action: 'cancelled', reason: 'Rate disputed' }]);
  const request = await charterer.get(`/charter-requests/${requestId}`);
  expect(request).toMatchObject({ status: 'open', fixtureId: null, liveOffers: 0 });
  expect(await fixOffer(charterer, await offerVessel(owner, request, vessel, { rate: '13000' }))).toMatchObject({
    rate: '13000.00',
  });
  expect(await owner.get(`/fixtures/${id}`)).toMatchObject({ status: 'cancelled', rate: '14500.00' });
});

it('gives both sides a recap with contacts, which a later change to the vessel leaves alone', async () => {
  const vessel = await createVessel(owner);
  const { id, reference } = await createFixture(charterer, owner, vessel, { durationDays: 30 });
  await owner.patch(`/vessels/${vessel.id}`, { name: 'Renamed' });
  const facts = [
    reference,
    'Polar Tern',
    'Santos',
    'USD 14,500.00',
    'USD 435,000.00',
    'NYPE 2015',
    owner.user.email,
    charterer.user.email,
  ];
  for (const account of [owner, charterer]) {
    const printed = (await pdfText(await account.get(`/fixtures/${id}/pdf`))).replace(/\s/g, '');
    for (const fact of facts) expect(printed).toContain(fact.replace(/\s/g, ''));
  }
});
