import { DECLINE_MESSAGE } from '@danchu/dev/src/standIns/gateway/gateway';
import { HOLD_TIME } from '@danchu/domain';
import { createPromotion } from '../support/promotions';
import { unique } from '../support/samples';
import { expect, test } from '../support/browser';
import { tapAndConfirm } from '../support/interactions';
import { getButton, getText } from '../support/locators';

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
  await Promise.all(pages.map((page) => getButton(page, 'Buy').click()));

  const outcomes = await Promise.all(
    pages.map((page) => page.getByRole('heading', { name: /^(Checkout|Just sold)$/ }).innerText()),
  );
  expect(outcomes.sort()).toEqual(['Checkout', 'Just sold']);
  expect(await shop.all('orders', { itemId: item.id })).toHaveLength(1);
});

test('check 5: Payment timeout', { tag: '@alone' }, async ({ shop, open }) => {
  const item = await shop.item(await shop.member());
  const page = await open(`/items/${item.id}`, { as: await shop.member() });
  await getButton(page, 'Buy').click();
  await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
  await expect(page.getByRole('timer')).toHaveText(/^(15:0|14:)/);

  await shop.pass(HOLD_TIME);
  await expect(getText(page, 'Time to pay ran out')).toBeVisible();
  await getButton(page, 'Back to the item').click();
  await expect(getButton(page, 'Buy')).toBeEnabled();
  expect(await shop.all('orders', { itemId: item.id })).toMatchObject([{ state: 'cancelled' }]);
  expect((await shop.get('items', item.id)).state).toBe('active');
});

test(
  'a declined card shows the gateway’s message, and the coupon works on the next try',
  { tag: '@alone' },
  async ({ shop, open }) => {
    const buyer = await shop.member({ address: true });
    const title = `Welcome ${unique()}`;
    await createPromotion(shop, { title, value: 5_000 }, await shop.now());
    const { orderId } = await shop.order('pending_payment', { buyer, item: { shippingFee: 0 } });
    const page = await open(`/checkout/${orderId}`, { as: buyer });
    const payWithCoupon = async () => {
      await page.getByRole('radio', { name: `₩5,000 off ${title}` }).click();
      await getButton(page, 'Pay ₩45,000').click();
    };

    await payWithCoupon();
    await getButton(page, 'Decline').click();
    await expect(getText(page, DECLINE_MESSAGE.en)).toBeVisible();

    await getButton(page, 'Back to the item').click();
    await getButton(page, 'Buy').click();
    await payWithCoupon();
    await getButton(page, 'Approve payment').click();
    await expect(
      getText(page, 'Danchu holds your ₩45,000 until the purchase is confirmed.'),
    ).toBeVisible();
  },
);

test('a payment with no outcome yet waits for the webhook', async ({ shop, open }) => {
  const buyer = await shop.member({ address: true });
  const { orderId } = await shop.order('pending_payment', { buyer });
  const page = await open(`/checkout/${orderId}`, { as: buyer });
  await getButton(page, 'Pay ₩53,000').click();
  await expect(getButton(page, 'Approve payment')).toBeVisible();
  const payUrl = page.url();

  await page.goBack();
  await expect(getText(page, 'Waiting for your payment')).toBeVisible();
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
  await expect(getText(page, /^Pay within 1\d min/)).toBeVisible();
  await getButton(page, 'Continue payment').click();
  await tapAndConfirm(page, 'Cancel reservation', 'Release the item');

  await expect(getText(page, 'Reservation cancelled')).toBeVisible();
  expect((await shop.get('items', item.id)).state).toBe('active');
});
