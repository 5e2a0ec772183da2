import { describe, expect, it, onTestFinished } from 'vitest';
import { daysFromNow } from '#domain/days.js';
import { LIMITS } from '#domain/limits.js';
import { settings } from '#platform/settings.js';
import {
  createColleague,
  createForwarder,
  createOwner,
  createSupplier,
  createUser,
  newEmail,
  PASSWORD,
} from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { createShipment } from '#test/freight.js';
import { createInvitation } from '#test/invitations.js';
import { placeOrder } from '#test/supply.js';
import { useConnectedServer } from '#test/useConnectedServer.js';

const server = useConnectedServer();

const codeOf = async (account) => (await account.get('/referral')).code;
const invite = (account, email = newEmail()) => account.post('/referral/invitees', { email });
const cancel = ({ owner, order }) => owner.post(`/orders/${order.id}/cancel`, { reason: 'The ship sailed.' });

async function standing(inviter) {
  const [{ invitees }, { points }, { own }] = await Promise.all(['/referral', '/me', '/leaderboard'].map(inviter.get));
  return [invitees[0].status, points, own.points];
}

describe('a code', () => {
  it('is personal and lasting, also for a colleague and when first read twice at once', async () => {
    const owner = await createOwner();
    const colleague = await createColleague(owner, 'member');
    const codes = await Promise.all([colleague, colleague, owner].map(codeOf));
    expect(codes[0]).toMatch(/^\w{8}$/);
    expect(codes.map((code) => code === codes[0])).toEqual([true, true, false]);
  });

  it('earns 100 points while the invited company has a live order', async () => {
    const inviter = await createSupplier();
    const owner = await createOwner({ referralCode: ` ${(await codeOf(inviter)).toLowerCase()} ` });
    expect(await standing(inviter)).toEqual(['joined', 0, 0]);

    const [first, second] = await Promise.all([placeOrder({ owner }), placeOrder({ owner })]);
    await cancel(first);
    expect(await standing(inviter)).toEqual(['qualified', 100, 100]);
    await cancel(second);
    expect(await standing(inviter)).toEqual(['joined', 0, 0]);
    await createShipment(owner, await createForwarder());
    expect(await standing(inviter)).toEqual(['qualified', 100, 100]);
  });

  it('cannot refer its owner’s company, at setup or by joining it later', async () => {
    const inviter = await createUser();
    const referralCode = await codeOf(inviter);
    const company = { name: 'Own Goal', roles: ['owner'], countryCode: 'NO', referralCode };
    await expect(inviter.post('/company', company)).rejects.toThrow('your own referral code');

    const owner = await createOwner({ referralCode });
    await inviter.post(`/invitations/${(await createInvitation(owner)).code}/accept`);
    await placeOrder({ owner });
    expect(await standing(inviter)).toEqual(['joined', 0, 20]);
  });
});

describe('an invitation by e-mail', () => {
  it('carries the link, and becomes the referral of whoever follows it', async () => {
    const [inviter, email] = [await createSupplier(), newEmail()];
    await invite(inviter, email.toUpperCase());
    const { link, code } = await inviter.get('/referral');
    expect((await server.mailbox.next(email)).text).toContain(link);
    await expect(invite(inviter, email)).rejects.toThrow('already invited');
    await expect(invite(inviter, inviter.user.email)).rejects.toThrow('cannot refer itself');

    await createOwner({ referralCode: code, user: { email } });
    expect((await inviter.get('/referral')).invitees).toMatchObject([
      { inviteeEmail: email, companyName: 'Nordkapp Shipping', status: 'joined' },
    ]);
  });

  it('is limited for a day, also when many are sent at once', async () => {
    const inviter = await createSupplier();
    const outcomes = await Promise.allSettled(
      Array.from({ length: LIMITS.referralMailsPerDay + 2 }, () => invite(inviter)),
    );
    expect(outcomes.flatMap(({ reason }) => reason?.status ?? [])).toEqual([429, 429]);
    setClock(daysFromNow(1.01));
    expect(await invite(inviter)).toMatchObject({ status: 'invited' });
  });

  it('is refused where no mail server is set', async () => {
    const inviter = await createSupplier();
    const { smtpUrl } = settings;
    onTestFinished(() => Object.assign(settings, { smtpUrl }));
    settings.smtpUrl = undefined;
    await expect(invite(inviter)).rejects.toMatchObject({ status: 409, code: 'no_mail' });
    expect(await inviter.get('/referral')).toMatchObject({ sendsMail: false, invitees: [] });
  });

  it('goes with the account that it was sent to, and a deleted account’s code stops working', async () => {
    const [inviter, invited] = [await createSupplier(), await createOwner()];
    const referralCode = await codeOf(invited);
    await invite(inviter, invited.user.email);
    await invited.delete('/me', { password: PASSWORD });
    expect((await inviter.get('/referral')).invitees).toEqual([]);
    await expect(createOwner({ referralCode })).rejects.toThrow('not known');
  });
});
