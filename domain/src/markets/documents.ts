export const MAX_MARKET_PIECES = 200;

export interface Market {
  id: string;
  sellerId: string;
  title: string;
  note: string;
  coverKey: string | null;
  /** In the order in which they were added. */
  itemIds: string[];
  /** Only its owner can read a draft. Whether an announced market is open goes by the time alone. */
  state: 'draft' | 'announced' | 'called_off';
  /** Coming or live, by an influencer in good standing. Home shows only these. */
  featured: boolean;
  opensAt: Date;
  /** Counts announcements, moves and callings-off, so that each is news once. */
  revision: number;
  createdAt: Date;
}

/** A member who tapped "Remind me". */
export interface MarketReminder {
  id: string;
  userId: string;
  marketId: string;
  createdAt: Date;
}

/** A member who missed an item, and wants to hear if its buyer does not pay. */
export interface HoldWatch {
  id: string;
  userId: string;
  itemId: string;
  /** Firestore's time-to-live removes it then. */
  expiresAt: Date;
}

export interface MarketCollections {
  markets: Market;
  marketReminders: MarketReminder;
  holdWatches: HoldWatch;
}
