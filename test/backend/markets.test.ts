import { after, before, DAY, HOUR, MARKET_LENGTH, MAX_MARKET_PIECES } from '@danchu/domain';
import { forgetMember } from '@danchu/functions/services/markets/forget';
import { Transaction } from 'firebase-admin/firestore';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { announcedMarket, draftMarket } from '../support/markets';
import { unique } from '../support/samples';
import { OPENING_TIME, openShop, refusalOf } from '../support/shop';

const opensAt = after(OPENING_TIME, 10 * HOUR);
const codeOf = async (call: Promise<unknown>) => (await refusalOf(call)).code;

describe('making a market', () => {
  test('its pieces stay hidden until it is announced, and then show newest first', async () => {
    const shop = openShop();
    const { seller, marketId, pieces } = await draftMarket(shop, { opensAt, pieces: [{}, {}, {}] });
    expect(pieces.map((piece) => piece.listed)).toEqual([false, false, false]);

    shop.clock.advance(HOUR);
    await seller.call('wardrobes', 'announceMarket', { marketId });
    const { items } = await shop.signedOut.call('items', 'search', { sort: 'newest' });
    expect(items.map((item) => item.id)).toEqual(pieces.map((piece) => piece.id).reverse());
    expect(items[0]).toMatchObject({ state: 'active', opensAt, listedAt: shop.clock.now() });
  });

  test('it needs a piece, and a time within the next 60 days', async () => {
    const shop = openShop();
    const { seller, marketId, saveAt } = await draftMarket(shop, { opensAt, pieces: [] });
    const announce = () => seller.call('wardrobes', 'announceMarket', { marketId });
    expect(await codeOf(saveAt(OPENING_TIME))).toBe('market_time_passed');
    expect(await codeOf(saveAt(after(OPENING_TIME, 61 * DAY)))).toBe('market_too_far_ahead');
    expect(await codeOf(announce())).toBe('market_empty');

    await shop.item(seller, { marketId });
    shop.clock.set(opensAt);
    expect(await codeOf(announce())).toBe('market_time_passed');
  });

  test('it holds 200 pieces, and deleting one makes room', async () => {
    const shop = openShop();
    const { seller, marketId, pieces } = await draftMarket(shop, { opensAt, pieces: [{}] });
    const copies = Array.from({ length: MAX_MARKET_PIECES - 1 }, () => ({
      ...pieces[0],
      id: unique(),
    }));
    await shop.insert('items', copies);
    await shop.db
      .doc('markets', marketId)
      .update({ itemIds: [...pieces, ...copies].map(({ id }) => id) });

    expect(await refusalOf(shop.item(seller, { marketId }))).toEqual({
      code: 'market_full',
      max: 200,
    });
    await seller.call('items', 'remove', { itemId: pieces[0].id });
    await shop.item(seller, { marketId });
    await seller.call('wardrobes', 'announceMarket', { marketId });
    expect(await shop.all('items', { marketId, listed: true })).toHaveLength(200);
  });

  // The emulator does not count index entries towards the 10 MiB limit on a transaction.
  test.each(['announceMarket', 'dissolveMarket'] as const)(
    '%s writes listedAt, which rewrites the search index, outside its transaction',
    async (action) => {
      const shop = openShop();
      const { seller, marketId, pieces } = await draftMarket(shop, { opensAt, pieces: [{}] });
      const updateSpy = vi.spyOn(Transaction.prototype, 'update');
      onTestFinished(() => updateSpy.mockRestore());

      shop.clock.advance(HOUR);
      await seller.call('wardrobes', action, { marketId });
      const { calls, contexts } = updateSpy.mock;
      const findTransaction = (field: string) =>
        contexts[calls.findIndex(([, fields]) => field in fields)];
      expect(findTransaction('listed')).toBeInstanceOf(Transaction);
      expect(findTransaction('listedAt')).not.toBe(findTransaction('listed'));
      expect((await shop.get('items', pieces[0].id)).listedAt).toEqual(shop.clock.now());
    },
  );

  test('only its owner, an influencer, can touch it', async () => {
    const shop = openShop();
    const [rival, member] = await Promise.all([shop.influencer(), shop.member()]);
    const fields = { title: 'Mine now', opensAt: opensAt.toISOString() };
    expect(await codeOf(member.call('wardrobes', 'saveMarket', { ...fields, id: 'a' }))).toBe(
      'not_allowed',
    );
    const coverKey = shop.photo(member);
    expect(
      await codeOf(rival.call('wardrobes', 'saveMarket', { ...fields, id: 'a', coverKey })),
    ).toBe('photo_not_yours');

    for (const [make, code] of [
      [draftMarket, 'not_found'],
      [announcedMarket, 'not_allowed'],
    ] as const) {
      const { marketId } = await make(shop, { opensAt });
      const attempts = [
        rival.call('wardrobes', 'saveMarket', { ...fields, id: marketId }),
        rival.call('wardrobes', 'announceMarket', { marketId }),
        rival.call('wardrobes', 'callOffMarket', { marketId }),
        rival.call('wardrobes', 'dissolveMarket', { marketId }),
        rival.call('wardrobes', 'marketSales', { marketId }),
        shop.item(rival, { marketId }),
      ];
      expect(await Promise.all(attempts.map(codeOf))).toEqual(attempts.map(() => code));
    }
  });
});

describe('opening', () => {
  test('Buy unlocks at the second, with no job having run', async () => {
    const shop = openShop();
    const buyer = await shop.member();
    const { marketId, pieces } = await announcedMarket(shop, { opensAt });

    shop.clock.set(before(opensAt, 1));
    expect(await codeOf(shop.reserve(buyer, pieces[0]))).toBe('market_not_open');
    shop.clock.set(opensAt);
    expect(await shop.get('orders', await shop.reserve(buyer, pieces[0]))).toMatchObject({
      marketId,
    });
  });

  test('moving it moves the lock on every piece, later ones too', async () => {
    const shop = openShop();
    const { seller, marketId, saveAt } = await announcedMarket(shop, { opensAt });
    expect(await shop.item(seller, { marketId })).toMatchObject({ listed: true, opensAt });

    const later = after(opensAt, DAY);
    await saveAt(later);
    const pieces = await shop.all('items', { marketId });
    expect(pieces.map((piece) => piece.opensAt)).toEqual([later, later, later]);
  });

  test('once open it can be edited but not moved or called off, and once past it takes no pieces', async () => {
    const shop = openShop();
    const { seller, marketId, saveAt } = await announcedMarket(shop, { opensAt });
    shop.clock.set(opensAt);

    await seller.call('wardrobes', 'saveMarket', {
      id: marketId,
      title: 'Open now',
      opensAt: opensAt.toISOString(),
    });
    expect((await shop.get('markets', marketId)).title).toBe('Open now');
    expect(await codeOf(saveAt(after(opensAt, HOUR)))).toBe('market_already_open');
    expect(await codeOf(seller.call('wardrobes', 'callOffMarket', { marketId }))).toBe(
      'market_already_open',
    );
    expect(await codeOf(seller.call('wardrobes', 'dissolveMarket', { marketId }))).toBe(
      'market_still_announced',
    );
    shop.clock.advance(MARKET_LENGTH);
    expect(await codeOf(shop.item(seller, { marketId }))).toBe('market_over');
  });
});

describe('calling a market off', () => {
  test('hides its pieces until it is announced again, and leaves an operator’s hiding alone', async () => {
    const shop = openShop();
    const { seller, marketId, pieces } = await announcedMarket(shop, { opensAt });
    const states = () =>
      Promise.all(pieces.map(async ({ id }) => (await shop.get('items', id)).state));
    await shop.db.doc('items', pieces[1].id).update({ hiddenFor: ['moderation'] });

    await seller.call('wardrobes', 'callOffMarket', { marketId });
    expect(await states()).toEqual(['hidden', 'hidden']);
    expect((await shop.get('markets', marketId)).featured).toBe(false);
    await seller.call('wardrobes', 'announceMarket', { marketId });
    expect(await states()).toEqual(['active', 'hidden']);
  });

  test('dissolving puts the pieces on sale, even after the badge is gone', async () => {
    const shop = openShop();
    const { seller, marketId, pieces } = await announcedMarket(shop, { opensAt });
    await shop.db.doc('users', seller.id).update({ role: 'member' });

    await seller.call('wardrobes', 'callOffMarket', { marketId });
    await seller.call('wardrobes', 'dissolveMarket', { marketId });
    await seller.call('wardrobes', 'dissolveMarket', { marketId });
    expect(await shop.all('markets')).toEqual([]);
    const { order } = await shop.order('paid', { seller, item: pieces[0] });
    expect(order.marketId).toBeNull();
  });
});

describe('Home', () => {
  test('loses a market a day after it opens, while its pieces stay on sale', async () => {
    const shop = openShop();
    const { marketId } = await announcedMarket(shop, { opensAt });
    await shop.passTo(after(opensAt, MARKET_LENGTH - 1));
    expect((await shop.get('markets', marketId)).featured).toBe(true);
    await shop.pass(1);
    expect(await shop.get('markets', marketId)).toMatchObject({
      featured: false,
      state: 'announced',
    });
    expect(await shop.all('items', { state: 'active' })).toHaveLength(2);
  });

  test('loses a suspended influencer’s market until they are reinstated', async () => {
    const shop = openShop();
    const operator = await shop.operator();
    const { seller, marketId } = await announcedMarket(shop, { opensAt });
    const draft = await draftMarket(shop, { opensAt, seller, pieces: [{}] });
    const { orderId } = await shop.order('disputed', { seller });

    await operator.call('admin', 'resolveDispute', {
      orderId,
      outcome: 'refund',
      reason: 'Fake',
      upheldReason: 'counterfeit',
    });
    await shop.settle();
    expect(await shop.all('markets', { featured: true })).toEqual([]);
    expect(
      await codeOf(seller.call('wardrobes', 'announceMarket', { marketId: draft.marketId })),
    ).toBe('seller_suspended');

    await operator.call('admin', 'decideSuspension', {
      sellerId: seller.id,
      outcome: 'reinstate',
      reason: 'Cleared',
    });
    await shop.settle();
    expect(await shop.all('markets', { featured: true })).toMatchObject([{ id: marketId }]);
    expect((await shop.get('items', draft.pieces[0].id)).listed).toBe(false);
  });

  test('loses a revoked influencer’s market', async () => {
    const shop = openShop();
    const operator = await shop.operator();
    const seller = await shop.member();
    const { applicationId } = await seller.call('wardrobes', 'apply', {
      socialHandle: 'seoyun',
      followerClaim: 12_000,
    });
    await operator.call('admin', 'decideApplication', { applicationId, approve: true });
    await announcedMarket(shop, { opensAt, seller });

    await operator.call('admin', 'revokeInfluencer', {
      userId: seller.id,
      reason: 'Sold the handle',
    });
    await shop.settle();
    expect(await shop.all('markets')).toMatchObject([{ featured: false }]);
  });
});

test('forgetting a member removes their markets, reminders and watches, and no one else’s', async () => {
  const shop = openShop();
  const { seller: leaver } = await draftMarket(shop, { opensAt, pieces: [] });
  const { marketId } = await announcedMarket(shop, { opensAt, pieces: [{}] });
  const { item } = await shop.order('pending_payment');
  const stayer = await shop.member();
  for (const member of [leaver, stayer]) {
    await member.call('wardrobes', 'setMarketReminder', { marketId, enabled: true });
    await member.call('wardrobes', 'watchHold', { itemId: item.id });
  }

  await forgetMember(shop.ctx, leaver.id);
  expect(await shop.all('markets')).toMatchObject([{ id: marketId }]);
  expect(await shop.all('marketReminders')).toMatchObject([{ userId: stayer.id }]);
  expect(await shop.all('holdWatches')).toMatchObject([{ userId: stayer.id }]);
});
