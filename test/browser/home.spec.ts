import { expect, test } from '../support/browser';
import { getTabLink } from '../support/locators';
import { unique } from '../support/samples';
import { chooseNickname, signInByCode } from '../support/signIn';

test('check 1: Empty start', { tag: '@alone' }, async ({ shop, open }) => {
  await shop.empty();
  const page = await open('/sign-in');
  await signInByCode(page, shop, `${unique()}@danchu.test`);
  await chooseNickname(page, `m${unique()}`);

  await expect(page.getByRole('heading', { name: 'No items yet' })).toBeVisible();
  await expect(page).toBeAccessible();
  await page.getByRole('button', { name: 'Sell the first item' }).click();
  await expect(page).toHaveURL(/\/sell$/);

  await getTabLink(page, 'Home').click();
  const { title } = await shop.item(await shop.member(), { category: 'luxury' });
  await expect(page.getByRole('group', { name: title })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No items yet' })).toBeHidden();

  await page.getByRole('button', { name: 'See all: Luxury' }).click();
  await expect(page.getByRole('button', { name: 'Remove filter: Luxury' })).toBeVisible();
  await expect(page.getByRole('group', { name: title })).toBeVisible();
});
