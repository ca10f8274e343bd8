import { firstUncovered, isAtOrAbove, newestFirst, type Position, type Stretch } from './stretches';

export const FEED_PAGE_SIZE = 20;

export interface Piece extends Position {
  sellerId: string;
}

/** Sellers that share their queries, and what those queries hold now. */
export interface Group<T> {
  sellerIds: string[];
  stretches: (Stretch & { pieces: T[] })[];
}

function knownPieces<T extends Piece>(groups: Group<T>[]): T[] {
  const pieces = groups.flatMap(({ sellerIds, stretches }) =>
    stretches.flatMap((stretch) =>
      stretch.pieces.filter(({ sellerId }) => sellerIds.includes(sellerId)),
    ),
  );
  return [...new Map(pieces.map((piece) => [piece.id, piece])).values()].sort(newestFirst);
}

/**
 * The feed as far down as it is certain, and for each group that could still hold one of the first
 * `wanted` pieces, the stretch to read next. A group starts with its share of a page and doubles
 * from there, so a quiet one costs little, and none reads more than the feed could use.
 */
export function mergeGroups<T extends Piece>(groups: Group<T>[], wanted: number) {
  const known = knownPieces(groups);
  const share = Math.ceil(FEED_PAGE_SIZE / groups.length) + 1;
  let certain = known.length;

  const next = groups.map(({ sellerIds, stretches }): Stretch | null => {
    const span = firstUncovered(stretches);
    if (!span) return null;
    const { after } = span;
    const above = after ? known.filter((piece) => isAtOrAbove(piece, after)).length : 0;
    certain = Math.min(certain, above);
    const readSoFar = stretches.reduce((sum, { pieces }) => sum + pieces.length, 0);
    const limit = Math.min(wanted - above, Math.max(share, readSoFar), FEED_PAGE_SIZE);
    return limit > 0 ? { sellerIds, ...span, limit } : null;
  });

  const hasMore = groups.some(({ stretches }) => firstUncovered(stretches) !== null);
  return { pieces: known.slice(0, certain), hasMore, next };
}
