import { focusManager } from '@tanstack/react-query';
import { queryClient } from './queryClient';

// One action brings an answer and several frames; together they set off one round of reads.
const BATCH_DELAY_MS = 100;
const RECORD_ID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/;

const cache = queryClient.getQueryCache();
const changesSeenBy = new WeakMap(); // by query: how many changes were known when it last asked the server
let changeCount = 0;
let pendingPredicates = [];

const isBehind = (query) => !query.meta?.isSteady && changesSeenBy.get(query) !== changeCount;

cache.subscribe(({ query, action }) => {
  if (action?.type === 'fetch' && !action.meta?.fetchMore) changesSeenBy.set(query, changeCount);
  if (action?.type === 'success' && !action.manual && isBehind(query)) query.invalidate();
});

async function readAgain(query) {
  const refetchIfBehind = () =>
    queryClient.refetchQueries({ predicate: (other) => other === query && isBehind(query) }, { cancelRefetch: false });
  // An answer that is already on its way is older than the change, but on a slow link it is worth waiting for.
  if (query.state.fetchStatus === 'fetching') await refetchIfBehind();
  await refetchIfBehind();
}

function refetchActiveQueries() {
  const tests = pendingPredicates;
  pendingPredicates = [];
  if (!focusManager.isFocused()) return;
  const behind = cache.findAll({ type: 'active', predicate: isBehind });
  behind.filter((query) => tests.some((isTouched) => isTouched(query))).forEach(readAgain);
}

/** Marks every read stale, which costs nothing until it is next shown, and repeats the touched ones that are in view. */
function markStale(isTouched) {
  changeCount += 1;
  queryClient.invalidateQueries({ predicate: isBehind, refetchType: 'none' });
  if (pendingPredicates.push(isTouched) === 1) setTimeout(refetchActiveQueries, BATCH_DELAY_MS);
}

export const refreshAll = () => markStale(() => true);

/** A record has changed. Any list or summary may gain it; a page about one record is touched only if it names it. */
export const noteChange = (id) =>
  markStale(
    ({ queryKey: [{ path }], meta, state }) =>
      meta?.isSummary || !RECORD_ID.test(path) || (path + JSON.stringify(state.data)).includes(id),
  );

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
  const [{ kind, type, path }] = query.queryKey;
  if (type !== write.record.type) return undefined;
  if (kind === 'list') return data && listAfter(write, fields, query);
  if (!data) return write.creates && path === `${write.path}/${write.record.id}` ? fields : undefined;
  return data.id === write.record.id ? { ...data, ...fields } : undefined;
}

/** Puts a sent write into the cached reads, so that it stays in view even if the link drops before the next read. */
export function noteSent(write, answer) {
  const { record, preview, path, method } = write;
  const previewed = preview && { ...(write.creates && { actions: [] }), ...preview, id: record.id };
  const fields = record && answer?.id === record.id ? answer : previewed;
  const isRemoved = method === 'DELETE' && path.endsWith(record?.id);
  if (fields || isRemoved) {
    for (const query of cache.getAll()) {
      const data = dataAfter(write, isRemoved ? undefined : fields, query);
      if (!data) continue;
      // An answer that is on its way could put an older draft back, and the next edit would be made from that.
      if (data.version !== undefined) queryClient.cancelQueries({ queryKey: query.queryKey, exact: true });
      queryClient.setQueryData(query.queryKey, data, { updatedAt: query.state.dataUpdatedAt });
    }
  }
  // A draft that saves itself as it is typed must not set off a round of reads each time.
  markStale(() => !write.merges);
}
