import { BUSINESS_ROLES } from '#domain/roles.js';
import { createCompany } from '#test/accounts.js';
import { button, confirmWith, expect, expectFinished, goTo, press, test } from './support/index.js';

const FIRST_STEPS = [
  ['Supplier', 'Set up your supply ports', /ports/],
  ['Forwarder or shipper', 'Find freight to quote', /freight/],
  ['Charterer', 'Post your first charter request', /charter/],
  ['Owner', 'Add your first vessel', '/fleet/new'],
];

test('Home leads a newcomer to the first step of each role', async ({ openAs }) => {
  const page = await openAs(await createCompany(BUSINESS_ROLES));
  await expect(button(page, 'Add your first vessel')).toBeVisible();
  await expectFinished(page, 'home-first-run');

  for (const [role, step, address] of FIRST_STEPS) {
    await goTo(page, 'Home');
    await press(page, 'Switch role');
    await confirmWith(page, role);
    await press(page, step);
    await expect(page).toHaveURL(address);
  }
});
