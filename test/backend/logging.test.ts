import { expect, test, vi } from 'vitest';
import { ADDRESS, newBankAccount } from '../support/samples';
import { openShop, refusalOf } from '../support/shop';

/** The worst case: a vendor whose error quotes the whole request. */
async function rejectWithArguments(...args: unknown[]): Promise<never> {
  throw new Error(`Rejected ${JSON.stringify(args, null, 1).replaceAll('\n', '')}`);
}

test('no personal data reaches the log or a job’s error when every outside service fails', async () => {
  const shop = openShop();
  const { orderId, buyer, seller } = await shop.order('disputed');
  await seller.call('orders', 'acceptRefund', { orderId, returnAddress: ADDRESS });
  const { parcel } = await shop.order('shipped', { buyer, seller });
  const bankAccount = newBankAccount();

  shop.expectErrors(/Rejected/);
  const sendMail = vi.spyOn(shop.ctx.mailer, 'send').mockImplementation(rejectWithArguments);
  vi.spyOn(shop.ctx.push, 'send').mockImplementation(rejectWithArguments);
  vi.spyOn(shop.carriers, 'lookUp').mockImplementation(rejectWithArguments);
  vi.spyOn(shop.gateway, 'checkAccountHolder').mockImplementation(rejectWithArguments);
  await refusalOf(shop.signedOut.call('account', 'requestCode', { email: buyer.email }));
  await refusalOf(seller.call('account', 'saveBankAccount', bankAccount));
  await shop.settle();

  const jobErrors = (await shop.all('jobs')).map(({ lastError }) => lastError);
  const logged = [...shop.errors, ...jobErrors].join('\n');
  for (const quotedField of ['subject', 'notificationId', 'trackingNo', 'accountNumber']) {
    expect(logged).toContain(quotedField);
  }
  const [code] = /\d{6}/.exec(sendMail.mock.calls[0][0].text);
  const personalValues = [
    ...[buyer.email, seller.email, code, bankAccount.accountNumber, parcel.trackingNo],
    ...[ADDRESS.phone, ADDRESS.line1],
  ];
  expect(personalValues.filter((value) => logged.includes(value))).toEqual([]);
});
