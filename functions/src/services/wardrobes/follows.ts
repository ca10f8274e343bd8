import { idOf, MAX_FOLLOWS, Refusal, type Follow } from '@danchu/domain';
import { FieldValue } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { Context } from '../../core/context';
import type { Handler } from '../../core/dispatch';
import { ignoring, isAlreadyThere, isMissing } from '../../core/errors';
import { followerRecount } from './followers';

const followDoc = ({ db }: Context, followerId: string, influencerId: string) =>
  db.doc('follows', idOf(followerId, influencerId));

// A follow and the account's list change in one batch that reads nothing, so no rush of taps
// can deadlock or leave the two apart.
function addFollow({ db }: Context, follow: Follow) {
  return db.firestore
    .batch()
    .create(db.doc('follows', follow.id), follow)
    .update(db.doc('accounts', follow.followerId), {
      followedIds: FieldValue.arrayUnion(follow.influencerId),
    })
    .commit()
    .catch(ignoring(isAlreadyThere));
}

async function removeFollow(ctx: Context, followerId: string, influencerId: string) {
  await ctx.db.firestore
    .batch()
    .delete(followDoc(ctx, followerId, influencerId))
    .update(ctx.db.doc('accounts', followerId), {
      followedIds: FieldValue.arrayRemove(influencerId),
    })
    .commit();
}

async function recount(ctx: Context, influencerId: string) {
  const changedAt = ctx.clock.now();
  await followerRecount.request(ctx, influencerId);
  return { changedAt };
}

export const follow: Handler<'wardrobes', 'follow'> = async (ctx, member, { influencerId }) => {
  if (influencerId === member.id) throw new Refusal('cannot_follow_self');
  const [influencer, quietWindow] = await Promise.all([
    ctx.db.find('users', influencerId),
    ctx.db.find('quietWindows', influencerId),
  ]);
  if (!influencer) throw new Refusal('not_found');
  if (influencer.role !== 'influencer') throw new Refusal('cannot_be_followed');

  const now = ctx.clock.now();
  await addFollow(ctx, {
    id: idOf(member.id, influencerId),
    followerId: member.id,
    influencerId,
    muted: false,
    seenAt: now,
    joinedAfter: quietWindow?.itemId ?? null,
    createdAt: now,
  });

  // The list is in order of arrival, so of many follows at once just those past the limit go back.
  const account = await ctx.db.find('accounts', member.id);
  if (account?.followedIds.slice(MAX_FOLLOWS).includes(influencerId)) {
    await unfollow(ctx, member, { influencerId });
    throw new Refusal('too_many_follows', { max: MAX_FOLLOWS });
  }
  return recount(ctx, influencerId);
};

export const unfollow: Handler<'wardrobes', 'unfollow'> = async (ctx, member, { influencerId }) => {
  await removeFollow(ctx, member.id, influencerId);
  return recount(ctx, influencerId);
};

export const mute: Handler<'wardrobes', 'mute'> = async (ctx, member, { influencerId, muted }) => {
  const written = await followDoc(ctx, member.id, influencerId)
    .update({ muted })
    .catch(ignoring(isMissing));
  if (!written) throw new Refusal('not_following');
};

export const markSeen: Handler<'wardrobes', 'markSeen'> = async (ctx, { uid }, input) => {
  const seenAt = ctx.clock.now();
  await pMap(
    new Set(input.influencerIds),
    (influencerId) =>
      followDoc(ctx, uid, influencerId).update({ seenAt }).catch(ignoring(isMissing)),
    { concurrency: 25 },
  );
};
