import { after, before, DAY } from '@danchu/domain';
import type { Member } from './marketplace';
import { unique } from './samples';
import type { Shop } from './shop';

/** A promotion that runs from yesterday for a month. */
export async function createPromotion(
  shop: Shop,
  fields: Record<string, unknown>,
  now = shop.clock.now(),
) {
  const id = unique();
  const window = {
    startsAt: before(now, DAY).toISOString(),
    endsAt: after(now, 30 * DAY).toISOString(),
  };
  const operator = await shop.operator();
  await operator.call('admin', 'savePromotion', {
    id,
    title: '봄맞이 혜택',
    kind: 'coupon',
    valueType: 'amount',
    active: true,
    ...window,
    ...fields,
  });
  return id;
}

export async function createCoupon(
  shop: Shop,
  member: Member,
  fields: Record<string, unknown>,
  now?: Date,
) {
  const promotionId = await createPromotion(shop, fields, now);
  return (await member.call('events', 'claimCoupon', { promotionId })).couponId;
}
