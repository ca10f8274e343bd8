import { hashKey } from '@tanstack/react-query';
import { useMemo } from 'react';
import { createStore, useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { cursorOf } from './cursors';
import type { Cursor, QueryDescription, Row } from './descriptions';
import { createLivePages, type LivePagesState, NOTHING_YET } from './livePages';
import { useOnline } from './online';
import { fetchOnce } from './reads';
import type { Pages } from './results';
import { useFetchedPages, type FetchedPage } from './useFetchedPages';
import { useFirstRows, useKeptAnswer } from './useKeptAnswer';
import { useListener } from './useListener';
import type { ReadOptions } from './useRead';
import { useReadState } from './useReadState';

const KEPT_ROWS = 40;

const idleStore = createStore(() => NOTHING_YET);

async function fetchPage<T extends Row>(
  query: QueryDescription<T> | null,
  after: Cursor | undefined,
): Promise<FetchedPage<T, Cursor>> {
  if (!query) return { rows: [], cursor: null };
  const rows = await fetchOnce<QueryDescription<T>>({ ...query, after: after ?? query.after });
  const last = rows[query.limit - 1];
  return { rows, cursor: last ? cursorOf(query, last) : null };
}

function useLivePages<T extends Row>(query: QueryDescription<T> | null): Pages<T> {
  const key = query && hashKey([query]);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- The key stands for the query's content.
  const pages = useMemo(() => query && createLivePages(query), [key]);
  const { rows, hasMore, isLoadingMore } = useStore(
    pages?.store ?? idleStore,
    useShallow((state: LivePagesState<T>) => state),
  );
  const { error, retry } = useListener(key, (onError) => pages?.start(onError));
  const isOnline = useOnline();

  return {
    ...useReadState({ data: rows, error, isFromDevice: false, retry }),
    hasMore,
    isLoadingMore: isLoadingMore && isOnline && !error,
    moreError: rows ? error : null,
    loadMore: () => (error ? retry() : pages?.loadMore()),
    setVisibleIds: pages?.setVisibleIds,
  };
}

/** A query of any length, in pages of its `limit`. With `keep`, its first rows stay on the device. */
export function usePages<T extends Row>(
  query: QueryDescription<T> | null,
  { live = false, keep = false }: Pick<ReadOptions, 'live' | 'keep'> = {},
): Pages<T> {
  const followed = useLivePages(live ? query : null);
  const fetched = useFetchedPages<T, Cursor>(live ? null : query, (at) => fetchPage(query, at));
  const pages = live ? followed : fetched;

  const firstRows = useFirstRows(pages.data, KEPT_ROWS);
  const key = keep && query ? hashKey([query, 'pages']) : null;
  const kept = useKeptAnswer(key, firstRows, { rowsOf: query?.collection });

  if (pages.status === 'ready' || !kept) return pages;
  return { ...pages, status: 'ready', data: kept, isFromDevice: true };
}
