import type { HideReason, Item, ItemState, Listing } from './documents';

type Causes = Pick<Item, 'hiddenFor' | 'liveOrder'>;

function stateOf({ hiddenFor, liveOrder }: Causes): ItemState {
  if (hiddenFor.length > 0) return 'hidden';
  if (!liveOrder) return 'active';
  return liveOrder.holdEndsAt ? 'reserved' : 'sold';
}

/** The fields to write when an item's reasons for being hidden, or its order, change. Nothing else sets `state` or `listed`. */
export function availability(item: Causes, change: Partial<Causes> = {}) {
  const { hiddenFor, liveOrder } = { ...item, ...change };
  const causes = { hiddenFor: [...new Set(hiddenFor)], liveOrder };
  return { ...causes, state: stateOf(causes), listed: hiddenFor.length === 0 };
}

export const addHideReason = (item: Causes, reason: HideReason) =>
  availability(item, { hiddenFor: [...item.hiddenFor, reason] });

export const removeHideReason = (item: Causes, reason: HideReason) =>
  availability(item, { hiddenFor: item.hiddenFor.filter((other) => other !== reason) });

export const isAwaitingMarket = (item: Pick<Item, 'opensAt'>, now: Date): boolean =>
  item.opensAt !== null && now < item.opensAt;

/** With an order that is not cancelled, an item cannot be deleted and only its description can change. */
export const hasOrder = ({ liveOrder, hiddenFor }: Causes): boolean =>
  liveOrder !== null || hiddenFor.includes('refund');

/** A refunded item can be listed again as a copy, unless it is hidden for another reason too. */
export const canRelist = ({ hiddenFor }: Causes): boolean =>
  hiddenFor.length === 1 && hiddenFor[0] === 'refund';

/** The smallest picture that stands for a listing. */
export const coverKeyOf = (listing: Pick<Listing, 'thumbnailKey' | 'photoKeys'>): string | null =>
  listing.thumbnailKey ?? listing.photoKeys[0] ?? null;

/** The seller's part of an item, and nothing else. */
export function listingOf(item: Listing): Listing {
  const { title, description, category, brand, size, condition, price, shippingFee } = item;
  const { photoKeys, thumbnailKey, story, evidence } = item;
  const basics = { title, description, category, brand, size, condition, price, shippingFee };
  return { ...basics, photoKeys, thumbnailKey, story, evidence };
}
