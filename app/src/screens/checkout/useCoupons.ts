import { idOf, type Promotion, type Purchase } from '@danchu/domain';
import { useRead } from '../../api';
import { couponsOf, promotionById } from '../../api/queries/promotions';
import { useRunningPromotions } from '../../components/promotions/useRunningPromotions';

export interface UsableCoupon {
  id: string;
  promotion: Promotion;
  /** `locked` is to this order. An `unclaimed` coupon has no document yet; Pay claims it. */
  status: 'locked' | 'claimed' | 'unclaimed';
}

/** The coupons that the buyer can pick. One already locked to this order stays valid after its promotion ends. */
export function useCoupons(order: Purchase): { coupons: UsableCoupon[]; isLoading: boolean } {
  const running = useRunningPromotions();
  const owned = useRead(couponsOf(order.buyerId), { live: true });
  const locked = owned.data?.find(({ lockedOrderId }) => lockedOrderId === order.id);
  const lockedPromotion = useRead(locked ? promotionById(locked.promotionId) : null);
  if (owned.status !== 'ready') return { coupons: [], isLoading: owned.status === 'loading' };

  const coupons = running
    .filter(({ kind }) => kind === 'coupon')
    .flatMap((promotion): UsableCoupon[] => {
      const id = idOf(order.buyerId, promotion.id);
      const stored = owned.data.find((coupon) => coupon.id === id);
      if (stored?.usedOrderId || stored?.lockedOrderId) return [];
      return [{ id, promotion, status: stored ? 'claimed' : 'unclaimed' }];
    });
  if (locked && lockedPromotion.data)
    coupons.unshift({ id: locked.id, promotion: lockedPromotion.data, status: 'locked' });

  return { coupons, isLoading: locked !== undefined && lockedPromotion.status === 'loading' };
}
