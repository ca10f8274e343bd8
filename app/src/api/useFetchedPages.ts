import { skipToken, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useIsFocused } from '../shell/screenContext';
import type { Row } from './descriptions';
import { withoutRepeats } from './livePages';
import { queryClient } from './queryClient';
import type { Pages } from './results';
import { useReadState } from './useReadState';

export interface FetchedPage<T, C> {
  rows: T[];
  /** Where the next page starts. Null at the end. */
  cursor: C | null;
}

/**
 * Pages that are each fetched once, by any means. `subject` is plain data that names the list:
 * when it changes the list starts over, and with null nothing is fetched.
 */
export function useFetchedPages<T extends Row, C>(
  subject: object | null,
  fetchPage: (cursor: C | undefined) => Promise<FetchedPage<T, C>>,
): Pages<T> & { pageCount: number } {
  const isFocused = useIsFocused();
  const query = useInfiniteQuery(
    {
      queryKey: [subject, 'pages'],
      queryFn: subject ? ({ pageParam }) => fetchPage(pageParam as C | undefined) : skipToken,
      initialPageParam: undefined as C | undefined,
      getNextPageParam: (page: FetchedPage<T, C>) => page.cursor,
      enabled: isFocused,
      // Loaded pages last as long as their screen, and no longer.
      staleTime: Infinity,
      gcTime: 0,
    },
    queryClient,
  );
  const pages = query.data?.pages;
  const data = useMemo(() => pages && withoutRepeats(pages.flatMap(({ rows }) => rows)), [pages]);
  const retry = () => (subject ? query.refetch() : undefined);

  return {
    ...useReadState({ data, error: query.error, isFromDevice: false, retry }),
    pageCount: pages?.length ?? 0,
    hasMore: query.hasNextPage,
    isLoadingMore: query.isFetchingNextPage,
    moreError: query.isFetchNextPageError && !query.isFetching ? query.error : null,
    loadMore() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
  };
}
