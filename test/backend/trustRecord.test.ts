import { DAY, HOUR, isTrustedSeller, MINUTE, type Order } from '@danchu/domain';
import { transact } from '@danchu/functions/core/transaction';
import { readHolidays } from '@danchu/functions/services/holidays/table';
import { recordOrderChange } from '@danchu/functions/services/trust/record';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { newParcel } from '../support/samples';
import { openShop, type Shop } from '../support/shop';

const seoulDay = (time: number) => new Date(time + 9 * HOUR);

/** The record worked out from the orders alone, by other means than the product's. */
function recompute(orders: Order[], holidays: object) {
  const startOf = (order: Order) =>
    order.timeline.findLast(({ event }) => ['pay', 'resume'].includes(event))!.happenedAt.getTime();
  const endOf = (order: Order) => order.timeline.at(-1)!;

  function isLate(order: Order, at: Date) {
    const today = seoulDay(at.getTime()).toISOString().slice(0, 10);
    let businessDays = 0;
    for (let time = startOf(order) + DAY; ; time += DAY) {
      const day = seoulDay(time).toISOString().slice(0, 10);
      if (day >= today) break;
      if (seoulDay(time).getUTCDay() % 6 !== 0 && !(day in holidays)) businessDays += 1;
    }
    return businessDays >= 2 && at.getTime() - startOf(order) >= 72 * HOUR;
  }

  const shipped = orders.filter((order) => order.shippedAt);
  const late = shipped.filter((order) => isLate(order, order.shippedAt!));
  const sold = orders.filter(({ state }) => state === 'confirmed');
  const blamed = orders.filter(
    (order) => order.state === 'refunded' && (order.shippedAt || !order.cancelAskedAt),
  );
  const refunded = blamed.filter((order) => endOf(order).event === 'refund');
  const dropped = blamed.filter((order) => {
    const { event, happenedAt } = endOf(order);
    return event === 'buyer_cancel' ? isLate(order, happenedAt) : event !== 'refund';
  });

  const parcelsByDaysToShip: Record<number, number> = {};
  for (const order of shipped) {
    const days = Math.ceil((order.shippedAt!.getTime() - startOf(order)) / DAY) || 1;
    parcelsByDaysToShip[days] = (parcelsByDaysToShip[days] ?? 0) + 1;
  }

  const lastByBuyer = new Map<string, string>();
  for (const order of orders.toSorted((a, b) => +endOf(a).happenedAt - +endOf(b).happenedAt)) {
    if (refunded.includes(order)) lastByBuyer.set(order.buyerId, 'refunded');
    else if (dropped.includes(order)) lastByBuyer.set(order.buyerId, 'late');
    else if (!sold.includes(order)) continue;
    else if (late.includes(order)) lastByBuyer.set(order.buyerId, 'late');
    else if (order.itemPrice >= 10_000) lastByBuyer.set(order.buyerId, 'smooth');
  }
  const buyers = (kind: string) => [...lastByBuyer.values()].filter((it) => it === kind).length;

  return {
    completedSales: sold.length,
    distinctBuyers: new Set(sold.map(({ buyerId }) => buyerId)).size,
    shippedOnTime: shipped.length - late.length,
    shippedLate: late.length,
    neverShipped: dropped.length,
    disputeRefunds: refunded.length,
    parcelsByDaysToShip,
    recentBuyers: { smooth: buyers('smooth'), late: buyers('late'), refunded: buyers('refunded') },
  };
}

const story = fc.record({
  buyer: fc.nat(2),
  price: fc.constantFrom(50_000, 50_000, 5_000),
  prelude: fc.constantFrom('none', 'none', 'asks to cancel', 'disputes and withdraws'),
  hours: fc.constantFrom(1, 30, 73, 100, 150),
  ending: fc.constantFrom(
    'confirm',
    'confirm',
    'auto-confirm',
    'refund',
    'buyer cancels',
    'seller cancels',
    'auto-refund',
  ),
});

type Story = typeof story extends fc.Arbitrary<infer S> ? S : never;
type Scene = Awaited<ReturnType<Shop['order']>>;

/** Takes a paid order to its end, with every call made twice. */
async function play(shop: Shop, { orderId, buyer, seller }: Scene, story: Story) {
  const twice = async (who: Scene['buyer'], action: any, fields = {}) => {
    await who.call('orders', action, { orderId, ...fields });
    await who.call('orders', action, { orderId, ...fields });
  };
  if (story.prelude === 'asks to cancel') await twice(buyer, 'askToCancel');
  if (story.prelude === 'disputes and withdraws') {
    await twice(buyer, 'dispute', { reason: 'other' });
    shop.clock.advance(5 * DAY);
    await twice(buyer, 'withdrawDispute');
  }
  const { ending } = story;
  shop.clock.advance(Math.max(story.hours, ending === 'buyer cancels' ? 73 : 0) * HOUR);

  if (ending === 'buyer cancels') return twice(buyer, 'cancel');
  if (ending === 'seller cancels') return twice(seller, 'cancel');
  if (ending !== 'auto-refund') await twice(seller, 'ship', newParcel());
  if (ending === 'confirm') return twice(buyer, 'confirm');
  if (ending === 'refund') {
    await twice(buyer, 'dispute', { reason: 'not_as_described' });
    return twice(seller, 'acceptRefund');
  }
  shop.clock.advance(7 * DAY);
  await shop.backend.sweepEveryMinute();
  await shop.backend.sweepEveryMinute();
}

test('the stored record equals one recomputed from the orders, with every event repeated', async () => {
  const shop = openShop();
  const [buyers, holidays] = await Promise.all([shop.members(3), readHolidays(shop.db)]);

  await fc.assert(
    fc.asyncProperty(fc.array(story, { minLength: 4, maxLength: 7 }), async (stories) => {
      const seller = await shop.member();
      for (const story of stories) {
        const buyer = buyers[story.buyer]!;
        const item = { price: story.price };
        await play(shop, await shop.order('paid', { buyer, seller, item }), story);
      }
      await shop.backend.runDueJobs();

      const { record } = await shop.get('users', seller.id);
      const expected = recompute(await shop.all('orders', { sellerId: seller.id }), holidays);
      expect(record).toEqual({ ...record, ...expected });
    }),
    { seed: 3, numRuns: Number(process.env.RECORD_RUNS ?? 4), endOnFailure: true },
  );
});

test('friends cannot farm the Trusted seller mark; different buyers earn it, lose it and restore it', async () => {
  const shop = openShop();
  const { order: shipped, seller } = await shop.order('shipped');

  async function end(buyerIds: string[], event: 'confirm' | 'refund', itemPrice = 50_000) {
    for (const buyerId of buyerIds) {
      shop.clock.advance(MINUTE);
      const before = { ...shipped, buyerId, itemPrice };
      const entry = { event, by: 'buyer', happenedAt: shop.clock.now() } as const;
      const state = event === 'confirm' ? 'confirmed' : 'refunded';
      const after: Order = { ...before, state, timeline: [...before.timeline, entry] };
      await transact(shop.ctx, (tx) => recordOrderChange(tx, before, after));
    }
    await shop.backend.runDueJobs();
  }
  const people = (name: string, count: number) => [...Array(count).keys()].map((n) => name + n);
  const record = async () => (await shop.get('users', seller.id)).record;
  const isTrusted = async () => isTrustedSeller(await record(), shop.clock.now());
  const friends = people('friend', 3);

  await end([...friends, ...friends, ...friends, ...friends], 'confirm');
  await end(people('penny', 7), 'confirm', 1_000);
  shop.clock.advance(30 * DAY);
  expect(await record()).toMatchObject({ completedSales: 19, distinctBuyers: 10 });
  expect(await isTrusted()).toBe(false);

  await end(people('stranger', 7), 'confirm');
  expect(await isTrusted()).toBe(true);

  await end(people('wronged', 2), 'refund');
  await end([...friends, ...friends], 'confirm');
  expect(await isTrusted()).toBe(false);

  await end(people('later', 16), 'confirm');
  expect((await record()).recentBuyers).toEqual({ smooth: 19, late: 0, refunded: 1 });
  expect(await isTrusted()).toBe(true);
});
