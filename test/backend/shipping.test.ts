import { after, DAY, HOUR } from '@danchu/domain';
import { describeNews } from '@danchu/domain/src/notices/catalogue';
import { expect, test } from 'vitest';
import { eventsOf, noticesOf, stateOf } from '../support/books';
import { newParcel } from '../support/samples';
import { refusalOf, sharedShop } from '../support/shop';

const shop = sharedShop();
const refundsOf = (orderId) =>
  shop.gateway.books().refunds.filter((refund) => refund.orderId === orderId);

test('a tracking number that is a digit short is refused at its field, naming the carrier’s form', async () => {
  const { orderId, seller } = await shop.order('paid');
  const ship = (trackingNo) =>
    seller.call('orders', 'ship', { orderId, carrier: 'cj', trackingNo });

  expect(await refusalOf(ship('1234-5678-901'))).toEqual({
    code: 'invalid_input',
    field: 'trackingNo',
    problem: 'tracking_number_length',
    carrier: 'cj',
    digits: '10/12',
  });
  await ship(' 1234-5678 9012 ');
  expect((await shop.get('orders', orderId)).trackingNo).toBe('123456789012');
});

test('a corrected tracking number shows in the timeline and does not move auto-confirm', async () => {
  const { orderId, order, seller, parcel } = await shop.order('shipped');
  await seller.call('orders', 'ship', { orderId, ...parcel });
  shop.clock.advance(DAY);
  const corrected = newParcel();
  await seller.call('orders', 'ship', { orderId, ...corrected });

  expect(await eventsOf(shop, orderId)).toEqual(['reserve', 'pay', 'ship', 'correct_tracking']);
  expect(await shop.get('orders', orderId)).toMatchObject({
    ...corrected,
    autoConfirmAt: after(order.shippedAt, 7 * DAY),
  });
});

test('the seller is reminded after 48 hours, and the buyer may cancel after 72', async () => {
  const { orderId, buyer, seller, item } = await shop.order('paid');
  await shop.pass(48 * HOUR);
  expect(await noticesOf(shop, seller, 'ship_reminder')).toHaveLength(1);
  expect(shop.mailsTo(seller)).toHaveLength(2);

  await shop.pass(24 * HOUR - 1);
  expect(await refusalOf(buyer.call('orders', 'cancel', { orderId }))).toEqual({
    code: 'too_early_to_cancel',
  });
  shop.clock.advance(1);
  await buyer.call('orders', 'cancel', { orderId });
  await buyer.call('orders', 'cancel', { orderId });
  await shop.settle();

  expect(refundsOf(orderId)).toEqual([{ orderId, amount: 53_000 }]);
  expect(await shop.get('items', item.id)).toMatchObject({ state: 'hidden', listed: false });
});

test('after 7 days unshipped the order refunds itself, and shipping comes too late even before the sweep', async () => {
  const { orderId, seller } = await shop.order('paid');
  shop.clock.advance(7 * DAY);
  expect(await refusalOf(seller.call('orders', 'ship', { orderId, ...newParcel() }))).toEqual({
    code: 'order_moved_on',
  });
  await shop.settle();
  expect(await eventsOf(shop, orderId)).toEqual(['reserve', 'pay', 'auto_refund']);
  expect(refundsOf(orderId)).toHaveLength(1);
});

test('the buyer’s refund notification says that the seller cancelled', async () => {
  const { orderId, buyer, seller } = await shop.order('paid');
  await seller.call('orders', 'cancel', { orderId });

  const [notification] = await noticesOf(shop, buyer, 'order_refunded');
  expect(describeNews(notification, 'en').body).toContain('The seller cancelled the order.');
});

test('a buyer can ask to cancel, and the seller is told', async () => {
  const { orderId, buyer, seller } = await shop.order('paid');
  await buyer.call('orders', 'askToCancel', { orderId });
  await buyer.call('orders', 'askToCancel', { orderId });
  expect(await noticesOf(shop, seller, 'cancel_asked')).toHaveLength(1);
  expect(await stateOf(shop, orderId)).toBe('paid');
});

test('the buyer’s reminder depends on whether the carrier shows a delivery', async () => {
  const [arrived, lost] = await Promise.all([shop.order('shipped'), shop.order('shipped')]);
  shop.carriers.mark(arrived.parcel, 'delivered');
  await shop.pass(DAY);
  expect((await shop.get('orders', arrived.orderId)).timeline.at(-1)).toMatchObject({
    event: 'deliver',
    by: 'carrier',
  });

  await shop.pass(5 * DAY);
  expect(await noticesOf(shop, arrived.buyer, 'confirm_reminder')).toHaveLength(1);
  expect(await noticesOf(shop, lost.buyer, 'undelivered_reminder')).toHaveLength(1);
  expect(shop.mailsTo(lost.buyer)[0].text).toContain(`https://danchu.test/orders/${lost.orderId}`);
});

test('an order confirms itself at its deadline, however late the sweep comes', async () => {
  const { orderId, order, buyer } = await shop.order('shipped');
  await shop.pass(9 * DAY);
  await buyer.call('orders', 'confirm', { orderId });

  expect(await shop.get('orders', orderId)).toMatchObject({
    state: 'confirmed',
    confirmedAt: order.autoConfirmAt,
  });
  expect(await eventsOf(shop, orderId)).toEqual(['reserve', 'pay', 'ship', 'auto_confirm']);
});
