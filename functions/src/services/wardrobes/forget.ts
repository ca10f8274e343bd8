import { FieldValue } from 'firebase-admin/firestore';
import type { Context } from '../../core/context';
import { followerRecount, followsOf } from './followers';

async function dropFollowsBy(ctx: Context, followerId: string) {
  const { db } = ctx;
  for await (const page of db.pages(
    db.collection('follows').where('followerId', '==', followerId),
  )) {
    const recount = () =>
      Promise.all(page.map((row) => followerRecount.request(ctx, row.data().influencerId)));
    const batch = db.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    // Asked before too, because a run after a crash no longer finds whom the member followed.
    await recount();
    await batch.commit();
    await recount();
  }
}

async function dropFollowersOf(ctx: Context, influencerId: string) {
  const { db } = ctx;
  for await (const page of db.pages(followsOf(ctx, influencerId))) {
    const followerIds = page.map((row) => row.data().followerId);
    const batch = db.firestore.batch();
    for (const { ref } of page) batch.delete(ref);
    for (const { id } of await db.findAll('accounts', followerIds))
      batch.update(db.doc('accounts', id), { followedIds: FieldValue.arrayRemove(influencerId) });
    await batch.commit();
  }
}

export async function forgetMember(ctx: Context, userId: string): Promise<void> {
  await dropFollowsBy(ctx, userId);
  await dropFollowersOf(ctx, userId);
  await ctx.db.doc('followerHistory', userId).delete();
  await ctx.db.doc('quietWindows', userId).delete();
}
