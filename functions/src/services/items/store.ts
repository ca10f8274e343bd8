// Items are written through these functions, which update their search entries in the same
// transaction. Only a reservation and `likeCount`, which change no entry, are written directly.
import type { Item } from '@danchu/domain';
import type { Tx } from '../../core/transaction';
import { syncSearchEntries } from '../search/entries';

export function createItem(tx: Tx, item: Item) {
  tx.create('items', item.id, item);
  syncSearchEntries(tx, null, item);
}

/** `item` is the document as `tx` read it. Call this at most once for an item in one transaction. */
export function updateItem(tx: Tx, item: Item, fields: Partial<Item>) {
  tx.update('items', item.id, fields);
  syncSearchEntries(tx, item, { ...item, ...fields });
}

export function deleteItemDocument(tx: Tx, item: Item) {
  tx.delete('items', item.id);
  syncSearchEntries(tx, item, null);
}
