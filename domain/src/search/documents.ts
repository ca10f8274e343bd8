import type { Item } from '../items/documents';

/**
 * One item under one sort. Firestore accepts any number of equality filters without a composite
 * index, but then orders only by document id, so `id` encodes the item's position in the sort.
 */
export interface SearchEntry extends Pick<
  Item,
  'listed' | 'category' | 'brandKey' | 'sizeKey' | 'condition'
> {
  id: string;
  /** The search cursor at the item, which includes the item's id. */
  cursor: string;
  /** Active or reserved, so that a reservation leaves the entry unchanged. */
  isUnsold: boolean;
  /** The set of the item's grams and price terms. */
  terms: Record<string, true>;
}

export interface SearchCollections {
  searchEntries: SearchEntry;
}
