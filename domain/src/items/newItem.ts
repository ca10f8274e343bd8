import { brandKeyOf } from '../search/brands';
import { searchKeysOf } from '../search/keys';
import { sizeKeyOf } from '../search/sizes';
import { availability, listingOf } from './availability';
import type { Item, Listing } from './documents';

/** A listing as it is stored: with the keys that find it, and no mark on a photo that it lacks. */
export function storedListing(listing: Listing) {
  const { evidence, photoKeys } = listing;
  const markedPhotos = evidence.markedPhotos.filter(({ key }) => photoKeys.includes(key));
  return {
    ...listingOf(listing),
    evidence: { ...evidence, markedPhotos },
    brandKey: brandKeyOf(listing.brand),
    sizeKey: sizeKeyOf(listing.size),
    search: searchKeysOf(listing),
  };
}

type Origin = Pick<Item, 'id' | 'sellerId'> &
  Partial<Pick<Item, 'marketId' | 'opensAt' | 'hiddenFor'>>;

/** The document of a listing published at `now`. */
export function newItem(
  { id, sellerId, marketId = null, opensAt = null, hiddenFor = [] }: Origin,
  listing: Listing,
  now: Date,
): Item {
  return {
    id,
    sellerId,
    ...storedListing(listing),
    ...availability({ hiddenFor, liveOrder: null }),
    marketId,
    opensAt,
    likeCount: 0,
    listedAt: now,
    pledgedAt: now,
    createdAt: now,
    updatedAt: now,
  };
}
