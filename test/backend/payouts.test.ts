import { after, DAY, HOUR } from '@danchu/domain';
import { expect, test } from 'vitest';
import { amountsMoved, balances, noticesOf } from '../support/books';
import { createPromotion } from '../support/promotions';
import { newBankAccount } from '../support/samples';
import { openShop, refusalOf } from '../support/shop';

test('confirmed on 2026-05-22 at 00:30 in Seoul, on a server in UTC, a payout is sent on 2026-05-26', async () => {
  const shop = openShop();
  expect(new Date().getTimezoneOffset()).toBe(0);
  shop.clock.set('2026-05-22T00:30:00+09:00');
  const { orderId, seller } = await shop.order('confirmed');
  expect(await shop.get('payouts', orderId)).toMatchObject({
    scheduledFor: '2026-05-26',
    fee: 2_500,
    amount: 50_500,
  });

  await shop.passTo('2026-05-25T23:59:00+09:00');
  expect(amountsMoved(shop).transfers).toEqual([]);
  await shop.passTo('2026-05-26T00:00:00+09:00');
  expect(amountsMoved(shop).transfers).toEqual([50_500]);
  expect(await noticesOf(shop, seller, 'payout_sent')).toHaveLength(1);
  expect(await balances(shop)).toEqual({ gateway: 2_500, fees: -2_500 });
});

test('the batch goes by the holiday table as it is on the day', async () => {
  const shop = openShop();
  const [operator] = await Promise.all([shop.operator(), shop.order('confirmed')]);
  await operator.call('admin', 'importHolidays', { text: '2026-05-12,임시공휴일' });
  await shop.pass(DAY);
  expect(await refusalOf(operator.call('admin', 'releasePayouts', {}))).toEqual({
    code: 'not_a_business_day',
  });
  expect(amountsMoved(shop).transfers).toEqual([]);
  await shop.pass(DAY);
  expect(amountsMoved(shop).transfers).toEqual([50_500]);
});

test('the batch run twice at once makes each transfer once', async () => {
  const shop = openShop();
  const [operator] = await Promise.all([
    shop.operator(),
    shop.order('confirmed'),
    shop.order('confirmed'),
  ]);
  shop.gateway.faults.add('key_forgotten');
  shop.clock.advance(DAY);
  const runs = await Promise.all([1, 2].map(() => operator.call('admin', 'releasePayouts', {})));
  await Promise.all([shop.backend.runDueJobs(), shop.backend.runDueJobs()]);

  expect(runs[0].released + runs[1].released).toBe(2);
  expect(amountsMoved(shop).transfers).toEqual([50_500, 50_500]);
});

test('a transfer whose answer is lost is not sent again', async () => {
  const shop = openShop();
  shop.expectErrors(/did not answer/);
  const { orderId } = await shop.order('confirmed');
  shop.gateway.faults.add('key_forgotten');
  shop.gateway.faults.add('answer_lost', { only: 'transfer' });
  await shop.pass(DAY);
  await shop.pass(HOUR);
  expect((await shop.get('payouts', orderId)).state).toBe('sent');
  expect(amountsMoved(shop).transfers).toEqual([50_500]);
});

test('with no bank account a payout stays scheduled, the seller is reminded once, and adding one sends it', async () => {
  const shop = openShop();
  const { orderId, seller } = await shop.order('confirmed', { seller: await shop.member() });
  await shop.pass(DAY);
  await shop.pass(DAY);
  expect((await shop.get('payouts', orderId)).state).toBe('scheduled');
  expect(await noticesOf(shop, seller, 'payout_needs_account')).toHaveLength(1);

  await seller.call('account', 'saveBankAccount', newBankAccount());
  await shop.settle();
  expect(amountsMoved(shop).transfers).toEqual([50_500]);
});

test.each([
  [
    'the seller saves an account',
    (_shop, { seller }) => seller.call('account', 'saveBankAccount', newBankAccount()),
  ],
  [
    'the operator retries',
    async (shop, { orderId }) => (await shop.operator()).call('admin', 'retryPayout', { orderId }),
  ],
])('a refused transfer is failed with its reason, and goes again once %s', async (_name, mend) => {
  const shop = openShop();
  const scene = await shop.order('confirmed');
  await shop.settle();
  shop.gateway.faults.add('transfer_refused', { times: 1 });
  await shop.pass(DAY);
  expect(await shop.get('payouts', scene.orderId)).toMatchObject({
    state: 'failed',
    failure: '은행에서 입금을 거절했어요.',
  });

  await mend(shop, scene);
  await shop.settle();
  expect(amountsMoved(shop).transfers).toEqual([50_500]);
});

test('the largest bonus valid at confirmation applies, within its limit, on top of the payout', async () => {
  const shop = openShop();
  const bonus = (fields) => createPromotion(shop, { kind: 'payout_bonus', ...fields });
  await bonus({ value: 1_000 });
  await bonus({ value: 3, valueType: 'percent', maxUsesPerSeller: 1 });
  await bonus({ value: 9_000, startsAt: after(shop.clock.now(), HOUR).toISOString() });
  const { seller } = await shop.order('confirmed');
  await shop.order('confirmed', { seller });
  await shop.pass(DAY);
  expect(amountsMoved(shop).transfers.sort()).toEqual([51_500, 52_000]);
});

test('a bank account is checked, masked, one member’s alone, and its change is mailed', async () => {
  const shop = openShop();
  const [owner, other] = await shop.members(2);
  const account = { bankCode: '088', accountNumber: '110-123-456789', holderName: '김단추' };
  const save = (member, fields) =>
    member.call('account', 'saveBankAccount', { ...account, ...fields });
  await save(owner, {});
  await save(owner, {});

  expect(await refusalOf(save(other, {}))).toEqual({ code: 'bank_account_taken' });
  expect(await refusalOf(save(owner, { accountNumber: '110123450404' }))).toEqual({
    code: 'holder_mismatch',
  });
  expect(await shop.get('bankAccounts', owner.id)).toMatchObject({
    accountNumberMasked: '********6789',
    verified: true,
  });
  expect(JSON.stringify(await shop.all('bankTokens'))).not.toContain('110123456789');

  await save(owner, { accountNumber: '3333012345678' });
  await shop.settle();
  expect(shop.mailsTo(owner).map(({ text }) => text)).toEqual([
    expect.stringContaining('끝자리 5678'),
  ]);
});
