import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createOwner, signInAgain } from '#test/accounts.js';
import { queuedJobs } from '#test/jobs.js';
import { createNotification } from '#test/notifications.js';
import { openSocket } from '#test/socket.js';
import { useServer } from '#test/useServer.js';
import { pushesFile } from '../../../dev/localPushSender.js';

useServer({ HAWSER_PUSH_MODULE: 'dev/localPushSender.js' });

async function titlesPushedTo(expectedToken) {
  await expect.poll(() => queuedJobs('push-notification')).toEqual([]);
  const pushes = fs
    .readFileSync(pushesFile(), 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  return pushes.filter(({ token }) => token === expectedToken).map(({ notification }) => notification.title);
}

describe('the list', () => {
  it('comes live, counts what is unread, and tells the user’s other devices what was read', async () => {
    const owner = await createOwner();
    const socket = await openSocket(owner);
    const [first, second] = [await createNotification(owner), await createNotification(owner)];
    expect((await socket.next('notification')).notification).toEqual(first);

    const { readAt } = await owner.post(`/notifications/${first.id}/read`);
    await socket.next('changed');
    expect((await owner.post(`/notifications/${first.id}/read`)).readAt).toBe(readAt);
    expect(await owner.get('/notifications?unread=true')).toMatchObject({ items: [second], total: 1, unread: 1 });
  });

  it('marks only the notifications about one record as read', async () => {
    const owner = await createOwner();
    const { linkedId } = await createNotification(owner, { linkedType: 'order', linkedId: randomUUID() });
    const other = await createNotification(owner, { linkedType: 'order', linkedId: randomUUID() });
    await owner.post('/notifications/read', { linkedId });
    expect((await owner.get('/notifications?unread=true')).items).toEqual([other]);
  });

  it('marks all as read up to the newest that the user saw', async () => {
    const [owner, other] = [await createOwner(), await createOwner()];
    await createNotification(other);
    await createNotification(owner);
    const seen = await createNotification(owner);
    const later = await createNotification(owner);
    await owner.post('/notifications/read', { upToId: seen.id });
    expect((await owner.get('/notifications?unread=true')).items).toEqual([later]);
    expect(await other.get('/notifications/unread')).toEqual({ unread: 1 });
  });
});

describe('push', () => {
  it('hands the sender each notification of a kind that is switched on', async () => {
    const owner = await createOwner();
    await owner.patch('/me', { pushToken: 'phone-1', mutedKinds: ['quotes'] });
    await createNotification(owner, { kind: 'quotes', title: 'Muted' });
    await createNotification(owner, { kind: 'orders', title: 'Wanted' });
    expect(await titlesPushedTo('phone-1')).toEqual(['Wanted']);
    expect((await owner.get('/notifications')).unread).toBe(2);
  });

  it('stops when the phone signs out, but not when the desk does', async () => {
    const phone = await createOwner();
    const [desk, tablet] = [await signInAgain(phone), await signInAgain(phone)];
    await phone.patch('/me', { pushToken: 'phone-2' });
    await desk.post('/auth/logout');
    expect((await tablet.get('/me')).user.pushToken).toBe('phone-2');
    await phone.post('/auth/logout');
    expect((await tablet.get('/me')).user.pushToken).toBeNull();
  });

  it('goes to a shared phone only for the user who has it now', async () => {
    const [before, now] = [await createOwner(), await createOwner()];
    for (const account of [before, now]) await account.patch('/me', { pushToken: 'ship-phone' });
    await createNotification(before, { title: 'For the one before' });
    await createNotification(now, { title: 'For the one now' });
    expect(await titlesPushedTo('ship-phone')).toEqual(['For the one now']);
  });
});
