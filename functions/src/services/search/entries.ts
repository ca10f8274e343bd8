import { isDeepStrictEqual } from 'node:util';
import { SEARCH_SORTS, type Item, type SearchEntry } from '@danchu/domain';
import type { Database } from '../../core/database';
import type { Tx } from '../../core/transaction';
import { encodeEntryId, formatCursor } from './order';
import { listPriceTerms } from './priceTerms';

/** An item with an older `search.version` has no entries until the sweep renews its keys. */
const FIRST_VERSION_WITH_ENTRIES = 2;

export async function hasEntriesForAllItems(db: Database): Promise<boolean> {
  const outdated = db.collection('items').where('search.version', '<', FIRST_VERSION_WITH_ENTRIES);
  return (await outdated.select().limit(1).get()).empty;
}

export function buildSearchEntries(item: Item): SearchEntry[] {
  const { search, state, price, listed, category, brandKey, sizeKey, condition } = item;
  if (!search || search.version < FIRST_VERSION_WITH_ENTRIES) return [];

  return SEARCH_SORTS.map((sort) => {
    // Under a sort by price, a price range is a range of entry ids and needs no terms.
    const terms = [...search.grams, ...(sort === 'newest' ? listPriceTerms(price) : [])];
    return {
      id: encodeEntryId(sort, item),
      cursor: formatCursor(item),
      listed,
      isUnsold: state === 'active' || state === 'reserved',
      category,
      brandKey,
      sizeKey,
      condition,
      terms: Object.fromEntries(terms.map((term) => [term, true])),
    };
  });
}

/** Writes the difference between an item's entries before and after a change. Null means no item. */
export function syncSearchEntries(tx: Tx, previous: Item | null, next: Item | null) {
  const previousEntries = previous ? buildSearchEntries(previous) : [];
  const nextEntries = next ? buildSearchEntries(next) : [];
  if (isDeepStrictEqual(previousEntries, nextEntries)) return;

  for (const { id } of previousEntries) {
    if (!nextEntries.some((entry) => entry.id === id)) tx.delete('searchEntries', id);
  }
  for (const entry of nextEntries) tx.set('searchEntries', entry.id, entry);
}
