import { DAY } from '@danchu/domain';
import { expect, test } from '../support/browser';
import { selectOption, tapAndConfirm } from '../support/interactions';
import { getButton, getText } from '../support/locators';

const heading = (page, name) => page.getByRole('heading', { name });
const confirmPurchase = (page) =>
  tapAndConfirm(page, 'Confirm purchase', 'Confirm and pay the seller');

test('check 6: Escrow hold', { tag: '@alone' }, async ({ shop, open }) => {
  await shop.passTo('2026-05-14T10:00:00+09:00');
  const [seller, buyer] = await Promise.all([shop.member(), shop.member()]);
  const item = await shop.item(seller);

  const buying = await open(`/items/${item.id}`, { as: buyer, animations: true });
  await getButton(buying, 'Buy').click();
  await getButton(buying, 'Add address').click();
  await buying.getByLabel('Recipient').fill('김단추');
  await buying.getByLabel('Phone').fill('+82 10 1234 5678');
  await buying.getByLabel('Postcode').fill('04524');
  await buying.getByLabel('Street address').fill('서울 중구 세종대로 110');
  await getButton(buying, 'Save address').click();
  await expect(getText(buying, /is not a party to the sale/)).toBeVisible();
  await getButton(buying, 'Pay ₩53,000').click();
  await getButton(buying, 'Approve payment').click();
  await expect(heading(buying, 'Waiting to be shipped')).toBeVisible();

  const selling = await open('/my', { as: seller, animations: true });
  await getButton(selling, 'Payouts').click();
  await expect(getText(selling, 'Nothing sent yet')).toBeVisible();
  await getButton(selling, 'Add account').click();
  await selectOption(selling, 'Bank', 'KakaoBank');
  await selling.getByLabel('Account number').fill(`3333-${String(Date.now()).slice(-8)}1`);
  await selling.getByLabel('Account holder').fill('이판매');
  await getButton(selling, 'Verify and save').click();
  await expect(getText(selling, '이판매 · name verified')).toBeVisible();

  await getButton(selling, 'See my orders').click();
  await selling.getByRole('tab', { name: 'Selling' }).click();
  await getButton(selling, 'Enter tracking').click();
  await expect(getText(selling, '010-1234-5678')).toBeVisible();
  await selectOption(selling, 'Carrier', 'Lotte');
  await selling.getByLabel('Tracking number').fill('1234-5678-901');
  await getButton(selling, 'Mark as shipped').click();
  await expect(getText(selling, /Lotte.*12 digits/)).toBeVisible();
  await selling.getByLabel('Tracking number').fill('1234-5678-9012');
  await getButton(selling, 'Mark as shipped').click();

  await expect(getText(buying, 'Lotte 123456789012')).toBeVisible();
  await confirmPurchase(buying);
  await getButton(selling, /^All payouts/).click();
  await expect(getText(selling, /^Due on Fri.*15/)).toBeVisible();
  const [{ id: orderId }] = await shop.all('orders', { itemId: item.id });
  const transfers = async () =>
    (await shop.books()).transfers.filter((one) => one.orderId === orderId);
  expect(await transfers()).toEqual([]);

  await shop.passTo('2026-05-15T09:00:00+09:00');
  await expect(getText(selling, /^Paid on Fri.*15/)).toBeVisible();
  expect(await transfers()).toEqual([{ orderId, amount: 50_500 }]);
});

test('check 7: Holiday', { tag: '@alone' }, async ({ shop, open }) => {
  await shop.passTo('2026-05-22T00:30:00+09:00');
  const { orderId, buyer, seller } = await shop.order('shipped');
  await confirmPurchase(await open(`/orders/${orderId}`, { as: buyer }));

  await expect(getText(await open('/payouts', { as: seller }), /^Due on Tue.*26/)).toBeVisible();
  expect((await shop.get('payouts', orderId)).scheduledFor).toBe('2026-05-26');
});

test('check 8: Auto-confirm', { tag: '@alone' }, async ({ shop, open }) => {
  const { orderId, seller, parcel } = await shop.order('shipped');
  const page = await open(`/orders/${orderId}`, { as: seller });
  await expect(getText(page, /^Auto-confirms in [67] days/)).toBeVisible();
  await shop.deliverParcel(parcel);
  await shop.settle();
  await expect(heading(page, 'The parcel has arrived')).toBeVisible();

  await shop.passTo((await shop.get('orders', orderId)).autoConfirmAt);
  await expect(getText(page, 'Confirmed automatically')).toBeVisible();
  await expect(getText(page, 'Scheduled')).toBeVisible();
});

test(
  'an unshipped order can be cancelled after 3 days, and an undelivered one held on its last day',
  { tag: '@alone' },
  async ({ shop, open }) => {
    const [unshipped, lost] = await Promise.all([shop.order('paid'), shop.order('shipped')]);
    await shop.pass(6 * DAY);

    const first = await open(`/orders/${unshipped.orderId}`, { as: unshipped.buyer });
    await tapAndConfirm(first, 'Cancel order', 'Cancel and get ₩53,000 back');
    await expect(getText(first, /^₩53,000 went back to the way you paid\. A card/)).toBeVisible();

    const second = await open(`/orders/${lost.orderId}`, { as: lost.buyer });
    await tapAndConfirm(second, 'Not arrived: hold my money', 'Hold my money');
    await expect(heading(second, 'A problem was reported')).toBeVisible();
  },
);

test('a buyer asks to cancel, and the seller refunds', async ({ shop, open }) => {
  const { orderId, buyer, seller } = await shop.order('paid');
  const [buying, selling] = await Promise.all(
    [buyer, seller].map((as) => open(`/orders/${orderId}`, { as })),
  );
  await tapAndConfirm(buying, 'Ask to cancel', 'Ask the seller');
  await expect(getText(selling, /^The buyer asks to cancel\./)).toBeVisible();
  await tapAndConfirm(selling, 'Cancel sale', 'Refund buyer ₩53,000');

  await expect(getText(buying, 'Refunded')).toBeVisible();
  await expect(getButton(selling, 'List it again')).toBeVisible();
});

test(
  'the operator sees a failed payout with its reason, and sends it again',
  { tag: '@alone' },
  async ({ shop, open }) => {
    await shop.empty();
    await shop.passTo('2026-05-11T10:00:00+09:00');
    const [operator, { orderId }] = await Promise.all([shop.operator(), shop.order('confirmed')]);
    await shop.settle();
    await shop.setFault('transfer_refused', true);
    await shop.pass(DAY);
    await shop.setFault('transfer_refused', false);

    const page = await open('/admin/payouts', { as: operator });
    await page.getByRole('tab', { name: 'Failed' }).click();
    await expect(getText(page, /은행에서 입금을 거절했어요/)).toBeVisible();
    await tapAndConfirm(page, 'Send again', 'Send ₩50,500 again');
    await page.getByRole('tab', { name: 'Due' }).click();
    await tapAndConfirm(page, 'Release today’s batch', 'Send them now');
    await expect(getText(page, 'No payouts here')).toBeVisible();
    expect((await shop.get('payouts', orderId)).state).toBe('sent');
  },
);
