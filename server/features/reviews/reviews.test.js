import { describe, expect, it } from 'vitest';
import { daysFromNow } from '#domain/days.js';
import {
  createCharterer,
  createColleague,
  createForwarder,
  createOwner,
  createStaff,
  createSupplier,
} from '#test/accounts.js';
import { createFixture } from '#test/charter.js';
import { setClock } from '#test/clock.js';
import { freeze, rule, signFor, statusesOf } from '#test/deliveries.js';
import { createShipment } from '#test/freight.js';
import { deliveredOrder } from '#test/reviews.js';
import { getPoints } from '#test/rewards.js';
import { deliver, inDays, placeOrder } from '#test/supply.js';
import { useServer } from '#test/useServer.js';
import { createVessel } from '#test/vessels.js';

useServer();

const review = (account, order, stars = 5, text) => account.post(`/orders/${order.id}/reviews`, { stars, text });
const pageOf = (account, reader = account) => reader.get(`/companies/${account.company.id}`);

// Each gives a record's address, its two sides, and the step that ends it.
const DEALS = {
  async order() {
    const { owner, supplier, order } = await placeOrder();
    await deliver(supplier, order, ['7']);
    return [`/orders/${order.id}`, owner, supplier, () => deliver(supplier, order, ['3', '4'])];
  },
  async shipment() {
    const [shipper, forwarder] = [await createOwner(), await createForwarder()];
    const path = `/shipments/${(await createShipment(shipper, forwarder, { status: 'arrived' })).id}`;
    return [path, shipper, forwarder, () => forwarder.post(`${path}/milestones`, { status: 'delivered' })];
  },
  async fixture() {
    const [charterer, owner] = [await createCharterer(), await createOwner()];
    const path = `/fixtures/${(await createFixture(charterer, owner, await createVessel(owner))).id}`;
    return [path, charterer, owner, () => owner.post(`${path}/complete`)];
  },
};

describe('a review', () => {
  it.each(Object.keys(DEALS))('of a finished %s can be written once by each side', async (type) => {
    const [record, one, other, finish] = await DEALS[type]();
    const path = `${record}/reviews`;
    await expect(one.post(path, { stars: 4 })).rejects.toMatchObject({ status: 409 });
    expect(await one.get(path)).toMatchObject({ items: [], actions: [] });

    await finish();
    expect(await one.get(path)).toMatchObject({ actions: ['review'], company: { id: other.company.id } });
    expect(await one.post(path, { stars: 4, text: ' On the quay by six. ' })).toMatchObject({
      [`${type}Id`]: record.split('/').pop(),
      fromCompanyId: one.company.id,
      toCompanyId: other.company.id,
      text: 'On the quay by six.',
    });
    await expect(one.post(path, { stars: 1 })).rejects.toMatchObject({ status: 409 });
    await other.post(path, { stars: 2 });
    expect(await one.get(path)).toMatchObject({ total: 2, actions: [] });
    expect([(await pageOf(other)).ratingAvg, (await pageOf(one)).ratingAvg]).toEqual([4, 2]);
    expect((await other.get('/notifications')).items[0]).toMatchObject({
      linkedType: type,
      body: expect.stringMatching(/^4 stars/),
    });
  });

  it('by two colleagues at once counts once, and earns 5 points once', async () => {
    const [owner, supplier] = [await createOwner(), await createSupplier()];
    const colleague = await createColleague(owner, 'member');
    const { id } = await deliveredOrder({ owner, supplier });
    const before = await getPoints(owner);
    const calls = [owner, colleague].map((account) =>
      account.call('POST', `/orders/${id}/reviews`, { body: { stars: 3 } }),
    );
    expect(await statusesOf(calls)).toEqual([201, 409]);
    expect((await getPoints(owner)) + (await getPoints(colleague))).toBe(before + 5);
    expect(await pageOf(supplier)).toMatchObject({ ratingAvg: 3, ratingCount: 1 });
  });

  it('opens when an order is closed short, and waits out a dispute', async () => {
    const { owner, supplier, order } = await placeOrder({ quantities: ['10'] });
    await deliver(supplier, order, ['7']);
    await owner.post(`/orders/${order.id}/close-short`, { reason: 'The ship sails' });
    expect(await review(owner, order, 3)).toMatchObject({ stars: 3 });
    await freeze(owner, order);
    await expect(review(supplier, order)).rejects.toMatchObject({ status: 409 });
    await rule(await createStaff(), order, 'resume');
    expect(await review(supplier, order)).toMatchObject({ stars: 5 });
  });

  it('has from 1 to 5 whole stars', async () => {
    const owner = await createOwner();
    const order = await deliveredOrder({ owner });
    for (const stars of [0, 6, 4.5, null, 'five'])
      await expect(review(owner, order, stars)).rejects.toMatchObject({ status: 422 });
  });
});

describe('a company’s page', () => {
  it('has its rating and ports, and names a review’s author only to the two companies', async () => {
    const [owner, stranger] = [await createOwner(), await createSupplier()];
    const supplier = await createSupplier({ supplyPorts: ['SGSIN', 'NLRTM'] });
    await supplier.patch('/company', { bankDetails: 'Account 000-111' });
    for (const stars of [5, 4, 4]) await review(owner, await deliveredOrder({ owner, supplier }), stars, 'Well packed');

    const page = await pageOf(supplier, stranger);
    expect(page).toMatchObject({
      ratingAvg: 4.33,
      ratingCount: 3,
      starCounts: { 4: 2, 5: 1 },
      ports: [{ name: 'Singapore' }, { name: 'Rotterdam' }],
    });
    expect(JSON.stringify(page)).not.toContain('Account 000-111');
    expect([page.actions, (await pageOf(supplier, owner)).actions]).toEqual([[], ['requestQuote']]);
    const newest = async (reader) => (await reader.get(`/companies/${supplier.company.id}/reviews`)).items[0];
    expect(await newest(supplier)).toMatchObject({ fromName: 'Nordkapp Shipping', text: 'Well packed' });
    expect(Object.keys(await newest(stranger))).toEqual([
      'id',
      'stars',
      'text',
      'fromRole',
      'toCompanyId',
      'createdAt',
    ]);
  });

  it('works out the on-time and in-full share from ended deliveries', async () => {
    const [owner, supplier] = [await createOwner(), await createSupplier()];
    const order = async (leadDays = 2) =>
      (
        await placeOrder({
          owner,
          supplier,
          quantities: ['10'],
          request: { requiredBy: inDays(3) },
          quote: { leadDays },
        })
      ).order;
    const [perfect, short, signedShort, late, agreedLate] = [
      await order(),
      await order(),
      await order(),
      await order(),
      await order(6),
    ];
    await deliver(supplier, await order(), ['1']);
    expect(await pageOf(supplier)).toMatchObject({ deliveries: null, ratingAvg: null });

    await deliver(supplier, perfect);
    await signFor(owner, perfect, ['10']);
    await deliver(supplier, short, ['7']);
    await owner.post(`/orders/${short.id}/close-short`, { reason: 'The ship sails' });
    await deliver(supplier, signedShort);
    await signFor(owner, signedShort, ['9']);
    await supplier.post(`/orders/${late.id}/confirm`, { expectedOn: inDays(5) });
    setClock(daysFromNow(5));
    await deliver(supplier, late);
    await deliver(supplier, agreedLate);
    expect((await pageOf(supplier)).deliveries).toEqual({
      count: 5,
      onTimePercent: 80,
      inFullPercent: 60,
      onTimeInFullPercent: 40,
    });
  });

  it('works out a forwarder’s share of shipments that came by the promised day', async () => {
    const [shipper, forwarder] = [await createOwner(), await createForwarder()];
    await createShipment(shipper, forwarder, { status: 'delivered' });
    const { id } = await createShipment(shipper, forwarder);
    setClock(daysFromNow(20));
    await forwarder.post(`/shipments/${id}/milestones`, { status: 'delivered' });
    expect((await pageOf(forwarder)).shipments).toEqual({ count: 2, onTimePercent: 50 });
  });
});
