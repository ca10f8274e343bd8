import { MAX_PINS, Refusal } from '@danchu/domain';
import { requireOwnPhotos } from '../../core/caller';
import type { Handler } from '../../core/dispatch';
import { transact } from '../../core/transaction';
import { releasePhotos } from '../photos/removal';

export const editWardrobe: Handler<'wardrobes', 'editWardrobe'> = async (ctx, owner, changes) => {
  requireOwnPhotos(owner, [changes.coverKey ?? null]);
  const fields = Object.entries(changes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [`wardrobe.${name}`, value]);
  if (fields.length === 0) return;

  await transact(ctx, async (tx) => {
    if (changes.coverKey !== undefined) {
      const { wardrobe } = await tx.get('users', owner.id);
      releasePhotos(tx, [wardrobe.coverKey], [changes.coverKey]);
    }
    tx.update('users', owner.id, Object.fromEntries(fields));
  });
};

export const pin: Handler<'wardrobes', 'pin'> = (ctx, owner, { itemId, pinned }) =>
  transact(ctx, async (tx) => {
    const { pinnedItemIds } = (await tx.get('users', owner.id)).wardrobe;
    if (pinnedItemIds.includes(itemId) === pinned) return;

    const wanted = pinned
      ? [itemId, ...pinnedItemIds]
      : pinnedItemIds.filter((id) => id !== itemId);
    // Read without a lock, so that pinning never holds up a Buy.
    const items = await ctx.db.findAll('items', wanted);
    // A pin whose piece is no longer on show gives up its place.
    const kept = wanted.filter((id) =>
      items.some((item) => item.id === id && item.sellerId === owner.id && item.listed),
    );
    if (pinned && !kept.includes(itemId)) throw new Refusal('not_found');
    if (kept.length > MAX_PINS) throw new Refusal('too_many_pins', { max: MAX_PINS });
    tx.update('users', owner.id, { 'wardrobe.pinnedItemIds': kept });
  });
