import { expect, test } from '../support/browser';
import { addPhotos, selectOption, tapAndConfirm } from '../support/interactions';
import { getButton, getText } from '../support/locators';
import { photoFile } from '../support/photos';
import { unique } from '../support/samples';

test('check 9: Dispute', async ({ shop, open }) => {
  const title = `Wool coat ${unique()}`;
  const { orderId, buyer, seller } = await shop.order('shipped', { item: { title } });
  const buying = await open(`/orders/${orderId}`, { as: buyer });
  await getButton(buying, 'Report problem').click();
  await buying.getByRole('radio', { name: 'Not as described' }).click();
  await buying.getByLabel('Details').fill('The lining is torn.');
  await addPhotos(buying, await photoFile({ width: 600, height: 800 }));
  await expect(getButton(buying, 'Edit photo 1')).toBeVisible();
  await expect(buying.getByRole('progressbar', { name: 'Uploading photo 1' })).toHaveCount(0);
  await getButton(buying, 'Send report').click();
  await expect(buying.getByRole('heading', { name: 'Both sides' })).toBeVisible();

  const selling = await open('/payouts', { as: seller });
  await expect(getText(selling, 'Held')).toBeVisible();

  const desk = await open('/admin/disputes', { as: await shop.operator() });
  await desk.getByRole('button', { name: title }).click();
  await expect(getText(desk, 'The lining is torn.')).toBeVisible();
  await expect(getButton(desk, 'Photo 1 of 1')).toHaveCount(2);
  await desk.getByLabel('Reason for the decision').fill('The tear is not in the listing.');
  await tapAndConfirm(desk, 'Refund buyer ₩53,000');

  await expect(getText(buying, /The tear is not in the listing\./)).toBeVisible();
  await expect(getText(selling, 'No payout')).toBeVisible();
  expect((await shop.get('orders', orderId)).state).toBe('refunded');
});

test('the seller answers, asks for the item back, and the refund follows its return', async ({
  shop,
  open,
}) => {
  const { orderId, buyer, seller } = await shop.order('disputed');
  await shop.addAddress(seller);
  const [buying, selling] = await Promise.all(
    [buyer, seller].map((as) => open(`/orders/${orderId}/dispute`, { as })),
  );

  await getButton(selling, 'Add text or photos').click();
  await selling.getByLabel('Details').fill('I missed that stain. <b>Sorry</b>');
  await getButton(selling, 'Send').click();
  await expect(getText(buying, 'I missed that stain. <b>Sorry</b>')).toBeVisible();

  await tapAndConfirm(selling, 'Refund after a return', 'Ask for it back');
  await selectOption(buying, 'Carrier', 'Korea Post');
  await buying.getByLabel('Tracking number').fill('6098765432101');
  await getButton(buying, 'Mark return as sent').click();
  await tapAndConfirm(selling, 'The return arrived', 'Refund buyer ₩53,000');
  await expect(getText(buying, 'Ended in a refund')).toBeVisible();
});

test('the buyer withdraws, which pays the seller', async ({ shop, open }) => {
  const { orderId, buyer } = await shop.order('disputed');
  const page = await open(`/orders/${orderId}/dispute`, { as: buyer });
  await tapAndConfirm(page, 'Withdraw report', 'Withdraw and pay the seller');
  await expect(getText(page, 'Ended with no refund')).toBeVisible();
  expect((await shop.get('payouts', orderId)).state).toBe('scheduled');
});
