import * as v from 'valibot';
import { action, returns } from '../calls/action';
import { idField, newIdField } from '../fields';
import { listingSchema } from './listing';

export type ItemRefusal =
  'item_has_order' | 'invalid_year' | 'invalid_measurement' | 'too_many_likes'; // {max}

const onItem = v.object({ itemId: idField });
const likeStep = action({
  access: 'member',
  rateLimit: { calls: 2_000, minutes: 60 },
  input: onItem,
});

export const itemActions = {
  /** The client chooses the id, so that a retry publishes nothing twice. */
  publish: action({
    access: 'member',
    rateLimit: { calls: 3_000, minutes: 60 },
    input: v.object({
      id: newIdField,
      ...listingSchema.entries,
      marketId: v.nullish(idField, null),
    }),
    result: returns<{ itemId: string }>(),
  }),
  /** A field that is left out stays as it is. */
  edit: action({
    access: 'member',
    input: v.object({ ...onItem.entries, ...v.partial(listingSchema).entries }),
  }),
  remove: action({ access: 'member', input: onItem }),
  like: likeStep,
  unlike: likeStep,
};
