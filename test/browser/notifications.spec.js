import { createOwner, PASSWORD } from '#test/accounts.js';
import { createNotification } from '#test/notifications.js';
import { createVessel } from '#test/vessels.js';
import { expect, expectFinished, fill, press, test, text } from './support/index.js';

test('an e-mailed link opens its record after sign-in, and new notices come live', async ({ page }) => {
  const owner = await createOwner();
  const vessel = await createVessel(owner);
  const { id } = await createNotification(owner, { linkedType: 'vessel', linkedId: vessel.id });
  const unread = async () => (await owner.get('/notifications/unread')).unread;

  await page.goto(`/notifications/${id}`);
  await fill(page, 'Work e-mail', owner.user.email);
  await fill(page, 'Password', PASSWORD);
  await press(page, 'Sign in');
  await expect(page).toHaveURL(new RegExp(`/fleet/${vessel.id}`));
  await expect.poll(unread).toBe(0);

  await press(page, 'Back');
  await expect(text(page, 'All read')).toBeVisible();
  const body = 'Nordkapp Shipping and General Ship Chandlers of Hammerfest AS expects to deliver on 10 Mar.';
  await createNotification(owner, { kind: 'orders', title: 'PO-2027-0012 is confirmed', body });
  await expect(page.getByRole('status').getByText('PO-2027-0012 is confirmed')).toBeVisible();
  await expect(text(page, '1 unread')).toBeVisible();
  await expectFinished(page, 'notifications');
  await press(page, 'Mark all as read');
  await expect(text(page, 'All read')).toBeVisible();

  await press(page, 'Settings');
  await page.getByRole('switch', { name: /^Quotes/ }).click();
  await page.getByRole('switch', { name: /^Charter/ }).click();
  await expect.poll(async () => (await owner.get('/me')).user.mutedKinds).toEqual(['quotes', 'charter']);
  await expectFinished(page, 'notification-settings');
});

test('opening a record marks its notifications as read', { tag: '@anyWidth' }, async ({ openAs }) => {
  const owner = await createOwner();
  const vessel = await createVessel(owner);
  await createNotification(owner, { linkedType: 'vessel', linkedId: vessel.id });
  const page = await openAs(owner, '/fleet');
  await expect(page.getByRole('link', { name: 'Notifications 1' })).toBeVisible();

  await press(page, /^Polar Tern/);

  await expect(page.getByRole('link', { name: 'Notifications', exact: true })).toBeVisible();
});
