import type { Item } from '@danchu/domain';
import type { Marketplace, Member } from './marketplace';
import { unique } from './samples';

interface MarketOptions {
  opensAt: Date;
  seller?: Member;
  /** The listing fields of each piece. */
  pieces?: Record<string, unknown>[];
}

export async function draftMarket(shop: Marketplace, options: MarketOptions) {
  const seller = options.seller ?? (await shop.influencer());
  const marketId = unique(20);
  const title = `Spring clear-out ${unique(4)}`;
  const saveAt = (opensAt: Date) =>
    seller.call('wardrobes', 'saveMarket', { id: marketId, title, opensAt: opensAt.toISOString() });
  await saveAt(options.opensAt);

  const pieces: Item[] = [];
  for (const fields of options.pieces ?? [{}, {}])
    pieces.push(await shop.item(seller, { ...fields, marketId }));
  return { seller, marketId, title, pieces, saveAt };
}

export async function announcedMarket(shop: Marketplace, options: MarketOptions) {
  const market = await draftMarket(shop, options);
  await market.seller.call('wardrobes', 'announceMarket', { marketId: market.marketId });
  return market;
}
