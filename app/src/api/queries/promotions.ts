import { idOf, startOf, type Day } from '@danchu/domain';
import { documentOf, queryOf } from '../descriptions';

export const promotionById = (id: string) => documentOf('promotions', id);

/** Those switched on that had not ended when the day began, the first to end first. */
export const promotionsFrom = (day: Day) =>
  queryOf('promotions', {
    where: [
      ['active', '==', true],
      ['endsAt', '>', startOf(day)],
    ],
    orderBy: [['endsAt', 'asc']],
    limit: 20,
  });

export const allPromotions = queryOf('promotions', { orderBy: [['endsAt', 'desc']], limit: 20 });

export const usesOfPromotion = (id: string) => documentOf('promotionUses', id);

export const usesBySeller = (sellerId: string, id: string) => usesOfPromotion(idOf(sellerId, id));

export const claimedCoupon = (userId: string, promotionId: string) =>
  documentOf('coupons', idOf(userId, promotionId));

export const couponsOf = (userId: string) =>
  queryOf('coupons', {
    where: [['userId', '==', userId]],
    orderBy: [['expiresAt', 'desc']],
    limit: 20,
  });
