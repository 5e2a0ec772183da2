import { createCompany, createOwner, newEmail } from '#test/accounts.js';
import { createVessel } from '#test/vessels.js';
import { fillSignUpForm } from './support/accountSteps.js';
import {
  button,
  choose,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goTo,
  press,
  sheet,
  test,
  text,
} from './support/index.js';

const LONG_NAME = 'Nordkapp Shipping and General Ship Chandlers of Hammerfest AS';

test('an admin sets the company’s ports, rates and invoice details', async ({ openAs }) => {
  const admin = await createCompany(['supplier', 'forwarder'], { name: LONG_NAME });
  const page = await openAs(admin);
  await goTo(page, 'Profile');

  await press(page, /^Supply ports/);
  await choose(page, 'Ports that you serve', ['Singapore', 'Rotterdam']);
  await expectFinished(page, 'supply-ports');
  await press(page, 'Save ports');
  await expect(text(page, '2 ports')).toBeVisible();

  await press(page, /^Exchange rates/);
  await choose(page, 'Add a currency', 'EUR');
  await fill(sheet(page), '1 EUR is', '1,1');
  await expectFinished(page, 'rates');
  await confirmWith(page, 'Save rates');
  await expect(text(page, 'EUR 1.10')).toBeVisible();
  await expectFinished(page, 'profile');

  await press(page, /^Company details/);
  await page.getByRole('switch', { name: 'We quote freight' }).click();
  await choose(page, 'Time zone', 'America/New York');
  await fill(page, 'Bank details', 'IBAN NO00 0000 0000 000');
  await fill(page, 'Payment due in', '45');
  await expectFinished(page, 'company-details');
  await press(page, 'Save');

  await press(page, /^Your details/);
  await fill(page, 'Phone', '+47 55 00 00 00');
  await expectFinished(page, 'own-details');
  await press(page, 'Save');
  await expect
    .poll(() => admin.get('/me'))
    .toMatchObject({
      user: { phone: '+47 55 00 00 00' },
      company: {
        supplyPorts: ['SGSIN', 'NLRTM'],
        rates: { EUR: '1.10' },
        quotesFreight: false,
        paymentDays: 45,
        timeZone: 'America/New_York',
      },
    });
});

test(
  'a crew member joins by a link, and is signed out once removed',
  { tag: '@anyWidth' },
  async ({ openAs, page: newcomer }) => {
    const owner = await createOwner({ name: LONG_NAME });
    await createVessel(owner);
    const admin = await openAs(owner, '/profile/colleagues');
    await press(admin, 'Invite a colleague');
    await sheet(admin).getByRole('radio', { name: 'Crew' }).click();
    await choose(admin, 'Vessel', 'Polar Tern');
    await expectFinished(admin, 'invite');
    await confirmWith(admin, 'Create invitation');
    const link = await text(admin, /\/join\//).textContent();
    await expectFinished(admin, 'invitation');

    await newcomer.goto(link);
    await expect(text(newcomer, 'Crew of Polar Tern')).toBeVisible();
    await expectFinished(newcomer, 'join');
    await press(newcomer, 'Create an account');
    await fillSignUpForm(newcomer, 'Chief Officer', newEmail());
    await press(newcomer, 'Create account');
    await press(newcomer, 'Accept invitation');
    await expect(newcomer.getByRole('link', { name: 'Home' })).toBeVisible();

    await text(admin, 'People').click();
    await expect(button(admin, /Chief Officer/)).toBeVisible();
    await expectFinished(admin, 'colleagues');
    await press(admin, /Chief Officer/);
    await expectFinished(admin, 'colleague');
    await confirmWith(admin, 'Remove');
    await confirmWith(admin, 'Remove colleague');
    await expect(button(newcomer, 'Sign in')).toBeVisible();
  },
);
