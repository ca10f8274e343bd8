import { availability, canRelist, MINUTE } from '@danchu/domain';
import { transact } from '@danchu/functions/core/transaction';
import { standingJobs } from '@danchu/functions/services/trust/standingJobs';
import { suspendSeller } from '@danchu/functions/services/trust/suspension';
import { runJob } from '@danchu/functions/workers/runJob';
import { expect, test } from 'vitest';
import { selectDataSize } from '../support/dataSize';
import type { Member } from '../support/marketplace';
import { ADDRESS, newBankAccount } from '../support/samples';
import { openShop, refusalOf, type Shop } from '../support/shop';

const decide = (operator: Member, { id: sellerId }: Member, outcome: 'reinstate' | 'ban') =>
  operator.call('admin', 'decideSuspension', { sellerId, outcome, reason: 'Reviewed' });

const suspend = (shop: Shop, seller: Member) =>
  transact(shop.ctx, (tx) => suspendSeller(tx, seller.id, { reason: 'Fake' }));

const countListed = ({ db }: Shop) => db.count(db.collection('items').where('listed', '==', true));

/** Runs the job that hides or restores items, with something happening after its first page. */
function runInterrupted(shop: Shop, seller: Member, interrupt: () => Promise<unknown>) {
  const job = standingJobs.find(({ name }) => name === 'standingItems')!;
  const interruptions = [interrupt];
  const interrupted: typeof job = {
    ...job,
    run: (ctx, payload, run) =>
      job.run(ctx, payload, {
        ...run,
        async checkpoint(cursor) {
          await run.checkpoint(cursor);
          await interruptions.pop()?.();
        },
      }),
  };
  return runJob(shop.ctx, [interrupted], `standingItems_${seller.id}`);
}

const ITEM_COUNT = selectDataSize({ quick: 600, full: 2_000 });

test(`an upheld counterfeit stops a seller of ${ITEM_COUNT} items at once, and hiding them survives a crash`, async () => {
  const shop = openShop();
  const [seller, operator, shopper] = await Promise.all([
    shop.member({ bank: true }),
    shop.operator(),
    shop.member(),
  ]);
  const [unsold, paying, holding] = await shop.items(seller, ITEM_COUNT);
  const earned = await shop.order('confirmed', { seller });
  const fake = await shop.order('disputed', { seller });
  await shop.reserve(shopper, holding!);
  const orderId = await shop.reserve(shopper, paying!);
  const { payUrl } = await shopper.call('orders', 'pay', { orderId, address: ADDRESS });

  await operator.call('admin', 'resolveDispute', {
    orderId: fake.orderId,
    outcome: 'refund',
    reason: 'The serial is forged',
    upheldReason: 'counterfeit',
  });

  expect((await shop.get('items', unsold!.id)).listed).toBe(true);
  expect((await shop.get('users', seller.id)).record.suspended).toBe(true);
  expect(await refusalOf(shop.reserve(shopper, unsold!))).toEqual({ code: 'item_unavailable' });
  expect(await refusalOf(shop.item(seller))).toEqual({ code: 'seller_suspended' });
  await shop.settlePayment(payUrl!);

  shop.expectErrors(/Job failed/);
  await runInterrupted(shop, seller, () => Promise.reject(new Error('Killed')));
  expect(await countListed(shop)).toBeGreaterThan(ITEM_COUNT / 2);
  await shop.pass(15 * MINUTE);

  expect(await countListed(shop)).toBe(0);
  expect(await shop.get('items', holding!.id)).toMatchObject({ liveOrder: null, state: 'hidden' });
  expect(await shop.get('payouts', earned.orderId)).toMatchObject({ state: 'held' });
  const refunded = shop.gateway.books().refunds.map((refund) => refund.orderId);
  expect(refunded.sort()).toEqual([fake.orderId, orderId].sort());
  expect(shop.mailsTo(seller).map(({ text }) => text)).toContainEqual(
    expect.stringMatching(/정산이 보류돼요. 사유: The serial is forged/),
  );
});

test('reinstating brings back only what the suspension hid, and frees the payouts', async () => {
  const shop = openShop();
  const operator = await shop.operator();
  const { seller, item: sold, orderId } = await shop.order('confirmed');
  const [plain, moderated] = await shop.items(seller, 2, (index) =>
    availability({ hiddenFor: index ? ['moderation'] : [], liveOrder: null }),
  );
  await suspend(shop, seller);
  await shop.settle();

  await decide(operator, seller, 'reinstate');
  await decide(operator, seller, 'reinstate');
  await shop.settle();

  const items = await Promise.all(
    [plain!, moderated!, sold].map(({ id }) => shop.get('items', id)),
  );
  expect(items.map(({ state }) => state)).toEqual(['active', 'hidden', 'sold']);
  expect((await shop.get('payouts', orderId)).state).toBe('scheduled');
  expect((await shop.get('users', seller.id)).record.suspended).toBe(false);
  expect(await refusalOf(decide(operator, seller, 'ban'))).toEqual({ code: 'already_decided' });
});

test.each([
  ['counterfeit', false],
  ['not_as_described', true],
] as const)('after a refund for %s, canRelist is %s', async (upheldReason, expected) => {
  const shop = openShop();
  const operator = await shop.operator();
  const { item, orderId } = await shop.order('disputed');

  const ruling = { outcome: 'refund', reason: 'See the photos', upheldReason } as const;
  await operator.call('admin', 'resolveDispute', { orderId, ...ruling });

  expect(canRelist(await shop.get('items', item.id))).toBe(expected);
});

test('the last decision wins when one overtakes the job of another', async () => {
  const shop = openShop();
  const [seller, operator] = await Promise.all([shop.member(), shop.operator()]);
  await shop.items(seller, 300);
  const thenSettle = (decision: Promise<unknown>) => decision.then(() => shop.backend.runDueJobs());

  await suspend(shop, seller);
  await runInterrupted(shop, seller, () => thenSettle(decide(operator, seller, 'reinstate')));
  expect(await countListed(shop)).toBe(300);

  await thenSettle(suspend(shop, seller));
  await decide(operator, seller, 'reinstate');
  await runInterrupted(shop, seller, () => thenSettle(suspend(shop, seller)));
  expect(await countListed(shop)).toBe(0);
});

test('buyers with open orders are warned once, and a ban refunds only what is unshipped', async () => {
  const shop = openShop();
  const operator = await shop.operator();
  const unshipped = await shop.order('paid');
  const { seller } = unshipped;
  const shipped = await shop.order('shipped', { seller });
  await suspend(shop, seller);
  await shop.settle();
  expect((await shop.get('orders', unshipped.orderId)).state).toBe('paid');

  await decide(operator, seller, 'ban');
  await suspend(shop, seller);
  await shop.settle();

  expect((await shop.get('suspensions', seller.id)).state).toBe('banned');
  expect(shop.gateway.books().refunds).toEqual([{ orderId: unshipped.orderId, amount: 53_000 }]);
  expect((await shop.get('orders', shipped.orderId)).state).toBe('shipped');
  for (const { buyer } of [unshipped, shipped]) {
    expect(shop.mailsTo(buyer).filter(({ subject }) => subject.includes('정지'))).toHaveLength(1);
  }
});

test('a suspended seller cannot free their bank account for a new member by replacing it', async () => {
  const shop = openShop();
  const [seller, newMember] = await shop.members(2);
  const bankAccount = newBankAccount();
  await seller.call('account', 'saveBankAccount', bankAccount);
  await suspend(shop, seller);
  await seller.call('account', 'saveBankAccount', newBankAccount());

  expect(await refusalOf(newMember.call('account', 'saveBankAccount', bankAccount))).toEqual({
    code: 'bank_account_taken',
  });
});
