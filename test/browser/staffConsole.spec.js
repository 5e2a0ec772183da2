import { createOwner, createStaff, createSupplier, signedOut } from '#test/accounts.js';
import { goToConsolePage } from './support/consoleSteps.js';
import {
  button,
  choose,
  confirmWith,
  expect,
  expectFinished,
  fill,
  press,
  sheet,
  test,
  text,
} from './support/index.js';

const LONG_NAME = 'Eastern Mediterranean Ship Chandlers & Bonded Stores Company';

test('staff set the operator up, suspend a company, and find both in the log', async ({ openAs }) => {
  const [staff, supplier] = [await createStaff(), await createSupplier({ name: LONG_NAME })];
  await staff.patch('/staff/operator', { email: null });
  const desk = await openAs(staff, '/staff');
  await expect(text(desk, 'Finish setting up')).toBeVisible();
  await expectFinished(desk, 'console-queue');
  // The checklist is compact when other journeys have left work in the queue.
  await press(desk, /^(Set up$|Give your e-mail address)/);
  await desk.getByRole('textbox', { name: /^E-mail/ }).fill('support@example.com');
  await fill(desk, 'Price per day', '27,5');
  await fill(desk, 'Bank details', 'Example Bank, account 000-000000-0');
  await choose(desk, 'Until', '18:00');
  await expectFinished(desk, 'console-operator');
  await press(desk, 'Save');
  await expect
    .poll(() => staff.get('/staff/operator'))
    .toMatchObject({ bannerDayPrice: '27.50', email: 'support@example.com' });

  await goToConsolePage(desk, 'Companies');
  await desk.getByRole('searchbox').fill(supplier.user.email);
  await press(desk, new RegExp(LONG_NAME));
  await expect(text(sheet(desk), supplier.user.email)).toBeVisible();
  await expectFinished(desk, 'console-company');
  await press(sheet(desk), 'Suspend company');
  await fill(desk, 'Reason', 'Forged certificates.');
  await confirmWith(desk, 'Suspend company');
  await expect(button(desk, 'Lift suspension')).toBeVisible();
  await press(sheet(desk), 'Close');
  await expectFinished(desk, 'console-companies');
  await expect(text(await openAs(supplier, '/tickets'), 'Your company is suspended')).toBeVisible();

  await goToConsolePage(desk, 'Staff log');
  await expect(text(desk, 'Forged certificates.')).toBeVisible();
  await expect(text(desk, /27\.50/)).toBeVisible();
  await expectFinished(desk, 'console-log');
});

test('a one-time code signs in the phone app’s web view, and no browser', { tag: '@anyWidth' }, async ({ openAs }) => {
  const { code } = await (await createStaff()).post('/staff/console-code');
  const address = `/staff/log#code=${code}`;
  await expect(text(await openAs(await createOwner(), address), 'This is for staff only')).toBeVisible();

  const webView = await openAs(signedOut(), 'about:blank');
  await webView.addInitScript(() => (window.ReactNativeWebView = {}));
  await webView.goto(address);
  await expect(webView.getByRole('heading', { name: 'Staff log' })).toBeVisible();
  await expect(webView).toHaveURL('/staff/log');
  await expect(button(webView, 'Your account')).toBeHidden();
});
