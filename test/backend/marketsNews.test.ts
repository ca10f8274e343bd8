import { after, before, DAY, HOUR, MINUTE, SECOND } from '@danchu/domain';
import { describe, expect, test } from 'vitest';
import type { Member } from '../support/marketplace';
import { announcedMarket, draftMarket } from '../support/markets';
import { OPENING_TIME, openShop, refusalOf, type Shop } from '../support/shop';

const opensAt = after(OPENING_TIME, 10 * HOUR);

const newsFor = async (shop: Shop, { id }: Member) =>
  (await shop.all('notifications', { userId: id })).map(({ type }) => type).sort();

async function waitingForMarket() {
  const shop = openShop();
  const [fan, market] = await Promise.all([
    shop.member({ locale: 'en' }),
    announcedMarket(shop, { opensAt, pieces: [{}] }),
  ]);
  const remind = (enabled: boolean, member = fan) =>
    member.call('wardrobes', 'setMarketReminder', { marketId: market.marketId, enabled });
  await remind(true);
  return { shop, fan, remind, ...market };
}

test('followers hear of a market once, when it is announced, and not of its pieces', async () => {
  const shop = openShop();
  const [seller, follower] = await Promise.all([shop.influencer(), shop.member()]);
  await follower.call('wardrobes', 'follow', { influencerId: seller.id });
  const { marketId } = await draftMarket(shop, { opensAt, seller });
  await shop.settle();
  expect(await newsFor(shop, follower)).toEqual([]);

  for (const action of [
    'announceMarket',
    'announceMarket',
    'callOffMarket',
    'announceMarket',
  ] as const) {
    await seller.call('wardrobes', action, { marketId });
    await shop.settle();
  }
  await shop.passTo(opensAt);
  expect(await newsFor(shop, follower)).toEqual(['market_announced']);
});

describe('Remind me', () => {
  test('reminds once, ten minutes before, by mail too', async () => {
    const { shop, fan, remind, marketId } = await waitingForMarket();
    await remind(true);
    await shop.passTo(before(opensAt, 10 * MINUTE + SECOND));
    expect(await newsFor(shop, fan)).toEqual([]);

    await shop.pass(SECOND);
    expect(await newsFor(shop, fan)).toEqual(['market_reminder']);
    await remind(false);
    await remind(true);
    await shop.pass(HOUR);
    expect(shop.mailsTo(fan)).toHaveLength(1);
    expect(shop.mailsTo(fan)[0].text).toContain('May 11, 20:00 Seoul time');
    expect(shop.mailsTo(fan)[0].text).toContain(`/markets/${marketId}`);
  });

  test('can be taken back', async () => {
    const { shop, fan, remind } = await waitingForMarket();
    await remind(false);
    await shop.passTo(opensAt);
    expect(await newsFor(shop, fan)).toEqual([]);
  });

  test('reminds at once in the last ten minutes, and is refused after the opening', async () => {
    const { shop, remind } = await waitingForMarket();
    const [late, tooLate] = await shop.members(2);
    await shop.passTo(before(opensAt, 5 * MINUTE));
    await remind(true, late);
    await shop.passTo(opensAt);
    expect(shop.mailsTo(late)).toHaveLength(1);
    expect(await refusalOf(remind(true, tooLate))).toEqual({ code: 'market_already_open' });
  });

  test.each([
    ['later', DAY],
    ['earlier', -5 * HOUR],
  ])('follows a market that is moved %s', async (_, shift) => {
    const { shop, fan, saveAt } = await waitingForMarket();
    const newTime = after(opensAt, shift);
    await saveAt(newTime);
    await shop.settle();
    await saveAt(newTime);
    await shop.passTo(before(newTime, 11 * MINUTE));
    expect(await newsFor(shop, fan)).toEqual(['market_moved']);

    await shop.pass(MINUTE);
    expect(await newsFor(shop, fan)).toEqual(['market_moved', 'market_reminder']);
    await shop.pass(DAY);
    expect(shop.mailsTo(fan)).toHaveLength(2);
  });

  test('gives way to news of a calling-off, even if the market is deleted straight after', async () => {
    const { shop, fan, seller, marketId } = await waitingForMarket();
    await seller.call('wardrobes', 'callOffMarket', { marketId });
    await seller.call('wardrobes', 'dissolveMarket', { marketId });
    await shop.passTo(opensAt);
    expect(await newsFor(shop, fan)).toEqual(['market_called_off']);
  });

  test('does not let on that a draft exists', async () => {
    const shop = openShop();
    const { marketId } = await draftMarket(shop, { opensAt, pieces: [] });
    const asking = (await shop.member()).call('wardrobes', 'setMarketReminder', {
      marketId,
      enabled: true,
    });
    expect(await refusalOf(asking)).toEqual({ code: 'not_found' });
  });
});

describe('watching a hold', () => {
  async function missedItem() {
    const shop = openShop();
    const [watcher, held] = await Promise.all([shop.member(), shop.order('pending_payment')]);
    const watch = () => watcher.call('wardrobes', 'watchHold', { itemId: held.item.id });
    return { shop, watcher, watch, ...held };
  }

  test('tells the watcher when the hold runs out', async () => {
    const { shop, watcher, watch } = await missedItem();
    expect(await watch()).toEqual({ state: 'reserved' });
    await watch();
    await shop.pass(15 * MINUTE);
    expect(await newsFor(shop, watcher)).toEqual(['item_back_on_sale']);
  });

  test('says nothing when the buyer pays', async () => {
    const { shop, watcher, watch, buyer, orderId } = await missedItem();
    await watch();
    await shop.pay(buyer, orderId);
    await shop.pass(15 * MINUTE);
    expect(await newsFor(shop, watcher)).toEqual([]);
    expect(await watch()).toEqual({ state: 'sold' });
  });

  test('waits on the next hold if another buyer was quicker than the news', async () => {
    const { shop, watcher, watch, buyer, orderId, item } = await missedItem();
    await watch();
    await buyer.call('orders', 'cancel', { orderId });
    await shop.reserve(await shop.member(), item);
    await shop.settle();
    expect(await newsFor(shop, watcher)).toEqual([]);
    await shop.pass(15 * MINUTE);
    expect(await newsFor(shop, watcher)).toEqual(['item_back_on_sale']);
  });

  test('answers that the item is back if the hold has lapsed already', async () => {
    const { shop, watch, buyer, orderId } = await missedItem();
    await buyer.call('orders', 'cancel', { orderId });
    expect(await watch()).toEqual({ state: 'active' });
    expect(await shop.all('holdWatches')).toEqual([]);
  });
});
