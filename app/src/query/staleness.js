import { focusManager } from '@tanstack/react-query';
import { queryClient } from './queryClient';

// One action on the server sends several frames; they are answered with one round of reads.
const GATHER_FOR_MS = 250;
const RECORD_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const changedIds = new Set();
const mayChange = (query) => !query.meta?.isSteady;

async function readAgain(query) {
  const filter = { predicate: (other) => other === query };
  // An answer that is already on its way may be older than the change, but on a slow link it is worth waiting for.
  if (query.state.fetchStatus === 'fetching') await queryClient.refetchQueries(filter, { cancelRefetch: false });
  await queryClient.invalidateQueries(filter, { cancelRefetch: false });
}

/** Marks every read stale, which costs nothing until it is next shown, and repeats the chosen ones that are in view. */
function markStale(isChosen) {
  queryClient.invalidateQueries({ predicate: mayChange, refetchType: 'none' });
  if (!focusManager.isFocused()) return;
  queryClient.getQueryCache().findAll({ type: 'active', predicate: mayChange }).filter(isChosen).forEach(readAgain);
}

export const refreshAll = () => markStale(() => true);

/** A list or a summary may gain any record. A page about one record is read again only if it names a changed one. */
function isTouched({ queryKey: [{ path }], state }) {
  if (!RECORD_ID.test(path)) return true;
  const text = path + JSON.stringify(state.data);
  return [...changedIds].some((id) => id && text.includes(id));
}

/** The server says that a record has changed. */
export function noteChange(id) {
  if (changedIds.size === 0) {
    setTimeout(() => {
      markStale(isTouched);
      changedIds.clear();
    }, GATHER_FOR_MS);
  }
  changedIds.add(id);
}

function listAfter({ method, creates, record }, fields, { queryKey: [{ params }], meta, state: { data } }) {
  const isIt = ({ id }) => id === record.id;
  const withItems = (change) => ({ ...data, pages: data.pages.map((page, index) => change(page, index)) });
  if (data.pages.some((page) => page.items.some(isIt))) {
    const change = (item) => (method === 'DELETE' && !fields ? [] : { ...item, ...fields });
    return withItems((page) => ({ ...page, items: page.items.flatMap((item) => (isIt(item) ? change(item) : item)) }));
  }
  // A list that was restored from the device and not shown since has no `meta`, so its filter is unknown.
  const belongs = meta && (meta.matches ?? (() => Object.keys(params).every((name) => name === 'pageSize')));
  if (!creates || !fields || !belongs?.(fields)) return undefined;
  return withItems((page, index) =>
    index ? page : { ...page, items: [fields, ...page.items], total: page.total + 1 },
  );
}

function dataAfter(write, fields, query) {
  const { data } = query.state;
  const [{ kind, type }] = query.queryKey;
  if (!data || type !== write.record.type) return undefined;
  if (kind === 'list') return listAfter(write, fields, query);
  return data.id === write.record.id ? { ...data, ...fields } : undefined;
}

/** Puts a sent write into the cached reads, so that it stays in view even if the link drops before the next read. */
export function noteSent(write, answer) {
  const { record, preview, path, method } = write;
  const previewed = preview && { ...(write.creates && { actions: [] }), ...preview, id: record.id };
  const fields = record && answer?.id === record.id ? answer : previewed;
  const isRemoved = method === 'DELETE' && path.endsWith(record?.id);
  if (fields || isRemoved) {
    for (const query of queryClient.getQueryCache().getAll()) {
      const data = dataAfter(write, isRemoved ? undefined : fields, query);
      if (data) queryClient.setQueryData(query.queryKey, data, { updatedAt: query.state.dataUpdatedAt });
    }
  }
  // A draft that saves itself as it is typed must not set off a round of reads each time.
  markStale(() => !write.merges);
}
