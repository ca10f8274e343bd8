import { paths } from '@danchu/domain';
import { expect, test } from '../support/browser';
import { getButton } from '../support/locators';

test('a link opened cold has Home behind it, and the sidebar beside it', async ({ shop, open }) => {
  const item = await shop.item(await shop.member());
  const page = await open(paths.item(item.id), { width: 1280 });
  await expect(page).toHaveTitle(`${item.title} · Danchu`);
  expect(await page.getByRole('navigation').boundingBox()).toMatchObject({ x: 0, width: 240 });

  await getButton(page, 'Back').click();
  await expect(page).toHaveURL('/');
  await page.getByRole('link', { name: 'Search' }).click();
  await expect(page.getByRole('link', { name: 'Search' })).toHaveAttribute('aria-current', 'page');
  await page.goBack();
  await expect(page.getByRole('link', { name: 'Home' })).toHaveAttribute('aria-current', 'page');
});

test('a wrong link, or one for another role, says so', async ({ shop, open }) => {
  const page = await open('/no/such/page', { as: await shop.member() });
  await expect(page.getByRole('heading', { name: 'There’s no such page' })).toBeVisible();
  await expect(page).toBeAccessible();

  for (const [path, heading] of [
    ['/items/a%2Fb', 'This item isn’t available'],
    ['/admin', 'For operators only'],
    ['/studio', 'For verified influencers'],
  ]) {
    await page.goto(path);
    await expect(page.getByRole('heading', { name: heading })).toBeVisible();
  }
});

test('a sale counts on the My tab, and its toast opens the order', async ({ shop, open }) => {
  const { seller, buyer, orderId, item } = await shop.order('pending_payment');
  // The badge for this earlier sale proves that the page's Firestore listeners are connected.
  await shop.order('paid', { seller, buyer, item: { title: 'Earlier sale' } });
  const page = await open('/sell', { as: seller });
  await expect(page.getByRole('link', { name: 'My, 1 order waits on you' })).toBeVisible();

  const toast = page.getByRole('status').getByRole('button', { name: item.title });
  await Promise.all([toast.click(), shop.pay(buyer, orderId)]);
  await expect(page).toHaveURL(paths.order(orderId));
  await page.goBack();
  await expect(page.getByRole('link', { name: 'My, 2 orders wait on you' })).toBeVisible();
});

test('My opens on Selling while a sale is unshipped', async ({ shop, open }) => {
  const { seller } = await shop.order('paid');
  const page = await open('/following', { as: seller });
  await page.getByRole('link', { name: 'My, 1 order waits on you' }).click();
  await expect(page.getByRole('tab', { name: 'Selling', selected: true })).toBeVisible();
});
