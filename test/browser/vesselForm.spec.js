import { createOwner } from '#test/accounts.js';
import { createVessel } from '#test/vessels.js';
import { submitVesselForm } from './support/fleetSteps.js';
import {
  button,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goTo,
  menuAction,
  press,
  test,
  text,
} from './support/index.js';

test('acceptance check 2: IMO 9074729 is saved and 9074728 is rejected', async ({ openAs }) => {
  const owner = await createOwner();
  const page = await openAs(owner);
  await goTo(page, 'Fleet');
  await expect(text(page, 'No vessels yet')).toBeVisible();
  await expectFinished(page, 'fleet-empty');

  await press(page, 'Add your first vessel');
  await submitVesselForm(page, { name: 'Polar Tern', imo: '9074728', type: 'Bulk carrier', deadweight: '63,500' });
  await expect(text(page, 'not a valid IMO number')).toBeVisible();
  expect((await owner.get('/vessels')).items).toEqual([]);
  await expectFinished(page, 'vessel-form');

  await fill(page, 'IMO number', '9074729');
  await press(page, 'Save vessel');
  await expect(button(page, /Polar Tern/)).toBeVisible();
  await expect
    .poll(async () => (await owner.get('/vessels')).items)
    .toMatchObject([{ imo: '9074729', flag: 'NO', dwt: 63500 }]);
});

test('a vessel is changed, and deleted after a question that names it', { tag: '@anyWidth' }, async ({ openAs }) => {
  const owner = await createOwner();
  await createVessel(owner);
  const { id } = await createVessel(owner, { name: 'Skua', type: 'general_cargo', flag: 'LR', dwt: 12400 });
  const page = await openAs(owner, `/fleet/${id}/edit`);

  await page.getByRole('radio', { name: 'Idle' }).click();
  await press(page, 'Save vessel');
  await expect(button(page, 'Save vessel')).toBeHidden();
  await expect.poll(() => owner.get(`/vessels/${id}`)).toMatchObject({ status: 'idle' });
  await expectFinished(page, 'vessel-empty');

  await menuAction(page, 'Delete vessel');
  await expect(text(page, 'Delete Skua?')).toBeVisible();
  await confirmWith(page, 'Delete vessel');
  await expect(button(page, /Polar Tern/)).toBeVisible();
  await expect(button(page, /Skua/)).toBeHidden();
});
