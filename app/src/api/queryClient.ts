import { MINUTE, type CollectionName } from '@danchu/domain';
import { notifyManager, QueryClient, type QueryKey } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import { documentOf, type Description, type Row } from './descriptions';

/** How long an answer that no screen shows stays in memory. */
export const VISIT = 30 * MINUTE;

/**
 * An unchanged document keeps its identity, so a snapshot re-renders only the rows that changed.
 * React Query's default compares dates by reference, and every document holds dates.
 */
const keepIfEqual = (previous: unknown, next: unknown) =>
  isEqual(previous, next) ? previous : next;

/** Every answer of this visit, under `[description]`. */
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: {
      gcTime: VISIT,
      retry: false,
      refetchOnWindowFocus: false,
      structuralSharing: keepIfEqual,
    },
  },
});

/**
 * Files a list's rows as single documents too, so that opening one draws at once, offline as well.
 * Returns the rows, with the object already known in place of each that has not changed.
 */
export const shareRows = <T extends Row>(collection: CollectionName, rows: T[]): T[] =>
  // One batch re-renders the rows' observers together, rather than in a task each.
  notifyManager.batch(() =>
    rows.map((row) => queryClient.setQueryData<T>([documentOf(collection, row.id)], row) ?? row),
  );

/** The same for the device's copy of a list, which fills gaps only and counts as out of date. */
export function shareKeptRows(collection: CollectionName, rows: Row[]) {
  for (const row of rows) {
    const key = [documentOf(collection, row.id)];
    if (queryClient.getQueryData(key) === undefined)
      queryClient.setQueryData(key, row, { updatedAt: 0 });
  }
}

async function refetchQueries(queryKey: QueryKey) {
  // The Firestore SDK answers equal reads in flight with one snapshot, which may predate the change.
  const fetchingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' });
  await Promise.allSettled(fetchingQueries.map(({ promise }) => promise));
  await queryClient.invalidateQueries({ queryKey });
}

/** After a change: reads again what is not live, for a whole collection or for one description. */
export const refresh = (...subjects: (CollectionName | Description)[]): Promise<unknown> =>
  Promise.all(
    subjects.map((subject) =>
      refetchQueries([typeof subject === 'string' ? { collection: subject } : subject]),
    ),
  );
