import { afterAll, beforeAll, expect, it } from 'vitest';
import { startMailbox } from '#test/mailbox.js';
import { loadSettings } from '../settings.js';
import { buildTransportOptions, sendMail } from './sendMail.js';

const MAIL = { to: 'purchaser@example.com', subject: 'New quote', paragraphs: ['A supplier has quoted.'] };

let mailbox;
beforeAll(async () => {
  mailbox = await startMailbox();
  loadSettings({ SMTP_URL: mailbox.url, HAWSER_MAIL_FROM: 'stores@example.com' });
});
afterAll(() => mailbox.stop());

it.each([
  ['smtp://user:secret@mail.example.com:587', true],
  ['smtp://user:secret@mail.example.com:587?requireTLS=false', undefined],
  ['smtp://user:secret@127.0.0.1:2525', undefined],
  ['smtp://mail.example.com', undefined],
])('for %s sets requireTLS to %s', (smtpUrl, expected) => {
  expect(buildTransportOptions(smtpUrl).requireTLS).toBe(expected);
});

it.each([
  [530, 'Authentication required'],
  [550, '5.7.1 Unable to relay'],
  [554, 'Relay access denied'],
])('throws on "%i %s", so that the job retries after the configuration is corrected', async (code, message) => {
  Object.assign(mailbox, { refuseWith: code, refusalMessage: message });
  await expect(sendMail(MAIL)).rejects.toThrow(message);
});
