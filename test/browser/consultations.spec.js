import { addDays, dayOf, displayDay } from '#domain/days.js';
import { createOwner, createStaff } from '#test/accounts.js';
import { freeSlots } from '#test/consultations.js';
import {
  button,
  choose,
  confirmWith,
  expect,
  expectFinished,
  fill,
  isDesk,
  menuAction,
  pickDay,
  press,
  sheet,
  test,
  text,
} from './support/index.js';

// Eleven hours behind the operator, so its morning is the user's evening before.
test.use({ timezoneId: 'Pacific/Pago_Pago' });

/** The desk shows the calendar in the page, and the phone in a sheet. */
async function selectDay(page, day) {
  if (!isDesk(page)) return pickDay(page, 'Day', day);
  await expect(button(page, 'Next month')).toBeVisible();
  if (!(await button(page, displayDay(day)).isVisible())) await press(page, 'Next month');
  await press(page, displayDay(day));
}

test('a consultation is booked in the user’s own time, confirmed with a link, and cancelled', async ({ openAs }) => {
  const [owner, staff] = [await createOwner(), await createStaff()];
  await staff.patch('/staff/operator', { timeZone: 'UTC' });
  const slot = (await freeSlots(owner)).filter((each) => each.includes('T09:30'))[1];

  const page = await openAs(owner, '/consultations');
  await press(page, 'Choose a time');
  await choose(page, 'Topic', 'Chartering');
  await selectDay(page, addDays(dayOf(slot), -1));
  await page.getByRole('radio', { name: '22:30' }).click();
  await expectFinished(page, 'consultation-form');
  await press(page, 'Request this time');
  await expect(text(page, /This time is held for you/)).toBeVisible();
  expect((await owner.get('/consultations')).items).toMatchObject([{ slot }]);

  const desk = await openAs(staff, '/staff/consultations');
  await expect(button(desk, /Chartering/)).toBeVisible();
  await expectFinished(desk, 'console-consultations');
  await press(desk, /Chartering/);
  await press(desk, 'Confirm');
  await fill(sheet(desk), 'Place or link', 'https://meet.example.com/hawser');
  await press(sheet(desk), 'Send confirmation');
  await expect(button(desk, 'Change')).toBeVisible();
  await expectFinished(desk, 'console-consultation');

  await expect(button(page, 'Join')).toBeVisible();
  await expectFinished(page, 'consultation');
  const download = page.waitForEvent('download');
  await press(page, 'Add to calendar');
  expect((await download).suggestedFilename()).toBe('Consultation.ics');
  await menuAction(page, 'Cancel consultation');
  await confirmWith(page, 'Cancel consultation');
  await expect(text(desk, /^Cancelled$/)).toBeVisible();
});
