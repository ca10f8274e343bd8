export type PromotionRefusal = never;

export const promotionActions = {};

export const promotionAdminActions = {};
