// A backup is a gzipped tar archive. The checksum and length in gzip's trailer reveal corruption and truncation.
import { createReadStream, createWriteStream } from 'node:fs';
import { open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { constants, createGunzip, createGzip } from 'node:zlib';
import tar from 'tar-stream';

const OWNER_ONLY = 0o600;
const CHUNK_BYTES = 256 * 1024;

async function syncDirectory(directory) {
  // Windows cannot open a directory, and persists a rename by itself.
  if (process.platform === 'win32') return;
  const handle = await open(directory);
  await handle.sync().finally(() => handle.close());
}

async function packEntries(pack, entries) {
  const addEntry = promisify(pack.entry.bind(pack));
  try {
    for await (const { name, content } of entries) await addEntry({ name, mode: OWNER_ONLY }, content);
    pack.finalize();
  } catch (error) {
    pack.destroy(error);
  }
}

/** Writes `entries`, an async iterable of `{name, content}`. `file` is replaced only by a complete, synced archive. */
export async function writeArchive(file, entries, { signal } = {}) {
  const partialFile = `${file}.${process.pid}.partial`;
  const pack = tar.pack();
  const packing = packEntries(pack, entries);
  try {
    await pipeline(
      pack,
      // Most of the bytes are PDFs and photos, which a higher level does not shrink.
      createGzip({ level: constants.Z_BEST_SPEED, chunkSize: CHUNK_BYTES }),
      createWriteStream(partialFile, { flags: 'wx', mode: OWNER_ONLY, flush: true }),
      { signal },
    );
    await rename(partialFile, file);
    await syncDirectory(path.dirname(file));
  } finally {
    await packing;
    await rm(partialFile, { force: true });
  }
}

/** Yields each `{name, content}`, with one in memory at a time. The checksum is verified after the last entry. */
export async function* readArchive(file, { signal } = {}) {
  const extract = tar.extract();
  const input = createReadStream(file, { highWaterMark: CHUNK_BYTES });
  // A pipeline error also destroys `extract`, so the loop below throws it.
  pipeline(input, createGunzip({ chunkSize: CHUNK_BYTES }), extract, { signal }).catch(() => {});

  for await (const entry of extract) {
    const chunks = [];
    for await (const chunk of entry) chunks.push(chunk);
    yield { name: entry.header.name, content: Buffer.concat(chunks) };
  }
}
