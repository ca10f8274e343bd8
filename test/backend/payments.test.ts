import { DAY, HOLD_TIME, HOUR, MINUTE } from '@danchu/domain';
import { expect, test } from 'vitest';
import { amountsMoved, balances, eventsOf, noticesOf, stateOf } from '../support/books';
import { createCoupon } from '../support/promotions';
import { ADDRESS } from '../support/samples';
import { openShop, refusalOf } from '../support/shop';

/** A buyer who has tapped Pay and stands at the gateway's page. */
async function atThePayPage(fields = {}) {
  const shop = openShop();
  const scene = await shop.order('pending_payment');
  const tapPay = (more = {}) =>
    scene.buyer.call('orders', 'pay', { orderId: scene.orderId, address: ADDRESS, ...more });
  const { payUrl } = await tapPay(fields);
  return { ...scene, shop, payUrl, tapPay };
}

test('A’s hold runs out, B pays, then A’s payment succeeds: B keeps the item, A is refunded once and told', async () => {
  const { shop, orderId, buyer, seller, item, payUrl } = await atThePayPage();
  await shop.pass(HOLD_TIME);
  const second = await shop.order('paid', { seller, item });
  await shop.settlePayment(payUrl, { webhooks: 2 });
  await shop.pass(DAY);

  expect([await stateOf(shop, orderId), await stateOf(shop, second.orderId)]).toEqual([
    'cancelled',
    'paid',
  ]);
  expect((await shop.get('items', item.id)).liveOrder.id).toBe(second.orderId);
  expect(shop.gateway.books().refunds).toEqual([{ orderId, amount: 53_000 }]);
  expect(await noticesOf(shop, buyer, 'surplus_charge')).toHaveLength(1);
  expect(shop.mailsTo(buyer).map(({ text }) => text)).toEqual([
    expect.stringContaining('53,000원'),
  ]);
  expect(await balances(shop)).toEqual({ gateway: 53_000, escrow: -53_000 });
});

test('the browser’s return and three webhooks together make one transition, notification and ledger entry', async () => {
  const { shop, orderId, buyer, seller, payUrl } = await atThePayPage();
  await Promise.all([
    shop.settlePayment(payUrl, { webhooks: 3 }),
    buyer.call('orders', 'checkPayment', { orderId }),
  ]);
  await shop.settle();

  expect(await eventsOf(shop, orderId)).toEqual(['reserve', 'pay']);
  expect(await noticesOf(shop, seller, 'order_paid')).toHaveLength(1);
  expect(shop.mailsTo(seller)).toHaveLength(1);
  expect(await shop.all('ledger')).toHaveLength(1);
});

test('Pay tapped twice, or on two devices, leads to the same payment', async () => {
  const { shop, orderId, payUrl, tapPay } = await atThePayPage();
  const elsewhere = { ...ADDRESS, line2: '5층' };
  expect([await tapPay(), await tapPay({ address: elsewhere })]).toEqual([{ payUrl }, { payUrl }]);
  await shop.settlePayment(payUrl, { webhooks: 0 });

  expect(await tapPay()).toEqual({ payUrl: null });
  expect(await shop.get('orders', orderId)).toMatchObject({
    state: 'paid',
    addressSnapshot: elsewhere,
  });
  expect(amountsMoved(shop).charges).toEqual([53_000]);
});

test('Pay reuses an earlier open attempt when the total changes back', async () => {
  const { shop, buyer, payUrl, tapPay } = await atThePayPage();
  await tapPay({ couponId: await createCoupon(shop, buyer, { value: 5_000 }) });

  expect(await tapPay()).toEqual({ payUrl });
});

test('of two different attempts that are both paid, the outdated one goes back', async () => {
  const { shop, orderId, buyer, payUrl, tapPay } = await atThePayPage();
  const cheaper = await tapPay({ couponId: await createCoupon(shop, buyer, { value: 5_000 }) });
  await shop.settlePayment(payUrl);
  await shop.settlePayment(cheaper.payUrl);
  await shop.settle();

  expect(await shop.get('orders', orderId)).toMatchObject({ state: 'paid', total: 48_000 });
  expect(amountsMoved(shop)).toEqual({
    charges: [53_000, 48_000],
    refunds: [53_000],
    transfers: [],
  });
});

test('with the gateway down as a hold runs out, the item is freed and the payment refunded later', async () => {
  const { shop, orderId, item, payUrl } = await atThePayPage();
  shop.expectErrors(/gateway is down|gateway_unavailable/);
  await shop.settlePayment(payUrl, { webhooks: 0 });
  shop.gateway.faults.add('down');
  await shop.pass(HOLD_TIME);
  expect((await shop.get('items', item.id)).state).toBe('active');

  await shop.pass(10 * DAY);
  shop.gateway.faults.clear();
  await shop.pass(HOUR);
  expect(shop.gateway.books().refunds).toEqual([{ orderId, amount: 53_000 }]);
  expect(await balances(shop)).toEqual({});
});

test('a payment whose webhook is lost is found within a minute', async () => {
  const { shop, orderId, payUrl } = await atThePayPage();
  await shop.settlePayment(payUrl, { webhooks: 0 });
  await shop.pass(MINUTE);
  expect(await stateOf(shop, orderId)).toBe('paid');
});

test('the gateway is asked before a lapsed hold goes to the next buyer', async () => {
  const { shop, orderId, item, payUrl } = await atThePayPage();
  await shop.settlePayment(payUrl, { webhooks: 0 });
  shop.clock.advance(HOLD_TIME);
  expect(await refusalOf(shop.reserve(await shop.member(), item))).toEqual({ code: 'just_sold' });
  expect(await stateOf(shop, orderId)).toBe('paid');
});

test('the browser’s return alone, or a forged webhook, pays nothing', async () => {
  const { shop, orderId, buyer, payUrl } = await atThePayPage();
  expect(await buyer.call('orders', 'checkPayment', { orderId })).toEqual({
    state: 'pending_payment',
  });
  shop.gateway.faults.add('webhook_forged');
  await shop.settlePayment(payUrl);
  expect(await stateOf(shop, orderId)).toBe('pending_payment');
});

test('a charge for the wrong amount goes back, and the buyer can pay again', async () => {
  const { shop, orderId, buyer, payUrl } = await atThePayPage();
  shop.gateway.faults.add('wrong_amount', { times: 1 });
  await shop.settlePayment(payUrl);
  expect(await stateOf(shop, orderId)).toBe('pending_payment');

  await shop.pay(buyer, orderId);
  await shop.settle();
  expect(await stateOf(shop, orderId)).toBe('paid');
  expect(amountsMoved(shop)).toEqual({
    charges: [53_100, 53_000],
    refunds: [53_100],
    transfers: [],
  });
});

test.each([
  ['while its order waits', 0, [53_000]],
  ['never once its hold has ended', HOLD_TIME, []],
])('an authorized payment is confirmed %s', async (_name, wait, charges) => {
  const { shop, payUrl } = await atThePayPage();
  shop.gateway.faults.add('needs_confirm');
  await shop.pass(wait);
  await shop.settlePayment(payUrl);
  expect(amountsMoved(shop).charges).toEqual(charges);
});

test.each([
  ['danchu://orders/1', 'danchu://orders/1'],
  ['https://danchu.test.example.com/', 'https://danchu.test/orders/'],
])('asked to return to %s, the gateway is given %s', async (returnUrl, start) => {
  const { shop } = await atThePayPage({ returnUrl });
  expect(shop.gateway.records.payments[0].returnUrl.slice(0, start.length)).toBe(start);
});

test('with no gateway, Pay says so and the hold stays', async () => {
  const shop = openShop({ gateway: undefined });
  const { orderId, buyer } = await shop.order('pending_payment', { seller: await shop.member() });
  expect(await refusalOf(shop.pay(buyer, orderId))).toEqual({ code: 'gateway_not_connected' });
  expect(await shop.get('orders', orderId)).toMatchObject({
    state: 'pending_payment',
    paymentId: null,
  });
});
