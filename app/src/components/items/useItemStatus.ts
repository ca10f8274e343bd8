import type { Item, ItemState } from '@danchu/domain';
import { useHasPassed } from '../../api';

export type ItemStatus = ItemState | 'opening';

/** The stored state, put right by the clock: a market opens and a hold ends with no write. */
export function useItemStatus({ state, opensAt, liveOrder }: Item): ItemStatus {
  const hasOpened = useHasPassed(opensAt);
  const holdHasEnded = useHasPassed(liveOrder?.holdEndsAt);
  if (state === 'reserved' && holdHasEnded) return 'active';
  return state === 'active' && opensAt && !hasOpened ? 'opening' : state;
}
