import { removeHideReason } from '../items/availability';
import type { Item } from '../items/documents';
import { after, DAY, MINUTE } from '../time';
import type { Market } from './documents';

/** How long a market counts as live. What is left after that stays on sale in the wardrobe. */
export const MARKET_LENGTH = DAY;
export const MARKET_REMINDER_LEAD = 10 * MINUTE;

export type MarketPhase = 'draft' | 'called_off' | 'coming' | 'live' | 'past';

export const marketEndOf = ({ opensAt }: Pick<Market, 'opensAt'>): Date =>
  after(opensAt, MARKET_LENGTH);

export function marketPhase(
  { state, opensAt }: Pick<Market, 'state' | 'opensAt'>,
  now: Date,
): MarketPhase {
  if (state !== 'announced') return state;
  if (now < opensAt) return 'coming';
  return now < marketEndOf({ opensAt }) ? 'live' : 'past';
}

export const hasMarketOpened = (market: Pick<Market, 'state' | 'opensAt'>, now: Date): boolean =>
  market.state === 'announced' && now >= market.opensAt;

/** A piece's availability once its market no longer hides it. */
export const outOfDraft = (piece: Item) => removeHideReason(piece, 'market_draft');
