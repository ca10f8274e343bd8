import type { promotionActions, promotionAdminActions } from '@danchu/domain';
import type { Routes } from '../core/dispatch';
import { claimCoupon } from '../services/promotions/coupons';
import { savePromotion } from '../services/promotions/save';

export const promotionRoutes: Routes<'events', keyof typeof promotionActions> = { claimCoupon };

export const promotionAdminRoutes: Routes<'admin', keyof typeof promotionAdminActions> = {
  savePromotion,
};
