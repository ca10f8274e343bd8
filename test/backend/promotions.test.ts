import { after, DAY } from '@danchu/domain';
import { forgetMember } from '@danchu/functions/services/promotions/forget';
import { expect, test } from 'vitest';
import { OPENING_TIME, openShop, refusalOf } from '../support/shop';

const inDays = (days: number) => after(OPENING_TIME, days * DAY).toISOString();

async function openWithCoupon(changes = {}) {
  const shop = openShop();
  const [operator, member] = await Promise.all([shop.operator(), shop.member()]);
  const save = (fields = {}, by = operator) =>
    by.call('admin', 'savePromotion', {
      id: 'spring',
      title: '봄맞이 쿠폰',
      kind: 'coupon',
      value: '5,000원',
      valueType: 'amount',
      startsAt: inDays(0),
      endsAt: inDays(7),
      active: true,
      ...fields,
    });
  const claim = (by = member) => by.call('events', 'claimCoupon', { promotionId: 'spring' });
  await save(changes);
  return { shop, operator, member, save, claim };
}

test('a percent is capped at 30,000 won an order unless the operator sets a cap', async () => {
  const { shop, save } = await openWithCoupon({ valueType: 'percent', value: '20%' });
  const stored = () => shop.get('promotions', 'spring');
  expect(await stored()).toMatchObject({ value: 20, capPerOrder: 30_000, maxUses: null });

  await save({ valueType: 'percent', value: 20, capPerOrder: '₩8,000', maxUses: '1,000' });
  expect(await stored()).toMatchObject({ capPerOrder: 8_000, maxUses: 1_000 });
});

test('terms that make no sense are refused at their field', async () => {
  const { save } = await openWithCoupon();
  expect(await refusalOf(save({ valueType: 'percent', value: 101 }))).toMatchObject({
    field: 'value',
    problem: 'count_out_of_range',
  });
  expect(await refusalOf(save({ endsAt: inDays(0) }))).toMatchObject({
    field: 'endsAt',
    problem: 'ends_before_start',
  });
  expect(await refusalOf(save({ kind: 'payout_bonus' }))).toEqual({ code: 'promotion_kind_fixed' });
});

test('another operator can keep the banner, but cannot use a stranger’s photo', async () => {
  const { shop, operator, member, save } = await openWithCoupon();
  const colleague = await shop.operator();
  const bannerKey = shop.photo(operator);
  await save({ bannerKey });

  await save({ bannerKey, title: '새 이름' }, colleague);
  expect(await refusalOf(save({ bannerKey: shop.photo(member) }, colleague))).toEqual({
    code: 'photo_not_yours',
  });
  expect(await shop.get('promotions', 'spring')).toMatchObject({ bannerKey, title: '새 이름' });
});

test('claiming again gives the same coupon, and never revives a spent one', async () => {
  const { shop, member, claim } = await openWithCoupon({ maxUses: 1 });
  const { couponId } = await claim();
  const { orderId } = await shop.order('paid', { buyer: member, couponId });

  expect(await claim()).toEqual({ couponId });
  expect(await shop.all('coupons')).toMatchObject([{ id: couponId, usedOrderId: orderId }]);
  expect(await refusalOf(claim(await shop.member()))).toEqual({ code: 'promotion_used_up' });
});

test.each([
  ['has not begun', { startsAt: inDays(1) }, 'promotion_not_running'],
  ['has ended', { startsAt: inDays(-1), endsAt: inDays(0) }, 'promotion_not_running'],
  ['is switched off', { active: false }, 'promotion_not_running'],
  ['is a payout bonus', { kind: 'payout_bonus' }, 'not_found'],
])('a promotion that %s gives no coupon', async (_case, changes, code) => {
  const { claim } = await openWithCoupon(changes);
  expect(await refusalOf(claim())).toEqual({ code });
});

test('claimed coupons expire with the promotion when its end moves', async () => {
  const { shop, save, claim } = await openWithCoupon();
  const { couponId } = await claim();

  await save({ endsAt: inDays(30) });
  await shop.settle();
  expect((await shop.get('coupons', couponId)).expiresAt).toEqual(new Date(inDays(30)));
});

test('a member who leaves takes only their own coupons with them', async () => {
  const { shop, member, claim } = await openWithCoupon();
  const other = await shop.member();
  await Promise.all([claim(member), claim(other)]);

  await forgetMember(shop.ctx, member.id);
  expect(await shop.all('coupons')).toMatchObject([{ userId: other.id }]);
});
