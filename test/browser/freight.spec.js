import { createForwarder, createOwner } from '#test/accounts.js';
import { pdfFile } from '#test/files.js';
import { quoteFreight } from '#test/freight.js';
import { inDays } from '#test/supply.js';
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
  pickDay,
  press,
  sheet,
  test,
  text,
} from './support/index.js';

test('spares go by air from request to closed, with a waybill uploaded and viewed', async ({ openAs }) => {
  const owner = await createOwner();
  await owner.patch('/company', { rates: { EUR: '1.10' } });
  const shipper = await openAs(owner, '/freight');
  await press(shipper, 'Ask for your first quotes');
  await shipper.getByRole('radio', { name: 'Air' }).click();
  await fill(shipper, 'Origin', 'Hamburg');
  await fill(shipper, 'Destination', 'Singapore');
  await fill(shipper, 'Cargo', 'Turbocharger cartridge');
  await pickDay(shipper, 'Cargo ready on', inDays(3));
  await fill(shipper, 'Gross weight', '100');
  await fill(shipper, 'Volume', '1,2');
  await expect(text(shipper, 'Charged as 200 kg')).toBeVisible();
  await expectFinished(shipper, 'freight-request-editor');
  await press(shipper, 'Send request');
  await expect(text(shipper, 'You are notified as each forwarder answers')).toBeVisible();

  const forwarder = await openAs(await createForwarder({ currency: 'EUR' }), '/freight');
  // Other journeys ship too, and the newest request is first.
  const card = button(forwarder, /Hamburg → Singapore/).first();
  await expect(card).toBeVisible();
  await expectFinished(forwarder, 'freight-inbox');
  await card.click();
  await press(forwarder, 'Quote this request');
  await fill(forwarder, 'Price', '950');
  await fill(forwarder, 'Transit time', '2');
  await forwarder.getByRole('checkbox', { name: 'Customs clearance' }).click();
  await expect(text(forwarder, 'EUR 4.75 per chargeable kg')).toBeVisible();
  await expectFinished(forwarder, 'freight-quote-editor');
  await press(forwarder, 'Send quote');
  await expect(button(forwarder, 'Revise quote')).toBeVisible();
  await expectFinished(forwarder, 'freight-quoted');

  const [request] = (await owner.get('/freight-requests')).items;
  await quoteFreight(await createForwarder({ name: 'Meridian Logistics' }), request, { price: '1000', transitDays: 5 });
  await expect(shipper.getByRole('radio', { name: /Meridian Logistics.*Cheapest.*Includes less/ })).toBeVisible();
  await expect(text(shipper, 'USD 1,045.00')).toBeVisible();
  await shipper.getByRole('radio', { name: /Delta Forwarding.*Fastest/ }).click();
  await expectFinished(shipper, 'freight-compare');
  await press(shipper, 'Accept quote');
  await expect(text(sheet(shipper), 'EUR 950.00')).toBeVisible();
  await confirmWith(shipper, 'Accept and book');

  await press(forwarder, 'Open shipment');
  await press(forwarder, 'ETA and carrier');
  await pickDay(forwarder, 'ETA', inDays(6));
  await fill(forwarder, 'ETA, time', '0600');
  await fill(forwarder, 'Air waybill no.', '020-12345675');
  await expectFinished(forwarder, 'shipment-transport');
  await press(forwarder, 'Save');
  await expect(text(shipper, '020-12345675')).toBeVisible();

  await chooseFile(forwarder, isDesk(forwarder) ? 'Add a file' : 'File', await pdfFile('Waybill 020'));
  await text(forwarder, /^Air waybill$/).click();
  await press(shipper, /Waybill 020\.pdf/);
  await expect(shipper.frameLocator('iframe').getByText('Waybill 020', { exact: true })).toBeVisible();
  await press(shipper, 'Back');

  await press(forwarder, 'Add milestone');
  await forwarder.getByRole('radio', { name: 'Delivered' }).click();
  await fill(forwarder, 'Place', 'On board Polar Tern');
  await expectFinished(forwarder, 'shipment-milestone');
  await press(forwarder, 'Save milestone');

  await expect(button(shipper, 'Close shipment')).toBeVisible();
  await expectFinished(shipper, 'shipment');
  await press(shipper, 'Close shipment');
  await confirmWith(shipper, 'Close shipment');
  await expect.poll(async () => (await owner.get('/shipments')).items[0].status).toBe('closed');
  await goTo(shipper, 'Shipments');
  await shipper.getByRole('radio', { name: 'Closed' }).click();
  await expect(button(shipper, /Hamburg → Singapore/)).toBeVisible();
  await expectFinished(shipper, 'shipments');
});

test('a request for containers waits offline and is sent once', { tag: '@anyWidth' }, async ({ openAs }) => {
  const owner = await createOwner();
  const page = await openAs(owner, '/freight/new');
  await choose(page, 'Port of loading', 'Rotterdam');
  await goOffline(page);
  await choose(page, 'Port of discharge', 'Busan');
  await fill(page, 'Cargo', 'Ballast pumps');
  await pickDay(page, 'Cargo ready on', inDays(3));
  await page.getByRole('radio', { name: 'Full containers' }).click();
  await fill(page, 'Gross weight', '18200');
  await press(page, 'Send request');
  await expect(text(page, /^Waiting to send$/)).toBeVisible();
  await expect(text(page, '1 × 40′ high cube')).toBeVisible();

  await goOnline(page);
  await expect(text(page, /^FRQ-/)).toBeVisible();
  expect((await owner.get('/freight-requests')).items).toMatchObject([{ origin: 'NLRTM', containerType: '40HC' }]);
});
