import { ORDER_STATES } from '@danchu/domain';
import { expect, test } from 'vitest';
import { openShop } from '../support/shop';

test('shops share no data', async () => {
  const [first, second] = [openShop(), openShop()];
  await first.insert('likes', [{ id: 'one' }]);
  await first.newcomer('same@danchu.test');
  await second.newcomer('same@danchu.test');
  await first.settle();
  expect(await first.all('likes')).toHaveLength(1);
  expect(await second.all('likes')).toEqual([]);
});

test('a logged error fails the test unless it was expected', () => {
  const shop = openShop();
  shop.ctx.log.error('Job failed', { jobId: 'one' });
  expect(() => shop.checkLog()).toThrow(/Job failed/);

  shop.expectErrors(/Job failed/);
  shop.ctx.log.error('Job failed', { jobId: 'two' });
  expect(() => shop.checkLog()).not.toThrow();
});

test('an order taken to any state stays there once its jobs have run', async () => {
  const shop = openShop();
  await Promise.all(ORDER_STATES.map((state) => shop.order(state)));
  await shop.settle();
  const states = (await shop.all('orders')).map((order) => order.state);
  expect(states.sort()).toEqual([...ORDER_STATES].sort());
});
