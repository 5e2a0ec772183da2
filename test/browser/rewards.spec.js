import { randomUUID } from 'node:crypto';
import { settings } from '#platform/settings.js';
import { createOwner, createStaff, createSupplier, newEmail, signInAgain } from '#test/accounts.js';
import { startMailbox } from '#test/mailbox.js';
import { createReward, givePoints } from '#test/rewards.js';
import { sendQuote, sendRequest } from '#test/supply.js';
import { fillSignUpForm } from './support/accountSteps.js';
import { goToConsolePage } from './support/consoleSteps.js';
import {
  button,
  choose,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goTo,
  isDesk,
  press,
  sheet,
  test,
  text,
} from './support/index.js';
import { acceptInCompare } from './support/quoteSteps.js';

// Journeys share a server, and so its leaderboard and rewards.
const unique = (name) => `${name} ${randomUUID().slice(0, 4)}`;

test('acceptance check 11: an invitee’s first order earns the inviter 100 points, and the leaderboard updates', async ({
  page: invitee,
  openAs,
}) => {
  const [name, email] = [unique('Maas & Tuas Ship Chandlers and General Marine Suppliers'), newEmail()];
  const inviter = await openAs(await createSupplier({ name }), '/referral');
  await inviter.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await press(inviter, 'Copy link');
  await expect(text(inviter, 'Link copied.')).toBeVisible();

  await invitee.goto(await inviter.evaluate(() => navigator.clipboard.readText()));
  await fillSignUpForm(invitee, 'Purchaser', email);
  await press(invitee, 'Create account');
  await fill(invitee, 'Company name', 'Aurora Bulk Carriers');
  await invitee.getByRole('checkbox', { name: 'Owner' }).click();
  await choose(invitee, 'Country', 'Norway');
  await press(invitee, 'Start using Hawser');

  await expect(text(inviter, 'Aurora Bulk Carriers')).toBeVisible();
  await expectFinished(inviter, 'referral');
  await goTo(inviter, 'Rewards');
  await expect(button(inviter, /^Balance/)).toContainText('0');
  await expectFinished(inviter, 'rewards-new');
  await press(inviter, /^Our rank/);
  const ownRank = inviter.getByRole('group', { name: 'Company rank' });
  await expect(ownRank).toHaveText(`–${name}Your company0`);

  const rfq = await sendRequest(await signInAgain({ user: { email } }));
  await sendQuote(await createSupplier(), rfq);
  await invitee.goto(`/requests/${rfq.id}/compare`);
  await acceptInCompare(invitee);

  await expect(ownRank).toHaveText(new RegExp(`^\\d+${name}Your company100$`));
  await expect(inviter.getByRole('main').getByText(name).filter({ visible: true })).toHaveCount(2);
  await expectFinished(inviter, 'leaderboard');
  await press(inviter, 'Back');
  await press(inviter, /^Balance.*100/);
  const entry = { name: /^Referral qualified.*Aurora Bulk Carriers.*\+100/ };
  await expect(inviter.getByRole(isDesk(inviter) ? 'row' : 'button', entry)).toBeVisible();
  await expectFinished(inviter, 'points-history');
});

test('staff offer a reward, a user redeems it, and staff fulfil it', async ({ openAs }) => {
  const [owner, staffAccount, name] = [await createOwner(), await createStaff(), unique('Crew welfare parcel')];
  await givePoints(owner, 'order_placed', 'order_placed', 'order_placed', 'review');
  await createReward(staffAccount, {
    name: 'A day with a purchasing consultant',
    description: 'We go through a year of your orders.',
    cost: 1500,
  });

  const staff = await openAs(staffAccount, '/staff/rewards');
  await press(staff, 'Add reward');
  await fill(sheet(staff), 'Name', name);
  await fill(sheet(staff), 'Cost in points', '50');
  await expectFinished(staff, 'staff-reward-form');
  await press(sheet(staff), 'Save');
  await expect(button(staff, new RegExp(name))).toBeVisible();
  await expectFinished(staff, 'staff-rewards');
  await goToConsolePage(staff, 'Work queue');

  const user = await openAs(owner, '/');
  await press(user, /^Points.*65.*\d(st|nd|rd|th) this month/);
  await press(user, `Redeem ${name}`);
  await confirmWith(user, 'Redeem');
  await expect(button(user, /^Balance/)).toContainText('15');
  await expect(button(user, `Cancel ${name}`)).toBeVisible();
  await expect(button(user, `Redeem ${name}`)).toHaveCount(0);
  await expectFinished(user, 'rewards');

  await press(staff, new RegExp(name));
  await fill(sheet(staff), 'Note to the user', 'It goes aboard in Singapore.');
  await expectFinished(staff, 'staff-redemption');
  await press(sheet(staff), 'Mark fulfilled');

  await press(user, 'See all: Redeemed');
  await expect(text(user, 'It goes aboard in Singapore.')).toBeVisible();
  await expectFinished(user, 'redemptions');
});

test('with a mail server, the referral link goes out by e-mail', { tag: '@anyWidth' }, async ({ openAs }) => {
  const [mailbox, owner, email] = [await startMailbox(), await createOwner(), newEmail()];
  settings.smtpUrl = mailbox.url;
  try {
    const page = await openAs(owner, '/referral');
    await press(page, 'Invite by e-mail');
    await fill(page, 'Their work e-mail', owner.user.email);
    await press(page, 'Send invitation');
    await expect(text(page, 'cannot refer itself')).toBeVisible();
    await expectFinished(page, 'referral-mail');
    await fill(page, 'Their work e-mail', email);
    await press(page, 'Send invitation');
    await expect(text(page, new RegExp(`^${email}$`))).toBeVisible();
    expect((await mailbox.next(email)).text).toContain((await owner.get('/referral')).link);
  } finally {
    settings.smtpUrl = undefined;
    await mailbox.stop();
  }
});
