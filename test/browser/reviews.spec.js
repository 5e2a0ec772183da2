import { createForwarder, createOwner } from '#test/accounts.js';
import { createShipment } from '#test/freight.js';
import { button, expect, expectFinished, press, test, text } from './support/index.js';

test('a shipper rates its forwarder once, and finds the review on the company’s page', async ({ openAs }) => {
  const shipper = await createOwner();
  const { id } = await createShipment(shipper, await createForwarder(), { status: 'delivered' });
  const page = await openAs(shipper, `/shipments/${id}`);
  await press(page, 'Rate');
  await page.getByRole('radio', { name: '4 stars' }).click();
  await page.getByRole('textbox', { name: 'What should others know?' }).fill('Cleared customs in <b>one</b> day.');
  await expectFinished(page, 'review');
  await press(page, 'Send review');
  await expect(text(page, 'Your company')).toBeVisible();
  await expect(button(page, 'Rate')).toBeHidden();

  await page.getByRole('link', { name: 'Delta Forwarding' }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Delta Forwarding');
  await expect(text(page, 'of 5, in 1 review')).toBeVisible();
  await expect(text(page, 'Cleared customs in <b>one</b> day.')).toBeVisible();
  await expectFinished(page, 'company');
});
