import { marketEndOf, type Market, type MarketPhase } from '@danchu/domain';
import { useHasPassed } from '../../api';

/** Changes at the second on the server's clock, with no write and no reload. */
export function useMarketPhase(market: Market): MarketPhase {
  const hasOpened = useHasPassed(market.opensAt);
  const hasEnded = useHasPassed(marketEndOf(market));
  if (market.state !== 'announced') return market.state;
  if (hasEnded) return 'past';
  return hasOpened ? 'live' : 'coming';
}
