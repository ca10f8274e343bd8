import { MAX_BLOCKED, Refusal } from '@danchu/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Handler } from '../../core/dispatch';
import { transact } from '../../core/transaction';
import { unfollow } from '../wardrobes/follows';

/** A block changes only what the member sees and is told. It ends a follow, and leaves open orders alone. */
export const block: Handler<'wardrobes', 'block'> = async (ctx, member, { sellerId }) => {
  if (sellerId === member.id) throw new Refusal('cannot_block_self');
  if (!(await ctx.db.find('users', sellerId))) throw new Refusal('not_found');

  const wasFollowing = await transact(ctx, async (tx) => {
    const account = await tx.get('accounts', member.id);
    const blockedIds = [...new Set([...account.blockedIds, sellerId])];
    if (blockedIds.length > MAX_BLOCKED)
      throw new Refusal('too_many_blocked', { max: MAX_BLOCKED });
    tx.update('accounts', member.id, { blockedIds });
    return account.followedIds.includes(sellerId);
  });
  if (wasFollowing) await unfollow(ctx, member, { influencerId: sellerId });
};

export const unblock: Handler<'wardrobes', 'unblock'> = async ({ db }, member, { sellerId }) => {
  await db.doc('accounts', member.id).update({ blockedIds: FieldValue.arrayRemove(sellerId) });
};
