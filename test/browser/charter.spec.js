import { createCharterer, createOwner } from '#test/accounts.js';
import { offerVessel } from '#test/charter.js';
import { inDays } from '#test/supply.js';
import { createVessel } from '#test/vessels.js';
import {
  button,
  choose,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goTo,
  pickDay,
  press,
  sheet,
  test,
  text,
} from './support/index.js';

test('acceptance check 8: from listing to completed, fixing one of two offers declines the other and charters the vessel', async ({
  openAs,
}) => {
  const [nordkapp, levant] = [await createOwner(), await createCharterer()];
  const puffin = await createVessel(nordkapp, { name: 'Puffin', type: 'general_cargo', dwt: 12400 });
  await createVessel(nordkapp);
  const statusOfPuffin = async () => (await nordkapp.get(`/vessels/${puffin.id}`)).status;

  const owner = await openAs(nordkapp, '/charter');
  await button(owner, 'List a vessel').first().click();
  await press(owner, 'Set to idle: Puffin');
  await choose(owner, 'Open at', 'Piraeus');
  await pickDay(owner, 'Open from', inDays(2));
  await expectFinished(owner, 'listing-editor');
  await press(owner, 'List vessel');
  await expect(button(owner, 'Edit listing')).toBeVisible();

  const charterer = await openAs(levant, '/charter');
  await choose(charterer, 'Size', '10,000–40,000 DWT');
  await expect(button(charterer, /Puffin/)).toBeVisible();
  await expectFinished(charterer, 'charter-market');
  await press(charterer, /Puffin/);
  await expect(text(charterer, 'It fits none of your open requests')).toBeVisible();
  await expectFinished(charterer, 'listing');
  await press(charterer, 'Post a request');
  await fill(charterer, 'Cargo', 'Durum wheat');
  await choose(charterer, 'Discharge port', 'Rotterdam');
  await pickDay(charterer, 'Laycan', inDays(10), inDays(15));
  await expectFinished(charterer, 'charter-request-editor');
  await press(charterer, 'Post request');
  await press(charterer, 'Invite an offer of Puffin');
  await expect(text(charterer, /^Invited$/)).toBeVisible();

  await expect(text(owner, 'Cargoes that fit')).toBeVisible();
  await press(owner, /Piraeus → Rotterdam/);
  await expect(text(owner, 'Fits · The charterer invites an offer')).toBeVisible();
  await expect(text(owner, '48,500 DWT too large')).toBeVisible();
  await press(owner, 'Offer Puffin');
  await fill(owner, 'Rate', '9750');
  await fill(owner, 'Terms', 'NYPE 2015, 2.5% commission');
  await expectFinished(owner, 'offer-editor');
  await press(owner, 'Send offer');
  await expect(button(owner, 'Revise offer')).toBeVisible();
  await expectFinished(owner, 'charter-offered');

  const [request] = (await levant.get('/charter-requests')).items;
  const rival = await createOwner({ name: 'Aegean Bulk' });
  await offerVessel(rival, request, await createVessel(rival, { name: 'Meltemi', dwt: 14000 }), { rate: '10400' });
  await charterer.getByRole('radio', { name: /Puffin.*Lowest per day/ }).click();
  await expectFinished(charterer, 'charter-compare');
  await press(charterer, 'Fix offer');
  await expect(text(sheet(charterer), 'USD 9,750.00 per day')).toBeVisible();
  await confirmWith(charterer, 'Fix vessel');
  await expect(text(charterer, nordkapp.user.email)).toBeVisible();
  await expectFinished(charterer, 'fixture');
  expect(await statusOfPuffin()).toBe('chartered');
  await press(charterer, 'Back');
  await expect(text(charterer, /^Declined$/)).toBeVisible();

  await goTo(owner, 'Fleet');
  await expect(text(owner, /^Chartered$/)).toBeVisible();
  await goTo(owner, 'Fixtures');
  await expect(button(owner, /^Puffin/)).toBeVisible();
  await expectFinished(owner, 'fixtures');
  await press(owner, /^Puffin/);
  await press(owner, 'Mark completed');
  await confirmWith(owner, 'Mark completed');
  await expect.poll(statusOfPuffin).toBe('idle');
  await press(owner, 'Recap PDF');
  await expect(owner.frameLocator('iframe').getByText('NYPE 2015, 2.5% commission')).toBeVisible();
});
