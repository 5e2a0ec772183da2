import { focusManager, QueryObserver } from '@tanstack/react-query';
import { clearTemporaryFiles } from '../device/files';
import { createCacheStore, MAX_CACHE_LENGTH, workStorage } from '../device/storage';
import { openDrafts } from '../offline/drafts';
import { openQueue } from '../offline/queue';
import { reportStorageError } from '../offline/reportStorageError';
import { createJsonStore } from '../offline/jsonStore';
import { queryClient } from '../query/queryClient';
import { recordOptions } from '../query/readOptions';
import { keepReads } from '../query/savedReads';
import { isOnline, onOnlineChange } from '../realtime/online';
import { socket } from '../realtime/socket';
import { authService } from '../services/authService';

// Kept apart from the cached reads, which may be dropped for room: the app cannot start offline without it.
const profiles = createJsonStore(workStorage, 'profile');

export const savedProfile = (userId) => profiles.get(userId);

export const forgetUser = (userId) =>
  Promise.all([profiles.remove(userId), createCacheStore(userId).clear(), clearTemporaryFiles()]).catch(
    reportStorageError,
  );

/** Opens all that belongs to one signed-in user: cached reads, drafts, the send queue and the socket. */
export async function openUserData(userId) {
  const stops = await Promise.all([
    keepReads({
      queryClient,
      store: createCacheStore(userId),
      maxLength: MAX_CACHE_LENGTH,
      onStorageError: reportStorageError,
    }),
    openDrafts(userId),
    openQueue(userId),
  ]);

  const followLink = () => (isOnline() ? socket.start() : socket.stop());
  followLink();
  stops.push(
    socket.stop,
    onOnlineChange(followLink),
    focusManager.subscribe((isFocused) => isFocused && socket.wake()),
  );

  const profileOptions = recordOptions(authService.profile());
  const setProfile = (profile) => queryClient.setQueryData(profileOptions.queryKey, profile);

  return {
    setProfile,

    /** The profile is a read like any other, so points and company details follow each change. */
    watchProfile(first, onProfile) {
      function publish({ data }) {
        onProfile(data);
        profiles.set(userId, data).catch(reportStorageError);
      }
      publish({ data: setProfile(first) });
      stops.push(
        new QueryObserver(queryClient, { ...profileOptions, notifyOnChangeProps: ['data'] }).subscribe(publish),
      );
    },

    close() {
      stops.forEach((stop) => stop());
      queryClient.clear();
    },
  };
}
