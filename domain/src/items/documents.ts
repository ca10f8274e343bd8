import type { SearchKeys } from '../search/keys';

export const CATEGORIES = ['vintage', 'luxury', 'designer', 'handmade', 'overseas'] as const;
export type Category = (typeof CATEGORIES)[number];

export const CONDITIONS = ['new', 'like_new', 'good', 'fair'] as const;
export type Condition = (typeof CONDITIONS)[number];

export const PHOTO_MARKS = [
  'brand_label',
  'care_label',
  'serial',
  'hardware',
  'receipt',
  'flaw',
  'worn',
] as const;
export type PhotoMark = (typeof PHOTO_MARKS)[number];

export const MEASUREMENTS = [
  'shoulder',
  'chest',
  'sleeve',
  'length',
  'waist',
  'rise',
  'thigh',
  'hem',
  'width',
  'height',
  'depth',
  'insole',
] as const;
export type Measurement = (typeof MEASUREMENTS)[number];

export const ERAS = [
  '1950s',
  '1960s',
  '1970s',
  '1980s',
  '1990s',
  '2000s',
  '2010s',
  '2020s',
] as const;
export type Era = (typeof ERAS)[number];

/** The seller's word about a piece. All of it is optional, and Danchu checks none of it. */
export interface Evidence {
  markedPhotos: { key: string; mark: PhotoMark }[];
  boughtFrom: string;
  boughtYear: number | null;
  era: Era | null;
  /** Laid flat, in centimetres. */
  measurements: Partial<Record<Measurement, number>>;
  purchaseCountry: string;
  soldOutInShops: boolean;
}

/** What the seller wrote. An order keeps a copy of it as bought. */
export interface Listing {
  title: string;
  description: string;
  category: Category;
  brand: string;
  size: string;
  condition: Condition;
  price: number;
  shippingFee: number;
  photoKeys: string[];
  /** A small copy of the first photo, for tiles. */
  thumbnailKey: string | null;
  story: string;
  evidence: Evidence;
}

export type ItemState = 'active' | 'reserved' | 'sold' | 'hidden';

export type HideReason =
  'suspension' | 'moderation' | 'refund' | 'market_draft' | 'account_deleted';

/** The one order that holds or bought an item. */
export interface LiveOrder {
  id: string;
  /** Null once paid. */
  holdEndsAt: Date | null;
}

export interface Item extends Listing {
  id: string;
  sellerId: string;
  hiddenFor: HideReason[];
  liveOrder: LiveOrder | null;
  /** `state` and `listed` follow from the two fields above, through `availability`. */
  state: ItemState;
  listed: boolean;
  listedAt: Date;
  marketId: string | null;
  /** When its market opens. Buy is refused before. */
  opensAt: Date | null;
  /** When the seller promised that the piece is authentic. */
  pledgedAt: Date;
  likeCount: number;
  brandKey: string;
  sizeKey: string;
  /** Always stored, and left out of search results and the device's cache. */
  search?: SearchKeys;
  createdAt: Date;
  updatedAt: Date;
}

export interface Like {
  id: string;
  userId: string;
  itemId: string;
  createdAt: Date;
}

export const MAX_LIKES = 2_000;

/** A member's likes, oldest first, under their uid. One read fills in every heart on every screen. */
export interface LikeList {
  itemIds: string[];
}

export interface ItemCollections {
  items: Item;
  likes: Like;
  likeLists: LikeList;
}
