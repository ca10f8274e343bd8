import { MAX_QUERY_LIMIT } from '@danchu/domain';
import { createStore } from 'zustand';
import { compareToCursor, cursorOf } from './cursors';
import type { Cursor, QueryDescription, Row } from './descriptions';
import { listen } from './reads';

/** The rows after one cursor and through the next. Only the last page has no end. */
interface Page<T> {
  after?: Cursor;
  through?: Cursor;
  /** It outgrew the page size, so its listener asks for everything up to its end. */
  isStretched?: boolean;
  rows?: T[];
  /** Set while the page's listener is open. */
  stop?: () => void;
}

/**
 * Whether a page other than the first needs its listener after a restart. Firestore bills a resumed
 * listener as a new query, so a page waits until one of its `rows` is visible. `visibleIds` is null
 * for a list that renders every row. An empty page has no row that could become visible.
 */
export const shouldResumePage = (rows: Row[], visibleIds: Set<string> | null): boolean =>
  visibleIds === null || rows.length === 0 || rows.some(({ id }) => visibleIds.has(id));

export interface LivePagesState<T> {
  rows: T[] | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
}

export const NOTHING_YET: LivePagesState<never> = {
  rows: undefined,
  hasMore: false,
  isLoadingMore: false,
};

/** A row that moves to another page is in both until the second listener has answered. */
export const withoutRepeats = <T extends Row>(rows: T[]): T[] => [
  ...new Map(rows.map((row) => [row.id, row])).values(),
];

/**
 * A live query in pages, with one listener each. Pages meet at fixed cursors, so nothing falls
 * between them, and loading the next leaves the listeners of the others as they are.
 */
export function createLivePages<T extends Row>(query: QueryDescription<T>) {
  const pages: Page<T>[] = [{ after: query.after }];
  const store = createStore<LivePagesState<T>>(() => NOTHING_YET);
  /** Set while listening. */
  let onError: ((error: Error) => void) | null = null;
  let visibleIds: Set<string> | null = null;

  function publish() {
    const lastRows = pages.at(-1)?.rows;
    const rows = withoutRepeats(pages.flatMap((page) => page.rows ?? []));
    const shown = store.getState().rows;
    const isSame = shown?.length === rows.length && rows.every((row, at) => row === shown[at]);
    store.setState({
      rows: isSame ? shown : rows,
      hasMore: !lastRows || lastRows.length >= query.limit,
      isLoadingMore: !lastRows,
    });
  }

  function follow(page: Page<T>) {
    if (!onError) return;
    page.stop?.();
    const reach = page.isStretched ? { through: page.through, limit: MAX_QUERY_LIMIT } : {};
    const asked: QueryDescription<T> = { ...query, after: page.after, ...reach };
    page.stop = listen(asked, (rows) => take(page, rows, asked.limit), onError);
  }

  function take(page: Page<T>, rows: T[], limit: number) {
    const { through } = page;
    const last = rows[limit - 1];
    const hasOverflowed = through && last && compareToCursor(query, last, through) < 0;
    if (hasOverflowed) {
      // Arrivals pushed rows past the limit. If no limit has room for them, the list ends here.
      page.isStretched = limit < MAX_QUERY_LIMIT;
      if (!page.isStretched) endWith(page);
      return follow(page);
    }
    page.rows = through ? rows.filter((row) => compareToCursor(query, row, through) <= 0) : rows;
    publish();
  }

  function endWith(page: Page<T>) {
    for (const later of pages.splice(pages.indexOf(page) + 1)) later.stop?.();
    page.through = undefined;
  }

  function resumePages() {
    for (const [index, page] of pages.entries()) {
      if (page.stop) continue;
      if (index === 0 || shouldResumePage(page.rows ?? [], visibleIds)) follow(page);
    }
  }

  return {
    store,

    /** Returns the function that stops listening. The pages stay, for the next start. */
    start(reportError: (error: Error) => void) {
      onError = reportError;
      resumePages();
      return () => {
        onError = null;
        for (const page of pages) {
          page.stop?.();
          page.stop = undefined;
        }
      };
    },

    setVisibleIds(ids: string[]) {
      visibleIds = new Set(ids);
      resumePages();
    },

    loadMore() {
      const page = pages.at(-1);
      const last = page?.rows?.at(-1);
      if (!page || !last || !store.getState().hasMore) return;
      page.through = cursorOf(query, last);
      const next = { after: page.through };
      pages.push(next);
      publish();
      follow(next);
    },
  };
}
