import { addHideReason, hasOrder, idOf } from '@danchu/domain';
import pMap from 'p-map';
import type { Context } from '../../core/context';
import { transact } from '../../core/transaction';
import { likeRecount } from './likes';
import { deleteItem } from './listings';
import { updateItem } from './store';

const CONCURRENCY = 8;

const retireItem = (ctx: Context, itemId: string) =>
  transact(ctx, async (tx) => {
    const item = await tx.find('items', itemId);
    if (!item) return;
    if (!hasOrder(item)) return deleteItem(tx, item);
    updateItem(tx, item, addHideReason(item, 'account_deleted'));
  });

/** The list goes last, so that a run after a crash still knows which items to recount. */
async function forgetLikes(ctx: Context, userId: string) {
  const list = await ctx.db.find('likeLists', userId);
  const forgetLike = async (itemId: string) => {
    await ctx.db.doc('likes', idOf(userId, itemId)).delete();
    await likeRecount.request(ctx, itemId);
  };
  await pMap(list?.itemIds ?? [], forgetLike, { concurrency: CONCURRENCY });
  await ctx.db.doc('likeLists', userId).delete();
}

/** Deletes a member's likes and unsold listings, and hides the listings that have an order. */
export async function forgetMember(ctx: Context, userId: string): Promise<void> {
  await forgetLikes(ctx, userId);
  const items = ctx.db.collection('items').where('sellerId', '==', userId);
  for await (const page of ctx.db.pages(items)) {
    await pMap(page, ({ id }) => retireItem(ctx, id), { concurrency: CONCURRENCY });
  }
}
