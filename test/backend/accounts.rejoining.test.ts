import { after, DAY, HOUR, idOf } from '@danchu/domain';
import { formerAccountSweep } from '@danchu/functions/services/accounts/formerAccountExpiry';
import { runSweep } from '@danchu/functions/workers/sweep';
import { describe, expect, test } from 'vitest';
import type { Member } from '../support/marketplace';
import { createPromotion } from '../support/promotions';
import { OPENING_TIME, openShop, refusalOf, type Shop } from '../support/shop';

const deleteAccount = (member: Member) => member.call('account', 'deleteAccount');

async function rejoin(shop: Shop, member: Member) {
  await deleteAccount(member);
  return shop.member({ email: member.email });
}

const claimCoupon = (member: Member, promotionId: string) =>
  member.call('events', 'claimCoupon', { promotionId });

/** The promotion ends in 30 days. */
async function buyWithCoupon(shop: Shop) {
  const buyer = await shop.member();
  const promotionId = await createPromotion(shop, { value: 5_000 });
  await shop.order('confirmed', { buyer, ...(await claimCoupon(buyer, promotionId)) });
  return { buyer, promotionId };
}

/** Returns a function that decides the report. */
async function reportSeller(shop: Shop, { id }: Member) {
  const [reporter, operator] = await Promise.all([shop.member(), shop.operator()]);
  const report = { subject: 'seller', subjectId: id, reason: 'counterfeit' };
  await reporter.call('wardrobes', 'report', report);
  return (outcome: string) =>
    operator.call('admin', 'decideReport', {
      caseId: idOf('seller', id),
      outcome,
      reason: 'Fakes',
    });
}

describe('a member who joins again with the same address', () => {
  test('cannot claim a coupon that they used, even two accounts later', async () => {
    const shop = openShop();
    const { buyer, promotionId } = await buyWithCoupon(shop);
    const successor = await rejoin(shop, await rejoin(shop, buyer));

    expect(await refusalOf(claimCoupon(successor, promotionId))).toEqual({
      code: 'coupon_used_before',
    });
  });

  test('can claim a coupon that they never used', async () => {
    const shop = openShop();
    const member = await shop.member();
    const promotionId = await createPromotion(shop, { value: 5_000 });
    await claimCoupon(member, promotionId);

    expect(await claimCoupon(await rejoin(shop, member), promotionId)).toHaveProperty('couponId');
  });

  test('gets no bonus beyond the limit for one seller', async () => {
    const shop = openShop();
    await createPromotion(shop, { kind: 'payout_bonus', value: 3_000, maxUsesPerSeller: 1 });
    const first = await shop.order('confirmed');
    await shop.pass(2 * DAY);
    const second = await shop.order('confirmed', { seller: await rejoin(shop, first.seller) });

    expect((await shop.get('payouts', first.orderId)).bonus).toBe(3_000);
    expect((await shop.get('payouts', second.orderId)).bonus).toBe(0);
  });

  test('keeps their Buy cooldown', async () => {
    const shop = openShop();
    const [member, seller] = await shop.members(2);
    const abandoned = Array.from({ length: 5 }, () => ({ endedAt: OPENING_TIME }));
    await shop.db.doc('holds', member.id).set({ open: [], abandoned });

    const reservation = shop.reserve(await rejoin(shop, member), await shop.item(seller));
    expect(await refusalOf(reservation)).toEqual({ code: 'buying_paused', minutes: 60 });
  });

  test('keeps their rate-limit counts', async () => {
    const shop = openShop();
    const member = await shop.member();
    const expiresAt = after(OPENING_TIME, HOUR);
    const counterId = idOf(member.id, 'changeNickname', expiresAt.getTime());
    await shop.db.doc('rateLimits', counterId).set({ count: 30, expiresAt });

    const successor = await rejoin(shop, member);
    const change = successor.call('account', 'changeNickname', { nickname: 'mina' });
    expect(await refusalOf(change)).toEqual({ code: 'too_many_requests', minutes: 60 });
  });

  test('is suspended when a report on the deleted account is upheld', async () => {
    const shop = openShop();
    const seller = await shop.member();
    const decideReport = await reportSeller(shop, seller);
    const successor = await rejoin(shop, seller);
    await decideReport('suspend');

    expect(await refusalOf(shop.item(successor))).toEqual({ code: 'seller_suspended' });
  });

  test('starts suspended if the report was upheld before they joined', async () => {
    const shop = openShop();
    const seller = await shop.member();
    const decideReport = await reportSeller(shop, seller);
    await deleteAccount(seller);
    await decideReport('suspend');
    const { id } = await shop.member({ email: seller.email });

    expect(await shop.get('suspensions', id)).toMatchObject({ reason: 'Fakes' });
    expect((await shop.get('users', id)).record.suspended).toBe(true);
  });
});

describe('the record of a deleted account is kept', () => {
  async function isKeptAfter(shop: Shop, duration: number) {
    shop.clock.advance(duration);
    await runSweep(shop.ctx, formerAccountSweep);
    return (await shop.all('formerAccounts')).length > 0;
  }

  test('for a day by default', async () => {
    const shop = openShop();
    await deleteAccount(await shop.member());

    expect(await isKeptAfter(shop, DAY - 1)).toBe(true);
    expect(await isKeptAfter(shop, 1)).toBe(false);
  });

  test('until the promotion of a used coupon ends, also if it is extended', async () => {
    const shop = openShop();
    const { buyer, promotionId } = await buyWithCoupon(shop);
    await deleteAccount(buyer);
    await shop.db.doc('promotions', promotionId).update({ endsAt: after(OPENING_TIME, 60 * DAY) });

    expect(await isKeptAfter(shop, 59 * DAY)).toBe(true);
    expect(await isKeptAfter(shop, DAY)).toBe(false);
  });

  test('until a promotion that limits its bonuses ends', async () => {
    const shop = openShop();
    const seller = await shop.member();
    const bonus = { kind: 'payout_bonus', value: 3_000, maxUsesPerSeller: 1 };
    const promotionId = await createPromotion(shop, bonus);
    await shop.db.doc('promotionUses', idOf(seller.id, promotionId)).set({ count: 1 });
    await deleteAccount(seller);

    expect(await isKeptAfter(shop, 29 * DAY)).toBe(true);
    expect(await isKeptAfter(shop, DAY)).toBe(false);
  });

  test('while a buyer can report a counterfeit', async () => {
    const shop = openShop();
    const { seller } = await shop.order('confirmed');
    await shop.pass(2 * DAY);
    await deleteAccount(seller);

    expect(await isKeptAfter(shop, 27 * DAY)).toBe(true);
    expect(await isKeptAfter(shop, DAY)).toBe(false);
  });

  test('while a report is open', async () => {
    const shop = openShop();
    const seller = await shop.member();
    const decideReport = await reportSeller(shop, seller);
    await deleteAccount(seller);

    expect(await isKeptAfter(shop, 90 * DAY)).toBe(true);
    await decideReport('dismiss');
    expect(await isKeptAfter(shop, DAY)).toBe(false);
  });

  test('for a year after a suspension', async () => {
    const shop = openShop();
    const seller = await shop.member();
    const decideReport = await reportSeller(shop, seller);
    await deleteAccount(seller);
    await decideReport('suspend');

    expect(await isKeptAfter(shop, 364 * DAY)).toBe(true);
    expect(await isKeptAfter(shop, DAY)).toBe(false);
  });
});
