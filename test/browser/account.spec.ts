import { expect, test } from '../support/browser';
import { chooseFiles } from '../support/interactions';
import { getButton, getField } from '../support/locators';
import { photoFile } from '../support/photos';
import { ADDRESS, unique } from '../support/samples';
import { storedText } from '../support/signIn';

test('a profile is edited, and Back asks before it loses the typing', async ({ shop, open }) => {
  const member = await shop.member();
  const nickname = `옷장 ${unique()}`;
  const page = await open('/settings', { as: member });
  await page.getByRole('button', { name: 'Edit profile' }).click();

  const upload = page.waitForResponse(/\/media$/);
  await chooseFiles(getButton(page, 'Choose photo'), await photoFile());
  await upload;
  await getField(page, 'Nickname').fill(nickname);
  await getField(page, 'Bio').fill(' 90s <b>Margiela</b> ');
  await expect(page).toBeAccessible();

  await getButton(page, 'Back').click();
  await getButton(page.getByRole('dialog'), 'Keep editing').click();
  await getButton(page, 'Save').click();
  await expect(page.getByRole('button', { name: nickname })).toBeVisible();
  expect(await shop.get('users', member.id)).toMatchObject({
    nickname,
    bio: '90s <b>Margiela</b>',
    avatarKey: expect.stringContaining(`${member.id}/`),
  });
});

test('the address book always has one default', async ({ shop, open }) => {
  const member = await shop.member({ address: true });
  const page = await open('/settings/addresses', { as: member, animations: true });
  const theDefault = page.getByRole('listitem').filter({ hasText: 'Default' });

  await getButton(page, 'Add address').click();
  await getField(page, 'Recipient').fill('박준');
  await getButton(page, 'Close').click();
  await expect(page.getByRole('dialog', { name: 'Leave without saving?' })).toBeVisible();
  await expect(getField(page, 'Recipient'), 'A covered sheet is hidden').toHaveCount(0);
  await getButton(page, 'Keep editing').click();
  await getField(page, 'Phone').fill('+82 10 9876 5432');
  await getField(page, 'Postcode').fill('0478');
  await getField(page, 'Street address').fill('서울 성동구 연무장길 12');
  await page.getByRole('checkbox', { name: 'Use as my default address' }).check();
  await getButton(page, 'Save address').click();
  await expect(getField(page, 'Postcode')).toHaveAttribute('aria-invalid', 'true');
  await getField(page, 'Postcode').fill('０４７８２');
  await getButton(page, 'Save address').click();

  await expect(theDefault).toHaveText(/박준.*\(04782\).*010-9876-5432/);
  await expect(page).toBeAccessible();
  await getButton(page, 'Delete address: 박준').click();
  await getButton(page.getByRole('dialog'), 'Delete address').click();
  await expect(page.getByRole('listitem')).toHaveCount(1);
  await expect(theDefault).toContainText(ADDRESS.recipient);
});

test('the language and the silenced topics reach the account', async ({ shop, open }) => {
  const member = await shop.member();
  const page = await open('/settings', { as: member });
  await getButton(page, 'Notification settings').click();
  await page.getByRole('switch', { name: 'Following' }).uncheck();
  await page.getByRole('switch', { name: 'Events' }).uncheck();
  await expect(page).toBeAccessible();

  await getButton(page, 'Back').click();
  await page.getByRole('radio', { name: '한국어' }).check();
  await expect
    .poll(() => shop.get('accounts', member.id))
    .toMatchObject({ locale: 'ko', silencedTopics: ['following', 'events'] });

  await page.reload();
  await expect(page).toHaveTitle('설정 · 단추');
  await expect(page.locator('html')).toHaveAttribute('lang', 'ko');
});

test('an account is deleted only once its order has ended', async ({ shop, open }) => {
  const { buyer, orderId } = await shop.order('pending_payment');
  const page = await open('/settings/delete', { as: buyer });
  async function askToDelete() {
    await getButton(page, 'Delete account').click();
    await getButton(page, 'Delete my account').click();
  }

  await askToDelete();
  await expect(page.getByRole('alert')).toContainText('You have an order under way');
  await expect(page).toBeAccessible();

  await buyer.call('orders', 'cancel', { orderId });
  await askToDelete();
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  await expect(page).toHaveURL('/');
  expect(await shop.db.find('users', buyer.id)).toBeUndefined();
  expect(await storedText(page)).not.toContain(buyer.id);
});
