import type { Item } from '@danchu/domain';
import { useRead } from '../../api';
import { marketById } from '../../api/queries/markets';
import { MarketRow } from './MarketRow';

/** The market that an item is in, if any. */
export function MarketLink({ item: { marketId } }: { item: Pick<Item, 'marketId'> }) {
  const market = useRead(marketId ? marketById(marketId) : null, { live: true });
  return market.data ? <MarketRow market={market.data} /> : null;
}
