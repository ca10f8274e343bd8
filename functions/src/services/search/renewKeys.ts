import { SEARCH_VERSION, storedListing } from '@danchu/domain/src/indexing';
import { transact } from '../../core/transaction';
import type { Sweep } from '../../workers/jobs';
import { updateItem } from '../items/store';

/** Rebuilds the keys and search entries of items that were stored under an older `SEARCH_VERSION`. */
export const renewSearchKeys: Sweep = {
  due: ({ db }) =>
    db.collection('items').where('search.version', '<', SEARCH_VERSION).orderBy('search.version'),
  job: {
    name: 'renewSearchKeys',
    lane: 'bulk',
    run: (ctx, { id }) =>
      transact(ctx, async (tx) => {
        const item = await tx.find('items', id);
        if (item) updateItem(tx, item, storedListing(item));
      }),
  },
};
