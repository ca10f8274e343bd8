import type { Item } from '@danchu/domain';
import { useEffect } from 'react';
import { markSeen } from '../../components/following/markSeen';
import { useFollow } from '../../components/following/useFollow';

/** Marks a followed wardrobe as seen. It makes no call unless one of `items` is new to the member. */
export function useMarkSeen(ownerId: string, items: Item[] = []) {
  const follow = useFollow(ownerId);
  const unseenCount = follow ? items.filter(({ listedAt }) => listedAt > follow.seenAt).length : 0;
  useEffect(() => {
    if (unseenCount > 0) markSeen([ownerId]);
  }, [ownerId, unseenCount]);
}
