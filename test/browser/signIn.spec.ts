import { paths } from '@danchu/domain';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser';
import { getButton, getTabLink } from '../support/locators';
import { unique } from '../support/samples';
import { askForCode, chooseNickname, signInByCode, storedText } from '../support/signIn';

async function openProvider(page: Page, provider: string) {
  const popup = page.waitForEvent('popup');
  await getButton(page, `Continue with ${provider}`).click();
  return popup;
}

test('Buy tapped signed out leads through a code and a nickname to Checkout', async ({
  shop,
  open,
}) => {
  const seller = await shop.member();
  const item = await shop.item(seller);
  const page = await open(paths.item(item.id));
  await getButton(page, 'Buy').click();
  await expect(getButton(page, 'Send me a code')).toBeVisible();

  const code = await askForCode(page, shop, `${unique()}@Danchu.test `);
  const codeField = page.getByRole('textbox', { name: 'Code' });
  await codeField.fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByRole('alert')).toHaveText('That code is wrong. You have 4 tries left.');
  await expect(page).toBeAccessible();
  await codeField.fill(code);

  await chooseNickname(page, seller.nickname.toUpperCase());
  await expect(page.getByRole('alert')).toHaveText('That nickname is taken.');
  await expect(page).toBeAccessible();
  await chooseNickname(page, `m${unique()}`);

  await expect(page).toHaveURL(/\/checkout\/\w+$/);
  expect(await shop.all('orders', { itemId: item.id })).toMatchObject([
    { state: 'pending_payment' },
  ]);
});

for (const provider of ['Google', 'Apple']) {
  test(`${provider} opens the account that has the same address`, async ({ shop, open }) => {
    const member = await shop.member();
    const page = await open('/settings/profile');
    await getButton(page, 'Sign in').click();
    await (await openProvider(page, provider)).getByRole('link', { name: 'Cancel' }).click();

    const popup = await openProvider(page, provider);
    await expect(page.getByRole('alert')).toBeHidden();
    await popup.getByLabel('E-mail address').fill(member.email);
    await getButton(popup, 'Continue').click();
    await expect(page.getByRole('textbox', { name: 'Nickname' })).toHaveValue(member.nickname);
  });
}

test('when Auth cannot be reached, Sign-in says so and the same code still works', async ({
  shop,
  open,
  allowConsole,
}) => {
  allowConsole(/ERR_FAILED/);
  const member = await shop.member();
  const page = await open('/sign-in');
  await page.route(/signInWithCustomToken/, (route) => route.abort(), { times: 1 });

  await signInByCode(page, shop, member.email);
  await expect(page.getByRole('alert')).toContainText('connection');
  await expect(page).toHaveURL('/sign-in');
  await getButton(page, 'Sign in').click();
  await expect(page).toHaveURL('/');
});

test('a session survives a restart, and sign-out leaves nothing of it on the device', async ({
  shop,
  open,
}) => {
  const { buyer, item, orderId } = await shop.order('paid', {
    item: { title: `Coat ${unique()}` },
  });
  const page = await open('/sign-in');
  await signInByCode(page, shop, buyer.email);
  await getTabLink(page, 'My').click();
  await expect(page).toHaveURL('/my');
  await page.reload();
  await expect(page.getByText(item.title)).toBeVisible();
  await expect.poll(() => storedText(page)).toContain(orderId);

  await getButton(page, 'Settings').click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/');
  await getTabLink(page, 'My').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(await storedText(page)).not.toMatch(
    new RegExp(`${buyer.id}|${buyer.email}|addressSnapshot`),
  );
});
