import { availability } from '@danchu/domain';
import { expect, test } from '../support/browser';
import { chooseFiles } from '../support/interactions';
import { getButton, getField, getText, getTile } from '../support/locators';
import { photoFile } from '../support/photos';
import { unique } from '../support/samples';
import { chooseNickname, signInByCode } from '../support/signIn';

test.describe('a shared link, opened signed out', () => {
  test('Follow leads a newcomer through sign-in and is finished on return', async ({
    shop,
    open,
  }) => {
    const influencer = await shop.influencer();
    const { title } = await shop.item(influencer);
    const page = await open(`/wardrobes/${influencer.id}`);
    await expect(getTile(page, title)).toBeVisible();
    await expect(page).toHaveTitle(new RegExp(`${influencer.nickname}’s wardrobe`));

    await getButton(page, `Follow ${influencer.nickname}`).click();
    await signInByCode(page, shop, `${unique()}@danchu.test`);
    await chooseNickname(page, `n${unique()}`);

    await expect(getButton(page, `Following ${influencer.nickname}`)).toBeVisible();
    await expect.poll(() => shop.get('users', influencer.id)).toMatchObject({ followerCount: 1 });
    await expect(getText(page, '1 follower')).toBeVisible();
    await expect(getButton(page, `Mute ${influencer.nickname}`)).toBeEnabled();

    await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
    await getButton(page, 'Share').click();
    await expect(page.getByText('Link copied')).toBeVisible();
    await expect(page).toHaveURL(await page.evaluate(() => navigator.clipboard.readText()));
  });

  test('so is Like', async ({ shop, open }) => {
    const [seller, visitor] = await Promise.all([shop.member(), shop.member()]);
    const item = await shop.item(seller);
    const page = await open(`/wardrobes/${seller.id}`);

    await getButton(getTile(page, item.title), 'Like').click();
    await signInByCode(page, shop, visitor.email);

    await expect(getButton(getTile(page, item.title), 'Like')).toHaveAttribute(
      'aria-pressed',
      'true',
    );
    await expect
      .poll(() => shop.all('likes', { itemId: item.id }))
      .toMatchObject([{ userId: visitor.id }]);
    await expect(getButton(page, /^Follow /)).toHaveCount(0);
  });

  test('so is Buy', async ({ shop, open }) => {
    const [influencer, visitor] = await Promise.all([shop.influencer(), shop.member()]);
    const item = await shop.item(influencer);
    const page = await open(`/wardrobes/${influencer.id}`);

    await getTile(page, item.title).click();
    await getButton(page, 'Buy').click();
    await signInByCode(page, shop, visitor.email);

    await expect(page.getByRole('heading', { name: 'Checkout' })).toBeVisible();
    expect(await shop.all('orders', { itemId: item.id })).toMatchObject([
      { buyerId: visitor.id, state: 'pending_payment' },
    ]);
  });
});

test('a long wardrobe counts, narrows, sorts and pages, with a far pin first', async ({
  shop,
  open,
}) => {
  const owner = await shop.influencer();
  const sold = availability({ hiddenFor: [], liveOrder: { id: 'order', holdEndsAt: null } });
  const pieces = await shop.items(owner, 30, (index) => ({
    title: `Piece ${index}`,
    ...(index === 27 && { price: 9_000, size: '245', sizeKey: '245' }),
    ...(index === 3 && { category: 'luxury', size: 'S', sizeKey: 's' }),
  }));
  await owner.call('wardrobes', 'pin', { itemId: pieces[29].id, pinned: true });
  const page = await open(`/wardrobes/${owner.id}`);
  const tiles = getTile(page, /^Piece/);
  const topLeft = () =>
    tiles.evaluateAll((all) => {
      const placeOf = (each: Element) =>
        each.getBoundingClientRect().y * 1e4 + each.getBoundingClientRect().x;
      return all.sort((a, b) => placeOf(a) - placeOf(b))[0]?.ariaLabel;
    });
  await expect(page.getByRole('tab', { name: 'Available 30' })).toBeVisible();
  await expect.poll(topLeft).toBe('Piece 29');

  await getButton(page, 'Luxury').click();
  await expect(tiles).toHaveText([/Piece 3/]);
  await getButton(page, 'Size M').click();
  await getButton(page, 'Clear filters').click();
  await getButton(page, 'Other size').click();
  await page.getByRole('textbox', { name: 'Size' }).fill('245mm');
  await getButton(page.getByRole('dialog'), '245').click();
  await expect(tiles).toHaveText([/Piece 27/]);
  await getButton(page, 'Size 245').click();
  await getButton(page, /: Newest$/).click();
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expect.poll(topLeft).toBe('Piece 27');

  await shop.db.doc('items', pieces[0].id).update(sold);
  await page.getByRole('tab', { name: 'Sold 1' }).click();
  await expect(tiles).toHaveText([/Piece 0/]);
  await page.getByRole('tab', { name: 'Reviews 0' }).click();
  await expect(page.getByRole('heading', { name: 'No reviews yet' })).toBeVisible();
  await page.getByRole('tab', { name: 'Available 29' }).click();
  await expect
    .poll(() => page.mouse.wheel(0, 2_000).then(() => getTile(page, 'Piece 28').count()))
    .toBe(1);
});

test('the owner edits the wardrobe in place', async ({ shop, open }) => {
  const owner = await shop.member();
  const { title } = await shop.item(owner);
  const page = await open(`/wardrobes/${owner.id}`, { as: owner });
  const sheet = page.getByRole('dialog');

  await getButton(page, 'Edit wardrobe').click();
  await getField(sheet, 'Bio').fill('오래 입을 옷만 골라요');
  await getField(sheet, 'Style tags').fill('#미니멀 #90s');
  await getField(sheet, 'Height').fill('1.68');
  await getField(sheet, 'Shoes').fill('240');
  await getButton(sheet, 'Save').click();
  await expect(sheet.getByText('Enter a height in centimetres')).toBeVisible();
  await expect(page).toBeAccessible();
  await getButton(sheet, 'Close').click();
  await getButton(page, 'Edit wardrobe').click();
  await getField(sheet, 'Height').fill('168cm');
  await getButton(sheet, 'Save').click();
  await expect(sheet).toHaveCount(0);
  await expect(getText(page, '오래 입을 옷만 골라요')).toBeVisible();
  await expect(getText(page, '#90s')).toBeVisible();
  await expect(page.getByRole('group', { name: 'Height and usual sizes' })).toHaveText(
    'Height168 cmShoes240',
  );

  for (const change of ['Change cover photo', 'Change profile photo']) {
    await getButton(page, change).click();
    const upload = page.waitForResponse('**/media');
    await chooseFiles(getButton(sheet, /^Choose/), await photoFile());
    await upload;
    await expect(sheet.getByRole('progressbar')).toHaveCount(0);
    await getButton(sheet, 'Save').click();
    await expect(sheet).toHaveCount(0);
  }
  await getButton(getTile(page, title), 'Pin to the front').click();
  await expect(getButton(getTile(page, title), 'Unpin')).toBeVisible();
  const ownPhoto = expect.stringMatching(`^${owner.id}/`);
  expect(await shop.get('users', owner.id)).toMatchObject({
    avatarKey: ownPhoto,
    wardrobe: { coverKey: ownPhoto },
  });
});
