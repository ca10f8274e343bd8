import { SEARCH_VERSION, storedListing } from '@danchu/domain';
import { transact } from '../../core/transaction';
import type { Sweep } from '../../workers/jobs';

/** Brings items that were stored under older brand tables or vocabulary up to date. */
export const renewSearchKeys: Sweep = {
  due: ({ db }) =>
    db.collection('items').where('search.version', '<', SEARCH_VERSION).orderBy('search.version'),
  job: {
    name: 'renewSearchKeys',
    lane: 'bulk',
    run: (ctx, { id }) =>
      transact(ctx, async (tx) => {
        const item = await tx.find('items', id);
        if (item) tx.update('items', id, storedListing(item));
      }),
  },
};
