import { idOf } from '@danchu/domain';
import { nameKeysOf } from '@danchu/domain/src/indexing';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { getButton, getTabLink, getText } from '../support/locators';
import { followInfluencer } from '../support/follows';
import { unique } from '../support/samples';

const feedOf = (page: Page) => page.getByRole('region', { name: 'From wardrobes you follow' });

test('check 10: Follow feed', async ({ shop, open }) => {
  const [influencer, fan] = await Promise.all([shop.influencer(), shop.member()]);
  const nameKeys = nameKeysOf(await shop.get('users', influencer.id));
  await shop.db.doc('users', influencer.id).update({ 'wardrobe.nameKeys': nameKeys });
  const page = await open('/influencers', { as: fan });
  await page.getByRole('textbox', { name: 'Name or handle' }).fill(influencer.nickname.slice(2));
  await expect(getButton(page, /^Follow /)).toHaveCount(1);
  await getButton(page, `Follow ${influencer.nickname}`).click();
  await expect.poll(() => shop.db.find('follows', idOf(fan.id, influencer.id))).toBeDefined();
  await expect(page).toBeAccessible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Notifications')).toBeVisible();

  const item = await shop.item(influencer, { title: `Wool coat ${unique(4)}` });

  const news = `New in ${influencer.nickname}’s wardrobe`;
  await expect(page.getByRole('status').getByText(news)).toBeVisible();
  await expect(feedOf(page).getByRole('group', { name: item.title })).toBeVisible();
  await getButton(page, 'Notifications, 1 unread').click();
  await expect(getButton(page, 'Following, 1 unread')).toBeVisible();
  await expect(page).toBeAccessible();
  await getButton(page, new RegExp(`^${news}.*Unread$`)).click();
  await expect(page).toHaveURL(`/items/${item.id}`);
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'All')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
});

test('with push denied, news reaches the list alone, and can all be marked read', async ({
  shop,
  open,
}) => {
  const [influencer, fan] = await Promise.all([shop.influencer(), shop.member()]);
  await followInfluencer(fan, influencer);
  const page = await open('/notifications', { as: fan, push: 'denied' });
  await expect(page.getByRole('heading', { name: 'No notifications yet' })).toBeVisible();

  const { title } = await shop.item(influencer);
  await expect
    .poll(() => shop.all('notifications', { userId: fan.id }))
    .toMatchObject([{ push: { body: title } }]);

  await expect(getButton(page, 'All, 1 unread')).toBeVisible();
  await getButton(page, 'Mark all read').click();
  await expect(getButton(page, 'All')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Unread' })).toHaveCount(0);
  // Read once: waiting for no toast would only wait one out.
  expect(await page.getByText(title).count()).toBe(1);
});

test('arrivals wait behind the pill once Home is scrolled, and an unfollow takes them away', async ({
  shop,
  open,
}) => {
  const [influencer, fan] = await Promise.all([shop.influencer(), shop.member()]);
  await shop.items(influencer, 8, (index) => ({ title: `Earlier ${index}` }));
  // The 31st follow is alone in the feed's second group.
  const followedIds = Array.from({ length: 30 }, () => unique());
  await shop.db.doc('accounts', fan.id).update({ followedIds });
  await followInfluencer(fan, influencer);
  const page = await open('/', { as: fan, push: 'denied' });
  const tiles = feedOf(page).getByRole('group');
  await expect(tiles.first()).toHaveAccessibleName('Earlier 0');

  await shop.item(influencer, { title: 'At the top' });
  await expect(tiles.first()).toHaveAccessibleName('At the top');
  await tiles.last().evaluate((tile) => tile.scrollIntoView());
  await expect(tiles.first()).not.toBeInViewport();
  await shop.item(influencer, { title: 'While scrolled' });

  await expect(getButton(page, 'New items')).toBeVisible();
  await expect(tiles.first()).toHaveAccessibleName('At the top');
  await getButton(page, 'New items').click();
  await expect(tiles.first()).toHaveAccessibleName('While scrolled');
  await expect(tiles.first()).toBeInViewport();
  await expect(getButton(page, 'New items')).toHaveCount(0);

  await getTabLink(page, 'Following').click();
  await getButton(page, `Following ${influencer.nickname}`).click();
  await getTabLink(page, 'Home').click();
  await expect(getButton(page, 'Events')).toBeVisible();
  await expect(feedOf(page)).toHaveCount(0);
});

test('Following marks what is new until it has been seen, and mutes', async ({ shop, open }) => {
  const [influencer, fan] = await Promise.all([shop.influencer(), shop.member()]);
  await shop.item(influencer);
  await followInfluencer(fan, influencer);
  await shop.item(influencer);
  const page = await open('/following', { as: fan, push: 'denied' });
  await expect(getText(page, '1 new')).toBeVisible();
  await expect(page).toBeAccessible();

  await getButton(page, `Mute ${influencer.nickname}`).click();
  await expect(getButton(page, `Unmute ${influencer.nickname}`)).toBeVisible();
  await getTabLink(page, 'Home').click();
  await expect(feedOf(page).getByRole('group')).toHaveCount(2);
  await getTabLink(page, 'Following').click();

  await expect(getText(page, /^Last listed: /)).toBeVisible();
  await expect(getText(page, 'New')).toHaveCount(0);
  await expect(getButton(page, `Unmute ${influencer.nickname}`)).toBeVisible();
});

test('a follow shows at once, and rolls back when it is refused', async ({ shop, open }) => {
  const [influencer, fan] = await Promise.all([shop.influencer(), shop.member()]);
  const followedIds = Array.from({ length: 500 }, () => unique());
  await shop.db.doc('accounts', fan.id).update({ followedIds });
  const page = await open(`/wardrobes/${influencer.id}`, { as: fan });
  let answer = () => {};
  const held = new Promise<void>((resolve) => (answer = resolve));
  await page.route('**/asia-northeast3/wardrobes', (route) => held.then(() => route.continue()));

  await getButton(page, `Follow ${influencer.nickname}`).click();
  await expect(getButton(page, `Following ${influencer.nickname}`)).toBeVisible();
  await expect(getText(page, '1 follower')).toBeVisible();
  answer();

  await expect(page.getByText('You can follow up to 500 influencers.')).toBeVisible();
  await expect(getButton(page, `Follow ${influencer.nickname}`)).toBeVisible();
  await expect(getText(page, '0 followers')).toBeVisible();
});
