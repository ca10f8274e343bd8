import type { Day } from '../time';

export const MAX_FOLLOWS = 500;
export const MAX_PINS = 6;
export const MAX_STYLE_TAGS = 5;

export const SIZE_KINDS = ['top', 'bottom', 'shoes'] as const;
export type SizeKind = (typeof SIZE_KINDS)[number];

/** The part of a public profile that dresses its wardrobe page. */
export interface Wardrobe {
  coverKey: string | null;
  styleTags: string[];
  heightCm: number | null;
  /** Empty where the owner gave none. */
  usualSizes: Record<SizeKind, string>;
  /** The newest pin first. A pinned piece may since have been sold or hidden. */
  pinnedItemIds: string[];
  /** What the directory finds an influencer by. */
  nameKeys: string[];
  /** When `followerCount` was taken, which tells a phone whether its own tap is in it yet. */
  followersCountedAt: Date | null;
}

export const EMPTY_WARDROBE: Wardrobe = {
  coverKey: null,
  styleTags: [],
  heightCm: null,
  usualSizes: { top: '', bottom: '', shoes: '' },
  pinnedItemIds: [],
  nameKeys: [],
  followersCountedAt: null,
};

export interface Follow {
  id: string;
  followerId: string;
  influencerId: string;
  /** Stops notifications; the influencer stays in the feed. */
  muted: boolean;
  /** Pieces listed after this are new to the follower. */
  seenAt: Date;
  /** The item whose quiet window was the latest when the follow began. */
  joinedAfter: string | null;
  createdAt: Date;
}

/** The time after an influencer's announced item in which further ones tell no one again. */
export interface QuietWindow {
  itemId: string;
  endsAt: Date;
}

/** Under the influencer's uid: the last follower figure of each day on which it was counted. */
export interface FollowerHistory {
  id: string;
  counts: Record<Day, number>;
}

export interface WardrobeCollections {
  follows: Follow;
  quietWindows: QuietWindow;
  followerHistory: FollowerHistory;
}
