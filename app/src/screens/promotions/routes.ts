import type { Routes } from '../../shell/route';

export const promotionsRoutes: Routes<{
  Promotion: { promotionId: string };
  Coupons: undefined;
}> = {
  Promotion: {
    path: 'promotions/:promotionId',
    access: 'anyone',
    load: async () => (await import('../../shell/deferredCode')).PromotionScreen,
  },
  Coupons: {
    path: 'my/coupons',
    access: 'member',
    load: async () => (await import('../../shell/deferredCode')).CouponsScreen,
  },
};
