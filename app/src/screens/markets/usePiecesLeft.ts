import { SECOND, type Item, type Market } from '@danchu/domain';
import { refresh, useListener, useRead, type Pages } from '../../api';
import { countLeftIn, MARKET_PAGE_SIZE } from '../../api/queries/markets';

const RECOUNT_EVERY = 3 * SECOND;

/**
 * How many pieces can still be bought. Only the first page is always live, so a market of several
 * pages uses a count query. A count costs one read and has no listener, so it is polled while live.
 */
export function usePiecesLeft(market: Market, pieces: Pages<Item>, isLive: boolean) {
  const loaded = pieces.data;
  const needsCount = market.itemIds.length > MARKET_PAGE_SIZE;
  const counted = useRead(needsCount ? countLeftIn(market.id) : null, { keep: true });
  useListener(needsCount && isLive ? market.id : null, () => {
    const timer = setInterval(() => void refresh(countLeftIn(market.id)), RECOUNT_EVERY);
    return () => clearInterval(timer);
  });
  return needsCount ? counted.data : loaded?.filter(({ state }) => state === 'active').length;
}
