import { paths } from '@danchu/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { getButton, getTabLink, getText } from '../support/locators';
import { unique } from '../support/samples';

const banner = (page: Page) => page.getByText('Offline', { exact: true });

test.beforeEach(({ allowConsole }) => allowConsole(/net::ERR_/));

test('check 12: Offline', async ({ shop, open }) => {
  const [seller, buyer] = await Promise.all([shop.member(), shop.member()]);
  const [seen, unseen] = await shop.items(seller, 2, () => ({ title: `Coat ${unique()}` }));
  const page = await open(paths.wardrobe(seller.id), { as: buyer, newContext: true });
  await getText(page, seen.title).click();
  await expect(getButton(page, 'Buy')).toBeEnabled();
  await getButton(page, 'Back').click();

  await page.context().setOffline(true);
  await getText(page, unseen.title).click();
  await expect(page.getByRole('heading', { name: unseen.title })).toBeVisible();
  await expect(banner(page)).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeDisabled();
  await expect(page).toBeAccessible();

  await seller.call('items', 'edit', { itemId: unseen.id, price: 42_000 });
  await page.context().setOffline(false);
  await expect(banner(page)).toBeHidden();
  await expect(getText(page, '₩42,000')).toBeVisible();
  await expect(getButton(page, 'Buy')).toBeEnabled();
});

test('the feed, an item and my orders outlast a cold start with no backend', async ({
  shop,
  open,
}) => {
  const influencer = await shop.influencer();
  const bought = await shop.order('shipped', { item: { title: `Bag ${unique()}` } });
  const piece = await shop.item(influencer, { title: `Coat ${unique()}` });
  await bought.buyer.call('wardrobes', 'follow', { influencerId: influencer.id });
  const page = await open(paths.item(piece.id), { as: bought.buyer });
  const feed = page.getByRole('region');
  await expect(getText(page, influencer.nickname)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(feed.getByRole('group', { name: piece.title })).toBeVisible();
  await getTabLink(page, 'My').click();
  await expect(getText(page, bought.item.title)).toBeVisible();

  const isBackend = (url: URL) => Number(url.port) !== shop.ports.app;
  await page.route(isBackend, (route) => route.abort());
  await page.goto(paths.item(piece.id));
  await expect(banner(page)).toBeVisible();
  await expect(page.getByRole('heading', { name: piece.title })).toBeVisible();
  await expect(getText(page, influencer.nickname)).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(feed.getByRole('group', { name: piece.title })).toBeVisible();
  await getTabLink(page, 'Sell').click();
  await expect(getButton(page, 'Publish')).toBeDisabled();
  await getTabLink(page, 'My').click();
  await getText(page, bought.item.title).click();
  await expect(getText(page, bought.parcel.trackingNo)).toBeVisible();
  await expect(getButton(page, 'Confirm purchase')).toBeDisabled();

  await page.unroute(isBackend);
  await expect(banner(page)).toBeHidden();
  await expect(getButton(page, 'Confirm purchase')).toBeEnabled();
  await bought.buyer.call('orders', 'confirm', { orderId: bought.orderId });
  await expect(getButton(page, 'Confirm purchase')).toBeHidden();
});

test('a save that found no connection keeps the typing, and is not sent later', async ({
  shop,
  open,
}) => {
  const member = await shop.member();
  const page = await open('/settings', { as: member });
  await page.getByRole('button', { name: 'Edit profile' }).click();
  const bio = page.getByRole('textbox', { name: 'Bio' });
  await bio.fill('Typed in a tunnel');

  const isFirestore = (url: URL) => Number(url.port) === shop.ports.firestore;
  await page.route(isFirestore, (route) => route.abort());
  await getButton(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('connection');
  await expect(bio).toHaveValue('Typed in a tunnel');
  await page.unroute(isFirestore);

  // A queued write would reach the server ahead of this later one.
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
  await page.getByRole('radio', { name: '한국어' }).check();
  await expect.poll(() => shop.get('accounts', member.id)).toMatchObject({ locale: 'ko' });
  expect((await shop.get('users', member.id)).bio).toBe('');
});
