import { withoutTriggers } from '@danchu/dev/src/runner/emulatorData';
import { runScheduledFunction } from '@danchu/dev/src/runner/scheduledFunctions';
import { DAY } from '@danchu/domain';
import { expect, test } from '../support/browser';
import { ADDRESS, unique } from '../support/samples';

test('a test login signs in with one tap', async ({ open }) => {
  const page = await open('/sign-in');
  await page.getByRole('button', { name: 'Operator' }).click();
  await expect(page).not.toHaveURL(/sign-in/);
  await page.goto('/admin');
  await expect(page.getByRole('button', { name: /Disputes/ })).toBeVisible();
});

test('the pay page speaks the buyer’s language, keeps a title as text, and returns to the app', async ({
  shop,
  open,
}) => {
  const title = '<b>니트</b> & "조끼"';
  const buyer = await shop.member({ locale: 'ko' });
  const { orderId } = await shop.order('pending_payment', { buyer, item: { title } });
  const { payUrl } = await buyer.call('orders', 'pay', { orderId, address: ADDRESS });

  const page = await open(payUrl!, { as: buyer });
  await expect(page.getByText(title)).toBeVisible();
  await expect(page.getByText('53,000원')).toBeVisible();
  await expect(page).toBeAccessible();
  await page.getByRole('button', { name: '결제 승인' }).click();

  await expect(page).toHaveURL(new RegExp(`:${shop.ports.app}/.*${orderId}`));
  expect((await shop.get('orders', orderId)).state).toBe('paid');
  expect((await shop.books()).charges).toContainEqual({ orderId, amount: 53_000 });
});

test(
  'the stand-in page delivers a parcel, orders a fault and moves the clock',
  { tag: '@alone' },
  async ({ shop, open }) => {
    await shop.empty();
    await shop.passTo('2026-05-11T10:00:00+09:00');
    const title = `코트 ${unique()}`;
    const { orderId, seller } = await shop.order('shipped', { item: { title } });
    const stateOf = async (name: 'orders' | 'payouts') =>
      (await shop.db.find(name, orderId))?.state;
    const page = await open(shop.standInsUrl, { width: 1280 });
    await expect(page).toBeAccessible();

    await page.getByRole('button', { name: 'Deliver' }).click();
    await expect(page.getByText('No parcel is on its way.')).toBeVisible();
    expect(await stateOf('orders')).toBe('delivered');
    await expect(page.getByRole('region', { name: 'Inbox' })).toContainText(seller.email);

    const before = await shop.now();
    await page.getByRole('button', { name: '+7 days' }).click();
    await expect.poll(() => stateOf('orders')).toBe('confirmed');
    expect(+(await shop.now()) - +before).toBeGreaterThanOrEqual(7 * DAY);

    const pending = page.getByRole('switch', { name: 'Transfers stay pending' });
    await pending.click();
    await expect(pending).toBeChecked();
    await page.getByRole('button', { name: 'Next business day' }).click();
    await expect(page.getByRole('button', { name: 'Finish pending (1)' })).toBeVisible();
    expect((await shop.books()).transfers).toEqual([]);

    await pending.click();
    await expect(pending).not.toBeChecked();
    await page.getByRole('button', { name: 'Finish pending (1)' }).click();
    await expect(page.getByRole('button', { name: 'Finish pending (0)' })).toBeVisible();
    await page.getByRole('button', { name: '+1 day' }).click();
    await expect.poll(() => stateOf('payouts')).toBe('sent');
    expect((await shop.books()).transfers).toEqual([{ orderId, amount: 50_500 }]);
  },
);

test(
  'a scheduled function still runs after a seed has disabled the triggers',
  { tag: '@alone' },
  async ({ shop }) => {
    const { orderId, parcel } = await shop.order('shipped');
    await withoutTriggers(shop.ports, () => shop.deliverParcel(parcel));

    await runScheduledFunction(shop.ports, 'sweepHourly');

    expect((await shop.get('orders', orderId)).state).toBe('delivered');
  },
);
