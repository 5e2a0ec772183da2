import { client } from '../services/client';
import { presentParams } from '../services/createClient';

const PAGE_SIZE = 50;
const STALE_TIME_MS = 15_000;
const STEADY_STALE_TIME_MS = 10 * 60 * 1000;

// A read is its own cache key, so no feature keeps a list of keys.
const sharedOptions = (kind, { path, params, type, matches, isSteady, isSummary }) => ({
  queryKey: [{ kind, type, path, params: presentParams(params) }],
  meta: { matches, isSteady, isSummary },
  staleTime: isSteady ? STEADY_STALE_TIME_MS : STALE_TIME_MS,
});

export const recordOptions = (read) => ({
  ...sharedOptions('record', read),
  queryFn: () => client.request({ path: read.path, params: read.params }),
});

export const listOptions = (read) => ({
  ...sharedOptions('list', read),
  queryFn: ({ pageParam }) =>
    client.request({ path: read.path, params: { pageSize: PAGE_SIZE, ...read.params, page: pageParam } }),
  initialPageParam: 1,
  getNextPageParam: ({ page, pageSize, total }) => (page * pageSize < total ? page + 1 : undefined),
  // While a search is typed, the last result stays on the screen.
  placeholderData: (data, query) => (query?.queryKey[0].path === read.path ? data : undefined),
});
