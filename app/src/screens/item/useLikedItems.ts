import type { Item } from '@danchu/domain';
import { useMemo, useState } from 'react';
import {
  fetchOnce,
  shareRows,
  useFetchedPages,
  useRead,
  type FetchedPage,
  type Pages,
} from '../../api';
import { itemById, likeListOf } from '../../api/queries/items';
import { useMember } from '../../session';

const PAGE_SIZE = 20;

/** The newest of these likes. The cursor is the older ones. */
async function fetchPage(itemIds: string[]): Promise<FetchedPage<Item, string[]>> {
  const newestFirst = itemIds.slice(-PAGE_SIZE).reverse();
  const items = await Promise.all(newestFirst.map((id) => fetchOnce(itemById(id))));
  const older = itemIds.slice(0, -PAGE_SIZE);
  return {
    rows: shareRows(
      'items',
      items.flatMap((item) => (item?.listed ? item : [])),
    ),
    cursor: older.length > 0 ? older : null,
  };
}

const NO_LIKES: string[] = [];

export function useLikedItems(): Pages<Item> {
  const list = useRead(likeListOf(useMember().user.id), { live: true });
  const likedIds = list.data?.itemIds ?? NO_LIKES;

  // A new like starts the pages over; an unlike only drops its tile.
  const [pagedIds, setPagedIds] = useState(likedIds);
  const newest = likedIds.at(-1);
  if (newest && !pagedIds.includes(newest)) setPagedIds(likedIds);

  const subject =
    list.status === 'ready' ? { collection: 'items', newestLike: pagedIds.at(-1) } : null;
  const pages = useFetchedPages<Item, string[]>(subject, (older = pagedIds) => fetchPage(older));
  const stillLiked = useMemo(() => {
    const liked = new Set(likedIds);
    return pages.data?.filter(({ id }) => liked.has(id));
  }, [pages.data, likedIds]);

  if (list.status === 'failed') return { ...pages, ...list, data: undefined };
  return stillLiked ? { ...pages, status: 'ready', data: stillLiked } : pages;
}
