import { openMarketSoon, seedDemo, seedOperator } from '@danchu/dev/src/seed';
import type { Stage } from '@danchu/dev/src/seeding/stage';
import { CATEGORIES, isTrustedSeller, marketPhase, MINUTE, ORDER_STATES } from '@danchu/domain';
import { expect, test, vi } from 'vitest';
import { OPENING_TIME, openShop, type Shop } from '../support/shop';

vi.mock('@danchu/dev/src/pictures');

const stageOn = (shop: Shop): Stage => ({
  ctx: shop.ctx,
  clock: shop.clock,
  callAs: (uid) => shop.callAs(uid),
  upload: async (id) => shop.photo({ id }),
  settlePayment: (payUrl) => shop.settlePayment(payUrl),
  deliverParcel: async (parcel) => shop.carriers.mark(parcel, 'delivered'),
  settle: () => shop.settle(),
});

test('the demo is a living shop, even when seeded just after midnight on a holiday', async () => {
  const shop = openShop();
  shop.clock.set('2026-09-26T00:10:00+09:00');
  await seedDemo(stageOn(shop));
  const now = shop.clock.now();

  const onSale = await shop.all('items', { state: 'active' });
  expect(onSale.length).toBeGreaterThanOrEqual(55);
  expect(new Set(onSale.map(({ category }) => category))).toEqual(new Set(CATEGORIES));

  const orders = await shop.all('orders', { buyerId: 'buyer' });
  expect(new Set(orders.map(({ state }) => state))).toEqual(new Set(ORDER_STATES));
  const payouts = await shop.all('payouts', { sellerId: 'seller' });
  expect(payouts.map(({ state }) => state).sort()).toEqual(['held', 'scheduled', 'sent']);

  const phases = (await shop.all('markets')).map((market) => marketPhase(market, now));
  expect(phases.sort()).toEqual(['coming', 'live', 'past']);
  const draws = await shop.all('draws');
  expect(draws.map(({ state }) => state).sort()).toEqual(['drawn', 'open', 'scheduled']);
  expect(isTrustedSeller((await shop.get('users', 'euljiro')).record, now)).toBe(true);
});

test('a market can be opened in 60 seconds, again and again, in an empty shop too', async () => {
  const shop = openShop();
  await seedOperator(stageOn(shop));
  await openMarketSoon(stageOn(shop));
  await openMarketSoon(stageOn(shop));

  const announced = { state: 'announced', opensAt: new Date(+OPENING_TIME + MINUTE) };
  expect(await shop.all('markets')).toMatchObject([announced, announced]);
  expect(await shop.all('items', { listed: true })).toHaveLength(12);
});
