import { appendFile, mkdtemp, open, rm, writeFile } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

/**
 * Calls `work({stagingFile, keyList})` with a temporary directory behind both.
 * `keyList` holds file keys on disk, so that memory does not grow with the number of documents.
 */
export async function withScratchDirectory(work) {
  const directory = await mkdtemp(path.join(os.tmpdir(), 'hawser-backup-'));
  const keyFile = path.join(directory, 'keys');
  const keyList = {
    append: (keys) => appendFile(keyFile, keys.map((key) => `${key}\n`).join('')),
    async *[Symbol.asyncIterator]() {
      const handle = await open(keyFile);
      try {
        yield* handle.readLines();
      } finally {
        await handle.close();
      }
    },
  };

  try {
    await writeFile(keyFile, '');
    return await work({ stagingFile: path.join(directory, 'staging'), keyList });
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
