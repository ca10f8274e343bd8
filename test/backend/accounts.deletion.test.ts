import { DAY, MINUTE } from '@danchu/domain';
import { transact } from '@danchu/functions/core/transaction';
import { suspendSeller } from '@danchu/functions/services/trust/suspension';
import { expect, test, vi } from 'vitest';
import type { Member } from '../support/marketplace';
import { ADDRESS } from '../support/samples';
import { openShop, refusalOf, type Shop } from '../support/shop';

const leave = (member: Member) => member.call('account', 'deleteAccount', {});

/** Looks through every collection, so that one added later cannot be overlooked. */
async function collectionsNaming(shop: Shop, text: string) {
  const names: string[] = [];
  for (const collection of await shop.db.firestore.listCollections()) {
    const { docs } = await collection.get();
    if (docs.some((row) => JSON.stringify([row.id, row.data()]).includes(text)))
      names.push(collection.id);
  }
  return names;
}

const KEPT_BY_LAW = ['orders', 'ledger', 'payments', 'payouts'];
/** Another seller's count of distinct buyers, and the news that followers were sent. */
const OTHERS_OWN = ['customers', 'notifications'];
const EXPIRING = ['formerAccounts', 'jobs', 'rateLimits'];

test('deletion leaves the records of trade, and nothing else', async () => {
  const shop = openShop();
  const [member, friend] = await Promise.all([
    shop.influencer({ bank: true }),
    shop.influencer({ bank: true }),
  ]);
  const [sale, purchase, unsold, liked] = await Promise.all([
    shop.order('confirmed', { seller: member, buyer: friend }),
    shop.order('confirmed', { seller: friend, buyer: member }),
    shop.item(member),
    shop.item(friend),
  ]);
  await member.call('wardrobes', 'follow', { influencerId: friend.id });
  await friend.call('wardrobes', 'follow', { influencerId: member.id });
  await member.call('items', 'like', { itemId: liked.id });
  await shop.insert('addresses', [{ ...ADDRESS, id: 'home', userId: member.id, isDefault: true }]);
  await shop.pass(2 * DAY);

  await leave(member);
  await leave(member);
  await shop.pass(2 * MINUTE);

  const expected = [...KEPT_BY_LAW, ...OTHERS_OWN, ...EXPIRING, 'departures', 'items'];
  expect(
    (await collectionsNaming(shop, member.id)).filter((name) => !expected.includes(name)),
  ).toEqual([]);
  expect(await collectionsNaming(shop, member.email)).toEqual([]);
  expect(await shop.all('notifications', { userId: member.id })).toEqual([]);
  await expect(shop.auth.getUser(member.id)).rejects.toThrow(/no user record/);

  expect(await shop.db.find('items', unsold.id)).toBeUndefined();
  expect(await shop.get('items', sale.item.id)).toMatchObject({ state: 'hidden', listed: false });
  expect((await shop.get('orders', purchase.orderId)).state).toBe('confirmed');
  expect((await shop.get('users', friend.id)).followerCount).toBe(0);
  expect((await shop.get('items', liked.id)).likeCount).toBe(0);
});

test('the address and nickname are free at once, and the old session opens nothing', async () => {
  const shop = openShop();
  const member = await shop.member();
  await leave(member);

  const again = member.call('account', 'createProfile', { nickname: 'ghost', acceptTerms: true });
  expect(await refusalOf(again)).toEqual({ code: 'sign_in_required' });
  expect((await shop.member({ email: member.email, nickname: member.nickname })).id).not.toBe(
    member.id,
  );
});

test.each(['pending_payment', 'paid', 'shipped', 'delivered', 'disputed'] as const)(
  'neither side of an order that is %s can leave',
  async (state) => {
    const { buyer, seller } = await openShop().order(state);
    for (const side of [buyer, seller])
      expect(await refusalOf(leave(side))).toEqual({ code: 'deletion_with_open_order' });
  },
);

test('a seller waits for their payout', async () => {
  const { seller } = await openShop().order('confirmed');
  expect(await refusalOf(leave(seller))).toEqual({ code: 'deletion_with_unsent_payout' });
});

test('a refund that completes after the deletion leaves no notification', async () => {
  const shop = openShop();
  shop.gateway.faults.add('refund_pending');
  const { buyer, orderId } = await shop.order('refunded');
  await leave(buyer);
  await shop.settle();
  await shop.gateway.finishPending();
  await shop.pass(DAY);

  expect((await shop.get('orders', orderId)).refund).toBe('sent');
  expect(await shop.all('notifications', { userId: buyer.id })).toEqual([]);
});

test('a suspended seller cannot leave', async () => {
  const shop = openShop();
  const seller = await shop.member();
  await transact(shop.ctx, (tx) => suspendSeller(tx, seller.id, { reason: 'Fakes' }));
  expect(await refusalOf(leave(seller))).toEqual({ code: 'deletion_while_suspended' });
});

test('nothing can be bought while the listings are still being removed', async () => {
  const shop = openShop();
  const [seller, buyer] = await Promise.all([shop.member(), shop.member()]);
  const item = await shop.item(seller);
  await leave(seller);

  expect((await shop.get('items', item.id)).state).toBe('active');
  await refusalOf(shop.reserve(buyer, item));
  expect(await shop.all('orders')).toEqual([]);
});

test('of a sale and a deletion at the same moment, exactly one happens', async () => {
  const shop = openShop();
  const [seller, buyer] = await Promise.all([shop.member(), shop.member()]);
  const item = await shop.item(seller);

  const answers = await Promise.allSettled([leave(seller), shop.reserve(buyer, item)]);
  expect(answers.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
});

test('a deletion that fails midway carries on from there', async () => {
  const shop = openShop();
  const member = await shop.member({ bank: true });
  await shop.item(member);
  await leave(member);
  shop.expectErrors(/Job failed/);
  const deleteUser = vi.spyOn(shop.auth, 'deleteUser');
  const collection = shop.db.collection.bind(shop.db);
  const outage = vi.spyOn(shop.db, 'collection').mockImplementation((name) => {
    if (name === 'addresses') throw new Error('Firestore is down');
    return collection(name);
  });

  await shop.settle();
  expect(await shop.all('items')).toEqual([]);
  expect(await shop.all('bankAccounts')).toHaveLength(1);

  outage.mockRestore();
  await shop.pass(MINUTE);
  expect(await shop.all('bankAccounts')).toEqual([]);
  expect(deleteUser).toHaveBeenCalledOnce();
});
