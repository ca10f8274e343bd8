import { availability, before, outOfDraft, type Item, type Market } from '@danchu/domain';
import type { Tx } from '../../core/transaction';

type PieceChange = (piece: Item, place: number) => Partial<Item>;

/** A market is small enough that its pieces change with it, in one transaction. `place` counts from the newest. */
export async function changePieces(tx: Tx, market: Market, change: PieceChange) {
  const pieces = await tx.list(tx.db.collection('items').where('marketId', '==', market.id));
  for (const piece of pieces) {
    const place = market.itemIds.length - 1 - market.itemIds.indexOf(piece.id);
    tx.update('items', piece.id, { ...change(piece, place), updatedAt: tx.now });
  }
}

export const withdrawn: PieceChange = (piece) =>
  availability(piece, { hiddenFor: [...piece.hiddenFor, 'market_draft'] });

/** Pieces count as new when people first see them. A millisecond apart, they keep their order. */
export const revealedAt =
  (now: Date): PieceChange =>
  (piece, place) => ({
    ...outOfDraft(piece),
    listedAt: before(now, place),
  });
