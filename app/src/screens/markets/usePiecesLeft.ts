import { SECOND, type Item, type Market } from '@danchu/domain';
import { refresh, useListener, useRead, type Pages } from '../../api';
import { countLeftIn } from '../../api/queries/markets';

const RECOUNT_EVERY = 3 * SECOND;

/**
 * How many pieces can still be bought. The live tiles tell once they are all loaded. Until then a
 * count does, at one read a time, and since a count cannot be listened to it is repeated while live.
 */
export function usePiecesLeft(market: Market, pieces: Pages<Item>, isLive: boolean) {
  const loaded = pieces.data;
  const needsCount =
    loaded !== undefined && pieces.hasMore && loaded.length < market.itemIds.length;
  const counted = useRead(needsCount ? countLeftIn(market.id) : null);
  useListener(needsCount && isLive ? market.id : null, () => {
    const timer = setInterval(() => void refresh(countLeftIn(market.id)), RECOUNT_EVERY);
    return () => clearInterval(timer);
  });
  return needsCount ? counted.data : loaded?.filter(({ state }) => state === 'active').length;
}
