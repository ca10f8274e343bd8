import { HOUR } from '@danchu/domain';
import { expect, test } from 'vitest';
import { amountsMoved, balances, noticesOf } from '../support/books';
import { openShop } from '../support/shop';

test('a refund whose answer is lost is not sent again, though the gateway forgets its key', async () => {
  const shop = openShop();
  shop.expectErrors(/did not answer/);
  const { orderId } = await shop.order('refunded');
  shop.gateway.faults.add('key_forgotten');
  shop.gateway.faults.add('answer_lost', { only: 'refund' });
  await shop.settle();
  await shop.pass(HOUR);

  expect(amountsMoved(shop).refunds).toEqual([53_000]);
  expect((await shop.get('orders', orderId)).refund).toBe('sent');
  expect(await balances(shop)).toEqual({});
});

test('a pending refund shows as pending until the gateway finishes it', async () => {
  const shop = openShop();
  const { orderId, buyer } = await shop.order('refunded');
  shop.gateway.faults.add('refund_pending');
  await shop.settle();
  expect((await shop.get('orders', orderId)).refund).toBe('pending');
  expect(await balances(shop)).toEqual({ gateway: 53_000, refundsDue: -53_000 });

  shop.gateway.finishPending();
  await shop.pass(HOUR);
  expect((await shop.get('orders', orderId)).refund).toBe('sent');
  expect(await noticesOf(shop, buyer, 'refund_sent')).toHaveLength(1);
});

test('a refund that keeps being refused reaches the operator, whose retry sends it', async () => {
  const shop = openShop();
  shop.expectErrors(/refused the refund/);
  const [operator] = await Promise.all([shop.operator(), shop.order('refunded')]);
  shop.gateway.faults.add('refund_refused');
  for (let tries = 0; tries < 3; tries += 1) await shop.pass(HOUR);
  const [job] = await shop.all('jobs', { failures: 3 });

  shop.gateway.faults.clear();
  await operator.call('admin', 'retryJob', { jobId: job.id });
  expect(amountsMoved(shop).refunds).toEqual([53_000]);
  expect(await shop.all('operatorLog')).toMatchObject([
    { operatorId: operator.id, action: 'retryJob', outcome: 'done' },
  ]);
});
