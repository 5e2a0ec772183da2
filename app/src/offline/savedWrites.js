import { ApiError } from '../services/ApiError';
import { createDraftVersions } from './draftVersions';
import { createJsonStore } from './jsonStore';
import { createMutex } from './createMutex';
import { byOrder, heldByDiscarding, subjectOf, subjectsBefore } from './writeOrder';

const asRefusal = ({ status, code, message, fields }) => ({ status, code, message, fields });

/** One user's unsent writes. Each change reaches the storage first, and then `onChange(writes)`. */
export function createSavedWrites({ userId, storage, files, newId, onChange }) {
  const store = createJsonStore(storage, `queue:${userId}`);
  const versions = createDraftVersions({ storage, userId });
  const runExclusively = createMutex();
  let writes = [];

  const find = (id) => writes.find((write) => write.id === id);
  const allBut = (...ids) => writes.filter((write) => !ids.includes(write.id));

  function show(next) {
    writes = next.sort(byOrder);
    onChange(writes);
  }

  async function save(write) {
    await store.set(write.id, write);
    show([...allBut(write.id), write]);
    return write;
  }

  async function remove(write) {
    await store.remove(write.id);
    show(allBut(write.id));
    if (write.file) await files.remove(write.file.key);
  }

  const load = async () => show((await store.entries()).map(([, write]) => write));

  /** The earlier edit that a self-saving one may absorb. One that may have reached the server must stay as it is. */
  function mergeTarget(write) {
    const last = writes.filter((other) => other.dependsOn.includes(subjectOf(write))).pop();
    const isSameEdit = last?.merges && last.path === write.path && last.chain === write.chain;
    return write.merges && isSameEdit && (!last.isTried || last.refusal) ? last : undefined;
  }

  async function add({ replaces, file, ...given }) {
    const id = newId();
    const write = { ...given, ...versions.join({ ...given, id }), id, createdAt: Date.now(), isTried: false };
    const merged = mergeTarget(write);
    const replaced = find(replaces) ?? merged;
    if (merged && merged === replaced) {
      write.body = { ...merged.body, ...write.body };
      write.preview = { ...merged.preview, ...write.preview };
    }
    // A ship's clock is often set back, so the time alone gives no order.
    write.order = replaced?.order ?? Math.max(write.createdAt, (writes.at(-1)?.order ?? 0) + 1);
    write.dependsOn = subjectsBefore(write, writes);
    if (file) write.file = { key: id, name: file.name, mime: file.mime, size: file.size };

    try {
      if (file) await files.keep(id, file);
      await store.set(id, write);
    } catch (error) {
      if (file) await files.remove(id);
      throw error;
    }
    show([...allBut(replaced?.id), write]);
    if (replaced) await remove(replaced);
    return write;
  }

  /** Fixes a write's body for good. Resolves to nothing when another tab has dealt with the write meanwhile. */
  async function beginTry(id) {
    const write = await store.get(id);
    if (!write || write.refusal) return load();
    return write.isTried ? write : save({ ...write, body: await versions.bodyToSend(write), isTried: true });
  }

  async function finish(write, answer) {
    await versions.noteAnswer(write, answer);
    await remove(write);
  }

  async function setRefusal(id, error) {
    const write = await store.get(id);
    if (write) await save({ ...write, refusal: error && asRefusal(error) });
  }

  async function discard(id) {
    const write = find(id);
    if (!write) return;
    for (const follower of heldByDiscarding(write, writes)) {
      await setRefusal(follower.id, ApiError.local('earlier_discarded', { label: write.label }));
    }
    await remove(write);
  }

  return {
    all: () => writes,
    open: () => runExclusively(() => load().then(() => versions.resume(writes))),
    reload: () => runExclusively(load),
    add: (write) => runExclusively(() => add(write)),
    beginTry: (id) => runExclusively(() => beginTry(id)),
    finish: (write, answer) => runExclusively(() => finish(write, answer)),
    refuse: (id, error) => runExclusively(() => setRefusal(id, error)),
    clearRefusal: (id) => runExclusively(() => setRefusal(id)),
    discard: (id) => runExclusively(() => discard(id)),
  };
}
