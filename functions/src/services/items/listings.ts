import { isDeepStrictEqual } from 'node:util';
import {
  hasOrder,
  dayOf,
  listingOf,
  Refusal,
  type Item,
  type Listing,
  type User,
} from '@danchu/domain';
import { newItem, storedListing } from '@danchu/domain/src/indexing';
import { FieldValue } from 'firebase-admin/firestore';
import { requireOwnPhotos } from '../../core/caller';
import type { Handler } from '../../core/dispatch';
import { transact, type Tx } from '../../core/transaction';
import { enqueue } from '../../workers/jobs';
import { placeInMarket, takeOutOfMarket } from '../markets/placement';
import { getPhotoKeys } from '../photos/references';
import { releasePhotos } from '../photos/removal';
import { requireGoodStanding } from '../trust/standing';
import { announceNewItem } from '../wardrobes/newItem';
import { dropLikesJob } from './likes';
import { createItem, deleteItemDocument, updateItem } from './store';

function requireOwner(seller: User, item: Item) {
  if (item.sellerId !== seller.id) throw new Refusal('not_allowed');
}

/** What the schema cannot know: whose photos they are, and which year it is. */
function checkListing(seller: User, listing: Listing, now: Date) {
  requireOwnPhotos(seller, getPhotoKeys(listing));
  const { boughtYear } = listing.evidence;
  if (boughtYear !== null && boughtYear > Number(dayOf(now).slice(0, 4))) {
    throw new Refusal('invalid_input', { field: 'evidence.boughtYear', problem: 'invalid_year' });
  }
}

export const publish: Handler<'items', 'publish'> = (ctx, seller, { id, marketId, ...listing }) =>
  transact(ctx, async (tx) => {
    checkListing(seller, listing, tx.now);
    const published = await tx.find('items', id);
    if (published) {
      requireOwner(seller, published);
      return { itemId: id };
    }
    await requireGoodStanding(tx, seller.id);

    const placement = marketId ? await placeInMarket(tx, seller, marketId, id) : {};
    const item = newItem({ id, sellerId: seller.id, ...placement }, listing, tx.now);
    createItem(tx, item);
    if (!marketId) await announceNewItem(tx, seller, item);
    return { itemId: id };
  });

export const edit: Handler<'items', 'edit'> = (ctx, seller, { itemId, ...changes }) =>
  transact(ctx, async (tx) => {
    const item = await tx.get('items', itemId);
    requireOwner(seller, item);
    await requireGoodStanding(tx, seller.id);

    const keepsCover = (changes.photoKeys ?? item.photoKeys)[0] === item.photoKeys[0];
    const thumbnailKey = keepsCover ? item.thumbnailKey : null;
    const edited = listingOf({ ...item, thumbnailKey, ...changes });
    const redescribed = listingOf({ ...item, description: edited.description });
    if (hasOrder(item) && !isDeepStrictEqual(edited, redescribed)) {
      throw new Refusal('item_has_order');
    }
    checkListing(seller, edited, tx.now);
    updateItem(tx, item, { ...storedListing(edited), updatedAt: tx.now });
    releasePhotos(tx, getPhotoKeys(item), getPhotoKeys(edited));
  });

/** Deletes an item that has no order, with its place in a market and its likes. */
export async function deleteItem(tx: Tx, item: Item) {
  await takeOutOfMarket(tx, item);
  deleteItemDocument(tx, item);
  enqueue(tx, dropLikesJob, item.id, { itemId: item.id });
}

export const remove: Handler<'items', 'remove'> = (ctx, seller, { itemId }) =>
  transact(ctx, async (tx) => {
    const item = await tx.find('items', itemId);
    if (!item) return;
    requireOwner(seller, item);
    if (hasOrder(item)) throw new Refusal('item_has_order');
    // The listings are what the operator reviews.
    await requireGoodStanding(tx, seller.id);

    await deleteItem(tx, item);
    releasePhotos(tx, getPhotoKeys(item));
    if (seller.wardrobe.pinnedItemIds.includes(itemId)) {
      tx.merge('users', seller.id, { wardrobe: { pinnedItemIds: FieldValue.arrayRemove(itemId) } });
    }
  });
