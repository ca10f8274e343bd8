import type { Item } from '@danchu/domain';
import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import {
  listen,
  useFirstRows,
  useKeptAnswer,
  useListener,
  useOnline,
  useReadState,
  type Pages,
} from '../../../api';
import { newestPiecesOf } from '../../../api/queries/wardrobes';
import { useSession, type Session } from '../../../session';
import { createLiveFeed } from './liveFeed';
import { FEED_PAGE_SIZE } from './merge';
import type { Position, Stretch } from './stretches';

const cursorAt = (position: Position | null) =>
  position ? [position.listedAt, position.id] : undefined;

const queryFor = ({ sellerIds, after, until, limit }: Stretch) =>
  newestPiecesOf(sellerIds, { limit, after: cursorAt(after), through: cursorAt(until) });

const followedIn = ({ status, account }: Session) =>
  status === 'unknown' ? undefined : (account?.followedIds ?? []);

/** The newest pieces of everyone the member follows. It is ready, and empty, with no follows. */
export function useFeed(): Pages<Item> {
  const followedIds = useSession(useShallow(followedIn));
  const [feed] = useState(() => createLiveFeed<Item>());
  const { pieces, hasMore, isLoadingMore } = useStore(feed.store);
  const isOnline = useOnline();

  useEffect(() => {
    if (followedIds) feed.follow(followedIds);
  }, [feed, followedIds]);

  const { error, retry } = useListener('feed', (onError) =>
    feed.start((stretch, onPieces) => listen(queryFor(stretch), onPieces, onError)),
  );

  const firstPage = useFirstRows(pieces, FEED_PAGE_SIZE);
  const kept = useKeptAnswer('feed', firstPage, { rowsOf: 'items' });
  const data = useMemo(() => {
    const followed = new Set(followedIds);
    const shown = (pieces ?? kept)?.filter(({ sellerId }) => followed.has(sellerId));
    return pieces || shown?.length ? shown : undefined;
  }, [pieces, kept, followedIds]);

  return {
    ...useReadState({ data, error, isFromDevice: !pieces, retry }),
    hasMore,
    isLoadingMore: isLoadingMore && isOnline && !error,
    moreError: data ? error : null,
    loadMore: error ? retry : feed.loadMore,
    setVisibleIds: feed.setVisibleIds,
  };
}
