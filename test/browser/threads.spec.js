import { LIMITS } from '#domain/limits.js';
import { createOwner, createSupplier } from '#test/accounts.js';
import { pdfFile, photoFile } from '#test/files.js';
import { createThread } from '#test/threads.js';
import { button, chooseFile, expect, expectFinished, fill, isDesk, press, test, text } from './support/index.js';

async function conversation() {
  const [owner, supplier] = [await createOwner(), await createSupplier({ user: { name: 'Sales Desk' } })];
  const { id } = await createThread({ companyIds: [owner.company.id, supplier.company.id] });
  return { owner, supplier, path: `/threads/${id}` };
}

test('a message comes live, and its PDF opens in the viewer and can be saved', async ({ openAs }) => {
  const { owner, supplier, path } = await conversation();
  const page = await openAs(owner, path);
  const addresses = [];
  page.on('request', (request) => addresses.push(request.url()));
  await expect(text(page, 'No messages yet')).toBeVisible();
  await fill(page, 'Message', 'Do the shackles come with a <b>certificate</b>?');
  await press(page, 'Send');
  await expect.poll(async () => (await supplier.get(`${path}/messages`)).total).toBe(1);

  await supplier.upload(`${path}/messages`, await pdfFile('Test certificate'), { body: 'They do. Here it is.' });
  await expect(text(page, 'They do. Here it is.')).toBeVisible();
  await expect.poll(async () => (await owner.get(`${path}/messages`)).thread.unread).toBe(0);
  await expectFinished(page, 'thread');

  await press(page, /Test certificate\.pdf/);
  await expect(page.frameLocator('iframe').getByText('Test certificate', { exact: true })).toBeVisible();
  await expectFinished(page, 'document');
  const download = page.waitForEvent('download');
  await press(page, 'Download');
  expect((await download).suggestedFilename()).toBe('Test certificate.pdf');
  expect(addresses.filter((address) => address.includes(owner.token))).toEqual([]);
});

test('a photo waits offline and goes once, and a file that cannot go says why', async ({ openAs }) => {
  const { owner, supplier, path } = await conversation();
  const page = await openAs(owner, path);
  const fileButton = isDesk(page) ? 'Add a file' : 'File';

  await press(page, 'Attach');
  await chooseFile(page, fileButton, {
    name: 'Scan.pdf',
    mime: 'application/pdf',
    bytes: Buffer.alloc(LIMITS.documentBytes + 1),
  });
  await expect(text(page, /20 MB/)).toBeVisible();
  await chooseFile(page, 'Try again', {
    name: 'Page.pdf',
    mime: 'application/pdf',
    bytes: Buffer.from('<html></html>'),
  });
  await press(page, 'Send');
  await expect(text(page, 'This is not a PDF, JPEG, PNG or WebP file.')).toBeVisible();

  await page.context().setOffline(true);
  await press(page, 'Attach');
  await chooseFile(page, fileButton, await photoFile());
  await fill(page, 'Message', 'The label on the old one');
  await press(page, 'Send');
  await expect(text(page.getByRole('log'), 'Waiting to send')).toBeVisible();
  await expectFinished(page, 'thread-offline');
  await press(page, /^Discard/);

  await page.context().setOffline(false);
  await button(page, /^Pallet\.jpg/).click();
  await expect(page.frameLocator('iframe').getByRole('img', { name: 'Pallet.jpg' })).toBeVisible();
  expect((await supplier.get(`${path}/messages`)).items).toMatchObject([
    { body: 'The label on the old one', documents: [{ name: 'Pallet.jpg' }] },
  ]);
});
