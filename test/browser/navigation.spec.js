import { createColleague, createCompany, createOwner, PASSWORD } from '#test/accounts.js';
import { createVessel } from '#test/vessels.js';
import {
  button,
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

const title = (page) => page.getByRole('heading', { level: 1 });

test('each screen has an address that survives reload, Back and Forward', async ({ openAs }) => {
  const page = await openAs(await createOwner());
  await goTo(page, 'Fleet');
  await press(page, 'Add vessel');
  await expect(page).toHaveURL('/fleet/new');
  await expect(page).toHaveTitle('Add vessel · Hawser');

  await page.goBack();
  await expect(title(page)).toHaveText('Fleet');
  await page.goForward();
  await expect(title(page)).toHaveText('Add vessel');
  await page.reload();
  await expect(title(page)).toHaveText('Add vessel');
  await page.goBack();
  await expect(title(page)).toHaveText('Fleet');
  await page.goBack();
  await expect(page.getByRole('link', { name: 'Home' })).toHaveAttribute('aria-current', 'page');
});

test('a link that is opened before sign-in opens after it, with a way back', async ({ page }) => {
  const { user } = await createOwner();
  await page.goto('/fleet/new');
  await expect(page).toHaveURL('/sign-in');
  await page.reload();
  await fill(page, 'Work e-mail', user.email);
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Sign in');

  await expect(title(page)).toHaveText('Add vessel');
  await press(page, 'Back');
  await expect(title(page)).toHaveText('Fleet');
  await expect(page).toHaveURL('/fleet');
});

test('leaving a form with typed text asks first', async ({ openAs }) => {
  const page = await openAs(await createOwner(), '/fleet/new');
  const leave = () => (isDesk(page) ? goTo(page, 'Fleet') : press(page, 'Back'));
  await fill(page, 'Vessel name', 'Polar Tern');
  await leave();
  await press(sheet(page), 'Close');
  await expect(page.getByRole('textbox', { name: 'Vessel name' })).toHaveValue('Polar Tern');

  await leave();
  await sheet(page).getByRole('button').last().click();
  await expect(title(page)).toHaveText('Fleet');
});

test('a company with two roles switches between them, and links open in either', async ({ openAs }) => {
  const name = 'Nordkapp Shipping and General Ship Chandlers of Hammerfest AS';
  const page = await openAs(await createCompany(['owner', 'supplier'], { name }));
  await press(page, 'Switch role');
  await confirmWith(page, 'Supplier');
  await expect(text(page, `${name} · Supplier`)).toBeVisible();
  await expect(page.getByRole('link', { name: 'Fleet' })).toBeVisible({ visible: isDesk(page) });

  await goTo(page, 'Fleet');
  await expect(title(page)).toHaveText('Fleet');
  await page.goto('/more');
  await expect(title(page)).toHaveText('More');
  await expectFinished(page, 'more');
});

test('crew are not offered the fleet', async ({ openAs }) => {
  const owner = await createOwner();
  const page = await openAs(await createColleague(owner, 'crew', (await createVessel(owner)).id));
  await expect(page.getByRole('link', { name: 'Home' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Fleet' })).toBeHidden();
});

test('an unknown address says so and leads home', async ({ openAs }) => {
  const page = await openAs(await createOwner(), '/no/such/page');
  await expect(button(page, 'Go to Home')).toBeVisible();
  await expectFinished(page, 'not-found');
  await press(page, 'Go to Home');
  await expect(page).toHaveURL('/');
});
