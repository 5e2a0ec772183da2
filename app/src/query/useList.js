import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { itemsWithPreviews } from '../offline/previews';
import { listOptions } from './readOptions';
import { useRead } from './useRead';

/** A record that is added between two pages pushes the last item of one onto the next. */
function joinPages(pages = []) {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id ?? item, item])).values()];
}

/** A paged list, with the user's unsent records first. `data` is the first page, for the fields beside `items`. */
export function useList(read) {
  const { writes, options, dataOf, stateOf } = useRead(read);
  const query = useInfiniteQuery({ ...listOptions(read || {}), ...options });
  const pages = dataOf(query)?.pages;
  const listed = useMemo(() => joinPages(pages), [pages]);
  const readKey = JSON.stringify(read);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a service makes `read` anew for each render
  const items = useMemo(() => itemsWithPreviews(listed, read || {}, writes), [listed, readKey, writes]);

  return {
    data: pages?.[0],
    items,
    total: (pages?.[0].total ?? listed.length) + items.length - listed.length,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    loadMore: () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage(),
    ...stateOf(query, Boolean(pages) || items.length > 0),
  };
}
