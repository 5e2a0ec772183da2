import { ApiError } from '../services/ApiError';
import { backoff } from './backoff';
import { createSavedWrites } from './savedWrites';
import { stoppedWrites, waitsFor } from './writeOrder';

// The tab in which a write was made gets the first go at it, since its form waits for the answer.
const OTHER_TAB_DELAY_MS = 5000;
const WAITING = { status: 'waiting' };

// Files have a lane of their own, so that ten minutes of upload hold up only what depends on them.
const getLane = (write) => (write.file ? 'files' : 'records');

/**
 * One user's send queue, free of any platform. It publishes `{writes, progress}` in the zustand `store`.
 * A write leaves it only when the server has taken it, or when it is back in the user's hands.
 */
export function createQueue({
  userId,
  store,
  storage,
  files,
  newId,
  request,
  isOnline,
  inOneTab,
  onSent,
  onRefused,
  onStorageError,
  waitAfter = backoff,
}) {
  const publish = (change) => isRunning && store.setState(change);
  const saved = createSavedWrites({ userId, storage, files, newId, onChange: (writes) => publish({ writes }) });
  const callers = new Map(); // by write id: who waits for its outcome
  const failures = new Map(); // by write id: how many tries in a row have failed
  const pauses = new Map(); // by write id: the timer of its next try
  const tries = new Map(); // by lane: the try under way
  let isRunning = true;

  const publishProgress = () =>
    publish({ progress: Object.fromEntries([...tries.values()].map(({ id, share }) => [id, share])) });

  function resolveCaller(id, outcome) {
    callers.get(id)?.resolve(outcome);
    callers.delete(id);
  }

  function resolveAllAsWaiting() {
    for (const id of callers.keys()) resolveCaller(id, WAITING);
  }

  function endPause(id) {
    clearTimeout(pauses.get(id));
    pauses.delete(id);
  }

  function pause(id, milliseconds) {
    const resume = () => {
      endPause(id);
      advance();
    };
    endPause(id);
    if (isRunning) pauses.set(id, setTimeout(resume, milliseconds));
  }

  function scheduleRetry(id) {
    failures.set(id, (failures.get(id) ?? 0) + 1);
    pause(id, waitAfter(failures.get(id)));
  }

  async function refuse(write, error) {
    const hasFollowers = saved.all().some((other) => waitsFor(other, write));
    if (callers.get(write.id)?.takesBack() && !hasFollowers) {
      await saved.discard(write.id);
    } else {
      await saved.refuse(write.id, error);
      if (isRunning && !callers.has(write.id)) onRefused(write, error);
    }
    resolveCaller(write.id, { status: 'refused', error });
  }

  async function send(attempt) {
    const write = await saved.beginTry(attempt.id);
    if (!write) return;
    const { id, method, path, body } = write;
    const { signal } = attempt.controller;
    const file = write.file && (await files.open(write.file.key, write.file));
    if (signal.aborted) return;
    if (file === null) return refuse(write, ApiError.local('file_missing', { name: write.file.name }));

    function onProgress(share) {
      attempt.share = share;
      if (file) publishProgress();
    }

    let answer;
    try {
      answer = await request({ method, path, body, file, idempotencyKey: id, signal, onProgress });
    } catch (error) {
      if (signal.aborted) return;
      if (error.status === 0) resolveAllAsWaiting();
      return error.isTemporary || error.status === 401 ? scheduleRetry(id) : refuse(write, error);
    }
    if (isRunning) onSent(write, answer);
    await saved.finish(write, answer);
    failures.delete(id);
    resolveCaller(id, { status: 'sent', answer });
  }

  async function startAttempt(write) {
    const lane = getLane(write);
    const attempt = { id: write.id, share: 0, controller: new AbortController() };
    tries.set(lane, attempt);
    publishProgress();
    try {
      await inOneTab(`hawser:${userId}:${lane}`, () => send(attempt));
    } catch (error) {
      onStorageError(error);
      scheduleRetry(write.id);
    }
    tries.delete(lane);
    publishProgress();
    advance();
  }

  /** No form waits for a write that cannot go now, or that is behind an upload. */
  function releaseCallers(writes) {
    const stopped = stoppedWrites(writes, (write) => write.refusal || pauses.has(write.id));
    const slow = stoppedWrites(writes, (write) => write.file);
    for (const id of callers.keys()) {
      const write = writes.find((other) => other.id === id);
      const isUnderWay = [...tries.values()].some((attempt) => attempt.id === id);
      if (!isUnderWay && (!write || stopped.has(id) || (slow.has(id) && !write.file))) resolveCaller(id, WAITING);
    }
  }

  function advance() {
    if (!isRunning || !isOnline()) return resolveAllAsWaiting();
    const writes = saved.all();
    if (callers.size > 0) releaseCallers(writes);
    const awaitedFirst = [...writes.filter(({ id }) => callers.has(id)), ...writes];
    for (const write of awaitedFirst) {
      if (tries.has(getLane(write)) || write.refusal || pauses.has(write.id)) continue;
      if (!writes.some((earlier) => waitsFor(write, earlier))) startAttempt(write);
    }
  }

  return {
    start: () => saved.open().then(advance),

    /** Ends all sending at once. What is unsent stays on the device for this user's next queue. */
    stop() {
      publish({ writes: [], progress: {} });
      isRunning = false;
      for (const id of pauses.keys()) endPause(id);
      for (const { controller } of tries.values()) controller.abort();
      resolveAllAsWaiting();
    },

    /**
     * Saves a write, then tries it, and resolves to `sent`, `waiting` or `refused`. `takesBack()` says whether the
     * caller still shows what was typed; a write that is refused then need not stay in the queue.
     */
    async submit(write, takesBack = () => false) {
      try {
        const { id } = await saved.add(write);
        return new Promise((resolve) => {
          callers.set(id, { resolve, takesBack });
          advance();
        });
      } catch {
        return { status: 'refused', error: ApiError.local('storage_full') };
      }
    },

    /** Resolves each open `submit` as `waiting`. The writes go on. */
    stopWaiting: resolveAllAsWaiting,

    /** Tries everything that waits, now. */
    wake() {
      for (const id of pauses.keys()) endPause(id);
      advance();
    },

    /** Takes in what another tab has added, sent or discarded. */
    async reload() {
      const known = new Set(saved.all().map(({ id }) => id));
      await saved.reload();
      for (const { id } of saved.all()) if (!known.has(id) && !callers.has(id)) pause(id, OTHER_TAB_DELAY_MS);
      advance();
    },

    async retry(id) {
      await saved.clearRefusal(id);
      endPause(id);
      advance();
    },

    /** Keeps a write from going out while the user changes it. */
    hold: (id) => saved.refuse(id, ApiError.local('held')),

    async discard(id) {
      await saved.discard(id);
      for (const attempt of tries.values()) if (attempt.id === id) attempt.controller.abort();
      resolveCaller(id, { status: 'refused', error: ApiError.local('cancelled') });
      advance();
    },
  };
}
