import { after, paths, SECOND } from '@danchu/domain';
import { expect, test } from '../support/browser';
import { getButton } from '../support/locators';
import { unique } from '../support/samples';
import { signInByCode } from '../support/signIn';

test('an open item follows its state, and tells each person why Buy is off', async ({
  shop,
  open,
}) => {
  const [seller, buyer, onlooker] = await Promise.all([
    shop.member(),
    shop.member(),
    shop.member(),
  ]);
  const item = await shop.item(seller);
  const page = await open(paths.item(item.id), { as: onlooker });
  await expect(getButton(page, 'Buy')).toBeEnabled();

  await seller.call('items', 'edit', { itemId: item.id, price: 42_000 });
  await expect(page.getByText('₩45,000 total')).toBeVisible();

  const orderId = await shop.reserve(buyer, { ...item, price: 42_000 });
  await expect(page.getByText('Just sold')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeDisabled();
  const buyerPage = await open(paths.item(item.id), { as: buyer });
  await expect(getButton(buyerPage, 'Continue payment')).toBeEnabled();
  await expect(buyerPage.getByRole('timer')).toHaveText(/^1[345]:\d\d$/);

  await shop.pay(buyer, orderId);
  await expect(page.getByText('This item has been sold')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeDisabled();
  await expect(getButton(buyerPage, 'View order')).toBeVisible();

  await seller.call('orders', 'cancel', { orderId });
  await expect(page.getByRole('heading', { name: 'This item isn’t available' })).toBeVisible();
  const sellerPage = await open(paths.item(item.id), { as: seller });
  await expect(getButton(sellerPage, 'List again')).toBeVisible();
  await expect(getButton(sellerPage, 'Buy')).toBeDisabled();
});

test('a hold past its end stops blocking Buy before any sweep', async ({ shop, open }) => {
  const { item } = await shop.order('pending_payment');
  const page = await open(paths.item(item.id));
  await expect(getButton(page, 'Buy')).toBeDisabled();

  const holdEndsAt = after(await shop.now(), SECOND);
  await shop.db.doc('items', item.id).update({ 'liveOrder.holdEndsAt': holdEndsAt });
  await expect(getButton(page, 'Buy')).toBeEnabled();
  expect((await shop.get('items', item.id)).state).toBe('reserved');
});

test('a like leads through sign-in, and agrees on every screen', async ({ shop, open }) => {
  const [seller, fan] = await Promise.all([shop.member(), shop.member()]);
  const photoKeys = await Promise.all([shop.photo(seller), shop.photo(seller)]);
  const item = await shop.item(seller, { title: unique(), photoKeys });
  const likes = async () => (await shop.all('likes', { itemId: item.id })).length;
  const page = await open(`/search?text=${item.title}`);
  const tile = page.getByRole('group', { name: item.title });

  await getButton(page, 'Like').click();
  await signInByCode(page, shop, fan.email);
  await expect(getButton(page, 'Like')).toHaveAttribute('aria-pressed', 'true');
  await expect.poll(likes).toBe(1);

  await tile.click();
  await expect(page.getByText(/· 1 like$/)).toBeVisible();
  await expect(getButton(page, 'Like')).toHaveAttribute('aria-pressed', 'true');
  await getButton(page, 'Next').click();
  await getButton(page, 'Photo 2 of 2').click();
  await expect(page.getByRole('dialog', { name: 'Photo viewer' })).toContainText('2 / 2');

  await page.goto('/my/likes');
  await expect(tile).toBeVisible();
  await getButton(page, 'Like').click();
  await expect(page.getByRole('heading', { name: 'Nothing liked yet' })).toBeVisible();
  expect(await likes()).toBe(0);
});
