export type DrawState = 'scheduled' | 'open' | 'closed' | 'drawn';

/** All of a draw's winners are written in one transaction. */
export const MAX_WINNERS = 100;

export interface Draw {
  id: string;
  title: string;
  prizeDescription: string;
  photoKeys: string[];
  /** A small copy of the first photo, for lists. */
  thumbnailKey: string | null;
  winnersCount: number;
  opensAt: Date;
  closesAt: Date;
  /** For queries; it can lag a minute behind `drawStateAt`. */
  state: DrawState;
  /** When the state next changes by itself, for the sweep. */
  dueAt: Date | null;
  entrantCount: number;
  countedAt: Date;
  createdAt: Date;
}

/** Under `idOf(userId, drawId)`. `won` means nothing until the draw is drawn. */
export interface DrawEntry {
  id: string;
  drawId: string;
  userId: string;
  createdAt: Date;
  won: boolean;
  /** The winner's prize order. */
  orderId: string | null;
}

export type DrawWindow = Pick<Draw, 'opensAt' | 'closesAt'> & { state?: DrawState };

/** The window decides, whatever the stored state, until the winners are picked. */
export function drawStateAt(draw: DrawWindow, now: Date): DrawState {
  if (draw.state === 'drawn') return 'drawn';
  if (now >= draw.closesAt) return 'closed';
  return now >= draw.opensAt ? 'open' : 'scheduled';
}

/** The stored count can be a minute old, but an entrant sees their own entry in it at once. */
export const entrantsSeenWith = (entry: DrawEntry | null | undefined, draw: Draw): number =>
  draw.entrantCount + (entry && entry.createdAt > draw.countedAt ? 1 : 0);

export interface DrawCollections {
  draws: Draw;
  drawEntries: DrawEntry;
}
