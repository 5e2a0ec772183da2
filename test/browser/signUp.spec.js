import { randomUUID } from 'node:crypto';
import { accountWith, createOwner, createUser, PASSWORD, signedOut } from '#test/accounts.js';
import { fillSignUpForm } from './support/accountSteps.js';
import { button, expect, expectFinished, fill, goTo, isDesk, press, sheet, test, text } from './support/index.js';

test.use({ timezoneId: 'Europe/Oslo' });

test('acceptance check 1: typing "nor" and tapping Norway saves NO and shows Norway', async ({ page }) => {
  const email = `${randomUUID().slice(0, 8)}@example.com`;
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await expectFinished(page, 'sign-in');

  await press(page, 'Create an account');
  await fillSignUpForm(page, 'Purchaser', email);
  await expectFinished(page, 'sign-up');
  await press(page, 'Create account');

  await fill(page, 'Company name', 'Nordkapp Shipping');
  await page.getByRole('checkbox', { name: 'Owner' }).click();
  await press(page, /^Country/);
  await expect(page.getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('nor');
  const norway = sheet(page).getByRole('radio', { name: 'Norway' });
  await expect(norway).toBeInViewport();
  await expectFinished(page, 'country-picker');
  await norway.click();
  await expect(button(page, 'Country: Norway')).toContainText('Norway');
  await expectFinished(page, 'company-setup');
  await press(page, 'Start using Hawser');

  await expect(page.getByRole('link', { name: 'Fleet' })).toBeVisible();
  const { token } = await signedOut().post('/auth/login', { email, password: PASSWORD });
  const { company } = await accountWith(token);
  expect(company).toMatchObject({
    countryCode: 'NO',
    countryName: 'Norway',
    roles: ['owner'],
    timeZone: 'Europe/Oslo',
  });
});

test('a wrong password keeps the form, the right one signs in, and signing out lasts', async ({ page }) => {
  const { user } = await createOwner();
  await page.goto('/sign-in');
  await fill(page, 'Work e-mail', user.email);
  await fill(page, 'Password', 'not the password');
  await press(page, 'Sign in');
  await expect(page.getByRole('alert')).toContainText('password');

  await fill(page, 'Password', PASSWORD);
  await page.keyboard.press('Enter');
  await goTo(page, isDesk(page) ? 'Fleet' : 'More');
  await press(page, 'Sign out');
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('Company Setup says what is missing, and takes a referral code from the link', async ({ openAs }) => {
  const page = await openAs(await createUser(), '/welcome?referralCode=ROPE42');
  await expect(page.getByRole('textbox', { name: 'Referral code' })).toHaveValue('ROPE42');
  await press(page, 'Start using Hawser');
  await expect(text(page, 'Choose at least one role.')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Company name' })).toBeFocused();
  await expectFinished(page, 'company-setup-errors');
});
