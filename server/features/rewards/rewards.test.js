import { beforeAll, expect, it } from 'vitest';
import { createOwner, createStaff, PASSWORD } from '#test/accounts.js';
import { createRedemption, createReward, getPoints, givePoints, redeem } from '#test/rewards.js';
import { deliver, placeOrder } from '#test/supply.js';
import { useServer } from '#test/useServer.js';

useServer();

let staff;
beforeAll(async () => {
  staff = await createStaff();
});

it('tells what each entry was for, and keeps one that was taken back in view', async () => {
  const { owner, supplier, rfq, quote, order } = await placeOrder();
  await owner.post(`/orders/${order.id}/cancel`, { reason: 'Ordered too early.' });
  const again = await owner.post(`/quotes/${quote.id}/accept`);
  await deliver(supplier, again);

  const ordered = { action: 'order_placed', points: 20, subject: rfq.reference, linkedType: 'rfq', linkedId: rfq.id };
  expect(await owner.get('/points')).toMatchObject({
    balance: 20,
    items: [
      { ...ordered, takenBackAt: null },
      { ...ordered, takenBackAt: expect.any(String) },
    ],
  });
  expect(await supplier.get('/points')).toMatchObject({
    balance: 25,
    items: [
      { action: 'delivery_completed', subject: again.reference, linkedType: 'order' },
      { action: 'quote_sent', points: 5 },
    ],
  });
});

it('links the points of a review to the reviewed order', async () => {
  const { owner, supplier, order } = await placeOrder();
  await deliver(supplier, order);
  await owner.post(`/orders/${order.id}/reviews`, { stars: 5 });
  const [entry] = (await owner.get('/points')).items;
  expect(entry).toMatchObject({ action: 'review', subject: order.reference, linkedType: 'order', linkedId: order.id });
});

it('takes a redemption through the work queue to its user, at no cost in rank', async () => {
  const owner = await createOwner();
  const { id } = await createRedemption(owner, staff);
  expect(await getPoints(owner)).toBe(0);
  expect((await owner.get('/leaderboard')).own.points).toBe(100);
  expect((await staff.get('/staff/queue?type=redemption')).items).toMatchObject([{ id, title: 'Crew welfare parcel' }]);

  await staff.post(`/staff/redemptions/${id}/fulfil`, { note: 'It leaves on Monday.' });
  expect((await owner.get('/redemptions')).items).toMatchObject([
    { status: 'fulfilled', note: 'It leaves on Monday.', actions: [] },
  ]);
  expect((await owner.get('/notifications')).items).toMatchObject([{ linkedType: 'redemption', linkedId: id }]);
  await expect(owner.post(`/redemptions/${id}/cancel`)).rejects.toMatchObject({ status: 409 });
  expect(await getPoints(owner)).toBe(0);
});

it('cannot be overspent by redemptions at once', async () => {
  const owner = await createOwner();
  await givePoints(owner, 'referral_qualified');
  const reward = await createReward(staff, { cost: 40 });
  const outcomes = await Promise.allSettled(Array.from({ length: 6 }, () => redeem(owner, reward)));

  expect(outcomes.flatMap(({ reason }) => reason?.code ?? [])).toEqual(Array(4).fill('not_enough_points'));
  expect(await getPoints(owner)).toBe(20);
});

it('gives the points back once when a redemption is cancelled and declined at once', async () => {
  const owner = await createOwner();
  const { id } = await createRedemption(owner, staff);
  const outcomes = await Promise.allSettled([
    owner.post(`/redemptions/${id}/cancel`),
    staff.post(`/staff/redemptions/${id}/decline`, { reason: 'Out of stock.' }),
  ]);
  expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual([409]);
  expect(await getPoints(owner)).toBe(100);
  expect((await owner.get('/leaderboard')).own.points).toBe(100);
});

it('never spends more than the user saw, nor on a reward that is off offer', async () => {
  const owner = await createOwner();
  await givePoints(owner, 'referral_qualified');
  const reward = await createReward(staff, { cost: 10 });
  await redeem(owner, reward);

  const dearer = await staff.patch(`/staff/rewards/${reward.id}`, { name: 'Larger parcel', cost: 50 });
  await expect(redeem(owner, reward)).rejects.toThrow('now costs 50 points');
  await staff.patch(`/staff/rewards/${reward.id}`, { onOffer: false });
  await expect(redeem(owner, dearer)).rejects.toThrow('no longer on offer');
  expect((await owner.get('/rewards')).items.map(({ id }) => id)).not.toContain(reward.id);
  expect((await owner.get('/redemptions')).items).toMatchObject([{ name: reward.name, cost: 10 }]);
});

it('shows staff that the points behind a redemption were taken back', async () => {
  const { owner, order } = await placeOrder();
  const { id } = await redeem(owner, await createReward(staff, { cost: 20 }));
  await owner.post(`/orders/${order.id}/cancel`, { reason: 'Not needed.' });
  expect(await staff.get(`/staff/redemptions/${id}`)).toMatchObject({ balance: -20 });
});

it('leaves staff nothing to send to a deleted account, and no note about it', async () => {
  const owner = await createOwner();
  const [sent, open] = [await createRedemption(owner, staff), await createRedemption(owner, staff)];
  await staff.post(`/staff/redemptions/${sent.id}/fulfil`, { note: `Sent to ${owner.user.email}.` });
  await owner.delete('/me', { password: PASSWORD });

  expect(await staff.get(`/staff/redemptions/${sent.id}`)).toMatchObject({ note: null, userName: 'Former user' });
  expect(await staff.get(`/staff/redemptions/${open.id}`)).toMatchObject({ status: 'cancelled' });
});
