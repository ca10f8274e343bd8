import { Refusal, type Market, type User } from '@danchu/domain';

/** To anyone else, a draft does not exist. */
export function requireOwnMarket(seller: User, market: Market | undefined): Market {
  if (market?.sellerId === seller.id) return market;
  throw new Refusal(market && market.state !== 'draft' ? 'not_allowed' : 'not_found');
}
