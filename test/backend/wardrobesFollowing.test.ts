import { DAY, HOUR, idOf, MAX_FOLLOWS, MINUTE } from '@danchu/domain';
import { newNotification } from '@danchu/functions/services/notifications/notify';
import { forgetMember } from '@danchu/functions/services/wardrobes/forget';
import { describe, expect, test } from 'vitest';
import { selectDataSize } from '../support/dataSize';
import { followInfluencer } from '../support/follows';
import type { Member } from '../support/marketplace';
import { openShop, refusalOf, sharedShop } from '../support/shop';

const unfollow = (fan: Member, { id }: { id: string }) =>
  fan.call('wardrobes', 'unfollow', { influencerId: id });

describe('following', () => {
  const shop = sharedShop();
  const followOf = (fan: Member, influencer: Member) =>
    shop.db.find('follows', idOf(fan.id, influencer.id));
  const followedBy = async (fan: Member) => (await shop.get('accounts', fan.id)).followedIds;
  const countOf = async ({ id }: Member) => (await shop.get('users', id)).followerCount;

  test('is refused for yourself, a plain member, no one, and signed out', async () => {
    const [influencer, member] = await Promise.all([shop.influencer(), shop.member()]);
    const refusals = await Promise.all([
      refusalOf(followInfluencer(influencer, influencer)),
      refusalOf(followInfluencer(influencer, member)),
      refusalOf(followInfluencer(member, { id: 'nobody' })),
      refusalOf(followInfluencer(shop.signedOut, influencer)),
    ]);
    expect(refusals.map(({ code }) => code)).toEqual([
      'cannot_follow_self',
      'cannot_be_followed',
      'not_found',
      'sign_in_required',
    ]);
  });

  test('a repeat changes nothing, and keeps the mute', async () => {
    const [influencer, fan] = await Promise.all([shop.influencer(), shop.member()]);
    const mute = () => fan.call('wardrobes', 'mute', { influencerId: influencer.id, muted: true });
    expect(await refusalOf(mute())).toEqual({ code: 'not_following' });
    await followInfluencer(fan, influencer);
    await mute();
    const before = await followOf(fan, influencer);

    shop.clock.advance(MINUTE);
    await followInfluencer(fan, influencer);

    expect(await followOf(fan, influencer)).toEqual({ ...before, muted: true });
    expect(await followedBy(fan)).toEqual([influencer.id]);
  });

  test('someone who lost the badge can still be unfollowed', async () => {
    const [influencer, fan] = await Promise.all([shop.influencer(), shop.member()]);
    await followInfluencer(fan, influencer);
    await shop.db.doc('users', influencer.id).update({ role: 'member', verified: null });
    await unfollow(fan, influencer);
    await unfollow(fan, influencer);

    expect(await followOf(fan, influencer)).toBeUndefined();
    expect(await followedBy(fan)).toEqual([]);
  });

  test('stops at exactly 500, however many are tapped at once', async () => {
    const fan = await shop.member();
    const influencers = await Promise.all(Array.from({ length: 5 }, () => shop.influencer()));
    const followedIds = Array.from({ length: MAX_FOLLOWS - 2 }, (_, index) => `earlier${index}`);
    await shop.db.doc('accounts', fan.id).update({ followedIds });

    const results = await Promise.allSettled(
      influencers.map((each) => followInfluencer(fan, each)),
    );

    expect(
      results.flatMap((result) => (result.status === 'rejected' ? [result.reason] : [])),
    ).toMatchObject(Array(3).fill({ code: 'too_many_follows', values: { max: 500 } }));
    const follows = await shop.all('follows', { followerId: fan.id });
    expect(follows.map((each) => each.influencerId).sort()).toEqual(
      (await followedBy(fan)).slice(MAX_FOLLOWS - 2).sort(),
    );
    await expect(followInfluencer(fan, { id: follows[0].influencerId })).resolves.toEqual({
      changedAt: shop.clock.now(),
    });
  });

  test('after 200 concurrent follows, unfollows and repeats, the count is exact', async () => {
    const [influencer, fans] = await Promise.all([shop.influencer(), shop.members(200)]);
    const habits = [
      (fan: Member) => followInfluencer(fan, influencer),
      (fan: Member) =>
        Promise.all([followInfluencer(fan, influencer), followInfluencer(fan, influencer)]),
      (fan: Member) => followInfluencer(fan, influencer).then(() => unfollow(fan, influencer)),
      (fan: Member) => Promise.all([followInfluencer(fan, influencer), unfollow(fan, influencer)]),
    ];
    await followInfluencer(fans[0], influencer);
    await Promise.all([...fans.map((fan, index) => habits[index % 4](fan)), shop.settle()]);
    await shop.pass(MINUTE);

    const follows = await shop.all('follows', { influencerId: influencer.id });
    const following = new Set(follows.map(({ followerId }) => followerId));
    const accounts = await shop.db.findAll(
      'accounts',
      fans.map(({ id }) => id),
    );
    const followersWith = (habit: number) =>
      fans.filter(({ id }, index) => index % 4 === habit && following.has(id)).length;
    expect([0, 1, 2].map(followersWith)).toEqual([50, 50, 0]);
    expect(
      new Set(accounts.filter((each) => each.followedIds.length > 0).map(({ id }) => id)),
    ).toEqual(following);
    expect(await countOf(influencer)).toBe(following.size);
  });

  test('looking marks only those wardrobes as seen', async () => {
    const [seen, unseen, fan] = await Promise.all([
      shop.influencer(),
      shop.influencer(),
      shop.member(),
    ]);
    await Promise.all([followInfluencer(fan, seen), followInfluencer(fan, unseen)]);
    const followedAt = shop.clock.now();
    shop.clock.advance(HOUR);

    await fan.call('wardrobes', 'markSeen', { influencerIds: [seen.id, 'notFollowed'] });

    expect((await followOf(fan, seen))?.seenAt).toEqual(shop.clock.now());
    expect((await followOf(fan, unseen))?.seenAt).toEqual(followedAt);
    expect(await shop.all('follows', { followerId: fan.id })).toHaveLength(2);
  });

  test('forgetting a member ends their follows both ways, and can be repeated', async () => {
    const [leaver, idol, fan] = await Promise.all([
      shop.influencer(),
      shop.influencer(),
      shop.member(),
    ]);
    await Promise.all([
      followInfluencer(leaver, idol),
      followInfluencer(fan, leaver),
      followInfluencer(fan, idol),
    ]);
    await shop.pass(MINUTE);

    await forgetMember(shop.ctx, leaver.id);
    await forgetMember(shop.ctx, leaver.id);
    await shop.pass(MINUTE);

    expect(await followedBy(fan)).toEqual([idol.id]);
    expect(await followOf(fan, leaver)).toBeUndefined();
    expect(await countOf(idol)).toBe(1);
    expect(await shop.db.find('followerHistory', leaver.id)).toBeUndefined();
  });
});

test('the history keeps the last follower figure of each Seoul day', async () => {
  const shop = openShop();
  const [influencer, fans] = await Promise.all([shop.influencer(), shop.members(3)]);
  shop.clock.set('2026-05-11T23:57:00+09:00');
  for (const fan of fans) {
    await followInfluencer(fan, influencer);
    await shop.pass(MINUTE);
    if (fan === fans[1]) shop.clock.advance(HOUR);
  }
  shop.clock.advance(2 * DAY);
  await unfollow(fans[0], influencer);
  await shop.settle();

  expect((await shop.get('followerHistory', influencer.id)).counts).toEqual({
    '2026-05-11': 2,
    '2026-05-12': 3,
    '2026-05-14': 2,
  });
});

describe('marking notifications read', () => {
  const shop = sharedShop();
  const NEW_ITEM = {
    type: 'new_item',
    payload: { itemId: 'coat', title: '코트', nickname: '서윤', photoKey: null },
  } as const;
  const PAYOUT = {
    type: 'payout_sent',
    payload: { orderId: 'order', title: '코트', amount: 50_000 },
  } as const;

  async function receive(reader: Member, news: typeof NEW_ITEM | typeof PAYOUT, count: number) {
    const notifications = Array.from({ length: count }, (_, index) =>
      newNotification(reader.id, news, `subject${index}`, shop.clock.now()),
    );
    await shop.insert('notifications', notifications);
    return notifications;
  }
  const unreadOf = ({ id }: Member) =>
    shop.db.count(
      shop.db.collection('notifications').where('userId', '==', id).where('read', '==', false),
    );

  const unreadCount = selectDataSize({ quick: 1_100, full: 5_000 });

  test(`${unreadCount} are marked in one call, by topic or all together, and no one else’s`, async () => {
    const [reader, other] = await shop.members(2);
    await Promise.all([
      receive(reader, NEW_ITEM, unreadCount),
      receive(reader, PAYOUT, 3),
      receive(other, NEW_ITEM, 1),
    ]);

    await reader.call('wardrobes', 'markAllRead', { topic: 'following' });
    expect(await unreadOf(reader)).toBe(3);
    await reader.call('wardrobes', 'markAllRead', {});
    expect([await unreadOf(reader), await unreadOf(other)]).toEqual([0, 1]);
  });
});
