import type { Promotion, Purchase } from '@danchu/domain';
import { useRead } from '../../api';
import { couponsOf, promotionById } from '../../api/queries/promotions';
import { useRunningPromotions } from '../../components/promotions/useRunningPromotions';

export interface UsableCoupon {
  id: string;
  promotion: Promotion;
}

/** The coupons that the buyer can pick. One already locked to this order stays good after its promotion ends. */
export function useCoupons(order: Purchase): UsableCoupon[] {
  const running = useRunningPromotions();
  const { data: coupons = [] } = useRead(couponsOf(order.buyerId), { live: true });
  const locked = coupons.find(({ lockedOrderId }) => lockedOrderId === order.id);
  const lockedPromotion = useRead(locked ? promotionById(locked.promotionId) : null).data;

  return coupons.flatMap((coupon) => {
    const isFree = !coupon.usedOrderId && !coupon.lockedOrderId;
    const promotion =
      coupon === locked
        ? lockedPromotion
        : isFree && running.find(({ id }) => id === coupon.promotionId);
    return promotion ? [{ id: coupon.id, promotion }] : [];
  });
}
