import { after, HOUR, MINUTE, SECOND } from '@danchu/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { announcedMarket } from '../support/markets';
import { ADDRESS, unique } from '../support/samples';
import { signInByCode } from '../support/signIn';

// Every Home shows an announced market.
const alone = { tag: '@alone' };

const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test(
  'an influencer makes a market, previews it, announces it and calls it off',
  alone,
  async ({ shop, open }) => {
    const [seller, fan] = await Promise.all([shop.influencer(), shop.member()]);
    const owner = await open('/studio', { as: seller });
    await button(owner, 'New flea market').click();
    await owner.getByRole('textbox', { name: 'Title' }).fill('Winter coats');
    await expect(owner).toBeAccessible();
    await button(owner, 'Create market').click();
    await expect(owner.getByText('Only you can see this preview')).toBeVisible();
    await expect(button(owner, 'Announce')).toBeDisabled();

    const [{ id: marketId }] = await shop.all('markets', { sellerId: seller.id });
    await shop.item(seller, { marketId, title: 'Camel coat' });
    await expect(owner.getByRole('group', { name: 'Camel coat' })).toContainText(/Opens .* 20:00/);
    await expect(owner).toBeAccessible();
    const guest = await open(`/markets/${marketId}`);
    await expect(guest.getByText('We can’t find this flea market')).toBeVisible();

    await button(owner, 'Announce').click();
    await button(owner, 'Announce to followers').click();
    await expect(button(owner, 'Share the link')).toBeVisible();

    await guest.goto('/');
    await guest
      .getByRole('button', { name: new RegExp(`Winter coats.*${seller.nickname}`) })
      .click();
    await button(guest, 'Remind me').click();
    await signInByCode(guest, shop, fan.email);
    await expect(button(guest, 'Reminder on')).toBeVisible();

    await button(owner, 'Call off').click();
    await button(owner, 'Call off and tell them').click();
    await expect(guest.getByText('This flea market was called off')).toBeVisible();
    await shop.settle();
    expect((await shop.mailsTo(fan))[0].subject).toBe('Your flea market was called off');

    await button(owner, 'Delete').click();
    await button(owner, 'Delete and sell from wardrobe').click();
    await expect(owner).toHaveURL(`/wardrobes/${seller.id}`);
    await expect(owner.getByRole('group', { name: 'Camel coat' })).not.toContainText('Opens');
  },
);

test(
  'a market opens in two browsers with no reload, though one’s clock is an hour fast',
  alone,
  async ({ shop, open }) => {
    const { marketId, saveAt } = await announcedMarket(shop, {
      opensAt: after(await shop.now(), 30 * MINUTE),
      pieces: [{ title: 'Coat' }, { title: 'Scarf' }],
    });
    const buyer = await shop.member();
    await shop.insert('addresses', [
      { ...ADDRESS, id: unique(), userId: buyer.id, isDefault: true },
    ]);
    const [punctual, fast] = await Promise.all([
      open(`/markets/${marketId}`),
      open('about:blank', { as: buyer }),
    ]);
    await fast.clock.setSystemTime(Date.now() + HOUR);
    await fast.goto(`/markets/${marketId}`);

    for (const page of [punctual, fast]) {
      await expect(page.getByRole('timer')).toHaveText(/^2\d:\d\d$/);
      await expect(button(page, 'Buy Coat')).toBeDisabled();
    }
    await expect(punctual).toBeAccessible();

    const opensAt = after(await shop.now(), 4 * SECOND);
    await saveAt(opensAt);
    await expect(button(fast, 'Buy Coat')).toBeEnabled();
    expect((await shop.now()).getTime()).toBeGreaterThanOrEqual(opensAt.getTime());
    await expect(button(punctual, 'Buy Coat')).toBeEnabled();
    await expect(punctual.getByText('2 of 2 left')).toBeVisible();

    await button(fast, 'Buy Coat').click();
    await expect(fast.getByRole('button', { name: /^Pay/ })).toBeEnabled();
    await expect(punctual.getByRole('group', { name: 'Coat' })).toContainText('Reserved');
    await expect(punctual.getByText('1 of 2 left')).toBeVisible();

    const [order] = await shop.all('orders', { buyerId: buyer.id });
    await shop.pay(buyer, order.id);
    await expect(punctual.getByRole('group', { name: 'Coat' })).toContainText('Sold');
  },
);

test(
  'a large market counts what is left beyond the tiles that it has loaded',
  alone,
  async ({ shop, open }) => {
    const opensAt = after(await shop.now(), MINUTE);
    const { marketId, seller } = await announcedMarket(shop, { opensAt, pieces: [{}] });
    await shop.items(seller, 99, () => ({ marketId, opensAt }));
    const pieces = (await shop.all('items', { marketId })).sort(
      (a, b) => +a.listedAt - +b.listedAt,
    );
    await shop.db.doc('markets', marketId).update({ itemIds: pieces.map(({ id }) => id) });
    await shop.passTo(opensAt);

    const page = await open(`/markets/${marketId}`);
    await expect(page.getByText('100 of 100 left')).toBeVisible();
    await shop.reserve(await shop.member(), pieces[0]);
    await expect(page.getByText('99 of 100 left')).toBeVisible();
  },
);

test('“Just sold” offers the rest of the wardrobe, and an alert if the hold lapses', async ({
  shop,
  open,
}) => {
  const [seller, slower, quicker] = await Promise.all([
    shop.influencer(),
    shop.member(),
    shop.member(),
  ]);
  const coat = await shop.item(seller, { title: 'Coat' });
  await shop.item(seller, { title: 'Scarf' });
  const page = await open(`/items/${coat.id}`, { as: slower });

  let orderId = '';
  await page.route('**/orders', async (buyCall) => {
    orderId = await shop.reserve(quicker, coat);
    await buyCall.continue();
  });
  await button(page, 'Buy').click();
  const sheet = page.getByRole('dialog', { name: 'Just sold' });
  await expect(sheet.getByRole('group', { name: 'Scarf' })).toBeVisible();
  await button(page, 'Tell me if it comes back').click();
  await expect(sheet).toContainText('We’ll tell you the moment the hold lapses.');
  await expect(page).toBeAccessible();

  await quicker.call('orders', 'cancel', { orderId });
  await button(page, 'Back to the piece').click();
  await expect(button(page, 'Buy')).toBeEnabled();
  await page.goto('/notifications');
  await page
    .getByRole('button', { name: /A piece you missed is back/ })
    .first()
    .click();
  await expect(page).toHaveURL(`/items/${coat.id}`);
});
