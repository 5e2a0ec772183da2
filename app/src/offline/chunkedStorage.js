import { createMutex } from './createMutex';

// A UTF-16 code unit takes at most 3 bytes in UTF-8, so a chunk stays below Android's 2 MB row limit.
const MAX_CHUNK_LENGTH = 500_000;

// The row of a split value holds `chunks:COUNT`, which no JSON value can equal.
const CHUNK_HEADER = /^chunks:(\d+)$/;
const CHUNK_KEY = /^chunk:(\d+):(.*)$/s;

const getChunkKey = (key, index) => `chunk:${index}:${key}`;

function splitText(text, maxLength) {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    // Half of a surrogate pair cannot be encoded as UTF-8.
    const splitsSurrogatePair = text.codePointAt(start + maxLength - 1) > 0xffff;
    chunks.push(text.slice(start, start + maxLength - (splitsSurrogatePair ? 1 : 0)));
  }
  return chunks;
}

/** Wraps AsyncStorage so that a JSON value longer than `maxChunkLength` is stored in several rows. */
export function createChunkedStorage(storage, maxChunkLength = MAX_CHUNK_LENGTH) {
  const runExclusively = createMutex();

  async function removeChunks(key, firstIndex) {
    const chunkKeys = (await storage.getAllKeys()).filter((storedKey) => {
      const [, index, ownerKey] = CHUNK_KEY.exec(storedKey) ?? [];
      return ownerKey === key && Number(index) >= firstIndex;
    });
    if (chunkKeys.length > 0) await storage.multiRemove(chunkKeys);
  }

  async function getItem(key) {
    const text = await storage.getItem(key);
    const header = CHUNK_HEADER.exec(text ?? '');
    if (!header) return text;
    const chunkKeys = Array.from({ length: Number(header[1]) }, (_, index) => getChunkKey(key, index));
    return (await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)))).join('');
  }

  async function setItem(key, text) {
    const chunks = text.length > maxChunkLength ? splitText(text, maxChunkLength) : [];
    // multiSet is one transaction, so a crash leaves either the old value or the new one.
    await storage.multiSet([
      [key, chunks.length > 0 ? `chunks:${chunks.length}` : text],
      ...chunks.map((chunk, index) => [getChunkKey(key, index), chunk]),
    ]);
    await removeChunks(key, chunks.length);
  }

  async function removeItem(key) {
    await storage.removeItem(key);
    await removeChunks(key, 0);
  }

  const getAllKeys = async () => (await storage.getAllKeys()).filter((key) => !CHUNK_KEY.test(key));

  return {
    getAllKeys: () => runExclusively(getAllKeys),
    getItem: (key) => runExclusively(() => getItem(key)),
    setItem: (key, text) => runExclusively(() => setItem(key, text)),
    removeItem: (key) => runExclusively(() => removeItem(key)),
  };
}
