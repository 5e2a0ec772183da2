import { namesUnsentRecord } from '../offline/previews';
import { useQueuedWrites } from '../offline/queue';
import { checkConnection, useIsOnline } from '../realtime/online';
import { ApiError } from '../services/ApiError';
import { useIsInView } from './useIsInView';

/** What `useRecord` and `useList` share: when to ask the server, and what a screen is told about the answer. */
export function useRead(read) {
  const writes = useQueuedWrites();
  const isOnline = useIsOnline();
  const subscribed = useIsInView();
  const enabled = Boolean(read) && !namesUnsentRecord(read, writes);

  function dataOf(query) {
    const isRefused = query.error && !query.error.isTemporary;
    const isOtherSearch = query.isPlaceholderData && !(isOnline && enabled);
    return isRefused || isOtherSearch ? undefined : query.data;
  }

  function stateOf(query, hasData) {
    // TanStack forgets the error of a read without data each time it tries again; the screen should not.
    const isUnreachable = !isOnline || (query.isPending && query.errorUpdateCount > 0 && query.isFetchedAfterMount);
    const failure = enabled ? (query.error ?? (isUnreachable ? ApiError.local('offline') : null)) : null;
    return {
      isLoading: enabled && !hasData && !failure,
      error: hasData ? null : failure,
      isOutdated: hasData && Boolean(failure),
      isRefreshing: query.isRefetching,
      updatedAt: query.dataUpdatedAt || null,
      async refetch() {
        if (!isOnline) await checkConnection();
        else if (enabled) await query.refetch();
      },
    };
  }

  return { writes, options: { enabled, subscribed }, dataOf, stateOf };
}
