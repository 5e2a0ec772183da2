import { randomUUID } from 'node:crypto';
import { createOwner, createStaff, createSupplier } from '#test/accounts.js';
import { putBannersOnSale } from '#test/banners.js';
import { createPortCall } from '#test/portCalls.js';
import { inDays } from '#test/supply.js';
import { createVessel } from '#test/vessels.js';
import { drawBannerImage } from '../../dev/demo/bannerImages.js';
import {
  button,
  choose,
  chooseFile,
  confirmWith,
  expect,
  expectFinished,
  fill,
  goOffline,
  goOnline,
  goTo,
  isDesk,
  menuAction,
  pickDay,
  press,
  sheet,
  test,
  text,
} from './support/index.js';

async function fillInBanner(page, headline) {
  await chooseFile(page, isDesk(page) ? 'Add a photo' : 'File', await drawBannerImage('launch'));
  await fill(page, 'Headline', headline);
  await choose(page, 'Port', 'Singapore');
  await pickDay(page, 'Days', inDays(0), inDays(6));
}

test('a banner is paid, rejected, corrected and approved, and then a buyer sees and taps it', async ({ openAs }) => {
  const [staffAccount, owner] = [await createStaff(), await createOwner()];
  const name = `Straits Marine Supply and General Ship Chandling Co ${randomUUID().slice(0, 8)}`;
  const headline = 'Launch service to all anchorages';
  await putBannersOnSale(staffAccount);
  await createPortCall(owner, await createVessel(owner));

  const supplier = await openAs(await createSupplier({ name }), '/banners');
  await press(supplier, 'Create a banner');
  await press(supplier, 'Continue');
  await expect(text(supplier, 'Choose an image.')).toBeVisible();
  await fillInBanner(supplier, 'The only honest chandler in Singapore');
  await expect(text(supplier, 'USD 87.50')).toBeVisible();
  await expectFinished(supplier, 'banner-editor');
  await press(supplier, 'Continue');
  await press(supplier, 'Pay USD 87.50');
  await confirmWith(supplier, 'Get bank details');
  await expect(text(supplier, 'IBAN NO00')).toBeVisible();
  await expectFinished(supplier, 'banner-transfer');

  const staff = await openAs(staffAccount, '/staff');
  await press(staff, new RegExp(await text(supplier, /^BAN-\w+$/).textContent()));
  await expect(text(sheet(staff), 'Look for this transfer')).toBeVisible();
  await expectFinished(staff, 'staff-banner');
  await press(sheet(staff), 'Payment received');
  await press(staff.getByRole('dialog', { name: 'Has this transfer arrived?' }), 'Payment received');
  await press(staff, 'Reject');
  await fill(sheet(staff), 'Reason, for the supplier', 'Say nothing about other chandlers.');
  await confirmWith(staff, 'Reject');

  await press(supplier, 'Correct banner');
  await expect(text(supplier, 'Say nothing about other chandlers.')).toBeVisible();
  await fill(supplier, 'Headline', headline);
  await press(supplier, 'Send for review');

  const corrected = button(staff, new RegExp(`${headline}.*${name}`));
  await expect(corrected).toBeVisible();
  await expectFinished(staff, 'staff-banners');
  await corrected.click();
  await press(sheet(staff), 'Approve');
  await expect(text(supplier, /^Live$/)).toBeVisible();

  const buyer = await openAs(owner, '/');
  const advert = button(buyer, new RegExp(`^Sponsored · Singapore.*${headline}`));
  await expect(advert.locator('img')).toBeAttached();
  await expectFinished(buyer, 'banner-strip');
  await goTo(buyer, 'Catalogue');
  await expect(text(buyer, 'Provisions')).toBeVisible();
  await advert.click();
  await expect(buyer.getByRole('heading', { name })).toBeVisible();

  await supplier.reload();
  await expect(text(supplier, '100% of views')).toBeVisible();
  await expectFinished(supplier, 'banner-live');
  await menuAction(supplier, 'End banner');
  await confirmWith(supplier, 'End banner');
  await expect(button(supplier, 'Run again')).toBeVisible();
  await press(supplier, 'Back');
  await expect(button(supplier, new RegExp(headline))).toBeVisible();
  await expectFinished(supplier, 'banners');

  await press(supplier, new RegExp(headline));
  await press(supplier, 'Run again');
  await expect(supplier.locator('img').filter({ visible: true })).toBeVisible();
  await pickDay(supplier, 'Days', inDays(7), inDays(8));
  await press(supplier, 'Continue');
  await expect(button(supplier, 'Pay USD 25.00')).toBeVisible();
});

test(
  'a banner made offline waits with its image, and is priced once it is sent',
  { tag: '@anyWidth' },
  async ({ openAs }) => {
    await putBannersOnSale(await createStaff());
    const page = await openAs(await createSupplier(), '/banners');
    await expect(text(page, 'USD 12.50 a day')).toBeVisible();
    await expectFinished(page, 'banners-empty');
    await goOffline(page);
    await press(page, 'Create a banner');
    await fillInBanner(page, 'Fresh provisions, day and night');
    await press(page, 'Continue');
    await expect(text(page, 'You can pay once this banner has been sent.')).toBeVisible();

    await goOnline(page);
    await expect(button(page, 'Pay USD 87.50')).toBeVisible();
  },
);
