import { after, DAY, idOf, MINUTE, SECOND } from '@danchu/domain';
import { defineFanOut } from '@danchu/functions/services/notifications/fanOut';
import { followersOf } from '@danchu/functions/services/wardrobes/followers';
import { newItemJob } from '@danchu/functions/services/wardrobes/newItem';
import { newJob, type JobKind } from '@danchu/functions/workers/jobs';
import { LEASE, runJob } from '@danchu/functions/workers/runJob';
import { describe, expect, test } from 'vitest';
import { selectDataSize } from '../support/dataSize';
import { followInfluencer } from '../support/follows';
import type { Member } from '../support/marketplace';
import { openShop, type Shop } from '../support/shop';

const titlesToldTo = async (shop: Shop, { id }: Member) =>
  (await shop.all('notifications', { userId: id }))
    .sort((a, b) => +a.createdAt - +b.createdAt)
    .map(({ payload }) => payload.title);

function crowdFollows(shop: Shop, influencer: Member, size: number) {
  const follows = Array.from({ length: size }, (_, index) => ({
    id: idOf(`fan${index}`, influencer.id),
    followerId: `fan${index}`,
    influencerId: influencer.id,
    muted: false,
  }));
  return shop.insert('follows', follows);
}

/** Runs the job as a process that dies just after that many batches: it never takes another step. */
const runUntilKilled = (shop: Shop, kind: JobKind, jobId: string, batches: number) =>
  new Promise<void>((killed) => {
    let left = batches;
    const run: JobKind['run'] = (ctx, payload, real) =>
      kind.run(ctx, payload, {
        ...real,
        async checkpoint(cursor, batch) {
          await real.checkpoint(cursor, batch);
          if (--left === 0) await new Promise(() => killed());
        },
      });
    void runJob(shop.ctx, [{ ...kind, run }], jobId);
  });

describe('a new item', () => {
  test('tells each follower who has not muted, in their language', async () => {
    const shop = openShop();
    const [influencer, korean, english, muted, stranger] = await Promise.all([
      shop.influencer({ nickname: '서윤' }),
      shop.member(),
      shop.member({ locale: 'en' }),
      shop.member(),
      shop.member(),
    ]);
    await Promise.all([korean, english, muted].map((fan) => followInfluencer(fan, influencer)));
    await muted.call('wardrobes', 'mute', { influencerId: influencer.id, muted: true });
    const item = await shop.item(influencer, { title: '울 코트' });
    await shop.settle();

    const told = await Promise.all(
      [korean, english, muted, stranger].map((member) => titlesToldTo(shop, member)),
    );
    expect(told).toEqual([['울 코트'], ['울 코트'], [], []]);
    const pushTo = ({ id }: Member) => shop.pushes.filter((push) => push.userId === id);
    expect(pushTo(korean)).toMatchObject([
      { title: '서윤 님의 새 상품', body: '울 코트', path: `/items/${item.id}` },
    ]);
    expect(pushTo(english)).toMatchObject([{ title: 'New in 서윤’s wardrobe' }]);
  });

  test('is followed by 30 quiet minutes, which further items do not prolong', async () => {
    const shop = openShop();
    const [influencer, fan] = await Promise.all([shop.influencer(), shop.member()]);
    await followInfluencer(fan, influencer);
    await shop.item(influencer, { title: 'first' });
    await shop.pass(30 * MINUTE - SECOND);
    await shop.item(influencer, { title: 'quiet' });
    await shop.pass(SECOND);
    await shop.item(influencer, { title: 'next' });
    await shop.settle();

    expect(await titlesToldTo(shop, fan)).toEqual(['first', 'next']);
  });

  test('still reaches, once, someone who follows during the quiet minutes', async () => {
    const shop = openShop();
    const [influencer, early, late] = await Promise.all([
      shop.influencer(),
      shop.member(),
      shop.member(),
    ]);
    await followInfluencer(early, influencer);
    await shop.item(influencer, { title: 'first' });
    await shop.pass(MINUTE);
    await early.call('wardrobes', 'unfollow', { influencerId: influencer.id });
    await Promise.all([followInfluencer(early, influencer), followInfluencer(late, influencer)]);
    for (const title of ['second', 'third']) {
      await shop.item(influencer, { title });
      await shop.pass(MINUTE);
    }

    expect(await titlesToldTo(shop, early)).toEqual(['first']);
    expect(await titlesToldTo(shop, late)).toEqual(['second']);
    expect(shop.pushes).toHaveLength(2);
  });

  test('tells no one if it is gone before the job runs', async () => {
    const shop = openShop();
    const [influencer, fan] = await Promise.all([shop.influencer(), shop.member()]);
    await followInfluencer(fan, influencer);
    const item = await shop.item(influencer);
    await shop.db.doc('items', item.id).delete();
    await shop.settle();

    expect(await titlesToldTo(shop, fan)).toEqual([]);
  });
});

describe('the fan-out', () => {
  const followerCount = selectDataSize({ quick: 4_000, full: 10_000 });

  test(`to ${followerCount} followers, killed midway, ends with one notification each`, async () => {
    const pushedTo: string[] = [];
    const shop = openShop({ push: { send: async (userId) => void pushedTo.push(userId) } });
    const influencer = await shop.influencer();
    const account = await shop.get('accounts', influencer.id);
    const withPhones = Array.from({ length: followerCount / 20 }, (_, index) => `fan${index * 20}`);
    await Promise.all([
      crowdFollows(shop, influencer, followerCount),
      shop.insert(
        'accounts',
        withPhones.map((id) => ({ ...account, id })),
      ),
    ]);
    const notifications = shop.db.collection('notifications');

    const item = await shop.item(influencer);
    expect(await shop.db.count(notifications)).toBe(0);
    const batchCount = followerCount / 1_000;
    await runUntilKilled(shop, newItemJob, idOf(newItemJob.name, item.id), batchCount);
    expect(await shop.db.count(notifications)).toBe(batchCount * 490);
    await shop.pass(LEASE);

    const readers = (await shop.db.list(notifications.select('userId'))).map((row) => row.userId);
    expect(readers).toHaveLength(followerCount);
    expect(new Set(readers).size).toBe(followerCount);
    expect(pushedTo.sort()).toEqual(withPhones.sort());
  });

  test('gives its notifications an expiry time of 90 days', async () => {
    const shop = openShop();
    const influencer = await shop.influencer();
    await crowdFollows(shop, influencer, 1);
    await shop.item(influencer);
    await shop.settle();

    const expiresAt = after(shop.clock.now(), 90 * DAY);
    expect(await shop.all('notifications')).toMatchObject([{ expiresAt }]);
  });

  test('that hangs does not delay a refund', async () => {
    const shop = openShop();
    const [influencer, { orderId, seller }] = await Promise.all([
      shop.influencer(),
      shop.order('paid'),
    ]);
    await crowdFollows(shop, influencer, 500);
    const item = await shop.item(influencer);
    const jobId = idOf(newItemJob.name, item.id);
    await runUntilKilled(shop, newItemJob, jobId, 1);

    await seller.call('orders', 'cancel', { orderId });
    await shop.settle();

    expect(shop.gateway.books().refunds).toMatchObject([{ orderId }]);
    expect(await shop.get('jobs', jobId)).toMatchObject({ lane: 'bulk', running: true });
  });

  test('mails the rest when one address fails, and that one later, each once', async () => {
    const mailedTo: string[] = [];
    const bouncing = new Set<string>();
    const send = async ({ to }: { to: string }) => {
      if (bouncing.delete(to)) throw new Error('Mailbox busy');
      mailedTo.push(to);
    };
    const shop = openShop({ mailer: { send } });
    const [influencer, fans] = await Promise.all([shop.influencer(), shop.members(5)]);
    await Promise.all(fans.map((fan) => followInfluencer(fan, influencer)));
    const [leftOut, ...readers] = fans;
    bouncing.add(readers[1].email);
    const kind = defineFanOut('mailedNews', (ctx) => ({
      ...followersOf(ctx, influencer.id),
      exceptUserId: leftOut.id,
      news: { type: 'bank_account_changed', payload: { bankCode: '088', lastDigits: '1234' } },
      subject: 'once',
    }));

    for (const attempt of ['first', 'repeat']) {
      const job = newJob(kind, attempt, {}, shop.clock.now());
      await shop.insert('jobs', [job]);
      await runJob(shop.ctx, [kind], job.id);
      await shop.settle();
    }

    expect(bouncing.size).toBe(0);
    expect(mailedTo.sort()).toEqual(readers.map(({ email }) => email).sort());
  });
});
