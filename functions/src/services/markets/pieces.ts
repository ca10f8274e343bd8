import { before, type Item, type Market, type User } from '@danchu/domain';
import pMap from 'p-map';
import type { Context } from '../../core/context';
import { ignoring, isMissing } from '../../core/errors';
import type { Tx } from '../../core/transaction';

const CONCURRENCY = 25;

/** Updates every piece in the market's own transaction. `change` must not set `listedAt`. */
export async function changePieces(tx: Tx, market: Market, change: (piece: Item) => Partial<Item>) {
  const pieces = await tx.list(tx.db.collection('items').where('marketId', '==', market.id));
  for (const piece of pieces) tx.update('items', piece.id, { ...change(piece), updatedAt: tx.now });
}

/**
 * Makes the hidden pieces of `seller`'s market the newest items, a millisecond apart to keep their
 * order. A new `listedAt` rewrites an index entry for each search gram, which for a full market can
 * exceed Firestore's 10 MiB limit on a transaction, so each piece is a separate write.
 */
export async function resetListedAt({ db, clock }: Context, seller: User, marketId: string) {
  const market = await db.find('markets', marketId);
  if (market?.sellerId !== seller.id || market.state === 'announced') return;

  const now = clock.now();
  const updatePiece = (itemId: string, index: number) =>
    db
      .doc('items', itemId)
      .update({ listedAt: before(now, index) })
      .catch(ignoring(isMissing));
  await pMap(market.itemIds.toReversed(), updatePiece, { concurrency: CONCURRENCY });
}
