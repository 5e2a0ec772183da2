import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { daysFromNow } from '#domain/days.js';
import { inTransaction } from '#platform/database/transaction.js';
import { createColleague, createOwner, PASSWORD } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { givePoints } from '#test/rewards.js';
import { useServer } from '#test/useServer.js';
import { earnPoints, takeBackPoints } from './points.js';

useServer();

const actorOf = ({ user, company }) => ({ userId: user.id, companyId: company.id });

const ownPoints = (account) =>
  Promise.all(['month', 'all'].map(async (period) => (await account.get(`/leaderboard?period=${period}`)).own.points));

it('adds up colleagues, shares a rank between equals across pages, and drops a closed company', async () => {
  const [auk, brant, coot, dunlin, eider] = await Promise.all(
    ['Auk', 'Brant', 'Coot', 'Dunlin', 'Eider'].map((name) => createOwner({ name })),
  );
  await givePoints(auk, 'referral_qualified');
  await givePoints(brant, 'order_placed');
  await givePoints(await createColleague(brant, 'member'), 'review');
  await givePoints(coot, 'order_placed', 'review');
  await givePoints(dunlin, 'review');
  const ranks = async (query = '') =>
    (await eider.get(`/leaderboard?${query}`)).items.map(({ rank, name, points }) => `${rank} ${name} ${points}`);

  expect(await ranks()).toEqual(['1 Auk 100', '2 Brant 25', '2 Coot 25', '4 Dunlin 5']);
  expect(await ranks('period=all&pageSize=2&page=2')).toEqual(['2 Coot 25', '4 Dunlin 5']);
  expect(await ranks('page=9')).toEqual([]);
  expect(await dunlin.get('/leaderboard?pageSize=1')).toMatchObject({ total: 4, own: { rank: 4, points: 5 } });
  expect((await eider.get('/leaderboard')).own).toMatchObject({ rank: null, points: 0, name: 'Eider' });

  await auk.delete('/me', { password: PASSWORD });
  expect(await ranks()).toEqual(['1 Brant 25', '1 Coot 25', '3 Dunlin 5']);
  expect((await dunlin.get('/leaderboard')).own.rank).toBe(3);
});

it('takes points back from the month in which they were earned', async () => {
  const [owner, record] = [await createOwner(), randomUUID()];
  setClock(daysFromNow(-32));
  await inTransaction(() => earnPoints(actorOf(owner), 'order_placed', record));
  vi.useRealTimers();
  await givePoints(owner, 'review');
  expect(await ownPoints(owner)).toEqual([5, 25]);

  await inTransaction(() => takeBackPoints('order_placed', record));
  expect(await ownPoints(owner)).toEqual([5, 5]);
});

it('counts an action once, however often it is earned or taken back at once', async () => {
  const [owner, record] = [await createOwner(), randomUUID()];
  const atOnce = (work) => Promise.all(Array.from({ length: 4 }, () => inTransaction(work)));

  await atOnce(() => earnPoints(actorOf(owner), 'order_placed', record));
  expect(await ownPoints(owner)).toEqual([20, 20]);
  await atOnce(() => takeBackPoints('order_placed', record));
  expect(await ownPoints(owner)).toEqual([0, 0]);
  expect((await owner.get('/leaderboard')).items.map(({ companyId }) => companyId)).not.toContain(owner.company.id);
});
