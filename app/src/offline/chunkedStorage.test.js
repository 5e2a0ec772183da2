import { Buffer } from 'node:buffer';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { memoryStorage } from '../../../test/support/device.js';
import { createChunkedStorage } from './chunkedStorage';

const MAX_CHUNK_LENGTH = 9;

/** Encodes each row as UTF-8, as SQLite does. */
function createStorages() {
  const { rows, ...rowStorage } = memoryStorage();
  rowStorage.multiSet = async (entries) =>
    entries.forEach(([key, text]) => rows.set(key, Buffer.from(text).toString()));
  rowStorage.multiRemove = async (keys) => keys.forEach((key) => rows.delete(key));
  return { rows, storage: createChunkedStorage(rowStorage, MAX_CHUNK_LENGTH) };
}

const jsonText = fc
  .string({ unit: fc.constantFrom('a', 'ø', '船', '🚢'), maxLength: 40, size: 'max' })
  .map(JSON.stringify);

/** Writes a generated sequence of values to one key concurrently, then calls `check`. */
const checkAfterWrites = (check) =>
  fc.assert(
    fc.asyncProperty(fc.array(jsonText, { minLength: 1 }), async (texts) => {
      const { rows, storage } = createStorages();
      await Promise.all(texts.map((text) => storage.setItem('draft', text)));
      await check({ rows, storage, lastText: texts.at(-1) });
    }),
    { seed: 1 },
  );

test('reads back the last value written', () =>
  checkAfterWrites(async ({ storage, lastText }) => expect(await storage.getItem('draft')).toBe(lastText)));

test('stores no row longer than the maximum', () =>
  checkAfterWrites(({ rows }) =>
    expect([...rows.values()].filter((text) => text.length > MAX_CHUNK_LENGTH)).toEqual([]),
  ));

test('lists a split value under one key', () =>
  checkAfterWrites(async ({ storage }) => expect(await storage.getAllKeys()).toEqual(['draft'])));

test('removes every row of a value', () =>
  checkAfterWrites(async ({ rows, storage }) => {
    await storage.removeItem('draft');
    expect(rows.size).toBe(0);
  }));
