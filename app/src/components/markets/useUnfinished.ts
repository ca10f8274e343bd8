import { marketPhase, MINUTE, type Market } from '@danchu/domain';
import { useNow } from '../../api';

/** A market stays featured until the hourly sweep after its end. */
export function useUnfinished(markets: Market[] = []): Market[] {
  const now = useNow(MINUTE);
  return markets.filter((market) => marketPhase(market, now) !== 'past');
}
