import { describe, expect, it } from 'vitest';
import { daysFromNow } from '#domain/days.js';
import { createColleague, createOwner, createUser, signedOut, signInAgain } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { statusesOf } from '#test/deliveries.js';
import { createInvitation } from '#test/invitations.js';
import { createNotification } from '#test/notifications.js';
import { openSocket } from '#test/socket.js';
import { useConnectedServer } from '#test/useConnectedServer.js';
import { createVessel } from '#test/vessels.js';

const server = useConnectedServer();

const accept = (account, { code }) => account.call('POST', `/invitations/${code}/accept`);
const pathOf = ({ user }) => `/company/users/${user.id}`;

describe('an invitation', () => {
  it('goes by e-mail, and brings that address alone into the company, in the membership that it names', async () => {
    const [owner, officer, other] = [await createOwner(), await createUser(), await createUser()];
    const membership = { companyRole: 'crew', vesselId: (await createVessel(owner)).id };
    const invitation = await createInvitation(owner, { ...membership, email: officer.user.email.toUpperCase() });
    expect((await server.mailbox.next(officer.user.email, /Join Nordkapp Shipping/)).text).toContain(invitation.link);
    expect(await signedOut().get(`/invitations/${invitation.code}`)).toMatchObject({ vesselName: 'Polar Tern' });

    expect((await accept(other, invitation)).status).toBe(409);
    expect((await accept(officer, invitation)).body.company.id).toBe(owner.company.id);
    expect((await officer.get('/me')).user).toMatchObject(membership);
    expect((await owner.get('/notifications')).items).toMatchObject([{ title: 'A colleague has joined' }]);
    expect((await owner.get('/company/invitations')).total).toBe(0);
  });

  it('lets one of two people in who use its link at once', async () => {
    const invitation = await createInvitation(await createOwner());
    const people = [await createUser(), await createUser()];
    expect(await statusesOf(people.map((person) => accept(person, invitation)))).toEqual([200, 404]);
  });

  it('ends when withdrawn, and after a week', async () => {
    const [owner, newcomer] = [await createOwner(), await createUser()];
    const [withdrawn, old] = [await createInvitation(owner), await createInvitation(owner)];
    await owner.delete(`/company/invitations/${withdrawn.id}`);
    expect((await accept(newcomer, withdrawn)).status).toBe(404);
    setClock(daysFromNow(7.01));
    expect((await accept(newcomer, old)).status).toBe(404);
  });

  it('puts crew only on a vessel of the company’s own', async () => {
    const [owner, foreign] = [await createOwner(), await createVessel(await createOwner())];
    await expect(createInvitation(owner, { companyRole: 'crew' })).rejects.toMatchObject({ status: 422 });
    await expect(createInvitation(owner, { companyRole: 'crew', vesselId: foreign.id })).rejects.toMatchObject({
      status: 404,
    });
  });

  it('is not a member’s to make or to see', async () => {
    const member = await createColleague(await createOwner(), 'member');
    await expect(createInvitation(member)).rejects.toMatchObject({ status: 403 });
    await expect(member.get('/company/invitations')).rejects.toMatchObject({ status: 403 });
    await expect(member.patch(pathOf(member), { companyRole: 'admin' })).rejects.toMatchObject({ status: 403 });
  });
});

describe('a colleague', () => {
  it('who is removed is signed out at once, and keeps no way back in', async () => {
    const owner = await createOwner();
    const admin = await createColleague(owner, 'admin');
    await createInvitation(owner);
    const kept = await createInvitation(admin, { companyRole: 'admin' });
    expect((await admin.get('/company/invitations')).items.filter(({ link }) => link)).toMatchObject([{ id: kept.id }]);
    await createNotification(admin);
    const socket = await openSocket(admin);

    await owner.delete(pathOf(admin));
    await socket.closed;
    const returned = await signInAgain(admin);
    expect([returned.company, (await returned.get('/notifications')).total]).toEqual([null, 0]);
    expect((await accept(returned, kept)).status).toBe(404);
  });

  it('who becomes crew loses the office’s notifications and routes', async () => {
    const owner = await createOwner();
    const member = await createColleague(owner, 'member');
    await createNotification(member, { body: 'USD 1,250.00' });
    const changed = await owner.patch(pathOf(member), {
      companyRole: 'crew',
      vesselId: (await createVessel(owner)).id,
    });
    expect(changed.vesselName).toBe('Polar Tern');
    expect((await member.get('/notifications')).items).toMatchObject([{ title: 'Your role has changed' }]);
    await expect(member.get('/company/users')).rejects.toMatchObject({ status: 403 });
  });

  it('remains an admin when two admins step down at once', async () => {
    const owner = await createOwner();
    const admins = [owner, await createColleague(owner, 'admin')];
    const stepDown = (admin) => admin.call('PATCH', pathOf(admin), { body: { companyRole: 'member' } });
    expect(await statusesOf(admins.map(stepDown))).toEqual([200, 409]);
  });

  it('remains when two admins remove each other at once', async () => {
    const one = await createOwner();
    const other = await createColleague(one, 'admin');
    const [first, second] = await statusesOf([one.call('DELETE', pathOf(other)), other.call('DELETE', pathOf(one))]);
    expect(first).toBe(204);
    expect([401, 403]).toContain(second);
  });
});
