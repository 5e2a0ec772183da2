// A draft that saves itself. What is typed is first kept on the device, as `{fields, version, isNew}`, and leaves there
// only once the queue holds it. Screens show it over the record, so several can work on one draft.
import { newId } from '../device/newId';
import { setDraft, useDrafts } from './drafts';
import { discardWrite, submitWrite, useQueue } from './queue';
import { createMutex } from './createMutex';

const runExclusively = createMutex();
const lastOutcomes = new Map();

const nameOf = (id) => `edits:${id}`;
const typedFor = (id) => useDrafts.getState()[nameOf(id)];
const queuedFor = (id) => useQueue.getState().writes.filter(({ record }) => record?.id === id);

export const isEdit = (write) => Boolean(write.creates || write.merges);

export const useTypedEdits = (id) => useDrafts((drafts) => drafts[nameOf(id)]);

/** The version that the user's work is made from. While any of it is unsent, a later read does not move it. */
export function baseVersion({ id, version }) {
  const [first] = queuedFor(id).filter(isEdit);
  return (typedFor(id) ?? first?.body ?? { version }).version;
}

/** Adds `fieldsFor(the record as it now shows)`. A record that `isNew` is kept whole. */
export function typeEdit({ isNew, ...record }, fieldsFor) {
  const typed = typedFor(record.id) ?? { isNew, version: baseVersion(record), fields: isNew ? record : {} };
  const fields = { ...typed.fields, ...fieldsFor({ ...record, ...typed.fields }) };
  setDraft(nameOf(record.id), { ...typed, fields });
}

function forgetSaved(id, saved) {
  const { version, fields = {} } = typedFor(id) ?? {};
  const since = Object.entries(fields).filter(([name, value]) => value !== saved[name]);
  setDraft(nameOf(id), since.length > 0 ? { version, fields: Object.fromEntries(since) } : undefined);
}

/** Resolves without waiting for the server. `onQueued` runs in the very step that shows the write's preview. */
function enqueue(write, onQueued) {
  const ticket = newId();
  return new Promise((resolve) => {
    function end(outcome) {
      stopWatching();
      resolve(outcome);
    }
    const stopWatching = useQueue.subscribe(({ writes }) => {
      if (!writes.some((queued) => queued.ticket === ticket)) return;
      end({});
      onQueued();
    });
    const outcome = submitWrite({ ...write, ticket });
    lastOutcomes.set(write.record.id, outcome.then(end));
  });
}

async function discardLastFirst(writes) {
  for (const { id } of [...writes].reverse()) await discardWrite(id);
}

/** A refused edit holds up those behind it, so all of them become one again. Gives the refused write's id. */
async function gatherRefused(id) {
  const edits = queuedFor(id).filter(isEdit);
  if (!edits[0]?.refusal) return undefined;
  const typed = typedFor(id);
  const fields = Object.assign({}, ...edits.map(({ preview }) => preview), typed.fields);
  setDraft(nameOf(id), { ...typed, fields, isNew: edits[0].creates });
  await discardLastFirst(edits.slice(1));
  return edits[0].id;
}

/** Queues `describe(typed)`, if anything is typed. Resolves to an `error` only when the device could not keep it. */
export const queueTypedEdits = (id, describe, onQueued) =>
  runExclusively(async () => {
    if (!typedFor(id)) return {};
    const replaces = await gatherRefused(id);
    const typed = typedFor(id);
    return enqueue({ ...describe(typed), replaces }, () => {
      forgetSaved(id, typed.fields);
      onQueued(typed);
    });
  });

/** Whether no edit was refused, once the server has answered or cannot be reached. */
export async function editsStand(id) {
  await lastOutcomes.get(id);
  return !typedFor(id) && !queuedFor(id).some(({ refusal }) => refusal);
}

/** After a conflict: the user's copy is to go over the record's present version. */
export const overrule = ({ id, version }) => setDraft(nameOf(id), { fields: {}, ...typedFor(id), version });

/** Drops all that is unsent about a record, with what was put under it. */
export function dropUnsent(id) {
  setDraft(nameOf(id), undefined);
  const isAboutIt = ({ record, path }) => record?.id === id || path.includes(id);
  return runExclusively(() => discardLastFirst(useQueue.getState().writes.filter(isAboutIt)));
}

export function dropEdits(id) {
  setDraft(nameOf(id), undefined);
  return runExclusively(() => discardLastFirst(queuedFor(id)));
}
