import { focusManager } from '@tanstack/react-query';
import { t } from 'i18next';
import { create } from 'zustand';
import { toast } from '../components/overlays/toast';
import { fileSizeError } from '../device/fileSize';
import { keptFiles } from '../device/files';
import { newId } from '../device/newId';
import { workStorage } from '../device/storage';
import { inOneTab, onOtherTabChange } from '../device/tabs';
import { noteChange, noteSent, refreshAll } from '../query/staleness';
import { isOnline, onOnlineChange } from '../realtime/online';
import { ApiError } from '../services/ApiError';
import { client } from '../services/client';
import { tokenStore } from '../session/token';
import { createQueue } from './createQueue';
import { reportStorageError } from './reportStorageError';

/** The signed-in user's unsent writes, in order, and by write id the share sent of those that are under way. */
export const useQueue = create(() => ({ writes: [], progress: {} }));

export const useQueuedWrites = () => useQueue((state) => state.writes);

let queue;

async function requestAs(userId, call) {
  if (tokenStore.getState().userId !== userId) throw ApiError.local('cancelled');
  return client.request(call);
}

/** What another tab has sent loses its preview here, so its record is read again. */
async function followOtherTab(reload) {
  const before = useQueue.getState().writes;
  await reload();
  const left = new Set(useQueue.getState().writes.map(({ id }) => id));
  for (const { id, record } of before) if (!left.has(id)) noteChange(record?.id);
}

/** Starts a user's queue on this device, and resolves to the function that stops it. */
export async function openQueue(userId) {
  queue = createQueue({
    userId,
    store: useQueue,
    storage: workStorage,
    files: keptFiles,
    request: (call) => requestAs(userId, call),
    newId,
    isOnline,
    inOneTab,
    onSent: noteSent,
    onRefused({ label }) {
      toast.error(t('outbox:refusedToast', { label }));
      refreshAll();
    },
    onStorageError: reportStorageError,
  });
  const { start, stop, wake, reload } = queue;
  await start();
  const stops = [
    stop,
    onOnlineChange(wake),
    focusManager.subscribe((isFocused) => isFocused && wake()),
    onOtherTabChange(`hawser:queue:${userId}:`, () => followOtherTab(reload)),
  ];
  return () => stops.forEach((end) => end());
}

/** Resolves to `{status: 'sent' | 'waiting' | 'refused', id, answer, error}`, where `id` is the record's. */
export async function submitWrite(write, takesBack) {
  const error = write.file && fileSizeError(write.file);
  const outcome = error ? { status: 'refused', error } : await queue.submit(write, takesBack);
  // The record is not as the screen shows it.
  if ([403, 404, 409].includes(outcome.error?.status)) refreshAll();
  return { ...outcome, id: write.record?.id };
}

export const stopWaiting = () => queue.stopWaiting();
export const retryWrite = (id) => queue.retry(id).catch(reportStorageError);
export const holdWrite = (id) => queue.hold(id).catch(reportStorageError);
export const discardWrite = (id) => queue.discard(id).catch(reportStorageError);
