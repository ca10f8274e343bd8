import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { getButton } from '../support/locators';
import { unique } from '../support/samples';

const expectTiles = (page: Page, ...titles: string[]) =>
  expect(page.getByRole('group')).toHaveText(titles.map((title) => new RegExp(title)));

test('search by text, under each sort and every filter', async ({ shop, open }) => {
  const seller = await shop.member();
  const word = unique();
  const luxury = { category: 'luxury', brand: 'Hermès', size: 'F', condition: 'like_new' };
  await shop.item(seller, { ...luxury, title: `실크 스카프 ${word}`, price: 300_000 });
  await shop.item(seller, { title: `트위드 재킷 ${word}`, price: 40_000 });
  await shop.order('paid', {
    seller,
    item: { ...luxury, title: `울 머플러 ${word}`, price: 90_000 },
  });

  const page = await open('/search', { animations: true });
  const box = page.getByRole('searchbox');
  await box.pressSequentially(`자켓 ${word}`);
  await expectTiles(page, '재킷');
  await expect(box).toBeFocused();

  await box.fill(word);
  await box.press('Enter');
  await expectTiles(page, '머플러', '재킷', '스카프');
  await page.getByRole('radio', { name: 'Lowest price' }).click();
  await expectTiles(page, '재킷', '머플러', '스카프');
  await page.getByRole('radio', { name: 'Highest price' }).click();
  await expectTiles(page, '스카프', 'Sold.*머플러', '재킷');
  await expect(page).toBeAccessible();

  await getButton(page, 'Filters').click();
  const sheet = page.getByRole('dialog', { name: 'Filters' });
  await sheet.getByRole('switch', { name: 'Available only' }).click();
  await sheet.getByRole('radio', { name: 'Luxury' }).click();
  await sheet.getByRole('radio', { name: 'Like new' }).click();
  await sheet.getByRole('textbox', { name: 'Brand' }).fill('에르');
  await sheet.getByRole('button', { name: 'Hermès' }).click();
  await sheet.getByRole('textbox', { name: 'Size' }).fill('프리');
  await sheet.getByRole('textbox', { name: 'Minimum price' }).fill('50,000원');
  await sheet.getByRole('textbox', { name: 'Maximum price' }).fill('5000');
  await getButton(page, 'Show items').click();
  await expect(sheet.getByRole('alert')).toHaveText('This is below the minimum price.');
  await expect(page).toBeAccessible();
  await sheet.getByRole('textbox', { name: 'Maximum price' }).fill('500000');
  await getButton(page, 'Show items').click();
  await expectTiles(page, '스카프');

  await page.reload();
  await expect(getButton(page, 'Filters 6')).toBeVisible();
  await expectTiles(page, '스카프');
  await getButton(page, 'Clear text').click();
  await getButton(page, word).click();
  await expect(box).toHaveValue(word);
});

test('no result offers to drop a filter', async ({ shop, open }) => {
  const { title } = await shop.item(await shop.member(), { title: unique(), size: 'M' });
  const page = await open(`/search?text=${title}&size=XL&category=vintage`);

  await expect(page.getByRole('heading', { name: 'No results' })).toBeVisible();
  await getButton(page, 'Remove filter: Size XL').last().click();
  await expectTiles(page, title);
});
