import { keptFiles } from '../device/files';
import { workStorage } from '../device/storage';
import { reportStorageError } from '../offline/reportStorageError';
import { createJsonStore } from '../offline/jsonStore';
import { isOnline } from '../realtime/online';
import { authService } from '../services/authService';
import { tokenStore } from './token';

const USER_KEY = /^hawser:(?:cache|draft|profile|queue|versions):([^:]+)/;

async function erase(userId) {
  const writes = await createJsonStore(workStorage, `queue:${userId}`).entries();
  for (const [, { file }] of writes) if (file) await keptFiles.remove(file.key);
  for (const key of await workStorage.getAllKeys()) if (key.includes(userId)) await workStorage.removeItem(key);
}

/** Signing out keeps drafts and unsent work for the user's return. A deleted account never returns. */
export const eraseUserWork = (userId) => erase(userId).catch(reportStorageError);

async function listSignedOutUserIds() {
  const userIds = (await workStorage.getAllKeys()).flatMap((key) => USER_KEY.exec(key)?.[1] ?? []);
  return [...new Set(userIds)].filter((userId) => userId !== tokenStore.getState().userId);
}

/** Erases the stored data of each signed-out user whom the server reports as deleted. Any failure keeps the data. */
export async function eraseDeletedUsers() {
  if (!isOnline()) return;
  for (const userId of await listSignedOutUserIds().catch(() => [])) {
    const deletion = await authService.fetchDeletion(userId).catch(() => null);
    if (deletion?.isDeleted) await eraseUserWork(userId);
  }
}
