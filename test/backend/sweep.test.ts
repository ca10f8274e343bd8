import { DAY } from '@danchu/domain';
import { expect, test } from 'vitest';
import { selectDataSize } from '../support/dataSize';
import { openShop } from '../support/shop';

const ORDER_COUNT = selectDataSize({ quick: 450, full: 2_000 });

test(
  `a sweep with ${ORDER_COUNT} orders due, one corrupt, finishes the others and reports that one`,
  { timeout: 300_000 },
  async () => {
    const shop = openShop();
    shop.expectErrors(/orders\/order70\b/);
    const [{ order }, sellers] = await Promise.all([
      shop.order('shipped'),
      shop.members(ORDER_COUNT / 25),
    ]);
    await shop.db.doc('orders', order.id).delete();
    const orders = Array.from({ length: ORDER_COUNT }, (_, index) => ({
      ...order,
      id: `order${index}`,
      sellerId: sellers[index % sellers.length].id,
    }));
    orders[70].itemPrice = 'fifty thousand';
    await shop.insert('orders', orders);

    shop.clock.advance(7 * DAY);
    expect(await shop.backend.sweepEveryMinute()).toEqual({
      handled: ORDER_COUNT - 1,
      failed: ['orders/order70'],
    });

    expect((await shop.all('orders', { state: 'shipped' })).map(({ id }) => id)).toEqual([
      'order70',
    ]);
    expect(await shop.db.count(shop.db.collection('payouts'))).toBe(ORDER_COUNT - 1);
    expect(await shop.all('jobs', { kind: 'order_deadline' })).toMatchObject([
      { payload: { id: 'order70' }, lastError: expect.stringContaining('does not balance') },
    ]);
  },
);
