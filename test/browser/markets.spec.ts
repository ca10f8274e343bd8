import { after, HOUR, MINUTE, SECOND } from '@danchu/domain';
import { expect, test } from '../support/browser';
import { getButton } from '../support/locators';
import { announcedMarket } from '../support/markets';
import { signInByCode } from '../support/signIn';

// Every Home shows an announced market.
const alone = { tag: '@alone' };

test(
  'an influencer makes a market, previews it, announces it and calls it off',
  alone,
  async ({ shop, open }) => {
    const [seller, fan] = await Promise.all([shop.influencer(), shop.member()]);
    const owner = await open('/studio', { as: seller });
    await getButton(owner, 'New flea market').click();
    await owner.getByRole('textbox', { name: 'Title' }).fill('Winter coats');
    await getButton(owner, 'Create market').click();
    await expect(owner.getByText('Only you can see this preview')).toBeVisible();
    await expect(getButton(owner, 'Announce')).toBeDisabled();

    const [{ id: marketId }] = await shop.all('markets', { sellerId: seller.id });
    await shop.item(seller, { marketId, title: 'Camel coat' });
    await expect(owner.getByRole('group', { name: 'Camel coat' })).toContainText(/Opens .* 20:00/);
    await expect(owner).toBeAccessible();
    const guest = await open(`/markets/${marketId}`);
    await expect(guest.getByText('We can’t find this flea market')).toBeVisible();

    await getButton(owner, 'Announce').click();
    await getButton(owner, 'Announce to followers').click();
    await expect(getButton(owner, 'Share the link')).toBeVisible();

    await guest.goto('/');
    await guest
      .getByRole('button', { name: new RegExp(`Winter coats.*${seller.nickname}`) })
      .click();
    await getButton(guest, 'Remind me').click();
    await signInByCode(guest, shop, fan.email);
    await expect(getButton(guest, 'Reminder on')).toBeVisible();

    await getButton(owner, 'Call off').click();
    await getButton(owner, 'Call off and tell them').click();
    await expect(guest.getByText('This flea market was called off')).toBeVisible();
    await shop.settle();
    expect((await shop.mailsTo(fan))[0].subject).toBe('Your flea market was called off');

    await getButton(owner, 'Delete').click();
    await getButton(owner, 'Delete and sell from wardrobe').click();
    await expect(owner).toHaveURL(`/wardrobes/${seller.id}`);
    await expect(owner.getByRole('group', { name: 'Camel coat' })).not.toContainText('Opens');
  },
);

test(
  'a market opens in two browsers with no reload, though one’s clock is an hour fast',
  alone,
  async ({ shop, open }) => {
    const { marketId, pieces } = await announcedMarket(shop, {
      opensAt: after(await shop.now(), 30 * MINUTE),
      pieces: [{ title: 'Coat' }, { title: 'Scarf' }],
    });
    const buyer = await shop.member({ address: true });
    const [punctual, fast] = await Promise.all([
      open(`/markets/${marketId}`),
      open('about:blank', { as: buyer, newContext: true }),
    ]);
    await fast.clock.setSystemTime(Date.now() + HOUR);
    await fast.goto(`/markets/${marketId}`);

    for (const page of [punctual, fast]) {
      await expect(page.getByRole('timer')).toHaveText(/^2\d:\d\d$/);
      await expect(getButton(page, 'Buy Coat')).toBeDisabled();
    }
    await expect(punctual).toBeAccessible();

    // Written directly, because `saveMarket` would refuse this time if the call took over 4 seconds.
    const opensAt = after(await shop.now(), 4 * SECOND);
    const batch = shop.db.firestore.batch().update(shop.db.doc('markets', marketId), { opensAt });
    for (const { id } of pieces) batch.update(shop.db.doc('items', id), { opensAt });
    await batch.commit();
    await expect(getButton(fast, 'Buy Coat')).toBeEnabled();
    expect((await shop.now()).getTime()).toBeGreaterThanOrEqual(opensAt.getTime());
    await expect(getButton(punctual, 'Buy Coat')).toBeEnabled();
    await expect(punctual.getByText('2 of 2 left')).toBeVisible();

    await getButton(fast, 'Buy Coat').click();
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
  await getButton(page, 'Buy').click();
  const sheet = page.getByRole('dialog', { name: 'Just sold' });
  await expect(sheet.getByRole('group', { name: 'Scarf' })).toBeVisible();
  await getButton(page, 'Tell me if it comes back').click();
  await expect(sheet).toContainText('We’ll tell you the moment the hold lapses.');
  await expect(page).toBeAccessible();

  await quicker.call('orders', 'cancel', { orderId });
  // A trial click fails if the sheet's backdrop covers the toast.
  await getButton(page.getByRole('status'), /A piece you missed is back/).click({ trial: true });
  await getButton(page, 'Back to the piece').click();
  await expect(getButton(page, 'Buy')).toBeEnabled();
  await page.goto('/notifications');
  await page
    .getByRole('button', { name: /A piece you missed is back/ })
    .first()
    .click();
  await expect(page).toHaveURL(`/items/${coat.id}`);
});
