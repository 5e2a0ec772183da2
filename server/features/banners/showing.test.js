import { beforeAll, expect, it } from 'vitest';
import { BannerVisit } from '#models/banners.js';
import { createColleague, createOwner, createStaff, createSupplier, PASSWORD } from '#test/accounts.js';
import { createBanner, createLiveBanner, decide, payFor, putBannersOnSale, runningFor } from '#test/banners.js';
import { setClock } from '#test/clock.js';
import { createPortCall } from '#test/portCalls.js';
import { inDays, sendRequest } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

let staff;
let supplier;
beforeAll(async () => {
  [staff, supplier] = [await createStaff(), await createSupplier()];
  await putBannersOnSale(staff);
});

const shownTo = async (buyer, query = '') => (await buyer.get(`/banners/showing${query}`)).items.map(({ id }) => id);

async function buyerAt(port) {
  const buyer = await createOwner();
  await createPortCall(buyer, await createVessel(buyer), { port });
  return buyer;
}

/** The strip, the image and the counting must agree. */
async function expectShown(isShown, buyer, { id, imageKey }) {
  expect([
    (await shownTo(buyer)).includes(id),
    (await buyer.call('GET', `/documents/${imageKey}/file`)).status === 200,
    (await buyer.call('POST', `/banners/${id}/views`)).status === 204,
  ]).toEqual([isShown, isShown, isShown]);
}

it('shows a banner only while it is paid and approved', async () => {
  const buyer = await buyerAt('NLRTM');
  const banner = await createBanner(supplier, { target: 'nl rtm' });
  await expectShown(false, buyer, banner);
  await expectShown(false, buyer, await payFor(supplier, banner));
  await expectShown(false, buyer, await decide(staff, 'confirm-payment', banner));
  await expectShown(true, buyer, await decide(staff, 'approve', banner));
  await expectShown(false, buyer, await decide(staff, 'reject', banner, 'Misleading.'));
});

it('shows it from the first second of its first day to the last of its last, where its supplier is', async () => {
  const buyer = await buyerAt('SGSIN');
  const inSingapore = await createSupplier({ timeZone: 'Asia/Singapore' });
  const banner = await createLiveBanner(inSingapore, staff, runningFor(2, 3));
  expect(banner).toMatchObject({ status: 'live', isScheduled: true });

  const [eve, lastDay] = [inDays(1), inDays(3)];
  for (const [instant, isShown] of [
    [`${eve}T15:59:59Z`, false],
    [`${eve}T16:00:00Z`, true],
    [`${lastDay}T15:59:59Z`, true],
    [`${lastDay}T16:00:00Z`, false],
  ]) {
    setClock(instant);
    await expectShown(isShown, buyer, banner);
  }
  expect(await inSingapore.get(`/banners/${banner.id}`)).toMatchObject({ status: 'ended', actions: [], views: 2 });
});

it('aims at buyers by the ports of their requests, and by the categories that they ask for or look at', async () => {
  const buyer = await createOwner();
  const [item] = (await buyer.get('/catalogue?category=23')).items;
  const atPort = await createLiveBanner(supplier, staff, { target: 'BRSSZ' });
  const inCategory = await createLiveBanner(supplier, staff, { targetType: 'category', target: '23' });
  expect(await shownTo(buyer)).toEqual([]);
  expect(await shownTo(buyer, '?category=25')).toEqual([]);
  expect(await shownTo(buyer, '?category=23')).toEqual([inCategory.id]);

  await sendRequest(buyer, { port: 'BRSSZ', lines: [{ itemCode: item.code, qty: '2', unit: item.unit }] });
  expect((await shownTo(buyer)).sort()).toEqual([atPort.id, inCategory.id].sort());
});

it('counts each user’s views and taps once a day', async () => {
  const buyer = await buyerAt('ZADUR');
  const colleague = await createColleague(buyer, 'member');
  const { id } = await createLiveBanner(supplier, staff, { target: 'ZADUR' });
  await Promise.all(['taps', 'views', 'views', 'taps'].map((counter) => buyer.post(`/banners/${id}/${counter}`)));
  await colleague.post(`/banners/${id}/views`);
  await colleague.delete('/me', { password: PASSWORD });

  const counts = { views: 2, taps: 1 };
  expect(await supplier.get(`/banners/${id}`)).toMatchObject({ ...counts, daily: [{ day: inDays(0), ...counts }] });
  expect(await BannerVisit.count({ where: { userId: colleague.user.id } })).toBe(0);
});

it('stops showing a banner that its supplier ends, or whose company is suspended or closes', async () => {
  const [buyer, leaving] = [await buyerAt('KRPUS'), await createSupplier()];
  const create = () => createLiveBanner(leaving, staff, { target: 'KRPUS' });
  const [first, second] = [await create(), await create()];
  await leaving.post(`/banners/${first.id}/end`);
  expect(await shownTo(buyer)).toEqual([second.id]);

  await staff.post(`/staff/companies/${leaving.company.id}/suspend`, { reason: 'Forged certificates.' });
  await expectShown(false, buyer, second);
  await staff.post(`/staff/companies/${leaving.company.id}/reinstate`, { reason: 'They were genuine.' });
  await expectShown(true, buyer, second);

  await leaving.delete('/me', { password: PASSWORD });
  await expectShown(false, buyer, second);
  expect(await staff.get(`/staff/banners/${second.id}`)).toMatchObject({
    status: 'ended',
    supplierName: 'Former company',
  });
});
