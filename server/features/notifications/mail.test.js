import { once } from 'node:events';
import net from 'node:net';
import { expect, it, onTestFinished } from 'vitest';
import { minutesFromNow } from '#domain/days.js';
import { settings } from '#platform/settings.js';
import { createOwner, createUser } from '#test/accounts.js';
import { setClock } from '#test/clock.js';
import { hurryJobs, queuedJobs } from '#test/jobs.js';
import { createNotification } from '#test/notifications.js';
import { useConnectedServer } from '#test/useConnectedServer.js';
import { pinCallsToTestProcess } from '#test/useServer.js';
import { queueNoticeMails } from './mail.js';

const server = useConnectedServer({ HAWSER_PUBLIC_URL: 'https://hawser.example.com' });

async function confirmedOwner() {
  const owner = await createOwner();
  await owner.post('/me/email/confirm', { code: await server.mailbox.nextCode(owner.user.email) });
  return owner;
}

async function afterMinutes(minutes) {
  setClock(minutesFromNow(minutes));
  await queueNoticeMails();
}

const queueEmpties = () => expect.poll(() => queuedJobs('mail-notices')).toEqual([]);
const noticesTo = ({ user }) => server.mailbox.mailsTo(user.email).filter(({ subject }) => !/Confirm/.test(subject));

it('mails what is still unread after a few minutes, together, with links to the public address', async () => {
  const owner = await confirmedOwner();
  const read = await createNotification(owner, { title: 'Read in time' });
  await createNotification(owner, { title: 'First quote' });
  const { id } = await createNotification(owner, { title: 'Second quote' });
  await owner.post(`/notifications/${read.id}/read`);
  await afterMinutes(1);
  await queueEmpties();
  expect(noticesTo(owner)).toEqual([]);

  setClock(minutesFromNow(3));
  const mail = await server.mailbox.next(owner.user.email);
  expect(mail.subject).toBe('Second quote, and 1 more');
  expect(mail.from.value).toEqual([{ name: 'Hawser', address: 'no-reply@hawser.example.com' }]);
  expect(mail.text).toContain(`https://hawser.example.com/notifications/${id}`);
  expect(mail.text).not.toContain('Read in time');

  await queueEmpties();
  await afterMinutes(10);
  await queueEmpties();
  expect(noticesTo(owner)).toHaveLength(1);
});

it('mails nothing of a kind that is switched off, or to an address that is not confirmed', async () => {
  const [muted, unconfirmed] = [await confirmedOwner(), await createOwner()];
  await muted.patch('/me', { mutedKinds: ['quotes'] });
  for (const account of [muted, unconfirmed]) await createNotification(account);
  await afterMinutes(4);
  await queueEmpties();
  expect([muted, unconfirmed].flatMap(noticesTo)).toEqual([]);
});

it('keeps text as text, in the subject and the body', async () => {
  const owner = await confirmedOwner();
  await createNotification(owner, { title: 'Ναυτικά 上海\r\nBcc: other@example.com', body: '<b>Şişli</b>\n.\nend' });
  await afterMinutes(4);
  expect(await server.mailbox.next(owner.user.email)).toMatchObject({
    recipients: [owner.user.email],
    subject: 'Ναυτικά 上海 Bcc: other@example.com',
    text: expect.stringContaining('<b>Şişli</b>\n.\nend'),
    html: false,
  });
});

it('tries again after a passing refusal, and gives up on an unknown recipient', async () => {
  const { mailbox } = server;
  const owner = await confirmedOwner();
  onTestFinished(() => (mailbox.refuseWith = null));
  mailbox.refuseWith = 550;
  await createNotification(owner, { title: 'Bounced' });
  await afterMinutes(4);
  await queueEmpties();

  Object.assign(mailbox, { refuseWith: 451, refusals: 0 });
  await createNotification(owner, { title: 'Delayed' });
  await afterMinutes(4);
  await expect.poll(() => mailbox.refusals).toBe(1);
  mailbox.refuseWith = null;
  await expect.poll(() => hurryJobs('mail-notices')).toBe(1);
  await queueEmpties();
  expect(noticesTo(owner)).toMatchObject([{ subject: 'Delayed' }]);
});

it('answers writes while the mail server says nothing, and sends their mail once it is back', async () => {
  await expect.poll(() => queuedJobs('mail-code')).toEqual([]);
  await pinCallsToTestProcess();
  const silent = net.createServer();
  await once(silent.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => silent.close());
  settings.smtpUrl = `smtp://127.0.0.1:${silent.address().port}`;

  const connected = once(silent, 'connection');
  const account = await createUser();
  const [waiting] = await connected;
  await account.post('/company', { name: 'Skua', roles: ['owner'], countryCode: 'NO' });
  expect(waiting.destroyed).toBe(false);

  settings.smtpUrl = server.mailbox.url;
  waiting.destroy();
  await expect.poll(() => hurryJobs('mail-code')).toBe(1);
  expect((await server.mailbox.next(account.user.email)).subject).toMatch(/^Confirm/);
});
