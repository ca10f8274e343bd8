import { idOf, type Item } from '@danchu/domain';
import { create } from 'zustand';
import { call, useRead, VISIT } from '../../api';
import { likeListOf } from '../../api/queries/items';
import { useMemberAction, useMyId } from '../../session';
import { showError } from '../toast';

interface Tap {
  isLiked: boolean;
  /** The count with this tap in it, shown until the item's own count moves on from `storedCount`. */
  count: number;
  storedCount: number;
}

/** This visit's taps lie over the stored list, so that a like redraws only its own item. */
const useTaps = create<Record<string, Tap | undefined>>(() => ({}));

const sending = new Set<string>();

/** One call at a time for an item, until the server has the latest tap. */
async function send(key: string, itemId: string, before: Tap | undefined) {
  let accepted = before;
  try {
    for (
      let tap = useTaps.getState()[key];
      tap && tap !== accepted;
      tap = useTaps.getState()[key]
    ) {
      await call('items', tap.isLiked ? 'like' : 'unlike', { itemId });
      accepted = tap;
    }
  } catch (error) {
    useTaps.setState({ [key]: accepted });
    showError(error);
  }
}

function record(userId: string, itemId: string, tap: Tap) {
  const key = idOf(userId, itemId);
  const before = useTaps.getState()[key];
  useTaps.setState({ [key]: tap });
  if (sending.has(key)) return;
  sending.add(key);
  void send(key, itemId, before).finally(() => sending.delete(key));
}

export function useLike({ id, likeCount }: Pick<Item, 'id' | 'likeCount'>) {
  const myId = useMyId();
  const list = useRead(myId ? likeListOf(myId) : null, { keep: true, maxAge: VISIT });
  const latest = useTaps((taps) => (myId ? taps[idOf(myId, id)] : undefined));
  const recordMine = useMemberAction(({ user }, itemId: string, tap: Tap) =>
    record(user.id, itemId, tap),
  );

  const isLiked = latest?.isLiked ?? list.data?.itemIds.includes(id) ?? false;
  const count = Math.max(
    latest?.storedCount === likeCount ? latest.count : likeCount,
    Number(isLiked),
  );
  const toggle = () =>
    recordMine(id, {
      isLiked: !isLiked,
      count: count + (isLiked ? -1 : 1),
      storedCount: likeCount,
    });
  return { isLiked, count, toggle };
}
