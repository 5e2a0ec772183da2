// Searches go first, or an hour in the catalogue would push out the fleet and the orders.
const isSearch = ([hash]) => 'q' in JSON.parse(hash)[0].params;

/**
 * Fills the query cache from `store`, and keeps the most recent reads there until the returned function is called.
 * All reads together take at most `maxLength` characters, and one read at most half of that.
 */
export async function keepReads({ queryClient, store, maxLength, onStorageError }) {
  const sizes = new Map(); // by query hash, least recently read first
  let hasReported = false;

  const entries = (await store.entries()).sort(([, one], [, other]) => one.updatedAt - other.updatedAt);
  for (const [hash, { queryKey, data, updatedAt, size }] of entries) {
    queryClient.setQueryData(queryKey, data, { updatedAt });
    sizes.set(hash, size);
  }
  queryClient.invalidateQueries({ refetchType: 'none' });

  function forget(hash) {
    sizes.delete(hash);
    return store.remove(hash);
  }

  function evictReads() {
    let excess = [...sizes.values()].reduce((sum, size) => sum + size, -maxLength);
    const removals = [];
    const oldestFirst = [...sizes].slice(0, -1);
    for (const [hash, size] of new Set([...oldestFirst.filter(isSearch), ...oldestFirst])) {
      if (excess <= 0) break;
      excess -= size;
      removals.push(forget(hash));
    }
    return removals;
  }

  function save({ queryHash, queryKey, state: { data, dataUpdatedAt } }) {
    const size = JSON.stringify(data).length + 2 * queryHash.length;
    if (size > maxLength / 2) return forget(queryHash);
    sizes.delete(queryHash);
    sizes.set(queryHash, size);
    return Promise.all([...evictReads(), store.set(queryHash, { queryKey, data, updatedAt: dataUpdatedAt, size })]);
  }

  function reportOnce(error) {
    if (!hasReported) onStorageError(error);
    hasReported = true;
  }

  return queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (query.queryKey[0].kind === 'file') return;
    if (action?.type === 'success') save(query).catch(reportOnce);
    if (action?.type === 'error' && !action.error.isTemporary) forget(query.queryHash).catch(reportOnce);
  });
}
