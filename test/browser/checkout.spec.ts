import { DECLINE_MESSAGE } from '@danchu/dev/src/standIns/gateway/gateway';
import { HOLD_TIME } from '@danchu/domain';
import { couponFor } from '../support/books';
import { expect, test } from '../support/browser';
import { button, shown, tapAndConfirm, withAddress } from '../support/orderScreens';

test('check 4: Race', async ({ shop, open }) => {
  const [seller, ...buyers] = await Promise.all([shop.member(), shop.member(), shop.member()]);
  const item = await shop.item(seller);
  const pages = await Promise.all(buyers.map((buyer) => open(`/items/${item.id}`, { as: buyer })));

  // Neither call leaves until both have been tapped.
  const taps = [];
  for (const page of pages) {
    await page.route(
      /\/orders$/,
      (route) => {
        if (taps.push(route) === pages.length) for (const tap of taps) void tap.fallback();
      },
      { times: 1 },
    );
  }
  await Promise.all(pages.map((page) => button(page, 'Buy').click()));

  const outcomes = await Promise.all(
    pages.map((page) => page.getByRole('heading', { name: /^(Checkout|Just sold)$/ }).innerText()),
  );
  expect(outcomes.sort()).toEqual(['Checkout', 'Just sold']);
  expect(await shop.all('orders', { itemId: item.id })).toHaveLength(1);
});

test('check 5: Payment timeout', { tag: '@alone' }, async ({ shop, open }) => {
  const item = await shop.item(await shop.member());
  const page = await open(`/items/${item.id}`, { as: await shop.member() });
  await button(page, 'Buy').click();
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(15:0|14:)/);

  await shop.pass(HOLD_TIME);
  await expect(shown(page, 'Time to pay ran out')).toBeVisible();
  await button(page, 'Back to the item').click();
  await expect(button(page, 'Buy')).toBeEnabled();
  expect(await shop.all('orders', { itemId: item.id })).toMatchObject([{ state: 'cancelled' }]);
  expect((await shop.get('items', item.id)).state).toBe('active');
});

test(
  'a declined card shows the gateway’s message, and the coupon works on the next try',
  { tag: '@alone' },
  async ({ shop, open }) => {
    const buyer = await withAddress(shop, await shop.member());
    await couponFor(shop, buyer, { value: 5_000 }, await shop.now());
    const { orderId } = await shop.order('pending_payment', { buyer, item: { shippingFee: 0 } });
    const page = await open(`/checkout/${orderId}`, { as: buyer });
    const payWithCoupon = async () => {
      await page.getByRole('radio', { name: '₩5,000 off' }).click();
      await button(page, 'Pay ₩45,000').click();
    };

    await payWithCoupon();
    await button(page, 'Decline').click();
    await expect(shown(page, DECLINE_MESSAGE.en)).toBeVisible();

    await button(page, 'Back to the item').click();
    await button(page, 'Buy').click();
    await payWithCoupon();
    await button(page, 'Approve payment').click();
    await expect(
      shown(page, 'Danchu holds your ₩45,000 until the purchase is confirmed.'),
    ).toBeVisible();
  },
);

test('a payment with no outcome yet waits for the webhook', async ({ shop, open }) => {
  const buyer = await withAddress(shop, await shop.member());
  const { orderId } = await shop.order('pending_payment', { buyer });
  const page = await open(`/checkout/${orderId}`, { as: buyer });
  await button(page, 'Pay ₩53,000').click();
  await expect(button(page, 'Approve payment')).toBeVisible();
  const payUrl = page.url();

  await page.goBack();
  await expect(shown(page, 'Waiting for your payment')).toBeVisible();
  await expect(page).toBeAccessible();
  await shop.settlePayment(payUrl);
  await expect(page.getByRole('heading', { name: 'Waiting to be shipped' })).toBeVisible();
});

test('an unpaid order offers Continue payment, and the buyer can let it go', async ({
  shop,
  open,
}) => {
  const { buyer, item } = await shop.order('pending_payment');
  const page = await open('/my', { as: buyer });
  await expect(shown(page, /^Pay within 1\d min/)).toBeVisible();
  await button(page, 'Continue payment').click();
  await tapAndConfirm(page, 'Let it go', 'Release the item');

  await expect(shown(page, 'You let this item go')).toBeVisible();
  expect((await shop.get('items', item.id)).state).toBe('active');
});
