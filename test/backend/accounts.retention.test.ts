import { DAY } from '@danchu/domain';
import { addressRetentionSweep } from '@danchu/functions/services/accounts/addressRetention';
import { runSweep } from '@danchu/functions/workers/sweep';
import { expect, test } from 'vitest';
import { ADDRESS } from '../support/samples';
import { openShop, type Shop } from '../support/shop';

// A shop opens on 2026-05-11.
function runSweepOn(shop: Shop, day: string) {
  shop.clock.set(`${day}T10:00:00+09:00`);
  return runSweep(shop.ctx, addressRetentionSweep);
}

test('an order loses its addresses, and nothing else, five years after its payout', async () => {
  const shop = openShop();
  const { orderId } = await shop.order('confirmed');
  await shop.db.doc('orders', orderId).update({ itemReturn: { address: ADDRESS } });
  await shop.pass(10 * DAY);
  const order = await shop.get('orders', orderId);

  await runSweepOn(shop, '2031-05-21');
  expect(await shop.get('orders', orderId)).toEqual(order);
  await runSweepOn(shop, '2031-05-23');
  expect(await shop.get('orders', orderId)).toEqual({
    ...order,
    addressSnapshot: null,
    itemReturn: { address: null },
  });
});

test('an order whose payment was declined is swept once', async () => {
  const shop = openShop();
  const { orderId, buyer } = await shop.order('pending_payment');
  await shop.pay(buyer, orderId, { outcome: 'decline' });

  expect(await runSweepOn(shop, '2031-05-13')).toMatchObject({ handled: 1 });
  expect(await runSweepOn(shop, '2031-05-14')).toMatchObject({ handled: 0 });
});

test.each([
  ['that is still open', 'disputed'],
  ['with an unsent payout', 'confirmed'],
  ['with a pending refund', 'refunded'],
])('an order %s keeps its address', async (_description, state) => {
  const shop = openShop();
  const { orderId, order } = await shop.order(state);

  await runSweepOn(shop, '2040-01-01');
  expect(await shop.get('orders', orderId)).toEqual(order);
});
