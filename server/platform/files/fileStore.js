import path from 'node:path';
import { settings } from '../settings.js';
import { diskStore } from './diskStore.js';

let bucket;

/**
 * The store that the settings name: `put(key, sourcePath)`, which is durable once it resolves; `get(key)`, a stream
 * or null; and `remove(key)`.
 */
export async function fileStore() {
  if (!settings.s3) return diskStore(path.join(settings.dataDir, 'files'));
  bucket ??= import('./s3Store.js').then(({ s3Store }) => s3Store(settings.s3));
  return bucket;
}
