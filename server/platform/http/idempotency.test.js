import { expect, it } from 'vitest';
import { daysFromNow } from '#domain/days.js';
import { User } from '#models/accounts.js';
import { createOwner, createUser } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { useServer } from '#test/useServer.js';
import { vesselFields } from '#test/vessels.js';
import { inTransaction } from '../database/transaction.js';
import { forgetOldAnswers, IdempotentAnswer } from './idempotency.js';

useServer();

const key = 'first-vessel';

it('applies a write once, however many copies come at the same instant', async () => {
  const owner = await createOwner();
  const fields = vesselFields();
  const answers = await Promise.all(Array.from({ length: 20 }, () => owner.post('/vessels', fields, { key })));
  expect(answers).toEqual(Array(20).fill(answers[0]));
  expect((await owner.get('/vessels')).total).toBe(1);
});

it('binds a key to the parsed fields, not to their order or spelling', async () => {
  const owner = await createOwner();
  const { imo, ...rest } = vesselFields();
  const first = await owner.post('/vessels', { imo, ...rest }, { key });
  expect(await owner.post('/vessels', { ...rest, imo: `IMO ${imo}` }, { key })).toEqual(first);
  await expect(owner.post('/vessels', { ...rest, imo, dwt: 1 }, { key })).rejects.toMatchObject({ status: 422 });
  await expect(owner.delete(`/vessels/${first.id}`, undefined, { key })).rejects.toMatchObject({ status: 422 });
});

it('keeps one user’s keys apart from another’s', async () => {
  const fields = vesselFields();
  const [mine, theirs] = [await createOwner(), await createOwner()].map((owner) =>
    owner.post('/vessels', fields, { key }),
  );
  expect((await mine).id).not.toBe((await theirs).id);
});

it('stores no refusal', async () => {
  const owner = await createOwner();
  const fields = vesselFields();
  const twin = await owner.post('/vessels', fields);
  await expect(owner.post('/vessels', fields, { key })).rejects.toMatchObject({ status: 409 });
  await owner.delete(`/vessels/${twin.id}`);
  expect(await owner.post('/vessels', fields, { key })).toMatchObject({ imo: fields.imo });
});

it('stores no token, and still answers a replay with one', async () => {
  const founder = await createUser();
  const setUp = () =>
    founder.post('/company', { name: 'Nordkapp Shipping', roles: ['owner'], countryCode: 'NO' }, { key });
  const first = await setUp();
  expect(await setUp()).toEqual({ company: first.company, token: expect.stringMatching(/^eyJ/) });
  expect((await IdempotentAnswer.findOne({ where: { userId: founder.user.id } })).answer).not.toContain('eyJ');
});

it('replays nothing to a user who has moved to another company', async () => {
  const [owner, other] = [await createOwner(), await createOwner()];
  const fields = vesselFields();
  await owner.post('/vessels', fields, { key });
  await inTransaction(() => User.update({ companyId: other.company.id }, { where: { id: owner.user.id } }));
  await expect(owner.post('/vessels', fields, { key })).rejects.toMatchObject({ status: 404 });
});

it('keeps an answer for 90 days', async () => {
  const owner = await createOwner();
  await owner.post('/vessels', vesselFields(), { key });
  const keptAfter = async (days) => {
    setClock(daysFromNow(days));
    await forgetOldAnswers();
    return IdempotentAnswer.count({ where: { userId: owner.user.id } });
  };
  expect([await keptAfter(89), await keptAfter(2)]).toEqual([1, 0]);
});
