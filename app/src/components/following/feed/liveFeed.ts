import { createStore } from 'zustand';
import { shouldResumePage } from '../../../api/livePages';
import { FEED_PAGE_SIZE, mergeGroups, type Piece } from './merge';
import { isAtOrAbove, type Stretch } from './stretches';

/** The most values that Firestore takes in an `in` filter. */
const GROUP_SIZE = 30;

/** Starts a stretch's query, and returns the function that stops it. */
export type Listen<T> = (stretch: Stretch, onPieces: (pieces: T[]) => void) => () => void;

interface OpenStretch<T> extends Stretch {
  pieces: T[];
  isAnswered?: boolean;
  /** Set while the stretch's listener is open. */
  stop?: () => void;
}

interface FeedState<T> {
  pieces: T[] | undefined;
  hasMore: boolean;
  isLoadingMore: boolean;
}

const inGroups = (ids: string[]) =>
  Array.from({ length: Math.ceil(ids.length / GROUP_SIZE) }, (_, index) =>
    ids.slice(index * GROUP_SIZE, (index + 1) * GROUP_SIZE),
  );

/**
 * The newest pieces of any number of sellers. A query that is open is never replaced: paging, a new
 * follow and an arrival each add one, and an unfollow only drops that seller's pieces.
 */
export function createLiveFeed<T extends Piece>() {
  const store = createStore<FeedState<T>>(() => ({
    pieces: undefined,
    hasMore: false,
    isLoadingMore: false,
  }));
  let groups: { sellerIds: string[]; stretches: OpenStretch<T>[] }[] = [];
  let wanted = FEED_PAGE_SIZE;
  /** Set while the feed is in view. */
  let listen: Listen<T> | null = null;
  let visibleIds: Set<string> | null = null;

  const allStretches = () => groups.flatMap(({ stretches }) => stretches);

  function open(stretch: OpenStretch<T>) {
    stretch.stop = listen?.(stretch, (pieces) => {
      Object.assign(stretch, { pieces, isAnswered: true });
      advance();
    });
  }

  /** What is shown changes only once it is certain again, so tiles never shuffle as answers come in. */
  function advance() {
    if (!allStretches().every(({ isAnswered }) => isAnswered)) return;
    const { pieces, hasMore, next } = mergeGroups(groups, wanted);
    for (const [index, stretch] of next.entries())
      if (stretch) groups[index]?.stretches.push({ ...stretch, pieces: [] });

    const added = allStretches().filter(({ isAnswered }) => !isAnswered);
    if (added.length > 0) return added.forEach(open);
    wanted = Math.max(FEED_PAGE_SIZE, pieces.length);
    store.setState({ pieces, hasMore, isLoadingMore: false });
  }

  function resumeStretches() {
    const firstPageEnd = store.getState().pieces?.[FEED_PAGE_SIZE - 1];
    for (const stretch of allStretches()) {
      if (stretch.stop) continue;
      const { after, pieces } = stretch;
      const isInFirstPage = !after || !firstPageEnd || !isAtOrAbove(firstPageEnd, after);
      if (isInFirstPage || shouldResumePage(pieces, visibleIds)) open(stretch);
    }
  }

  return {
    store,

    /** Returns the function that stops listening. What was loaded stays, for the next start. */
    start(listenWith: Listen<T>) {
      listen = listenWith;
      resumeStretches();
      return () => {
        listen = null;
        for (const stretch of allStretches()) {
          stretch.stop?.();
          stretch.stop = undefined;
        }
      };
    },

    setVisibleIds(ids: string[]) {
      visibleIds = new Set(ids);
      resumeStretches();
    },

    follow(sellerIds: string[]) {
      const ungrouped = new Set(sellerIds);
      for (const group of groups) {
        group.sellerIds = group.sellerIds.filter((id) => ungrouped.delete(id));
        if (group.sellerIds.length === 0) for (const { stop } of group.stretches) stop?.();
      }
      groups = [
        ...groups.filter((group) => group.sellerIds.length > 0),
        ...inGroups([...ungrouped]).map((ids) => ({ sellerIds: ids, stretches: [] })),
      ];
      // An empty feed is no longer known to be empty.
      if (store.getState().pieces?.length === 0) store.setState({ pieces: undefined });
      advance();
    },

    loadMore() {
      const { pieces, hasMore, isLoadingMore } = store.getState();
      if (!pieces || !hasMore || isLoadingMore) return;
      wanted = pieces.length + FEED_PAGE_SIZE;
      store.setState({ isLoadingMore: true });
      advance();
    },
  };
}
