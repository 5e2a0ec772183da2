import { randomBytes, randomUUID } from 'node:crypto';
import fs from 'node:fs';
import sharp from 'sharp';
import { beforeAll, expect, it } from 'vitest';
import { LIMITS } from '#domain/limits.js';
import { notFound } from '#platform/errors.js';
import { office } from '#platform/http/policies.js';
import { QueuedJob } from '#platform/jobs/job.js';
import { settings } from '#platform/settings.js';
import { createColleague, createOwner, createSupplier } from '#test/accounts.js';
import { blankImage, pdfFile, photoFile } from '#test/files.js';
import { openSocket } from '#test/socket.js';
import { useSingleProcessServer } from '#test/useServer.js';
import { documentRoutes } from './documentRoutes.js';
import jobs from './jobs.js';
import routes from './routes.js';

// This feature knows no record that has documents, so the test brings one: a crate, seen by the companies listed.
const crates = new Map();
function access({ companyId }, id) {
  if (!crates.get(id)?.audience.companyIds.includes(companyId)) throw notFound('crate');
  return crates.get(id);
}
routes.push(...documentRoutes('/crates/:id/documents', { parentType: 'crate', policy: office(), access }));

const server = useSingleProcessServer();

let owner, supplier, stranger, pdf;
beforeAll(async () => {
  [owner, supplier, stranger, pdf] = await Promise.all([createOwner(), createSupplier(), createOwner(), pdfFile()]);
});

function createCrate(rules) {
  const id = randomUUID();
  crates.set(id, { audience: { companyIds: [owner.company.id, supplier.company.id] }, ...rules });
  return `/crates/${id}/documents`;
}

const filesOnDisk = () =>
  fs
    .readdirSync(settings.dataDir, { recursive: true })
    .filter((name) => /^(files\W..|uploads)\W./.test(name))
    .sort();
const pdfOfSize = (size) => ({
  name: 'Scan.pdf',
  bytes: Buffer.concat([pdf.bytes, randomBytes(size - pdf.bytes.length)]),
});
const storedAgain = async (file) => owner.get(`/documents/${(await owner.upload(createCrate(), file)).id}/file`);

it('shows a document to the record’s parties, live, and to nobody else', async () => {
  const path = createCrate();
  const socket = await openSocket(supplier);
  const { id } = await owner.upload(path, pdf, { kind: 'bill_of_lading' });
  expect(await socket.next('changed')).toMatchObject({ linkedType: 'crate' });
  expect(await supplier.get(path)).toMatchObject({
    items: [
      {
        id,
        kind: 'bill_of_lading',
        name: pdf.name,
        mime: 'application/pdf',
        uploaderName: owner.user.name,
        actions: [],
      },
    ],
    actions: ['add'],
  });

  const absent = await stranger.call('GET', `/documents/${randomUUID()}/file`);
  expect(await stranger.call('GET', `/documents/${id}/file`)).toMatchObject({ status: 404, body: absent.body });
  await expect(stranger.get(path)).rejects.toMatchObject({ status: 404 });
});

it('gives a file of exactly the limit back byte for byte', async () => {
  const file = pdfOfSize(LIMITS.documentBytes);
  expect((await storedAgain(file)).equals(file.bytes)).toBe(true);
});

it('leaves nothing behind of a refused file', async () => {
  const path = createCrate();
  const { id } = await owner.upload(path, pdf);
  const before = filesOnDisk().filter((name) => name.startsWith('files'));
  const refusals = [
    [413, owner, path, pdfOfSize(LIMITS.documentBytes + 1)],
    [
      422,
      owner,
      path,
      { name: 'Invoice.pdf', mime: 'application/pdf', bytes: '<html><script>%PDF-1.7</script></html>' },
    ],
    [422, owner, path, { name: 'Empty.pdf', bytes: '' }],
    [422, owner, path, { name: 'Broken.jpg', bytes: Buffer.from('ffd8ffe000', 'hex') }],
    [409, owner, path, await photoFile(), { id }],
    [409, owner, createCrate({ cannotAdd: 'This crate is sealed.' }), pdf],
    [404, stranger, path, pdf],
  ];
  for (const [status, account, ...upload] of refusals)
    await expect(account.upload(...upload)).rejects.toMatchObject({ status });
  expect(filesOnDisk()).toEqual(before);
  expect((await owner.get(path)).total).toBe(1);
});

it.each(['jpeg', 'png', 'webp'])(
  'turns a %s upright and removes its location, but keeps a plain one as it is',
  async (format) => {
    const image = () => blankImage().toFormat(format);
    const metadataAfter = async (photo) =>
      sharp(await storedAgain({ name: 'Photo', bytes: await photo.toBuffer() })).metadata();

    expect(await metadataAfter(image().withMetadata({ orientation: 6 }))).toMatchObject({ width: 300, height: 400 });
    const located = image().withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '1/1 17/1 0/1' } });
    expect((await metadataAfter(located)).exif).toBeUndefined();

    const bytes = await image()
      .withExif({ IFD0: { Copyright: 'Nordkapp' } })
      .toBuffer();
    expect((await storedAgain({ name: 'Photo', bytes })).equals(bytes)).toBe(true);
  },
);

it.each([3, 5, 6, 8])('stores the upright pixels of a photo with EXIF orientation %i', async (orientation) => {
  const raw = { width: 300, height: 200, channels: 4 };
  const bytes = await sharp(randomBytes(raw.width * raw.height * raw.channels), { raw })
    .withMetadata({ orientation })
    .png()
    .toBuffer();
  const expectedPixels = await sharp(bytes).autoOrient().raw().toBuffer();
  const storedPixels = await sharp(await storedAgain({ name: 'Photo', bytes }))
    .raw()
    .toBuffer();
  expect(storedPixels.equals(expectedPixels)).toBe(true);
});

it('has a thumbnail for an image', async () => {
  const { id, hasThumbnail } = await owner.upload(createCrate(), await photoFile());
  expect(hasThumbnail).toBe(true);
  expect(await sharp(await supplier.get(`/documents/${id}/thumbnail`)).metadata()).toMatchObject({ width: 240 });
});

it('keeps a file name on one line, in any script, with the ending of its content', async () => {
  const { id, name } = await owner.upload(createCrate(), { ...pdf, name: 'Счёт\r\nSet-Cookie: a=\u202e1.html' });
  expect(name).toBe('Счёт Set-Cookie: a= 1.html.pdf');
  const { headers } = await owner.call('GET', `/documents/${id}/file`);
  expect(headers.get('content-type')).toBe('application/pdf');
  expect(headers.get('content-disposition')).toMatch(/^attachment; .*UTF-8''%D0%A1/);
  expect(headers.get('set-cookie')).toBeNull();
});

it('stores a repeated upload once', async () => {
  const [path, key] = [createCrate(), randomUUID()];
  expect(await owner.upload(path, pdf, {}, { key })).toEqual(await owner.upload(path, pdf, {}, { key }));
  expect((await owner.get(path)).total).toBe(1);
});

it('lets only the side that added a document remove it, and later removes only that file', async () => {
  const path = createCrate();
  const removed = await owner.upload(path, pdf);
  const kept = await owner.upload(createCrate({ cannotRemove: 'It is evidence.' }), pdf);
  await expect(supplier.delete(`/documents/${removed.id}`)).rejects.toMatchObject({ status: 403 });
  await expect(owner.delete(`/documents/${kept.id}`)).rejects.toMatchObject({ status: 409 });
  await (await createColleague(owner, 'member')).delete(`/documents/${removed.id}`);
  expect((await owner.get(path)).items).toEqual([]);

  const before = filesOnDisk();
  const { name, run } = jobs.find((job) => job.name === 'remove-unused-file');
  for (const { payload } of await QueuedJob.findAll({ where: { name } })) await run(payload);
  expect(filesOnDisk()).toHaveLength(before.length - 1);
  expect(await owner.get(`/documents/${kept.id}/file`)).toEqual(pdf.bytes);
});

it('serves the viewer and its library under the content policy, without a session', async () => {
  for (const file of ['index.html', 'pdfjs/build/pdf.worker.min.mjs', 'pdfjs/cmaps/GBK-EUC-H.bcmap']) {
    const { status, headers } = await fetch(`${server.url}/viewer/${file}`, { method: 'HEAD' });
    expect([status, headers.get('content-security-policy')]).toEqual([
      200,
      expect.stringContaining("script-src 'self';"),
    ]);
  }
});
