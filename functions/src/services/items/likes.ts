import { idOf, MAX_LIKES, Refusal, type Like } from '@danchu/domain';
import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import { transact } from '../../core/transaction';
import type { JobKind } from '../../workers/jobs';
import { defineRecount } from '../../workers/recount';

const likesOf = ({ db }: Context, itemId: string) =>
  db.collection('likes').where('itemId', '==', itemId);

export const likeRecount = defineRecount('recountLikes', async (ctx, itemId) => {
  const likeCount = await ctx.db.count(likesOf(ctx, itemId));
  await ctx.db.doc('items', itemId).update({ likeCount });
});

/** It reads outside the transaction, so that a like never holds a lock that Buy needs. */
export const like: Handler<'items', 'like'> = async (ctx, { id: userId }, { itemId }) => {
  const [item, list] = await Promise.all([
    ctx.db.find('items', itemId),
    ctx.db.find('likeLists', userId),
  ]);
  const likedIds = list?.itemIds ?? [];
  if (!likedIds.includes(itemId)) {
    if (!item?.listed) throw new Refusal('item_unavailable');
    if (likedIds.length >= MAX_LIKES) throw new Refusal('too_many_likes', { max: MAX_LIKES });
    await transact(ctx, (tx) => {
      const id = idOf(userId, itemId);
      tx.set('likes', id, { id, userId, itemId, createdAt: tx.now });
      tx.merge('likeLists', userId, { itemIds: FieldValue.arrayUnion(itemId) });
    });
  }
  await likeRecount.request(ctx, itemId);
};

const deleteLikes = (ctx: Context, likes: Pick<Like, 'userId' | 'itemId'>[]) =>
  transact(ctx, (tx) => {
    for (const { userId, itemId } of likes) {
      tx.delete('likes', idOf(userId, itemId));
      tx.merge('likeLists', userId, { itemIds: FieldValue.arrayRemove(itemId) });
    }
  });

export const unlike: Handler<'items', 'unlike'> = async (ctx, { id: userId }, { itemId }) => {
  await deleteLikes(ctx, [{ userId, itemId }]);
  await likeRecount.request(ctx, itemId);
};

/** Takes a deleted item off every list that it was on. */
export const dropLikesJob: JobKind<{ itemId: string }> = {
  name: 'dropLikes',
  lane: 'bulk',
  async run(ctx, { itemId }) {
    for await (const page of ctx.db.pages(likesOf(ctx, itemId))) {
      await deleteLikes(
        ctx,
        page.map((snapshot) => snapshot.data()),
      );
    }
  },
};
