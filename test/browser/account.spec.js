import { createOwner, newEmail, PASSWORD, signInAgain } from '#test/accounts.js';
import { startMailbox } from '#test/mailbox.js';
import { startSignInProvider } from '#test/signInProvider.js';
import { test as base, button, confirmWith, expect, expectFinished, fill, goTo, press, text } from './support/index.js';

const test = base.extend({
  mailbox: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
    async ({}, use) => {
      const mailbox = await startMailbox();
      await use(mailbox);
      await mailbox.stop();
    },
    { scope: 'worker' },
  ],
  serverSettings: [
    async ({ mailbox }, use) => use({ SMTP_URL: mailbox.url, ...(await startSignInProvider()) }),
    { scope: 'worker' },
  ],
});

test(
  'a forgotten password is reset by a mailed code, then changed, and a new address is confirmed',
  { tag: '@anyWidth' },
  async ({ page, mailbox }) => {
    const [{ user }, email] = [await createOwner(), newEmail()];
    await page.goto('/sign-in');
    await fill(page, 'Work e-mail', user.email);
    await press(page, 'Forgot it?');
    await expectFinished(page, 'forgot-password');
    await press(page, 'Send me a code');
    await fill(page, '8-digit code', await mailbox.nextCode(user.email, /Reset/));
    await fill(page, 'New password', 'a new pass phrase');
    await expectFinished(page, 'reset-password');
    await press(page, 'Save and sign in');

    await goTo(page, 'Profile');
    await press(page, /^Password/);
    await fill(page, 'Current password', 'not the password');
    await fill(page, 'New password', PASSWORD);
    await press(page, 'Save password');
    await expect(text(page, 'This password is wrong.')).toBeVisible();
    await expectFinished(page, 'change-password');
    await fill(page, 'Current password', 'a new pass phrase');
    await press(page, 'Save password');

    await press(page, /^E-mail address/);
    await fill(page, 'New e-mail address', email);
    await fill(page, 'Your password', PASSWORD);
    await expectFinished(page, 'change-email');
    await press(page, 'Change address');
    await fill(page, '8-digit code', await mailbox.nextCode(email));
    await expectFinished(page, 'confirm-email');
    await press(page, 'Confirm');
    await expect(text(page, `${email} · Confirmed`)).toBeVisible();
  },
);

test(
  'a newcomer signs in through a provider, and deletes the account',
  { tag: '@anyWidth' },
  async ({ page, problems }) => {
    const addresses = [];
    page.on('request', (request) => addresses.push(request.url()));
    await page.goto('/sign-in');
    await expect(button(page, 'Continue with Harbour ID')).toBeVisible();
    await expectFinished(page, 'sign-in-provider');
    await press(page, 'Continue with Harbour ID');
    await fill(page, 'Login', newEmail());
    const provider = new URL(page.url()).origin;
    await press(page, 'Allow');
    await expect(page).toHaveURL('/welcome');
    const token = await page.evaluate(() => localStorage.getItem('hawser.token'));
    expect(addresses.filter((address) => address.includes(token))).toEqual([]);

    await press(page, 'My company is already on Hawser');
    await expectFinished(page, 'company-setup-invited');
    await press(page, 'Delete account');
    await expect(text(page, 'Your account has no password')).toBeVisible();
    await press(page, 'Delete account');
    await confirmWith(page, 'Delete account');
    await expect(text(page, 'Your account is deleted')).toBeVisible();
    // The provider is the one other host that this journey means to call.
    problems.splice(0, Infinity, ...problems.filter((problem) => !problem.includes(provider)));
  },
);

test(
  'the last user is told that the company closes, and the device keeps nothing',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    const owner = await createOwner();
    const page = await openAs(owner, '/profile/delete');
    await expect(text(page, 'You are the last user of Nordkapp Shipping')).toBeVisible();
    await fill(page, 'Your password', PASSWORD);
    await expectFinished(page, 'delete-account');
    await press(page, 'Delete account');
    await confirmWith(page, 'Delete account');
    await expect(text(page, 'Your account is deleted')).toBeVisible();
    await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).not.toContain(owner.user.id);
    await expect(signInAgain(owner)).rejects.toThrow('401');
  },
);
