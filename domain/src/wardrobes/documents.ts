export interface Wardrobe {
  coverKey: string | null;
  pinnedItemIds: string[];
}

export const EMPTY_WARDROBE: Wardrobe = { coverKey: null, pinnedItemIds: [] };

export interface Follow {
  id: string;
  followerId: string;
  influencerId: string;
  muted: boolean;
  createdAt: Date;
}

export interface WardrobeCollections {
  follows: Follow;
}
