import { dayOf } from '@danchu/domain';
import type { Context } from '../../core/context';
import { defineRecount } from '../../workers/recount';

export const followsOf = ({ db }: Context, influencerId: string) =>
  db.collection('follows').where('influencerId', '==', influencerId);

/** The audience of a fan-out to the followers who have not muted an influencer. */
export const followersOf = (ctx: Context, influencerId: string) => ({
  audience: followsOf(ctx, influencerId).where('muted', '==', false),
  readerField: 'followerId' as const,
});

export const followerRecount = defineRecount('countFollowers', async (ctx, influencerId) => {
  const { db, clock } = ctx;
  const now = clock.now();
  const count = await db.count(followsOf(ctx, influencerId));
  await db.firestore
    .batch()
    .update(db.doc('users', influencerId), {
      followerCount: count,
      'wardrobe.followersCountedAt': now,
    })
    .set(
      db.doc('followerHistory', influencerId),
      { id: influencerId, counts: { [dayOf(now)]: count } },
      { merge: true },
    )
    .commit();
});
