import { DECLINE_MESSAGE } from '@danchu/dev/src/standIns/gateway/gateway';
import { DAY, HOLD_TIME, MINUTE } from '@danchu/domain';
import { expect, test } from 'vitest';
import { amountsMoved, balances, stateOf } from '../support/books';
import { createCoupon, createPromotion } from '../support/promotions';
import { ADDRESS } from '../support/samples';
import { openShop, refusalOf } from '../support/shop';

async function buyerWithCoupon(promotion) {
  const shop = openShop();
  const buyer = await shop.member();
  const couponId = await createCoupon(shop, buyer, promotion);
  const tapPay = ({ orderId }) =>
    buyer.call('orders', 'pay', { orderId, address: ADDRESS, couponId });
  return { shop, buyer, couponId, tapPay };
}

test('a declined card cancels the order with the gateway’s message, and the coupon works next time', async () => {
  const { shop, buyer, couponId } = await buyerWithCoupon({ value: 5_000 });
  const { orderId, item, seller } = await shop.order('pending_payment', {
    buyer,
    item: { shippingFee: 0 },
  });
  await shop.pay(buyer, orderId, { couponId, outcome: 'decline' });

  const declined = await shop.get('orders', orderId);
  expect([declined.state, declined.timeline.at(-1).note]).toEqual([
    'cancelled',
    DECLINE_MESSAGE.ko,
  ]);
  await shop.order('paid', { buyer, seller, item, couponId });
  expect(amountsMoved(shop).charges).toEqual([45_000]);
});

test('₩100,000 + ₩3,000 with 20% off: the buyer pays ₩83,000 and the seller gets ₩98,000', async () => {
  const { shop, buyer, couponId } = await buyerWithCoupon({ value: 20, valueType: 'percent' });
  await shop.order('confirmed', { buyer, couponId, item: { price: 100_000 } });
  await shop.pass(DAY);

  expect(amountsMoved(shop)).toEqual({ charges: [83_000], refunds: [], transfers: [98_000] });
  expect(await balances(shop)).toEqual({ gateway: -15_000, promotions: 20_000, fees: -5_000 });
});

test('a coupon serves one order at a time, once, and only its owner', async () => {
  const { shop, buyer, couponId, tapPay } = await buyerWithCoupon({ value: 5_000 });
  const first = await shop.order('pending_payment', { buyer });
  const second = await shop.order('pending_payment', { buyer });
  expect(await refusalOf(shop.order('paid', { couponId }))).toEqual({ code: 'coupon_unusable' });

  const { payUrl } = await tapPay(first);
  expect(await refusalOf(tapPay(second))).toEqual({ code: 'coupon_in_use' });
  await shop.settlePayment(payUrl);
  expect(await refusalOf(tapPay(second))).toEqual({ code: 'coupon_unusable' });
});

test('a coupon comes back when its hold lapses or its order is refunded, and ends with its promotion', async () => {
  const { shop, buyer, couponId, tapPay } = await buyerWithCoupon({ value: 5_000 });
  await tapPay(await shop.order('pending_payment', { buyer }));
  await shop.pass(HOLD_TIME);
  await shop.order('refunded', { buyer, couponId });
  await shop.settle();

  expect(await shop.get('coupons', couponId)).toMatchObject({
    lockedOrderId: null,
    usedOrderId: null,
  });
  expect(amountsMoved(shop).refunds).toEqual([48_000]);
  shop.clock.advance(30 * DAY);
  expect(await refusalOf(shop.order('paid', { buyer, couponId }))).toEqual({
    code: 'coupon_unusable',
  });
});

test('a coupon locked by an expired hold is usable before the sweep runs', async () => {
  const { shop, buyer, couponId, tapPay } = await buyerWithCoupon({ value: 5_000 });
  await tapPay(await shop.order('pending_payment', { buyer }));
  shop.clock.advance(HOLD_TIME - MINUTE);
  const { orderId } = await shop.order('pending_payment', { buyer });
  shop.clock.advance(MINUTE);

  await tapPay({ orderId });
  expect((await shop.get('coupons', couponId)).lockedOrderId).toBe(orderId);
});

test('a total of 0 skips the gateway, and the seller is paid in full', async () => {
  const { shop, buyer, couponId } = await buyerWithCoupon({ value: 5_000 });
  const item = { price: 4_000, shippingFee: 0 };
  const refunded = await shop.order('refunded', { buyer, couponId, item });
  await shop.order('confirmed', { buyer, couponId, item });
  await shop.pass(DAY);

  expect(refunded.order.refund).toBe('sent');
  expect(amountsMoved(shop)).toEqual({ charges: [], refunds: [], transfers: [3_800] });
});

test('a promotion keeps to its limits for one seller and in all', async () => {
  const shop = openShop();
  const promotionId = await createPromotion(shop, {
    value: 5_000,
    maxUses: 2,
    maxUsesPerSeller: 1,
  });
  const buyFrom = async (seller) => {
    const buyer = await shop.member();
    const { couponId } = await buyer.call('events', 'claimCoupon', { promotionId });
    return () => shop.order('paid', { buyer, seller, couponId });
  };
  const friend = await shop.member();
  const [first, again, second, third] = await Promise.all(
    [friend, friend, undefined, undefined].map(buyFrom),
  );

  await first();
  expect(await refusalOf(again())).toEqual({ code: 'promotion_used_up' });
  expect(await stateOf(shop, (await second()).orderId)).toBe('paid');
  expect(await refusalOf(third())).toEqual({ code: 'promotion_used_up' });
});
