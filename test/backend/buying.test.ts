import { HOLD_TIME, HOUR } from '@danchu/domain';
import { dispatch } from '@danchu/functions/core/dispatch';
import { routers } from '@danchu/functions/routers/index';
import { reserve } from '@danchu/functions/services/orders/reserve';
import { expect, test } from 'vitest';
import { stateOf } from '../support/books';
import { ADDRESS } from '../support/samples';
import { refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();

async function stall(count = 1) {
  const [seller, buyer] = await Promise.all([shop.member(), shop.member()]);
  return { seller, buyer, items: await shop.items(seller, count) };
}

test('of many buyers at once, one gets the item and the rest hear "Just sold"', async () => {
  const {
    items: [item],
  } = await stall();
  const buyers = await shop.members(20);
  const answers = await Promise.all(
    buyers.map((buyer) =>
      shop.reserve(buyer, item).then(
        () => 'held',
        ({ code }) => code,
      ),
    ),
  );

  expect(answers.sort()).toEqual(['held', ...Array(19).fill('just_sold')]);
  expect(await shop.all('orders', { itemId: item.id })).toHaveLength(1);
  expect((await shop.get('items', item.id)).state).toBe('reserved');
});

test('simultaneous buyers on separate function instances get one order between them', async () => {
  const {
    items: [{ id: itemId, price, shippingFee }],
  } = await stall();
  const buyers = await shop.members(10);
  const data = { action: 'reserve', itemId, price, shippingFee };
  const outcomes = await Promise.all(
    buyers.map(({ id: uid }) =>
      dispatch({ ...shop.ctx }, routers, 'orders', { uid }, data).then(
        () => 'held',
        ({ code }) => code,
      ),
    ),
  );

  expect(outcomes.sort()).toEqual(['held', ...Array(9).fill('just_sold')]);
  expect(await shop.all('orders', { itemId })).toHaveLength(1);
});

test('a Buy that waits behind a refused Buy reserves the item', async () => {
  const {
    buyer,
    items: [{ id: itemId, price, shippingFee }],
  } = await stall();
  const user = await shop.get('users', buyer.id);
  const outcomes = await Promise.allSettled([
    reserve(shop.ctx, user, { itemId, price: price - 1_000, shippingFee }),
    reserve(shop.ctx, user, { itemId, price, shippingFee }),
  ]);

  expect(outcomes).toMatchObject([{ reason: { code: 'price_changed' } }, { status: 'fulfilled' }]);
});

test('a second Buy by the same buyer returns the same order, at once or later', async () => {
  const {
    buyer,
    items: [item],
  } = await stall();
  const ids = await Promise.all([shop.reserve(buyer, item), shop.reserve(buyer, item)]);
  expect(new Set([...ids, await shop.reserve(buyer, item)]).size).toBe(1);
});

test('Buy reserves nothing if the price or shipping fee is not what the buyer saw', async () => {
  const {
    buyer,
    items: [item],
  } = await stall();
  const current = { code: 'price_changed', priceWon: 50_000, shippingFeeWon: 3_000 };
  expect(await refusalOf(shop.reserve(buyer, { ...item, price: 40_000 }))).toEqual(current);
  expect(await refusalOf(shop.reserve(buyer, { ...item, shippingFee: 0 }))).toEqual(current);
  expect((await shop.get('items', item.id)).state).toBe('active');
});

test('no one buys their own item, or one that is gone', async () => {
  const {
    seller,
    buyer,
    items: [item],
  } = await stall();
  expect(await refusalOf(shop.reserve(seller, item))).toEqual({ code: 'own_item' });
  expect(await refusalOf(shop.reserve(buyer, { ...item, id: 'gone' }))).toEqual({
    code: 'item_unavailable',
  });
});

test('a hold lasts 15 minutes, and then the item is for sale again', async () => {
  const { orderId, item } = await shop.order('pending_payment');
  await shop.pass(HOLD_TIME - 1);
  expect(await stateOf(shop, orderId)).toBe('pending_payment');
  await shop.pass(1);
  expect(await stateOf(shop, orderId)).toBe('cancelled');
  expect(await shop.get('items', item.id)).toMatchObject({ state: 'active', liveOrder: null });
});

test('a lapsed hold blocks no one and cannot be paid, even before the sweep', async () => {
  const { orderId, item, buyer } = await shop.order('pending_payment');
  shop.clock.advance(HOLD_TIME);
  const nextId = await shop.reserve(await shop.member(), item);

  expect(nextId).not.toBe(orderId);
  expect(await refusalOf(buyer.call('orders', 'pay', { orderId, address: ADDRESS }))).toEqual({
    code: 'hold_ended',
  });
});

test('a buyer holds at most three unpaid items', async () => {
  const { buyer, items } = await stall(4);
  for (const item of items.slice(0, 3)) await shop.reserve(buyer, item);
  expect(await refusalOf(shop.reserve(buyer, items[3]))).toEqual({
    code: 'too_many_holds',
    max: 3,
  });

  shop.clock.advance(HOLD_TIME);
  expect(await stateOf(shop, await shop.reserve(buyer, items[3]))).toBe('pending_payment');
});

test('Buy rests for an hour after five holds end without Pay; a declined card does not count', async () => {
  const {
    buyer,
    items: [item],
  } = await stall();
  const letGo = async () =>
    buyer.call('orders', 'cancel', { orderId: await shop.reserve(buyer, item) });
  for (let holds = 0; holds < 4; holds += 1) await letGo();
  await shop.pay(buyer, await shop.reserve(buyer, item), { outcome: 'decline' });
  await letGo();

  expect(await refusalOf(shop.reserve(buyer, item))).toEqual({
    code: 'buying_paused',
    minutes: 60,
  });
  shop.clock.advance(HOUR);
  expect(await stateOf(shop, await shop.reserve(buyer, item))).toBe('pending_payment');
});

test('an order keeps the listing as it was bought', async () => {
  const { orderId, item } = await shop.order('paid');
  await shop.db.doc('items', item.id).update({ description: '하자 있음' });
  expect((await shop.get('orders', orderId)).listing.description).toBe(item.description);
  expect((await shop.get('items', item.id)).state).toBe('sold');
});
