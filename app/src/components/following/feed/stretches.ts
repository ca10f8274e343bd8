/** A place in the feed's order: the newest first, and among equals, as Firestore has it, the highest id. */
export interface Position {
  listedAt: Date;
  id: string;
}

/** One live query over part of a group's pieces. */
export interface Stretch {
  sellerIds: string[];
  /** Null at the top of the feed. */
  after: Position | null;
  /** Where the next stretch takes over, if there is one. */
  until: Position | null;
  limit: number;
}

export const newestFirst = (a: Position, b: Position): number =>
  b.listedAt.getTime() - a.listedAt.getTime() || Number(a.id < b.id) - Number(a.id > b.id);

export const isAtOrAbove = (piece: Position, edge: Position): boolean =>
  newestFirst(piece, edge) <= 0;

const positionOf = ({ listedAt, id }: Position): Position => ({ listedAt, id });

const topFirst = ({ after: a }: Stretch, { after: b }: Stretch): number =>
  a && b ? newestFirst(a, b) : Number(a !== null) - Number(b !== null);

/**
 * The first span of a group's pieces that no stretch covers, or null if they cover all. A span can
 * open between two stretches, when an arrival pushes the last piece out of the upper one.
 */
export function firstUncovered(
  stretches: (Stretch & { pieces: Position[] })[],
): Pick<Stretch, 'after' | 'until'> | null {
  let reached: Position | null = null;
  for (const { after, until, limit, pieces } of [...stretches].sort(topFirst)) {
    if (after && !(reached && isAtOrAbove(after, reached))) return { after: reached, until: after };
    const end = pieces[limit - 1] ?? until;
    if (!end) return null;
    if (!reached || isAtOrAbove(reached, end)) reached = positionOf(end);
  }
  return { after: reached, until: null };
}
