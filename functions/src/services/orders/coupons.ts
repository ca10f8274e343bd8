import { isRunning, Refusal, type Benefit, type Purchase } from '@danchu/domain';
import type { Tx } from '../../core/transaction';
import { countUse, isWithinLimits } from './promotionUses';

/** Locks a coupon to an order in place of any chosen before, and says what it is worth. */
export async function chooseCoupon(
  tx: Tx,
  order: Purchase,
  couponId: string | null,
): Promise<Benefit | null> {
  if (couponId !== order.couponId) await returnCoupon(tx, order);
  if (couponId === null) return null;

  const coupon = await tx.find('coupons', couponId);
  if (coupon?.userId !== order.buyerId || coupon.usedOrderId) throw new Refusal('coupon_unusable');
  const promotion = await tx.get('promotions', coupon.promotionId);
  if (coupon.lockedOrderId === order.id) return promotion;

  if (coupon.lockedOrderId) throw new Refusal('coupon_in_use');
  if (promotion.kind !== 'coupon' || !isRunning(promotion, tx.now))
    throw new Refusal('coupon_unusable');
  if (!(await isWithinLimits(tx, promotion, order.sellerId)))
    throw new Refusal('promotion_used_up');
  tx.update('coupons', couponId, { lockedOrderId: order.id });
  countUse(tx, promotion.id, order.sellerId, 1);
  return promotion;
}

export function spendCoupon(tx: Tx, { id, couponId }: Purchase) {
  if (couponId) tx.update('coupons', couponId, { lockedOrderId: null, usedOrderId: id });
}

export async function returnCoupon(tx: Tx, { couponId, sellerId }: Purchase) {
  if (!couponId) return;
  const { promotionId } = await tx.get('coupons', couponId);
  tx.update('coupons', couponId, { lockedOrderId: null, usedOrderId: null });
  countUse(tx, promotionId, sellerId, -1);
}
