import { beforeAll, expect, it } from 'vitest';
import { authenticate } from '#features/accounts/sessions.js';
import { inTransaction } from '#platform/database/transaction.js';
import { createCharterer, createCompany, createOwner } from '#test/accounts.js';
import { createFixture, fixOffer, laycan, listVessel, offerVessel, requestCharter } from '#test/charter.js';
import { setClock } from '#test/clock.js';
import { inDays } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';
import { endOpenCharters, takeVesselOffMarket } from './commands/endOpenCharters.js';
import { summariseCharter } from './summary.js';

useServer();

let owner, charterer;
beforeAll(async () => {
  [owner, charterer] = [await createOwner(), await createCharterer()];
});

const offersOf = async (account, request) => (await account.get(`/charter-requests/${request.id}/offers`)).items;
const isIn = async (path, { id }) => (await charterer.get(path)).items.some((item) => item.id === id);

it('lists only an idle vessel, once, and only while it is idle', async () => {
  const vessel = await createVessel(owner);
  await expect(listVessel(owner, vessel)).rejects.toMatchObject({ status: 409 });
  await owner.patch(`/vessels/${vessel.id}`, { status: 'idle' });
  const answers = await Promise.allSettled([listVessel(owner, vessel), listVessel(owner, vessel)]);
  expect(answers.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  const { listing } = await owner.get(`/vessels/${vessel.id}/charters`);
  const path = `/charter-listings/${listing.id}`;
  expect(await owner.patch(path, { openPort: 'grpir' })).toMatchObject({
    openPortName: 'Piraeus',
    openDate: listing.openDate,
  });
  expect(await isIn('/charter-listings', listing)).toBe(true);

  await owner.patch(`/vessels/${vessel.id}`, { status: 'active' });
  expect(await isIn('/charter-listings', listing)).toBe(false);
  await expect(charterer.get(path)).rejects.toMatchObject({ status: 404 });
  expect(await owner.post(`${path}/withdraw`)).toMatchObject({ status: 'withdrawn', actions: [] });
});

it('filters a listing by the type and size that its vessel has now', async () => {
  const vessel = await createVessel(owner, { status: 'idle', type: 'tanker', dwt: 700 });
  const listing = await listVessel(owner, vessel);
  await owner.patch(`/vessels/${vessel.id}`, { type: 'tug', dwt: 800 });
  expect(await isIn('/charter-listings?type=tug&minDwt=800', listing)).toBe(true);
  expect(await isIn('/charter-listings?maxDwt=700', listing)).toBe(false);
});

it('filters listings by owner', async () => {
  const otherOwner = await createOwner();
  await listVessel(owner, await createVessel(owner, { status: 'idle', dwt: 3000 }));
  const listing = await listVessel(otherOwner, await createVessel(otherOwner, { status: 'idle', dwt: 3000 }));
  const { items } = await otherOwner.get(`/charter-listings?ownerId=${otherOwner.company.id}`);
  expect(items).toMatchObject([{ id: listing.id }]);
});

it('filters both sides of the market by type, size, port and days', async () => {
  const tanker = await createVessel(owner, { type: 'tanker', dwt: 49990, status: 'idle' });
  const listing = await listVessel(owner, tanker, { openDate: inDays(10) });
  const request = await requestCharter(charterer, {
    vesselType: 'tanker',
    minDwt: 45000,
    maxDwt: 52000,
    ...laycan(10, 15),
  });
  for (const [filter, isFound] of [
    [`type=tanker&minDwt=40000&maxDwt=65000&port=BRSSZ&from=${inDays(15)}&to=${inDays(15)}`, true],
    ['type=tug', false],
    ['minDwt=52001', false],
    ['maxDwt=44999', false],
    ['port=SGSIN', false],
    [`to=${inDays(9)}`, false],
  ]) {
    const found = [
      await isIn(`/charter-listings?${filter}`, listing),
      await isIn(`/charter-market?${filter}`, request),
    ];
    expect([filter, ...found]).toEqual([filter, isFound, isFound]);
  }
});

it.each([
  [laycan(15, 10), 'laycanTo'],
  [laycan(-9, -2), 'laycanTo'],
  [{ minDwt: 70001 }, 'maxDwt'],
])('refuses a request with %o', async (fields, field) => {
  await expect(requestCharter(charterer, fields)).rejects.toMatchObject({
    status: 422,
    fields: { [field]: expect.any(String) },
  });
});

it('tells an owner which vessels fit and why the others do not', async () => {
  const fleetOwner = await createOwner();
  await createVessel(fleetOwner, { name: 'Large', dwt: 70001 });
  await createVessel(fleetOwner, { name: 'Small tug', dwt: 49999, type: 'tug' });
  await createVessel(fleetOwner, { name: 'Right', dwt: 70000 });
  await createFixture(charterer, fleetOwner, await createVessel(fleetOwner, { name: 'Busy', dwt: 50000 }));
  const request = await requestCharter(charterer, { vesselType: 'bulk_carrier' });
  const { items } = await fleetOwner.get(`/charter-requests/${request.id}/vessels`);
  expect(items).toMatchObject([
    { name: 'Right', misfits: [], canOffer: true },
    { name: 'Busy', misfits: ['already_fixed'], canOffer: true },
    { name: 'Large', misfits: ['too_large'], canOffer: false },
    { name: 'Small tug', misfits: ['too_small', 'other_type'], canOffer: false },
  ]);
  for (const vessel of items.slice(2))
    await expect(offerVessel(fleetOwner, request, vessel)).rejects.toMatchObject({ status: 422 });
});

it('lets a charterer invite a listed vessel that fits, and tells its owner once', async () => {
  const invited = await createOwner();
  const list = async (fields) =>
    listVessel(invited, await createVessel(invited, { dwt: 180000, status: 'idle' }), fields);
  const [listing, tooLate] = [await list(), await list({ openDate: inDays(16) })];
  const request = await requestCharter(charterer, { minDwt: 170000, maxDwt: 190000 });
  const invite = ({ id }) => charterer.post(`/charter-requests/${request.id}/invitations`, { listingId: id });
  await Promise.all([invite(listing), invite(listing)]);
  await expect(invite(tooLate)).rejects.toMatchObject({ status: 409 });
  expect((await charterer.get(`/charter-requests/${request.id}/listings`)).items).toMatchObject([
    { id: listing.id, isInvited: true },
  ]);
  expect((await invited.get('/notifications')).items.filter(({ title }) => title.includes('invites you'))).toHaveLength(
    1,
  );

  const summary = async () => summariseCharter(await authenticate(invited.token));
  expect((await summary()).needs).toMatchObject([{ type: 'charter_invitation', linkedId: request.id }]);
  await offerVessel(invited, request, listing.vessel);
  expect(await summary()).toMatchObject({ counts: { listings: 2, offersSent: 1 }, needs: [] });
});

it('takes no offer from the company that asked', async () => {
  const operator = await createCompany(['owner', 'charterer']);
  const offer = offerVessel(operator, await requestCharter(operator), await createVessel(operator));
  await expect(offer).rejects.toMatchObject({ status: 403 });
});

it('ranks each basis by itself, in the charterer’s currency, and shows an owner only its own', async () => {
  const [trader, rival] = [await createCharterer(), await createOwner({ name: 'Aegean Bulk' })];
  await trader.patch('/company', { rates: { EUR: '1.10' } });
  const request = await requestCharter(trader, { cargoTonnes: 52000 });
  await offerVessel(rival, request, await createVessel(rival), { rate: '9500', currency: 'EUR' });
  await offerVessel(owner, request, await createVessel(owner), { rate: '10000' });
  await offerVessel(owner, request, await createVessel(owner), { rate: '26.875', rateBasis: 'per_tonne' });
  expect(await offersOf(trader, request)).toMatchObject([
    { convertedRate: '10000.00', isLowest: true, estimatedTotal: null },
    { convertedRate: '10450.00', isLowest: false },
    { convertedRate: '26.875', isLowest: false, estimatedTotal: '1397500.00' },
  ]);
  expect(await offersOf(rival, request)).toMatchObject([{ rate: '9500.00', isLowest: false }]);
  expect(await rival.get(`/charter-requests/${request.id}`)).not.toHaveProperty('liveOffers');
});

it.each([
  ['revised', ({ request, vessel }) => offerVessel(owner, request, vessel, { rate: '15000' })],
  ['withdrawn', ({ offer }) => owner.post(`/charter-offers/${offer.id}/withdraw`)],
  ['expired', () => setClock(`${inDays(3)}T00:00:00Z`)],
  ['of a vessel whose size has changed', ({ vessel }) => owner.patch(`/vessels/${vessel.id}`, { dwt: 9000 })],
  ['of a vessel that is being deleted', ({ vessel }) => inTransaction(() => takeVesselOffMarket(vessel.id))],
  ['on a cancelled request', ({ request }) => charterer.post(`/charter-requests/${request.id}/cancel`)],
])('cannot fix an offer that is %s', async (_, spoil) => {
  const [request, vessel] = [await requestCharter(charterer), await createVessel(owner)];
  const offer = await offerVessel(owner, request, vessel, { validUntil: inDays(2) });
  await spoil({ request, vessel, offer });
  await expect(fixOffer(charterer, offer)).rejects.toMatchObject({ status: 409 });
  expect(await owner.get(`/vessels/${vessel.id}`)).toMatchObject({ status: 'active' });
});

it('takes a request off the market once its laycan has passed', async () => {
  const request = await requestCharter(charterer, laycan(1, 2));
  const offer = await offerVessel(owner, request, await createVessel(owner));
  setClock(`${inDays(3)}T00:00:00Z`);
  expect(await isIn('/charter-market', request)).toBe(false);
  expect(await offersOf(charterer, request)).toMatchObject([{ actions: [] }]);
  await expect(fixOffer(charterer, offer)).rejects.toThrow('laycan of this request has passed');
});

it('reports an offer as expired to its owner once the laycan has passed', async () => {
  const bidder = await createOwner();
  await offerVessel(bidder, await requestCharter(charterer, laycan(1, 2)), await createVessel(bidder));
  setClock(`${inDays(3)}T00:00:00Z`);
  expect((await bidder.get('/charter-offers')).items).toMatchObject([{ status: 'expired' }]);
  expect((await summariseCharter(await authenticate(bidder.token))).counts.offersSent).toBe(0);
});

it('ends the requests, offers and listings of a company that leaves', async () => {
  const leaver = await createCompany(['owner', 'charterer']);
  const vessel = await createVessel(leaver, { status: 'idle' });
  const [own, other, listing] = [
    await requestCharter(leaver),
    await requestCharter(charterer),
    await listVessel(leaver, vessel),
  ];
  await offerVessel(leaver, other, vessel);
  await inTransaction(() => endOpenCharters(leaver.company.id));
  expect(await owner.get(`/charter-requests/${own.id}`)).toMatchObject({ status: 'cancelled' });
  expect(await offersOf(charterer, other)).toMatchObject([{ status: 'withdrawn' }]);
  expect(await isIn('/charter-listings', listing)).toBe(false);
});
