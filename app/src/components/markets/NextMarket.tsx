import { MINUTE } from '@danchu/domain';
import { useRead } from '../../api';
import { nextMarketsOf } from '../../api/queries/markets';
import { MarketRow } from './MarketRow';
import { useUnfinished } from './useUnfinished';

/** A seller's live market, or else their next, or nothing. */
export function NextMarket({ sellerId }: { sellerId: string }) {
  const markets = useRead(nextMarketsOf(sellerId), { maxAge: MINUTE });
  const [market] = useUnfinished(markets.data);
  return market ? <MarketRow market={market} /> : null;
}
