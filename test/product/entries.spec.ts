import { functionUrl } from '@danchu/dev/src/place';
import { postJson } from '@danchu/dev/src/request';
import { Inbox } from '@danchu/dev/src/standIns/inbox';
import { expect, test } from '../support/browser';
import { getButton, getText } from '../support/locators';
import { productPorts as ports } from '../support/ports';
import { newBankAccount } from '../support/samples';
import { chooseNickname, signInByCode } from '../support/signIn';

const smtp = new Inbox();
test.beforeAll(() => smtp.listen(ports.smtp));
test.afterAll(() => smtp.close());

test('a code arrives by the SMTP server in the settings, and Sell says what it lacks', async ({
  open,
}) => {
  const page = await open('/sign-in');
  await expect(getButton(page, 'Send me a code')).toBeVisible();
  await expect(getButton(page, 'Operator')).toBeHidden();
  await signInByCode(
    page,
    { mailsTo: async ({ email }) => smtp.to(email) },
    'first@danchu.example',
  );
  await chooseNickname(page, '첫손님');
  await expect(page).not.toHaveURL(/sign-in/);

  await page.goto('/sell');
  await expect(getText(page, /Photo storage is not connected yet/)).toBeVisible();
});

test('browsing and Buy work, and Pay says that no gateway is connected', async ({ shop, open }) => {
  const [seller, buyer] = await Promise.all([shop.member(), shop.member()]);
  const item = await shop.item(seller, { photoKeys: [`${seller.id}/photo.jpg`] });
  await shop.addAddress(buyer);

  const page = await open('/search', { as: buyer });
  await getText(page, item.title).click();
  await getButton(page, 'Buy').click();
  await getButton(page, /^Pay/).click();

  await expect(getText(page, 'Payments are not connected yet.')).toBeVisible();
  expect(await shop.all('orders')).toMatchObject([{ itemId: item.id, state: 'pending_payment' }]);
  expect(await shop.all('payments')).toEqual([]);
});

test('with no gateway the sweeps run, and no bank account or webhook is accepted', async ({
  shop,
}) => {
  for (const sweep of ['sweepEveryMinute-0', 'sweepHourly-0']) {
    expect((await postJson(functionUrl(ports, sweep))).status).toBe(200);
  }
  const member = await shop.member();
  const saving = member.call('account', 'saveBankAccount', newBankAccount());
  await expect(saving).rejects.toThrow('gateway_not_connected');
  await expect(postJson(functionUrl(ports, 'paymentWebhook'))).rejects.toThrow('answered 400');
});
