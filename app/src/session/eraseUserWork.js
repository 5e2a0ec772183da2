import { keptFiles } from '../device/files';
import { workStorage } from '../device/storage';
import { reportStorageError } from '../offline/reportStorageError';
import { createShelf } from '../offline/shelf';

async function erase(userId) {
  const writes = await createShelf(workStorage, `queue:${userId}`).entries();
  for (const [, { file }] of writes) if (file) await keptFiles.remove(file.key);
  for (const key of await workStorage.getAllKeys()) if (key.includes(userId)) await workStorage.removeItem(key);
}

/** Signing out keeps drafts and unsent work for the user's return. A deleted account never returns. */
export const eraseUserWork = (userId) => erase(userId).catch(reportStorageError);
