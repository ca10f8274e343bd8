import { DAY } from '@danchu/domain';
import { expect, test } from 'vitest';
import { openShop } from '../support/shop';

test(
  'a sweep with 2,000 orders due, one corrupt, finishes the other 1,999 and reports that one',
  { timeout: 300_000 },
  async () => {
    const shop = openShop();
    shop.expectErrors(/orders\/order700\b/);
    const [{ order }, sellers] = await Promise.all([shop.order('shipped'), shop.members(100)]);
    await shop.db.doc('orders', order.id).delete();
    const orders = Array.from({ length: 2_000 }, (_, index) => ({
      ...order,
      id: `order${index}`,
      sellerId: sellers[index % 100].id,
    }));
    orders[700].itemPrice = 'fifty thousand';
    await shop.insert('orders', orders);

    shop.clock.advance(7 * DAY);
    expect(await shop.backend.sweepEveryMinute()).toEqual({
      handled: 1_999,
      failed: ['orders/order700'],
    });

    expect((await shop.all('orders', { state: 'shipped' })).map(({ id }) => id)).toEqual([
      'order700',
    ]);
    expect(await shop.db.count(shop.db.collection('payouts'))).toBe(1_999);
    expect(await shop.all('jobs', { kind: 'order_deadline' })).toMatchObject([
      { payload: { id: 'order700' }, lastError: expect.stringContaining('does not balance') },
    ]);
  },
);
