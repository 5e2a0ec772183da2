import { createOwner, PASSWORD } from '#test/accounts.js';
import { createVessel, nextImo } from '#test/vessels.js';
import { submitVesselForm } from './support/fleetSteps.js';
import {
  button,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goOffline,
  goOnline,
  goTo,
  isDesk,
  press,
  test,
  text,
} from './support/index.js';

const fleetOf = async (owner) => (await owner.get('/vessels')).items.map(({ name }) => name).sort();
const listed = (page, name) => page.getByRole(isDesk(page) ? 'row' : 'button', { name });
const writeCard = (page, name) => page.getByRole('group', { name });

// A form's own step back through the history may cut the first try short.
const restartAt = (page, path) => expect(() => page.goto(path)).toPass();

async function saveVessel(page, name, imo = nextImo()) {
  await restartAt(page, '/fleet/new');
  await submitVesselForm(page, { name, imo, type: 'Tanker', deadweight: '49990' });
}

async function addVessel(page, name, imo) {
  await saveVessel(page, name, imo);
  await expect(button(page, 'Save vessel')).toBeHidden();
}

test('the app starts offline, and the outbox gives refused work back', async ({ openAs }) => {
  const owner = await createOwner();
  const { imo: takenImo } = await createVessel(owner);
  const page = await openAs(owner, '/fleet');
  await expect(button(page, /Polar Tern/)).toBeVisible();
  await goOffline(page);

  await addVessel(page, 'Skua', takenImo);
  await addVessel(page, 'Fulmar');
  await addVessel(page, 'Northern Gannet of the Outer Hebrides and the Western Isles');
  await restartAt(page, '/fleet');
  await expect(button(page, /Polar Tern/)).toBeVisible();
  await expect(listed(page, 'Fulmar')).toContainText('Waiting to send');
  await expect(text(page, '3 changes will be sent later')).toBeVisible();
  await expectFinished(page, 'fleet-offline');

  await press(page, 'Open outbox');
  await expect(writeCard(page, 'Gannet')).toBeVisible();
  await expectFinished(page, 'outbox');
  await press(writeCard(page, 'Gannet'), 'Discard');
  await confirmWith(page, 'Discard');
  await expect(writeCard(page, 'Gannet')).toBeHidden();
  expect(await fleetOf(owner)).toEqual(['Polar Tern']);

  await goOnline(page);
  await expect(writeCard(page, 'Skua')).toContainText('Not sent');
  await expect(writeCard(page, 'Fulmar')).toBeHidden();
  await expectFinished(page, 'outbox-refused');

  await press(writeCard(page, 'Skua'), 'Edit');
  await expect(page.getByRole('textbox', { name: 'Vessel name' })).toHaveValue('Skua');
  await expectFinished(page, 'outbox-edit');
  await fill(page, 'IMO number', nextImo());
  await press(page, 'Save vessel');
  await expect.poll(() => fleetOf(owner)).toEqual(['Fulmar', 'Polar Tern', 'Skua']);
  await restartAt(page, '/outbox');
  await expect(text(page, 'Everything is sent')).toBeVisible();
  await expectFinished(page, 'outbox-empty');
});

test("two tabs' unsent work outlasts a sign-out", { tag: '@anyWidth' }, async ({ openAs }) => {
  const owner = await createOwner();
  const page = await openAs(owner, '/fleet');
  await expect(text(page, 'No vessels yet')).toBeVisible();
  await goOffline(page);
  const otherTab = await page.context().newPage();
  await Promise.all([addVessel(page, 'Skua'), addVessel(otherTab, 'Fulmar')]);
  for (const tab of [page, otherTab]) await expect(text(tab, '2 changes will be sent later')).toBeVisible();

  await press(page, 'Sign out');
  await expect(text(page, 'Sign out with 2 unsent changes?')).toBeVisible();
  await confirmWith(page, 'Sign out');
  await expect(button(otherTab, 'Sign in')).toBeVisible();
  await goOnline(page);
  await fill(page, 'Work e-mail', owner.user.email);
  await fill(page, 'Password', PASSWORD);
  expect(await fleetOf(owner)).toEqual([]);

  await press(page, 'Sign in');
  await expect.poll(() => fleetOf(owner)).toEqual(['Fulmar', 'Skua']);
  await goTo(otherTab, 'Fleet');
  await expect(listed(otherTab, 'Skua')).toContainText('Active');
});

test('full storage is reported, and the form keeps what was typed', { tag: '@anyWidth' }, async ({ openAs }) => {
  const owner = await createOwner();
  const page = await openAs(owner, '/fleet');
  await expect(text(page, 'No vessels yet')).toBeVisible();
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.includes(':cache:')) localStorage.removeItem(key);
    for (let size = 2 ** 23; size >= 1; size /= 2) {
      try {
        localStorage.ballast = (localStorage.ballast ?? '') + 'x'.repeat(size);
      } catch {
        // Half as much may still fit.
      }
    }
  });
  await saveVessel(page, 'Skua');
  await expect(text(page.getByRole('main'), 'no room left')).toBeVisible();
  expect(await fleetOf(owner)).toEqual([]);

  await page.evaluate(() => localStorage.removeItem('ballast'));
  await press(page, 'Save vessel');
  await expect.poll(() => fleetOf(owner)).toEqual(['Skua']);
});
