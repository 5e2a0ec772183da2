import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { afterAll, expect, test } from 'vitest';
import { diskStore } from './diskStore.js';

const directory = mkdtempSync(path.join(tmpdir(), 'hawser-store-'));
const source = path.join(directory, 'source');
const bytes = randomBytes(3_000_000);
writeFileSync(source, bytes);
afterAll(() => rmSync(directory, { recursive: true }));

const stores = [['the disk', diskStore(path.join(directory, 'files'))]];
if (process.env.HAWSER_TEST_S3_URL) {
  const { s3Store } = await import('./s3Store.js');
  const { origin, pathname } = new URL(process.env.HAWSER_TEST_S3_URL);
  stores.push(['a bucket', s3Store({ endpoint: origin, bucket: pathname.slice(1), region: 'us-east-1' })]);
}

test.each(stores)('%s keeps and removes a file', async (_, store) => {
  const key = randomUUID();
  await store.put(key, source);
  expect((await buffer(await store.get(key))).equals(bytes)).toBe(true);

  await store.remove(key);
  await store.remove(key);
  expect(await store.get(key)).toBeNull();
});

test('files on the disk are readable by their owner alone', async () => {
  const root = path.join(directory, 'private');
  await diskStore(root).put(randomUUID(), source);
  const modes = ['', ...readdirSync(root, { recursive: true })].map(
    (name) => statSync(path.join(root, name)).mode & 0o777,
  );
  expect(modes).toEqual([0o700, 0o700, 0o600]);
});

test('a write that fails leaves nothing on the disk', async () => {
  const root = path.join(directory, 'failing');
  await expect(diskStore(root).put('abcd', path.join(directory, 'absent'))).rejects.toThrow('ENOENT');
  expect(readdirSync(root, { recursive: true })).toEqual(['ab']);
});
