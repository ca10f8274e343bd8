import { before, type Item, type Market, type User } from '@danchu/domain';
import pMap from 'p-map';
import type { Context } from '../../core/context';
import { transact, type Tx } from '../../core/transaction';
import { updateItem } from '../items/store';

const CONCURRENCY = 25;

/** Updates every piece in the market's own transaction. `change` must not set `listedAt`. */
export async function changePieces(tx: Tx, market: Market, change: (piece: Item) => Partial<Item>) {
  const pieces = await tx.list(tx.db.collection('items').where('marketId', '==', market.id));
  for (const piece of pieces) updateItem(tx, piece, { ...change(piece), updatedAt: tx.now });
}

/**
 * Makes the hidden pieces of `seller`'s market the newest items, a millisecond apart to keep their
 * order. A new `listedAt` rewrites an index entry for each search gram, which for a full market can
 * exceed Firestore's 10 MiB limit on a transaction, so each piece is a separate transaction.
 */
export async function resetListedAt(ctx: Context, seller: User, marketId: string) {
  const market = await ctx.db.find('markets', marketId);
  if (market?.sellerId !== seller.id || market.state === 'announced') return;

  const now = ctx.clock.now();
  const updatePiece = (itemId: string, index: number) =>
    transact(ctx, async (tx) => {
      const piece = await tx.find('items', itemId);
      if (piece) updateItem(tx, piece, { listedAt: before(now, index) });
    });
  await pMap(market.itemIds.toReversed(), updatePiece, { concurrency: CONCURRENCY });
}
