import { marketPhase, MAX_MARKET_PIECES, Refusal, type Item, type User } from '@danchu/domain';
import type { Tx } from '../../core/transaction';
import { requireOwnMarket } from './ownership';

/** Counts a new item among a market's pieces, and gives the fields that this puts on the item. */
export async function placeInMarket(
  tx: Tx,
  seller: User,
  marketId: string,
  itemId: string,
): Promise<Pick<Item, 'marketId' | 'opensAt' | 'hiddenFor'>> {
  if (seller.role !== 'influencer') throw new Refusal('not_allowed');
  const market = requireOwnMarket(seller, await tx.find('markets', marketId));
  if (marketPhase(market, tx.now) === 'past') throw new Refusal('market_over');

  const itemIds = [...new Set([...market.itemIds, itemId])];
  if (itemIds.length > MAX_MARKET_PIECES)
    throw new Refusal('market_full', { max: MAX_MARKET_PIECES });
  tx.update('markets', marketId, { itemIds });
  return {
    marketId,
    opensAt: market.opensAt,
    hiddenFor: market.state === 'announced' ? [] : ['market_draft'],
  };
}

export async function takeOutOfMarket(tx: Tx, item: Pick<Item, 'id' | 'marketId'>) {
  const market = item.marketId && (await tx.find('markets', item.marketId));
  if (!market) return;
  tx.update('markets', market.id, { itemIds: market.itemIds.filter((id) => id !== item.id) });
}
